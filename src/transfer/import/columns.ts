import { fold } from '@/lib/text/names';

import { splitNumber } from './cells';
import { isDate, readDate, readOffset, readTime } from './dates';
import type { Column, Role } from './types';

/** A header without its case, accents, spaces or signs. */
export const headerKey = (header: string): string => fold(header.normalize('NFKC')).replace(/[^a-z\d]/g, '');

const words = (list: string): string[] => list.split(' ');

/** The likeliest first. */
const HEADERS = {
  tracker: words(
    'tracker trackername seguimiento rastreador featurename metric metrica habit habito variable name nombre type tipo',
  ),
  value: words('value valor amount cantidad quantity'),
  unit: words('unit units unidad unidades'),
  time: words('time hora timeofday starttime horadeinicio hour'),
  offset: words('utcoffset offset timezone zonahoraria'),
  note: words('note notes nota notas comment comments comentario comentarios remarks observaciones memo'),
  ignored: words('id weekday dayofweek diadelasemana day dia lat lon lng latitude longitude latitud'),
};
const SURELY_TRACKERS = HEADERS.tracker.slice(0, 5);
const NAMES_A_DATE = /date|fecha|timestamp|marca(?:detiempo|temporal)|^(?:day|dia|when|cuando|time|createdat)$/;

/** Scores a row as a possible header, by how many of the essential columns it names. */
export function countKnownHeaders(cells: readonly string[]): number {
  const keys = cells.map(headerKey);
  return [
    keys.some((key) => NAMES_A_DATE.test(key)),
    keys.some((key) => HEADERS.tracker.includes(key)) && keys.some((key) => HEADERS.value.includes(key)),
  ].filter(Boolean).length;
}

/** A bare number is a date only under a header that says so: 45790 may as well be steps. */
export const isSpeltDate = (cell: string): boolean => !/^\d+(?:[.,]\d+)?$/.test(cell) && isDate(cell);

const isStopwatch = (cell: string): boolean => /^0?[0-4]:\d\d:\d\d/.test(cell);

const mostly = (cells: readonly string[], test: (cell: string) => unknown): boolean =>
  cells.length > 0 && cells.filter(test).length * 2 >= cells.length;

/** What each column most likely holds, from its header and the first cells under it that aren't empty. */
export function guessRoles(headers: readonly string[], samples: readonly (readonly string[])[]): Role[] {
  const keys = headers.map(headerKey);
  const places = keys.map((_, place) => place);
  const roles: (Role | undefined)[] = keys.map(() => undefined);
  const free = (): number[] => places.filter((place) => !roles[place]);
  const named = (names: string[]): number[] => names.flatMap((name) => free().filter((place) => keys[place] === name));
  const give = (role: Role, ...chosen: (number | undefined)[]): void =>
    chosen.forEach((place) => place !== undefined && (roles[place] = role));

  const dated = places.filter((place) => mostly(samples[place], NAMES_A_DATE.test(keys[place]) ? isDate : isSpeltDate));
  const date = dated.at(0) ?? places.find((place) => NAMES_A_DATE.test(keys[place]));
  give('ignored', ...dated);
  give('date', date);
  const holds = (test: (cell: string) => unknown) => (place: number) => mostly(samples[place], test);
  if (date !== undefined && !mostly(samples[date], (cell) => readDate(cell)?.time)) {
    const unnamed = named(['']).filter(holds((cell) => cell.includes(':')));
    // A "Time" such as 0:25:30 that is not next to the date is taken for a duration.
    const titled = named(HEADERS.time).filter((place) => Math.abs(place - date) === 1 || !holds(isStopwatch)(place));
    give('time', [...titled, ...unnamed.filter((place) => !headers[place])].find(holds(readTime)));
  }
  give('offset', named(HEADERS.offset).find(holds((cell) => readOffset(cell) !== null)));
  give('ignored', ...named(HEADERS.ignored));
  const notes = named(HEADERS.note);
  give('note', ...notes);

  const inUsualOrder = !headers.some(Boolean) && date === 1 && free().length > 1 && !mostly(samples[0], splitNumber);
  const tracker = inUsualOrder ? 0 : named(HEADERS.tracker).at(0);
  // "Type" and "Amount" are a tracker and its value only where no other numbers would be lost that way.
  const numbered = free().filter(holds(splitNumber));
  const hasOneValue = named(HEADERS.value).some((value) => numbered.every((place) => place === value));
  const isLong = inUsualOrder || named(SURELY_TRACKERS).length > 0 || hasOneValue;
  if (tracker !== undefined && isLong) {
    give('tracker', tracker);
    give('unit', named(HEADERS.unit).at(0));
    give('value', named(HEADERS.value).at(0) ?? free().at(0));
    return roles.map((role) => role ?? 'ignored');
  }
  if (free().length === 2) give('unit', named(HEADERS.unit).find(holds((cell) => !splitNumber(cell))));
  // With nothing else beside the dates, the notes are a diary.
  if (free().length === 0) give('series', ...notes);
  return roles.map((role) => role ?? 'series');
}

const REPEATABLE: Role[] = ['series', 'note', 'ignored'];

/** The columns after one is given a role. Another that held the same one is left out. */
export function withRole(columns: readonly Column[], chosen: Column, role: Role): Column[] {
  return columns.map((column) => {
    if (column === chosen) return { ...column, role };
    return column.role === role && !REPEATABLE.includes(role) ? { ...column, role: 'ignored' } : column;
  });
}
