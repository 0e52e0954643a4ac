import { range } from 'd3-array';
import { expect, test } from 'vitest';

import { loadLinks } from '@/db/repos/links';
import { ALL_DAYS, weekdayOf } from '@/lib/time/days';
import { joinParts } from '@/lib/units/format';

import { dice } from '../../../test/links/years';
import { charting } from '../../../test/support/charts';
import { openNotebook } from '../../../test/support/formulas';
import { formatContextFor } from '../../../test/support/translator';
import { contrastRows, describeLacking, linkHeadline } from './words';

const DAYS = range(200);
const MEASURED = { aggregation: 'avg' };

async function linking(tag = 'en-US') {
  const book = await charting(tag);
  const { store, calendar } = book;
  async function linksOf(tracker, showHidden = false) {
    const format = formatContextFor(store, tag);
    const { links, unlinked, tooEarly } = await store.read((reader) =>
      loadLinks(reader, tracker, ALL_DAYS, calendar, showHidden),
    );
    return {
      headlines: links.map((link) => linkHeadline(format, link, link.contrast)),
      rows: links.map((link) =>
        contrastRows(format, link, link.contrast).map(({ label, parts }) => `${label}: ${joinParts(parts)}`),
      ),
      unlinked: unlinked.map(({ name }) => name),
      tooEarly: tooEarly.map((link) => `${link.factor.tracker.name}: ${describeLacking(format.t, link)}`),
      links,
    };
  }
  return { ...book, ...dice(5), linksOf };
}

test('what goes with Mood: the same day, the next day, an option, no link and too early', async () => {
  const { track, linksOf, random, normal } = await linking();
  const sleep = DAYS.map(() => Math.round(28 + 4 * normal()) / 4);
  const wine = DAYS.map(() => (random() < 0.25 ? 1 : null));
  const ride = DAYS.map(() => Math.floor(2 * random()));
  const mood = await track(
    { name: 'Mood', ...MEASURED },
    DAYS.map((day) => 1.5 * sleep[day] - 2.4 * (wine[day - 1] ?? 0) + 1.6 * ride[day] + normal() / 2),
  );
  await track({ name: 'Sleep', unitId: 'h', ...MEASURED }, sleep);
  await track({ name: 'Wine', kind: 'yesno' }, wine);
  await track({ name: 'Commute', kind: 'choice', options: [{ label: 'Bus' }, { label: 'Bike' }] }, ({ options }) =>
    ride.map((index) => ({ optionId: options[index].id })),
  );
  await track(
    { name: 'Weight', ...MEASURED },
    DAYS.map((day) => 80 - day / 30 + normal() / 3),
  );
  await track({ name: 'Meditate', kind: 'yesno' }, [...Array(12).fill(1), null]);

  const { headlines, rows, unlinked, tooEarly } = await linksOf(mood);
  expect(headlines).toEqual([
    'Higher with more Sleep',
    'Lower the day after Wine',
    'Higher on days with Bike (Commute)',
  ]);
  const rested = sleep.filter((hours) => hours >= 7).length;
  expect(rows[0].map((row) => row.split(':')[0])).toEqual([
    `7 h or more, ${rested} days`,
    `Less, ${200 - rested} days`,
  ]);
  expect([unlinked, tooEarly]).toEqual([['Weight'], ['Meditate: Needs 9 more days with both']]);
});

test('someone who is quitting is not asked for more slips', async () => {
  const { track, linksOf, normal } = await linking();
  const mood = await track(
    { name: 'Mood', ...MEASURED },
    DAYS.map(() => 5 + normal()),
  );
  const goal = { direction: 'quit', value: 0, unitId: null, per: 'day' };
  await track(
    { name: 'No smoking', kind: 'yesno', goal },
    DAYS.map((day) => (day % 100 === 0 ? 1 : null)),
  );
  expect((await linksOf(mood)).tooEarly).toEqual(['No smoking: Too few slips to tell']);
});

