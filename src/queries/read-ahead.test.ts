import { afterEach, expect, test } from 'vitest';

import { logEntry } from '@/actions/entries';
import { createTracker } from '@/actions/trackers';
import { loadSummary } from '@/db/repos/summary';
import { dayFromDate } from '@/lib/time/days';

import { act, openStore } from '../../test/support/store';
import { answerAhead, forgetReadAhead, query, readAhead } from './read-ahead';

const calendar = { today: dayFromDate(2026, 10, 28), dayStart: 0, weekStart: 0 };

afterEach(forgetReadAhead);

async function afterReadingAhead(...others) {
  const store = await openStore();
  const { id } = await act(store, createTracker, { name: 'Water', kind: 'number' });
  await act(store, logEntry, { trackerId: id, value: 2 });
  const [water] = store.catalog.trackers;
  await readAhead(store, [...others, query(loadSummary, water, 'week', calendar)]);
  return { store, water };
}

test('an answer read ahead serves the same query and no other', async () => {
  const { water } = await afterReadingAhead();
  expect(answerAhead(loadSummary, [water, 'week', { ...calendar }]).whole.value).toBe(2);
  expect(answerAhead(loadSummary, [water, 'month', calendar])).toBeUndefined();
});

test('a commit discards it', async () => {
  const { store, water } = await afterReadingAhead();
  await act(store, logEntry, { trackerId: water.id, value: 1 });
  expect(answerAhead(loadSummary, [water, 'week', calendar])).toBeUndefined();
});

test('a query that fails is left to its screen, and spoils no other', async () => {
  const failing = () => Promise.reject(new Error('Unreadable'));
  const { water } = await afterReadingAhead(query(failing));
  expect(answerAhead(failing, [])).toBeUndefined();
  expect(answerAhead(loadSummary, [water, 'week', calendar]).whole.value).toBe(2);
});
