import { readVersions } from '@/db/repos/versions';
import type { Store } from '@/db/store';
import { idsOf } from '@/lib/collections';
import { Problem } from '@/lib/text/problem';
import type { IncomingFile } from '@/platform/file-picker/types';
import type { Write } from '@/platform/files/types';
import { readInBatches } from '@/sync/batches';
import { tombstonesOver } from '@/sync/foreign';
import type { TypedVersion } from '@/sync/record-line';

import type { BackupDevice } from './format';
import type { Backup } from './read';
import { BackupWriter } from './write';

/** A daily or safety backup. It holds only records, because the media is already in the folder or on the device. */
export interface KeptBackup {
  name: string;
  createdAt: number;
  open(): Promise<IncomingFile>;
}

export const newestFirst = (a: KeptBackup, b: KeptBackup): number => b.createdAt - a.createdAt;

/**
 * All but the `count` nearest to now. Going by age alone, those dated ahead by a wrong clock would crowd out the rest.
 */
export const surplusOf = <Item>(items: Iterable<Item>, count: number, ageOf: (item: Item) => number): Item[] =>
  [...items].sort((a, b) => Math.abs(ageOf(a)) - Math.abs(ageOf(b))).slice(count);

/** Whether an error says that a backup can never be restored, as opposed to not being readable yet. */
export const isDamaged = (error: unknown): boolean =>
  error instanceof Problem && /^backup\.problem\.(notBackup|cutShort|corrupt|altered)$/.test(error.key);

/** These records of a backup, less those whose content has been erased since. */
async function withoutErased(store: Store, records: readonly TypedVersion[]): Promise<TypedVersion[]> {
  const erased = new Set<string>();
  await readInBatches(store, records, async ({ sql }, batch) => {
    for (const [storedType, versions] of batch) {
      const here = (await readVersions(sql, storedType, idsOf(versions))).filter(({ erasure }) => erasure);
      const inOwnTable = storedType === 'foreign' ? (await tombstonesOver(sql, versions)).keys() : [];
      for (const id of [...idsOf(here), ...inOwnTable]) erased.add(`${storedType}/${id}`);
    }
  });
  return records.filter(({ storedType, version }) => version.erasure || !erased.has(`${storedType}/${version.id}`));
}

export async function holdsErased(store: Store, { manifest, readPart }: Backup): Promise<boolean> {
  for (const part of manifest.parts) {
    const records = await readPart(part);
    if ((await withoutErased(store, records)).length < records.length) return true;
  }
  return false;
}

/** Writes the same backup again, less what was erased since. */
export async function writeWithoutErased(device: BackupDevice, backup: Backup, write: Write): Promise<void> {
  const { manifest, readPart } = backup;
  const writer = new BackupWriter(device, write);
  for (const part of manifest.parts)
    await writer.addRecords(part.type, await withoutErased(device.store, await readPart(part)));
  await writer.finish({ createdAt: manifest.createdAt, holdsMedia: false, absentMedia: [] });
}
