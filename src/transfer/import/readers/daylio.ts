import { looseKey, mostly } from '../cells/cells';
import { readTime } from '../cells/times';
import type { Table } from '../tables/find';
import type { FileRow, Item, Series } from '../types';
import { memoized, typedSeries } from './series';
import { cellNamed, itemOf, joinNotes, rowOf, type TableReader } from './table';

/** The headers of each version of its export. */
export const DAYLIO_HEADERS = [
  'year date weekday time mood activities note',
  'fulldate date weekday time mood activities notetitle note',
  'fulldate date weekday time mood activities scales notetitle note',
].map((headers) => headers.split(' '));

/** The moods that Daylio comes with in English, Spanish, French, German, Italian and Portuguese, worst first. */
const MOODS = [
  'awful,horrible,lausig,malissimo,horrível',
  'bad,mal,mauvais,schlecht,male',
  'meh,mouais,ok,così così,mais ou menos',
  'good,bien,gut,bene,bem',
  'rad,increíble,genial,super,alla grande,radiante',
];
const LEVELS = new Map(MOODS.flatMap((words, place) => words.split(',').map((word) => [word, place + 1] as const)));

const ENTITIES: Record<string, string> = { nbsp: ' ', amp: '&', lt: '<', gt: '>', quot: '"' };

/** Daylio's editor saves a little HTML. */
const withoutMarkup = (note: string): string =>
  note
    .replace(/<br ?\/?>|<\/(?:li|p|div)>/g, '\n')
    .replace(/<\/?(?:[biusp]|[ou]l|li|div)>/g, '')
    .replace(/&(nbsp|amp|lt|gt|quot);/g, (_, name: string) => ENTITIES[name]);

/** Its rows can be recognised without their header: they give the date twice, then the weekday, the time and a mood. */
export function isHeaderlessDaylio({ header, columns, rows }: Table): boolean {
  const isItsRow = ([full, date, weekday, time, mood]: string[]): unknown =>
    /^\d{4}(?:-\d\d-\d\d)?$/.test(full) &&
    /\d/.test(date) &&
    [weekday, mood].every((cell) => /^\D+$/.test(cell ?? '')) &&
    readTime(time);
  return (
    !header &&
    DAYLIO_HEADERS.some(({ length }) => length === columns.length) &&
    mostly(rows, ({ cells }) => isItsRow(cells))
  );
}

const listIn = (cell: string): string[] => cell.split(/\s\|\s/).flatMap((part) => part.trim() || []);

/** Moods are a rating, all activities are one choice, and each scale is a tracker. */
export const readDaylio: TableReader = (table, { t }) => {
  const usual = DAYLIO_HEADERS.find(({ length }) => length === table.columns.length)?.map((header) => ({ header }));
  const [fullDate, year, date, time, mood, activities, scales, title, note] =
    'fulldate year date time mood activities scales notetitle note'
      .split(' ')
      .map((key) => cellNamed(table.header ? table.columns : usual!, key));
  const moods: Series = {
    id: 'mood',
    name: t('importing.daylio.mood'),
    kind: 'rating',
    stars: MOODS.length,
    levels: LEVELS,
  };
  const activitySeries: Series = { id: 'activities', name: t('importing.daylio.activities'), kind: 'choice' };
  const scaleNamed = memoized((name: string): Series => ({ ...typedSeries(name), id: `scale ${looseKey(name)}` }));
  const scoreNamed = memoized((name: string): Series => ({ ...scaleNamed(name), kind: 'number', aggregation: 'avg' }));

  /** "Sleep: 7:30", or "Stress: moderate 3/5" for a scale whose steps have names. */
  function scaleItem(written: string): Item {
    const [, name = t('importing.daylio.scales'), value = written] =
      /^(.+):\s+(.+)$/.exec(written) ?? /^(\D+):(.+)$/.exec(written) ?? [];
    const score = /(-?\d+) ?\/ ?\d+\)?$/.exec(value)?.[1];
    return score ? itemOf(scoreNamed(name), score) : itemOf(scaleNamed(name), value);
  }

  return (row) => {
    const rowWith = (items: Item[], words?: string): FileRow => ({
      // One version has the whole date where another has the year.
      ...rowOf(row.line, fullDate(row) || (year(row).length > 4 ? year(row) : date(row)), items, words),
      year: year(row),
      time: time(row),
    });
    const others = [
      ...listIn(activities(row)).map((one) => itemOf(activitySeries, one)),
      ...listIn(scales(row)).map(scaleItem),
    ];
    const moodRow = rowWith([itemOf(moods, mood(row))], joinNotes([title(row), withoutMarkup(note(row)).trim()]));
    return others.length > 0 ? [moodRow, rowWith(others)] : [moodRow];
  };
};
