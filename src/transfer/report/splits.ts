import type { Reader } from '@/db/reader';
import { loadHistoryRange } from '@/db/repos/history-range';
import { loadSessionPage } from '@/db/repos/sessions';
import { loadSplit } from '@/db/repos/splits';
import type { ChartModel } from '@/lib/charts/model';
import { ROW_HEIGHT } from '@/lib/charts/row-plot';
import { splitModel, splitTrendModel } from '@/lib/charts/split';
import { timelineOf } from '@/lib/charts/timeline';
import { trackersOf } from '@/lib/checkins/checkins';
import { RECENT_CHECKINS, splitsAmong, UNANSWERED, usualSplit, type Split } from '@/lib/checkins/splits';
import { idsOf } from '@/lib/collections';
import { measureOf } from '@/lib/kinds';
import { overlapsOf } from '@/lib/stats/spread';

import { chartContextOf, type ReportJob } from './content';

export interface SplitSection {
  title: string;
  rows: ChartModel;
  rowsHeight: number;
  /** For totals, which stack. */
  trend: ChartModel | null;
}

async function loadSection(reader: Reader, job: ReportJob, split: Split): Promise<SplitSection | null> {
  const { formatContext, calendar } = job;
  const { amount, by } = split;
  const context = chartContextOf(job, [amount, by]);
  const [days] = overlapsOf(job.range, [await loadHistoryRange(reader, [amount], calendar.today)]);
  if (!days) return null;
  const { span, ranges: whole } = timelineOf(context, [amount], days);
  // Nothing from outside the chosen dates may get into a bar.
  const ranges = overlapsOf(job.range, whole);
  const data = { split, timeline: { span, ranges }, parts: await loadSplit(reader, split, ranges) };
  const rows = data.parts.some(({ pick }) => pick !== UNANSWERED) && splitModel(context, data);
  if (!rows) return null;
  return {
    title: formatContext.t('sets.split.name', { amount: amount.name, by: by.name }),
    rows,
    rowsHeight: rows.draw({ width: 1, height: rows.readingCount * ROW_HEIGHT.least }).height,
    trend: measureOf(amount) === 'sum' ? splitTrendModel(context, data) : null,
  };
}

/** For each check-in, the split that its page opens with, if the report has both of its trackers. */
export function loadSplitSections(job: ReportJob): Promise<SplitSection[]> {
  return job.store.read(async (reader) => {
    const sections = new Map<string, SplitSection>();
    for (const checkin of reader.catalog.checkins) {
      const splits = splitsAmong(
        trackersOf(reader.catalog, checkin).filter(({ id }) => idsOf(job.trackers).includes(id)),
      );
      const split =
        splits.length > 0 &&
        usualSplit(splits, (await loadSessionPage(reader, checkin.id, RECENT_CHECKINS)).pastCheckins);
      const section = split && (await loadSection(reader, job, split));
      if (section) sections.set(section.title, section);
    }
    return [...sections.values()];
  });
}
