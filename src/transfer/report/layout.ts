import { sum } from 'd3-array';

import type { ChartModel } from '@/lib/charts/model';
import { inBatches } from '@/lib/collections';
import { isTimeDependent } from '@/lib/formulas/calculation';
import { holdsText } from '@/lib/kinds';
import type { PeriodFigure } from '@/lib/trackers/period-figures';
import { joinParts } from '@/lib/units/format';

import { chartPicture, legendKey } from './chart';
import { MAX_REPORT_ROWS, type ReportJob, type ReportSection } from './content';
import { columnWidth, diariesOf, diaryRows, type Diary } from './diary';
import { markup, type Markup } from './markup';
import { TABLE_START, type Column, type Pages } from './pages';
import type { SplitSection } from './splits';
import { FIGURE, HEADING, TEXT, TILE, TITLE } from './style';
import { captionOf } from './summary';
import { wrap } from './wrap';

const CHART_HEIGHT = 200;
const DATE_WIDTH = 136;
const USUAL_DATE_LETTERS = 18;
/** For regions that write “dom 28 de may de 2026”. */
const LONG_DATE_WIDTH = 168;
/** The least that a diary leaves for its notes. */
const NOTE_WIDTH = 150;
const KEYS_A_LINE = 4;
const LETTERS_A_TILE = { fewest: 8, most: 26 };
const GAP = { small: 6, medium: 16, large: 32 };
/** Figures and a chart, with the lines around them. */
const SUMMARY_HEIGHT = CHART_HEIGHT + 175;
const LIST_START = GAP.medium + 2 * TEXT.line + GAP.small + TABLE_START;

type ListField = 'date' | 'time' | 'value' | 'note';

const broken = (lines: readonly string[]): Markup[] =>
  lines.map((line, index) => markup`${index > 0 && markup` <br>`}${line}`);

function addParagraph(pages: Pages, text: string): void {
  const lines = wrap(text, pages.width, TEXT.size);
  pages.add(lines.length * TEXT.line, markup`<p>${broken(lines)}</p>`);
}

export function addTitle(pages: Pages, title: string, subtitle: string): void {
  const lines = wrap(title, pages.width, TITLE.size);
  pages.add(lines.length * TITLE.line + GAP.small, markup`<h1>${broken(lines)}</h1>`);
  addParagraph(pages, subtitle);
}

/** Keeps the heading on the same page as the next `keptWith` pixels of content. */
function addHeading(pages: Pages, text: string, keptWith: number): void {
  const lines = wrap(text, pages.width, HEADING.size);
  pages.skip(GAP.large);
  pages.need(lines.length * HEADING.line + keptWith);
  pages.add(lines.length * HEADING.line, markup`<h2>${broken(lines)}</h2>`);
}

function addFigures(pages: Pages, figures: readonly PeriodFigure[]): void {
  const shares = figures.map(({ parts }) =>
    Math.max(LETTERS_A_TILE.fewest, Math.min(LETTERS_A_TILE.most, joinParts(parts).length)),
  );
  const allRoom = pages.width + TILE.gap - figures.length * (TILE.gap + 2 * TILE.padding);
  const tiles = figures.map(({ label, parts: { figure, unit } }, index) => {
    const room = (allRoom * shares[index]) / sum(shares);
    // The unit uses a smaller font, so shorten it in proportion before measuring at the figure's size.
    const measured = `${figure} ${unit.slice(0, Math.ceil((unit.length * TEXT.size) / FIGURE.size))}`;
    const lines = wrap(figure, room, FIGURE.size);
    const below = wrap(measured, room, FIGURE.size).length > lines.length ? wrap(unit, room, TEXT.size) : [];
    const small = below.length > 0 ? markup`<br>${broken(below)}` : unit;
    return {
      lines: lines.length + below.length,
      content: markup`<div style="flex: ${shares[index]}"><dt>${label}</dt><dd>${broken(lines)} <small>${small}</small></dd></div>`,
    };
  });
  const height = 2 * TILE.padding + TEXT.line + Math.max(...tiles.map(({ lines }) => lines)) * FIGURE.line;
  pages.skip(GAP.medium);
  pages.add(height, markup`<dl>${tiles.map(({ content }) => content)}</dl>`);
}

/** Every tracker's figures on a line, ahead of their sections. */
function addOverview(pages: Pages, { formatContext: { t } }: ReportJob, sections: readonly ReportSection[]): void {
  const titles = [t('exporting.report.count'), t('trackers.figures.average'), t('trackers.figures.range')];
  const columns = titles.map((title, index): Column => ({ title, width: index === 0 ? 80 : 190, look: 'words' }));
  const cellOf = (figure: PeriodFigure | undefined, title: string): string =>
    figure ? (figure.label === title ? '' : `${figure.label}: `) + joinParts(figure.parts) : '—';
  const nameWidth = pages.width - sum(columns, ({ width }) => width);
  pages.skip(GAP.medium);
  pages.addTable(
    [{ title: t('exporting.report.tracker'), width: nameWidth, look: 'value' }, ...columns],
    sections.map(({ tracker, figures }) => [
      tracker.name,
      ...titles.map((title, index) => cellOf(figures[index], title)),
    ]),
  );
}

