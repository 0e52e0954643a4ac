import { readInSteps } from '@/db/batches';
import { readEntriesInMinutes } from '@/db/repos/imports';
import type { Store } from '@/db/store';
import { groupBy } from '@/lib/collections';
import { entryCells } from '@/lib/entries/cells';
import { editableNumber } from '@/lib/numbers/format';
import type { FormatContext } from '@/lib/text/format-context';
import { onOneLine } from '@/lib/text/spreadsheet';
import { MINUTE, wallTime, type Moment } from '@/lib/time/days';

import { asTyped } from '../cells/cells';
import type { FileEntry } from '../cells/entries';
import type { Match } from './differences';
import { takeRow, timesByTracker } from './logged';

const minuteOf = (moment: Moment): number => Math.floor(wallTime(moment) / MINUTE) * MINUTE;

/**
 * Adds to `matches` the rows that are an entry as the table of entries copies it. That has no seconds or time zone,
 * and shows each amount in the tracker's unit, so a row has neither the instant nor the value that is stored.
 */
export async function matchCopied(
  store: Store,
  entries: readonly FileEntry[],
  format: FormatContext,
  matches: Map<FileEntry, Match>,
): Promise<void> {
  const matchedIds = new Set<string>();
  const unsure = entries.filter(({ target }) => !target.isNew);
  await readInSteps(store, unsure, async (reader, rows) => {
    const byMinute = groupBy(rows, (row) => `${row.target.tracker.id} ${minuteOf(row)}`);
    for (const entry of await readEntriesInMinutes(reader, timesByTracker(rows, minuteOf))) {
      const tracker = format.catalog.trackerById.get(entry.trackerId);
      if (!tracker || matchedIds.has(entry.id)) continue;
      const [, , cell, , note] = entryCells(format, tracker, entry).map((text) => onOneLine(asTyped(text)).trim());
      // A spreadsheet may have written the same number another way.
      const isAlike = (row: FileEntry): boolean =>
        row.cell === cell || (typeof row.value === 'number' && editableNumber(row.value, format.locale) === cell);
      const alike = byMinute
        .get(`${tracker.id} ${minuteOf(entry)}`)
        ?.filter((row) => !matches.has(row) && isAlike(row));
      const row = takeRow(alike ?? [], note);
      if (!row) continue;
      const { id, trackerId, writtenAt, sessionId } = entry;
      matches.set(row, { id, trackerId, writtenAt, sessionId, note, unitId: row.unit.unitId });
      matchedIds.add(id);
    }
  });
}
