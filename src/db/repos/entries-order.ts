import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog';
import { kindOf } from '@/lib/kinds';
import { fold } from '@/lib/text/names';
import { ALL_DAYS } from '@/lib/time/days';

import { dayColumn, TIME_OF_DAY, type Clause } from './entry-sql';
import { valueOnScale } from './times';

export type SortColumn = 'date' | 'time' | 'value' | 'note' | 'origin';

export interface EntrySort {
  column: SortColumn;
  descending: boolean;
}

export const NEWEST_FIRST: EntrySort = { column: 'date', descending: true };

const SORTED_LETTERS = 40;
const ACCENTED = [...'áéíóúñÁÉÍÓÚÑ'];

const plain = (sql: string): Clause => ({ sql, params: [] });

/** Strips accents, since SQLite's lower() handles only ASCII and would sort "Árbol" after "zumo". */
const alphabetical = (column: string): string =>
  ACCENTED.reduce(
    (sql, letter) => `replace(${sql}, '${letter}', '${fold(letter)}')`,
    `lower(substr(${column}, 1, ${SORTED_LETTERS}))`,
  );

function optionLabel({ options }: Tracker): Clause {
  const labels = options.flatMap(({ memberIds, label }) => memberIds.map((id) => [id, fold(label)]));
  return { sql: `CASE ${'WHEN option_id = ? THEN ? '.repeat(labels.length)}WHEN 0 THEN '' END`, params: labels.flat() };
}

/** What entries are sorted by. It is never NULL, so that rows can be compared by it, and blanks come last both ways. */
export async function sortKey(reader: Reader, tracker: Tracker, { column, descending }: EntrySort): Promise<Clause> {
  const words = ({ sql, params }: Clause): Clause => ({
    sql: `coalesce(${sql}, ${descending ? "''" : 'char(1114111)'})`,
    params,
  });
  if (column === 'date') return plain(dayColumn(reader.catalog.dayStart));
  if (column === 'time') return plain(TIME_OF_DAY);
  if (column === 'origin') return plain("(body ->> '$.origin')");
  if (column === 'note') return words(plain(alphabetical('note')));
  const { field } = kindOf(tracker);
  if (field !== 'value')
    return words({ text: plain(alphabetical('text')), color: plain('color'), optionId: optionLabel(tracker) }[field]);
  const value = await valueOnScale(reader, tracker, ALL_DAYS);
  return { sql: `coalesce(${value.sql}, ${descending ? '-' : ''}${Number.MAX_SAFE_INTEGER})`, params: value.params };
}
