import { SYNCED_STORED_TYPES, type StoredType } from '@/db/repos/versions';
import { groupBy, inBatches } from '@/lib/collections';
import type { Version } from '@/lib/records/version';

import { RECORDS_PER_BATCH } from './limits';
import type { TypedVersion } from './record-line';

/** As many versions as one turn at the database takes. */
export type VersionBatch = [StoredType, Version[]][];

/** Parents come first, and a small file is one turn, so that what was saved together shows together. */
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
