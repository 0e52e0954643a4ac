import { Directory } from 'expo-file-system';

import { documentFolder, homeOf } from './document-folder';
import { phoneFolders } from './phone-folders';
import { FolderFailure, type SyncFolders } from './types';

// Android. iOS and the browser have files of their own.

async function choose(): Promise<string | null> {
  try {
    return homeOf(await Directory.pickDirectoryAsync()).uri;
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_PICKER_CANCELLED') return null;
    throw new FolderFailure('unreachable', error);
  }
}

export const syncFolders: SyncFolders = phoneFolders(choose, (uri) =>
  documentFolder(new Directory(uri), syncFolders.pause),
);
