import { copyFileSync } from 'node:fs';
import { expect, test } from 'vitest';

import { editEntry, logEntry } from '@/actions/entries';
import { createTracker } from '@/actions/trackers';
import { loadReview } from '@/db/repos/review';
import { MINUTE } from '@/lib/time/days';

import { FakeClock } from '../../test/fakes/clock';
import { nodeEngine, nodeFolder } from '../../test/support/node-folder';
import { sqliteDriver } from '../../test/support/sqlite-driver';
import { act, openStore } from '../../test/support/store';
import { temporaryDirectory } from '../../test/support/sync-devices';
import { temporaryDatabase } from '../../test/support/temporary-databases';

/** Gives a device and a copy of it, once each has changed the same note before hearing of the other. */
async function editedOnBoth({ hasExcludedFile }) {
  const [clock, folder] = [new FakeClock(), nodeFolder(temporaryDirectory())];
  const [old, fresh] = [1, 2].map(() => ({
    path: temporaryDatabase(),
    excludedFile: hasExcludedFile ? temporaryDatabase() : undefined,
  }));
  const open = ({ path, excludedFile }) => openStore({ clock, driver: { ...sqliteDriver(path), excludedFile } });
  const before = await open(old);
  const { id: trackerId } = await act(before, createTracker, { name: 'Pain', kind: 'number' });
  const { id } = await act(before, logEntry, { trackerId, value: 3 });
  await act(before, editEntry, id, { note: 'Ankle' });
  await nodeEngine(before, folder).round('full');
  await before.close();
  copyFileSync(old.path, fresh.path);

  const devices = [await open(old), await open(fresh)];
  for (const [index, note] of ['Knee', 'Hip'].entries()) {
    clock.advance(MINUTE);
    await act(devices[index], editEntry, id, { note });
  }
  for (const device of [...devices, ...devices]) await nodeEngine(device, folder).round('full');
  return { devices, keptId: devices.map(({ deviceId }) => deviceId === before.deviceId) };
}

test.each([
  ['an iPhone that is restored from another’s backup', true, [true, false]],
  ['a copied browser profile', false, [true, true]],
])('%s loses no edit to its original, and offers only the one that it never saw', async (_, hasExcludedFile, kept) => {
  const { devices, keptId } = await editedOnBoth({ hasExcludedFile });
  expect(keptId).toEqual(kept);
  for (const device of devices) {
    expect(await device.read(({ sql }) => sql.all('SELECT note FROM entries'))).toEqual([{ note: 'Hip' }]);
    expect((await device.read(loadReview)).conflicts).toMatchObject([{ edits: [{ values: { note: 'Knee' } }] }]);
  }
});
