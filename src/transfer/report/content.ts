import { extent, mean } from 'd3-array';

import type { Reader } from '@/db/reader';
import { loadVerdicts } from '@/db/repos/day-history';
import { loadRows, openListing } from '@/db/repos/entries';
import { NEWEST_FIRST } from '@/db/repos/entries-order';
import { loadEntryCounts } from '@/db/repos/entry-counts';
import { loadHistoryRange } from '@/db/repos/history-range';
import { loadAttachedTexts } from '@/db/repos/report';
import { loadSeries } from '@/db/repos/series';
import { loadKeptDays } from '@/db/repos/streaks';
import type { Pair, Tracker } from '@/lib/catalog';
import { chartModel } from '@/lib/charts';
import type { ChartContext, ChartModel } from '@/lib/charts/model';
import { MOST_CHOSEN_DAYS, timelineOf, type Timeline } from '@/lib/charts/timeline';
import type { Checkin } from '@/lib/checkins/checkins';
import { pairOf } from '@/lib/checkins/pairs';
import { idsOf } from '@/lib/collections';
import { describeAggregate, describeEntry, numberParts } from '@/lib/entries/describe';
import { hasFormula } from '@/lib/kinds';
import { markersOf } from '@/lib/markers';
import { noTotals, type Bucket } from '@/lib/stats/totals';
import type { Theme } from '@/lib/theme/palette';
import { DAY, dayOf, daysIn } from '@/lib/time/days';
import { formatDay, formatTime } from '@/lib/time/format';
import { overlap, periodBetween, splitRange, type Calendar } from '@/lib/time/periods';
import { joinParts } from '@/lib/units/format';
import type { ExportJob } from '@/transfer/export/entries';

import { loadMedicineFigures } from './medicine';
import { summaryOf, type Summary } from './summary';

/** The most entries that a report lists. Its figures and charts cover all of them. */
export const MAX_REPORT_ROWS = 2000;
/** A shorter chart names weekdays, which on paper could be any week's. */
const FEWEST_DAYS = 14;

export interface ReportJob extends ExportJob {
  /** Set if the report is for a check-in. */
  checkin?: Checkin;
  calendar: Calendar;
  /** A light one, since it is for paper. */
  theme: Theme;
  /** Whose report it is. */
  person?: string;
  /** Adds the list of entries. */
  withAppendix?: boolean;
}

export interface ReportRow {
  at: number;
  date: string;
  time: string;
  value: string;
  notes: string[];
}

export interface ReportSection extends Summary {
  tracker: Tracker;
  /** That of its pair, where it stands for both. */
  name: string;
  /** The second of a pair, which the first one's figures and chart already show. */
  isPartner: boolean;
  chart: ChartModel | null;
  /** The latest entries, or a formula's latest daily results. */
  rows: ReportRow[];
}

type Listed = Pick<ReportSection, 'rows'> & { whole: Bucket };

const includes = ({ trackers }: ReportJob, { id }: Tracker): boolean => idsOf(trackers).includes(id);

/** A tracker's pair, if both of its numbers were chosen. */
export function chosenPair(job: ReportJob, tracker: Tracker): Pair | undefined {
  const pair = pairOf(job.formatContext.catalog, tracker);
  return pair && includes(job, pair.first) && includes(job, pair.second) ? pair : undefined;
}

/** Leaves out the second number of a pair unless it was chosen too. */
export const asChosen = <Part extends Bucket>(job: ReportJob, tracker: Tracker, buckets: Part[]): Part[] =>
  chosenPair(job, tracker) ? buckets : buckets.map((bucket) => ({ ...bucket, partner: undefined }));

async function listEntries(reader: Reader, job: ReportJob, tracker: Tracker, room: number): Promise<Listed> {
  const { formatContext, range } = job;
  const listing = await openListing(reader, { tracker, range, sort: NEWEST_FIRST });
  const listed = await loadRows(reader, listing, { start: 0, end: Math.min(room, listing.total) });
  const texts = await loadAttachedTexts(
    reader,
    listed.map(({ entry }) => entry),
  );
  const rows = listed.map(({ entry, rise, notes }, index) => ({
    at: entry.at,
    date: formatDay(dayOf(entry, 0), 'mediumWithYear', formatContext.locale),
    time: formatTime(entry, formatContext.locale),
    value:
      describeEntry(formatContext, tracker, entry) +
      (rise === null ? '' : ` (+${joinParts(numberParts(formatContext, tracker, rise))})`),
    notes: [...notes, ...texts[index]],
  }));
  return { rows, whole: asChosen(job, tracker, await loadSeries(reader, tracker, [range]))[0] };
}

