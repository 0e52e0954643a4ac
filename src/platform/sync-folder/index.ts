import { requireNativeModule } from 'expo';
import { Directory } from 'expo-file-system';

import { documentFolder, homeOf, type Documents } from './document-folder';
import { phoneFolders } from './phone-folders';
import { FolderFailure, type SyncFolders } from './types';

// Android. iOS and the browser have files of their own.

const documents = (): Documents => requireNativeModule('DocumentFolder');

async function choose(): Promise<string | null> {
  try {
    const { uri } = await Directory.pickDirectoryAsync();
    return await homeOf(documents(), uri);
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_PICKER_CANCELLED') return null;
    throw new FolderFailure('unreachable', error);
  }
}

export const syncFolders: SyncFolders = phoneFolders(choose, (uri) => documentFolder(documents(), uri));
