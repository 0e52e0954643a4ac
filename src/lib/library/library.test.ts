import { describe, expect, test } from 'vitest';

import { adopt } from '@/actions/adopt';
import { logEntry } from '@/actions/entries';
import { recordOwnership } from '@/actions/purchases';
import { logSession } from '@/actions/sessions';
import { createTracker } from '@/actions/trackers';
import { loadBackground } from '@/db/repos/form-background';
import { loadOverviews } from '@/db/repos/overview';
import { planAdoption } from '@/lib/checkins/adoption';
import { answerOf, valueWith } from '@/lib/checkins/answers';
import { catalogOf } from '@/lib/checkins/definition';
import { faultIn } from '@/lib/checkins/definition-rules';
import { oneTapValue } from '@/lib/entries/rules';
import { calculationOf, resultNumber } from '@/lib/formulas/calculation';
import { isLoggable } from '@/lib/kinds';
import { accessTo } from '@/lib/purchases';
import { LANGUAGES, localeFor } from '@/lib/text/locale';
import { calendarNow } from '@/lib/time/calendar';
import { DAY } from '@/lib/time/days';
import { describeOverview } from '@/lib/trackers/overview';
import { joinParts, unitLabel } from '@/lib/units/format';
import { CURRENCIES } from '@/lib/units/presets/currencies';

import { FakeClock } from '../../../test/fakes/clock';
import { act, openStore } from '../../../test/support/store';
import { formatContextFor, translatorFor } from '../../../test/support/translator';
import { definitionFor, unitGroupOf, unitsOffered } from './definitions';
import { CATEGORIES, searchLibrary, TEMPLATES } from './index';

const US = localeFor('en-US');
const template = (id) => TEMPLATES.find((other) => other.id === id)!;
const using = (templateId, more = {}, locale = US) => ({
  templateId,
  definition: definitionFor(template(templateId), locale),
  ...more,
});

test('there are at least 24 templates, each with an id of its own', () => {
  expect(new Set(TEMPLATES.map(({ id }) => id)).size).toBe(TEMPLATES.length);
  expect(TEMPLATES.length).toBeGreaterThanOrEqual(24);
});

test.each(LANGUAGES)(
  'in %s, every template is valid in every region, and with each unit that it offers',
  (language) => {
    const faults = [...CURRENCIES.map(({ regions }) => regions[0]), 'TR'].flatMap((region) => {
      const locale = { ...US, language, region };
      return TEMPLATES.flatMap((each) => {
        const others = Object.entries(region === 'GB' ? each.trackers : {}).flatMap(([key, tracker]) =>
          unitsOffered(tracker, locale)
            .slice(0, 4)
            .map((unitId) => ({ [unitGroupOf(each, key)]: unitId })),
        );
        return [{}, ...others].map((picked) => ({
          region,
          id: each.id,
          fault: faultIn(definitionFor(each, locale, picked)),
        }));
      });
    });
    expect(faults.filter(({ fault }) => fault)).toEqual([]);
  },
);

test.each(['en-US', 'es-MX'])(
  'in %s, all templates can be used together, with no clash of names and no try spent',
  async (tag) => {
    const store = await openStore();
    await act(store, recordOwnership, 'play', ['unlimited']);
    for (const { id } of TEMPLATES) await act(store, adopt, using(id, {}, localeFor(tag)));
    expect(store.catalog.trackers.filter(({ name }) => name.endsWith('(2)'))).toEqual([]);
    expect(accessTo(store.catalog, 'calculated')).toBe('freeTry');
  },
);

test.each([
  ['fuel', 'en-US', {}, '$, gal, mi, $/gal, $/mi, mi/gal'],
  ['fuel', 'en-GB', {}, '£, L, mi, £/L, £/mi, mi/L'],
  ['fuel', 'es-ES', {}, '€, L, km, €/L, €/km, km/L'],
  ['fuel', 'en-US', { fuel: 'l', money: 'EUR' }, '€, L, mi, €/L, €/mi, mi/L'],
  ['month-end', 'en-US', { money: 'EUR' }, '€, €, €, %'],
  ['weigh-in', 'en-US', {}, 'lb, in, %'],
  ['blood-sugar', 'en-CA', {}, 'mmol/L, g, IU'],
  ['baby', 'en-US', {}, 'min, fl oz, min'],
  ['meters', 'es-MX', {}, 'kWh, m³, m³'],
  ['eating', 'es-ES', {}, 'vasos, raciones, g, bebidas'],
  ['asthma', 'es-ES', {}, 'L/min, inhalaciones'],
])('%s in %s with %j is in %s', (id, tag, picked, labels) => {
  const locale = localeFor(tag);
  const { trackers, units } = catalogOf(definitionFor(template(id), locale, picked));
  expect(trackers.flatMap(({ unitId }) => (unitId ? unitLabel(units.get(unitId)!, locale) : [])).join(', ')).toBe(
    labels,
  );
});

