import type { Catalog, Tracker } from '@/lib/catalog';
import { checkinsOf } from '@/lib/checkins/checkins';
import { categoryFor } from '@/lib/checkins/splits';
import { hasSetting, isLoggable, kindOf, measureOf } from '@/lib/kinds';
import type { TrackerKind } from '@/lib/records/trackers';
import { freeName, nameKey } from '@/lib/text/names';
import type { UnitChoice } from '@/lib/units/custom';

import { bracketedIn, looseKey } from '../cells/cells';
import { bareKey, NAMES } from '../tables/headers';
import type { ImportContext } from '../types';
import { namesACategory, type NamedSeries } from './guess';
import { unitInName, unitSpelt } from './units';

/** A tracker of the same name, unless the file's app says that its entries are of another sort. */
function namesakeAmong(
  { profile: { series }, line }: NamedSeries,
  trackers: readonly Tracker[],
  refused?: Tracker,
): Tracker | undefined {
  const holdsWords = (kind: TrackerKind): boolean => kindOf({ kind }).field !== 'value';
  const isOfItsSort = (tracker: Tracker): boolean =>
    series.levels
      ? hasSetting(tracker, 'stars') || hasSetting(tracker, 'options')
      : !series.kind || holdsWords(series.kind) === holdsWords(tracker.kind);
  const fitting = trackers.filter((tracker) => tracker !== refused && isLoggable(tracker) && isOfItsSort(tracker));
  // An earlier import numbered its tracker where the name was that of one that didn't fit.
  const unfit = new Set(trackers.filter((tracker) => !fitting.includes(tracker)).map(({ name }) => nameKey(name)));
  const names = [series.name, line.name].map((name) => freeName(name, (key) => unfit.has(key)));
  return [nameKey, looseKey]
    .flatMap((keyOf) => names.map((name) => fitting.find((tracker) => keyOf(tracker.name) === keyOf(name))))
    .find(Boolean);
}

/** A bare "Amount" beside a category that the user has is the money that they log with that category. */
function amountBeside({ line }: NamedSeries, all: readonly NamedSeries[], catalog: Catalog): Tracker | undefined {
  if (!NAMES.anything.test(bareKey(line.name))) return undefined;
  const others = all.map((other) => namesakeAmong(other, catalog.trackers));
  return catalog.trackers.find((tracker) => {
    const category = categoryFor(catalog, tracker)?.by;
    return category && others.includes(category) && !others.includes(tracker);
  });
}

/**
 * The user's tracker of the same name. It asks if that is a measurement and the column varies by row, like a workout's
 * "Weight".
 */
export function findNamesake(
  named: NamedSeries,
  all: readonly NamedSeries[],
  { t, catalog, questions }: ImportContext,
): Tracker | undefined {
  const { profile } = named;
  const tracker = namesakeAmong(named, catalog.trackers) ?? amountBeside(named, all, catalog);
  const category = all.find((other) => other !== named && namesACategory(other));
  const variesAtOnce =
    profile.series.place !== undefined && !profile.series.kind && profile.changes * 4 > profile.cells;
  if (!tracker || !category || !variesAtOnce || measureOf(tracker) !== 'average') return tracker;
  const categoryId = namesakeAmong(category, catalog.trackers)?.id ?? '';
  if (checkinsOf(catalog).some(({ trackerIds }) => trackerIds.includes(tracker.id) && trackerIds.includes(categoryId)))
    return tracker;

  const answer = questions.ask({
    id: `namesake ${named.id}`,
    text: t('importing.ask.namesake.text', { name: tracker.name }),
    hint: t('importing.ask.namesake.hint', { name: category.line.name }),
    answers: [
      { value: 'apart', label: t('importing.ask.same.apart') },
      { value: 'same', label: t('importing.ask.same.same', { name: tracker.name }) },
    ],
    assumed: 'apart',
  });
  return answer === 'same' ? tracker : namesakeAmong(named, catalog.trackers, tracker);
}

/** The unit that a header gives the numbers that go to one of the user's trackers. */
export function unitInHeader(
  tracker: Tracker,
  { profile: { series }, line }: NamedSeries,
  context: ImportContext,
): UnitChoice | undefined {
  const { units } = context.catalog;
  const stated = line.understood.unit;
  const converts = (unit: UnitChoice | null): unit is UnitChoice =>
    unit !== null && units.conversion(unit.unitId, tracker.unitId) !== null;
  if (stated) {
    // The tracker settles which "cups", "oz" or "$" the header means.
    const spelling = bracketedIn(series.name) ?? series.name.slice(line.highlights[0]?.start);
    const meant = unitSpelt({ unit: spelling, unitId: '' }, context, units.get(tracker.unitId));
    return converts(meant) ? meant : stated;
  }
  const isOwnName = context.format === 'notchbook' || nameKey(line.name) === nameKey(tracker.name);
  const implied = isOwnName ? null : unitInName(line.name, context);
  return converts(implied) ? implied : undefined;
}
