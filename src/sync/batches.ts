import { SYNCED_STORED_TYPES, type StoredType } from '@/db/repos/versions';
import { groupBy, inBatches } from '@/lib/collections';
import type { Version } from '@/lib/records/version';

import { RECORDS_PER_BATCH } from './limits';
import type { TypedVersion } from './record-line';

/** Up to `RECORDS_PER_BATCH` versions, grouped by type. */
export type VersionBatch = [StoredType, Version[]][];

/** Parents come first. A small file is one batch, so records that were saved together appear together. */
export function versionBatches(records: readonly TypedVersion[]): VersionBatch[] {
  const byType = groupBy(records, ({ storedType }) => storedType);
  const ordered = SYNCED_STORED_TYPES.flatMap((storedType) => byType.get(storedType) ?? []);
  return Array.from(inBatches(ordered, RECORDS_PER_BATCH), (batch) =>
    Array.from(
      groupBy(batch, ({ storedType }) => storedType),
      ([storedType, typed]): VersionBatch[number] => [storedType, typed.map(({ version }) => version)],
    ),
  );
}
