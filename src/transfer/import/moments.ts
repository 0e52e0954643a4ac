import type { Message } from '@/lib/text/problem';
import { DAY, HOUR, MINUTE, momentAt, momentOfWallTime, type Day, type Moment } from '@/lib/time/days';
import type { Clock } from '@/platform/clock/types';

import { faultIn } from './cells';
import { readDate, readOffset, readTime, type DayOrder } from './dates';
import type { Item } from './types';

export interface RowMoment extends Moment {
  /** The file fixes the instant. Otherwise it gives only what the clock showed. */
  zoned: boolean;
}

/** Reads when each item happened. A time with no offset is this device's, and a date with no time is noon. */
export function momentReader(order: DayOrder, clock: Clock): (item: Item) => RowMoment | Message {
  // Null near a clock change. Asking the system for every row would take longer than all the rest of reading.
  const steadyOffsets = new Map<Day, number | null>();
  const localOffset = (day: Day, wall: number): number => {
    if (!steadyOffsets.has(day)) {
      const before = clock.offsetAt((day - 1) * DAY);
      steadyOffsets.set(day, before === clock.offsetAt((day + 2) * DAY) ? before : null);
    }
    return steadyOffsets.get(day) ?? momentOfWallTime(wall, clock).utcOffset;
  };

  return (item) => {
    if (!item.date) return { key: 'importing.row.noDate' };
    const date = readDate(item.date);
    if (!date) return faultIn('importing.row.notADate', item.date);
    const day = date[order];
    if (day === null)
      return faultIn(
        (date.dmy ?? date.mdy) === null ? 'importing.row.noSuchDay' : 'importing.row.otherOrder',
        item.date,
      );
    const clockTime = item.time ? readTime(item.time) : date;
    if (!clockTime) return faultIn('importing.row.notATime', item.time);
    const stated = item.offset ? readOffset(item.offset) : (clockTime.utcOffset ?? date.utcOffset);
    if (stated === null) return faultIn('importing.row.notAnOffset', item.offset);
    if (date.at !== undefined)
      return { at: date.at, utcOffset: stated ?? momentAt(date.at, clock).utcOffset, zoned: true };

    const wall = day * DAY + (clockTime.time ?? 12 * HOUR);
    const utcOffset = stated ?? localOffset(day, wall);
    return { at: wall - utcOffset * MINUTE, utcOffset, zoned: stated !== undefined };
  };
}
