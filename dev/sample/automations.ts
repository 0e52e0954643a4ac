import type { Transaction } from '@/db/transaction';
import { dayOf, momentNow, weekdayOf } from '@/lib/time/days';

import type { Sample } from './trackers';

/** None of these fires by itself within the next few days. */
export async function addSampleAutomations(tx: Transaction, { trackers }: Sample): Promise<void> {
  const { water, weight, vitamins, running, mood } = trackers;
  const yesterday = weekdayOf(dayOf(momentNow(tx.clock), 0) - 1);
  const place = { name: 'Golden Gate Park', lat: 37.7694, lon: -122.4762, radiusM: 500 };
  const remind = { trigger: 'schedule', action: 'remind' } as const;
  await tx.createMany('automation', [
    { ...remind, cron: `30 7 * * ${yesterday}`, targetTrackerId: weight.id, onlyIfUnlogged: true, enabled: true },
    { ...remind, cron: '0 9 * * 1,2,3,4,5\n0 15 * * 1,2,3,4,5', targetTrackerId: water.id },
    {
      trigger: 'schedule',
      cron: '0 8 * * *',
      action: 'log',
      targetTrackerId: vitamins.id,
      amount: { value: 1, unitId: null },
    },
    { ...remind, trigger: 'leave', place, targetTrackerId: running.id, enabled: true },
    { ...remind, trigger: 'onEntry', sourceTrackerId: running.id, targetTrackerId: mood.id },
  ]);
}
