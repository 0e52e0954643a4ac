import type { Reader } from '@/db/reader';
import { listedIds, loadIds, loadRows, type ListedEntry, type Listing } from '@/db/repos/entries';

import { rowAt, type EntryWindow } from './entry-window';
import type { Selection } from './selection';

/** Select that row alone, add or remove it, select from the pivot to it, or move the cursor and nothing else. */
export type SelectMode = 'only' | 'toggle' | 'extend' | 'visit';

function change({ state }: EntryWindow, patch: Partial<Selection>): void {
  state.setState(({ selection }) => ({ selection: { ...selection, ...patch } }));
}

/** For what the rows in memory can't answer. The answer is dropped if the user has selected something else by then. */
function afterReading<Answer>(
  entries: EntryWindow,
  load: (reader: Reader, listing: Listing) => Promise<Answer>,
  apply: (answer: Answer) => void,
): void {
  const { selection } = entries.state.getState();
  const isCurrent = (): boolean => entries.state.getState().selection === selection;
  entries.read(async (reader) => {
    const { listing } = entries.state.getState();
    if (!listing?.total || !isCurrent()) return;
    const answer = await load(reader, listing);
    if (isCurrent()) apply(answer);
  });
}

function extendTo(entries: EntryWindow, cursor: ListedEntry): void {
  const { rows, selection } = entries.state.getState();
  const pivot = selection.pivot ?? cursor;
  const span = { start: Math.min(pivot.index, cursor.index), end: Math.max(pivot.index, cursor.index) + 1 };
  const held = rows.filter(({ index }) => index >= span.start && index < span.end).map(({ entry }) => entry.id);
  change(entries, { ids: held, cursor, pivot });
  if (held.length === span.end - span.start) return;
  afterReading(
    entries,
    (reader, listing) => loadIds(reader, listing, span),
    (ids) => change(entries, { ids }),
  );
}

function toggle(entries: EntryWindow, row: ListedEntry): void {
  const { ids: before } = entries.state.getState().selection;
  const others = before.filter((id) => id !== row.entry.id);
  const unordered = others.length < before.length ? others : [...before, row.entry.id];
  change(entries, { ids: unordered, cursor: row, pivot: row });
  afterReading(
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
  afterReading(
    entries,
    (reader, listing) => loadRows(reader, listing, { start: index, end: index + 1 }),
    ([row]) => row && selectRow(entries, row, mode),
  );
}

export function selectAll(entries: EntryWindow): void {
  afterReading(
    entries,
    (reader, listing) => loadIds(reader, listing, { start: 0, end: listing.total }),
    (ids) => change(entries, { ids }),
  );
}

export const selectNone = (entries: EntryWindow): void => change(entries, { ids: [] });
