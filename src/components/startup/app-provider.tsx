import { useCallback, useLayoutEffect, useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { ThemeProvider } from '@/components/theme/theme-provider';
import { AppContext, CalendarContext, CatalogContext, type App } from '@/context/app';
import { useLocale } from '@/context/language';
import { useLocked } from '@/context/lock';
import { SHOW_HIDDEN, usePreference } from '@/context/preferences';
import type { Store } from '@/db/store';
import type { Catalog } from '@/lib/catalog';
import { concealHidden } from '@/lib/catalog/concealment';
import { RESIDENT_TYPES } from '@/lib/records';
import type { Translate } from '@/lib/text/problem';
import { calendarNow } from '@/lib/time/calendar';
import { watchTime } from '@/lib/time/watch';
import type { Clock } from '@/platform/clock/types';
import { everyOverview } from '@/queries/overview';

import { Translated } from './translated';

// Firings and timers are left out, because otherwise each automation or pause would redraw every screen.
const DRAWN_TYPES = RESIDENT_TYPES.filter((type) => type !== 'firing' && type !== 'timer');
const onShow = new WeakMap<Store, Catalog>();

function catalogToShow(store: Store): Catalog {
  const before = onShow.get(store);
  if (before && DRAWN_TYPES.every((type) => before.records[type] === store.catalog.records[type])) return before;
  onShow.set(store, store.catalog);
  return store.catalog;
}

function useConcealed(catalog: Catalog): Catalog {
  const { t } = useTranslation();
  const showHidden = usePreference(SHOW_HIDDEN);
  const locked = useLocked('hidden');
  const { trackers, deletedTrackers, trackerById, pairs } = catalog;
  const lists = useMemo(
    () =>
      showHidden ? null : concealHidden({ trackers, deletedTrackers, trackerById, pairs }, t as Translate, locked),
    [showHidden, locked, trackers, deletedTrackers, trackerById, pairs, t],
  );
  return useMemo(() => (lists ? { ...catalog, ...lists } : catalog), [catalog, lists]);
}

/** Subscribes to the store and the clock once, so that a screen's hundreds of components don't each have to. */
function Current({ app, children }: { app: App; children: ReactNode }): ReactNode {
  const { store, services } = app;
  const catalog = useConcealed(useSyncExternalStore(store.subscribe, () => catalogToShow(store)));
  const locale = useLocale();
  const eachMinute = useCallback((check: () => void) => watchTime(services, check), [services]);
  const currentCalendar = useShallow((clock: Clock) => calendarNow(catalog, clock, locale));
  const calendar = useSyncExternalStore(eachMinute, () => currentCalendar(services.clock));
  useLayoutEffect(() => everyOverview(app).follow(calendar), [app, calendar]);
  return (
    <CatalogContext value={catalog}>
      <CalendarContext value={calendar}>{children}</CalendarContext>
    </CatalogContext>
  );
}

/** Provides the theme and translations even without an app, so that a failure to open the database can be shown. */
export function AppProvider({ app, children }: { app: App | null; children: ReactNode }): ReactNode {
  const dressed = (
    <ThemeProvider>
      <Translated>{children}</Translated>
    </ThemeProvider>
  );
  return <AppContext value={app}>{app ? <Current app={app}>{dressed}</Current> : dressed}</AppContext>;
}
