import { QueryObserver } from '@tanstack/react-query';
import { min } from 'd3-array';
import { dequal } from 'dequal';
import { createStore } from 'zustand/vanilla';

import { perApp } from '@/context/app';
import type { Reader } from '@/db/reader';
import { loadOverviews } from '@/db/repos/overview';
import type { Tracker } from '@/lib/catalog';
import type { Problem } from '@/lib/text/problem';
import type { Calendar } from '@/lib/time/periods';
import type { Overview } from '@/lib/trackers/overview';

import { queryCache } from './cache';
import type { Query } from './define';

/** By tracker id. */
export type OverviewsById = ReadonlyMap<string, Overview>;

export interface Overviews {
  /** Undefined until they have first loaded, and the last answer while they reload. */
  byId?: OverviewsById;
  error?: Problem;
}

const expiryOf = ({ headline }: Overview): number => headline?.expiresAt ?? Infinity;

/** Every tracker's overview, as one query that reads again only the trackers that a commit has touched. */
const overviewsQueryOf = perApp((app) => {
  const known = new Map<string, { tracker: Tracker; calendar: Calendar; overview: Overview; isStale: boolean }>();
  queryCache(app).changes.subscribe((isAffected) => {
    for (const one of known.values()) one.isStale ||= isAffected({ trackers: [one.tracker] });
  });

  async function load(reader: Reader, calendar: Calendar): Promise<OverviewsById> {
    const { trackers } = reader.catalog;
    const stale = trackers.filter(({ id }) => {
      const last = known.get(id);
      return !last || last.isStale || !dequal(last.calendar, calendar) || expiryOf(last.overview) <= reader.clock.now();
    });
    const loaded = stale.length > 0 ? await loadOverviews(reader, stale, calendar) : [];
    stale.forEach((tracker, index) => {
      const earlier = known.get(tracker.id)?.overview;
      const overview = earlier && dequal(earlier, loaded[index]) ? earlier : loaded[index];
      known.set(tracker.id, { tracker, calendar, overview, isStale: false });
    });
    return new Map(trackers.map(({ id }) => [id, known.get(id)!.overview]));
  }

  return (calendar: Calendar): Query<OverviewsById, Calendar> => ({
    key: ['overviews', calendar],
    args: calendar,
    reads: { trackers: 'all' },
    load: (reader) => load(reader, calendar),
    expiresAt: (byId) => min(byId.values(), expiryOf) ?? Infinity,
  });
});

/** One observer serves all the screens through a store, which is cheaper for each of a list's rows to listen to. */
export const everyOverview = perApp((app) => {
  const cache = queryCache(app);
  const query = overviewsQueryOf(app);
  const state = createStore<Overviews>(() => ({}));
  let stop = (): void => undefined;
  let followed: Calendar | undefined;

  return {
    state,
    query,
    follow(calendar: Calendar): void {
      if (dequal(followed, calendar)) return;
      followed = calendar;
      stop();
      const observer = new QueryObserver(cache.client, cache.optionsFor(query(calendar)));
      const show = (): void => {
        const { data, error } = observer.getCurrentResult();
        const [earlier, now] = [
          state.getState(),
          { byId: data?.data ?? state.getState().byId, error: error ?? undefined },
        ];
        if (now.byId !== earlier.byId || now.error !== earlier.error) state.setState(now);
      };
      stop = observer.subscribe(show);
      show();
    },
    retry: (): void => void cache.client.refetchQueries({ queryKey: ['overviews'] }),
  };
});
