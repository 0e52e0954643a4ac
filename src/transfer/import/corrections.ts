import { least } from 'd3-array';

import type { Reader } from '@/db/reader';
import { countImported, readImported, type Imported } from '@/db/repos/imports';
import { readRecords } from '@/db/repos/versions';
import { optionOf } from '@/lib/catalog/values';
import { groupBy } from '@/lib/collections';
import type { Entry } from '@/lib/records';

import type { EntryList, ListedEntry } from './entry-list';
import type { Plan } from './plan';
import type { Target } from './targets';

/** A row that was edited in the file since it brought this entry. */
export interface Correction {
  row: ListedEntry;
  entry: Entry;
  of: 'value' | 'time';
}

/** Past this share of entries that the file can't account for, some other file feeds the tracker too. */
const MOST_UNEXPLAINED = 0.05;

const timeIn = (key: string): number => Number(key.slice(0, key.indexOf(':')));
const valueIn = (key: string): string => key.slice(key.indexOf(':'), key.lastIndexOf(':'));

type Pairs = Map<string, Pick<Correction, 'row' | 'of'>>;

/** Pairs by entry id, with the only row of the entry's time, or else the nearest of its value. */
function pairUp(list: EntryList, newPlaces: readonly number[], rowless: readonly Imported[]): Pairs {
  const pairs: Pairs = new Map();
  const unpaired = new Set(newPlaces);
  for (const of of ['value', 'time'] as const) {
    const unchanged = (key: string): string | number => (of === 'value' ? timeIn(key) : valueIn(key));
    const entries = groupBy(
      rowless.filter(({ id }) => !pairs.has(id)),
      ({ key }) => unchanged(key),
    );
    for (const [part, places] of groupBy([...unpaired], (one) => unchanged(list.keyOf(one)))) {
      const [entry, rival] = entries.get(part) ?? [];
      if (!entry || rival || (of === 'value' && places.length > 1)) continue;
      const place = least(places, (one) => Math.abs(timeIn(list.keyOf(one)) - timeIn(entry.key)))!;
      pairs.set(entry.id, { row: list.at(place), of });
      unpaired.delete(place);
    }
  }
  return pairs;
}

async function correctionsTo(
  reader: Reader,
  plan: Plan,
  target: Target,
  all: readonly number[],
): Promise<Correction[]> {
  const { list } = plan;
  const { known, added } = plan.outcomes.get(target)!;
  if (known === 0 || added === 0 || (await countImported(reader, target.tracker)) <= known) return [];

  const isOwn = (place: number): boolean => list.at(place).reading.target === target;
  const keys = new Set(all.filter(isOwn).map((place) => list.keyOf(place)));
  // An export of the last so many days drops its oldest rows.
  const [oldest] = keys;
  const rowless = (await readImported(reader, target.tracker)).filter(
    ({ key }) => !keys.has(key) && timeIn(key) >= timeIn(oldest),
  );
  const pairs = pairUp(list, plan.places.filter(isOwn), rowless);
  if (pairs.size > known || rowless.length - pairs.size > known * MOST_UNEXPLAINED) return [];
  return (await readRecords(reader.sql, 'entry', [...pairs.keys()])).map((entry) => ({
    entry,
    ...pairs.get(entry.id)!,
  }));
}

function isMade({ row: { at, reading }, entry, of }: Correction): boolean {
  const value = optionOf(reading.target.tracker, entry.optionId)?.label ?? entry.value ?? entry.color ?? entry.text;
  return of === 'time' ? entry.at === at : value === reading.value;
}

/** Takes rows that correct earlier ones out of what a plan adds, where they would count twice. `all` is in order of time. */
export async function findCorrections(reader: Reader, plan: Plan, all: readonly number[]): Promise<void> {
  const taken = new Set<number>();
  for (const [target, outcome] of plan.outcomes) {
    for (const correction of await correctionsTo(reader, plan, target, all)) {
      taken.add(correction.row.place);
      outcome.added--;
      if (isMade(correction)) outcome.known++;
      else plan.corrections.push(correction);
    }
  }
  if (taken.size > 0) plan.places = plan.places.filter((place) => !taken.has(place));
  plan.corrections.sort((a, b) => a.row.line - b.row.line);
}
