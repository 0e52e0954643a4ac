import { greatest } from 'd3-array';
import * as v from 'valibot';

import { readKeysAt } from '@/db/repos/imports';
import type { Store } from '@/db/store';
import type { Setting } from '@/lib/catalog/settings';
import { groupBy } from '@/lib/collections';

import type { FileEntry } from '../cells/entries';
import type { Answers, Question } from '../questions';
import { keyValueOf, parseImportKey } from './keys';

/** The answers that were last given for a file with these headers. */
export const answersFor = (shape: string): Setting<Answers> => ({
  name: `importAnswers.${shape}`,
  schema: v.fallback(v.record(v.string(), v.string()), {}),
});

/** How many of these rows were imported before, or 0 where those could be chance. */
async function countImported(store: Store, rows: readonly FileEntry[]): Promise<number> {
  const keys = await store.read((reader) => readKeysAt(reader, [...new Set(rows.map(({ keyTime }) => keyTime))]));
  const byTime = groupBy(keys.map(parseImportKey), ({ keyTime }) => keyTime);
  const isSameName = keys.some((key) => rows.some(({ target }) => key.includes(target.source)));
  const earlierFor = (row: FileEntry): string[] =>
    (byTime.get(row.keyTime) ?? []).flatMap(({ source, keyValue }) =>
      !isSameName || source === row.target.source ? keyValue : [],
    );
  const matched = rows.filter((row) => earlierFor(row).includes(keyValueOf(row)));
  const differing = rows.filter((row) => earlierFor(row).length > 0).length - matched.length;
  const isVaried = new Set(matched.map(({ token }) => token)).size > 2;
  return matched.length > 2 * differing && (isVaried || (isSameName && matched.length >= rows.length * 0.8))
    ? matched.length
    : 0;
}

/**
 * Finds the answers under which a few of the file's rows are entries that the user already has. That tells how the file
 * was read before, on whichever device, and it holds for this file alone, as its year does.
 */
export async function recallAnswers(
  store: Store,
  open: readonly Question[],
  readWith: (answers: Answers) => Promise<readonly FileEntry[]>,
): Promise<Answers> {
  if (open.length === 0 || store.catalog.trackers.length === 0) return {};
  let ways: Answers[] = [{}];
  for (const { id, answers, assumed } of open) {
    const values = new Set([assumed, ...answers.map(({ value }) => value)]);
    ways = ways.flatMap((way) => [...values].map((value) => ({ ...way, [id]: value })));
  }
  const tries: { way: Answers; count: number }[] = [];
  for (const way of ways) tries.push({ way, count: await countImported(store, await readWith(way)) });
  const best = greatest(tries, ({ count }) => count)!;
  return best.count > 0 ? best.way : {};
}
