import type { Message } from '@/lib/text/problem';
import { DAY, HOUR, MINUTE, momentAt, momentOfWallTime, type Day, type Moment } from '@/lib/time/days';
import type { Clock } from '@/platform/clock/types';

import type { FileRow } from '../types';
import { faultIn } from './cells';
import type { Conventions } from './conventions';
import { readDate } from './dates';
import { readOffset, readTime } from './times';
import { yearCounter } from './years';

interface RowMoment extends Moment {
  /** The file fixes the instant. Otherwise it gives only what the clock showed. */
  zoned: boolean;
}

/**
 * Reads when each row happened, in the file's order. A time with no offset is this device's, and a date with no time is
 * noon.
 */
export function momentReader(conventions: Conventions, clock: Clock): (row: FileRow) => RowMoment | Message {
  const { order } = conventions;
  const yearOf = yearCounter(conventions);
  // Null near a clock change. Asking the system for every row would take longer than all the rest of reading.
  const steadyOffsets = new Map<Day, number | null>();
  const localOffset = (day: Day, wall: number): number => {
    if (!steadyOffsets.has(day)) {
      const before = clock.offsetAt((day - 1) * DAY);
      steadyOffsets.set(day, before === clock.offsetAt((day + 2) * DAY) ? before : null);
    }
    return steadyOffsets.get(day) ?? momentOfWallTime(wall, clock).utcOffset;
  };

  return (row) => {
    if (!row.date) return { key: 'importing.row.noDate' };
    const date = readDate(row.date);
    if (!date) return faultIn('importing.row.notADate', row.date);
    let day = date[order];
    if (day !== null && date.yearless) day = readDate(row.date, Number(row.year) || yearOf(row, day))![order];
    if (day === null)
      return faultIn(
        (date.dmy ?? date.mdy) === null ? 'importing.row.noSuchDay' : 'importing.row.otherOrder',
        row.date,
      );
    // Words that give no hour, like "at work", are kept in the note.
    const clockTime = (row.time && readTime(row.time)) || (/\d/.test(row.time) ? null : date);
    if (!clockTime) return faultIn('importing.row.notATime', row.time);
    const stated = row.offset ? readOffset(row.offset) : (clockTime.utcOffset ?? date.utcOffset);
    if (stated === null) return faultIn('importing.row.notAnOffset', row.offset);
    if (date.at !== undefined)
      return { at: date.at, utcOffset: stated ?? momentAt(date.at, clock).utcOffset, zoned: true };

    const wall = day * DAY + (clockTime.time ?? 12 * HOUR);
    const utcOffset = stated ?? localOffset(day, wall);
    return { at: wall - utcOffset * MINUTE, utcOffset, zoned: stated !== undefined };
  };
}
