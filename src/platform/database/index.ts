import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { openDriver } from './expo-driver';
import type { Database } from './types';

// expo-sqlite passes SQLITE_FULL on only as SQLite's fixed text for it.
const isFull = (error: unknown): boolean => String(error).includes('database or disk is full');

/** Android backs up nothing of the app's. */
async function excludedFile(): Promise<string | undefined> {
  if (Platform.OS !== 'ios') return undefined;
  const exclusion = requireNativeModule<{ excludedFolderPath(): Promise<string> }>('BackupExclusion');
  return `${await exclusion.excludedFolderPath()}/excluded.db`;
}

export const database: Database = {
  open: async () => ({ excludedFile: await excludedFile(), ...(await openDriver('NORMAL', isFull)) }),
};
