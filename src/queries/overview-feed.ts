import { dequal } from 'dequal';
import { createStore } from 'zustand/vanilla';

import { asProblem } from '@/context/notices';
import type { Reader } from '@/db/reader';
import { loadOverviews } from '@/db/repos/overview';
import type { Store } from '@/db/store';
import type { Tracker } from '@/lib/catalog';
import { readsEntriesOf } from '@/lib/formulas/calculation';
import type { RecordType } from '@/lib/records';
import type { Problem } from '@/lib/text/problem';
import type { Calendar } from '@/lib/time/periods';
import type { Overview } from '@/lib/trackers/overview';

import { readTogether, watchChanges, type Changed } from './live-reads';
import { answerAhead } from './read-ahead';

export interface Overviews {
  /** By tracker id. Undefined until the first answer. */
  data: ReadonlyMap<string, Overview> | undefined;
  error: Problem | undefined;
}

const SHAPES_EVERY_READING: readonly RecordType[] = ['unit', 'relabel', 'setting'];
const SHAPES_FORMULAS: readonly RecordType[] = ['tracker', 'connectedTracker', 'merge'];

/** Keeps every tracker's overview current, reading again only those that a commit touched. */
export class OverviewFeed {
  readonly state = createStore<Overviews>(() => ({ data: undefined, error: undefined }));
  private calendar: Calendar | undefined;
  /** An edited tracker is a new object, so it drops out of this set by itself. */
  private current = new WeakSet<Tracker>();
  private known: Overviews['data'];
  private waiting = false;

  constructor(private readonly store: Store) {
    watchChanges(store, (changed) => this.follow(changed));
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
    readTogether(this.store, async (reader) => {
      const error = await this.readStale(reader).then(() => undefined, asProblem);
      await reader.together();
      const shown = this.state.getState();
      if (this.known !== shown.data || error !== shown.error) this.state.setState({ data: this.known, error });
    });
  };

  /** Reads again the formulas whose count of days has gone up. */
  readonly keepTime = (): void => {
    const { data } = this.state.getState();
    const now = this.store.clock.now();
    const expired = this.store.catalog.trackers.filter(
      ({ id }) => (data?.get(id)?.headline?.expiresAt ?? Infinity) <= now,
    );
    for (const tracker of expired) this.current.delete(tracker);
    if (expired.length > 0) this.refresh();
  };

  private follow({ types, trackerIds }: Changed): void {
    if (SHAPES_EVERY_READING.some((type) => types.has(type))) this.current = new WeakSet();
    const { catalog } = this.store;
    const reshaped = SHAPES_FORMULAS.some((type) => types.has(type));
    for (const tracker of catalog.trackers) {
      if ((reshaped && tracker.kind === 'calculated') || readsEntriesOf(catalog, tracker, trackerIds))
        this.current.delete(tracker);
    }
    this.refresh();
  }

  private async readStale(reader: Reader): Promise<void> {
    this.waiting = false;
    const { current } = this;
    const { trackers } = reader.catalog;
    const { known } = this;
    if (known?.size === trackers.length && trackers.every((tracker) => current.has(tracker))) return;

    const stale = trackers.filter((tracker) => !current.has(tracker));
    const overviews =
      answerAhead(loadOverviews, [stale, this.calendar!]) ?? (await loadOverviews(reader, stale, this.calendar!));
    const data = new Map<string, Overview>();
    for (const tracker of trackers) {
      const before = known?.get(tracker.id);
      const after = overviews[stale.indexOf(tracker)] ?? before;
      data.set(tracker.id, before && dequal(before, after) ? before : after);
      current.add(tracker);
    }
    this.known = data;
  }
}
