import { CAPTURE_STYLES } from '@/lib/records/trackers';
import { cleanName, nameKey } from '@/lib/text/names';
import { escapeSpreadsheetText } from '@/lib/text/spreadsheet';

import { bracketedIn, looseKey } from '../cells';
import type { Row } from '../rows';
import { IMPORT_KINDS, type Column, type Item, type Series } from '../types';
import { cellFor, cellNamed, itemMaker, joinNotes, type RowReader, type TableReader } from './table';

/** A row for each entry, which names its tracker. `amend` adds what is particular to a format. */
function entryRows(
  columns: readonly Column[],
  seriesOf: (name: string, row: Row) => Series,
  amend?: (item: Item, row: Row) => Partial<Item>,
): RowReader {
  const [tracker, value] = [cellFor(columns, 'tracker'), cellFor(columns, 'value')];
  const makeItem = itemMaker(columns);
  const bySpelling = new Map<string, Series>();
  return (row) => {
    const name = tracker(row);
    if (!name) return [{ line: row.line, reason: { key: 'importing.row.noTracker' } }];
    if (!bySpelling.has(name)) bySpelling.set(name, seriesOf(cleanName(name), row));
    const item = makeItem(row, bySpelling.get(name)!, value(row));
    return [amend ? Object.assign(item, amend(item, row)) : item];
  };
}

const typedSeries = (name: string): Series => ({ id: looseKey(name), name: name.replace(/\s+/g, ' ') });

export const readLong: TableReader = (columns) => {
  const values = columns.find(({ role }) => role === 'value');
  const columnUnit = values?.unit || bracketedIn(values?.header ?? '');
  return entryRows(
    columns,
    (name) => ({ ...typedSeries(name), describes: bracketedIn(name) !== undefined }),
    columnUnit ? ({ unit }) => ({ unit: unit || columnUnit }) : undefined,
  );
};

/** A duration, which signs each of its parts, or a number. Old files put the label after it. */
const VALUE_AND_LABEL = /^(?:(-?\d+:-?\d+:-?\d+)|([^:]+))(?::(.*))?$/s;

export const readTrackAndGraph: TableReader = (columns) => {
  const label = cellNamed(columns, 'label');
  return entryRows(columns, typedSeries, (item, row) => {
    const [, duration, number = item.value, oldLabel = ''] = VALUE_AND_LABEL.exec(item.value) ?? [];
    const unsigned = duration?.replaceAll('-', '').replace(/:(?=\d\b)/g, ':0');
    return {
      value: duration ? `${duration.includes('-') ? '-' : ''}${unsigned}` : number,
      note: joinNotes([label(row) || oldLabel, item.note]),
    };
  });
};

/** Takes off the apostrophe that kept a text from running as a formula. */
function asTyped(cell: string): string {
  const bare = cell[0] === "'" ? cell.replace(/^'+/, '') : '';
  return escapeSpreadsheetText(bare) === bare ? cell : cell.slice(1);
}

export const readOwnExport: TableReader = (columns) => {
  const [kind, aggregation, unitId, stars] = ['kind', 'aggregation', 'unitid', 'stars'].map((key) =>
    cellNamed(columns, key),
  );
  const [style, blankDays, overnight] = ['style', 'blankdays', 'overnight'].map((key) => cellNamed(columns, key));
  return entryRows(
    columns,
    (name, row) => ({
      id: nameKey(asTyped(name)),
      name: asTyped(name),
      kind: IMPORT_KINDS.find((known) => known === kind(row)),
      aggregation: aggregation(row) === 'avg' ? 'avg' : 'sum',
      meter: aggregation(row) === 'meter',
      stars: Number(stars(row)) || undefined,
      settings: {
        captureStyle: CAPTURE_STYLES.find((known) => known === style(row)),
        blankDays: (['unknown', 'none'] as const).find((known) => known === blankDays(row)) ?? null,
        overnight: [true, false].find((known) => String(known) === overnight(row).toLowerCase()) ?? null,
      },
    }),
    ({ value, unit, note }, row) => ({
      value: asTyped(value),
      unit: asTyped(unit),
      note: asTyped(note),
      unitId: unitId(row),
    }),
  );
};
