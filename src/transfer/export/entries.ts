import { sum } from 'd3-array';

import { openListing } from '@/db/repos/entries';
import { loadEntryCounts } from '@/db/repos/entry-counts';
import { pageEntries, type Scope } from '@/db/repos/exports';
import type { Store } from '@/db/store';
import { pacer } from '@/lib/async/pacer';
import type { Tracker } from '@/lib/catalog';
import { inBatches } from '@/lib/collections';
import type { DayRun } from '@/lib/geometry/rows';
import type { Entry } from '@/lib/records';
import type { FormatContext } from '@/lib/text/format-context';
import { wallTime, type DayRange, type Moment } from '@/lib/time/days';
import type { Progress } from '@/transfer/progress';

export interface ExportJob extends Scope {
  store: Store;
  formatContext: FormatContext;
  progress: Progress;
}

export const ENTRIES_PER_PAGE = 2500;
/** Writing out a whole page at once would hold a phone's thread too long. */
const ENTRIES_PER_STEP = 500;

/** Splits a range into contiguous parts of about a page each, so that no query sorts more than that. */
function inPageRanges(range: DayRange, days: readonly DayRun[]): DayRange[] {
  const ranges = [{ ...range }];
  let pageStart = 0;
  for (const { day, start, end } of days) {
    if (start === pageStart || end - pageStart < ENTRIES_PER_PAGE) continue;
    ranges[ranges.length - 1].to = day - 1;
    ranges.push({ from: day, to: range.to });
    pageStart = start;
  }
  return ranges;
}

/** Goes through the entries of an export a page at a time: tracker by tracker, oldest first. */
export async function visitEntries(
  { store, trackers, range, progress }: ExportJob,
  visit: (tracker: Tracker, entries: Entry[]) => Promise<void>,
): Promise<void> {
  const counts = await store.read((reader) => loadEntryCounts(reader, trackers, range));
  const total = sum(counts.values());
  const pace = pacer();
  let done = 0;
  for (const tracker of trackers) {
    const sort = { column: 'date', descending: false } as const;
    const isLong = (counts.get(tracker.id) ?? 0) > ENTRIES_PER_PAGE;
    const days = isLong ? (await store.read((reader) => openListing(reader, { tracker, range, sort }))).days : [];
    for (const pageRange of inPageRanges(range, days)) {
      let page: Entry[] = [];
      do {
        page = await store.read((reader) => pageEntries(reader, tracker, pageRange, page.at(-1), ENTRIES_PER_PAGE));
        for (const step of inBatches(page, ENTRIES_PER_STEP)) {
          await pace();
          await visit(tracker, step);
        }
        progress((done += page.length) / Math.max(1, total));
      } while (page.length === ENTRIES_PER_PAGE);
    }
  }
}

/** "2026-10-28T07:15:00.000", as the wall clock showed it. */
export const isoWallTime = (moment: Moment): string => new Date(wallTime(moment)).toISOString().slice(0, -1);

/** "-04:00". */
export function isoOffset({ utcOffset }: Moment): string {
  const parts = [Math.floor(Math.abs(utcOffset) / 60), Math.abs(utcOffset) % 60];
  return (utcOffset < 0 ? '-' : '+') + parts.map((part) => String(part).padStart(2, '0')).join(':');
}
