import { sum } from 'd3-array';

import { pageReader } from '@/db/batches';
import { openListing } from '@/db/repos/entries';
import { loadEntryCounts } from '@/db/repos/entry-counts';
import { pageEntries, type Scope } from '@/db/repos/exports';
import type { Store } from '@/db/store';
import { batchSizer } from '@/lib/async/batch-sizer';
import { pacer } from '@/lib/async/pacer';
import type { Tracker } from '@/lib/catalog';
import type { DayRun } from '@/lib/geometry/rows';
import type { Entry } from '@/lib/records';
import type { FormatContext } from '@/lib/text/format-context';
import { wallTime, type DayRange, type Moment } from '@/lib/time/days';
import type { Progress } from '@/transfer/progress';

import { counting } from '../progress';

export interface ExportJob extends Scope {
  store: Store;
  formatContext: FormatContext;
  progress: Progress;
}

type PageVisitor = <Row>(nextPage: () => Promise<Row[]>, visit: (some: Row[]) => Promise<void>) => Promise<void>;

const MOST_SORTED = 2000;
/** All of a visit is spent on the JavaScript thread, so it is shorter than a step in the database. */
const VISIT_MS = 12;

/** Splits a range into contiguous parts so that no query sorts much more than `MOST_SORTED` entries. */
function inPageRanges(range: DayRange, days: readonly DayRun[]): DayRange[] {
  const ranges = [{ ...range }];
  let pageStart = 0;
  for (const { day, start, end } of days) {
    if (start === pageStart || end - pageStart < MOST_SORTED) continue;
    ranges[ranges.length - 1].to = day - 1;
    ranges.push({ from: day, to: range.to });
    pageStart = start;
  }
  return ranges;
}

/** Returns a function that hands all that `nextPage` gives to `visit`, in steps that don't keep a press waiting. */
export function pageVisitor({ clock }: Store): PageVisitor {
  const [sized, pace] = [batchSizer(clock, VISIT_MS), pacer()];
  return async (nextPage, visit) => {
    for (let page = await nextPage(); page.length > 0; page = await nextPage()) {
      for (let done = 0; done < page.length;) {
        await pace();
        await sized(
          (size) => visit(page.slice(done, (done += size))),
          () => done <= page.length,
        );
      }
    }
  };
}

/** Goes through the entries of an export a few at a time: tracker by tracker, oldest first. */
export async function visitEntries(
  { store, trackers, range, progress }: ExportJob,
  visit: (tracker: Tracker, entries: Entry[]) => Promise<void>,
): Promise<void> {
  const counts = await store.read((reader) => loadEntryCounts(reader, trackers, range));
  const advance = counting(progress, sum(counts.values()));
  const [sized, visitPages] = [batchSizer(store.clock), pageVisitor(store)];
  for (const tracker of trackers) {
    const sort = { column: 'date', descending: false } as const;
    const isLong = (counts.get(tracker.id) ?? 0) > MOST_SORTED;
    const days = isLong ? (await store.read((reader) => openListing(reader, { tracker, range, sort }))).days : [];
    for (const pageRange of inPageRanges(range, days)) {
      const nextPage = pageReader<Entry>(
        store,
        (reader, last, size) => pageEntries(reader, tracker, pageRange, last, size),
        sized,
      );
      await visitPages(nextPage, async (entries) => {
        await visit(tracker, entries);
        advance(entries.length);
      });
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
