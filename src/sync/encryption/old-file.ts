import type { Reader } from '@/db/reader';
import { isAnyErased, readReleasedVersions } from '@/db/repos/versions';
import { dailyBackupIn, isNamedAsRecords, mediaFileName, recordsFileName } from '@/lib/files/folder-names';
import { judgeVersions } from '@/lib/records/merging';
import { fieldsOf, idsOf } from '@/lib/records/version';
import type { FolderFile } from '@/platform/sync-folder/types';
import { readInBatches, type VersionBatch } from '@/sync/batches';
import { tombstonesOver } from '@/sync/foreign';
import { newFileId, readBytes, readRecordsFile, type FolderReader, type Link } from '@/sync/link';
import { VERSION } from '@/sync/records-file';

import type { FileCodec } from './file-codec';

/** A file from before the folder's last change of encryption, as it lies in the folder. */
export interface OldFile extends FolderFile {
  codec: FileCodec;
}

/** Only a `spare` file is removed: the folder has all that it holds under the current setting. */
export type Finding = 'spare' | 'unmerged' | 'writtenBack' | 'unreadable' | 'stray';

const ZIP_END = { signature: [0x50, 0x4b, 5, 6], length: 22 };

function readerOf(link: Link, { codec }: OldFile): FolderReader {
  const read = async (name: string): Promise<Uint8Array | null> => {
    const bytes = await link.folder.inner.read(name);
    return bytes && codec.decode(bytes);
  };
  return { ...link, folder: { read } };
}

/** Writes an old file's content under the current setting, if it is whole. */
async function carryOver(
  link: Link,
  file: OldFile,
  name: string,
  isWhole: (bytes: Uint8Array) => boolean | Promise<boolean> = () => true,
): Promise<Finding> {
  const bytes = await readBytes(readerOf(link, file), file);
  if (typeof bytes === 'string' || !(await isWhole(bytes))) return 'unreadable';
  await link.folder.write(name, bytes);
  return 'spare';
}

async function holdsNews({ sql }: Reader, batch: VersionBatch): Promise<boolean> {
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

interface Terms {
  /** It came after the change. Release 1.0 writes back whatever is removed, so removing its files is of no use. */
  isLate: boolean;
  /** The user has asked for it to be merged. */
  isWanted: boolean;
}

export async function examineRecords(link: Link, file: OldFile, { isLate, isWanted }: Terms): Promise<Finding> {
  const { store } = link;
  const content = await readRecordsFile(readerOf(link, file), file);
  if (content === 'newer') return 'unmerged';
  if (typeof content === 'string') return isNamedAsRecords(file.name) ? 'unreadable' : 'stray';
  if (isLate && !isWanted && content.header.version !== VERSION) return 'writtenBack';
  if (!(await readInBatches(store, content.records, holdsNews))) return 'spare';
  if (!isWanted) return 'unmerged';
  return carryOver(link, file, recordsFileName(store.deviceId, store.clock.now(), newFileId(link)));
}

export function carryMedia(link: Link, file: OldFile, hash: string): Promise<Finding> {
  const name = mediaFileName(link.store.deviceId, hash, newFileId(link));
  return carryOver(link, file, name, async (bytes) => (await link.crypto.sha256(bytes)) === hash);
}

export async function carryBackup(link: Link, file: OldFile): Promise<Finding> {
  const backup = dailyBackupIn(file.name);
  const trusted = new Map(link.fileIndex.all().flatMap(({ name, size }) => (size ? [[name, size] as const] : [])));
  const copies = (await link.folder.list(trusted)).filter(({ name }) => dailyBackupIn(name) === backup);
  if (copies.some(({ size }) => size && size === file.codec.decodeSize(file.size ?? 0))) return 'spare';
  const finding = await carryOver(link, file, `${backup}-${newFileId(link)}.zip`, (bytes) =>
    ZIP_END.signature.every((byte, index) => bytes.at(index - ZIP_END.length) === byte),
  );
  // A crash may have cut an earlier copy short.
  if (finding === 'spare') for (const { name } of copies) await link.folder.remove(name);
  return finding;
}
