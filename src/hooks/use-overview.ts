import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/context/app';
import type { Tracker } from '@/lib/catalog';
import type { Overview } from '@/lib/trackers/overview';
import { everyOverview, overviewQuery, type Overviews } from '@/queries/overview';

import { useCalendar } from './use-calendar';
import { useCatalog } from './use-catalog';
import { useLiveQuery, type Live } from './use-live-query';

type Loading<Data> = Omit<Live<Data>, 'last'>;

/** One tracker's overview. A change to another tracker doesn't render its caller again. */
export function useOverview(tracker: Tracker): Overview | undefined {
  const { last } = useLiveQuery(overviewQuery(tracker, useCalendar()));
  return last?.args.id === tracker.id ? last.data : undefined;
}

function useEveryOverview<Data>(select: (byId: Overviews['byId']) => Data | undefined): Loading<Data> {
  const { state, follow, retry } = everyOverview(useApp());
  const { trackers } = useCatalog();
  const calendar = useCalendar();
  useLayoutEffect(() => follow(trackers, calendar), [follow, trackers, calendar]);
  return { data: useStore(state, ({ byId }) => select(byId)), error: useStore(state, ({ error }) => error), retry };
}

export const useOverviews = (): Loading<ReadonlyMap<string, Overview>> => useEveryOverview((byId) => byId);

/** The loading and error states of a list whose rows each call `useOverview`. */
export const useOverviewsLoaded = (): Loading<true> => useEveryOverview((byId) => byId && true);
