import { openApp, type App } from '@/context/app';
import { translate, useLocale } from '@/context/language';
import { asProblem, notifyFailure } from '@/context/notices';
import { watchTime } from '@/context/passing-time';
import type { Surfaces } from '@/platform/surfaces/types';
import type { Services } from '@/platform/types';

import { syncBriefly } from './automations/running';
import { glyph } from './glyph';
import { drainInbox } from './inbox';
import type { WidgetLocale } from './load-snapshot';
import { oneAtATime } from './one-at-a-time';
import { startPublisher } from './publisher';
import { followLogs, refusals } from './receive';

const currentLocale = (): WidgetLocale => ({ t: translate, locale: useLocale.getState(), glyph });

function start(app: App, surfaces: Surfaces): () => Promise<void> {
  const { store, services } = app;
  const publisher = startPublisher(store, surfaces, currentLocale, asProblem);
  const followed = followLogs(app);
  let sent: Promise<unknown> | undefined;
  const drain = oneAtATime(async () => {
    const receipts = await drainInbox(store, surfaces.inbox);
    if (receipts.some(({ status }) => status === 'refused')) refusals.emit();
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
}

let exchange: (() => Promise<void>) | undefined;

/** Takes in what waits in the inbox and publishes the snapshot. From the first call on, both go on by themselves. */
export async function exchangeWithSurfaces(services: Services): Promise<void> {
  if (!services.surfaces) return;
  const app = await openApp(services);
  exchange ??= start(app, services.surfaces);
  await exchange();
}
