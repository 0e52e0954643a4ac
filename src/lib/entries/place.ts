import { withWallTime } from '@/lib/capture/moments';
import type { Catalog, Tracker } from '@/lib/catalog/types';
import { kindOf } from '@/lib/kinds';
import { dayOf, type Moment } from '@/lib/time/days';
import type { Clock } from '@/platform/clock/types';

interface Placed {
  value: number | null;
  moment: Moment;
}

/**
 * A new entry's number and moment. They are as given, unless the number is a time of day, which is its own moment.
 * `isDayChosen` is false where `logged` is just when the user happened to log it.
 */
export function placeEntry(
  { catalog, clock }: { catalog: Catalog; clock: Clock },
  tracker: Tracker,
  given: number | null,
  logged: Moment,
  isDayChosen: boolean,
): Placed {
  const placed = kindOf(tracker).place?.(given, logged, { tracker, isDayChosen, dayStart: catalog.dayStart });
  if (!placed) return { value: given, moment: logged };
  const moment = withWallTime(logged, placed.wall, clock);
  // A bedtime that is logged a little early must not put its entry in the future.
  return { value: placed.value, moment: moment.at > Math.max(logged.at, clock.now()) ? logged : moment };
}

/** The same for an entry of a check-in, which keeps the check-in's moment unless it belongs to an earlier day. */
export function placeAnswer(
  context: { catalog: Catalog; clock: Clock },
  tracker: Tracker,
  given: number | null,
  session: Moment,
): Placed {
  const { value, moment } = placeEntry(context, tracker, given, session, false);
  const { dayStart } = context.catalog;
  return { value, moment: dayOf(moment, dayStart) === dayOf(session, dayStart) ? session : moment };
}
