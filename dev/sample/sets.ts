import { randomLcg } from 'd3-random';

import { adopt } from '@/actions/adopt';
import { logSession, type SessionDraft } from '@/actions/sessions';
import { Transaction } from '@/db/transaction';
import { trackersOf, type Checkin } from '@/lib/checkins/checkins';
import { TEMPLATES } from '@/lib/library';
import { definitionFor } from '@/lib/library/definitions';
import { localeFor } from '@/lib/text/locale';
import { DAY, dayOf, HOUR, MINUTE, momentNow, momentOfWallTime, type Day } from '@/lib/time/days';

const DAYS = 75;
/** The days of the trip on which nothing else was logged either, counted back from today. */
const AWAY = [17, 18, 19];
/** Each of the Spending template's first options: how likely on a day, and the least and most it costs. */
const PURCHASES = [
  [0.3, 25, 95],
  [0.4, 6, 28],
  [0.25, 3, 30],
  [0.06, 15, 80],
  [0.04, 10, 45],
  [0.1, 9, 40],
];

/** A blood pressure that is coming down, and spending by category. */
export async function addSampleSets(tx: Transaction): Promise<Record<'pressure' | 'spending', string>> {
  const random = randomLcg(0.18);
  const today = dayOf(momentNow(tx.clock), 0);
  const adoptWithout = (templateId: string, leftOut: string): Promise<Checkin> => {
    const definition = definitionFor(
      TEMPLATES.find(({ id }) => id === templateId)!,
      localeFor('en-US'),
    );
    return adopt(tx, { definition, templateId, reuses: false, wishes: new Map([[leftOut, { leftOut: true }]]) });
  };
  const log = async (
    { id, trackerIds }: Checkin,
    day: Day,
    hour: number,
    ...given: SessionDraft['values'][string][]
  ): Promise<void> => {
    const moment = momentOfWallTime(day * DAY + hour * HOUR + Math.floor(random() * 50) * MINUTE, tx.clock);
    const values = Object.fromEntries(given.map((value, place) => [trackerIds[place], value]));
    if (moment.at <= tx.now) await logSession(tx, id, { values, moment });
  };
  const near = (middle: number, spread: number): { value: number } => ({
    value: Math.round(middle + (random() - 0.5) * spread),
  });

  const [pressure, spending] = [await adoptWithout('blood-pressure', 'gap'), await adoptWithout('spending', 'planned')];
  const { options } = trackersOf(tx.catalog, spending)[1];
  for (let day = today - DAYS; day <= today; day++) {
    if (AWAY.includes(today - day)) continue;
    const raised = Math.min(1, (today - day) / 25);
    await log(pressure, day, 7, near(127 + raised * 14, 9), near(81 + raised * 8, 7), near(66, 10));
    for (const [place, [chance, least, most]] of PURCHASES.entries()) {
      const value = Math.round((least + random() * (most - least)) * 20) / 20;
      if (random() < chance) await log(spending, day, 10 + place * 2, { value }, { optionId: options[place].id });
    }
  }
  return { pressure: pressure.id, spending: spending.id };
}
