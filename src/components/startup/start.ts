import { ExpoRoot, Stack } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import Svg from 'react-native-svg';

import { CARD_BODIES } from '@/components/dashboard/bodies';
import { pageToResume } from '@/components/nav/current-page';
import { loadIcons } from '@/components/ui';
import { loadFont } from '@/components/ui/font';
import type { App } from '@/context/app';
import { useLocale } from '@/context/language';
import { PERIOD, readPreference, SHOW_HIDDEN } from '@/context/preferences';
import { EMPTY_CATALOG } from '@/lib/catalog';
import { chartModel } from '@/lib/charts';
import { shownCards } from '@/lib/dashboard/cards';
import { calendarNow } from '@/lib/time/calendar';
import type { Services } from '@/platform/types';
import { queryCache } from '@/queries/cache';
import { overviewQuery } from '@/queries/overview';
import { loadWords, openApp } from '@/runtime/open-app';

import { loadParts } from './deferred';

/** The browser's SQLite worker needs the main thread while it starts, and then not for a good while. */
const WORKER_START_MS = 20;

const startsOnDashboard = (): boolean => (pageToResume() ?? '/') === '/';

/** A module runs when it is first named. These are the first screen's slowest, and SQLite is still opening. */
const runSlowModules = (): unknown[] => [EMPTY_CATALOG, ExpoRoot, Stack, Tabs, Svg, chartModel];

function prefetchFirstScreen(app: App): void {
  const { catalog, clock } = app.store;
  const calendar = calendarNow(catalog, clock, useLocale.getState());
  const page = { catalog, calendar, period: readPreference(PERIOD) };
  const cards = startsOnDashboard() ? shownCards(catalog, readPreference(SHOW_HIDDEN)) : [];
  void queryCache(app).prefetch([
    ...cards.flatMap((card) => CARD_BODIES[card.variant].query(card, page) ?? []),
    ...catalog.trackers.map((tracker) => overviewQuery(tracker, calendar)),
  ]);
}

async function prepareToDraw(services: Services): Promise<void> {
  await Promise.allSettled([loadWords(services), loadFont(), loadIcons()]);
  if (!startsOnDashboard()) loadParts();
  setTimeout(runSlowModules, WORKER_START_MS);
}

/** Opens the app, and meanwhile loads everything that its first screen will need. */
export async function start(services: Services): Promise<App> {
  await services.database.reserve?.();
  const [app] = await Promise.all([openApp(services), prepareToDraw(services)]);
  prefetchFirstScreen(app);
  return app;
}
