import { createCheckin } from '@/actions/checkins';
import type { Transaction } from '@/db/transaction';
import { freeCheckinName } from '@/lib/checkins/rules';
import { groupBy, idsOf } from '@/lib/collections';
import { dayOf, momentNow } from '@/lib/time/days';

import type { Sample } from './trackers';

const EVENINGS = 45;
const NOTES = [
  'Quiet evening, finished the heel of the second sock.',
  null,
  null,
  'Friends over for soup. Late but worth it.',
  null,
];

/** Gathers the last weeks' evening entries into check-ins, so that no total changes. */
export async function addSampleCheckins(tx: Transaction, { trackers, entries }: Sample): Promise<void> {
  const items = idsOf([trackers.mood, trackers.knitting, trackers.vitamins]);
  const checkin = await createCheckin(tx, { name: freeCheckinName(tx.catalog, 'Evening review'), icon: 'moon', items });

  const today = dayOf(momentNow(tx.clock), 0);
  const byDay = groupBy(
    entries.filter(({ trackerId }) => items.includes(trackerId)),
    (entry) => dayOf(entry, 0),
  );
  const evenings = [...byDay].filter(([day]) => day < today && day >= today - EVENINGS).reverse();
  const sessions = await tx.createMany(
    'session',
    evenings.map(([, logged], index) => {
      const { at, utcOffset } = logged[logged.length - 1];
      return { checkinId: checkin.id, at, utcOffset, note: NOTES[index % NOTES.length] };
    }),
  );
  await tx.updateMany('entry', idsOf(evenings.flatMap(([, logged]) => logged)), (entry) => {
    const { id, at, utcOffset } = sessions.find((session) => dayOf(session, 0) === dayOf(entry, 0))!;
    return { sessionId: id, at, utcOffset };
  });
}
