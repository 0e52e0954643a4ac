import { readErasures } from '@/db/repos/erasures';
import type { Progress } from '@/transfer/progress';

import { explainStorage, type BackupDevice } from './format';
import { isDamaged, newestFirst, surplusOf, writeWithoutErased, type KeptBackup } from './kept';
import { openBackup } from './read';
import { writeBackup } from './write';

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

export async function takeSafetyBackup(device: BackupDevice, progress: Progress): Promise<Omit<KeptBackup, 'open'>> {
  const createdAt = device.store.clock.now();
  const name = nameFor(createdAt, await countErasures(device));
  await device.safetyBackups
    .write(name, (write) => writeBackup(device, write, { holdsMedia: false, progress }))
    .catch(explainStorage);
  return { name, createdAt };
}

export async function pruneSafetyBackups(device: BackupDevice): Promise<void> {
  const now = device.store.clock.now();
  const surplus = surplusOf(await listSafetyBackups(device), SAFETY_BACKUPS_KEPT, ({ createdAt }) => now - createdAt);
  for (const { name } of surplus) await device.safetyBackups.remove(name);
}

/** Removes what a crash left half written. Only for the start, when nothing is being written. */
export async function dropUnfinishedBackups(device: BackupDevice): Promise<void> {
  for (const { name, size } of await device.safetyBackups.list())
    if (size === 0 || !NAME.test(name)) await device.safetyBackups.remove(name);
}

/** Rewrites the safety backups without what was erased. One that there is no room for waits for the next call. */
export async function scrubSafetyBackups(device: BackupDevice): Promise<void> {
  const { safetyBackups } = device;
  const erasures = await countErasures(device);
  for (const old of (await listSafetyBackups(device)).filter(({ cleanAt }) => cleanAt < erasures)) {
    try {
      const backup = await openBackup(device, await old.open());
      await safetyBackups.write(nameFor(old.createdAt, erasures), (write) => writeWithoutErased(device, backup, write));
    } catch (error) {
      if (!isDamaged(error)) continue;
    }
    await safetyBackups.remove(old.name);
  }
}
