import { SYNCED_STORED_TYPES, type StoredType } from '@/db/repos/versions';
import { groupBy, inBatches } from '@/lib/collections';
import type { Version } from '@/lib/records/version';

import { RECORDS_PER_BATCH } from './limits';
import type { TypedVersion } from './record-line';

/** Up to `RECORDS_PER_BATCH` versions, grouped by type. */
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

export const versionBatches = (records: readonly TypedVersion[]): VersionBatch[] =>
  Array.from(inBatches(parentsFirst(records), RECORDS_PER_BATCH), versionBatch);