/** A formula has no entries, so its result for each day stands in for them. */
async function listResults(reader: Reader, job: ReportJob, tracker: Tracker, room: number): Promise<Listed> {
  const { formatContext, calendar } = job;
  const range = overlap(job.range, await loadHistoryRange(reader, [tracker], calendar.today));
  const days = (await loadSeries(reader, tracker, splitRange(range, 'day', 0))).filter(({ value }) => value !== null);
  const [min = null, max = null] = extent(days, ({ value }) => value);
  const average = mean(days, ({ value }) => value) ?? null;
  const count = days.length;
  const rows = days
    .reverse()
    .slice(0, room)
    .map(({ from, value }) => ({
      at: from * DAY,
      date: formatDay(from, 'mediumWithYear', formatContext.locale),
      time: '',
      value: describeAggregate(formatContext, tracker, value),
      notes: [],
    }));
  const totals = { ...noTotals(), entries: count, count, sum: (average ?? 0) * count, min, max };
  return { rows, whole: { ...range, totals, value: average } };
}

/** A report's charts are trends that have no period of their own. */
export function chartContextOf({ formatContext, calendar, theme }: ReportJob, trackers: Tracker[]): ChartContext {
  return {
    ...formatContext,
    calendar,
    theme,
    trackers,
    period: 'all',
    shift: 0,
    type: 'trend',
    view: undefined,
    compact: false,
  };
}

async function loadTrend(reader: Reader, job: ReportJob, tracker: Tracker): Promise<ChartModel | null> {
  const { formatContext, calendar, range } = job;
  const context = chartContextOf(job, [tracker]);
  const timelineFor = async (trackers: readonly Tracker[]): Promise<Timeline> => {
    const { from, to } = await loadHistoryRange(reader, trackers, calendar.today);
    const days = overlap(range, { from: Math.min(from, to + 1 - FEWEST_DAYS), to });
    const period = daysIn(days) <= MOST_CHOSEN_DAYS ? periodBetween(days) : context.period;
    return timelineOf({ ...context, period }, [tracker], days);
  };
  const [own, shared] = [await timelineFor([tracker]), await timelineFor(job.trackers)];
  // Share one timeline so that charts can be compared. Only a check-in's report accepts coarser buckets for this.
  const { span, ranges: whole } = job.checkin || shared.span === own.span ? shared : own;
  // Nothing from outside the chosen dates may get into a bar.
  const ranges = whole.map((bucket) => overlap(bucket, range));
  const model = chartModel(
    { ...context, markers: markersOf(reader.catalog, job.trackers) },
    {
      form: 'trend',
      timeline: { span, ranges },
      buckets: asChosen(job, tracker, await loadSeries(reader, tracker, ranges)),
      compared: [],
      verdicts: await loadVerdicts(reader, tracker, { span, ranges }, calendar),
    },
  );
  const isCut = whole[0].from < range.from || (whole[whole.length - 1].to > range.to && range.to < calendar.today);
  if (isCut && span !== 'week') model?.notes.push(formatContext.t('exporting.report.cutEnds'));
  return model;
}

/** One section per tracker. The row limit is split evenly, and rows that small trackers don't use go to larger ones. */
export async function loadSections(job: ReportJob): Promise<ReportSection[]> {
  const { store, trackers, range, formatContext, progress } = job;
  const counts = await store.read((reader) => loadEntryCounts(reader, trackers, range));
  const smallestFirst = [...trackers].sort((a, b) => counts.get(a.id)! - counts.get(b.id)!);
  const sections = new Map<Tracker, ReportSection>();
  let rowsLeft = job.withAppendix ? MAX_REPORT_ROWS : 0;
  for (const tracker of smallestFirst) {
    const room = Math.floor(rowsLeft / (trackers.length - sections.size));
    const list = hasFormula(tracker) ? listResults : listEntries;
    await store.read(async (reader) => {
      const { rows, whole } = await list(reader, job, tracker, room);
      const pair = chosenPair(job, tracker);
      const isPartner = pair?.second.id === tracker.id;
      const chart = whole.totals.entries > 0 && !isPartner ? await loadTrend(reader, job, tracker) : null;
      const days = await loadKeptDays(reader, tracker, range, job.calendar);
      const summary = summaryOf(formatContext, tracker, whole, days, await loadMedicineFigures(reader, job, tracker));
      sections.set(tracker, { tracker, name: (pair ?? tracker).name, isPartner, rows, chart, ...summary });
      rowsLeft -= rows.length;
    });
    progress(sections.size / trackers.length);
  }
  return trackers.map((tracker) => sections.get(tracker)!);
}
