import { claimFeature } from '@/actions/purchases';
import type { Transaction } from '@/db/transaction';
import { ruleProblems } from '@/lib/automations/problems';
import type { Rule, RuleFields } from '@/lib/automations/rules';
import { recordedStart, rulesWithoutStart, timingOf } from '@/lib/automations/start';
import { Problem, refuseInvalid } from '@/lib/text/problem';

import { noteFiring } from './fire';

/** Records that a rule starts now, unless its timing is as it was. */
async function noteStart(tx: Transaction, rule: Rule): Promise<Rule> {
  const timing = timingOf(rule);
  if (recordedStart(tx.catalog, rule)?.timing !== timing)
    await noteFiring(tx, rule.id, { start: { timing, at: tx.now } });
  return rule;
}

/** A start in the future is kept beside the new one, because it may be this device's clock that is wrong. */
export async function noteMissingStarts(tx: Transaction): Promise<void> {
  for (const rule of rulesWithoutStart(tx.catalog, tx.now)) {
    const start = recordedStart(tx.catalog, rule);
    if (start?.timing === timingOf(rule)) await noteFiring(tx, rule.id, { start: { ...start, resumedAt: tx.now } });
    else await noteStart(tx, rule);
  }
}

export async function createRule(tx: Transaction, fields: RuleFields): Promise<Rule> {
  refuseInvalid(ruleProblems(tx.catalog, fields, tx.locale));
  await claimFeature(tx, 'automations');
  return noteStart(tx, await tx.create('automation', fields));
}

/** Updates only the fields in `edit`. Editing a rule needs no purchase. */
export async function editRule(tx: Transaction, id: string, edit: Partial<RuleFields>): Promise<Rule> {
  const saved = tx.catalog.records.automation.get(id);
  if (saved?.deletedAt !== null) throw new Problem('storage.recordGone');
  refuseInvalid(ruleProblems(tx.catalog, { ...saved, ...edit }, tx.locale, id));
  return noteStart(tx, await tx.update('automation', id, edit));
}

export const switchRule = async (tx: Transaction, id: string, enabled: boolean): Promise<Rule> =>
  noteStart(tx, await tx.update('automation', id, { enabled }));

export const deleteRule = (tx: Transaction, id: string): Promise<void> => tx.remove('automation', [id]);
