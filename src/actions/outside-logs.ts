import i18next from 'i18next';

import { loadEntry } from '@/db/repos/entry';
import { loadRefusedLogs, saveRefusedLogs, type RefusedLog } from '@/db/repos/refused-logs';
import { readVersions } from '@/db/repos/versions';
import type { Transaction } from '@/db/transaction';
import { lastRelabelled } from '@/lib/catalog/relabels';
import { asMeant } from '@/lib/catalog/values';
import { findCheckin, type Checkin } from '@/lib/checkins/checkins';
import { cleanText } from '@/lib/entries/rules';
import { readWholeSet } from '@/lib/phrases/set-values';
import type { Entry, NewFields } from '@/lib/records';
import type { OutsideLog } from '@/lib/surfaces/outside-log';
import { textProblem } from '@/lib/text/names';
import { Problem } from '@/lib/text/problem';
import { momentAt } from '@/lib/time/days';

import { checkedEntry } from './entries';
import { logSet } from './sessions';
import { isRepeatedYes } from './ticks';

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

/** The watch and the voice assistant take a check-in's values as one dictated line. */
async function logDictated(tx: Transaction, checkin: Checkin, log: OutsideLog): Promise<Receipt> {
  const { id, at, utcOffset = momentAt(at, tx.clock).utcOffset, text, origin } = log;
  if ((await readVersions(tx.sql, 'session', [id])).length > 0) return { status: 'known' };
  const note = cleanText(log.note);
  const set = readWholeSet(checkin, text ?? '', { catalog: tx.catalog, locale: tx.locale, t: i18next.t });
  const reason = set.problem ?? textProblem(note);
  if (reason) return keepRefusal(tx, { id, log, reason });
  const { entries } = await logSet(tx, { ...set, note, moment: { at, utcOffset } }, origin, id);
  return { status: 'logged', entry: entries[0] };
}

/** Logs at most once per id, and one yes a day. A log that fails validation is kept so that the user can review it. */
export async function logFromOutside(tx: Transaction, log: OutsideLog): Promise<Receipt> {
  const checkin = findCheckin(tx.catalog, log.trackerId);
  if (checkin) return logDictated(tx, checkin, log);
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
  if (await isRepeatedYes(tx, { ...draft, moment: { at, utcOffset } })) return { status: 'known' };
  const [entry] = await tx.createOnce('entry', [{ id, fields }]);
  if (!entry) return { status: 'known' };
  tx.logged.push(entry);
  return { status: 'logged', entry };
}
