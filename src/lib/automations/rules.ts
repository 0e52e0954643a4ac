import { living, type Catalog, type Tracker } from '@/lib/catalog';
import { valueForKind, valueProblem, type EntryValue } from '@/lib/entries/rules';
import { isLoggable } from '@/lib/kinds';
import type { Fields, Stored } from '@/lib/records';
import type { Locale } from '@/lib/text/locale';
import type { Message } from '@/lib/text/problem';

export type Rule = Stored<'automation'>;
export type RuleFields = Fields<'automation'>;
export type Place = NonNullable<RuleFields['place']>;

export const allRules = (catalog: Catalog): Rule[] => living(catalog.records, 'automation');

/** The tracker of this id, while it takes entries. */
export function openTrackerOf(catalog: Catalog, id: string | null | undefined): Tracker | undefined {
  const tracker = catalog.trackerById.get(id ?? '');
  return tracker?.deletedAt === null && isLoggable(tracker) ? tracker : undefined;
}

export interface ActiveRule {
  rule: Rule;
  target: Tracker;
}

/** The rules that are on and have a tracker to act on. */
export function activeRules(catalog: Catalog): ActiveRule[] {
  return allRules(catalog).flatMap((rule) => {
    const target = openTrackerOf(catalog, rule.targetTrackerId);
    return rule.enabled && target ? { rule, target } : [];
  });
}

export const ruleValue = (target: Tracker, { amount, optionId, color, text }: RuleFields): EntryValue =>
  valueForKind(target, { ...amount, optionId, color, text });

/** Why a saved rule cannot fire as its trackers now stand, if it cannot. */
export function ruleTrouble(catalog: Catalog, rule: RuleFields, locale: Locale): Message | undefined {
  const ids = rule.trigger === 'onEntry' ? [rule.targetTrackerId, rule.sourceTrackerId] : [rule.targetTrackerId];
  for (const id of ids) {
    const tracker = catalog.trackerById.get(id ?? '');
    if (!tracker) return { key: 'automations.trouble.missing' };
    const params = { tracker: tracker.name };
    if (tracker.deletedAt !== null) return { key: 'automations.trouble.deleted', params };
    if (!isLoggable(tracker)) return { key: 'entries.problem.readOnly', params };
  }
  const target = catalog.trackerById.get(rule.targetTrackerId)!;
  return rule.action === 'log' ? valueProblem(catalog, target, ruleValue(target, rule), locale) : undefined;
}
