import { range } from 'd3-array';

import { mapPaced } from '@/lib/async/pacer';
import type { Tracker } from '@/lib/catalog';
import { starsOf } from '@/lib/catalog/values';
import { groupBy } from '@/lib/collections';
import { hasSetting, isRunningTotal, takesAmounts } from '@/lib/kinds';
import { nameKey } from '@/lib/text/names';
import { previewOf } from '@/lib/trackers/form/draft';
import type { TrackerDraft } from '@/lib/trackers/rules';
import type { UnitChoice } from '@/lib/units/custom';

import { shortened } from '../cells/cells';
import type { Conventions } from '../cells/conventions';
import { digest } from '../digest';
import { Questions } from '../questions';
import type { ImportContext, ImportKind } from '../types';
import { askClock, type ClockReading } from './clocks';
import { draftFor } from './drafts';
import { namesACategory, readName, type NamedSeries } from './guess';
import { findNamesake, unitInHeader } from './namesakes';
import type { Profile } from './profile';
import { commonestUnit } from './units';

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

/** Where one of the file's trackers goes, and how its cells are read. */
export interface Target {
  profile: Profile;
  /** Stands for the file's tracker in import keys. */
  source: string;
  included: boolean;
  /** One of the user's, or the one that `draft` would make. */
  tracker: Tracker;
  isNew: boolean;
  draft: TrackerDraft;
  /** The unit of numbers that name none, and whether the file says so. */
  bareUnit: UnitChoice;
  statesUnit: boolean;
  clock?: ClockReading;
  /** For a rating in words: the stars of each. */
  levels?: ReadonlyMap<string, number>;
  /** The rows of one moment all repeat its value, which is imported once. */
  countsOnce: boolean;
}

export const unitOfDraft = ({ unitId = null, newUnit }: TrackerDraft): UnitChoice => ({ unitId, newUnit });

export const unitOfTarget = ({ isNew, draft, tracker }: Target): UnitChoice =>
  isNew ? unitOfDraft(draft) : { unitId: tracker.unitId };

/** A column that says the same all the way down, like the car's name in a fuel log, is no tracker. */
function isCaption(named: NamedSeries): boolean {
  const { series, shapes, cells, texts } = named.profile;
  return series.place !== undefined && cells > 2 && shapes.text === cells && texts.size === 1 && !namesACategory(named);
}

/** Asks where each word that the file's app doesn't come with falls on the scale. */
function askLevels({ series, texts }: Profile, tracker: Tracker, { t, questions }: ImportContext): Target['levels'] {
  const { levels, stars: steps = starsOf(tracker) } = series;
  if (!levels || !(hasSetting(tracker, 'stars') || takesAmounts(tracker))) return undefined;
  const top = hasSetting(tracker, 'stars') ? starsOf(tracker) : steps;
  const ask = (key: string, word: string): string =>
    questions.ask({
      id: `level ${digest(key)}`,
      text: t('importing.ask.level.text', { text: word }),
      hint: t('importing.ask.level.hint', { max: steps }),
      answers: range(1, steps + 1).map((step) => ({ value: String(step), label: String(step) })),
      assumed: String(Math.ceil(steps / 2)),
    });
  return new Map(
    [...texts].map(([key, word]) => [key, Math.ceil((Number(levels.get(key) ?? ask(key, word)) * top) / steps)]),
  );
}

/** With fewer repeats, equal values at one moment may be chance. */
const SURE_REPEATS = 10;

/** A workout's length is written on the row of each of its sets, and adding those up would multiply it. */
function askRepeats(
  named: NamedSeries,
  tracker: Tracker,
  all: readonly NamedSeries[],
  context: ImportContext,
): boolean {
  const { t, catalog, questions } = context;
  const { series, repeats, changes, numbers, last } = named.profile;
  const isTime = catalog.units.get(tracker.unitId)?.category === 'time';
  const isConstant = !isTime && numbers.every(({ digits }) => digits === numbers[0].digits);
  const othersChange = all.some(({ profile }) => profile.changes > 0);
  if (
    series.place === undefined ||
    !isRunningTotal(tracker) ||
    repeats === 0 ||
    changes > 0 ||
    isConstant ||
    !othersChange
  )
    return false;
  if (!isTime && repeats < 3) return false;
  const answer = questions.ask({
    id: `repeats ${named.id}`,
    text: t('importing.ask.repeats.text', { name: named.line.name }),
    hint: t('importing.ask.repeats.hint', { text: shortened(last!.value) }),
    answers: (['once', 'each'] as const).map((value) => ({ value, label: t(`importing.ask.repeats.${value}`) })),
    assumed: isTime && (repeats >= SURE_REPEATS || context.format === 'strong') ? 'once' : 'each',
  });
  return answer === 'once';
}

/** How the cells are read where they go to one of the user's trackers. */
function readingOn(
  tracker: Tracker,
  named: NamedSeries,
  choice: TargetChoice,
  context: ImportContext,
): Pick<Target, 'bareUnit' | 'statesUnit' | 'clock'> {
  const stated = choice.bareUnit ? undefined : unitInHeader(tracker, named, context);
  const unit = choice.bareUnit ?? stated;
  const way =
    takesAmounts(tracker) && askClock(named, { unit: unit ?? commonestUnit(named, context), isOpen: false }, context);
  const clock = typeof way === 'object' ? way : undefined;
  return { clock, bareUnit: unit ?? { unitId: tracker.unitId }, statesUnit: Boolean(stated || clock?.isStated) };
}

export async function chooseTargets(
  profiles: readonly Profile[],
  choices: ReadonlyMap<string, TargetChoice> | undefined,
  conventions: Conventions,
  context: ImportContext,
): Promise<Target[]> {
  const { catalog } = context;
  const all = await mapPaced(profiles, (profile) => readName(profile, context));
  // "Run (km)" and "Run (min)" keep their whole headers.
  for (const alike of groupBy(all, ({ line }) => nameKey(line.name)).values())
    if (alike.length > 1) for (const named of alike) named.line = { ...named.line, name: named.profile.series.name };
  // Each new tracker sees those before it, so that it gets a name and a colour of its own.
  const trackers = [...catalog.trackers];
  const unasked = { ...context, questions: new Questions(context.questions.answers) };

  return mapPaced(all, (named) => {
    const { profile } = named;
    const choice = choices?.get(profile.series.id) ?? {};
    const matched =
      choice.trackerId === undefined
        ? findNamesake(named, all, choice.included === false ? unasked : context)
        : catalog.trackers.find(({ id }) => id === choice.trackerId);
    const included = choice.included ?? (matched !== undefined || !isCaption(named));
    const asking = included ? context : unasked;
    const { draft, clock } = draftFor(named, choice, conventions, {
      ...(matched ? unasked : asking),
      catalog: { ...catalog, trackers },
    });
    const tracker = matched ?? previewOf({ draft, problems: {} });
    if (!matched) trackers.push(tracker);
    return {
      profile,
      source: digest(profile.series.id),
      included,
      tracker,
      isNew: !matched,
      draft,
      ...(matched
        ? readingOn(matched, named, choice, asking)
        : { clock, bareUnit: unitOfDraft(draft), statesUnit: true }),
      levels: askLevels(profile, tracker, asking),
      countsOnce: askRepeats(named, tracker, all, asking),
    };
  });
}
