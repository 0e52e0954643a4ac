import { joinParts } from '@/lib/units/format';

import { addAppendix } from './appendix';
import { addChart, addFigures, addHeading, addParagraph, GAP } from './blocks';
import { chosenPair, type ReportJob, type ReportSection } from './content';
import type { Findings } from './findings';
import { Pages } from './pages';
import type { SplitSection } from './splits';
import { TEXT } from './style';
import { captionOf } from './summary';
import { addFindings, addOverview } from './tables';

/** Whether something was taken reads from a strip, while a measurement needs height. */
const CHART_HEIGHTS = { first: 220, measured: 130, counted: 110, medicine: 84, yes: 84 };

function addAlone(pages: Pages, job: ReportJob, { tracker, count, group, figures, chart }: ReportSection): void {
  if (count === 0) return addParagraph(pages, job.formatContext.t('exporting.noEntries'));
  const caption = group !== 'medicine' && captionOf(job.formatContext, tracker);
  if (caption) addParagraph(pages, caption);
  addFigures(pages, figures);
  pages.skip(GAP.medium);
  if (chart) addChart(pages, job, chart, CHART_HEIGHTS.first);
}

function addTrend(
  pages: Pages,
  job: ReportJob,
  { tracker, name, group, figures, chart }: ReportSection,
  height: number,
): void {
  if (!chart) return;
  addHeading(pages, name, height + GAP.small + 2 * TEXT.line);
  // The table has no column for a total.
  const total = figures.slice(3).map(({ label, parts }) => `${label} ${joinParts(parts)}.`);
  const caption = group === 'measured' && [...total, captionOf(job.formatContext, tracker)].filter(Boolean).join(' ');
  if (caption) addParagraph(pages, caption);
  addChart(pages, job, chart, height);
}

/**
 * What matters most comes first: the figures, the first measurement's chart, and what it did by time of day and marker.
 */
export function addSections(
  pages: Pages,
  job: ReportJob,
  all: readonly ReportSection[],
  findings: Findings,
  splits: readonly SplitSection[],
): void {
  const sections = all.filter(({ isPartner }) => !isPartner);
  const charted = sections.filter(({ chart }) => chart).sort((a, b) => CHART_HEIGHTS[b.group] - CHART_HEIGHTS[a.group]);
  const first = charted.find(({ tracker }) => chosenPair(job, tracker)) ?? charted.at(0);
  if (sections.length === 1) addAlone(pages, job, sections[0]);
  else {
    addOverview(pages, job, sections);
    if (first) addTrend(pages, job, first, CHART_HEIGHTS[first.group === 'measured' ? 'first' : first.group]);
  }
  addFindings(pages, job, findings);
  for (const { title, rows, rowsHeight, trend } of splits) {
    addHeading(pages, title, rowsHeight + GAP.large);
    addChart(pages, job, rows, rowsHeight);
    if (trend) addChart(pages, job, trend, CHART_HEIGHTS.first);
  }
  for (const section of charted) if (section !== first) addTrend(pages, job, section, CHART_HEIGHTS[section.group]);
  if (job.withAppendix) addAppendix(pages, job, all);
}
