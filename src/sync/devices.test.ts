import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';

import { DAY, HOUR, MINUTE } from '@/lib/time/days';

import { withBackups } from '../../test/support/backups';
import { syncEach, twoDevices } from '../../test/support/sync-devices';
import { clockWarnings } from './devices';
import { inspectFolder } from './inspect';

const warningsOn = ({ engine }) =>
  clockWarnings(engine.state.devices).map(({ name, isOurs, clockOffset }) => [
    isOurs ? 'this device' : name,
    Math.round(clockOffset / DAY),
  ]);

describe('of devices with one name', () => {
  const namesSeenBy = ({ engine }) => engine.state.devices.map(({ name }) => name).sort();

  test('each newcomer takes a number', async () => {
    const { phone, another } = await twoDevices();
    const computers = [await another('Computer'), await another('Computer'), await another('Computer')];
    await syncEach(...computers, ...computers, phone);
    expect(namesSeenBy(phone)).toEqual(['Computer', 'Computer (2)', 'Computer (3)']);
    expect(namesSeenBy(computers[0])).toEqual(['Computer (2)', 'Computer (3)']);
  });

  test('only one takes a number if both are already in the folder', async () => {
    const { phone, another } = await twoDevices();
    const [first, second] = [await another('Computer'), await another('Computer')];
    await first.sync();
    const { list } = second.folder;
    second.folder.list = async () => [];
    await second.sync();
    second.folder.list = list;
    await syncEach(first, second, first, second, phone);
    expect(namesSeenBy(phone)).toEqual(['Computer', 'Computer (2)']);
  });
});

describe('a clock', () => {
  test.each([365, -365])('%i days off is named on every device until it is corrected', async (days) => {
    const { phone, laptop, another, clock } = await twoDevices();
    let error = days * DAY;
    const tablet = await another('Tablet', { ...clock, now: () => clock.now() + error });
    const all = [phone, laptop, tablet];
    const settle = async () => {
      for (let round = 0; round < 3; round++) await syncEach(...all).then(() => clock.advance(10 * MINUTE));
    };
    await settle();
    expect(all.map(warningsOn)).toEqual([[['Tablet', days]], [['Tablet', days]], [['this device', days]]]);
    expect(phone.engine.state.devices.every(({ changedAt }) => changedAt <= clock.now())).toBe(true);

    error = 0;
    await settle();
    const newcomer = await another('Desktop');
    await newcomer.sync();
    expect([...all, newcomer].flatMap(warningsOn)).toEqual([]);
  });

  test('is not doubted for a few minutes, or for a file that took months to arrive', async () => {
    const { phone, laptop, another, clock } = await twoDevices();
    await laptop.sync();
    clock.advance(90 * DAY);
    const tablet = await another('Tablet', { ...clock, now: () => clock.now() + 10 * MINUTE });
    await syncEach(tablet, phone, tablet);
    expect([phone, tablet].flatMap(warningsOn)).toEqual([]);
  });
});

describe('a chosen folder', () => {
  const inspect = (device) => inspectFolder(withBackups(device), device.folder, () => undefined);

  test('that holds another history is described, and neither side changes', async () => {
    const { phone, laptop, clock, names } = await twoDevices();
    const [water, old] = [await phone.track('Water'), await phone.track('Old')];
    const entries = [await phone.log(water, 1), await phone.log(water, 2), await phone.log(water, 3)];
    await phone.sync();
    clock.advance(HOUR);
    await phone.store.write((tx) => tx.remove('entry', [entries[0]]).then(() => tx.remove('tracker', [old])));
    await phone.sync();
    await laptop.track('Tea');
    const files = names();
    expect(await inspect(laptop)).toMatchObject({
      trackerNames: ['Water'],
      entries: 2,
      devices: [{ name: 'Phone', changedAt: clock.now() }],
      unreadFiles: 0,
    });
    expect([names(), await laptop.values()]).toEqual([files, []]);
  });

  test('needs no question if it is empty, the device is empty, or they have synced before', async () => {
    const { phone, laptop } = await twoDevices();
    await laptop.sync();
    await phone.track('Water');
    expect(await inspect(phone)).toBeNull();
    await phone.sync();
    expect(await inspect(phone)).toBeNull();
    expect(await inspect({ ...(await twoDevices()).phone, folder: phone.folder })).toBeNull();
  });

  test('whose files have not been downloaded is not taken for empty', async () => {
    const { phone, path } = await twoDevices();
    await phone.track('Water');
    writeFileSync(join(path, 'tablet.nbsync'), '');
    expect(await inspect(phone)).toMatchObject({ unreadFiles: 1 });
  });
});
