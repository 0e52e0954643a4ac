import type { Store } from '@/db/store';
import type { MediaStore } from '@/platform/media/types';

import type { EncryptingFolder } from './encryption/encrypting-folder';
import type { KeyTools } from './encryption/keyring';
import type { FileIndex } from './file-index';
import type { CodecTools } from './records-file';
import type { SyncProgress } from './status';

/** What sync needs of a device. */
export interface SyncDevice extends CodecTools, KeyTools {
  store: Store;
  media: MediaStore;
  platform: string;
  name(): string;
  /** Offers a numbered name, because another device in the folder has this one's. */
  onNameTaken(freeName: string): void;
}

/** A device joined to a folder: what every step of a round works with. */
export interface SyncContext extends SyncDevice {
  folder: EncryptingFolder;
  fileIndex: FileIndex;
  /** Called between batches. It throws once the folder has been disconnected, which ends the round. */
  report(progress: SyncProgress | null): void;
}
