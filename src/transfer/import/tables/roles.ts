import { pairs } from 'd3-array';

import { looseKey, mostly, splitNumber } from '../cells/cells';
import { isMonth, isWeekday, isWrittenDate } from '../cells/dates';
import type { Row } from '../files/sheet';
import type { Column, Role } from '../types';
import { assign, holds, isNamed, unassigned } from './columns';
import { NAMES, namesAnId } from './headers';
import { assignWhen } from './when';

/** Whether its cells number the rows from 0 or 1, in either order. */
function isCounter({ samples }: Column): boolean {
  const numbers = samples.map(Number);
  const steps = pairs(numbers, (from, to) => to - from);
  const isSteady = [1, -1].some(
    (one) => steps.every((step) => step * one > 0) && mostly(steps, (step) => step === one),
  );
  return numbers.length > 2 && isSteady && Math.min(...numbers) <= 1;
}

/** Whether a column measures nothing: it repeats the date, numbers the rows or places them on a map. */
function isBookkeeping(column: Column, columns: readonly Column[], rows: readonly Row[]): boolean {
  const [place, datePlace] = [columns.indexOf(column), columns.findIndex(({ role }) => role === 'date')];
  const isInDate = ({ cells }: Row): boolean | undefined =>
    cells[datePlace]?.split(/\D+/).some((part) => Number(part) === Number(cells[place]));
  if (isNamed(column, NAMES.dayCount))
    return holds(column, (cell) => isWeekday(cell) || /^\D$/.test(cell)) || isCounter(column) || mostly(rows, isInDate);
  if (isNamed(column, NAMES.calendar))
    return holds(column, (cell) => isWeekday(cell) || isMonth(cell) || /^\D*\d*$/.test(cell));
  if (isNamed(column, NAMES.coordinate))
    return column.samples.length === 0 || holds(column, (cell) => /^-|[.,]\d{3}/.test(cell));
  if (isNamed(column, NAMES.date) && holds(column, isWrittenDate)) return true;
  if (column.header) return namesAnId(column.header);
  return holds(column, isWeekday) || (place < datePlace && isCounter(column));
}

/** Finds the columns of a table in which each row names its tracker. Returns whether it is such a table. */
function assignEntryRows(columns: readonly Column[]): boolean {
  const open = unassigned(columns);
  const numbered = open.filter((column) => holds(column, splitNumber));
  const worded = open.filter((column) => !numbered.includes(column));
  const named = (among: readonly Column[], ...names: RegExp[]): Column | undefined =>
    names.map((name) => among.find((column) => isNamed(column, name))).find(Boolean);
  const unit = named(worded, NAMES.unit, NAMES.currency);
  const labels = worded.filter((column) => column !== unit && column.samples.length > 0);
  const value = named(open, NAMES.value, NAMES.amount);

  const inUsualOrder = !columns.some(({ header }) => header) && columns[1]?.role === 'date' && open.length > 1;
  const surely = named(open, NAMES.tracker) ?? (inUsualOrder ? labels.find((one) => one === columns[0]) : undefined);
  // A row names its tracker only where no other numbers would be lost that way.
  const hasOneValue = value ? numbered.every((column) => column === value) : numbered.length <= 1 && open.length > 1;
  const subject = hasOneValue ? named(labels, NAMES.subject) : undefined;
  // A plain "Value" doesn't say what was measured, so the column whose words vary is taken to say it.
  const varying = labels.find(({ samples }) => new Set(samples.map(looseKey)).size > 1);
  // A bank's "Type" is one of several things that it says about an "Amount".
  const label =
    value && isNamed(value, NAMES.value)
      ? (named(labels, NAMES.label) ?? varying)
      : named(labels.length === 1 ? labels : [], NAMES.label);
  const perhaps = value && hasOneValue ? label : undefined;
  const tracker = surely ?? subject ?? perhaps;
  if (!tracker || tracker === value) return false;

  if (!surely && !subject) tracker.rival = 'series';
  assign('tracker', tracker);
  assign('unit', unit);
  assign('value', value ?? (surely ? undefined : numbered.at(0)) ?? unassigned(columns).at(0));
  assign('ignored', ...unassigned(columns));
  return true;
}

/** Gives each column the role that it most likely has, by its header and its first cells. */
export function guessRoles(blank: readonly Column[], rows: readonly Row[]): Column[] {
  const columns = blank.map((column) => ({ ...column }));
  assignWhen(columns);
  assign('ignored', ...unassigned(columns).filter((column) => isBookkeeping(column, columns, rows)));
  // In Spanish, "nota" is also a mark in an exam.
  const isMark = (column: Column): boolean =>
    isNamed(column, /^notas?$/) &&
    holds(column, (cell) => /^\d\d?(?:[.,]\d+)?$/.test(cell)) &&
    !columns.some((other) => isNamed(other, NAMES.value));
  const notes = unassigned(columns).filter((column) => isNamed(column, NAMES.note) && !isMark(column));
  assign('note', ...notes);
  if (assignEntryRows(columns)) return columns;

  const open = unassigned(columns);
  const numbered = open.filter((column) => holds(column, splitNumber));
  const isUnit = (column: Column): boolean => isNamed(column, NAMES.unit, NAMES.currency) && !numbered.includes(column);
  if (numbered.length === 1 || open.length === 2) assign('unit', open.find(isUnit));
  // With nothing else beside the dates, the notes are a diary.
  if (open.length === 0) assign('series', ...notes);
  return columns;
}

const REPEATABLE: Role[] = ['series', 'note', 'ignored'];

/** The answers that give a column a role. Another column that held the same one is left out. */
export function roleAnswers(columns: readonly Column[], chosen: Column, role: Role): Record<string, Role> {
  const displaced = REPEATABLE.includes(role) ? [] : columns.filter((column) => column.role === role);
  return { ...Object.fromEntries(displaced.map(({ id }) => [id, 'ignored' as const])), [chosen.id]: role };
}
