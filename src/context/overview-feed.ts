import { dequal } from 'dequal';
import { createStore } from 'zustand/vanilla';

import type { Reader } from '@/db/reader';
import { loadOverviews } from '@/db/repos/overview';
import type { Commit, Store } from '@/db/store';
import type { Tracker } from '@/lib/catalog';
import type { Overview } from '@/lib/overview';
import type { Problem } from '@/lib/problem';
import type { RecordType } from '@/lib/records';
import type { Calendar } from '@/lib/time/periods';

import { asProblem } from './notices';

export interface Overviews {
  /** By tracker id. Undefined until the first answer. */
  data: ReadonlyMap<string, Overview> | undefined;
  error: Problem | undefined;
}

const SHAPES_EVERY_READING: readonly RecordType[] = ['unit', 'relabel', 'setting'];

/** Keeps every tracker's overview current, reading again only those that a commit touched. */
export class OverviewFeed {
  readonly state = createStore<Overviews>(() => ({ data: undefined, error: undefined }));
  private calendar: Calendar | undefined;
  /** An edited tracker is a new object, so it drops out of this set by itself. */
  private current = new WeakSet<Tracker>();
  private waiting = false;

  constructor(private readonly store: Store) {
    store.subscribe((commit) => this.follow(commit));
  }

  /** Starts the feed, and reads everything again when the day or the way of grouping days changes. */
  setCalendar(calendar: Calendar): void {
    if (dequal(calendar, this.calendar)) return;
    this.calendar = calendar;
    this.current = new WeakSet();
    this.refresh();
  }

  readonly refresh = (): void => {
    if (this.waiting || !this.calendar) return;
    this.waiting = true;
    this.store
      .read((reader) => this.readStale(reader))
      .catch((error: unknown) => this.state.setState({ error: asProblem(error) }));
  };

  private follow({ types, trackerIds }: Commit): void {
    if (SHAPES_EVERY_READING.some((type) => types.has(type))) this.current = new WeakSet();
    for (const id of trackerIds) {
      const tracker = this.store.catalog.trackerById.get(id);
      if (tracker) this.current.delete(tracker);
    }
    this.refresh();
  }

  private async readStale(reader: Reader): Promise<void> {
    this.waiting = false;
    const { current } = this;
    const { trackers } = reader.catalog;
    const known = this.state.getState().data;
    if (known?.size === trackers.length && trackers.every((tracker) => current.has(tracker))) return;

    const stale = trackers.filter((tracker) => !current.has(tracker) || tracker.kind === 'calculated');
    const overviews = await loadOverviews(reader, stale, this.calendar!);
    const data = new Map<string, Overview>();
    for (const tracker of trackers) {
      const before = known?.get(tracker.id);
      const after = overviews[stale.indexOf(tracker)] ?? before;
      data.set(tracker.id, before && dequal(before, after) ? before : after);
      current.add(tracker);
    }
    this.state.setState({ data, error: undefined });
  }
}