test.each([
  ['en-US', 'Lower on days with Gym', ['With, 60 days: 120.0 mmHg', 'Without, 110 days: 130.0 mmHg']],
  ['es-ES', 'Baja los días con Gym', ['Con, 60 días: 120,0 mmHg', 'Sin, 110 días: 130,0 mmHg']],
])(
  'days without the gym count, a month away does not, and Comparison agrees in two bars (%s)',
  async (tag, headline, rows) => {
    const { track, chart, linksOf } = await linking(tag);
    const went = (day) => (day * 5) % 17 < 6;
    const present = (value) => [
      ...DAYS.map((day) => (day >= 85 && day < 115 ? null : value(day < 85 ? day : day - 30))),
      null,
    ];
    const gym = await track(
      { name: 'Gym', kind: 'yesno' },
      present((day) => (went(day) ? 1 : null)),
    );
    const pressure = await track(
      { name: 'Pressure', unitId: 'mmhg', ...MEASURED },
      present((day) => (went(day) ? 120 : 130)),
    );

    expect(await linksOf(pressure)).toMatchObject({ headlines: [headline], rows: [rows] });
    const sameDay = await chart('comparison', [gym, pressure], { view: 'sameDay', period: 'all' });
    expect(sameDay.rows).toEqual(rows.map((row) => row.replace(':', ' ·')));
    expect(sameDay.finding).toMatch(/^(On days with|Los días con) Gym, Pressure .* 170 /);
    expect((await chart('comparison', [gym, pressure], { view: 'nextDay', period: 'all' })).finding).toMatch(
      /^(No clear|Sin relación)/,
    );
  },
);

test('two unrelated habits, with nothing else logged, don’t seem to avoid each other', async () => {
  const { track, linksOf, random } = await linking();
  const habit = (name) =>
    track(
      { name, kind: 'yesno' },
      DAYS.map(() => (random() < 0.3 ? 1 : null)),
    );
  await habit('Wine');
  expect((await linksOf(await habit('Gym'))).headlines).toEqual([]);
});

test('averages that would point the wrong way allow for the weekend, and say so', async () => {
  const { track, linksOf, random, normal, calendar } = await linking();
  const weekend = DAYS.map((day) => Number(weekdayOf(calendar.today - 199 + day) % 6 === 0));
  const wine = weekend.map((isWeekend) => Number(random() < (isWeekend ? 0.7 : 0.1)));
  await track({ name: 'Wine', kind: 'yesno' }, wine);
  const { headlines, links } = await linksOf(
    await track(
      { name: 'Mood', ...MEASURED },
      DAYS.map((day) => 5 + 4 * weekend[day] - wine[day] + normal() / 3),
    ),
  );
  const [{ contrast }] = links;
  expect([headlines, contrast.isAdjusted]).toEqual([['Lower on days with Wine'], true]);
  expect(contrast.groups[0].average - contrast.groups[1].average).toBeCloseTo(-1, 0);
});

test('a hidden tracker is in no list until it is shown', async () => {
  const { track, linksOf, normal } = await linking();
  const values = DAYS.map(() => normal());
  await track({ name: 'Secret', hidden: true, ...MEASURED }, values);
  const mood = await track({ name: 'Mood', ...MEASURED }, values);
  expect(await linksOf(mood)).toMatchObject({ headlines: [], unlinked: [], tooEarly: [] });
  expect((await linksOf(mood, true)).headlines).toEqual(['Higher with higher Secret']);
});

test('a formula is not compared with its inputs, nor with a formula that shares one', async () => {
  const { store, add, log, calculate } = await openNotebook({ owned: true });
  const [cost] = [await add('Cost'), await add('Walk')];
  await Promise.all([log('Cost', 10, '26T08:00'), log('Walk', 3, '26T08:00')]);
  const [half] = [await calculate('Half', '[Cost]/2'), await calculate('Twice', '[Cost]*2')];
  for (const tracker of [cost, half]) {
    const { tooEarly } = await store.read((reader) =>
      loadLinks(reader, tracker, ALL_DAYS, { today: 20_754, weekStart: 1 }, false),
    );
    expect(tooEarly.map(({ factor }) => factor.tracker.name)).toEqual(['Walk']);
  }
});
