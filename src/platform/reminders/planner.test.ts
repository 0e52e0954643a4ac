import { expect, test } from 'vitest';

import { planner } from './planner';

test('a plan hands over what changed, and spares an alarm that is about to ring', async () => {
  const pending = new Map([['left over', { id: 'left over', at: 900 }]]);
  let [now, scheduled] = [0, []];
  const plan = planner({
    now: () => now,
    pending: async () => [...pending.values()],
    schedule: async (reminder) => void (pending.set(reminder.id, reminder), scheduled.push(reminder.id)),
    cancel: async (id) => void pending.delete(id),
  });
  const [a, b, c, d] = ['a', 'b', 'c', 'd'].map((id, index) => ({ id, at: (index + 1) * 100, title: 'Water' }));
  await plan([a, b, c, d]);
  [now, scheduled] = [101, []];
  await plan([b, { ...c, title: 'Agua' }]);
  expect([scheduled, [...pending.keys()]]).toEqual([['c'], ['a', 'b', 'c']]);
});
