import { useStore } from 'zustand';

import { useApp } from '@/context/app';
import type { Tracker } from '@/lib/catalog';
import type { Overview } from '@/lib/trackers/overview';
import { everyOverview, type OverviewsById } from '@/queries/overview';

import type { Live } from './use-live-query';

type Loading<Data> = Omit<Live<Data>, 'last'>;

/** One tracker's overview. A change to another tracker doesn't render its caller again. */
export const useOverview = ({ id }: Tracker): Overview | undefined =>
  useStore(everyOverview(useApp()).state, ({ byId }) => byId?.get(id));

function useEveryOverview<Data>(select: (byId: OverviewsById) => Data): Loading<Data> {
  const { state, retry } = everyOverview(useApp());
  const data = useStore(state, ({ byId }) => byId && select(byId));
  return { data, error: useStore(state, ({ error }) => error), retry };
}

export const useOverviews = (): Loading<OverviewsById> => useEveryOverview((byId) => byId);

/** The loading and error states of a list whose rows each call `useOverview`. */
export const useOverviewsLoaded = (): Loading<true> => useEveryOverview(() => true);
