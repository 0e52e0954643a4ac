import { readInSteps } from '@/db/batches';
import type { Reader } from '@/db/reader';
import { SYNCED_STORED_TYPES, type StoredType } from '@/db/repos/versions';
import type { Store } from '@/db/store';
import { groupBy } from '@/lib/collections';
import type { Version } from '@/lib/records/version';

import type { TypedVersion } from './record-line';

/** Versions, grouped by type. */
export type VersionBatch = [StoredType, Version[]][];

export function parentsFirst(records: readonly TypedVersion[]): TypedVersion[] {
  const byType = groupBy(records, ({ storedType }) => storedType);
  return SYNCED_STORED_TYPES.flatMap((storedType) => byType.get(storedType) ?? []);
}

export const versionBatch = (records: readonly TypedVersion[]): VersionBatch =>
  Array.from(
    groupBy(records, ({ storedType }) => storedType),
    ([storedType, typed]) => [storedType, typed.map(({ version }) => version)],
  );

/** Goes through a file's records in steps. It stops early, and returns true, as soon as `read` does. */
export const readInBatches = (
  store: Store,
  records: readonly TypedVersion[],
  read: (reader: Reader, batch: VersionBatch) => Promise<boolean | void>,
): Promise<boolean> => readInSteps(store, records, (reader, some) => read(reader, versionBatch(some)));
