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

test('an iPhone that is restored from another’s backup is a device of its own, so neither loses an edit to the other', async () => {
  const [clock, folder] = [new FakeClock(), nodeFolder(temporaryDirectory())];
  const [old, fresh] = [1, 2].map(() => ({ path: temporaryDatabase(), excludedFile: temporaryDatabase() }));
  const open = ({ path, excludedFile }) => openStore({ clock, driver: { ...sqliteDriver(path), excludedFile } });
  const before = await open(old);
  const { id: trackerId } = await act(before, createTracker, { name: 'Pain', kind: 'number' });
  const { id } = await act(before, logEntry, { trackerId, value: 3 });
  await nodeEngine(before, folder).round('full');
  await before.close();
  copyFileSync(old.path, fresh.path);

  const phones = [await open(old), await open(fresh)];
  expect(phones.map(({ deviceId }) => deviceId === before.deviceId)).toEqual([true, false]);
  for (const [index, note] of ['Knee', 'Hip'].entries()) {
    clock.advance(MINUTE);
    await act(phones[index], editEntry, id, { note });
  }
  for (const phone of [...phones, ...phones]) await nodeEngine(phone, folder).round('full');
  for (const phone of phones) {
    expect(await phone.read(({ sql }) => sql.all('SELECT note FROM entries'))).toEqual([{ note: 'Hip' }]);
    expect((await phone.read(loadReview)).conflicts).toMatchObject([{ edits: [{ values: { note: 'Knee' } }] }]);
  }
});
