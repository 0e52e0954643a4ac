import { loadExtent } from '@/db/repos/day-totals';
import { operandsOf } from '@/lib/formulas/calculation';
import { ALL_DAYS, dateAt, type DayRange } from '@/lib/time/days';
import { formatDay } from '@/lib/time/format';
import type { Paper } from '@/platform/printer/types';

import { addTitle } from './blocks';
import { loadSections, type ReportJob } from './content';
import { loadFindings } from './findings';
import { addSections } from './layout';
import { markup } from './markup';
import { Pages } from './pages';
import { loadSplitSections } from './splits';
import { MARGIN, pageOn, paperIn, styleSheet } from './style';

export interface Report {
  /** A whole document, which loads nothing and runs nothing. */
  html: string;
  paper: Paper;
  pageCount: number;
}

/** All time is from the first entry to the last, or null where there is none. */
async function loadDates({ store, trackers, range, formatContext }: ReportJob): Promise<DayRange | null> {
  const sources = trackers.flatMap((one) => operandsOf(formatContext.catalog, one)).map(({ tracker }) => tracker);
  return range.from === ALL_DAYS.from ? store.read((reader) => loadExtent(reader, sources)) : range;
}

function describeDates({ formatContext }: ReportJob, days: DayRange | null): string {
  if (!days) return formatContext.t('charts.allTime');
  return [...new Set([days.from, days.to])]
    .map((day) => formatDay(day, 'shortWithYear', formatContext.locale))
    .join(' – ');
}

/** `name` is what a print dialog calls the file, and `font` is Inter as a `data:` address. */
export async function makeReport(asked: ReportJob, name: string, font: string): Promise<Report> {
  const dates = await loadDates(asked);
  // No dose is due after the last date that the report names.
  const job = { ...asked, range: { ...asked.range, to: dates?.to ?? asked.range.to } };
  const { t, locale } = job.formatContext;
  const sections = await loadSections(job);
  const paper = paperIn(locale);
  const { width, height } = pageOn(paper);
  const pages = new Pages(width - 2 * MARGIN.side, height - MARGIN.top - MARGIN.bottom);

  const named = sections.filter(({ isPartner }) => !isPartner);
  const title = named.length === 1 ? named[0].name : (job.checkin?.name ?? t('exporting.report.title'));
  addTitle(pages, title, [job.person?.trim(), describeDates(job, dates)].filter(Boolean).join(' · '));
  addSections(pages, job, sections, await loadFindings(job, sections), await loadSplitSections(job));

  const pageCount = pages.all.length;
  const date = formatDay(dateAt(job.store.clock.now(), job.store.clock), 'shortWithYear', locale);
  const body = pages.all.map(
    (blocks, index) => markup`<section class="page">${blocks}<footer>
      <span>${t('exporting.report.made', { date })}</span>
      <span>${t('exporting.report.page', { page: index + 1, pages: pageCount })}</span>
    </footer></section>`,
  );
  const { html } = markup`<!doctype html>
    <html lang="${locale.language}">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=${width}">
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; font-src data:">
        <title>${name}</title>
        <style>${styleSheet(paper, job.theme, font)}</style>
      </head>
      <body><main>${body}</main></body>
    </html>`;
  return { html, paper, pageCount };
}
