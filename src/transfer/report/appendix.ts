import { sum } from 'd3-array';

import { isTimeDependent } from '@/lib/formulas/calculation';
import { holdsText } from '@/lib/kinds';

import { addHeading, addParagraph, addTitle, GAP } from './blocks';
import { MAX_REPORT_ROWS, type ReportJob, type ReportSection } from './content';
import { columnWidth, diariesOf, diaryRows, type Diary } from './diary';
import { TABLE_START, type Column, type Pages } from './pages';
import { TEXT } from './style';

const DATE_WIDTH = 136;
const USUAL_DATE_LETTERS = 18;
/** For regions that write “dom 28 de may de 2026”. */
const LONG_DATE_WIDTH = 168;
/** The least that a diary leaves for its notes. */
const NOTE_WIDTH = 150;
const LIST_START = GAP.medium + 2 * TEXT.line + GAP.small + TABLE_START;

type ListField = 'date' | 'time' | 'value' | 'note';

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

/** The entries, on pages of their own, so that the pages before can be handed over alone. */
export function addAppendix(pages: Pages, job: ReportJob, sections: readonly ReportSection[]): void {
  const { t, catalog } = job.formatContext;
  // A count of days that goes up by one each day says nothing as a list.
  const listed = sections.filter(
    ({ tracker, count }) => count > 0 && (sections.length === 1 || !isTimeDependent(catalog, tracker)),
  );
  if (listed.length === 0) return;
  pages.need(Infinity);
  addTitle(pages, t('exporting.report.appendix'), t('exporting.report.appendixHolds'));
  const diaries = diariesOf(catalog, listed, pages.width - DATE_WIDTH - NOTE_WIDTH, job.checkin);
  for (const diary of diaries) {
    addHeading(pages, t('exporting.report.list', { name: diary.name }), LIST_START);
    addDiary(pages, job, diary);
  }
  for (const section of listed.filter((one) => !diaries.some((diary) => diary.sections.includes(one)))) {
    addHeading(pages, t('exporting.report.list', { name: section.tracker.name }), LIST_START);
    addRows(pages, job, section);
  }
}
