import { range } from 'd3-array';
import { expect, test } from 'vitest';

import { logEntry } from '@/actions/entries';
import { saveMarker } from '@/actions/markers';
import { logSession } from '@/actions/sessions';
import { DAY, HOUR, momentOfWallTime } from '@/lib/time/days';

import { charting } from '../../../test/support/charts';
import { reportOf, textOf } from '../../../test/support/exports';
import { openSets } from '../../../test/support/sets';
import { act } from '../../../test/support/store';

const daily = (value, unitId) => ({ goal: { value, unitId, per: 'day', direction: 'atLeast' } });

/** Sixty days of pressures, morning and evening, and three medicines. One dose was doubled half-way. */
async function sixtyDays() {
  const book = await openSets();
  const { store, clock, named, add } = book;
  await book.use('blood-pressure');
  await add('Lisinopril', { unitId: 'mg', ...daily(10, 'mg') });
  await add('Metformin', { unitId: 'mg', ...daily(1000, 'mg') });
  await add('Aspirin', { kind: 'yesno', icon: 'medkit' });
  const first = book.calendar().today - 60;
  await act(store, async (tx) => {
    for (const day of range(60)) {
      const at = (hour) => momentOfWallTime((first + day) * DAY + hour * HOUR, clock);
      const take = (name, value, hour) => logEntry(tx, { trackerId: named(name).id, value, moment: at(hour) });
      for (const hour of [7, 20]) {
        const lift = (day < 30 ? 10 : 0) + (hour === 7 ? 4 : 0) + 2 * ((day * 2) % 5);
        const values = Object.entries({ Systolic: 122 + lift, Diastolic: 78 + lift / 2, Pulse: 60 + (day % 5) });
        await logSession(tx, store.catalog.checkins[0].id, {
          moment: at(hour),
          values: Object.fromEntries(values.map(([name, value]) => [named(name).id, { value }])),
        });
        if (hour === 7 || day % 10 > 0) await take('Metformin', 500, hour);
      }
      if (day % 20 !== 5) await take('Lisinopril', day < 30 ? 10 : 20, 8);
      const { id } = await take('Aspirin', Number(day % 15 !== 3), 8);
      if (day === 59) await tx.create('attachment', { ownerId: id, kind: 'text', text: 'Dizzy on standing' });
    }
    await saveMarker(tx, { trackerId: named('Lisinopril').id, day: first + 30, label: 'Dose raised' });
  });
  return book;
}

test('sixty days of blood pressure and three medicines take two pages, and the first answers the questions', async () => {
  const { store, named } = await sixtyDays();
  const report = await reportOf(store, { person: 'Ana Ruiz' });
  const [firstPage] = textOf(report).split('Page 1 of');
  expect(report.pageCount).toBe(2);
  for (const text of [
    'Ana Ruiz · Aug 29, 2026 – Oct 27, 2026 Tracker Count Average Range Blood pressure 120 133/84 mmHg 122–144/78–89 mmHg',
    'Lisinopril 57 57 of 60 doses due (95%) 10 mg × 28, 20 mg × 29 · every day',
    'Metformin 114 114 of 120 doses due (95%) 500 mg · twice a day',
    'Aspirin 60 56 of 60 doses due (93%) Every day',
    'Blood pressure Systolic Diastolic',
    'Morning, 4 AM – 12 PM Evening, 5 PM – 4 AM Blood pressure 135/85 mmHg · 60 entries 131/83 mmHg · 60 entries',
    'Dose raised · Sep 28, 2026 Blood pressure 138/86 mmHg · 30 days 128/81 mmHg · 30 days',
    'Lisinopril 10 mg · every day 28 of 30 doses due (93%) 20 mg · every day 29 of 30 doses due (97%)',
  ])
    expect(firstPage).toContain(text);
  expect(textOf(report)).not.toMatch(/\.\d+ mg|Dizzy|Appendix/);
  expect(textOf(await reportOf(store, { withAppendix: true }))).toMatch(
    /Page 2 of \d+ Appendix .* Yes Dizzy on standing/,
  );
  expect((await reportOf(store, { trackers: [named('Systolic')] })).html).not.toMatch(/Diastolic|\/84|Dose raised/);
});

test.each([
  ['as needed', { unitId: 'mg' }, [[200, 200], null, 400, null], 'Taken 3 doses, on 2 of 4 days'],
  [
    'due daily, with today’s still to come',
    { unitId: 'dose', ...daily(2, 'dose') },
    [[1, 1, 1], 1, [1, 1], 1],
    'Taken 6 of 7 doses due (86%)',
  ],
  [
    'weekly and two days late',
    { kind: 'yesno', icon: 'medkit', schedule: { every: 1, unit: 'week' } },
    [1, ...Array(8).fill(null), 1, null],
    'Taken 2 of 2 doses due (100%)',
  ],
  [
    'answered twice a day',
    { kind: 'yesno', icon: 'medkit' },
    [[1, 1], [1, 0], null, null],
    'Taken 3 of 6 doses due (50%)',
  ],
])('a medicine that is %s', async (_, draft, days, taken) => {
  const { store, track, calendar } = await charting();
  await track(draft, days);
  expect(textOf(await reportOf(store, { range: { from: calendar.today - 29, to: calendar.today } }))).toContain(taken);
});

test('no dose is due after the last date of a report on all time', async () => {
  const { store, track } = await charting();
  await track({ kind: 'yesno', icon: 'medkit' }, [1, null, 1, 1, ...Array(200).fill(null)]);
  expect(textOf(await reportOf(store))).toContain('Apr 8, 2026 – Apr 11, 2026 Count 3 Taken 3 of 4 doses due (75%)');
});

test('yes and no are never under Average and Range', async () => {
  const { store, track } = await charting();
  await track({ name: 'Pain', aggregation: 'avg' }, [2, 4, 6]);
  await track({ name: 'Aura', kind: 'yesno' }, [1, 0, 1]);
  expect(textOf(await reportOf(store))).toContain(
    'Tracker Count Average Range Pain 3 4 2–6 Tracker Count Answers Days Aura 3 Yes 2 · No 1 Yes on 2 of 3 days',
  );
});
