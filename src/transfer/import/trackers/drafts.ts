import { starsOf } from '@/lib/catalog/values';
import { groupBy } from '@/lib/collections';
import { takesAmounts } from '@/lib/kinds';
import { STARS } from '@/lib/kinds/rating';
import { clamp } from '@/lib/numbers/clamp';
import { plainLine } from '@/lib/phrases/tracker-line';
import { metricFor } from '@/lib/phrases/tracker-readings';
import { AMOUNT_FIELDS } from '@/lib/records/trackers';
import { freeNameAmong, nameKey, nameProblem } from '@/lib/text/names';
import { PLAIN_NUMBER, type Metric } from '@/lib/topics/metrics';
import { checkForm } from '@/lib/trackers/form/draft';
import { newValues } from '@/lib/trackers/form/values';
import { OPTIONS, trackerProblems, type OptionDraft, type TrackerDraft } from '@/lib/trackers/rules';
import type { UnitChoice } from '@/lib/units/custom';
import { CARRIED_FIELDS, OWN_UNIT } from '@/transfer/export/csv-format';

import type { Conventions } from '../cells/conventions';
import type { ImportContext, Series } from '../types';
import { askClock, type ClockReading } from './clocks';
import { guessKind, type NamedSeries } from './guess';
import { askMeter } from './meters';
import type { TargetChoice } from './targets';
import { askUnit, commonestUnit, isPace, NO_UNIT, unitInName, unitSpelt } from './units';

/** The unit that the file gives a tracker, in its settings, its header or its cells. */
function statedUnit(named: NamedSeries, context: ImportContext): UnitChoice | null {
  const { unit } = named.profile.series;
  if (unit) return (unit.unit || unit.unitId ? unitSpelt(unit, context) : null) ?? NO_UNIT;
  const inName = context.format === 'notchbook' ? null : unitInName(named.line.name, context);
  return named.line.understood.unit ?? commonestUnit(named, context) ?? inName;
}

/** A duration is kept in the unit of its first part, and one with seconds in minutes unless its name suggests hours. */
function durationUnit(
  { profile: { clocks }, amounts }: NamedSeries,
  clock: ClockReading | undefined,
): UnitChoice | undefined {
  if (!clocks) return undefined;
  const isInHours = clock?.unitId !== 'min' && (clocks.threeParts === 0 || amounts.at(0)?.unit.unitId === 'h');
  return { unitId: isInHours ? 'h' : 'min' };
}

function numberMetric(
  named: NamedSeries,
  unit: UnitChoice | undefined,
  conventions: Conventions,
  context: ImportContext,
): Metric {
  const { profile, line, guess, metrics } = named;
  const { range, aggregation = range && 'avg', meter } = line.understood;
  const plain = { ...PLAIN_NUMBER, aggregation: guess.look ? metrics[0].aggregation : 'sum' } as const;
  const isDescribed = unit || profile.series.kind || range;
  const metric = unit?.unitId
    ? metricFor(unit, guess, context)
    : isDescribed
      ? plain
      : (askUnit(named, conventions.mark, context) ?? plain);
  const fitsRange = range && profile.least >= range.min && profile.most <= range.max;
  return {
    ...metric,
    ...(fitsRange && { range }),
    aggregation: profile.series.aggregation ?? aggregation ?? metric.aggregation,
    meter: meter ?? metric.meter,
  };
}

function starsFor({ profile, line }: NamedSeries): number {
  const usual = starsOf({ max: null });
  const needed = profile.stars > usual || profile.most > usual ? STARS.most : usual;
  const stated = profile.series.stars ?? line.understood.kind?.stars;
  return clamp(Math.round(stated ?? needed), STARS.fewest, STARS.most);
}

/** The options that the file lists. Otherwise they come with the entries, but a choice needs two to be saved. */
function optionsFor({ profile: { series, texts } }: NamedSeries, { t }: ImportContext): OptionDraft[] | undefined {
  const distinct = (labels: string[]): OptionDraft[] =>
    [
      ...groupBy(
        labels.filter((label) => !nameProblem(label, [])),
        nameKey,
      ).values(),
    ].map(([label]) => ({ label }));
  const listed = distinct(series.options ?? []).slice(0, OPTIONS.most);
  if (listed.length >= OPTIONS.fewest) return listed;
  if (texts.size >= OPTIONS.fewest) return undefined;
  return distinct([...texts.values(), t('importing.spareOptions.other'), t('importing.spareOptions.none')]).slice(
    0,
    OPTIONS.fewest,
  );
}

/** Adds the settings that the file gives a tracker, apart from those that the editor would refuse. */
function withSettings(draft: TrackerDraft, { kind, settings }: Series, { catalog }: ImportContext): TrackerDraft {
  if (!settings) return draft;
  if (kind !== draft.kind) return { ...draft, hidden: settings.hidden };
  const given = { ...draft, ...settings, captureStyle: settings.captureStyle ?? draft.captureStyle };
  for (const field of AMOUNT_FIELDS)
    if (given[field]?.unitId === OWN_UNIT)
      Object.assign(given, { [field]: { ...given[field], unitId: draft.unitId ?? null } });
  const problems = trackerProblems(catalog, given);
  return {
    ...given,
    ...Object.fromEntries(CARRIED_FIELDS.filter((field) => problems[field]).map((field) => [field, null])),
  };
}

/** The tracker that the editor would make of a name, as far as the file's cells bear it out. */
export function draftFor(
  named: NamedSeries,
  choice: TargetChoice,
  conventions: Conventions,
  context: ImportContext,
): { draft: TrackerDraft; clock?: ClockReading } {
  const { series } = named.profile;
  let kind = choice.kind ?? guessKind(named);
  const pace =
    named.profile.clocks && named.amounts.slice(0, 1).find(({ unit }) => isPace(unit, context.catalog))?.unit;
  const stated = choice.unit ?? statedUnit(named, context) ?? pace;
  const way = takesAmounts({ kind }) ? askClock(named, { unit: stated, isOpen: !choice.kind }, context) : undefined;
  if (way === 'time') kind = way;
  const clock = way === 'time' ? undefined : way;

  let metric: Metric = { ...PLAIN_NUMBER, kind };
  if (takesAmounts({ kind })) {
    metric = numberMetric(named, stated ?? durationUnit(named, clock), conventions, context);
    metric.meter =
      choice.meter ?? series.meter ?? (!series.aggregation && askMeter(named, metric, conventions, context));
  }
  const name = freeNameAmong(choice.name ?? named.line.name, context.catalog.trackers);
  const values = newValues({ ...plainLine(name), guess: named.guess, metric }, { stars: starsFor(named) }, context);
  const { draft } = checkForm(values, context);
  return {
    clock,
    draft: withSettings(
      { ...draft, goal: null, options: draft.options && optionsFor(named, context) },
      series,
      context,
    ),
  };
}
