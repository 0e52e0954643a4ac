import { describe, expect, test } from 'vitest';

import { adopt } from '@/actions/adopt';
import { createCheckin, editCheckin } from '@/actions/checkins';
import { deleteTracker, restoreWithPartner } from '@/actions/deleted';
import { deleteEntries, editEntry } from '@/actions/entries';
import { editTracker } from '@/actions/trackers';
import { loadJudgements } from '@/db/repos/day-history';
import { loadBackground } from '@/db/repos/form-background';
import { loadLastSessions } from '@/db/repos/last-sessions';
import { loadLastCheckin, loadSessionPage } from '@/db/repos/sessions';
import { idsOf } from '@/lib/collections';
import { showCard } from '@/lib/dashboard/cards';
import { spendingCards } from '@/lib/dashboard/split-offers';
import { calculationOf } from '@/lib/formulas/calculation';
import { templateOf } from '@/lib/library/recognise';
import { statusOf } from '@/lib/goals/status';
import { describePlan } from '@/lib/goals/words';
import { describeSetOffer, setOffersFor } from '@/lib/library/set-offers';
import { accessTo } from '@/lib/purchases';
import { ALL_DAYS, noonOf } from '@/lib/time/days';
import { makeReport } from '@/transfer/report';

import { theme, SIZE } from '../../../test/support/charts';
import { openSets } from '../../../test/support/sets';
import { act } from '../../../test/support/store';
import { answerOf, valueWith } from './answers';
import { definitionOf } from './definition';
import { describeSet, repeatOf } from './logged';
import { typedAcross } from './pair-typing';
import { hasOwnRow, listedName } from './pairs';

const listed = ({ catalog }) =>
  catalog.trackers.filter((one) => hasOwnRow(catalog, one)).map((one) => listedName(catalog, one));

describe('one line makes a set', () => {
  test.each([
    ['Blood pressure', 'Systolic, Diastolic, Pulse · Takes 3 of your 10 free places'],
    ['BP', 'Systolic, Diastolic, Pulse · Takes 3 of your 10 free places'],
    ['Tensión arterial', 'Systolic, Diastolic, Pulse · Takes 3 of your 10 free places'],
    ['Morning blood pressure in mmHg', 'Systolic, Diastolic, Pulse · Takes 3 of your 10 free places'],
    ['BP morning and evening', 'Systolic, Diastolic, Pulse · twice a day · Takes 3 of your 10 free places'],
    ['Blood pressure daily', 'Systolic, Diastolic, Pulse · every day · Takes 3 of your 10 free places'],
    ...[
      'BP under 130/80',
      'keep my blood pressure below 130 over 80',
      'BP (goal: 130/80 mmHg)',
      'BP <130/80',
      'Blood pressure 130/80 or less',
      'Tensión por debajo de 13/8',
    ].map((line) => [line, 'Systolic, Diastolic, Pulse · at most 130/80 mmHg · Takes 3 of your 10 free places']),
    ...['BP under 130/80 twice a day', 'BP morning and night, max 130/80'].map((line) => [
      line,
      'Systolic, Diastolic, Pulse · at most 130/80 mmHg · twice a day · Takes 3 of your 10 free places',
    ]),
    ['BP 128/82', 'Systolic, Diastolic, Pulse · Takes 3 of your 10 free places'],
    ['Bench press kg x reps', 'Bench press, Bench press reps · Takes 2 of your 10 free places'],
    ['Blood pressure pills', undefined],
    ['Systolic blood pressure', undefined],
    ['Tension', undefined],
    ['Spending', undefined],
  ])('%s', async (line, made) => {
    const { format } = await openSets({ owned: false });
    const offer = setOffersFor(line, format()).find(({ leads }) => leads);
    expect(offer && describeSetOffer(format(), offer)).toBe(made);
  });

  test('a blood pressure keeps its limit only if both numbers do, and its chart draws both', async () => {
    const { store, format, calendar, named, make, type, chart } = await openSets();
    expect((await make('BP under 130/80')).name).toBe('BP');
    await type('bp 135/75 on monday', 'bp 125/92 yesterday', 'bp 125/78');
    const { today } = calendar();
    const statuses = [today - 2, today - 1, today].map(async (day) => {
      const [judgement] = await store.read((reader) => loadJudgements(reader, [named('Systolic')], day, calendar()));
      return `${judgement.verdict}: ${statusOf(format(), named('Systolic'), judgement, today).text}`.replace(
        /\s/g,
        ' ',
      );
    });
    expect(await Promise.all(statuses)).toEqual([
      'missed: 5 mmHg over',
      'missed: 12 mmHg over',
      'holding: Within the limit',
    ]);
    expect(describePlan(format(), named('Systolic'))).toMatch(/^At most 130\/80\smmHg · as needed$/);
    const { legend, draw } = await chart('trend', ['Systolic']);
    expect(legend.at(-1).label).toMatch(/^Goal: at most 130\/80\smmHg$/);
    expect(
      draw(SIZE)
        .marks.find(({ strokeDasharray }) => strokeDasharray === '3 4')
        .d.match(/M/g),
    ).toHaveLength(2);
  });

  test('a name that matches a template offers it', async () => {
    const { format } = await openSets();
    const titles = ['spending', 'Migraine', 'Guitar'].map((line) =>
      setOffersFor(line, format()).map(({ title }) => title),
    );
    expect(titles).toEqual([['Spending, from the Library'], ['Migraine diary, from the Library'], []]);
  });
});

