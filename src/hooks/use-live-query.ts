import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { use } from 'react';

import { useApp } from '@/context/app';
import { TabShownContext } from '@/context/current-page';
import type { Problem } from '@/lib/text/problem';
import { queryCache, type Answer } from '@/queries/cache';
import type { Query } from '@/queries/define';

export interface Live<Data, Args = unknown> {
  /** The answer for the present arguments, or undefined until there is one. */
  data: Data | undefined;
  /** The last answer with the arguments it was for, to keep on screen while the next one loads. */
  last: Answer<Data, Args> | undefined;
  error: Problem | undefined;
  retry(): void;
}

/** A query's answer, now and after each commit that changes what it reads, local or synced. */
export function useLiveQuery<Data, Args>(query: Query<Data, Args>): Live<Data, Args> {
  const cache = queryCache(useApp());
  const options = { ...cache.optionsFor(query, use(TabShownContext)), placeholderData: keepPreviousData };
  const { data: last, isPlaceholderData, error, refetch } = useQuery(options, cache.client);
  return {
    data: isPlaceholderData ? undefined : last?.data,
    last,
    error: error ?? undefined,
    retry: () => void refetch(),
  };
}
