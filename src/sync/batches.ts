import { SYNCED_SHELVES, type Shelf } from '@/db/repos/versions';
import { groupBy, inBatches } from '@/lib/collections';
import type { Version } from '@/lib/records/version';

import { RECORDS_A_TURN } from './limits';
import type { Shelved } from './record-line';

/** As many versions as one turn at the database takes. */
export type Turn = [Shelf, Version[]][];

/** Parents come first, and a small file is one turn, so that what was saved together shows together. */
export function inTurns(records: readonly Shelved[]): Turn[] {
  const byShelf = groupBy(records, ({ shelf }) => shelf);
  const ordered = SYNCED_SHELVES.flatMap((shelf) => byShelf.get(shelf) ?? []);
  return Array.from(inBatches(ordered, RECORDS_A_TURN), (batch) =>
    Array.from(
      groupBy(batch, ({ shelf }) => shelf),
      ([shelf, shelved]): Turn[number] => [shelf, shelved.map(({ version }) => version)],
    ),
  );
}
