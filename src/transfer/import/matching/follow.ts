import { greatest } from 'd3-array';

import { meantUnitId } from '@/lib/catalog/values';
import { isLoggable } from '@/lib/kinds';

import { looseKey } from '../cells/cells';
import type { Outcome, Plan } from '../outcome';
import { THIS_FILE_ONLY } from '../questions';
import { bareKey, NAMES } from '../tables/headers';
import type { Target, TargetChoice } from '../trackers/targets';
import { unitInName } from '../trackers/units';
import type { ImportContext } from '../types';
import type { Agreement } from './earlier';

type TargetChoices = ReadonlyMap<string, TargetChoice>;

/** Returns what to change about some of the file's trackers, by their ids, to go on as an earlier import did. */
export type Follower = (plan: Plan, choices: TargetChoices, context: ImportContext) => [string, TargetChoice][];

/**
 * Two columns of small counts or of ticks have many equal values by chance, so it takes nearly all, and varied ones.
 */
const isBeyondChance = ({ matched, missing, tokens }: Agreement): boolean =>
  missing * 10 <= matched && (tokens.size > 2 || (tokens.size === 2 && matched > 5));

/** A header like "Cups" or "Value" can stand over anything. */
const isVague = ({ profile: { series } }: Target, context: ImportContext): boolean =>
  series.place !== undefined &&
  (series.id.startsWith('\n') || NAMES.anything.test(bareKey(series.id)) || unitInName(series.id, context) !== null);

/** The earlier import that has more of a tracker's rows than the tracker of its name does. */
function earlierImportOf(
  target: Target,
  { agreements, known, corrected }: Outcome,
  all: readonly Target[],
): Agreement | undefined {
  const isFree = ({ history }: Agreement): boolean =>
    history.tracker.kind === target.tracker.kind &&
    !all.some(({ source, tracker }) => source === history.source || tracker.id === history.tracker.id);
  const possible = agreements.filter(
    (one) =>
      one.matched > known + corrected &&
      isLoggable(one.history.tracker) &&
      (one.history.source === target.source || (target.isNew && isFree(one) && isBeyondChance(one))),
  );
  return greatest(possible, ({ matched, missing }) => matched - missing);
}

/** Sends rows to the tracker that has the file's earlier rows, though that or their column has been renamed since. */
export const followTrackers: Follower = ({ outcomes }, choices, context) =>
  [...outcomes].flatMap(([target, outcome]): [string, TargetChoice][] => {
    const { t, questions } = context;
    const { series, cells } = target.profile;
    const choice = choices.get(series.id);
    const earlier = earlierImportOf(target, outcome, [...outcomes.keys()]);
    if (!earlier || choice?.trackerId !== undefined || choice?.name !== undefined) return [];

    const {
      history: { tracker, source },
      matched,
      missing,
      tokens,
    } = earlier;
    const isSameName = source === target.source && !isVague(target, context);
    const isSameRows = tokens.size > 0 && missing === 0 && (matched === cells || looseKey(tracker.name) === series.id);
    const answer =
      isSameName && missing === 0
        ? 'same'
        : questions.ask({
            id: `${THIS_FILE_ONLY}same ${target.source}`,
            text: t('importing.ask.same.text', { name: series.name, tracker: tracker.name }),
            hint: t('importing.ask.same.hint', { count: cells, matched }),
            answers: [
              { value: 'same', label: t('importing.ask.same.same', { name: tracker.name }) },
              { value: 'apart', label: t('importing.ask.same.apart') },
            ],
            assumed: isSameName || isSameRows || isBeyondChance(earlier) ? 'same' : 'apart',
          });
    return answer === 'same' ? [[series.id, { trackerId: tracker.id }]] : [];
  });

/** A column stays in the unit that its earlier rows were read in, though its tracker has been converted since. */
export const followUnits: Follower = ({ outcomes }, _, { catalog }) =>
  [...outcomes].flatMap(([target, { firstBare, known, corrected, added }]): [string, TargetChoice][] => {
    if (!firstBare || added > known + corrected) return [];
    const [row, match] = firstBare;
    const unitId = meantUnitId(catalog, match);
    const isCorrected = target.statesUnit && row.unit.unitId !== match.unitId;
    return unitId && unitId !== row.unit.unitId && !isCorrected
      ? [[target.profile.series.id, { bareUnit: { unitId } }]]
      : [];
  });
