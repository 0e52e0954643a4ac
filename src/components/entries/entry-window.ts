import { dequal } from 'dequal';
import { createStore } from 'zustand/vanilla';

import type { Reader } from '@/db/reader';
import {
  countBefore,
  loadRows,
  openListing,
  type EntryView,
  type FirstRows,
  type ListedEntry,
  type Listing,
} from '@/db/repos/entries';
import type { RowSpan } from '@/lib/geometry/rows';
import { clamp } from '@/lib/numbers/clamp';
import type { QueryReader } from '@/queries/define';

import { followSelection, NO_SELECTION, type Selection } from './selection';

/** A row moved from index `from` to `to`. Scrolling by the difference keeps it still on screen. */
interface ScrollAnchor {
  earlier: Listing;
  from: number;
  to: number;
}

interface WindowState {
  listing?: Listing;
  /** A run of rows around the visible ones. */
  rows: readonly ListedEntry[];
  visible: RowSpan;
  selection: Selection;
  anchor?: ScrollAnchor;
}

const FIRST_SCREEN: RowSpan = { start: 0, end: 8 };

/** Rows loaded on each side of the visible ones. Only date order has an index, so the others use larger pages. */
const marginOf = ({ sort }: Listing): number => (sort.column === 'date' ? 60 : 250);

/** The margin loaded at first. The full margin loads once scrolling begins. */
const MARGIN_AT_REST = 16;

const widened = ({ start, end }: RowSpan, margin: number, total: number): RowSpan => ({
  start: clamp(start - margin, 0, total),
  end: clamp(end + margin, 0, total),
});

export const rowAt = (rows: readonly ListedEntry[], index: number): ListedEntry | undefined =>
  rows[index - (rows[0]?.index ?? 0)];

/** Reuses unchanged objects, so that their rows don't re-render. */
function reuseUnchangedRows(held: readonly ListedEntry[], rows: ListedEntry[]): ListedEntry[] {
  const known = new Map(held.map(({ entry, extras }) => [entry.id, { entry, extras }]));
  return rows.map((row) => {
    const { entry, extras } = row;
    return dequal(known.get(entry.id), { entry, extras }) ? { ...row, ...known.get(entry.id) } : row;
  });
}

const sameOrder = (a: EntryView, b: EntryView): boolean =>
  dequal([a.tracker.id, a.range, a.sort], [b.tracker.id, b.range, b.sort]);

/** The loaded part of an entry list. It follows scrolling, and keeps its position when the data changes. */
export class EntryWindow {
  readonly state = createStore<WindowState>(() => ({
    rows: [],
    visible: FIRST_SCREEN,
    selection: NO_SELECTION,
  }));
  private slideIsWaiting = false;
  private wanted: EntryView | undefined;

  /** `read` adds the work to the store's queue. */
  constructor(readonly read: (work: (reader: Reader) => Promise<void>) => void) {}

  scrolledTo(visible: RowSpan): void {
    const before = this.state.getState().visible;
    if (before.start === visible.start && before.end === visible.end) return;
    this.state.setState({ visible });
    // Scroll events share one pending read, so a fast drag loads only the rows where it ends.
    if (this.slideIsWaiting) return;
    this.slideIsWaiting = true;
    this.read((reader) => {
      this.slideIsWaiting = false;
      return this.slide(reader);
    });
  }

  /** Says which view the page is on. Rows that were fetched ahead show at once, unless a place or selection would be lost. */
  turnTo(view: EntryView, fetched?: FirstRows): void {
    this.wanted = view;
    const { listing, visible, selection } = this.state.getState();
    const hasPlace = visible.start > 0 || selection.cursor !== undefined || selection.ids.length > 0;
    if (fetched && !hasPlace && !(listing && sameOrder(listing, view)))
      this.state.setState({ ...fetched, anchor: undefined });
  }

  /** Shows a view, or reads it again after a commit. */
  async load(reader: QueryReader, view: EntryView): Promise<void> {
    const tracker = reader.catalog.trackerById.get(view.tracker.id) ?? view.tracker;
    const listing = await openListing(reader, { ...view, tracker });
    const { listing: earlier, rows: held, visible } = this.state.getState();

    let to = 0;
    if (earlier && sameOrder(earlier, view) && visible.start > 0) {
      const top = rowAt(held, visible.start);
      to = top ? await countBefore(reader, listing, top) : visible.start;
    }
    const moved = ({ start, end }: RowSpan): RowSpan => ({
      start: Math.max(0, start + to - visible.start),
      end: end + to - visible.start,
    });
    const margin = listing.sort.column === 'date' ? MARGIN_AT_REST : marginOf(listing);
    const span = widened(moved(visible), margin, listing.total);
    const rows = reuseUnchangedRows(held, await loadRows(reader, listing, span));

    await reader.together();
    // The user may select something else while this is being read.
    let [followed, selection] = [NO_SELECTION, NO_SELECTION];
    while (earlier?.tracker.id === tracker.id && followed !== this.state.getState().selection) {
      followed = this.state.getState().selection;
      selection = await followSelection(reader, listing, rows, followed);
    }
    // Views that are asked for in quick succession are read side by side, and an earlier one may finish last.
    if (this.wanted && !sameOrder(this.wanted, view)) return;
    this.state.setState((now) => ({
      listing,
      rows,
      selection,
      visible: moved(now.visible),
      anchor: earlier && visible.start > 0 ? { earlier, from: visible.start, to } : undefined,
    }));
  }

  private async slide(reader: Reader): Promise<void> {
    const { listing, rows, visible } = this.state.getState();
    if (!listing?.total) return;
    const needed = widened(visible, marginOf(listing) / 2, listing.total);
    if (rowAt(rows, needed.start) && rowAt(rows, needed.end - 1)) return;

    const { start, end } = widened(visible, marginOf(listing), listing.total);
    const kept = rows.filter(({ index }) => index >= start && index < end);
    if (kept.length === 0) return this.state.setState({ rows: await loadRows(reader, listing, { start, end }) });
    const [first, last] = [kept[0], kept[kept.length - 1]];
    const before = await loadRows(reader, listing, { start, end: first.index }, first);
    const after = await loadRows(reader, listing, { start: last.index + 1, end }, last);
    this.state.setState({ rows: [...before, ...kept, ...after] });
  }
}
