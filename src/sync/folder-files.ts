import { bytesToHex } from '@noble/hashes/utils.js';

import { removeLocal, writeLocal } from '@/db/repos/local-state';
import { isNamedAsRecords, recordsFileName } from '@/lib/files/folder-names';
import type { FolderFile, SyncFolder } from '@/platform/sync-folder/types';

import type { SyncContext } from './context';
import { clockReport } from './devices';
import { BrokenSeal } from './encryption/sealed-file';
import { isIntact, type IntactFile, type KnownFile } from './file-index';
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

/** The key under which a file name is stored while it is being written, so that a crash can be cleaned up. */
export const BEING_WRITTEN = 'sync.beingWritten';

export const newFileId = ({ crypto }: SyncContext): string => bytesToHex(crypto.randomBytes(8));

export type FolderReader = CodecTools & { folder: Pick<SyncFolder, 'read'> };

function asRefusal(error: unknown): Refusal {
  if (error instanceof BrokenSeal) return error.reason;
  throw error;
}

export async function readBytes({ folder }: FolderReader, { name, size }: FolderFile): Promise<Uint8Array | Refusal> {
  if (size !== null && size > MAX_FILE_BYTES) return 'oversized';
  return (size === 0 ? null : await folder.read(name).catch(asRefusal)) ?? 'incomplete';
}

export async function readRecordsFile(sync: FolderReader, file: FolderFile): Promise<RecordsFile | Refusal> {
  const bytes = await readBytes(sync, file);
  if (bytes === 'incomplete' && file.size !== 0) return bytes;
  const content = typeof bytes === 'string' ? bytes : await unpackFile(sync, bytes);
  // If the content is unreadable, the name decides whether it is a damaged file of ours or someone else's.
  if (isNamedAsRecords(file.name)) return content === 'stray' ? 'malformed' : content;
  return content === 'incomplete' || content === 'oversized' ? 'stray' : content;
}

/** Writes a new file, and notes it as merged once it is closed. */
export async function writeRecordsFile(
  sync: SyncContext,
  lines: readonly string[],
  { cleanAt, ...history }: Pick<Header, 'changedAt' | 'replaces'> & Pick<IntactFile, 'cleanAt'>,
): Promise<void> {
  const { store, platform } = sync;
  const now = store.clock.now();
  const id = newFileId(sync);
  const clocks = clockReport(sync.fileIndex.all().filter(isIntact), store);
  const header = {
    version: VERSION,
    id,
    device: store.deviceId,
    deviceName: sync.name(),
    platform,
    writtenAt: now,
    ...history,
    ...clocks,
  };
  const name = recordsFileName(store.deviceId, now, id);
  const bytes = await packFile(sync, header, lines);
  await store.write(({ sql }) => writeLocal(sql, BEING_WRITTEN, name));
  await sync.folder.write(name, bytes);
  const characters = lines.reduce((sum, line) => sum + line.length, 0);
  const fullness = fullnessOf(lines.length, characters);
  await sync.fileIndex.saveWith(async ({ sql }) => {
    await removeLocal(sql, BEING_WRITTEN);
    return { put: [{ name, size: bytes.length, state: 'merged', since: now, header, fullness, cleanAt }] };
  });
}

export async function removeFiles(
  { folder, fileIndex }: SyncContext,
  files: readonly Pick<KnownFile, 'name'>[],
): Promise<void> {
  for (const { name } of files) await folder.remove(name);
  await fileIndex.save({ drop: files });
}
