import { requireNativeModule } from 'expo';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { CloudStorage, CloudStorageProvider, CloudStorageScope } from 'react-native-cloud-storage';

import { iCloudFolder, type ICloudQuery } from './icloud-folder';
import { phoneFolders } from './phone-folders';
import type { SyncFolder, SyncFolders } from './types';

// The library writes only text itself, and takes anything else as a file to copy.
async function withLocalCopy(bytes: Uint8Array, send: (path: string) => Promise<void>): Promise<void> {
  const copy = new File(Paths.cache, randomUUID());
  try {
    copy.create();
    copy.write(bytes);
    await send(decodeURIComponent(copy.uri.replace('file://', '')));
  } finally {
    if (copy.exists) copy.delete();
  }
}

const open = (): SyncFolder =>
  iCloudFolder({
    drive: new CloudStorage(CloudStorageProvider.ICloud, { scope: CloudStorageScope.Documents }),
    query: requireNativeModule<ICloudQuery>('ICloudQuery'),
    withLocalCopy,
    freeBytes: () => Paths.availableDiskSpace,
  });

/** There is one folder to choose. Listing it fails with the reason where it cannot be used. */
async function choose(): Promise<string> {
  await open().list();
  return CloudStorageScope.Documents;
}

export const syncFolders: SyncFolders = phoneFolders(choose, open);
