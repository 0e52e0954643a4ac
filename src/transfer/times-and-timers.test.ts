import { expect, test } from 'vitest';

import { adopt } from '@/actions/adopt';
import { startTimer, stopTimer } from '@/actions/timers';
import { runningTimers } from '@/lib/timers';

import { emptyDevice, withBackups } from '../../test/support/backups';
import { charting } from '../../test/support/charts';
import { csvOf, jsonOf, reportOf } from '../../test/support/exports';
import { entryLines, importAfresh, importInto } from '../../test/support/importing';
import { act, openStore } from '../../test/support/store';
import { checkinFileOf, readCheckinFile } from './checkin-file';

const LIGHTS = { name: 'Lamp off', kind: 'time', captureStyle: 'clock', overnight: true, blankDays: null };
const GUITAR = { name: 'Guitar', unitId: 'min', captureStyle: 'timer', overnight: false, blankDays: 'unknown' };

async function notebook() {
  const { store, track } = await charting();
  return { store, lights: await track(LIGHTS, [23.5 * 60, 30]), guitar: await track(GUITAR, [12.5]) };
}

test.each([
  ['en-US', 'es-ES'],
  ['es-ES', 'en-US'],
])('a CSV from %s brings back times, timers and blank days in %s', async (tag, locale) => {
  const { store } = await notebook();
  const csv = await csvOf(store, { tag });
  const { entries, trackers, errors } = await importAfresh(csv, { locale });
  expect(csv).toMatch(/[,;]00:30[,;]/);
  expect([errors, entries]).toEqual([[], await entryLines(store)]);
  expect(trackers).toMatchObject([LIGHTS, GUITAR]);
  expect((await importInto(store, csv)).added).toBe(0);
});

test('a sheet’s column of times is a time of day, and a cell that is none is reported', async () => {
  const { trackers, entries, errors } = await importAfresh(
    'Date,Lamp\n2026-10-01,11:30 PM\n2026-10-02,12 am\n2026-10-03,late',
  );
  expect([trackers[0].kind, errors]).toEqual(['time', ['4 notATime']]);
  expect(entries).toEqual(['Lamp | 2026-10-01 12:00 | 1410', 'Lamp | 2026-10-02 12:00 | 0']);
});

test('JSON and the report write times by the clock', async () => {
  const { store, lights } = await notebook();
  const { trackers, entries } = JSON.parse(await jsonOf(store));
  expect(entries.map(({ value }) => value)).toEqual(['23:30', '00:30', 12.5]);
  expect(trackers).toMatchObject([{ kind: 'time', overnight: true }, GUITAR]);
  const words = (await reportOf(store, { trackers: [lights] })).html.replace(/(?:<[^>]*>|\s)+/g, ' ');
  expect(words).toContain('Count 2 Average 12:00 AM Range 11:30 PM – 12:30 AM');
});

test('a check-in file carries the settings', async () => {
  const { store, lights, guitar } = await notebook();
  const { bytes, ...file } = checkinFileOf(store.catalog, {
    name: 'Evening',
    icon: 'moon',
    trackerIds: [lights.id, guitar.id],
  });
  const friend = await openStore();
  await act(friend, adopt, {
    definition: await readCheckinFile({ ...file, size: bytes.length, read: async () => bytes }),
  });
  expect(friend.catalog.trackers).toMatchObject([LIGHTS, GUITAR]);
});

test('a backup takes a running timer to a new device, and restarts none that was stopped since', async () => {
  const { store, guitar } = await notebook();
  const [old, fresh] = [withBackups({ store }), await emptyDevice()];
  const { id } = await act(store, startTimer, guitar.id);
  const backup = await old.backUp();
  await act(store, stopTimer, id);
  for (const device of [old, fresh]) await device.restore(backup);
  expect([old, fresh].map((device) => runningTimers(device.store.catalog).length)).toEqual([0, 1]);
  expect(fresh.store.catalog.trackers).toMatchObject([LIGHTS, GUITAR]);
});
