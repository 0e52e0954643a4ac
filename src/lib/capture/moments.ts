import type { Tracker } from '@/lib/catalog';
import { describeEntry } from '@/lib/entries/describe';
import { setsOwnTime } from '@/lib/kinds';
import type { Entry } from '@/lib/records';
import type { FormatContext } from '@/lib/text/format-context';
import { clipped } from '@/lib/text/letters';
import { dayOf, MINUTE, momentOfWallTime, type Moment } from '@/lib/time/days';
import { describeDay, describeWhen } from '@/lib/time/describe';
import { formatTime } from '@/lib/time/format';
import type { Calendar } from '@/lib/time/periods';
import type { Clock } from '@/platform/clock/types';

export const isFromAnotherZone = (moment: Moment, clock: Clock): boolean =>
  clock.offsetAt(moment.at) !== moment.utcOffset;

/** A moment with its date or time edited. One from another time zone stays in that zone. */
export function withWallTime(moment: Moment, wall: number, clock: Clock): Moment {
  const { utcOffset } = moment;
  return isFromAnotherZone(moment, clock)
    ? { at: wall - utcOffset * MINUTE, utcOffset }
    : momentOfWallTime(wall, clock);
}

/** "UTC+5:30". */
export function describeZone({ utcOffset }: Moment): string {
  const [hours, minutes] = [Math.floor(Math.abs(utcOffset) / 60), Math.abs(utcOffset) % 60];
  return `UTC${utcOffset < 0 ? '−' : '+'}${hours}${minutes ? `:${String(minutes).padStart(2, '0')}` : ''}`;
}

/** "Yesterday, 7:00 AM". */
export function describeMoment(format: FormatContext, moment: Moment, { today, dayStart }: Calendar): string {
  return `${describeDay(format, dayOf(moment, dayStart), today)}, ${formatTime(moment, format.locale)}`;
}

/** When an entry is from. Beside a value that is itself a time, that is just its day. */
export function describeEntryTime(format: FormatContext, tracker: Tracker, moment: Moment, calendar: Calendar): string {
  return setsOwnTime(tracker)
    ? describeDay(format, dayOf(moment, calendar.dayStart), calendar.today)
    : describeWhen(format, moment, calendar);
}

const LONGEST_LAST_VALUE = 32;

/** "Last: 1 dose · Yesterday, 10:00 PM". Yesterday keeps its time, since the next dose depends on it. */
export function describeLatest(format: FormatContext, tracker: Tracker, latest: Entry, calendar: Calendar): string {
  const value = clipped(describeEntry(format, tracker, latest), LONGEST_LAST_VALUE);
  const isYesterday = dayOf(latest, calendar.dayStart) === calendar.today - 1 && !setsOwnTime(tracker);
  const when = isYesterday
    ? describeMoment(format, latest, calendar)
    : describeEntryTime(format, tracker, latest, calendar);
  return format.t('capture.last', { value, when });
}
