import { afterEach, expect, test, vi } from 'vitest';

import { addCarButton, moveCarButton, removeCarButton } from '@/actions/car';
import { mergeTrackers } from '@/actions/combine-trackers';
import { deleteTracker } from '@/actions/deleted';
import { createTracker } from '@/actions/trackers';
import { shownInCar } from '@/lib/surfaces/car';
import { localeFor } from '@/lib/text/locale';

import { act, openStore } from '../../../test/support/store';
import { translatorFor } from '../../../test/support/translator';
import { startDrive } from './drive';

afterEach(() => void vi.useRealTimers());

async function setUp(...names: string[]) {
  const store = await openStore();
  const make = async (name, more = {}) =>
    (
      await act(store, createTracker, {
        name,
        kind: 'number',
        unitId: 'km',
        defaultValue: { value: 12, unitId: 'km' },
        ...more,
      })
    ).id;
  const ids: string[] = [];
  for (const name of names) ids.push(await make(name));
  for (const id of ids) await act(store, addCarButton, id);

  const locale = localeFor('en-US');
  const parts = {
    formatContext: () => ({ t: translatorFor(locale), locale, catalog: store.catalog }),
    log: vi.fn().mockResolvedValue(true),
    draw: vi.fn().mockResolvedValue(undefined),
    onFault: vi.fn(),
  };
  return {
    ...parts,
    store,
    make,
    ids,
    drive: startDrive(parts),
    shown: () => shownInCar(store.catalog).map(({ name }) => name),
    buttons: () => parts.draw.mock.lastCall![0].buttons,
    press: (id) => parts.draw.mock.lastCall![1](id),
  };
}

test('a fifth button is refused until a place is free', async () => {
  const { store, make, ids, shown } = await setUp('A', 'B', 'C', 'D');
  const fifth = await make('E');
  await expect(act(store, addCarButton, fifth)).rejects.toThrow('incoming.car.full');
  await act(store, removeCarButton, ids[1]);
  await act(store, addCarButton, fifth);
  await act(store, moveCarButton, fifth, 0);
  expect(shown()).toEqual(['E', 'A', 'C', 'D']);
});

test.each([
  [{ defaultValue: null }, 'noDefault'],
  [{ hidden: true }, 'hidden'],
  [{ meter: true }, 'meter'],
  [{ kind: 'yesno', unitId: null, defaultValue: null }, 'notNumber'],
])('a tracker with %j is refused', async (fields, reason) => {
  const { store, make } = await setUp();
  await expect(act(store, addCarButton, await make('A', fields))).rejects.toThrow(`incoming.car.${reason}`);
});

test('merged trackers share a button, and a deleted one loses its own', async () => {
  const { store, ids, shown } = await setUp('A', 'B', 'C');
  await act(store, mergeTrackers, ids[0], ids[1]);
  await act(store, deleteTracker, ids[2]);
  expect(shown()).toEqual(['A']);
});

test('two quick taps log twice, and the button answers without changing its words', async () => {
  const { ids, log, buttons, press } = await setUp('Commute');
  const atRest = buttons();
  vi.useFakeTimers();
  await Promise.all([press(ids[0]), press(ids[0])]);
  const offer = { trackerId: ids[0], value: 12, unitId: 'km' };
  expect(log.mock.calls).toMatchObject([[offer], [offer]]);
  expect(buttons()).toMatchObject([{ title: expect.stringMatching(/^Commute · 12\skm$/), icon: 'checkmark-circle' }]);
  vi.runAllTimers();
  expect(buttons()).toEqual(atRest);
});

test('a tap that could not be saved shows so', async () => {
  const { ids, log, buttons, press, onFault } = await setUp('Commute');
  log.mockRejectedValue(new Error('disk full'));
  await press(ids[0]);
  expect(buttons()[0].icon).toBe('alert-circle');
  expect(onFault).toHaveBeenCalledOnce();
});

test('a tracker hidden during a drive leaves the screen and logs no more', async () => {
  const { store, ids, drive, log, draw, buttons, press } = await setUp('Commute');
  drive.redraw();
  expect(draw).toHaveBeenCalledOnce();
  await store.write((tx) => tx.update('tracker', ids[0], { hidden: true }));
  drive.redraw();
  await press(ids[0]);
  expect(buttons()).toEqual([]);
  expect(log).not.toHaveBeenCalled();
});
