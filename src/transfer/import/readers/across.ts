import { isBlank, mostly } from '../cells/cells';
import { isWeekday } from '../cells/dates';
import { filledIn } from '../files/sheet';
import { datesIn } from '../tables/days-across';
import { bareKey, NAMES } from '../tables/headers';
import { captionsOf } from '../tables/sections';
import { memoized, typedSeries } from './series';
import { cellFor, itemOf, rowOf, type TableReader } from './table';

/** A row for each tracker, and a column for each date. */
export const readAcross: TableReader = (table) => {
  const [nameIn, unitIn] = [cellFor(table.columns, 'tracker'), cellFor(table.columns, 'unit')];
  const seriesOf = memoized((name: string) => ({ ...typedSeries(name), isHabit: true }));
  const corner = nameIn(table.header!);
  let header = table.header!;
  let dates = datesIn(header, captionsOf(table)) ?? [];

  return (row) => {
    const { line, cells } = row;
    const name = nameIn(row);
    // The next week or month may follow with nothing between.
    const next = !name || name === corner ? datesIn(row, []) : undefined;
    if (next) [header, dates] = [row, next];
    const isCalendar = !name || [NAMES.dayCount, NAMES.calendar].some((words) => words.test(bareKey(name)));
    if (next || (isCalendar && mostly(filledIn(row), (cell) => isWeekday(cell) || /^[mtwfsljvd]$/i.test(cell))))
      return [];

    const places = cells.flatMap((cell, place) =>
      !isBlank(cell) && (dates[place] || place >= header.cells.length) ? place : [],
    );
    if (!name && places.length > 0) return [{ line, reason: { key: 'importing.row.noTracker' } }];
    return places.map((place) => rowOf(line, dates[place] ?? '', [itemOf(seriesOf(name), cells[place], unitIn(row))]));
  };
};
