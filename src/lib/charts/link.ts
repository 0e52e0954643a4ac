import { mean } from 'd3-array';

import { leadingLink, linksAmong, type JudgedLink } from '@/lib/links';
import { contrastOf } from '@/lib/links/contrast';
import { isLink } from '@/lib/links/judge';
import { shareEntries } from '@/lib/links/variables';
import { contrastRows, describeLacking, groupRows, linkSentence, thingName, type GroupRow } from '@/lib/links/words';
import { formatNumber } from '@/lib/numbers/format';
import { isAllOrNothing } from '@/lib/stats/typical';
import { joinParts } from '@/lib/units/format';

import type { ChartContext, ChartModel } from './model';
import { pickColor, pickName } from './picks';
import { drawRowList } from './row-plot';
import { scatterPlot } from './scatter';

export interface LinkData {
  /** The first tracker's options against the second's, or just the one pair where they have none. */
  links: JudgedLink[];
}

const MOST_SENTENCES = 3;

function findingOf(context: ChartContext, links: readonly JudgedLink[], leading: JudgedLink): string {
  const { t, locale } = context;
  const { strength, pairs, correlation } = leading;
  const days = t('charts.link.pairedDays', { count: pairs.days.length });
  if (strength === 'tooEarly') return `${t('charts.link.tooEarly', { days })}. ${describeLacking(t, leading)}`;
  const sentences = linksAmong(links)
    .slice(0, MOST_SENTENCES)
    .map((link) => linkSentence(context, link, contrastOf(link)));
  return [...sentences, t(`charts.link.${strength}`, { days, correlation: formatNumber(correlation, locale, 2) })].join(
    '. ',
  );
}

type ColouredRow = GroupRow & { color: string };

/** The outcome on the days of each option, or on all days where the factor never changed. */
function plainRows(context: ChartContext, links: readonly JudgedLink[], { outcome }: JudgedLink): ColouredRow[] {
  const { t, theme } = context;
  const groups = links.flatMap(({ factor: { tracker, pick }, pairs: { xs, ys }, outcome: own }) => {
    const values = ys.filter((_, index) => pick === undefined || xs[index] > 0);
    if (own.pick !== outcome.pick || values.length === 0) return [];
    const name = pick === undefined ? t('links.groups.all') : pickName(t, tracker, pick);
    return { name, days: values.length, average: mean(values)!, color: pickColor(theme, tracker, pick) };
  });
  return groupRows(context, outcome, groups).map((row, index) => ({ ...row, color: groups[index].color }));
}

function barPlot(
  context: ChartContext,
  { factor, outcome, lag }: JudgedLink,
  rows: readonly ColouredRow[],
): Omit<ChartModel, 'gist'> {
  const { t } = context;
  const measured = lag === 0 ? thingName(t, outcome) : t('charts.link.dayAfter', { name: thingName(t, outcome) });
  const bars = rows.map(({ label, color, share, parts }) => ({
    label,
    color,
    value: share ?? 0,
    text: joinParts(parts),
  }));
  return {
    notes: [t('charts.link.bars', { measured, name: factor.tracker.name })],
    legend: [],
    columns: [factor.tracker.name, measured],
    readingCount: rows.length,
    reading: (index) => ({ label: bars[index].label, values: [bars[index].text] }),
    draw: (size) => drawRowList(context, bars, 1, size),
  };
}

/** Whether the second tracker goes with the first. Two amounts are a scatter plot, and a yes/no or choice is bars. */
export function linkModel(context: ChartContext, { links }: LinkData): ChartModel | null {
  const leading = leadingLink(links);
  if (!leading || leading.pairs.days.length === 0) return null;
  const { t, theme, catalog, trackers } = context;
  const isBuiltIn = shareEntries(catalog, trackers[0], trackers[1]);
  const isLinked = isLink(leading) && !isBuiltIn;
  const gist = isBuiltIn ? t('charts.link.builtIn') : findingOf(context, links, leading);

  const contrast = leading.factor.pick === undefined ? contrastOf(leading) : null;
  const colors = [theme.accent(trackers[0].color).graphic, theme.fieldLine];
  const rows = contrast
    ? contrastRows(context, leading, contrast).map((row, side) => ({ ...row, color: colors[side] }))
    : plainRows(context, links, leading);
  const isScatter = !trackers.some(isAllOrNothing);
  const plot = isScatter ? scatterPlot(context, leading.pairs) : barPlot(context, leading, rows);
  const cautions = [
    contrast?.isAdjusted && t('links.adjusted'),
    leading.loggedOnly && t('links.loggedOnly'),
    t('charts.link.notCause'),
  ];
  return {
    ...plot,
    gist,
    finding: `${gist}.`,
    figures: isScatter && isLinked ? rows : undefined,
    notes: [...plot.notes, ...(isLinked ? cautions.filter((note) => typeof note === 'string') : [])],
  };
}
