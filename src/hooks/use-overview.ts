import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';

import { useApp } from '@/context/app';
import type { Tracker } from '@/lib/catalog';
import type { Problem } from '@/lib/text/problem';
import type { Overview } from '@/lib/trackers/overview';
import { queryCache, type Answer } from '@/queries/cache';
import { overviewQuery } from '@/queries/overview';

import { useCalendar } from './use-calendar';
import { useCatalog } from './use-catalog';
import { useLiveQuery, type Live } from './use-live-query';

type Loading<Data> = Omit<Live<Data>, 'last'>;
type Results = UseQueryResult<Answer<Overview, Tracker>, Problem>[];

/** One tracker's overview. A change to another tracker doesn't render its caller again. */
export function useOverview(tracker: Tracker): Overview | undefined {
  const { last } = useLiveQuery(overviewQuery(tracker, useCalendar()));
  return last?.args.id === tracker.id ? last.data : undefined;
}

/** Runs `select` once all overviews have loaded, and keeps the last result while any of them reloads. */
function useEveryOverview<Data>(select: (results: Results) => Data): Loading<Data> {
  const cache = queryCache(useApp());
  const calendar = useCalendar();
  const queries = useCatalog().trackers.map((tracker) => cache.optionsFor(overviewQuery(tracker, calendar)));
  const combine = (results: Results): Omit<Loading<Data>, 'retry'> => ({
    data: results.every(({ data }) => data) ? select(results) : undefined,
    error: results.find(({ error }) => error)?.error ?? undefined,
  });
  const { data, error } = useQueries({ queries, combine }, cache.client);
  const [last, setLast] = useState(data);
  if (data && !shallow(data, last)) setLast(data);
  return { data: last, error, retry: () => void cache.client.refetchQueries({ queryKey: ['overview'] }) };
}

const byTrackerId = (results: Results): ReadonlyMap<string, Overview> =>
  new Map(results.map(({ data }) => [data!.args.id, data!.data]));
const areIn = (): true => true;

export const useOverviews = (): Loading<ReadonlyMap<string, Overview>> => useEveryOverview(byTrackerId);

/** The loading and error states of a list whose rows each call `useOverview`. */
export const useOverviewsLoaded = (): Loading<true> => useEveryOverview(areIn);
