import fc from 'fast-check';
import { expect, test } from 'vitest';

import { momentNow } from '@/lib/time/days';

import { charting } from '../../../test/support/charts';
import { reportOf as briefReportOf, textOf } from '../../../test/support/exports';
import { openNotebook } from '../../../test/support/formulas';
import { act } from '../../../test/support/store';
import { wrap } from './wrap';

const reportOf = (store, scope) => briefReportOf(store, { withAppendix: true, ...scope });

const picks = ({ options }) => [0, 1, 1].map((index) => ({ optionId: options[index].id }));

test.each([
  [{}, [2, 4, 6], 'Count 3 Average 4 Range 2–6 Total 12'],
  [
    { unitId: 'kg', aggregation: 'avg' },
    [0.1, { value: 200, unitId: 'g' }],
    'Count 2 Average 0.15 kg Range 0.1–0.2 kg',
  ],
  [{ meter: true }, [100, 110, 140], 'Count 3 Average 20 Range 10–30 Total 40'],
  [{ kind: 'rating' }, [2, 5], 'Count 2 Average 3.5 of 5 Range 2–5'],
  [{ kind: 'yesno' }, [1, 1, 1, 0], 'Count 4 Yes 3 No 1'],
  [{ kind: 'choice', options: [{ label: 'Bus' }, { label: 'Bike' }] }, picks, 'Count 3 Most often Bike'],
  [{}, [], 'No entries in these dates.'],
])('the top of a report on %j', async (draft, days, figures) => {
  const { store, track } = await charting();
  await track(draft, days);
  expect(textOf(await reportOf(store))).toContain(figures);
});

test('a formula is reported by its result for each day', async () => {
  const { store, add, log, calculate } = await openNotebook();
  await add('Cost');
  await Promise.all([log('Cost', 10, '26T08:00'), log('Cost', 30)]);
  const text = textOf(await reportOf(store, { trackers: [await calculate('Half', '[Cost]/2')] }));
  expect(text).toContain('Calculated as [Cost] ÷ 2.');
  expect(text).toContain('Count 2 Average 10.00 Range 5.00–15.00');
});

test('nothing outside the chosen dates reaches the figures, the chart or the list', async () => {
  const { store, track, calendar } = await charting();
  await track({}, [9999, ...Array(90).fill(1)]);
  const report = await reportOf(store, { range: { from: calendar.today - 89, to: calendar.today } });
  expect(textOf(report)).toMatch(/Jul 31, 2026 – Oct 28, 2026 .* Count 90 Average 1 /);
  expect(report.html).not.toMatch(/9,999|10,00\d/);
});

test('charts share their dates, unless a long history would blur a short one', async () => {
  const { store, track } = await charting();
  const [pain, sleep] = [await track({ name: 'Pain' }, [7]), await track({ name: 'Sleep' }, Array(20).fill(8))];
  const fuel = await track({ name: 'Fuel' }, [40, ...Array(99).fill(null)]);
  const firstDates = async (...trackers) =>
    (await reportOf(store, { trackers })).html
      .match(/<svg[^]*?<\/svg>/g)
      .flatMap((svg) => svg.match(/>((?:Jul|Oct)[ \d]*)</)?.[1] ?? []);
  expect(await firstDates(pain, sleep)).toEqual(['Oct 9', 'Oct 9']);
  expect(await firstDates(pain, fuel)).toEqual(['Oct 15', 'Jul']);
});

test('the user’s words stay text', async () => {
  const { store, track } = await charting();
  const words = '"></title><img src=x>';
  await track({ name: words, kind: 'choice', options: [{ label: words }, { label: 'b' }] }, ({ options }) => [
    { optionId: options[0].id, note: words },
  ]);
  const report = await reportOf(store);
  expect(report.html).not.toContain('<img');
  expect(textOf(report)).toContain(`${words} ${words}`);
});

test('trackers share the stated rows, while the figures count every entry', async () => {
  const { store, track } = await charting('es-ES');
  await track({ name: 'Agua' }, Array(50).fill(Array(50).fill(1)));
  await track({ name: 'Peso' }, [70.5]);
  const report = await reportOf(store, { tag: 'es-ES' });
  expect(textOf(report)).toContain('Agua 2.500 1 1 Peso 1 70,5');
  expect(textOf(report)).toContain('las últimas 1.999 de 2.500');
  expect(textOf(report)).toContain(`Página ${report.pageCount} de ${report.pageCount}`);
  expect(report.paper).toEqual({ width: 595, height: 842 });
});

test('a check-in is one table, with a row and a note for each time it was done', async () => {
  const { store, add, log, calculate, clock } = await openNotebook();
  const [pain, aura] = [await add('Pain'), await add('Aura', { kind: 'yesno' })];
  const trackerIds = [pain, aura, await add('Unused'), await calculate('Clear', 'daysSince([Pain])')].map(
    ({ id }) => id,
  );
  const checkin = await act(store, (tx) => tx.create('checkin', { name: 'Migraine', icon: 'flash', trackerIds }));
  const session = await act(store, (tx) =>
    tx.create('session', { checkinId: checkin.id, ...momentNow(clock), note: 'Zigzags' }),
  );
  for (const { id } of [await log('Pain', 7, '26T01:30'), await log('Aura', 1, '26T01:30')])
    await act(store, (tx) => tx.update('entry', id, { sessionId: session.id }));
  for (const value of [2, 2]) await log('Pain', value);

  const text = textOf(await reportOf(store, { checkin: store.catalog.records.checkin.get(checkin.id) }));
  expect(text).toContain('Migraine Oct 26, 2026 – Oct 28, 2026');
  expect(text).toContain(
    'Migraine in detail Date Pain Aura Note Wed, Oct 28, 2026 8:00 AM 2 Wed, Oct 28, 2026 8:00 AM 2 Mon, Oct 26, 2026 1:30 AM 7 Yes Zigzags',
  );
  expect(text.match(/Zigzags|in detail|Unused/g)).toEqual(['Unused', 'in detail', 'Zigzags']);
});

test('a diary ends where a column has no more of its entries listed', async () => {
  const { store, track } = await charting();
  const often = await track({ name: 'Often' }, Array(50).fill(Array(50).fill(1)));
  const seldom = await track({ name: 'Seldom' }, [777, ...Array(49).fill(2)]);
  await act(store, (tx) => tx.create('checkin', { name: 'Both', icon: 'flash', trackerIds: [often.id, seldom.id] }));
  const [figures, diary] = textOf(await reportOf(store)).split('Both in detail');
  expect([figures.includes('777'), diary.includes('777')]).toEqual([true, false]);
  expect(diary).toContain('of 2,550 are listed');
});

test('a note longer than a page runs on, whole', async () => {
  const { store, track } = await charting();
  const lines = Array.from({ length: 150 }, (_, index) => `line${index}`);
  await track({}, [{ value: 1, note: lines.join('\n') }]);
  const report = await reportOf(store);
  expect([textOf(report).match(/line\d+/g), report.pageCount]).toEqual([lines, 5]);
});

test('wrapping loses nothing but spaces', () => {
  const bare = (text) => text.replace(/\s/g, '');
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', size: 'medium' }), fc.nat(300), (text, width) => {
      expect(bare(wrap(text, width, 12).join(''))).toBe(bare(text));
    }),
    { seed: 12 },
  );
});
