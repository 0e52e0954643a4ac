import { Dimensions } from 'react-native';

import { queriesOf } from '@/components/dashboard/first-answers';
import { cardsInView } from '@/components/dashboard/use-grid';
import { pageToResume } from '@/components/nav/current-page';
import { prefetchDetail } from '@/components/trackers/prefetch-detail';
import { loadIcons } from '@/components/ui';
import { loadFont } from '@/components/ui/font';
import type { App } from '@/context/app';
import { useLocale } from '@/context/language';
import { PERIOD, readPreference, SHOW_HIDDEN } from '@/context/preferences';
import { shownCards } from '@/lib/dashboard/cards';
import { calendarNow } from '@/lib/time/calendar';
import type { Services } from '@/platform/types';
import { queryCache } from '@/queries/cache';
import { everyOverview } from '@/queries/overview';
import { startLock } from '@/runtime/lock';
import { loadWords, openApp } from '@/runtime/open-app';

import { loadParts } from './deferred';

const DASHBOARD = /^\/($|\?)/;
const TRACKERS = /^\/trackers\b/;
const TRACKER_SHOWN = /^\/trackers(?:\/|\?id=)([\w-]+)/;

const firstPage = (): string => pageToResume() ?? '/';

function prefetchFirstScreen(app: App): void {
  const { catalog, clock } = app.store;
  const calendar = calendarNow(catalog, clock, useLocale.getState());
  const page = { catalog, calendar, period: readPreference(PERIOD) };
  const cards = DASHBOARD.test(firstPage()) ? shownCards(catalog, readPreference(SHOW_HIDDEN)) : [];
  const tracker = catalog.trackerById.get(TRACKER_SHOWN.exec(firstPage())?.[1] ?? '');
  if (tracker) prefetchDetail(app, tracker);
  everyOverview(app).follow(calendar);
  void queryCache(app).prefetch(queriesOf(cardsInView(cards, Dimensions.get('window')), page));
}

async function prepareToDraw(services: Services): Promise<void> {
  await Promise.allSettled([loadWords(services), loadFont(), loadIcons()]);
  if (![DASHBOARD, TRACKERS].some((page) => page.test(firstPage()))) loadParts();
}

/** Opens the app, and meanwhile loads everything that its first screen will need. */
export async function start(services: Services): Promise<App> {
  const [app] = await Promise.all([openApp(services), prepareToDraw(services)]);
  startLock(app);
  prefetchFirstScreen(app);
  return app;
}
