import { expect, test } from 'vitest';

import { HOUR, MINUTE } from '@/lib/time/days';

import { planner } from './planner';

function phone() {
  const state = { now: 0, scheduled: [], pending: new Map([['left over', { id: 'left over', wall: NaN }]]) };
  const start = () =>
    planner({
      wallNow: () => state.now,
      pending: async () => [...state.pending.values()],
      async schedule({ id, timing }, fingerprint) {
        state.pending.set(id, { id, fingerprint, wall: Number(timing.wall) });
        state.scheduled.push(id);
      },
      cancel: async (id) => void state.pending.delete(id),
    });
  return { state, start };
}

test('a plan hands over what changed, and spares an alarm that is about to ring', async () => {
  const { state, start } = phone();
  const plan = start();
  const [a, b, c, d] = ['a', 'b', 'c', 'd'].map((id, index) => ({
    id,
    title: 'Water',
    timing: { repeat: 'never', wall: (index + 1) * 100 },
  }));
  await plan([a, b, c, d]);
  Object.assign(state, { now: 101, scheduled: [] });
  await plan([b, { ...c, title: 'Agua' }]);
  expect([state.scheduled, [...state.pending.keys()]]).toEqual([['c'], ['a', 'b', 'c']]);
});

test('after a start a repeating alarm is set again once, but not while it may be ringing late', async () => {
  const { state, start } = phone();
  const daily = [{ id: 'daily', title: 'Water', timing: { repeat: 'daily', minute: 15 * 60 } }];
  await start()(daily);
  Object.assign(state, { now: 15 * HOUR + MINUTE, scheduled: [] });
  const plan = start();
  await plan(daily);
  expect(state.scheduled).toEqual([]);
  state.now += HOUR;
  await plan(daily);
  await plan(daily);
  expect(state.scheduled).toEqual(['daily']);
});
