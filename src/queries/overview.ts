import { QueriesObserver, type QueryObserverResult } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { perApp } from '@/context/app';
import { loadOverviews } from '@/db/repos/overview';
import type { Tracker } from '@/lib/catalog';
import type { Problem } from '@/lib/text/problem';
import type { Calendar } from '@/lib/time/periods';
import type { Overview } from '@/lib/trackers/overview';

import { oneOfMany } from './batch';
import { queryCache, type Answer } from './cache';
import type { Query } from './define';

const loadOverview = oneOfMany(loadOverviews);

export const overviewQuery = (tracker: Tracker, calendar: Calendar): Query<Overview, Tracker> => ({
  key: ['overview', tracker, calendar],
  args: tracker,
  reads: { trackers: [tracker] },
  load: (reader) => loadOverview(reader, tracker, calendar),
  expiresAt: ({ headline }) => headline?.expiresAt ?? Infinity,
});

export interface Overviews {
  /** By tracker id. Undefined until all have first loaded, and the last answers while any reloads. */
  byId?: ReadonlyMap<string, Overview>;
  error?: Problem;
}

/** Every tracker's overview. One observer serves all the screens, since each would take as long as there are trackers. */
export const everyOverview = perApp((app) => {
  const cache = queryCache(app);
  const observer = new QueriesObserver(cache.client, []);
  const state = createStore<Overviews>(() => ({}));
  let followed: { trackers: readonly Tracker[]; calendar: Calendar } | undefined;

  const gather = (): void => {
    const results = observer.getCurrentResult() as QueryObserverResult<Answer<Overview, Tracker>, Problem>[];
    const earlier = state.getState();
    const now = results.every(({ data }) => data) && new Map(results.map(({ data }) => [data!.args.id, data!.data]));
    const byId = now && !shallow(now, earlier.byId) ? now : earlier.byId;
    const error = results.find((result) => result.error)?.error ?? undefined;
    if (byId !== earlier.byId || error !== earlier.error) state.setState({ byId, error });
  };
  observer.subscribe(gather);

  return {
    state,
    follow(trackers: readonly Tracker[], calendar: Calendar): void {
      if (shallow(followed?.trackers, trackers) && shallow(followed?.calendar, calendar)) return;
      followed = { trackers, calendar };
      observer.setQueries(trackers.map((tracker) => cache.optionsFor(overviewQuery(tracker, calendar))) as []);
      gather();
    },
    retry: (): void => void cache.client.refetchQueries({ queryKey: ['overview'] }),
  };
});