test('a tracker of the same name is reused only where a formula can read it', async () => {
  const store = await openStore();
  await act(store, createTracker, { name: 'fuel', kind: 'number', unitId: 'l' });
  await act(store, createTracker, { name: 'Odometer', kind: 'number', unitId: 'mi' });
  const plan = (wishes) => planAdoption(store.catalog, using('fuel', { wishes: new Map(Object.entries(wishes)) }));
  expect(plan({}).rows.slice(1, 3)).toMatchObject([
    { fate: 'reuse' },
    { fate: 'create', name: 'Odometer (2)', twin: undefined },
  ]);
  expect(plan({ fuel: { reuse: false } }).rows[1].name).toBe('Fuel (2)');
  expect(plan({ cost: { name: 'FUEL' } }).rows[0].problem?.key).toBe('common.name.taken');

  await act(store, adopt, using('fuel', { wishes: new Map([['odometer', { leftOut: true }]]) }));
  expect(store.catalog.trackers.map(({ name }) => name)).toEqual(['fuel', 'Odometer', 'Fuel cost', 'Price per unit']);
  expect([...store.catalog.records.unit.values()]).toMatchObject([{ plural: '$/gal' }]);
});

test.each([
  ['odometer', 'en', ['fuel', 'charging']],
  ['MIGRANA diario', 'es', ['migraine']],
  ['headache', 'en', ['migraine']],
  ['fumar', 'es', ['quitting']],
  ['zeppelin', 'en', []],
] as const)('a search for "%s" in %s finds %j', (query, language, ids) => {
  expect(searchLibrary(CATEGORIES, query, language).flatMap(({ templates }) => templates.map(({ id }) => id))).toEqual(
    ids,
  );
});

describe('calculated fields follow what is typed', () => {
  function results(store, ...inputs) {
    const { catalog } = store;
    const context = { t: translatorFor(US), locale: US, units: catalog.units };
    const answers = catalog.trackers
      .filter(isLoggable)
      .map((tracker, place) =>
        answerOf(catalog, context, tracker, undefined, { input: inputs[place] ?? '', unitId: tracker.unitId }),
      );
    return Promise.all(
      catalog.trackers
        .filter(({ formula }) => formula)
        .map(async (tracker) => {
          const { operands, run } = calculationOf(catalog, tracker);
          const background = await store.read((reader) => loadBackground(reader, operands, undefined, []));
          return resultNumber(run((operand) => valueWith(answers, background, operand)));
        }),
    );
  }

  test('a fuel stop uses the rise of the odometer, and never the last stop’s numbers', async () => {
    const store = await openStore();
    const {
      id,
      trackerIds: [cost, fuel, odometer],
    } = await act(store, adopt, using('fuel'));
    expect(await results(store, '40', '10', '1000')).toEqual([4, null, null]);
    await act(store, logSession, id, {
      values: { [cost]: { value: 40 }, [fuel]: { value: 10 }, [odometer]: { value: 1000 } },
    });
    expect(await results(store, '36', '12', '1300')).toEqual([3, 0.12, 25]);
    expect(await results(store, '36', '', '900')).toEqual([null, null, null]);
    expect(await results(store, '36', '0', '1300')).toEqual([null, 0.12, null]);
  });

  test('days since a period run on through a No and restart at a Yes', async () => {
    const clock = new FakeClock();
    const store = await openStore({ clock });
    const { id, trackerIds } = await act(store, adopt, using('cycle'));
    await act(store, logSession, id, { values: { [trackerIds[0]]: { value: 1 } } });
    clock.advance(3.5 * DAY);
    expect(await Promise.all(['', '0', '1'].map((input) => results(store, input)))).toEqual([[3], [3], [0]]);
  });
});

describe('a template keeps its promise', () => {
  async function rowOf(store, name) {
    const format = formatContextFor(store);
    const calendar = calendarNow(store.catalog, store.clock, format.locale);
    const tracker = store.catalog.trackers.find((one) => one.name === name);
    const [overview] = await store.read((reader) => loadOverviews(reader, [tracker], calendar));
    const { value, when } = describeOverview(format, tracker, overview, calendar, store.clock.now());
    return `${joinParts(value)} | ${when}`.replace(/\s/g, ' ');
  }

  test('quitting counts clean days with no slip ever logged, and asks each day for the money kept', async () => {
    const clock = new FakeClock();
    const store = await openStore({ clock });
    const { trackerIds } = await act(store, adopt, using('quitting'));
    await act(store, logEntry, { trackerId: trackerIds[2], value: 8 });
    clock.advance(30 * DAY);
    expect(await rowOf(store, 'Staying free')).toBe('30 days free | From Oct 28');
    expect(await rowOf(store, 'Money not spent')).toBe('Not yet | $8.00 · Oct 28');
  });

  test('a sick day says how long ago the last dose was, also after midnight', async () => {
    const clock = new FakeClock('2026-10-28T22:00:00-04:00');
    const store = await openStore({ clock });
    const { trackerIds } = await act(store, adopt, using('sick-day'));
    const medicine = store.catalog.trackerById.get(trackerIds[2]);
    await act(store, logEntry, { trackerId: medicine.id, ...oneTapValue(medicine) });
    clock.set('2026-10-29T03:40:00-04:00');
    expect(await rowOf(store, 'Medicine')).toBe('1 dose | 5 h 40 min ago');
  });
});
