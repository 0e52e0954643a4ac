import { useNavigation } from 'expo-router';
import { useEffect, useLayoutEffect } from 'react';
import { create } from 'zustand';

import { useApp } from '@/context/app';
import { readPreference, setPreference, SHOW_HIDDEN, usePreference, type Preference } from '@/context/preferences';
import { useCatalog } from '@/hooks';
import { isConcealed } from '@/lib/catalog/concealment';
import { listOrder } from '@/lib/trackers/groups';
import { selectionAfter } from '@/lib/trackers/selection';

import { watchTrackers } from './watch-trackers';

const LAST_SELECTED: Preference<string | null> = { name: 'selectedTracker', initial: null };

// Rows subscribe to the selection here, so that a change re-renders two rows instead of the whole list.
const useHighlight = create<{ id?: string }>(() => ({}));

export const useIsSelected = (id: string): boolean => useHighlight((highlight) => highlight.id === id);

/** The tracker beside the list: the one asked for, else the one last shown, else the first. */
export function useSelection(askedId: string | undefined): string | undefined {
  const { store } = useApp();
  const catalog = useCatalog();
  const navigation = useNavigation<{ setParams(params: Record<string, string | undefined>): void }>();
  const lastId = usePreference(LAST_SELECTED);
  const listed = listOrder(catalog, usePreference(SHOW_HIDDEN));
  const allowedId = isConcealed(catalog.trackerById.get(askedId ?? '')) ? undefined : askedId;
  const wantedId = allowedId ?? (listed.find((tracker) => tracker.id === lastId) ?? listed.at(0))?.id;
  const id = wantedId && (catalog.trackerById.get(wantedId)?.id ?? wantedId);

  useLayoutEffect(() => {
    useHighlight.setState({ id });
    return () => useHighlight.setState({ id: undefined });
  }, [id]);

  useEffect(() => {
    if (id) setPreference(LAST_SELECTED, id);
    return watchTrackers(store, (change) => {
      const next = selectionAfter(id, change, readPreference(SHOW_HIDDEN));
      if (next !== id) navigation.setParams({ id: next, from: undefined, to: undefined });
    });
  }, [id, store, navigation]);

  return id;
}
