import { bytesToHex } from '@noble/hashes/utils.js';

import { removeLocal, writeLocal } from '@/db/repos/local-state';
import type { Store } from '@/db/store';
import { isNamedAsRecords, recordsFileName } from '@/lib/files/folder-names';
import type { MediaStore } from '@/platform/media/types';
import type { FolderFile, SyncFolder } from '@/platform/sync-folder/types';

import { clockFacts } from './devices';
import type { EncryptingFolder } from './encryption/encrypting-folder';
import type { KeyTools } from './encryption/keyring';
import { BrokenSeal } from './encryption/sealed-file';
import { isIntact, type FileIndex, type IntactFile } from './file-index';
import { MAX_FILE_BYTES } from './limits';
import {
  fullnessOf,
  packFile,
  unpackFile,
  VERSION,
  type CodecTools,
  type Header,
  type RecordsFile,
  type Refusal,
} from './records-file';
import type { Progress } from './status';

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
export interface Link extends SyncDevice {
  folder: EncryptingFolder;
  fileIndex: FileIndex;
  /** Called between batches. It throws once the folder has been disconnected, which ends the round. */
  report(progress: Progress | null): void;
}

/** The key under which a file name is stored while it is being written, so that a crash can be cleaned up. */
export const BEING_WRITTEN = 'sync.beingWritten';

export const newFileId = ({ crypto }: Link): string => bytesToHex(crypto.randomBytes(8));

export type FolderReader = CodecTools & { folder: Pick<SyncFolder, 'read'> };

function asRefusal(error: unknown): Refusal {
  if (error instanceof BrokenSeal) return error.reason;
  throw error;
}

export async function readBytes({ folder }: FolderReader, { name, size }: FolderFile): Promise<Uint8Array | Refusal> {
  if (size !== null && size > MAX_FILE_BYTES) return 'oversized';
  return (size === 0 ? null : await folder.read(name).catch(asRefusal)) ?? 'incomplete';
}

export async function readRecordsFile(link: FolderReader, file: FolderFile): Promise<RecordsFile | Refusal> {
  const bytes = await readBytes(link, file);
  if (bytes === 'incomplete' && file.size !== 0) return bytes;
  const content = typeof bytes === 'string' ? bytes : await unpackFile(link, bytes);
  // If the content is unreadable, the name decides whether it is a damaged file of ours or someone else's.
  if (isNamedAsRecords(file.name)) return content === 'stray' ? 'malformed' : content;
  return content === 'incomplete' || content === 'oversized' ? 'stray' : content;
}

/** Writes a new file, and notes it as merged once it is closed. */
export async function writeRecordsFile(
  link: Link,
  lines: readonly string[],
  { cleanAt, ...history }: Pick<Header, 'changedAt' | 'replaces'> & Pick<IntactFile, 'cleanAt'>,
): Promise<void> {
  const { store, platform } = link;
  const now = store.clock.now();
  const id = newFileId(link);
  const clocks = clockFacts(link.fileIndex.all().filter(isIntact), store);
  const header = {
    version: VERSION,
    id,
    device: store.deviceId,
    deviceName: link.name(),
    platform,
    writtenAt: now,
    ...history,
    ...clocks,
  };
  const name = recordsFileName(store.deviceId, now, id);
  const bytes = await packFile(link, header, lines);
  await store.write(({ sql }) => writeLocal(sql, BEING_WRITTEN, name));
  await link.folder.write(name, bytes);
  const characters = lines.reduce((sum, line) => sum + line.length, 0);
  const fullness = fullnessOf(lines.length, characters);
  await link.fileIndex.saveWith(async ({ sql }) => {
    await removeLocal(sql, BEING_WRITTEN);
    return { put: [{ name, size: bytes.length, state: 'merged', since: now, header, fullness, cleanAt }] };
  });
}
