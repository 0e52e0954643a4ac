import { v5 } from 'uuid';

import { checkedEntry } from '@/actions/entries';
import { changeRuleState } from '@/db/repos/rule-state';
import type { Transaction } from '@/db/transaction';
import { meetsCondition } from '@/lib/automations/conditions';
import { activeRules, ruleTrouble, ruleValue, type ActiveRule } from '@/lib/automations/rules';
import { lastRelabelled } from '@/lib/catalog/relabels';
import type { Entry, Fields } from '@/lib/records';
import { momentAt, type Moment } from '@/lib/time/days';

// Part of the sync format: another namespace would log every occurrence again.
const NAMESPACE = '7c1f6a52-3d0b-4e89-9a41-5b8e2f60c7d3';

/** The same on every device. */
export const occurrenceId = (ruleId: string, key: string): string => v5(`${ruleId} ${key}`, NAMESPACE);

export async function noteFiring(tx: Transaction, ruleId: string, change: Partial<Fields<'firing'>>): Promise<void> {
  const known = tx.catalog.records.firing.has(ruleId);
  await tx.beyondUndo(() => (known ? tx.update('firing', ruleId, change) : tx.put('firing', ruleId, change)));
}

interface Cause {
  /** Tells this occurrence from the rule's others. */
  key: string;
  moment: Moment;
}

/** Runs a rule's action once for each cause, and returns the new entries. */
export async function fire(tx: Transaction, { rule, target }: ActiveRule, causes: readonly Cause[]): Promise<Entry[]> {
  if (causes.length === 0 || ruleTrouble(tx.catalog, rule, tx.locale)) return [];
  if (rule.action === 'remind') {
    const now = momentAt(tx.now, tx.clock);
    await changeRuleState(tx.sql, ({ prompted }) => ({ prompted: { ...prompted, [rule.id]: now } }));
    return [];
  }
  const draft = { trackerId: target.id, ...ruleValue(target, rule), origin: 'automation' } as const;
  // The rule's value has been through the relabels known here. Any other applies, even if it hasn't synced yet.
  const writtenAt = lastRelabelled(tx.catalog, target);
  const wanted = causes.map(({ key, moment }) => ({
    id: occurrenceId(rule.id, key),
    fields: { ...checkedEntry(tx, { ...draft, moment }), writtenAt },
  }));
  // An `updatedAt` of 0 lets a user's edit or deletion win over any device's automatic copy.
  const entries = await tx.createOnce('entry', wanted, 0);
  for (const entry of entries) tx.logged.push(entry);
  const last = entries.at(-1);
  if (last) await noteFiring(tx, rule.id, { at: rule.trigger === 'schedule' ? last.at : tx.now });
  return entries;
}

/** A check-in that has filled the rule's target itself leaves the rule nothing to do. */
function setsOff({ catalog, logged }: Transaction, { rule, target }: ActiveRule, entry: Entry): boolean {
  const source = catalog.trackerById.get(rule.sourceTrackerId ?? '');
  if (entry.trackerId !== source?.id || !meetsCondition(catalog, rule, source, entry)) return false;
  return (
    !entry.sessionId ||
    !logged.some(({ sessionId, trackerId }) => sessionId === entry.sessionId && trackerId === target.id)
  );
}

/** Fires the rules that follow this transaction's entries. The store runs it before each commit, so no chain is lost. */
export async function runChains(tx: Transaction): Promise<void> {
  if (tx.logged.length === 0) return;
  const followers = activeRules(tx.catalog).filter(({ rule }) => rule.trigger === 'onEntry');
  // A rule fires only once per chain, because rules synced from different devices can form a cycle.
  let links = tx.logged.map((entry) => ({ entry, fired: new Set<string>() }));
  while (links.length > 0) {
    const next: typeof links = [];
    for (const follower of followers) {
      const { id } = follower.rule;
      const due = links.filter(({ entry, fired }) => setsOff(tx, follower, entry) && !fired.has(id) && fired.add(id));
      const chainOf = new Map(due.map(({ entry, fired }) => [occurrenceId(id, entry.id), fired]));
      const causes = due.map(({ entry }) => ({ key: entry.id, moment: entry }));
      for (const entry of await fire(tx, follower, causes)) next.push({ entry, fired: chainOf.get(entry.id)! });
    }
    links = next;
  }
}
