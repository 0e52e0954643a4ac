import { sum } from 'd3-array';

import { NO_NUMBER } from '@/lib/entries/describe';
import { shortTimeOfDay } from '@/lib/time/time-of-day';
import { joinParts } from '@/lib/units/format';

import { GAP } from './blocks';
import type { ReportJob, ReportSection } from './content';
import { DAY_PARTS, type Findings } from './findings';
import type { Column, Pages } from './pages';

const WIDTH = { count: 76, figure: 222, side: 184, tracker: 112 };

/** The first column takes the room that `widths` leave. */
function addTable(pages: Pages, titles: readonly string[], widths: readonly number[], rows: readonly string[][]): void {
  if (rows.length === 0) return;
  const all = [pages.width - sum(widths), ...widths];
  pages.skip(GAP.medium);
  pages.addTable(
    titles.map((title, index): Column => ({ title, width: all[index], look: index === 0 ? 'value' : 'words' })),
    rows,
  );
}

/**
 * Every tracker's figures on a line. Each sort has a table of its own, so that a column's title is true of all of it.
 */
export function addOverview(
  pages: Pages,
  { formatContext: { t } }: ReportJob,
  sections: readonly ReportSection[],
): void {
  const tables = {
    measured: ['exporting.report.tracker', 'trackers.figures.average', 'trackers.figures.range'],
    medicine: ['exporting.report.medicine', 'exporting.report.taken', 'exporting.report.dose'],
    yes: ['exporting.report.tracker', 'exporting.report.answers', 'charts.days'],
    counted: ['exporting.report.tracker', 'trackers.figures.mostOften'],
  } as const;
  function cellsOf({ group, figures: [count, ...rest] }: ReportSection): (string | undefined)[] {
    const texts = rest.map(({ label, parts }) => (group === 'yes' ? `${label} ` : '') + joinParts(parts));
    // Only the figure of days has words after its number.
    const answers = (ofDays: boolean): string =>
      texts.filter((_, index) => Boolean(rest[index].parts.unit) === ofDays).join(' · ');
    return [joinParts(count.parts), ...(group === 'yes' ? [answers(false), answers(true)] : texts)];
  }
  for (const [group, [first, ...rest]] of Object.entries(tables)) {
    const titles = [t('exporting.report.count'), ...rest.map((key) => t(key))];
    const rows = sections
      .filter((section) => section.group === group)
      .map((section) => [section.name, ...titles.map((_, index) => cellsOf(section)[index] || NO_NUMBER.figure)]);
    addTable(pages, [t(first), ...titles], [WIDTH.count, ...rest.map(() => (2 * WIDTH.figure) / rest.length)], rows);
  }
}

export function addFindings(
  pages: Pages,
  { formatContext: { t, locale } }: ReportJob,
  { dayParts, markers }: Findings,
): void {
  const [morning, afternoon, evening] = Object.values(DAY_PARTS).map((hour) => shortTimeOfDay(60 * hour, locale));
  const titles = [
    t('trackers.figures.average'),
    t('exporting.report.morning', { from: morning, to: afternoon }),
    t('exporting.report.afternoon', { from: afternoon, to: evening }),
    t('exporting.report.evening', { from: evening, to: morning }),
  ];
  const used = (cells: readonly string[]): string[] =>
    cells.filter((_, index) => dayParts.some((row) => row[index])).map((cell) => cell || NO_NUMBER.figure);
  const widths = used(titles)
    .slice(1)
    .map((_, __, { length }) => (length > 2 ? WIDTH.side : WIDTH.figure));
  addTable(pages, used(titles), widths, dayParts.map(used));
  const markerTitles = (['marker', 'tracker', 'before', 'after'] as const).map((key) => t(`exporting.report.${key}`));
  addTable(pages, markerTitles, [WIDTH.tracker, WIDTH.side, WIDTH.side], markers);
}
