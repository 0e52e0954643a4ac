import { useEffect, useState } from 'react';

import { SHOW_HIDDEN, usePreference } from '@/context/preferences';
import { agendaItem, agendaTrackers, type AgendaItem } from '@/lib/goals/agenda';

import { useCalendar } from './use-calendar';
import { useCatalog } from './use-catalog';
import { useOverviews } from './use-overview';
import { useStable } from './use-stable';

const SETTLE_MS = 1200;

/** Today's items, from the overviews that the app keeps anyway. Undefined until they have loaded. */
export function useTodaysAgenda(): AgendaItem[] | undefined {
  const { today } = useCalendar();
  const trackers = agendaTrackers(useCatalog(), usePreference(SHOW_HIDDEN));
  const overviews = useOverviews().data;
  return (
    overviews &&
    trackers.flatMap((tracker) => {
      const judgement = overviews.get(tracker.id)?.today;
      return judgement ? agendaItem(tracker, judgement, today) : [];
    })
  );
}

/** Keeps each item in its section until the taps have stopped, so that no other row slides under the finger. */
export function useSettledSections(items: readonly AgendaItem[]): AgendaItem[] {
  const places = useStable(
    Object.fromEntries(
      items.map(({ tracker, section, judgement }) => [tracker.id, { section, entries: judgement.entries }]),
    ),
  );
  const [settled, setSettled] = useState(places);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(places), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [places]);
  return items.map((item) => ({ ...item, section: settled[item.tracker.id]?.section ?? item.section }));
}