describe('a pair', () => {
  test('is one row, one figure and one chart', async () => {
    const book = await openSets();
    await book.make('Blood pressure');
    await book.type('bp 140/90 oct 26', 'bp 127/81 oct 27', 'bp 129/83 oct 27');
    expect(listed(book.store)).toEqual(['Blood pressure', 'Pulse']);
    expect(await book.figure('Systolic')).toBe('132/85 mmHg');
    const { rows, legend } = await book.chart('trend', ['Systolic']);
    expect(rows).toEqual(['Mon, Oct 26 · 140/90 mmHg', 'Tue, Oct 27 · 128/82 mmHg']);
    expect(legend.map(({ label }) => label)).toEqual(['Systolic', 'Diastolic']);
  });

  test('is found in a check-in that never declared one, until the user parts it', async () => {
    const book = await openSets();
    const { id, pair } = await book.use('blood-pressure');
    await act(book.store, editTracker, book.named('Systolic').id, { name: 'Top' });
    expect([pair, listed(book.store)]).toEqual([null, ['Blood pressure', 'Pulse', 'Pulse pressure']]);
    await act(book.store, editCheckin, id, { pair: { notation: 'over', trackerIds: [] } });
    expect(listed(book.store).slice(0, 2)).toEqual(['Top', 'Diastolic']);

    const items = idsOf([await book.add('Weight'), await book.add('DIA'), await book.add('SYS')]);
    await act(book.store, createCheckin, { name: 'Morning', icon: 'heart', items });
    expect(listed(book.store).slice(-2)).toEqual(['Weight', 'SYS/DIA']);
  });

  test('never shows a hidden half', async () => {
    const book = await openSets();
    await book.make('BP');
    await book.type('bp 128/82');
    await book.store.write((tx) => tx.update('tracker', book.named('Diastolic').id, { hidden: true }));
    expect(await book.figure('Systolic')).toBe('128 mmHg');
  });

  test('is typed across its two fields', async () => {
    const book = await openSets();
    await book.make('BP');
    const typed = (input) =>
      Object.values(typedAcross(book.store.catalog.pairs[0], { input, unitId: 'mmhg' }, book.format()) ?? {}).map(
        (one) => one.input,
      );
    expect(['128', '128/', '128/82'].map(typed)).toEqual([[], ['128'], ['128', '82']]);
  });

  test('of weight and reps logs each set, and repeats the last', async () => {
    const book = await openSets();
    const checkin = await book.make('Bench press kg x reps');
    await book.type('bench 3x8 @ 60kg', 'bench 65kg x 6');
    expect((await book.store.read((reader) => loadSessionPage(reader, checkin.id, 10))).total).toBe(4);
    expect(await book.figure('Bench press reps')).toBe('30 reps');
    const last = await book.store.read((reader) => loadLastCheckin(reader, checkin.id));
    expect(describeSet(book.format(), repeatOf(book.format(), checkin, last))).toBe('65 kg × 6');
  });
});

