import AsyncStorage from '@react-native-async-storage/async-storage';

import type { FolderSource, SyncFolder, SyncFolders } from './types';

const KEY = 'notchbook.syncFolder';

/** A phone's folders, given how to choose an address (null where the user cancels) and how to open one. */
export function phoneFolders(
  choose: (source: FolderSource) => Promise<string | null>,
  open: (address: string) => SyncFolder,
): SyncFolders {
  return {
    supported: true,
    async pick(source) {
      const address = await choose(source);
      if (address === null) return null;
      return { folder: open(address), remember: () => AsyncStorage.setItem(KEY, address) };
    },
    async remembered() {
      const address = await AsyncStorage.getItem(KEY);
      return address === null ? null : open(address);
    },
    forget: () => AsyncStorage.removeItem(KEY),
  };
}
