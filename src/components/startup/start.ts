import { ExpoRoot } from 'expo-router';

import { loadDashboard } from '@/components/dashboard/bundle';
import { pageToResume } from '@/components/nav/current-page';
import { prefetchDetail } from '@/components/trackers/prefetch-detail';
import { loadIcons } from '@/components/ui';
import { loadFont } from '@/components/ui/font';
import type { App } from '@/context/app';
import { useLocale } from '@/context/language';
import { calendarNow } from '@/lib/time/calendar';
import type { Services } from '@/platform/types';
import { queryCache } from '@/queries/cache';
import { everyOverview } from '@/queries/overview';
import { startLock } from '@/runtime/lock';
import { loadWords, openToRead } from '@/runtime/open-to-read';

import { loadParts } from './deferred';

const DASHBOARD = /^\/($|\?)/;
const TRACKERS = /^\/trackers\b/;
const TRACKER_SHOWN = /^\/trackers(?:\/|\?id=)([\w-]+)/;

const firstPage = (): string => pageToResume() ?? '/';
const startsOnDashboard = (): boolean => DASHBOARD.test(firstPage());

async function prefetchFirstScreen(app: App): Promise<void> {
  const { catalog, clock } = app.store;
  const calendar = calendarNow(catalog, clock, useLocale.getState());
  // Nothing may be awaited between the queries below, or they would run one after another.
  const dashboard = startsOnDashboard() && (await loadDashboard());
  if (dashboard) void queryCache(app).prefetch(dashboard.firstQueries(catalog, calendar));
  const tracker = catalog.trackerById.get(TRACKER_SHOWN.exec(firstPage())?.[1] ?? '');
  if (tracker) prefetchDetail(app, tracker);
  everyOverview(app).follow(calendar);
}

async function prepareToDraw(services: Services): Promise<void> {
  await Promise.allSettled([loadWords(services), loadFont(), loadIcons(), startsOnDashboard() && loadDashboard()]);
  // A module runs when it is first used. The router's are slow, and the thread is idle until SQLite has started.
  void ExpoRoot;
  if (![DASHBOARD, TRACKERS].some((page) => page.test(firstPage()))) void Promise.allSettled([loadParts()]);
}

/** Opens the app, and meanwhile loads everything that its first screen will need. */
export async function start(services: Services): Promise<App> {
  const opening = openToRead(services, async () => (await loadParts()).writePathOf(services));
  const [app] = await Promise.all([opening, prepareToDraw(services)]);
  startLock(app);
  await prefetchFirstScreen(app);
  return app;
}