describe('split by', () => {
  async function spending() {
    const book = await openSets();
    const checkin = await book.use('spending');
    await book.type('spending 185 groceries oct 26', ...[25, 26, 27].map((day) => `spending 5 eating out oct ${day}`));
    return { ...book, checkin };
  }

  test('divides the money, also on the category’s own chart, unless the money is hidden', async () => {
    const book = await spending();
    const shares = ['Groceries · $185.00 · 92.5%', 'Eating out · $15.00 · 7.5%'];
    expect(await book.split('Spent', 'Expense category')).toEqual(shares);
    expect(await book.chart('distribution', ['Expense category'])).toMatchObject({
      rows: shares,
      notes: ['Total for each option'],
    });
    await act(book.store, editTracker, book.named('Spent').id, { hidden: true });
    expect((await book.chart('distribution', ['Expense category'])).rows[0]).toBe('Eating out · 3 entries · 75%');
  });

  test('is a section of the report, and a card', async () => {
    const { store, format, calendar } = await spending();
    const { trackers } = store.catalog;
    const job = {
      store,
      trackers,
      range: ALL_DAYS,
      formatContext: format(),
      calendar: calendar(),
      theme,
      progress() {},
    };
    expect((await makeReport(job, 'Report', '')).html).toMatch(/Spent, split by Expense category[^]*\$185.00 · 92.5%/);
    const card = showCard(store.catalog, 'card', spendingCards(store.catalog, trackers)[0], false);
    expect(card.split).toEqual({ amount: trackers[0], by: trackers[1] });
  });

  test('stacks a trend, filters it and the past check-ins, and loses no amount', async () => {
    const book = await spending();
    expect((await book.split('Spent', 'Expense category', 'trend'))[1]).toBe(
      'Mon, Oct 26 · $190.00 · Groceries $185.00, Eating out $5.00',
    );
    const [amount, by] = ['Spent', 'Expense category'].map(book.named);
    const only = by.options[0].id;
    expect(await book.split('Spent', 'Expense category', 'trend', only)).toEqual(['Mon, Oct 26 · $185.00 · Groceries']);
    const page = await book.store.read((reader) =>
      loadSessionPage(reader, book.checkin.id, 10, undefined, { split: { amount, by, only } }),
    );
    expect(page.total).toBe(1);
    await book.log('Spent', 50);
    expect((await book.split('Spent', 'Expense category'))[1]).toBe('Not given · $50.00 · 20%');
  });
});

describe('a formula reads a check-in’s values together', () => {
  test('fuel between two odometer readings belongs to that distance', async () => {
    const book = await openSets();
    const economy = async () => [await book.latest('Fuel economy'), await book.figure('Fuel economy')];
    await book.use('fuel');
    await book.type('fuel 10 gal 50000 mi oct 5');
    expect(await economy()).toEqual([expect.stringMatching(/needs another reading/), '—']);
    await book.type('fuel 10 gal 50300 mi oct 12');
    expect(await economy()).toEqual(['30.0 mi/gal', '30.0 mi/gal']);
    await book.type('fuel 5 gal $20 oct 15');
    expect(await economy()).toEqual(['30.0 mi/gal', '30.0 mi/gal']);

    const { catalog } = book.store;
    const context = { ...book.format(), units: catalog.units };
    const answers = Object.entries({ Fuel: '10', Odometer: '50900' }).map(([name, input]) =>
      answerOf(catalog, context, book.named(name), undefined, { input, unitId: book.named(name).unitId }),
    );
    const { operands, run } = calculationOf(catalog, book.named('Fuel economy'));
    const background = await book.store.read((reader) => loadBackground(reader, operands, undefined, []));
    expect(run((operand) => valueWith(answers, background, operand))).toBe(40);

    await book.type('odometer 50500 oct 14', 'fuel 10 gal 50900 mi oct 20');
    expect(await economy()).toEqual(['40.0 mi/gal', '36.0 mi/gal']);
  });

  test('a run with no time leaves the pace alone', async () => {
    const book = await openSets();
    await book.use('run');
    await book.type('run 3 mi in 28:30 oct 20');
    const { entries } = await book.type('run 10 mi in 90 min oct 22');
    await act(book.store, deleteEntries, [entries[1].id]);
    await book.log('Running', 4);
    expect([await book.latest('Pace'), await book.figure('Pace')]).toEqual(['9:30 min/mi', '9:30 min/mi']);
    expect(await book.figure('Running')).toBe('17 mi');
  });

  test('trackers that are all logged one by one still give a result', async () => {
    const book = await openSets();
    await book.use('month-end');
    await book.log('Income', 3000, '01T09:00');
    await book.log('Expenses', 2400, '20T09:00');
    expect([await book.latest('Left over'), await book.figure('Savings rate')]).toEqual(['$600.00', '20%']);
  });
});

