import { createHash, randomInt } from 'node:crypto';

import { runChains } from '@/actions/automations/fire';
import type { Driver } from '@/db/driver';
import { Store } from '@/db/store';
import { Transaction } from '@/db/transaction';
import { createEmitter } from '@/lib/async/emitter';
import { idMaker } from '@/lib/records/ids';
import { localeFor } from '@/lib/text/locale';
import type { Clock } from '@/platform/clock/types';
import type { Crypto } from '@/platform/crypto/types';

import { nodeCipher } from '../fakes/cipher';
import { FakeClock } from '../fakes/clock';
import { sqliteDriver } from './sqlite-driver';

// Device ids break ties, so a unit test gets the same ones every run. Other tools need ids that no test will share.
let draws = process.env.VITEST ? 0 : randomInt(2 ** 32, 2 ** 48);
const randomBytes = (outputLength: number) => createHash('shake128', { outputLength }).update(`${draws++}`).digest();

export const nodeCrypto: Crypto = {
  randomBytes,
  sha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
  cipher: nodeCipher,
};

export function openStore({
  clock = new FakeClock() as Clock,
  driver = sqliteDriver() as Driver,
  locale = 'en-US',
} = {}) {
  const resolved = localeFor(locale);
  const newId = idMaker(clock.now, randomBytes);
  const context = { clock, randomHex: (length: number) => newId().slice(-length), locale: () => resolved };
  return Store.open(driver, context, async () => ({ Transaction, newId, followLogged: runChains }));
}

/** Commits one action and gives its result. */
export async function act<Args extends unknown[], Result>(
  store: Store,
  action: (tx: Transaction, ...args: Args) => Promise<Result>,
  ...args: Args
) {
  return (await store.write((tx) => action(tx, ...args))).result;
}

/** An app with a store and a clock, and no device around them. */
export function appWith(store: Store): any {
  const resumes = createEmitter<void>();
  const services = { clock: store.clock, lifecycle: { onResume: resumes.subscribe } };
  return { store, services, parts: new Map(), resume: resumes.emit };
}
