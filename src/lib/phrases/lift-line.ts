// What a new tracker's line says of a lift, which takes a tracker for its weight and one for its reps.

import { capitalised } from '@/lib/text/letters';
import { fold } from '@/lib/text/names';
import type { NameContext } from '@/lib/topics/metrics';
import { findUnit } from '@/lib/units/spellings';

const WEIGHT = '(kgs?|kilos?|lbs?|pounds|libras|weight|peso)';
const REPS = '(?:reps?|repetitions|repeticiones)';
const BY = ' ?(?:[x×*&/]|and|by|y|por) ?';
const LIFT = new RegExp(
  `^(.+?)[ ,:(]+(?:in |en )?(?:(?:sets|series)${BY})?(?:${WEIGHT}${BY}${REPS}|${REPS}${BY}${WEIGHT})\\)?$`,
  'i',
);
const WHOLE_WORKOUT = /^(?:workouts?|gym|lift(?:s|ing)|weights|strength|entrenamiento|entreno|gimnasio|pesas|fuerza)$/;

/** "Gym" needs a choice of exercise, where "Bench press" is one. */
export const namesAWorkout = (name: string): boolean => WHOLE_WORKOUT.test(fold(name));

/** "Bench press kg x reps", "Sentadilla peso y repeticiones". */
export function readLiftLine(
  text: string,
  { catalog, locale }: NameContext,
): { name: string; unitId?: string } | undefined {
  const [, name, unitBeforeReps = '', spelling = unitBeforeReps] = LIFT.exec(text.trim()) ?? [];
  if (!name) return undefined;
  const { units } = catalog;
  const unit = findUnit(spelling, { units, region: locale.region, toward: units.get('kg') });
  return { name: capitalised(name), unitId: unit && units.conversion(unit.id, 'kg') ? unit.id : undefined };
}
