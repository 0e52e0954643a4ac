import { isOvernight } from '@/lib/trackers/overnight';

import { DURATION } from '../cells/cells';
import { isDate, isMonth, isSpeltDate, isWeekday, isWrittenDate, readDate } from '../cells/dates';
import { readOffset, readTime } from '../cells/times';
import type { Column } from '../types';
import { assign, holds, isNamed, unassigned } from './columns';
import { bareKey, headerKey, NAMES } from './headers';
import { clockUnitIn, plainHeader } from './names';

function assignDate(columns: readonly Column[]): Column | undefined {
  const open = columns.filter((column) => !isNamed(column, NAMES.tracker, NAMES.value, NAMES.note));
  const titled = open.filter((column) => isNamed(column, NAMES.date));
  const hasYear = (cell: string): boolean => isDate(cell) && !readDate(cell)?.yearless;
  const dated = open.filter((column) => holds(column, titled.includes(column) ? hasYear : isSpeltDate));
  // Sleep belongs to the day of waking.
  const isSleep = columns.some(({ header }) => isOvernight({ name: plainHeader(header), overnight: null }));
  const waking =
    isSleep && /start|inicio/.test(headerKey(dated[0]?.header ?? ''))
      ? dated.find((column) => isNamed(column, /end|fin/))
      : undefined;
  const date =
    waking ??
    dated.at(0) ??
    titled.find((column) => holds(column, isDate)) ??
    open.find((column) =>
      holds(column, (cell) => isWrittenDate(cell) && (column === open[0] || /[a-z]/i.test(cell))),
    ) ??
    titled.at(0);
  assign('ignored', ...dated);
  assign('date', date);
  if (dated.length > 0) return date;

  const part = (name: RegExp, test: (cell: string) => boolean): Column | undefined =>
    unassigned(columns).find((column) => isNamed(column, name) && holds(column, test));
  const isSmall = (cell: string): boolean => /^\d\d?$/.test(cell);
  assign(
    'year',
    part(NAMES.year, (cell) => /^\d{4}$/.test(cell)),
  );
  if (date && holds(date, isSmall))
    assign(
      'month',
      part(NAMES.month, (cell) => isSmall(cell) || isMonth(cell)),
    );
  return date;
}

const DISTANCE = /dist|pace|ritmo|^(?:kms?|kilomet\w+|miles|millas|laps)$|(?:km|miles)$/;
/** Up to this share of a column's cells may be typing mistakes. */
const STRAY_SHARE = 0.1;

/** "Time" is when it happened or how long it took. The cells decide, then the other columns, and in doubt the user. */
function judgeTime(column: Column, date: Column, columns: readonly Column[]): Pick<Column, 'role' | 'rival'> {
  const { samples } = column;
  const durations = samples.filter((cell) => DURATION.test(cell));
  const numbers = samples.filter((cell) => /^\d+(?:[.,]\d\d?)?$/.test(cell));
  const overlong = [...durations, ...numbers].filter((cell) => !readTime(cell));
  const isPlain = bareKey(column.header) === 'time';
  if (overlong.length > samples.length * STRAY_SHARE && (isPlain || !holds(column, readTime)))
    return { role: 'series' };
  if (!holds(column, (cell) => readTime(cell) || !/\d/.test(cell))) return { role: 'series' };
  if (!isPlain || durations.length + numbers.length < samples.length) return { role: 'time' };

  const [from, to] = [columns.indexOf(column), columns.indexOf(date)].sort((a, b) => a - b);
  const isBesideDate = columns.slice(from + 1, to).every((between) => holds(between, isWeekday));
  const hasDistance = columns.some(({ header }) => DISTANCE.test(headerKey(header)));
  const isStopwatch = holds(column, (cell) => /^0?[0-4]:\d\d:\d\d/.test(cell));
  const isAlone = unassigned(columns).every((other) => other === column || isNamed(other, NAMES.note));
  const signs = [!isBesideDate, hasDistance, isStopwatch, overlong.length > 0, numbers.length > 0].filter(Boolean);
  if (isAlone || signs.length > 1 || holds(column, (cell) => /^\d\d?$/.test(cell)))
    return { role: 'series', rival: isAlone ? undefined : 'time' };
  return { role: 'time', rival: signs.length > 0 ? 'series' : undefined };
}

function mayBeTime(column: Column): boolean {
  if (!column.header) return holds(column, (cell) => cell.includes(':') && readTime(cell));
  const unit = column.unit || plainHeader(column.header).replace(/^[^([]*/, '');
  const isLength =
    clockUnitIn(unit) === 'min' || /^[([]?(?:m|mins?|minut\w+|s|secs?|se[cg]\w+|h|hrs?|hours|horas)[)\]]?$/i.test(unit);
  return isNamed(column, NAMES.time) && !isLength && column.samples.length > 0;
}

/** Assigns the roles of the columns that say when each row happened. Returns the date's. */
export function assignWhen(columns: readonly Column[]): Column | undefined {
  const date = assignDate(columns);
  if (date && !holds(date, (cell) => readDate(cell)?.time)) {
    for (const column of unassigned(columns).filter(mayBeTime)) {
      Object.assign(column, judgeTime(column, date, columns));
      if (column.role === 'time') break;
    }
  }
  const isOffset = (column: Column): boolean =>
    isNamed(column, NAMES.offset) && holds(column, (cell) => readOffset(cell) !== null);
  assign('offset', unassigned(columns).find(isOffset));
  return date;
}
