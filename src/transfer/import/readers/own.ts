import { recordOf } from '@/lib/collections';
import { AMOUNT_FIELDS, CAPTURE_STYLES } from '@/lib/records/trackers';
import { nameKey } from '@/lib/text/names';
import { CSV_COLUMNS, readCsvSettings } from '@/transfer/export/csv-format';

import { asTyped } from '../cells/cells';
import type { Row } from '../files/sheet';
import { headerKey } from '../tables/headers';
import { IMPORT_KINDS, type Series } from '../types';
import { entryRows } from './long';
import { memoized } from './series';
import { cellNamed, type TableReader } from './table';

export const readOwnExport: TableReader = ({ columns }) => {
  const readers = new Map(CSV_COLUMNS.map((name) => [name, cellNamed(columns, headerKey(name))]));
  const cell = (row: Row, name: (typeof CSV_COLUMNS)[number]): string => asTyped(readers.get(name)!(row));
  const setNamed = memoized((name: string) => ({ id: nameKey(name), name, certain: true }));
  const described = new Set<Series>();

  function describe(series: Series, row: Row): void {
    const { unit, unitId, options, half, ...settings } = readCsvSettings(cell(row, 'settings'));
    Object.assign(series, {
      kind: IMPORT_KINDS.find((known) => known === cell(row, 'kind')),
      aggregation: cell(row, 'aggregation') === 'avg' ? 'avg' : 'sum',
      meter: cell(row, 'aggregation') === 'meter',
      stars: Number(cell(row, 'stars')) || undefined,
      unit: unit === undefined ? undefined : { unit, unitId: unitId ?? '' },
      options,
      half,
      settings: {
        // What the settings leave out was not set, so the name suggests nothing in its place.
        ...(settings.icon && recordOf(AMOUNT_FIELDS, () => null)),
        ...settings,
        captureStyle: CAPTURE_STYLES.find((known) => known === cell(row, 'style')),
        blankDays: (['unknown', 'none'] as const).find((known) => known === cell(row, 'blank_days')) ?? null,
        overnight: [true, false].find((known) => String(known) === cell(row, 'overnight').toLowerCase()) ?? null,
      },
    } satisfies Partial<Series>);
    described.add(series);
  }

  return entryRows(
    columns,
    (name) => ({ id: nameKey(asTyped(name)), name: asTyped(name) }),
    (read, row) => {
      const { series } = read.items[0];
      // One row of each tracker has its settings, and sorting the sheet can move that row anywhere.
      if (!described.has(series) || cell(row, 'settings')) describe(series, row);
      const checkin = cell(row, 'checkin');
      const set = checkin ? setNamed(checkin) : undefined;
      read.items = [{ series, value: cell(row, 'value'), unit: cell(row, 'unit'), unitId: cell(row, 'unit_id'), set }];
      read.note = cell(row, 'note');
      read.pastCheckinId = `${read.date} ${cell(row, 'checkin_run')}`;
    },
  );
};
