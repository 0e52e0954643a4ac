import { openDriver } from './expo-driver';
import type { Database } from './types';

// expo-sqlite passes SQLITE_FULL on only as SQLite's fixed text for it.
const isFull = (error: unknown): boolean => String(error).includes('database or disk is full');

export const database: Database = {
  open: () => openDriver('NORMAL', isFull),
};
