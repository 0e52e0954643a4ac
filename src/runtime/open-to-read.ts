import type { App } from '@/context/app';
import { setLanguage, useLocale } from '@/context/language';
import { keepPreferencesIn, LANGUAGE, readPreference } from '@/context/preferences';
import { Store, type WritePath } from '@/db/store';
import { toHex } from '@/lib/text/hex';
import type { Services } from '@/platform/types';

let loadingWords: Promise<void> | undefined;
let opening: Promise<App> | undefined;

export function loadWords({ preferences, device }: Services): Promise<void> {
  loadingWords ??= keepPreferencesIn(preferences).then(() => setLanguage(readPreference(LANGUAGE), device.locale()));
  return loadingWords;
}

async function openStore(
  { database, clock, crypto }: Services,
  loadWritePath: () => Promise<WritePath>,
): Promise<Store> {
  const randomHex = (length: number): string => toHex(crypto.randomBytes(length / 2));
  return Store.open(await database.open(), { clock, randomHex, locale: useLocale.getState }, loadWritePath);
}

/**
 * Opens the app with no more code or strings than its first screen needs. Screens and background tasks share one open
 * database. After a failure, the next call tries again.
 */
export function openToRead(services: Services, loadWritePath: () => Promise<WritePath>): Promise<App> {
  opening ??= (async () => {
    const [store, words] = await Promise.allSettled([openStore(services, loadWritePath), loadWords(services)]);
    if (words.status === 'rejected') throw words.reason;
    if (store.status === 'fulfilled') return { services, store: store.value, parts: new Map() };
    opening = undefined;
    // The window that has the database may change preferences before the next try, such as by turning on the lock.
    loadingWords = undefined;
    throw store.reason;
  })();
  return opening;
}
