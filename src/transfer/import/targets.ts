import type { Catalog, Tracker } from '@/lib/catalog';
import { starsOf } from '@/lib/catalog/values';
import { groupBy } from '@/lib/collections';
import { isLoggable, kindOf } from '@/lib/kinds';
import { plainLine, readTrackerLine, type TrackerLine } from '@/lib/phrases/tracker-line';
import type { TrackerKind } from '@/lib/records/trackers';
import { freeName, nameKey } from '@/lib/text/names';
import { checkForm, previewOf } from '@/lib/tracker-form/draft';
import { newValues, type FormValues } from '@/lib/tracker-form/values';
import { STARS, type TrackerDraft } from '@/lib/trackers/rules';
import type { UnitChoice } from '@/lib/units/custom';

import { bracketedIn, looseKey } from './cells';
import { commonestUnit, guessKind, NO_UNIT, unitInName, unitSpelt, type ImportContext } from './guess';
import type { Profile } from './survey';
import { risesLikeMeter } from './trend';
import type { ImportKind } from './types';

/** What the user changed about one of the file's trackers. */
export interface TargetChoice {
  included?: boolean;
  /** Null makes a new tracker. */
  trackerId?: string | null;
  name?: string;
  kind?: ImportKind;
  unit?: UnitChoice;
  meter?: boolean;
  /** In place of the unit of the user's tracker, for numbers that name none. */
  bareUnit?: UnitChoice;
}

/** Where one of the file's trackers goes. */
export interface Target {
  profile: Profile;
  included: boolean;
  /** One of the user's, or the one that `draft` would make. */
  tracker: Tracker;
  isNew: boolean;
  draft: TrackerDraft;
  /** The unit of numbers that name none. */
  bareUnit: UnitChoice;
}

/** A header's name and unit. One that seems to list options or a goal is only a name: "Sleep (nap, night)". */
function lineOf({ series }: Profile, context: ImportContext): TrackerLine {
  const line = readTrackerLine(series.name, context);
  const { kind, goal, usual, meter } = line.understood;
  const reliable = series.describes && !kind?.options && !goal && usual === undefined;
  return reliable ? line : { ...plainLine(series.name), understood: { meter } };
}

function draftFor(profile: Profile, line: TrackerLine, choice: TargetChoice, context: ImportContext): TrackerDraft {
  const { series, clockUnitId } = profile;
  const { understood } = line;
  const taken = new Set(context.catalog.trackers.map(({ name }) => nameKey(name)));
  const name = freeName(choice.name ?? line.name, (key) => taken.has(key));
  const kind = choice.kind ?? guessKind(profile, understood);
  const stated = choice.unit ?? understood.unit ?? commonestUnit(profile, context);
  const unit = stated ?? (clockUnitId ? { unitId: clockUnitId } : unitInName(line.name, context)) ?? NO_UNIT;
  const stars = series.stars ?? understood.kind?.stars ?? Math.max(profile.stars, starsOf({ max: null }));
  const aggregation = series.aggregation ?? understood.aggregation ?? (understood.range && 'avg');
  const valuesFor = (meter: boolean): FormValues =>
    newValues(
      { ...plainLine(name), understood: { aggregation } },
      {
        kind,
        unit,
        meter,
        stars: Math.min(STARS.most, Math.max(STARS.fewest, Math.round(stars))),
        hidden: series.hidden ?? false,
      },
      context,
    );
  // Adding up an odometer's readings would be nonsense. A growing child or wage is no meter.
  const mayBeMeter =
    valuesFor(false).aggregation === 'sum' && context.catalog.units.get(unit.unitId)?.category !== 'money';
  const rises = !series.kind && mayBeMeter && risesLikeMeter(profile.trend, context.locale);
  const { draft } = checkForm(valuesFor(choice.meter ?? series.meter ?? understood.meter ?? rises), context);
  const goal = series.goal && kind === series.kind ? { ...series.goal, unitId: draft.unitId ?? null } : null;
  const captureStyle = series.settings?.captureStyle ?? draft.captureStyle;
  return { ...draft, ...series.settings, captureStyle, goal, options: undefined };
}

/** A tracker of the same name, unless the file's app says that its entries are of another sort. */
function namesake({ series }: Profile, line: TrackerLine, { trackers }: Catalog): Tracker | undefined {
  const holdsWords = (kind: TrackerKind): boolean => kindOf({ kind }).field !== 'value';
  const fitting = trackers.filter(
    (tracker) => isLoggable(tracker) && (!series.kind || holdsWords(series.kind) === holdsWords(tracker.kind)),
  );
  // An earlier import numbered its tracker where the name was that of one that didn't fit.
  const unfit = new Set(trackers.filter((tracker) => !fitting.includes(tracker)).map(({ name }) => nameKey(name)));
  const names = [series.name, line.name].map((name) => freeName(name, (key) => unfit.has(key)));
  return [nameKey, looseKey]
    .flatMap((keyOf) => names.map((name) => fitting.find((tracker) => keyOf(tracker.name) === keyOf(name))))
    .find(Boolean);
}

function bareUnitOn(tracker: Tracker, { series }: Profile, line: TrackerLine, context: ImportContext): UnitChoice {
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
  const implied = nameKey(line.name) === nameKey(tracker.name) ? null : unitInName(line.name, context);
  return converts(implied) ? implied : { unitId: tracker.unitId };
}

/** A column that says the same all the way down, like the car's name in a fuel log, is no tracker. */
const isCaption = ({ shapes, cells, texts }: Profile): boolean =>
  cells > 2 && shapes.text === cells && texts.size === 1;

export function chooseTargets(
  profiles: readonly Profile[],
  choices: ReadonlyMap<string, TargetChoice> | undefined,
  context: ImportContext,
): Target[] {
  const { catalog, format } = context;
  const lines = profiles.map((profile) => lineOf(profile, context));
  const byName = groupBy(lines, ({ name }) => nameKey(name));
  // Each new tracker sees those before it, so that it gets a name and a colour of its own.
  const trackers = [...catalog.trackers];

  return profiles.map((profile, place) => {
    const choice = choices?.get(profile.series.id) ?? {};
    // "Run (km)" and "Run (min)" keep their whole headers.
    const shared = byName.get(nameKey(lines[place].name))!.length > 1;
    const line = shared ? { ...lines[place], name: profile.series.name } : lines[place];
    const draft = draftFor(profile, line, choice, { ...context, catalog: { ...catalog, trackers } });
    const matched =
      choice.trackerId === undefined
        ? namesake(profile, line, catalog)
        : catalog.trackers.find(({ id }) => id === choice.trackerId);
    const tracker = matched ?? previewOf({ draft, problems: {} });
    if (!matched) trackers.push(tracker);
    return {
      profile,
      included: choice.included ?? (matched !== undefined || format !== 'wide' || !isCaption(profile)),
      tracker,
      isNew: !matched,
      draft,
      bareUnit: matched ? (choice.bareUnit ?? bareUnitOn(matched, profile, line, context)) : unitOfDraft(draft),
    };
  });
}

/** Whether a cell was read in the unit of its column. */
export const isBare = ({ target, unit }: { target: Target; unit: UnitChoice }): boolean =>
  unit.unitId === target.bareUnit.unitId;

export const unitOfDraft = ({ unitId = null, newUnit }: TrackerDraft): UnitChoice => ({ unitId, newUnit });

export const unitOfTarget = ({ isNew, draft, tracker }: Target): UnitChoice =>
  isNew ? unitOfDraft(draft) : { unitId: tracker.unitId };
