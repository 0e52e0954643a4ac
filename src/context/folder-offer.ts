import { create } from 'zustand';

import type { PickedFolder } from '@/platform/sync-folder/types';
import type { FolderContents } from '@/sync/inspect';

/** A folder that holds another history, which waits for the user to agree to merge with it. */
export interface FolderOffer extends PickedFolder {
  contents: FolderContents;
  /** It is plain, and would replace a folder that is encrypted. */
  endsEncryption: boolean;
}

export const useFolderOffer = create<{ offer: FolderOffer | null }>(() => ({ offer: null }));
