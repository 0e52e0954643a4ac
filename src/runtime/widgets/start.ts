import { glyph } from '@/constants/icons';
import { perApp } from '@/context/app';
import { translate, useLocale } from '@/context/language';
import { HIDE_VALUES_OUTSIDE } from '@/context/lock';
import { asProblem, notifyFailure } from '@/context/notices';
import { readPreference, watchPreference } from '@/context/preferences';
import { oneAtATime } from '@/lib/async/one-at-a-time';
import { watchTime } from '@/lib/time/watch';
import type { Services } from '@/platform/types';
import { watchFutureEntries } from '@/runtime/future-entries';
import { openApp } from '@/runtime/open-app';
import { refusals, startPostLogWork } from '@/runtime/outside-logs';
import { syncBriefly } from '@/runtime/sync';

import { drainInbox } from './inbox';
import type { WidgetLocale } from './load-snapshot';
import { startPublisher } from './publisher';

const currentLocale = (): WidgetLocale => ({
  t: translate,
  locale: useLocale.getState(),
  glyph,
  hidesValues: readPreference(HIDE_VALUES_OUTSIDE),
});

const startExchange = perApp((app): (() => Promise<void>) => {
  const { store, services } = app;
  const surfaces = services.surfaces!;
  const publisher = startPublisher(store, surfaces, currentLocale, asProblem);
  watchFutureEntries(app);
  const followed = startPostLogWork(app);
  let sent: Promise<unknown> | undefined;
  const drain = oneAtATime(async () => {
    const receipts = await drainInbox(store, surfaces.inbox);
    if (receipts.some(({ status }) => status === 'refused')) refusals(app).emit();
    if (receipts.some(({ status }) => status === 'logged')) sent = syncBriefly(app);
  });

  const exchange = (): Promise<void> =>
    surfaces.stayAwake(async () => {
      await drain().catch(notifyFailure);
      await publisher.publish();
      // Auto-capture or an automation may add a place or another entry, so publish again afterwards.
      await Promise.all([followed(), sent]);
      await publisher.publish();
    });

  services.lifecycle.onResume(() => void exchange().catch(asProblem));
  watchTime(services, () => void publisher.catchUp().catch(asProblem));
  useLocale.subscribe(() => void publisher.catchUp().catch(asProblem));
  watchPreference(HIDE_VALUES_OUTSIDE, () => void publisher.catchUp().catch(asProblem));
  return exchange;
});

/** Processes the inbox and publishes the snapshot. After the first call, both continue automatically. */
export async function exchangeWithSurfaces(services: Services): Promise<void> {
  if (services.surfaces) await startExchange(await openApp(services))();
}
