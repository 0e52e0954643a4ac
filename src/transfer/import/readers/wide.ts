import { capitalised } from '@/lib/text/letters';
import { cleanName } from '@/lib/text/names';

import { isBlank, looseKey } from '../cells';
import type { Item, Series } from '../types';
import { itemMaker, placesFor, type TableReader } from './table';

/** "weight" and "WEIGHT" become "Weight", while "BMI" and "pH" stay. */
function asName(header: string): string {
  if (header === header.toUpperCase() && /^\p{Lu}{4}/u.test(header)) return capitalised(header.toLowerCase());
  return /^.\p{Lu}/u.test(header) ? header : capitalised(header);
}

/** A row for each date, and a column for each tracker. An empty cell is no entry. */
export const readWide: TableReader = (columns, t) => {
  const makeItem = itemMaker(columns);
  const notes = placesFor(columns, 'note');
  const ids = new Set<string>();
  const tracked = [...placesFor(columns, 'series'), ...placesFor(columns, 'value')].map((place) => {
    const { header, unit } = columns[place];
    const words = cleanName(header.replace(/[_\s]+/g, ' '));
    const id = words && !ids.has(looseKey(words)) ? looseKey(words) : `${looseKey(words)}\n${place}`;
    ids.add(id);
    const series: Series = words
      ? { id, place, name: asName(words), describes: true }
      : { id, place, name: t('importing.columns.unnamed', { number: place + 1 }) };
    return { place, series, unit };
  });

  return (row) => {
    const items: Item[] = [];
    for (const { place, series, unit } of tracked) {
      if (isBlank(row.cells[place] ?? '')) continue;
      const item = makeItem(row, series, row.cells[place]);
      item.unit ||= unit;
      items.push(item);
    }
    const losesNote = items.length === 0 && notes.some((place) => row.cells[place]);
    return losesNote ? [{ line: row.line, reason: { key: 'importing.row.onlyNote' } }] : items;
  };
};
