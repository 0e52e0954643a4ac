import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';

import { readLocal, writeLocal } from '@/db/repos/local-state';
import { readErasures } from '@/db/repos/sync-leftovers';
import { Problem } from '@/lib/text/problem';
import { dayOf, momentAt } from '@/lib/time/days';
import type { IncomingFile } from '@/platform/file-picker/types';
import type { SyncFolder } from '@/platform/sync-folder/types';
import { unwatched } from '@/transfer/progress';

import { refusal, type BackupDevice } from './format';
import { newestFirst, surplusOf, withoutErased, type KeptBackup } from './kept';
import { openBackup } from './read';
import { writeBackup } from './write';

export const DAILY_BACKUPS_KEPT = 14;

interface DailyBackup extends KeptBackup {
  writer: string;
  /** The file is still being written or downloaded, or a crash left it empty. */
  isEmpty: boolean;
}

/** The key of the erasure count when the folder's backups were last checked for erased content. */
const CLEAN_AT = 'backup.cleanAt';

// The end is left open for the " (1)" that a drive gives a copy.
const NAME = /^notchbook-backup-daily-(\d{4}-\d\d-\d\dT\d\d)(\d\d)(\d\d)Z-(\w+)-.*\.zip$/;

function newName({ store, crypto }: BackupDevice): string {
  const time = new Date(store.clock.now()).toISOString().replace(/:|\.\d+/g, '');
  return `notchbook-backup-daily-${time}-${store.deviceId}-${bytesToHex(crypto.randomBytes(4))}.zip`;
}

async function fileIn(folder: SyncFolder, name: string): Promise<IncomingFile> {
  const bytes = await folder.read(name).catch(() => null);
  if (!bytes) throw refusal('unreadable');
  return { name, mimeType: 'application/zip', size: bytes.length, read: async (start, end) => bytes.slice(start, end) };
}

export async function listDailyBackups(folder: SyncFolder): Promise<DailyBackup[]> {
  return (await folder.list())
    .flatMap(({ name, size }) => {
      const [, hour, minute, second, writer] = NAME.exec(name) ?? [];
      const createdAt = writer ? Date.parse(`${hour}:${minute}:${second}Z`) : NaN;
      return createdAt ? [{ name, createdAt, writer, isEmpty: size === 0, open: () => fileIn(folder, name) }] : [];
    })
    .sort(newestFirst);
}

async function mayHoldErased(device: BackupDevice, daily: DailyBackup): Promise<boolean> {
  try {
    const { manifest, readPart } = await openBackup(device, await daily.open());
    for (const part of manifest.parts) {
      const records = await readPart(part);
      if ((await withoutErased(device.store, records)).length < records.length) return true;
    }
    return false;
  } catch (error) {
    if (!(error instanceof Problem) || !error.key.startsWith('backup.')) throw error;
    // What cannot be read here is left to the device that wrote it.
    return daily.writer === device.store.deviceId;
  }
}

/**
 * Removes backups after an erasure, and returns the rest. The device that erased removes them all. Other devices, and
 * one that erased before it had a folder, remove only those that hold the erased content.
 */
async function removeErased(device: BackupDevice, folder: SyncFolder): Promise<DailyBackup[]> {
  const { store } = device;
  const { count, ownCount } = await store.read(({ sql }) => readErasures(sql));
  const cleanAt = await store.read(({ sql }) => readLocal<number>(sql, CLEAN_AT));
  const backups = await listDailyBackups(folder);
  if (count === cleanAt) return backups;

  const erasedHere = cleanAt !== undefined && ownCount > cleanAt;
  const rest: DailyBackup[] = [];
  for (const backup of backups) {
    if (erasedHere || (count > 0 && (await mayHoldErased(device, backup)))) await folder.remove(backup.name);
    else rest.push(backup);
  }
  await store.write(({ sql }) => writeLocal(sql, CLEAN_AT, count));
  return rest;
}

/** Writes today's backup unless some device has, and removes those that are too old or hold erased content. */
export async function keepDailyBackups(device: BackupDevice, folder: SyncFolder): Promise<void> {
  const { clock, deviceId, catalog } = device.store;
  const listed = await removeErased(device, folder);
  const backups = listed.filter(({ isEmpty }) => !isEmpty);
  const dayAt = (at: number): number => dayOf(momentAt(at, clock), 0);
  const isDue =
    catalog.records.tracker.size > 0 && !backups.some(({ createdAt }) => dayAt(createdAt) === dayAt(clock.now()));
  if (isDue) {
    const pieces: Uint8Array[] = [];
    await writeBackup(device, async (bytes) => void pieces.push(bytes), { holdsMedia: false, progress: unwatched });
    await folder.write(newName(device), concatBytes(...pieces));
  }
  const abandoned = listed.filter(({ isEmpty, writer }) => isEmpty && writer === deviceId);
  const surplus = surplusOf(backups, DAILY_BACKUPS_KEPT - Number(isDue), clock.now());
  for (const { name } of [...abandoned, ...surplus]) await folder.remove(name);
}
