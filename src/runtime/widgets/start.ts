import { glyph } from '@/constants/icons';
import { perApp } from '@/context/app';
import { translate, useLocale } from '@/context/language';
import { asProblem, notifyFailure } from '@/context/notices';
import { oneAtATime } from '@/lib/async/one-at-a-time';
import { watchTime } from '@/lib/time/watch';
import type { Services } from '@/platform/types';
import { openApp } from '@/runtime/open-app';
import { followLogs, refusals } from '@/runtime/outside-logs';
import { syncBriefly } from '@/runtime/sync';

import { drainInbox } from './inbox';
import type { WidgetLocale } from './load-snapshot';
import { startPublisher } from './publisher';

const currentLocale = (): WidgetLocale => ({ t: translate, locale: useLocale.getState(), glyph });

const startExchange = perApp((app): (() => Promise<void>) => {
  const { store, services } = app;
  const surfaces = services.surfaces!;
  const publisher = startPublisher(store, surfaces, currentLocale, asProblem);
  const followed = followLogs(app);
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
      // What follows a log can add its place, or another entry.
      await Promise.all([followed(), sent]);
      await publisher.publish();
    });

  services.lifecycle.onResume(() => void exchange().catch(asProblem));
  watchTime(services, () => void publisher.catchUp().catch(asProblem));
  useLocale.subscribe(() => void publisher.catchUp().catch(asProblem));
  return exchange;
});

/** Takes in what waits in the inbox and publishes the snapshot. From the first call on, both go on by themselves. */
export async function exchangeWithSurfaces(services: Services): Promise<void> {
  if (services.surfaces) await startExchange(await openApp(services))();
}
