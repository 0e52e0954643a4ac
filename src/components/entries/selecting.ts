import type { Reader } from '@/db/reader';
import { listedIds, loadIds, loadRows, type ListedEntry, type Listing } from '@/db/repos/entries';
import type { RowSpan } from '@/lib/geometry/rows';

import { rowAt, type EntryWindow } from './entry-window';
import type { Selection } from './selection';

/** Select that row alone, add or remove it, select from the pivot to it, or move the cursor and nothing else. */
export type SelectMode = 'only' | 'toggle' | 'extend' | 'visit';

function change({ state }: EntryWindow, patch: Partial<Selection>): void {
  state.setState(({ selection }) => ({ selection: { ...selection, ...patch, revision: selection.revision + 1 } }));
}

/** Queries for rows that aren't in memory, and drops the result if the selection has changed meanwhile. */
function queryIfSelectionUnchanged<Answer>(
  entries: EntryWindow,
  load: (reader: Reader, listing: Listing) => Promise<Answer>,
  apply: (answer: Answer) => void,
): void {
  const { revision } = entries.state.getState().selection;
  const isCurrent = (): boolean => entries.state.getState().selection.revision === revision;
  entries.read(async (reader) => {
    const { listing } = entries.state.getState();
    if (!listing?.total || !isCurrent()) return;
    const answer = await load(reader, listing);
    if (isCurrent()) apply(answer);
  });
}

function rangeOf({ state }: EntryWindow): RowSpan {
  const { cursor, pivot } = state.getState().selection;
  const ends = [cursor?.index ?? 0, pivot?.index ?? 0];
  return { start: Math.min(...ends), end: Math.max(...ends) + 1 };
}

function extendTo(entries: EntryWindow, cursor: ListedEntry): void {
  const { rows, selection } = entries.state.getState();
  change(entries, { cursor, pivot: selection.pivot ?? cursor });
  const { start, end } = rangeOf(entries);
  const held = rows.filter(({ index }) => index >= start && index < end).map(({ entry }) => entry.id);
  if (held.length === end - start) return change(entries, { ids: held });
  queryIfSelectionUnchanged(
    entries,
    (reader, listing) => loadIds(reader, listing, rangeOf(entries)),
    (ids) => change(entries, { ids }),
  );
}

function toggle(entries: EntryWindow, row: ListedEntry): void {
  const { ids: before } = entries.state.getState().selection;
  const others = before.filter((id) => id !== row.entry.id);
  const unordered = others.length < before.length ? others : [...before, row.entry.id];
  change(entries, { ids: unordered, cursor: row, pivot: row });
  queryIfSelectionUnchanged(
    entries,
    (reader, listing) => listedIds(reader, listing, unordered),
    (ids) => change(entries, { ids }),
  );
}

export function selectRow(entries: EntryWindow, row: ListedEntry, mode: SelectMode): void {
  if (mode === 'extend') extendTo(entries, row);
  else if (mode === 'toggle') toggle(entries, row);
  else change(entries, mode === 'only' ? { ids: [row.entry.id], cursor: row, pivot: row } : { cursor: row });
}

export function selectIndex(entries: EntryWindow, index: number, mode: SelectMode): void {
  const held = rowAt(entries.state.getState().rows, index);
  if (held) return selectRow(entries, held, mode);
  queryIfSelectionUnchanged(
    entries,
    (reader, listing) => loadRows(reader, listing, { start: index, end: index + 1 }),
    ([row]) => row && selectRow(entries, row, mode),
  );
}

export function selectAll(entries: EntryWindow): void {
  queryIfSelectionUnchanged(
    entries,
    (reader, listing) => loadIds(reader, listing, { start: 0, end: listing.total }),
    (ids) => change(entries, { ids }),
  );
}

export const selectNone = (entries: EntryWindow): void => change(entries, { ids: [] });
