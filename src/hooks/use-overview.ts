import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useApp, type App } from '@/context/app';
import type { Store } from '@/db/store';
import { watchTime } from '@/lib/time/watch';
import type { Overview } from '@/lib/trackers/overview';
import { OverviewFeed } from '@/queries/overview-feed';

import { useCalendar } from './use-calendar';
import type { Live } from './use-live';

type Answer<Data> = Pick<Live<Data>, 'data' | 'error' | 'retry'>;

const feeds = new WeakMap<Store, OverviewFeed>();

function feedOf({ store, services }: App): OverviewFeed {
  const running = feeds.get(store);
  if (running) return running;
  const feed = new OverviewFeed(store);
  feeds.set(store, feed);
  watchTime(services, feed.keepTime);
  return feed;
}

function useFeed<Data>(select: (overviews: ReadonlyMap<string, Overview>) => Data | undefined): Answer<Data> {
  const feed = feedOf(useApp());
  const calendar = useCalendar();
  useEffect(() => feed.setCalendar(calendar), [feed, calendar]);
  const data = useStore(feed.state, (state) => state.data && select(state.data));
  const error = useStore(feed.state, (state) => state.error);
  return { data, error, retry: feed.refresh };
}

/** One tracker's overview. A change to another tracker doesn't render its caller again. */
export const useOverview = (trackerId: string): Overview | undefined =>
  useFeed((overviews) => overviews.get(trackerId)).data;

export const useOverviews = (): Answer<ReadonlyMap<string, Overview>> => useFeed((overviews) => overviews);

/** The loading and error states of a list whose rows each call `useOverview`. */
export const useOverviewsLoaded = (): Answer<true> => useFeed(() => true);
