import type { Item, Series } from '../types';
import { cellNamed, itemMaker, joinNotes, type TableReader } from './table';

const ENTITIES: Record<string, string> = { nbsp: ' ', amp: '&', lt: '<', gt: '>', quot: '"' };

/** Daylio's editor saves a little HTML. */
const withoutMarkup = (note: string): string =>
  note
    .replace(/<br ?\/?>|<\/(?:li|p|div)>/g, '\n')
    .replace(/<\/?(?:[biusp]|[ou]l|li|div)>/g, '')
    .replace(/&(nbsp|amp|lt|gt|quot);/g, (_, name: string) => ENTITIES[name]);

/** Moods can be the user's own words, so they are a choice and not a rating. All activities are one more choice. */
export const readDaylio: TableReader = (columns, t) => {
  const [date, time, mood, activities, scales, title, note] = 'fulldate time mood activities scales notetitle note'
    .split(' ')
    .map((key) => cellNamed(columns, key));
  const moods: Series = { id: 'mood', name: t('importing.daylio.mood'), kind: 'choice' };
  const doings: Series = { id: 'activities', name: t('importing.daylio.activities'), kind: 'choice' };
  const measures: Series = { id: 'scales', name: t('importing.daylio.scales'), kind: 'note' };
  const makeItem = itemMaker([]);

  return (row) => {
    const item = (series: Series, value: string): Item => ({
      ...makeItem(row, series, value.trim()),
      date: date(row),
      time: time(row),
    });
    const others = [
      ...activities(row)
        .split(/\s\|\s/)
        .map((activity) => item(doings, activity)),
      item(measures, scales(row)),
    ];
    return [
      { ...item(moods, mood(row)), note: joinNotes([title(row), withoutMarkup(note(row))]) },
      ...others.filter(({ value }) => value),
    ];
  };
};
