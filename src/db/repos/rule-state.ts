import type { Sql } from '@/db/driver';
import type { Moment } from '@/lib/time/days';

import { readLocal, writeLocal } from './local-state';

const KEY = 'automations';

/** What this device alone knows of its automations. */
export interface RuleState {
  /** By rule: the wall time of the last reminder that was shown or passed over here. */
  reminded: Partial<Record<string, number>>;
  /** By rule: the last entry or place event that called for a reminder. */
  prompted: Partial<Record<string, Moment>>;
  /** By rule: the reminder that was put off, and when it rings again. */
  snoozed: Partial<Record<string, { moment: Moment; snoozedUntil: Moment }>>;
  /** By fence: which side of it the device was last on. */
  inside: Partial<Record<string, boolean>>;
  /** By fence: when the system was first asked to watch it. */
  watchedSince: Partial<Record<string, number>>;
}

export async function readRuleState(sql: Sql): Promise<RuleState> {
  return {
    reminded: {},
    prompted: {},
    snoozed: {},
    inside: {},
    watchedSince: {},
    ...(await readLocal<RuleState>(sql, KEY)),
  };
}

export async function changeRuleState(sql: Sql, change: (state: RuleState) => Partial<RuleState>): Promise<void> {
  const state = await readRuleState(sql);
  await writeLocal(sql, KEY, { ...state, ...change(state) });
}
