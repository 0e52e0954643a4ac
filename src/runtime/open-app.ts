import { runChains } from '@/actions/automations/fire';
import type { App } from '@/context/app';
import { loadLaterStrings } from '@/context/language';
import type { WritePath } from '@/db/store';
import { Transaction } from '@/db/transaction';
import { idMaker } from '@/lib/records/ids';
import type { Services } from '@/platform/types';

import { openToRead } from './open-to-read';

export const writePathOf = ({ clock, crypto }: Services): WritePath => ({
  Transaction,
  newId: idMaker(clock.now, crypto.randomBytes),
  followLogged: runChains,
});

/** Opens the app whole, for work that has no first screen to hurry for. */
export async function openApp(services: Services): Promise<App> {
  const app = await openToRead(services, async () => writePathOf(services));
  await loadLaterStrings();
  return app;
}
