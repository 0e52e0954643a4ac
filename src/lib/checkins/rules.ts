import type { Catalog, Tracker } from '@/lib/catalog';
import { isLoggable } from '@/lib/kinds';
import { freeNameAmong, nameProblem } from '@/lib/text/names';
import type { Message } from '@/lib/text/problem';

import { checkinsOf } from './checkins';

export const MOST_ITEMS = 50;

export const freeCheckinName = (catalog: Catalog, name: string): string => freeNameAmong(name, checkinsOf(catalog));

export function checkinNameProblem(catalog: Catalog, name: string, ownId?: string): Message | undefined {
  const otherNames = checkinsOf(catalog).flatMap((other) => (other.id === ownId ? [] : other.name));
  return nameProblem(name, otherNames);
}

export function itemsProblem(items: readonly Pick<Tracker, 'kind'>[]): Message | undefined {
  if (items.length > MOST_ITEMS) return { key: 'checkins.problem.tooMany', params: { most: MOST_ITEMS } };
  return items.some(isLoggable) ? undefined : { key: 'checkins.problem.noTrackers' };
}
