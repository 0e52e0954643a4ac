import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { reportClosing, reportOpen, reportOpening, reportUnchanged, takeHeldKeys } from '@/context/dialogs';

import { holdIfWaiting, releaseHeldKeys } from './type-ahead';

const router = vi.hoisted(() => ({ canGoBack: () => true, back: vi.fn() }));
vi.mock('expo-router', () => ({ router }));
vi.mock('@/context/layout', () => ({}));
vi.useFakeTimers();

let answered, inserted, stop;
vi.stubGlobal('document', { execCommand: (_command, _showUi, text) => (inserted += text) });

beforeEach(() => {
  [answered, inserted] = [[], ''];
  router.back.mockClear();
  stop = releaseHeldKeys(() => answered.push(...takeHeldKeys().map(({ key }) => key)));
});
afterEach(() => stop());

const press = (key) => holdIfWaiting({ key } as KeyboardEvent);

test.each([
  ['Enter Control k w e', 300, 'k w e'],
  ['Enter Control k w e', 10_000, ''],
  ['Enter Control k w Escape', 300, ''],
  ['a Control k w e', 300, ''],
])('of "%s" in a dialog that closes %d ms later, "%s" is answered then', (keys, closesInMs, expected) => {
  setTimeout(reportOpen(), closesInMs);
  for (const key of keys.split(' ')) {
    if (!press(key) && key === 'Enter') reportClosing();
  }
  vi.runAllTimers();
  expect(answered.join(' ')).toBe(expected);
});

test('a refused save drops the held keys and gives the keyboard back to the form', () => {
  const close = reportOpen();
  reportClosing();
  expect(press('j')).toBe(true);
  reportUnchanged();
  expect(press('7')).toBe(false);
  close();
  vi.runAllTimers();
  expect(answered).toEqual([]);
});

test('keys are not run as commands while another dialog is still open', () => {
  const [closeLower, closeUpper] = [reportOpen(), reportOpen()];
  reportClosing();
  press('j');
  closeUpper();
  closeLower();
  vi.runAllTimers();
  expect(answered).toEqual([]);
});

test.each([
  ['7 3 Backspace 2 Enter', 300, '72', 0],
  ['7 Escape', 300, '', 1],
  ['7 2', 10_000, '', 0],
])('of "%s" before a dialog that opens %d ms later, "%s" is typed into it', async (keys, opensInMs, text, backs) => {
  reportOpening();
  expect(keys.split(' ').every(press)).toBe(true);
  vi.advanceTimersByTime(opensInMs);
  const close = reportOpen();
  await vi.runAllTimersAsync();
  close();
  expect(inserted).toBe(text);
  expect(router.back).toHaveBeenCalledTimes(backs);
});
