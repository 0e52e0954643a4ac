import { bytesToHex } from '@noble/hashes/utils.js';

import type { App } from '@/context/app';
import { formatContextOf, say, translate } from '@/context/language';
import { readPreference, setPreference, type Preference } from '@/context/preferences';
import { confirmed } from '@/context/questions';
import { planLogLink } from '@/lib/incoming/log-link';
import { planSetLink, type SetLinkPlan } from '@/lib/incoming/set-link';
import type { Message } from '@/lib/text/problem';
import type { Crypto } from '@/platform/crypto/types';

import { confirmEntry } from './confirm-entry';
import { logUnlessTicked } from './one-tap';
import { startPrefilledCheckin } from './open-checkin';
import { openPrefilledLog } from './open-log';
import { logSetNow } from './sets';

const SECRET_BYTES = 16;

/** Null until the user makes one, and no link logs by itself until then. */
export const LINK_SECRET: Preference<string | null> = { name: 'linkSecret', initial: null };

export const makeLinkSecret = (crypto: Crypto): void =>
  setPreference(LINK_SECRET, bytesToHex(crypto.randomBytes(SECRET_BYTES)));

function goesOnDespite(problem: Message): Promise<boolean> {
  return confirmed({
    title: translate('incoming.problem.notLogged'),
    message: say(problem),
    label: translate('incoming.problem.review'),
  });
}

async function followSetLink(app: App, { checkin, set, inputs, note, problem }: SetLinkPlan): Promise<void> {
  if (set && (await logSetNow(app, set, 'voice'))) return;
  if (!problem || (await goesOnDespite(problem))) startPrefilledCheckin(checkin.id, { inputs, note, origin: 'voice' });
}

export async function followLogLink(app: App, query: string): Promise<void> {
  const format = formatContextOf(app.store.catalog);
  const { entry, prefill, problem } = planLogLink(query, readPreference(LINK_SECRET), format);
  const forSet = planSetLink(query, readPreference(LINK_SECRET), format, prefill.trackerId !== undefined);
  if (forSet) return followSetLink(app, forSet);
  if (entry && (await confirmEntry(app, entry)) && (await logUnlessTicked(app, entry))) return;
  if (!problem || (await goesOnDespite(problem))) openPrefilledLog(prefill);
}
