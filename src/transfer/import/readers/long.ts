import { cleanName } from '@/lib/text/names';
import type { Translate } from '@/lib/text/problem';

import { asTyped, bracketedIn } from '../cells/cells';
import type { Row } from '../files/sheet';
import { plainHeader } from '../tables/names';
import type { Column, FileRow, Series } from '../types';
import { asPressure, isPlainPressure, isPressureReading, partNamed, pressureSet, pressureSplitter } from './pressure';
import { memoized, typedSeries } from './series';
import { cellFor, cellNamed, itemOf, joinNotes, rowMaker, type RowReader, type TableReader } from './table';

/** A row for each entry, which names its tracker. `amend` changes what is particular to a format. */
export function entryRows(
  columns: readonly Column[],
  seriesOf: (name: string) => Series,
  amend: (read: FileRow, row: Row) => void,
): RowReader {
  const [tracker, value, unit] = (['tracker', 'value', 'unit'] as const).map((role) => cellFor(columns, role));
  const values = columns.find(({ role }) => role === 'value');
  const columnUnit = values?.unit || bracketedIn(plainHeader(values?.header ?? ''));
  const makeRow = rowMaker(columns);
  const named = memoized((name: string) => seriesOf(cleanName(name)));
  return (row) => {
    const name = tracker(row);
    if (!name) return [{ line: row.line, reason: { key: 'importing.row.noTracker' } }];
    const read = makeRow(row, [itemOf(named(name), asTyped(value(row)), unit(row) || columnUnit)]);
    read.note = asTyped(read.note);
    amend(read, row);
    return [read];
  };
}

/** Joins the rows of a blood pressure's two halves, and splits a row that has both. */
function pressureAmender(t: Translate): (read: FileRow) => void {
  const splitterFor = memoized((series: Series) => {
    const label = isPlainPressure(series.name) ? undefined : series.name;
    return pressureSplitter(series, pressureSet(t, series.id, label), t, label);
  });
  const counts = new Map<string, number>();
  const halves = pressureSet(t);
  return (read) => {
    const [item] = read.items;
    const { series, value } = item;
    if (series.half) {
      const moment = `${read.date} ${read.time}`;
      const count = counts.get(moment + series.id) ?? 0;
      counts.set(moment + series.id, count + 1);
      [item.set, read.pastCheckinId] = [halves, `${moment} ${count}`];
    } else if (value.includes('/') && isPressureReading(value)) {
      read.items = splitterFor(series)(value);
    }
  };
}

export const readLong: TableReader = ({ columns }, { t }) => {
  const names = columns.find(({ role }) => role === 'tracker')!;
  const isHabit = /h[aá]bit/i.test(names.header);
  const seriesOf = (name: string): Series => {
    const part = /stol|stól/i.test(name) ? partNamed(name) : undefined;
    return part ? asPressure(typedSeries(name), part, t) : { ...typedSeries(name), isHabit };
  };
  return entryRows(columns, seriesOf, pressureAmender(t));
};

/** A duration, which signs each of its parts, or a number. OldEntry files put the label after it. */
const VALUE_AND_LABEL = /^(?:(-?\d+:-?\d+:-?\d+)|([^:]+))(?::(.*))?$/s;

export const readTrackAndGraph: TableReader = ({ columns }) => {
  const label = cellNamed(columns, 'label');
  return entryRows(columns, typedSeries, (read, row) => {
    const [item] = read.items;
    const [, duration, number = item.value, oldLabel = ''] = VALUE_AND_LABEL.exec(item.value) ?? [];
    const unsigned = duration?.replaceAll('-', '').replace(/:(?=\d\b)/g, ':0');
    item.value = duration ? `${duration.includes('-') ? '-' : ''}${unsigned}` : number;
    read.note = joinNotes([label(row) || oldLabel, read.note]);
  });
};
