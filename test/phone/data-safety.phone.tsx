import { Disk, FOLDER_BACKENDS } from '../fakes/folder-backends';
import { MEGABYTE, oddHistory } from '../support/odd-history';
import { add, backToTabs, device, field, fill, launch, names, open, pick, shown, stored, tap, wait } from './support';

const text = () => shown().join(' | ');

test('another history is shown before it is merged, and its long texts are kept whole', async () => {
  const disk = new Disk();
  disk.files.set('tablet.nbsync', new Uint8Array(oddHistory(Date.now())));
  const remember = jest.fn(async () => {});
  const syncFolders = {
    supported: true,
    pick: async () => ({ folder: FOLDER_BACKENDS[device.platform === 'ios' ? 'iCloud' : 'Android'](disk), remember }),
    remembered: async () => null,
    pause: async () => {},
  };
  await launch('/settings/sync', { syncFolders });
  await add('tracker', { name: 'Tea' });
  const choose = () => tap(/^(Use iCloud Drive|Choose folder)$/);

  await choose();
  expect(text()).toMatch(/Merge with this folder\?.*4 trackers \(Load, Diary, .*7 entries.*Tablet/);
  await tap('Close');
  expect([remember.mock.calls.length, disk.files.size, (await stored('tracker')).length]).toEqual([0, 1, 1]);

  await choose();
  await tap('Merge and sync');
  await wait();
  expect(remember).toHaveBeenCalled();
  expect(shown()).toContain('The clock on Tablet is about 1 year ahead of this device’s');

  await open('/entries/noted');
  expect(field('Note (optional)').props.value).toHaveLength(1001);
  await fill('Value', '8');
  await tap('Save');
  const saved = (await stored('entry')).find(({ id }) => id === 'noted');
  expect([saved.value, saved.note === MEGABYTE]).toEqual([8, true]);
});

test('a backup brings back an erased entry when asked to', async () => {
  await launch('/settings/data');
  const [water] = await add('tracker', { name: 'Water' });
  await add('entry', { trackerId: water.id, value: 3 });
  await tap(/^Back up now/);
  const [{ id }] = await stored('entry');
  await open(`/entries/${id}`);
  await tap(/^Delete/);
  await open('/deleted');
  await tap(/^Erase.*Water/);
  await tap('Erase');

  await open('/settings/data');
  [device.fileToPick] = device.shared;
  await tap(/^Restore a backup/);
  await tap('Choose a file');
  expect(names()).not.toContain('Restore');
  await tap('Bring back what was erased since');
  await tap('Restore');
  expect(await stored('entry')).toMatchObject([{ trackerId: water.id, value: 3 }]);
});

test('Quick Log asks about a future time, and the entry becomes the latest when that comes', async () => {
  await launch('/trackers');
  const [weight] = await add('tracker', { name: 'Weight', aggregation: 'avg' });
  await add('entry', { trackerId: weight.id, value: 70 });
  await open(`/log/${weight.id}`);
  await fill('Value', '99');
  await tap(/^Change the time/);
  await pick(/^Time/, '12:05');
  await tap('Save');
  expect(shown()).toContain('Save it in the future?');
  await tap('Save anyway');
  await backToTabs();
  const row = () => names('link').find((name) => name.startsWith('Weight, '));
  expect(row()).toMatch(/^Weight, 70,/);
  await wait(5 * 60_000);
  expect(row()).toMatch(/^Weight, 99,/);
});

test('a check-in asks the same question', async () => {
  await launch('/checkins');
  const [water] = await add('tracker', { name: 'Water' });
  await add('checkin', { name: 'Evening', icon: 'moon', trackerIds: [water.id] });
  await tap(/^Start/);
  await fill('Water', '6');
  await tap(/^Change the time/);
  await pick(/^Date/, '2027-10-28');
  await tap('Save');
  expect(text()).toMatch(/Save it in the future\?.*Oct 28, 2027/);
  await tap('Change the time');
  expect(await stored('session')).toEqual([]);
});
