import type { FormatContext } from '@/lib/text/format-context';
import { cleanName } from '@/lib/text/names';

import { bracketedIn, isBlank, looseKey, mostly, splitNumber } from '../cells/cells';
import { bareKey, headerKey, NAMES } from '../tables/headers';
import { typedName, wordSplitter } from '../tables/names';
import { unitInName } from '../trackers/units';
import type { Column, Item, Series, SeriesSet } from '../types';
import { asPressure, isPressureReading, isPulse, pressureColumns, pressureSet, pressureSplitter } from './pressure';
import { cellFor, itemOf, placesFor, rowMaker, type ReadableTable, type TableReader } from './table';

interface Tracked {
  column: Column;
  place: number;
  series: Series;
  set: SeriesSet;
  /** For cells that hold more than one value. */
  split?(cell: string): Item[];
}

/** Where a table's only tracker is headed "Value" or "kg", its title or file says what was measured. */
function nameFromSubject(name: string, { subject }: ReadableTable, context: FormatContext): string | undefined {
  const measure = context.catalog.units.get(unitInName(name, context)?.unitId ?? null);
  if (measure && measure.category !== 'count' && subject.isKnown && !unitInName(subject.name, context))
    return `${subject.name} (${name})`;
  if (!subject.name || (name && !NAMES.anything.test(bareKey(name)))) return undefined;
  return bracketedIn(name) ? `${subject.name} (${bracketedIn(name)})` : subject.name;
}

function trackedIn(table: ReadableTable, context: FormatContext): Tracked[] {
  const { columns, label, takenHeaders } = table;
  const places = placesFor(columns, 'series', 'value');
  // The words beside a ledger's one amount only describe it.
  const measured = places
    .map((place) => columns[place])
    .filter(({ samples }) => (table.subject.isMoney ? mostly(samples, splitNumber) : samples.length > 0));
  const inWords = wordSplitter(columns.map(({ header }) => header));
  const set = { id: takenHeaders.size > 0 ? `${table.shape} ${label}` : table.shape, name: table.subject.name };
  const ids = new Set<string>();
  return places.map((place) => {
    const column = columns[place];
    const key = looseKey(cleanName(column.header.replace(/[_\s]+/g, ' ')));
    const id = key && !ids.has(key) ? key : `${key}\n${place}`;
    ids.add(id);
    const typed = typedName(inWords(column.header));
    const isAlone = measured.length === 1 && measured[0] === column;
    const given = isAlone ? nameFromSubject(typed.name, table, context) : undefined;
    const isTaken = takenHeaders.has(headerKey(column.header) || column.header);
    const own = typed.name || context.t('importing.columns.unnamed', { number: place + 1 });
    const name = given ?? (isTaken ? `${label}: ${own}` : own);
    const describes = Boolean(given ?? typed.name);
    return {
      column,
      place,
      set,
      series: {
        ...typed,
        id: isTaken || (given === label && !table.isOnly) ? `${looseKey(label)}\n${id}` : id,
        place,
        name,
        describes,
      },
    };
  });
}

const holdsNumbers = ({ column }: Tracked): boolean => mostly(column.samples, splitNumber);

/** Makes each blood pressure a set of its own. Where there is one, its pulse and any words about it go with it. */
function groupPressures(tracked: readonly Tracked[], { t }: FormatContext): void {
  const pairs = pressureColumns(tracked.map(({ column }) => column)).map((pair) =>
    pair.map((column) => tracked.find((one) => one.column === column)!),
  );
  const joined = tracked.filter(
    ({ column: { samples } }) => samples.filter(isPressureReading).length * 2 > samples.length,
  );
  const isOnly = pairs.length + joined.length === 1;
  const setFor = ({ series }: Tracked): SeriesSet => pressureSet(t, series.id, isOnly ? undefined : series.name);
  for (const [high, low] of pairs) {
    high.set = low.set = pressureSet(t, high.series.id);
    [high.series, low.series] = [asPressure(high.series, 'systolic', t), asPressure(low.series, 'diastolic', t)];
  }
  for (const one of joined) {
    one.set = setFor(one);
    one.split = pressureSplitter(one.series, one.set, t, isOnly ? undefined : one.series.name);
  }
  if (!isOnly) return;
  const { set } = joined[0] ?? pairs[0][0];
  const others = tracked.filter((one) => one.set !== set);
  const isAllAboutIt = others.every((one) => isPulse(one.column.header) || !holdsNumbers(one));
  for (const one of others) if (isAllAboutIt || isPulse(one.column.header)) one.set = set;
}

/** A row for each date, and a column for each tracker. An empty cell is no entry. */
export const readWide: TableReader = (table, context) => {
  const makeRow = rowMaker(table.columns);
  const unitOfRow = cellFor(table.columns, 'unit');
  const tracked = trackedIn(table, context);
  groupPressures(tracked, context);

  return (row) => {
    const items: Item[] = [];
    for (const { column, place, series, set, split } of tracked) {
      const cell = row.cells[place] ?? '';
      if (isBlank(cell)) continue;
      if (split) items.push(...split(cell));
      else items.push({ ...itemOf(series, cell, unitOfRow(row) || column.unit), set });
    }
    const read = makeRow(row, items);
    if (isBlank(read.note)) read.note = '';
    if (items.length > 0) return [read];
    return read.note && read.note !== read.time ? [{ line: row.line, reason: { key: 'importing.row.onlyNote' } }] : [];
  };
};
