import { loadEntry } from '@/db/repos/logging';
import { loadRefusedLogs, saveRefusedLogs, type RefusedLog } from '@/db/repos/refused-logs';
import type { Transaction } from '@/db/transaction';
import { lastRelabelled } from '@/lib/catalog/relabels';
import { asMeant } from '@/lib/catalog/values';
import type { Entry, NewFields } from '@/lib/records';
import type { OutsideLog } from '@/lib/surfaces/outside-log';
import { Problem } from '@/lib/text/problem';
import { momentAt } from '@/lib/time/days';

import { checkedEntry } from './entries';

export type Receipt = { status: 'logged'; entry: Entry } | { status: 'known' } | ({ status: 'refused' } & RefusedLog);

const otherRefusals = async (tx: Transaction, ids: readonly string[]): Promise<RefusedLog[]> =>
  (await loadRefusedLogs(tx)).filter(({ id }) => !ids.includes(id));

export async function keepRefusal(tx: Transaction, refused: RefusedLog): Promise<Receipt> {
  await saveRefusedLogs(tx, [...(await otherRefusals(tx, [refused.id])), refused]);
  return { status: 'refused', ...refused };
}

export async function forgetRefusals(tx: Transaction, ids: readonly string[]): Promise<void> {
  await saveRefusedLogs(tx, await otherRefusals(tx, ids));
}

/** A tap that waited on the watch or a widget while "Keep the numbers" was chosen follows it, as the entries did. */
function relabelled({ catalog, now }: Transaction, log: OutsideLog): OutsideLog {
  const { trackerId, value = null, unitId, origin, at } = log;
  const tracker = catalog.trackerById.get(trackerId);
  if (!tracker || unitId === undefined || (origin !== 'watch' && origin !== 'widget')) return log;
  // A cutoff from a clock that runs ahead doesn't tell which came first.
  if (lastRelabelled(catalog, tracker) > now) return log;
  const meant = asMeant(catalog, { trackerId, value, unitId, writtenAt: at });
  return { ...log, value: meant.value, unitId: meant.unitId };
}

/** Logs at most once per id. A log that fails validation is kept so that the user can review it. */
export async function logFromOutside(tx: Transaction, log: OutsideLog): Promise<Receipt> {
  const { id, at, utcOffset = momentAt(at, tx.clock).utcOffset, ...draft } = relabelled(tx, log);
  let fields: NewFields<'entry'>;
  try {
    fields = checkedEntry(tx, { ...draft, moment: { at, utcOffset } });
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    // The tracker may have changed since this very log was accepted.
    if (await loadEntry(tx, id)) return { status: 'known' };
    return keepRefusal(tx, { id, log, reason: { key: error.key, params: error.params } });
  }
  const [entry] = await tx.createOnce('entry', [{ id, fields }]);
  if (!entry) return { status: 'known' };
  tx.logged.push(entry);
  return { status: 'logged', entry };
}
