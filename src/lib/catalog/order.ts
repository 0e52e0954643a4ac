import type { ResidentType, Stored } from '@/lib/records';

import type { ResidentRecords } from './types';

export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

// Sorts after every fractional key.
const UNPLACED = '~';

/** In the user's order. Records that were never moved follow the others, oldest first. */
export function inOrder<Item extends { id: string }>(records: ResidentRecords, items: Iterable<Item>): Item[] {
  const keyOf = (item: Item): string => {
    const position = records.position.get(item.id);
    return position?.deletedAt === null ? position.key : UNPLACED;
  };
  return [...items].sort((a, b) => compareText(keyOf(a), keyOf(b)) || compareText(a.id, b.id));
}

/** The records of a type that are not deleted, in the user's order. */
export function living<T extends ResidentType>(records: ResidentRecords, type: T): Stored<T>[] {
  const all: ReadonlyMap<string, Stored<T>> = records[type];
  return inOrder(records, all.values()).filter((record) => record.deletedAt === null);
}
