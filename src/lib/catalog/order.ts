import type { ResidentType, Stored } from '@/lib/records';

import type { ResidentRecords } from './types';

export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

const UUID_DIGITS = 32;

/**
 * A record that was never moved has a key made from its id, so that another can be put beside it without placing it too.
 * It is a valid fractional key of the highest range, which "z" begins, and such a key may not end in 0.
 */
export function positionKey(records: ResidentRecords, id: string): string {
  const position = records.position.get(id);
  return position?.deletedAt === null ? position.key : `z${id.replace(/[^\da-z]/gi, '').padEnd(UUID_DIGITS, '0')}V`;
}

/** In the user's order. Records that were never moved are in order of age. */
export function inOrder<Item extends { id: string }>(records: ResidentRecords, items: Iterable<Item>): Item[] {
  return Array.from(items, (item) => ({ item, key: positionKey(records, item.id) }))
    .sort((a, b) => compareText(a.key, b.key) || compareText(a.item.id, b.item.id))
    .map(({ item }) => item);
}

/** The records of a type that are not deleted, in the user's order. */
export function living<T extends ResidentType>(records: ResidentRecords, type: T): Stored<T>[] {
  const all: ReadonlyMap<string, Stored<T>> = records[type];
  return inOrder(records, all.values()).filter((record) => record.deletedAt === null);
}
