import { min } from 'd3-array';

import { pageReader } from '@/db/batches';
import { pageImported, type Imported } from '@/db/repos/imports';
import type { Store } from '@/db/store';
import { eachPaced } from '@/lib/async/pacer';
import type { Tracker } from '@/lib/catalog';
import { kindOf } from '@/lib/kinds';
import { DAY } from '@/lib/time/days';

import type { FileEntry } from '../cells/entries';
import type { Target } from '../trackers/targets';
import { parseImportKey, type ImportKey } from './keys';

/** An entry that an earlier import made. `token` is equal to that of the row that it came from. */
export type Earlier = Imported & ImportKey & { token: string };

/** The entries that were imported from one tracker of an earlier file into one of the user's trackers. */
export interface History {
  tracker: Tracker;
  source: string;
  entries: Earlier[];
}

/** How a history compares with the rows of one of this file's trackers. */
export interface Agreement {
  history: History;
  /** The rows that it has an entry for, of the same time and value. */
  matched: number;
  /** The first few different values of those rows. */
  tokens: Set<string>;
  /** Its entries between the first row and the last that match no row. */
  missing: number;
}

const TOKENS_KEPT = 3;

/**
 * An export that covers only recent days drops its oldest rows, so entries from before the file's first aren't loaded.
 */
export async function loadEarlierImports(store: Store, entries: readonly FileEntry[]): Promise<History[]> {
  if (entries.length === 0 || store.catalog.trackers.length === 0) return [];
  const from = min(entries, ({ keyTime }) => keyTime)! - DAY;
  const histories = new Map<string, History>();
  const nextPage = pageReader<Imported>(store, (reader, last, size) => pageImported(reader, from, last, size));
  for (let page = await nextPage(); page.length > 0; page = await nextPage()) {
    for (const imported of page) {
      const key = parseImportKey(imported.key);
      const tracker = store.catalog.trackerById.get(imported.trackerId);
      if (!tracker) continue;
      const id = tracker.id + key.source;
      if (!histories.has(id)) histories.set(id, { tracker, source: key.source, entries: [] });
      histories.get(id)!.entries.push(Object.assign(imported, key, { token: imported.text ?? key.keyValue }));
    }
  }
  return [...histories.values()];
}

export const isOwnHistory = (target: Target, { tracker, source }: History): boolean =>
  !target.isNew && target.tracker.id === tracker.id && target.source === source;

/** Compares each tracker's rows with the histories that came under another name or went to another tracker. */
export async function compareHistories(
  rowsByTarget: ReadonlyMap<Target, readonly FileEntry[]>,
  histories: readonly History[],
): Promise<Map<Target, Agreement[]>> {
  const targets = [...rowsByTarget.keys()];
  const holders = new Map<string, Set<History>>();
  for (const history of histories.filter((one) => !targets.some((target) => isOwnHistory(target, one)))) {
    // Read as another kind, as Daylio's moods once were, the same cells have other tokens. Only their times compare.
    const namesake = targets.find(({ source }) => source === history.source);
    const isOtherKind = namesake && kindOf(namesake.tracker).field !== kindOf(history.tracker).field;
    await eachPaced(history.entries, ({ keyTime, token, source }) => {
      const key = isOtherKind ? `${keyTime}:${source}` : `${keyTime} ${token}`;
      holders.set(key, (holders.get(key) ?? new Set<History>()).add(history));
    });
  }

  const agreements = new Map<Target, Agreement[]>();
  for (const [target, rows] of holders.size > 0 ? rowsByTarget : []) {
    const found = new Map<History, Agreement>();
    await eachPaced(rows, ({ keyTime, token }) => {
      for (const key of [`${keyTime} ${token}`, `${keyTime}:${target.source}`]) {
        for (const history of holders.get(key) ?? []) {
          if (!found.has(history)) found.set(history, { history, matched: 0, tokens: new Set(), missing: 0 });
          const agreement = found.get(history)!;
          agreement.matched++;
          if (agreement.tokens.size < TOKENS_KEPT && key.endsWith(token)) agreement.tokens.add(token);
        }
      }
    });
    const isInSpan = ({ keyTime }: Earlier): boolean => keyTime >= rows[0].keyTime && keyTime <= rows.at(-1)!.keyTime;
    for (const one of found.values())
      one.missing = Math.max(0, one.history.entries.filter(isInSpan).length - one.matched);
    agreements.set(
      target,
      [...found.values()].filter(({ matched, missing }) => matched >= missing),
    );
  }
  return agreements;
}