/** `listed` of `all` entries. */
function startList(pages: Pages, { formatContext: { t } }: ReportJob, listed: number, all: number): void {
  pages.need(LIST_START);
  pages.skip(GAP.medium);
  if (listed === all) return;
  addParagraph(pages, t('exporting.report.latestOnly', { listed, all, most: MAX_REPORT_ROWS }));
  pages.skip(GAP.small);
}

function addRows(pages: Pages, job: ReportJob, { tracker, rows, count }: ReportSection): void {
  const { t } = job.formatContext;
  const cells = rows.map((row) => ({ ...row, note: row.notes.join('\n') }));
  const has = (field: ListField): boolean => cells.some((row) => row[field] !== '');
  const dateWidth = rows.some(({ date }) => date.length > USUAL_DATE_LETTERS) ? LONG_DATE_WIDTH : DATE_WIDTH;
  const columns: (Column & { field: ListField })[] = [
    { field: 'date', title: t('exporting.report.date'), width: dateWidth, look: 'when' },
  ];
  const room = (): number => pages.width - sum(columns, ({ width }) => width);
  if (has('time')) columns.push({ field: 'time', title: t('exporting.report.time'), width: 84, look: 'when' });
  const isProse = holdsText(tracker);
  const width = has('note') ? room() * (isProse ? 0.6 : 0.33) : room();
  // Use the tracker's name as the column title, so that it also appears on continuation pages.
  columns.push({ field: 'value', title: tracker.name, width, look: isProse ? 'words' : 'value' });
  if (has('note')) columns.push({ field: 'note', title: t('exporting.report.note'), width: room(), look: 'words' });

  startList(pages, job, rows.length, count);
  pages.addTable(
    columns,
    cells.map((row) => columns.map(({ field }) => row[field])),
  );
}

function addDiary(pages: Pages, job: ReportJob, diary: Diary): void {
  const { t } = job.formatContext;
  const { sections } = diary;
  const rows = diaryRows(diary);
  const hasNotes = rows.some(({ notes }) => notes.length > 0);
  const room = pages.width - DATE_WIDTH - sum(sections, columnWidth);
  const padding = hasNotes ? Math.min(GAP.medium, (room - NOTE_WIDTH) / sections.length) : room / sections.length;
  const columns: Column[] = [
    { title: t('exporting.report.date'), width: DATE_WIDTH, look: 'when' },
    ...sections.map((section): Column => ({
      title: section.tracker.name,
      width: columnWidth(section) + padding,
      look: 'value',
    })),
  ];
  if (hasNotes)
    columns.push({ title: t('exporting.report.note'), width: room - padding * sections.length, look: 'words' });

  const listed = sum(rows, ({ values }) => values.filter(Boolean).length);
  const all = sum(sections, ({ count }) => count);
  startList(pages, job, listed, all);
  pages.addTable(
    columns,
    rows.map(({ date, time, values, notes }) =>
      [`${date}\n${time}`, ...values, notes.join('\n')].slice(0, columns.length),
    ),
  );
}

function addChart(pages: Pages, job: ReportJob, chart: ChartModel, height: number = CHART_HEIGHT): void {
  pages.skip(GAP.medium);
  pages.add(height + GAP.small, chartPicture(chart, job.theme, { width: pages.width, height }));
  for (const keys of inBatches(chart.legend, KEYS_A_LINE))
    pages.add(TEXT.line, markup`<div class="legend">${keys.map(legendKey)}</div>`);
  addParagraph(pages, chart.notes.join(' · '));
}

function addSummary(pages: Pages, job: ReportJob, section: ReportSection): void {
  const { t } = job.formatContext;
  const { tracker, count, figures, chart } = section;
  if (count === 0) return addParagraph(pages, t('exporting.noEntries'));
  const caption = captionOf(job.formatContext, tracker);
  if (caption) addParagraph(pages, caption);
  addFigures(pages, figures);
  if (chart) addChart(pages, job, chart);
}

/** With several trackers, all the figures and charts come before the first list of entries. */
export function addSections(
  pages: Pages,
  job: ReportJob,
  sections: readonly ReportSection[],
  splits: readonly SplitSection[],
): void {
  const { t, catalog } = job.formatContext;
  const filled = sections.filter(({ count }) => count > 0);
  if (sections.length === 1) {
    addSummary(pages, job, sections[0]);
    for (const section of filled) addRows(pages, job, section);
    return;
  }

  addOverview(pages, job, sections);
  for (const { title, rows, rowsHeight, trend } of splits) {
    addHeading(pages, title, rowsHeight + GAP.large);
    addChart(pages, job, rows, rowsHeight);
    if (trend) addChart(pages, job, trend);
  }
  for (const section of filled) {
    addHeading(pages, section.tracker.name, SUMMARY_HEIGHT);
    addSummary(pages, job, section);
  }
  const diaries = diariesOf(catalog, filled, pages.width - DATE_WIDTH - NOTE_WIDTH, job.checkin);
  for (const diary of diaries) {
    addHeading(pages, t('exporting.report.list', { name: diary.name }), LIST_START);
    addDiary(pages, job, diary);
  }
  for (const section of filled) {
    // A count of days that goes up by one each day says nothing as a list.
    if (isTimeDependent(catalog, section.tracker) || diaries.some((diary) => diary.sections.includes(section)))
      continue;
    addHeading(pages, t('exporting.report.list', { name: section.tracker.name }), LIST_START);
    addRows(pages, job, section);
  }
}
