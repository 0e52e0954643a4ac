import { readErasures } from '@/db/repos/sync-leftovers';
import type { Progress } from '@/transfer/progress';

import type { BackupDevice } from './format';
import { newestFirst, surplusOf, withoutErased, type KeptBackup } from './kept';
import { openBackup } from './read';
import { BackupWriter, writeBackup } from './write';

export const SAFETY_BACKUPS_KEPT = 5;

interface SafetyBackup extends KeptBackup {
  /** The erasure count when it was written. If the count is higher now, it may hold erased content. */
  cleanAt: number;
}

const NAME = /^safety-(\d+)-(\d+)\.zip$/;
const nameFor = (createdAt: number, cleanAt: number): string => `safety-${createdAt}-${cleanAt}.zip`;

const countErasures = async ({ store }: BackupDevice): Promise<number> =>
  (await store.read(({ sql }) => readErasures(sql))).count;

export async function listSafetyBackups({ safetyBackups }: BackupDevice): Promise<SafetyBackup[]> {
  return (await safetyBackups.list())
    .flatMap((file) => {
      const [, createdAt, cleanAt] = NAME.exec(file.name)?.map(Number) ?? [];
      return createdAt === undefined || file.size === 0
        ? []
        : [{ name: file.name, createdAt, cleanAt, open: async () => file }];
    })
    .sort(newestFirst);
}

/** Returns its name. */
export async function takeSafetyBackup(device: BackupDevice, progress: Progress): Promise<string> {
  const name = nameFor(device.store.clock.now(), await countErasures(device));
  await device.safetyBackups.write(name, (write) => writeBackup(device, write, { holdsMedia: false, progress }));
  return name;
}

export async function pruneSafetyBackups(device: BackupDevice): Promise<void> {
  const surplus = surplusOf(await listSafetyBackups(device), SAFETY_BACKUPS_KEPT, device.store.clock.now());
  for (const { name } of surplus) await device.safetyBackups.remove(name);
}

/** Removes what a crash left half written. Only for the start, when nothing is being written. */
export async function dropUnfinishedBackups(device: BackupDevice): Promise<void> {
  for (const { name, size } of await device.safetyBackups.list())
    if (size === 0 || !NAME.test(name)) await device.safetyBackups.remove(name);
}

async function rewrite(device: BackupDevice, old: SafetyBackup, cleanAt: number): Promise<void> {
  const { manifest, readPart } = await openBackup(device, await old.open());
  await device.safetyBackups.write(nameFor(old.createdAt, cleanAt), async (write) => {
    const writer = new BackupWriter(device, write);
    for (const part of manifest.parts)
      await writer.addRecords(part.type, await withoutErased(device.store, await readPart(part)));
    await writer.finish({ createdAt: manifest.createdAt, holdsMedia: false, absentMedia: [] });
  });
}

/** Rewrites the safety backups without what was erased. One that cannot be rewritten is still removed. */
export async function scrubSafetyBackups(device: BackupDevice): Promise<void> {
  const erasures = await countErasures(device);
  for (const old of (await listSafetyBackups(device)).filter(({ cleanAt }) => cleanAt < erasures)) {
    await rewrite(device, old, erasures).catch(() => undefined);
    await device.safetyBackups.remove(old.name);
  }
}
