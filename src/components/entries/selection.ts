import type { Reader } from '@/db/reader';
import { followRow, listedIds, type ListedEntry, type Listing } from '@/db/repos/entries';

export interface Selection {
  /** In the order of the list. */
  ids: readonly string[];
  /** The row that the keyboard is on. */
  cursor?: ListedEntry;
  /** The fixed end of a range. */
  pivot?: ListedEntry;
  /** Goes up with each change that the user makes, and with no other. */
  revision: number;
}

export const NO_SELECTION: Selection = { ids: [], revision: 0 };

/** Carries the selection to a newer listing. If the cursor's entry is gone, it moves to the row that replaced it. */
export async function followSelection(
  reader: Reader,
  listing: Listing,
  loaded: readonly ListedEntry[],
  selection: Selection,
): Promise<Selection> {
  const follow = async (row: ListedEntry | undefined): Promise<ListedEntry | undefined> =>
    row && (loaded.find(({ entry }) => entry.id === row.entry.id) ?? followRow(reader, listing, row));
  const cursor = await follow(selection.cursor);
  const pivot = selection.pivot === selection.cursor ? cursor : await follow(selection.pivot);
  return { ...selection, ids: await listedIds(reader, listing, selection.ids), cursor, pivot };
}
