import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test, vi } from 'vitest';

import { Disk, documentProvider, FOLDER_BACKENDS } from '../../../test/fakes/folder-backends';
import { nodeEngine, nodeFolder } from '../../../test/support/node-folder';
import { openStore } from '../../../test/support/store';
import { temporaryDirectory } from '../../../test/support/sync-devices';
import { documentFolder, homeOf } from './document-folder';

const EVERY_BYTE = Uint8Array.from({ length: 256 }, (_, byte) => byte);

function twiceOnDirectory() {
  const path = temporaryDirectory();
  mkdirSync(join(path, 'Photos'));
  return [nodeFolder(path), nodeFolder(path)];
}

const twiceOn = (open, disk = new Disk()) => [open(disk), open(disk)];
const backends = Object.entries(FOLDER_BACKENDS);

describe.each([['Node', twiceOnDirectory], ...backends.map(([name, open]) => [name, () => twiceOn(open)])])(
  'the %s folder',
  (_, openTwice) => {
    test('lists files and no subfolders, and gives any bytes back under their exact name', async () => {
      const [mine, theirs] = openTwice();
      expect(await theirs.list()).toEqual([]);
      await mine.write('a b.nbsync', EVERY_BYTE);
      expect(await theirs.list()).toEqual([{ name: 'a b.nbsync', size: 256 }]);
      expect(new Uint8Array(await theirs.read('a b.nbsync'))).toEqual(EVERY_BYTE);
    });

    test('takes a file that has gone since the listing as no failure', async () => {
      const [mine, theirs] = openTwice();
      await mine.write('a', EVERY_BYTE);
      await mine.write('b', EVERY_BYTE);
      await theirs.list();
      await mine.remove('a');
      expect([await theirs.read('a'), await theirs.read('never')]).toEqual([null, null]);
      await theirs.remove('a');
      expect(await theirs.list(new Map([['a', 256]]))).toEqual([{ name: 'b', size: 256 }]);
    });

    test('carries records between two engines', async () => {
      const [mine, theirs] = openTwice();
      const [here, there] = [await openStore(), await openStore()];
      await here.write((tx) => tx.put('setting', 'dayStart', { value: 120 }));
      await nodeEngine(here, mine).round('full');
      await nodeEngine(there, theirs).round('full');
      expect(there.catalog.dayStart).toBe(120);
    });
  },
);

describe.each(backends)('the %s folder in trouble', (name, open) => {
  test('fails with a reason while it is away, and never lists as empty', async () => {
    const folder = open(Object.assign(new Disk(), { away: true }));
    const reason = name === 'iCloud' ? 'signedOut' : 'gone';
    await expect(folder.list()).rejects.toMatchObject({ reason });
    await expect(folder.write('a', EVERY_BYTE)).rejects.toMatchObject({ reason });
  });

  test('says that the disk is full, and leaves no empty file', async () => {
    const folder = open(Object.assign(new Disk(), { full: true }));
    await expect(folder.write('a', EVERY_BYTE)).rejects.toMatchObject({ reason: 'full' });
    expect(await folder.list()).toEqual([]);
  });
});

test('on Android, picking a large folder and listing one each take a single query', async () => {
  const disk = new Disk();
  for (let index = 0; index < 500; index++) disk.files.set(`${index}.pdf`, EVERY_BYTE);
  const documents = documentProvider(disk);
  const list = vi.spyOn(documents, 'list');
  const home = await homeOf(documents, 'content://provider/tree/primary%3ASync/');
  expect(await documentFolder(documents, home).list()).toHaveLength(500);
  expect(list).toHaveBeenCalledTimes(2);
  expect(await homeOf(documents, 'content://provider/tree/primary%3ASync/')).toBe(home);
  expect(disk.subfolders).toEqual(['Photos', 'Notchbook']);
});
