import { readVersions } from '@/db/repos/versions';
import type { Store } from '@/db/store';
import { idsOf } from '@/lib/records/version';
import type { IncomingFile } from '@/platform/file-picker/types';
import { versionBatches } from '@/sync/batches';
import { tombstonesOver } from '@/sync/foreign';
import type { TypedVersion } from '@/sync/record-line';

/** A daily or safety backup. It holds only records, because the media is already in the folder or on the device. */
export interface KeptBackup {
  name: string;
  createdAt: number;
  open(): Promise<IncomingFile>;
}

export const newestFirst = (a: KeptBackup, b: KeptBackup): number => b.createdAt - a.createdAt;

/** All but the `count` nearest to now. Going by age alone, backups dated ahead by a wrong clock would crowd out the rest. */
export const surplusOf = (backups: readonly KeptBackup[], count: number, now: number): KeptBackup[] =>
  [...backups].sort((a, b) => Math.abs(now - a.createdAt) - Math.abs(now - b.createdAt)).slice(count);

/** These records of a backup, less those whose content has been erased since. */
export async function withoutErased(store: Store, records: readonly TypedVersion[]): Promise<TypedVersion[]> {
  const erased = new Set<string>();
  for (const [storedType, versions] of versionBatches(records).flat()) {
    await store.read(async ({ sql }) => {
      const here = (await readVersions(sql, storedType, idsOf(versions))).filter(({ erasure }) => erasure);
      const inOwnTable = storedType === 'foreign' ? (await tombstonesOver(sql, versions)).keys() : [];
      for (const id of [...idsOf(here), ...inOwnTable]) erased.add(`${storedType}/${id}`);
    });
  }
  return records.filter(({ storedType, version }) => version.erasure || !erased.has(`${storedType}/${version.id}`));
}
