import { expect, test } from 'vitest';

import { moveCard } from '@/actions/cards';
import { logEntry } from '@/actions/entries';
import { createTracker } from '@/actions/trackers';
import { loadOverviews } from '@/db/repos/overview';
import { loadSummary } from '@/db/repos/summary';
import { localeFor } from '@/lib/text/locale';
import { dayFromDate, noonOf } from '@/lib/time/days';
import { joinParts } from '@/lib/units/format';

import { openSets } from '../../../test/support/sets';
import { act, openStore } from '../../../test/support/store';
import { translatorFor } from '../../../test/support/translator';
import { shownCards } from './cards';
import { cardsFor, chartCard, HERO_CARD, PLACES_CARD, suggestedCards, summaryCard } from './offers';
import { tallyToday } from './today';
import { cardName, describeLack, leadingParts } from './words';

const locale = localeFor('en-US');
const t = translatorFor(locale);
const calendar = { today: dayFromDate(2026, 10, 14), dayStart: 0, weekStart: 0 };

async function setUp() {
  const store = await openStore();
  const goal = { value: 8, unitId: 'cup_us', direction: 'atLeast', per: 'day' };
  const water = await act(store, createTracker, { name: 'Water', kind: 'number', unitId: 'cup_us', goal });
  const mood = await act(store, createTracker, { name: 'Mood', kind: 'rating' });
  return {
    store,
    water,
    mood,
    add: (...drafts) => act(store, (tx) => tx.createMany('card', drafts)),
    log: (tracker, value, daysAgo = 0) =>
      act(store, logEntry, { trackerId: tracker.id, value, moment: noonOf(calendar.today - daysAgo, store.clock) }),
    hide: (tracker) => act(store, (tx) => tx.update('tracker', tracker.id, { hidden: true })),
    names: (showHidden = false) => shownCards(store.catalog, showHidden).map((card) => cardName(t, card)),
  };
}

test('every card that is offered can be shown, in the order it was added', async () => {
  const { water, mood, add, names } = await setUp();
  await add(...cardsFor(water, mood), PLACES_CARD);
  expect(names()).toEqual([
    'Water, Summary',
    'Water, Current streak',
    'Water, Trend',
    'Water, Streak',
    'Water, Distribution',
    'Water, Heatmap',
    'Water, Map',
    'Water and Mood, Comparison',
    'Places',
  ]);
});

test('the suggestions lead with the logging streak and the trackers that have goals', async () => {
  const { store, water, mood, add, names } = await setUp();
  await add(...suggestedCards(store.catalog, [mood, water]));
  expect(names()).toEqual(['Logging streak', 'Water, Summary', 'Mood, Summary', 'Water, Trend', 'Mood, Trend']);
  expect(shownCards(store.catalog, false).map(({ period }) => period)).toEqual([null, 'day', null, null, null]);
});

test('a pair is suggested once, under its first number', async () => {
  const { store, make, named } = await openSets();
  await make('Blood pressure');
  const ids = suggestedCards(store.catalog, store.catalog.trackers).flatMap(({ trackerIds }) => trackerIds);
  expect(ids).toContain(named('Systolic').id);
  expect(ids).not.toContain(named('Diastolic').id);
});

test('a hidden tracker’s cards show only with Show Hidden, and a comparison keeps its other half', async () => {
  const { water, mood, add, hide, names } = await setUp();
  await add(summaryCard(water), chartCard('comparison', water, mood));
  await hide(water);
  expect(names()).toEqual(['Mood, Trend']);
  expect(names(true)).toEqual(['Water, Summary', 'Water and Mood, Comparison']);
});

test('a card waits while its tracker is deleted or has not arrived, and never turns into the logging streak', async () => {
  const { store, water, add, names } = await setUp();
  await add({ kind: 'streak', trackerIds: [water.id] }, { kind: 'chart', chartType: 'map', trackerIds: ['unsynced'] });
  await act(store, (tx) => tx.remove('tracker', [water.id]));
  expect(names()).toEqual([]);
  await act(store, (tx) => tx.restore('tracker', [water.id]));
  expect(names()).toEqual(['Water, Current streak']);
});

test('cards follow a merge, and a tracker is not compared with itself', async () => {
  const { store, water, add, names } = await setUp();
  const agua = await act(store, createTracker, { name: 'Agua', kind: 'number' });
  await add(summaryCard(agua), chartCard('comparison', water, agua));
  await act(store, (tx) => tx.create('merge', { fromId: agua.id, intoId: water.id }));
  expect(names()).toEqual(['Water, Summary', 'Water, Trend']);
});

test('moving a card leaves the cards out of sight where they were', async () => {
  const { store, water, mood, add, hide, names } = await setUp();
  const [hero, , summary, places] = await add(HERO_CARD, summaryCard(mood), summaryCard(water), PLACES_CARD);
  await hide(mood);
  await act(store, moveCard, [places.id, hero.id, summary.id], places.id);
  expect(names(true)).toEqual(['Places', 'Logging streak', 'Mood, Summary', 'Water, Summary']);
  await act(store, moveCard, [hero.id, summary.id, places.id], places.id);
  expect(names(true)).toEqual(['Logging streak', 'Mood, Summary', 'Water, Summary', 'Places']);
});

test('a summary adds up its own period, a blank one is not zero, and a rating leads with its count', async () => {
  const { store, water, mood, log } = await setUp();
  for (const [value, daysAgo] of [
    [2, 1],
    [3, 10],
    [4, 100],
    [5, 1000],
  ])
    await log(water, value, daysAgo);
  await log(mood, 4);
  const figure = async (tracker, span) => {
    const { whole } = await store.read((reader) => loadSummary(reader, tracker, span, calendar));
    return joinParts(leadingParts({ t, locale, catalog: store.catalog }, tracker, whole));
  };
  const figures = await Promise.all(['day', 'week', 'month', 'year', 'all'].map((span) => figure(water, span)));
  expect(figures).toEqual(['—', '2 cups', '5 cups', '9 cups', '14 cups']);
  expect(await figure(mood, 'day')).toBe('1 entry');
});

test('a summary says that there are no entries yet only where there are none', async () => {
  const { store, water, mood, log } = await setUp();
  const meter = await act(store, createTracker, { name: 'Odometer', kind: 'number', meter: true });
  await log(meter, 1000);
  await log(water, 2, 40);
  const lack = async (tracker, span) =>
    describeLack(t, span, (await store.read((reader) => loadSummary(reader, tracker, span, calendar))).whole);
  expect(await lack(water, 'month')).toBe('Nothing in this period');
  expect(await lack(meter, 'all')).toBe('No amount');
  expect(await lack(mood, 'all')).toBe('No entries yet');
});

test('the hero counts today’s entries, and the goals of trackers in sight', async () => {
  const { store, water, mood, log, hide } = await setUp();
  await log(water, 8);
  await log(mood, 4);
  await log(mood, 2, 1);
  const tally = async () => {
    const { trackers } = store.catalog;
    const overviews = await store.read((reader) => loadOverviews(reader, trackers, calendar));
    return tallyToday(trackers, new Map(trackers.map(({ id }, index) => [id, overviews[index]])));
  };
  expect(await tally()).toEqual({ entries: 2, goals: 1, goalsMet: 1 });
  await hide(water);
  expect(await tally()).toEqual({ entries: 2, goals: 0, goalsMet: 0 });
});
