import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';

import { readLocal, writeLocal } from '@/db/repos/local-state';
import { groupBy } from '@/lib/collections';
import { Problem } from '@/lib/text/problem';
import { dateAt } from '@/lib/time/days';
import type { IncomingFile } from '@/platform/file-picker/types';
import type { Write } from '@/platform/files/types';
import type { SyncFolder } from '@/platform/sync-folder/types';
import { erasuresDue } from '@/sync/sweep-erased';
import { unwatched } from '@/transfer/progress';

import { explainReading, refusal, type BackupDevice } from './format';
import { holdsErased, isDamaged, newestFirst, surplusOf, writeWithoutErased, type KeptBackup } from './kept';
import { openBackup } from './read';
import { writeBackup } from './write';

export const DAYS_OF_BACKUPS_KEPT = 14;

interface DailyFile extends KeptBackup {
  /** Stays the same when the backup is rewritten. Two devices that do so at once leave two files with one id. */
  id: string;
  writer: string;
  /** The file is still being written or downloaded, or a crash left it empty. */
  isEmpty: boolean;
}

/** By file name, the erasure count when the file was last found free of erased content. */
type CleanFiles = Partial<Record<string, number>>;
const CLEAN_FILES = 'backup.cleanFiles';

// The end is left open for the " (1)" that a drive gives a copy.
const NAME = /^notchbook-backup-daily-(\d{4}-\d\d-\d\dT\d\d)(\d\d)(\d\d)Z-(\w+)-(\w+).*\.zip$/;

const randomWord = ({ crypto }: BackupDevice): string => bytesToHex(crypto.randomBytes(4));

/** Returns the new file's name. */
async function writeFile(
  device: BackupDevice,
  folder: SyncFolder,
  { id, createdAt }: Pick<DailyFile, 'id' | 'createdAt'>,
  fill: (write: Write) => Promise<unknown>,
): Promise<string> {
  const time = new Date(createdAt).toISOString().replace(/:|\.\d+/g, '');
  const name = `notchbook-backup-daily-${time}-${device.store.deviceId}-${id}-${randomWord(device)}.zip`;
  const pieces: Uint8Array[] = [];
  await fill(async (bytes) => void pieces.push(bytes));
  await folder.write(name, concatBytes(...pieces));
  return name;
}

async function fileIn(folder: SyncFolder, name: string): Promise<IncomingFile> {
  const bytes = await folder.read(name).catch(explainReading);
  if (!bytes) throw refusal('unreadable');
  return { name, mimeType: 'application/zip', size: bytes.length, read: async (start, end) => bytes.slice(start, end) };
}

async function listFiles(folder: SyncFolder): Promise<DailyFile[]> {
  return (await folder.list()).flatMap(({ name, size }) => {
    const [, hour, minute, second, writer, id] = NAME.exec(name) ?? [];
    const createdAt = writer ? Date.parse(`${hour}:${minute}:${second}Z`) : NaN;
    return createdAt ? [{ name, id, createdAt, writer, isEmpty: size === 0, open: () => fileIn(folder, name) }] : [];
  });
}

/** Newest first, and each one once. */
export async function listDailyBackups(folder: SyncFolder): Promise<KeptBackup[]> {
  const whole = (await listFiles(folder)).filter(({ isEmpty }) => !isEmpty);
  return [...new Map(whole.map((file) => [file.id, file])).values()].sort(newestFirst);
}

/** Rewrites a file if it holds erased content. Returns the name of the clean file, or null if it can't be read here. */
async function scrubFile(device: BackupDevice, folder: SyncFolder, file: DailyFile): Promise<string | null> {
  try {
    const backup = await openBackup(device, await file.open());
    if (!(await holdsErased(device.store, backup))) return file.name;
    return await writeFile(device, folder, file, (write) => writeWithoutErased(device, backup, write));
  } catch (error) {
    if (!(error instanceof Problem) || !error.key.startsWith('backup.')) throw error;
    // Another device's file may only look damaged because it is still arriving.
    if (isDamaged(error) && file.writer === device.store.deviceId) await folder.remove(file.name);
    return null;
  }
}

/** Takes erased content out of each backup in the folder. Returns false if some must be looked at again later. */
async function scrubFiles(device: BackupDevice, folder: SyncFolder): Promise<boolean> {
  const { store } = device;
  const { count, due } = await erasuresDue(store);
  if (count === 0) return true;
  const known = await store.read(({ sql }) => readLocal<CleanFiles>(sql, CLEAN_FILES));
  const files = await listFiles(folder);
  const clean: CleanFiles = Object.fromEntries(files.map(({ name }) => [name, known?.[name]]));
  let isDone = due === count;

  for (const copies of groupBy(files, ({ id }) => id).values()) {
    for (const file of copies.filter(({ name }) => (clean[name] ?? 0) < due)) {
      const cleanName = await scrubFile(device, folder, file);
      isDone &&= cleanName !== null;
      if (cleanName === null) continue;
      clean[cleanName] = count;
      await store.write(({ sql }) => writeLocal(sql, CLEAN_FILES, clean));
      if (cleanName === file.name) continue;
      for (const { name } of copies) await folder.remove(name);
      break;
    }
  }
  return isDone;
}

/**
 * Writes today's backup unless some device has, removes those of days too long ago, and takes erased content out of the
 * rest. Returns false if some of that has to wait.
 */
export async function keepDailyBackups(device: BackupDevice, folder: SyncFolder): Promise<boolean> {
  const { clock, deviceId, catalog } = device.store;
  const files = await listFiles(folder);
  const today = dateAt(clock.now(), clock);
  const byDay = groupBy(
    files.filter(({ isEmpty }) => !isEmpty),
    ({ createdAt }) => dateAt(createdAt, clock),
  );
  if (catalog.records.tracker.size > 0 && !byDay.has(today)) {
    await writeFile(device, folder, { id: randomWord(device), createdAt: clock.now() }, (write) =>
      writeBackup(device, write, { holdsMedia: false, progress: unwatched }),
    );
    byDay.set(today, []);
  }
  const abandoned = files.filter(({ isEmpty, writer }) => isEmpty && writer === deviceId);
  const old = surplusOf(byDay, DAYS_OF_BACKUPS_KEPT, ([day]) => today - day).flatMap(([, ofDay]) => ofDay);
  for (const { name } of [...abandoned, ...old]) await folder.remove(name);
  return scrubFiles(device, folder);
}
