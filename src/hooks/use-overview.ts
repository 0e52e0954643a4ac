import { use, useCallback, useSyncExternalStore } from 'react';

import { useApp } from '@/context/app';
import { TabShownContext } from '@/context/current-page';
import type { Tracker } from '@/lib/catalog';
import type { Overview } from '@/lib/trackers/overview';
import { HIDDEN_TAB_DELAY_MS } from '@/queries/cache';
import { everyOverview, type Overviews, type OverviewsById } from '@/queries/overview';

import type { Live } from './use-live-query';

type Loading<Data> = Omit<Live<Data>, 'last'>;

/** A part of the overviews. As with any query, a tab that isn't on show catches up after the one that is. */
function useOverviewsPart<Part>(select: (overviews: Overviews) => Part): Part {
  const { state } = everyOverview(useApp());
  const isShown = use(TabShownContext);
  const subscribe = useCallback(
    (check: () => void) => state.subscribe(() => (isShown() ? check() : setTimeout(check, HIDDEN_TAB_DELAY_MS))),
    [state, isShown],
  );
  return useSyncExternalStore(subscribe, () => select(state.getState()));
}

/** One tracker's overview. A change to another tracker doesn't render its caller again. */
export const useOverview = ({ id }: Tracker): Overview | undefined => useOverviewsPart(({ byId }) => byId?.get(id));

function useEveryOverview<Data>(select: (byId: OverviewsById) => Data): Loading<Data> {
  const { retry } = everyOverview(useApp());
  const data = useOverviewsPart(({ byId }) => byId && select(byId));
  return { data, error: useOverviewsPart(({ error }) => error), retry };
}

export const useOverviews = (): Loading<OverviewsById> => useEveryOverview((byId) => byId);

/** The loading and error states of a list whose rows each call `useOverview`. */
export const useOverviewsLoaded = (): Loading<true> => useEveryOverview(() => true);
