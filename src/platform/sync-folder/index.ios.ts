import { requireNativeModule } from 'expo';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { CloudStorage, CloudStorageProvider, CloudStorageScope } from 'react-native-cloud-storage';

import { bookmarkedFolder, pickPlace, type PickedFolders } from './bookmarked-folder';
import { iCloudFolder, type ICloudQuery } from './icloud-folder';
import { phoneFolders } from './phone-folders';
import type { FolderSource, SyncFolder, SyncFolders } from './types';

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

const openICloud = (): SyncFolder =>
  iCloudFolder({
    drive: new CloudStorage(CloudStorageProvider.ICloud, { scope: CloudStorageScope.Documents }),
    query: requireNativeModule<ICloudQuery>('ICloudQuery'),
    withLocalCopy,
    freeBytes: () => Paths.availableDiskSpace,
  });

const ICLOUD_ADDRESS = CloudStorageScope.Documents;

const pickedFolders = (): PickedFolders => requireNativeModule('PickedFolder');

const open = (address: string): SyncFolder =>
  address === ICLOUD_ADDRESS ? openICloud() : bookmarkedFolder(pickedFolders(), JSON.parse(address));

async function choose(source: FolderSource): Promise<string | null> {
  if (source === 'picker') return pickPlace(pickedFolders()).then((place) => place && JSON.stringify(place));
  // Listing it fails with the reason where it cannot be used.
  await openICloud().list();
  return ICLOUD_ADDRESS;
}

export const syncFolders: SyncFolders = phoneFolders(choose, open);
