import { changeRuleState, readRuleState } from '@/db/repos/rule-state';
import type { Transaction } from '@/db/transaction';
import { fenceIdOf } from '@/lib/automations/places';
import { activeRules } from '@/lib/automations/rules';
import { MINUTE, momentAt } from '@/lib/time/days';
import type { Crossing, Fence } from '@/platform/geofences/types';

import { fire, noteFiring } from './fire';

/** Crossings this close together are one: a fix that wavers at the edge, or two devices in one bag. */
const SAME_VISIT = 5 * MINUTE;

/** Fires a fence's rules where the device has changed sides, and counts the entries. */
export async function crossFence(tx: Transaction, { fenceId, isInside, lat, lon }: Crossing): Promise<number> {
  const rules = activeRules(tx.catalog).filter(({ rule }) => rule.place && fenceIdOf(rule.place) === fenceId);
  const wasInside = (await readRuleState(tx.sql)).inside[fenceId];
  if (rules.length === 0 || wasInside === isInside) return 0;
  await changeRuleState(tx.sql, ({ inside }) => ({ inside: { ...inside, [fenceId]: isInside } }));
  // A fence's first report only says where the device already was.
  if (wasInside === undefined) return 0;

  let count = 0;
  const cause = { key: `place ${Math.floor(tx.now / SAME_VISIT)}`, moment: momentAt(tx.now, tx.clock) };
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

/** The device may change sides while a fence isn't watched, so only watched ones keep theirs. */
export function forgetOtherFences(tx: Transaction, watched: readonly Fence[]): Promise<void> {
  return changeRuleState(tx.sql, ({ inside }) => ({
    inside: Object.fromEntries(watched.map(({ id }) => [id, inside[id]])),
  }));
}
