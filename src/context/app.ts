import { createContext, use } from 'react';

import { runChains } from '@/actions/automations/fire';
import { Store } from '@/db/store';
import { idMaker } from '@/lib/ids';
import type { Services } from '@/platform/types';

import { setLanguage, useLocale } from './language';
import { keepPreferencesIn, LANGUAGE, readPreference } from './preferences';

/** The running app: what the entry handed in, and the open database. */
export interface App {
  services: Services;
  store: Store;
}

export const ServicesContext = createContext<Services | null>(null);
export const AppContext = createContext<App | null>(null);

export const useServices = (): Services => use(ServicesContext)!;
export const useApp = (): App => use(AppContext)!;

let loadingWords: Promise<void> | undefined;
let opening: Promise<App> | undefined;

export function loadWords({ preferences, device }: Services): Promise<void> {
  loadingWords ??= keepPreferencesIn(preferences).then(() => setLanguage(readPreference(LANGUAGE), device.locale()));
  return loadingWords;
}

async function openStore({ database, clock, crypto }: Services): Promise<Store> {
  const newId = idMaker(clock.now, crypto.randomBytes);
  return Store.open(await database.open(), { clock, newId, locale: useLocale.getState, followLogged: runChains });
}

/** Screens and background tasks share one open database. After a failure, the next call tries again. */
export function openApp(services: Services): Promise<App> {
  opening ??= (async () => {
    const [store, words] = await Promise.allSettled([openStore(services), loadWords(services)]);
    if (words.status === 'rejected') throw words.reason;
    if (store.status === 'fulfilled') return { services, store: store.value };
    opening = undefined;
    throw store.reason;
  })();
  return opening;
}
