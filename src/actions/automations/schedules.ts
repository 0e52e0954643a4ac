import type { Reader } from '@/db/reader';
import type { Transaction } from '@/db/transaction';
import { allRules, ruleTrouble, type ActiveRule, type Rule } from '@/lib/automations/rules';
import { dueOccurrences } from '@/lib/automations/schedule';
import type { Locale } from '@/lib/text/locale';
import { DAY, wallTime, type Moment } from '@/lib/time/days';

import { fire, noteFiring } from './fire';

type Known = Pick<Reader, 'catalog' | 'clock'>;

const ASK_AFTER = 7 * DAY;

export const owedBy = ({ catalog, clock }: Known, rule: Rule): Generator<Moment> =>
  dueOccurrences(rule, catalog.records.firing.get(rule.id)?.through, clock);

interface Arrears extends ActiveRule {
  /** Its oldest occurrence that is not logged yet. */
  since: Moment;
  /** It is so far behind that the user decides. */
  mustAsk: boolean;
}

/** The logging schedules that have something due. A paused one is passed over as it goes, so that it never fills in. */
export function arrears(known: Known, locale: Locale): Arrears[] {
  return allRules(known.catalog).flatMap((rule) => {
    const target = known.catalog.trackerById.get(rule.targetTrackerId);
    const [since] = rule.enabled && rule.action === 'log' ? owedBy(known, rule) : [];
    if (!since || !target) return [];
    const mustAsk = known.clock.now() - since.at > ASK_AFTER && !ruleTrouble(known.catalog, rule, locale);
    return { rule, target, since, mustAsk };
  });
}

async function settle(tx: Transaction, behind: readonly Arrears[], choice: 'log' | 'skip'): Promise<number> {
  let count = 0;
  for (const active of behind) {
    const causes = [...owedBy(tx, active.rule)].map((moment) => ({ key: `at ${wallTime(moment)}`, moment }));
    if (choice === 'log') count += (await fire(tx, active, causes)).length;
    await noteFiring(tx, active.rule.id, { through: wallTime(causes[causes.length - 1].moment) });
  }
  return count;
}

/** Logs what has come due, each entry at its own time, and counts the entries. Rules that must ask are left waiting. */
export function logDue(tx: Transaction): Promise<number> {
  const recent = arrears(tx, tx.locale).filter(({ mustAsk }) => !mustAsk);
  return settle(tx, recent, 'log');
}

/** The user's answer for the rules that had to ask. It holds for every device. */
export function settleBacklog(tx: Transaction, choice: 'log' | 'skip'): Promise<number> {
  const waiting = arrears(tx, tx.locale).filter(({ mustAsk }) => mustAsk);
  return settle(tx, waiting, choice);
}
