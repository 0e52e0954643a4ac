import { afterEach, expect, test, vi } from 'vitest';

import { watchTime } from './watch';

afterEach(() => vi.useRealTimers());

test('the time is checked as each minute starts, so a new day shows at midnight', () => {
  vi.useFakeTimers({ now: Date.parse('2026-10-28T23:59:50Z') });
  const checks: string[] = [];
  const services: any = { clock: Date, lifecycle: { onResume: () => () => undefined } };
  const stop = watchTime(services, () => checks.push(new Date().toISOString().slice(11, 19)));

  vi.advanceTimersByTime(80_000);
  stop();
  vi.advanceTimersByTime(80_000);

  expect(checks).toEqual(['00:00:00', '00:01:00']);
});