test('a meter’s rise belongs to the days between its readings', async () => {
  const book = await openSets();
  await book.use('meters');
  await book.type('electricity 1000 dec 1 2025', 'electricity 1500 jan 1 2026');
  const used = (from, to) => book.figure('Electricity meter', from, to);
  expect(await used('2025-12-01', '2025-12-31')).toBe('500 kWh');
  expect(await used('2026-01-01', '2026-01-31')).toBe('—');
  expect(await used('2025-12-08', '2025-12-14')).toBe('about 113 kWh');
  const { rows } = await book.chart('trend', ['Electricity meter'], { shift: -10 });
  expect(rows.map((row) => row.split(' · ')[1])).toEqual(Array(31).fill('about 16 kWh'));
});

test('a past check-in follows its entries when they are moved or deleted', async () => {
  const { store, clock, calendar, use, type } = await openSets();
  const { id } = await use('spending');
  const { entries } = await type('spending 5 fun');
  const times = () =>
    store.read(async (reader) => [
      (await loadLastSessions(reader)).get(id)?.at,
      ...(await loadSessionPage(reader, id, 10)).pastCheckins.map(({ session }) => session.at),
    ]);
  const moment = noonOf(calendar().today - 3, clock);
  for (const entry of entries) await act(store, editEntry, entry.id, { moment });
  expect(await times()).toEqual([moment.at, moment.at]);
  await act(store, deleteEntries, idsOf(entries));
  expect(await times()).toEqual([undefined]);
});

describe('templates', () => {
  test('arrive grouped, and a second use has trackers of its own', async () => {
    const { store, use } = await openSets();
    await use('baby');
    await use('baby', { name: 'Leo' });
    const bottles = store.catalog.trackers.filter(({ name }) => name.startsWith('Bottle'));
    expect(bottles.map(({ name, group }) => [name, group])).toEqual([
      ['Bottle', 'Baby care'],
      ['Bottle (Leo)', 'Leo'],
    ]);
  });

  test('are free as shared files too, unless a formula was changed', async () => {
    const sender = await openSets({ tag: 'es-ES' });
    const checkin = await sender.use('fuel');
    const definition = definitionOf(sender.store.catalog, checkin);
    const { store } = await openSets({ owned: false });
    await act(store, adopt, { definition, templateId: templateOf(definition).id, reuses: false });
    expect([store.catalog.trackers.length, accessTo(store.catalog, 'calculated')]).toEqual([6, 'freeTry']);

    await act(sender.store, editTracker, sender.named('Rendimiento').id, {
      formula: sender.stored('[Combustible] / [Odómetro] * 100'),
    });
    expect(templateOf(definitionOf(sender.store.catalog, checkin))).toBeUndefined();
  });
});

test('a deleted blood pressure comes back whole, and brings nothing else with it', async () => {
  const { store, use } = await openSets();
  await use('blood-pressure');
  const ids = idsOf(store.catalog.trackers);
  for (const id of ids) await act(store, deleteTracker, id);
  await act(store, restoreWithPartner, ids[0]);
  expect(store.catalog.trackers.map(({ name }) => name)).toEqual(['Systolic', 'Diastolic']);
});
