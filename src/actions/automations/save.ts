import { claimFeature } from '@/actions/purchases';
import type { Transaction } from '@/db/transaction';
import { ruleProblems } from '@/lib/automations/problems';
import type { Rule, RuleFields } from '@/lib/automations/rules';
import { Problem, refuseInvalid } from '@/lib/text/problem';

export async function createRule(tx: Transaction, fields: RuleFields): Promise<Rule> {
  refuseInvalid(ruleProblems(tx.catalog, fields, tx.locale));
  await claimFeature(tx, 'automations');
  return tx.create('automation', fields);
}

/** Updates only the fields in `edit`. Editing a rule needs no purchase. */
export async function editRule(tx: Transaction, id: string, edit: Partial<RuleFields>): Promise<Rule> {
  const saved = tx.catalog.records.automation.get(id);
  if (saved?.deletedAt !== null) throw new Problem('storage.recordGone');
  refuseInvalid(ruleProblems(tx.catalog, { ...saved, ...edit }, tx.locale, id));
  return tx.update('automation', id, edit);
}

export const switchRule = (tx: Transaction, id: string, enabled: boolean): Promise<Rule> =>
  tx.update('automation', id, { enabled });

export const deleteRule = (tx: Transaction, id: string): Promise<void> => tx.remove('automation', [id]);
