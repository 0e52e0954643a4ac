import { runChains } from '@/actions/automations/fire';
import type { App } from '@/context/app';
import type { WritePath } from '@/db/store';
import { Transaction } from '@/db/transaction';
import type { Services } from '@/platform/types';

import { openToRead } from './open-to-read';

export const WRITE_PATH: WritePath = { Transaction, followLogged: runChains };

/** Opens the app whole, for work that has no first screen to hurry for. */
export const openApp = (services: Services): Promise<App> => openToRead(services, async () => WRITE_PATH);
