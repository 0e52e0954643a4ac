import { clamp } from '@/lib/numbers/clamp';
import { joinParts } from '@/lib/units/format';

import { compareToGoal } from '../compare';
import { aggregateDays, daysWithin, lastBefore, type LoggedDay } from '../history';
import type { GoalKind, GoalQuery } from './types';
import { describePace, outOf } from './words';

/** A reading from this many days before a target was set is still where the user started. */
const RECENT_DAYS = 14;

const hasReading = ({ count }: LoggedDay): boolean => count > 0;
const readingOf = (logged: LoggedDay, end: 'first' | 'last'): number => logged[end] ?? logged.sum / logged.count;

/** A total grows from nothing, and a measurement moves from its starting reading to its latest. */
function movementOf({ history, day, from }: GoalQuery): { start: number; value: number } | null {
  const days = daysWithin(history, { from, to: day });
  if (history.measure === 'yes') return { start: 0, value: days.filter(({ sum }) => sum > 0).length };
  if (history.measure !== 'average') return { start: 0, value: aggregateDays(history, days) ?? 0 };
  const latest = lastBefore(history, day + 1, hasReading);
  if (!latest) return null;
  const [before, first] = [lastBefore(history, from, hasReading), days.find(hasReading)];
  const isRecent = before && (!first || from - before.day <= RECENT_DAYS);
  return { start: isRecent ? readingOf(before, 'last') : readingOf(first!, 'first'), value: readingOf(latest, 'last') };
}

export const target: GoalKind = {
  fields: ['value', 'relative', 'since', 'by'],
  suits: () => true,
  problems: ({ since = -Infinity, by = Infinity }) => (by >= since ? {} : { goalBy: { key: 'goals.endsTooEarly' } }),
  lines: ({ value, relative }, measure) => (measure === 'average' && !relative ? [value] : []),

  progress(query) {
    const { goal, day, from } = query;
    const movement = movementOf(query);
    if (!movement) return { goal, value: null, share: 0, met: false, over: false };
    const { start, value } = movement;
    const aim = goal.relative ? start + goal.value : goal.value;
    const met = Math.sign(aim - start) * compareToGoal(value, aim) >= 0;
    const share = met ? 1 : clamp((value - start) / (aim - start), 0, 1);
    const progress = { goal, value, share, met, over: false, course: { start, aim } };
    if (met || goal.by === undefined || day > goal.by) return progress;
    const expected = Math.abs(aim - start) * clamp((day - from) / (goal.by - from + 1), 0, 1);
    const moved = Math.sign(aim - start) * (value - start);
    return { ...progress, lead: moved - (Number.isInteger(moved) ? Math.floor(expected) : expected) };
  },

  describe({ t, amount, date }, { value, relative, by }) {
    const verb = !relative ? 'reach' : value < 0 ? 'lose' : 'gain';
    const phrase = t(`goals.target.${verb}`, { amount: amount(relative ? Math.abs(value) : value) });
    return by === undefined ? phrase : t('goals.target.by', { phrase, date: date(by) });
  },

  standing(write, { goal, value, met, lead, course }) {
    const { t, parts, figure, measure } = write;
    const headline = measure === 'average' ? parts(value) : outOf(write, value, parts(goal.value));
    if (!course || value === null) return { headline };
    if (met) return { headline, text: t('goals.target.reached') };
    const [moved, left] = [value - course.start, Math.abs(course.aim - value)];
    const text =
      measure !== 'average' || compareToGoal(value, course.start) === 0
        ? t('goals.target.toGo', { left: joinParts(parts(left)) })
        : t(moved < 0 ? 'goals.target.down' : 'goals.target.up', {
            moved: joinParts(parts(Math.abs(moved))),
            left: figure(left),
          });
    return { headline, text, note: describePace(write, lead) };
  },
};
