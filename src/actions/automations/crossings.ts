import { loadCloseFollowers } from '@/db/repos/close-entries';
import { changeRuleState, readRuleState } from '@/db/repos/rule-state';
import { readVersions } from '@/db/repos/versions';
import type { Transaction } from '@/db/transaction';
import { fenceIdOf } from '@/lib/automations/places';
import { activeRules, allRules, type ActiveRule } from '@/lib/automations/rules';
import { idsOf, recordOf } from '@/lib/collections';
import { MINUTE, momentAt } from '@/lib/time/days';
import type { Crossing, Fence } from '@/platform/geofences/types';

import { fire, noteFiring, occurrenceId } from './fire';

/** Crossings this close together count as one visit, since GPS can jitter and a user may carry two devices. */
const SAME_VISIT = 5 * MINUTE;

/** How long a system may take to say which side of a new fence the device is on. */
const FIRST_REPORT = 6 * MINUTE;

const visitKey = (at: number): string => `place ${Math.floor(at / SAME_VISIT)}`;

/** Fires a geofence's rules if the device has entered or left it, and returns the number of entries logged. */
export async function crossFence(tx: Transaction, { fenceId, isInside, lat, lon }: Crossing): Promise<number> {
  const rules = activeRules(tx.catalog).filter(({ rule }) => rule.place && fenceIdOf(rule.place) === fenceId);
  const state = await readRuleState(tx.sql);
  const wasInside = state.inside[fenceId];
  if (rules.length === 0 || wasInside === isInside) return 0;
  await changeRuleState(tx.sql, ({ inside }) => ({ inside: { ...inside, [fenceId]: isInside } }));
  // A first report says where the device already was. With no fix none is sent, so a late "inside" is an arrival.
  const isLateArrival = isInside && tx.now - (state.watchedSince[fenceId] ?? tx.now) > FIRST_REPORT;
  if (wasInside === undefined && !isLateArrival) return 0;

  let count = 0;
  const cause = { key: visitKey(tx.now), moment: momentAt(tx.now, tx.clock) };
  for (const { rule, target } of rules) {
    const sinceLast = Math.abs(tx.now - (tx.catalog.records.firing.get(rule.id)?.at ?? -Infinity));
    if (rule.trigger !== (isInside ? 'arrive' : 'leave') || sinceLast < SAME_VISIT) continue;
    for (const { id } of await fire(tx, { rule, target }, [cause])) {
      count++;
      if (target.captureLocation) await tx.createOnce('place', [{ id, fields: { ownerId: id, lat, lon } }], 0);
    }
    await noteFiring(tx, rule.id, target.captureLocation ? { lat, lon } : { lat: null, lon: null });
  }
  return count;
}

/** Deletes untouched automatic entries and the chains that they set off. */
async function withdraw(tx: Transaction, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  const untouched = (await readVersions(tx.sql, 'entry', ids)).filter(({ updatedAt }) => updatedAt === 0);
  // An `updatedAt` of 1 beats other devices' automatic copies, but loses to a user's edit that syncs later.
  const deleted = untouched.map((version) => ({ ...version, updatedAt: 1, deviceId: tx.deviceId, deletedAt: tx.now }));
  await tx.merge('entry', deleted, { publish: true });
  const chained = allRules(tx.catalog).flatMap((rule) => untouched.map(({ id }) => occurrenceId(rule.id, id)));
  await withdraw(tx, chained);
}

/** Deletes the later entry when two phones logged the same visit in adjacent five-minute windows. */
export async function dropDuplicateVisits(tx: Transaction, { rule, target }: ActiveRule): Promise<void> {
  const idAt = (at: number): string => occurrenceId(rule.id, visitKey(at));
  const followers = await loadCloseFollowers(tx, target, SAME_VISIT);
  const repeats = followers.filter(({ id, at, earlierId }) => id === idAt(at) && earlierId === idAt(at - SAME_VISIT));
  await withdraw(tx, idsOf(repeats));
}

/** Notes which geofences are watched, and forgets the others' sides, which may be stale when they are watched again. */
export function noteWatched(tx: Transaction, watched: readonly Fence[]): Promise<void> {
  return changeRuleState(tx.sql, ({ inside, watchedSince }) => ({
    inside: recordOf(idsOf(watched), (id) => inside[id]),
    watchedSince: recordOf(idsOf(watched), (id) => watchedSince[id] ?? tx.now),
  }));
}
