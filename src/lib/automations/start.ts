import type { Catalog } from '@/lib/catalog';
import type { Fields } from '@/lib/records';

import type { Rule } from './rules';

type Start = NonNullable<Fields<'firing'>['start']>;

const isOn = ({ enabled, deletedAt }: Rule): boolean => enabled && deletedAt === null;

/** All that decides when a rule fires. When it changes, the rule starts afresh. */
export const timingOf = (rule: Rule): string =>
  isOn(rule) ? [rule.trigger, rule.cron, rule.sourceTrackerId, rule.action, rule.targetTrackerId].join('|') : 'off';

export const recordedStart = ({ records }: Catalog, rule: Rule): Start | null =>
  records.firing.get(rule.id)?.start ?? null;

/** When a rule was last switched on or rescheduled. Undefined if that was not recorded, or lies in the future. */
export function startedAt(catalog: Catalog, rule: Rule, now: number): number | undefined {
  // Release 1.0 recorded no start, so the time of the last edit is all that is known of its rules.
  const start: Start = recordedStart(catalog, rule) ?? { timing: timingOf(rule), at: rule.updatedAt };
  if (start.timing !== timingOf(rule)) return undefined;
  return [start.at, start.resumedAt].find((at) => at !== undefined && at <= now);
}

/** The rules whose start must be recorded now: after an undo, a restore or an edit under a fast clock. */
export function rulesWithoutStart(catalog: Catalog, now: number): Rule[] {
  return [...catalog.records.automation.values()].filter((rule) => {
    if (isOn(rule)) return startedAt(catalog, rule, now) === undefined;
    const start = recordedStart(catalog, rule);
    return start !== null && start.timing !== timingOf(rule);
  });
}
