import { expect, test, vi } from 'vitest';

import { answerAfterDialog, queueKey } from './after-dialog';

vi.useFakeTimers();

test.each([
  ['Enter Control k w e', 300, 'k w e'],
  ['Enter Control k w e', 10_000, ''],
  ['Enter Control k w Escape', 300, ''],
  ['a Control k w e', 300, ''],
])('of "%s" in a dialog that closes %d ms later, "%s" is answered then', (keys, closesInMs, expected) => {
  const closesAt = Date.now() + closesInMs;
  const isOpen = () => Date.now() < closesAt;
  const answered = [];
  for (const key of keys.split(' ')) {
    const event = Object.assign(new Event('keydown'), { key }) as KeyboardEvent;
    queueKey(event);
    if (key === 'k') answerAfterDialog(event, isOpen, (kept) => answered.push(kept.key));
  }
  vi.runAllTimers();
  expect(answered.join(' ')).toBe(expected);
});
