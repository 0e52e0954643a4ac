import { readFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import { gunzipSync, unzipSync } from 'fflate';
import { expect, test } from 'vitest';

import { withBackups } from '../../test/support/backups';
import { addEveryRecord, CONNECTED } from '../../test/support/every-record';
import { twoDevices } from '../../test/support/sync-devices';
import { keepDailyBackups } from './backup/daily';
import { checkinFileOf } from './checkin-file';

const unzipped = (bytes) => Buffer.concat(Object.values(unzipSync(bytes)));
const UNPACK = { '.nbsync': gunzipSync, '.zip': unzipped, '.nbmedia': (bytes) => bytes };

test('a connected tracker’s name, address and values are in no sync folder, backup or shared check-in', async () => {
  const { phone: plain, path, names } = await twoDevices();
  const phone = withBackups(plain);
  const ids = await addEveryRecord(phone.store, phone.media);
  await phone.sync();
  await keepDailyBackups(phone, phone.folder);
  expect(new Set(names().map((name) => extname(name)))).toEqual(new Set(Object.keys(UNPACK)));

  const { catalog } = phone.store;
  const places = {
    device: JSON.stringify(await phone.versions()),
    folder: Buffer.concat(names().map((name) => UNPACK[extname(name)](readFileSync(join(path, name))))),
    backup: unzipped(await phone.backUp()),
    checkin: checkinFileOf(catalog, catalog.records.checkin.get(ids.checkin)).bytes,
  };
  const words = ['Weight', 'Solar', new URL(CONNECTED.address).host, String(CONNECTED.value)];
  const found = Object.entries(places).map(([place, content]) => [
    place,
    words.filter((word) => Buffer.from(content).includes(word)),
  ]);
  expect(Object.fromEntries(found)).toEqual({
    device: words,
    folder: ['Weight'],
    backup: ['Weight'],
    checkin: ['Weight'],
  });
});
