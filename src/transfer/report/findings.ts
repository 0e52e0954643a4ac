import type { Reader } from '@/db/reader';
import { loadHours } from '@/db/repos/distributions';
import { loadSides } from '@/db/repos/markers';
import type { Tracker } from '@/lib/catalog';
import { isLoggable, measureOf, setsOwnTime } from '@/lib/kinds';
import { markersOf, sidesOf } from '@/lib/markers';
import { sideParts } from '@/lib/markers/sides';
import { bucketParts } from '@/lib/stats/bucket-parts';
import { addTotals, averageOf, noTotals, type Bucket } from '@/lib/stats/totals';
import { inRange, type DayRange } from '@/lib/time/days';
import { formatDay } from '@/lib/time/format';
import { overlap } from '@/lib/time/periods';
import { joinParts } from '@/lib/units/format';

import { asChosen, chosenPair, type ReportJob, type ReportSection } from './content';
import { loadMedicineFigures } from './medicine';

/** The rows of the two tables that follow the first chart. */
export interface Findings {
  /** A name, then the morning's, afternoon's and evening's averages. */
  dayParts: string[][];
  /** A marker with its date, a tracker, and its figures before and after. */
  markers: string[][];
}

/** The hour at which each begins. The evening lasts until the morning. */
export const DAY_PARTS = { morning: 4, afternoon: 12, evening: 17 } as const;
const FEWEST_IN_A_PART = 3;
const MOST_MEASURED_A_MARKER = 3;

async function loadDayParts(reader: Reader, { range }: ReportJob, tracker: Tracker): Promise<Bucket[]> {
  const starts = Object.values(DAY_PARTS);
  const parts = starts.map(noTotals);
  (await loadHours(reader, tracker, range)).forEach((totals, hour) =>
    addTotals(parts.at(starts.filter((start) => start <= hour).length - 1)!, totals),
  );
  return parts.map((totals) => ({ ...range, totals, value: averageOf(totals) }));
}

async function dayPartRows(reader: Reader, job: ReportJob, { tracker, name }: ReportSection): Promise<string[][]> {
  const { formatContext } = job;
  const parts = await loadDayParts(reader, job, tracker);
  if (parts.filter(({ totals }) => totals.count >= FEWEST_IN_A_PART).length < 2) return [];
  const pair = chosenPair(job, tracker);
  const partners = pair && (await loadDayParts(reader, job, pair.second));
  const cells = parts.map((part, index) => {
    if (part.value === null) return '';
    const figure = joinParts(
      bucketParts(formatContext, tracker, { ...part, partner: partners && { ...partners[index], sharesAxis: true } }),
    );
    return `${figure} · ${formatContext.t('common.entries', { count: part.totals.count })}`;
  });
  return [[name, ...cells]];
}

async function sideCells(
  reader: Reader,
  job: ReportJob,
  { tracker, group }: ReportSection,
  ranges: readonly DayRange[],
): Promise<string[]> {
  const { formatContext, calendar } = job;
  const sides = asChosen(job, tracker, await loadSides(reader, tracker, ranges, calendar));
  const cells = sides.map(async (side, index) => {
    const doses =
      group === 'medicine' && (await loadMedicineFigures(reader, { ...job, range: ranges[index] }, tracker));
    if (doses)
      return doses
        .map(({ parts }) => joinParts(parts))
        .reverse()
        .join('\n');
    const days = formatContext.t('charts.streak.length.day', { count: side.days });
    return `${joinParts(sideParts(formatContext, tracker, side))} · ${days}`;
  });
  return Promise.all(cells);
}

/** A dose is marked on its medicine, but the question is what the measurements did. So each marker gets those too. */
async function markerRows(
  reader: Reader,
  job: ReportJob,
  sections: readonly ReportSection[],
  measured: readonly ReportSection[],
): Promise<string[][]> {
  const { formatContext, calendar, range } = job;
  const { locale, catalog } = formatContext;
  const rows: string[][] = [];
  for (const marker of markersOf(catalog, job.trackers).filter(({ day }) => inRange(day, range))) {
    const owner = catalog.trackerById.get(marker.trackerId ?? '');
    const others = (measured.length > 0 ? measured : sections).slice(0, MOST_MEASURED_A_MARKER);
    const compared = [...new Set([...others, ...sections.filter(({ tracker }) => tracker.id === owner?.id)])];
    for (const [index, section] of compared.entries()) {
      const { tracker, name } = section;
      const ranges = sidesOf(catalog, owner ?? tracker, marker, calendar.today).map((side) => overlap(side, range));
      rows.push([
        index === 0 ? `${marker.label} · ${formatDay(marker.day, 'shortWithYear', locale)}` : '',
        name,
        ...(await sideCells(reader, job, section, ranges)),
      ]);
    }
  }
  return rows;
}

export function loadFindings(job: ReportJob, all: readonly ReportSection[]): Promise<Findings> {
  const sections = all.filter(({ count, isPartner }) => count > 0 && !isPartner);
  const measured = sections.filter(
    ({ tracker, group }) => group === 'measured' && measureOf(tracker) === 'average' && isLoggable(tracker),
  );
  const timed = measured.filter(({ tracker }) => !setsOwnTime(tracker));
  return job.store.read(async (reader) => ({
    dayParts: (await Promise.all(timed.map((section) => dayPartRows(reader, job, section)))).flat(),
    markers: await markerRows(reader, job, sections, measured),
  }));
}
