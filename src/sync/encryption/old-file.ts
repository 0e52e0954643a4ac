import type { Reader } from '@/db/reader';
import { isAnyErased, readReleasedVersions } from '@/db/repos/versions';
import { idsOf } from '@/lib/collections';
import { dailyBackupIn, isNamedAsRecords, mediaFileName, recordsFileName } from '@/lib/files/folder-names';
import { judgeVersions } from '@/lib/records/merging';
import { fieldsOf } from '@/lib/records/version';
import type { FolderFile } from '@/platform/sync-folder/types';
import { readInBatches, type VersionBatch } from '@/sync/batches';
import type { SyncContext } from '@/sync/context';
import { newFileId, readBytes, readRecordsFile, type FolderReader } from '@/sync/folder-files';
import { tombstonesOver } from '@/sync/foreign';
import { VERSION } from '@/sync/records-file';

import type { FileCodec } from './file-codec';

/** A file from before the folder's last change of encryption, as it lies in the folder. */
export interface OldFile extends FolderFile {
  codec: FileCodec;
}

/** Only a `redundant` file is removed: the folder has all that it holds under the current setting. */
export type Finding = 'redundant' | 'unmerged' | 'writtenBack' | 'unreadable' | 'stray';

const ZIP_END = { signature: [0x50, 0x4b, 5, 6], length: 22 };

function readerOf(sync: SyncContext, { codec }: OldFile): FolderReader {
  const read = async (name: string): Promise<Uint8Array | null> => {
    const bytes = await sync.folder.inner.read(name);
    return bytes && codec.decode(bytes);
  };
  return { ...sync, folder: { read } };
}

/** Writes an old file's content under the current setting, if it is whole. */
async function carryOver(
  sync: SyncContext,
  file: OldFile,
  name: string,
  isWhole: (bytes: Uint8Array) => boolean | Promise<boolean> = () => true,
): Promise<Finding> {
  const bytes = await readBytes(readerOf(sync, file), file);
  if (typeof bytes === 'string' || !(await isWhole(bytes))) return 'unreadable';
  await sync.folder.write(name, bytes);
  return 'redundant';
}

async function hasUnmergedChanges({ sql }: Reader, batch: VersionBatch): Promise<boolean> {
  for (const [storedType, versions] of batch) {
    const ours = new Map((await readReleasedVersions(sql, storedType, idsOf(versions))).map((one) => [one.id, one]));
    const erased = storedType === 'foreign' ? await tombstonesOver(sql, versions) : undefined;
    const changed = new Set(idsOf(judgeVersions(storedType, ours, versions).won));
    for (const version of versions.filter(({ id }) => changed.has(id) && !erased?.has(id))) {
      // An edit that was made in a tracker went with that tracker, even if the entry was moved out of it elsewhere.
      const trackerId = storedType === 'entry' && ours.has(version.id) && fieldsOf('entry', version).trackerId;
      if (!trackerId || !(await isAnyErased(sql, 'tracker', [trackerId]))) return true;
    }
  }
  return false;
}

interface Circumstances {
  /** It came after the change. Release 1.0 writes back whatever is removed, so removing its files is of no use. */
  isLate: boolean;
  /** The user has asked for it to be merged. */
  isWanted: boolean;
}

export async function examineRecords(
  sync: SyncContext,
  file: OldFile,
  { isLate, isWanted }: Circumstances,
): Promise<Finding> {
  const { store } = sync;
  const content = await readRecordsFile(readerOf(sync, file), file);
  if (content === 'newer') return 'unmerged';
  if (typeof content === 'string') return isNamedAsRecords(file.name) ? 'unreadable' : 'stray';
  if (isLate && !isWanted && content.header.version !== VERSION) return 'writtenBack';
  if (!(await readInBatches(store, content.records, hasUnmergedChanges))) return 'redundant';
  if (!isWanted) return 'unmerged';
  return carryOver(sync, file, recordsFileName(store.deviceId, store.clock.now(), newFileId(sync)));
}

export function carryMedia(sync: SyncContext, file: OldFile, hash: string): Promise<Finding> {
  const name = mediaFileName(sync.store.deviceId, hash, newFileId(sync));
  return carryOver(sync, file, name, async (bytes) => (await sync.crypto.sha256(bytes)) === hash);
}

export async function carryBackup(sync: SyncContext, file: OldFile): Promise<Finding> {
  const backup = dailyBackupIn(file.name);
  const trusted = new Map(sync.fileIndex.all().flatMap(({ name, size }) => (size ? [[name, size] as const] : [])));
  const copies = (await sync.folder.list(trusted)).filter(({ name }) => dailyBackupIn(name) === backup);
  if (copies.some(({ size }) => size && size === file.codec.decodeSize(file.size ?? 0))) return 'redundant';
  const finding = await carryOver(sync, file, `${backup}-${newFileId(sync)}.zip`, (bytes) =>
    ZIP_END.signature.every((byte, index) => bytes.at(index - ZIP_END.length) === byte),
  );
  // A crash may have cut an earlier copy short.
  if (finding === 'redundant') for (const { name } of copies) await sync.folder.remove(name);
  return finding;
}
