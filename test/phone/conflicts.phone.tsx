import { editedLine, makeSyncFile } from '../support/sync-files';
import { add, launch, shown, stored, tap, wait } from './support';

const POLL = 30_000;

/** A sync folder that another device writes to. */
function sharedFolder() {
  const files = new Map();
  const folder = {
    name: 'Notchbook',
    list: async () => Array.from(files, ([name, bytes]) => ({ name, size: bytes.length })),
    read: async (name) => files.get(name) ?? null,
    write: async (name, bytes) => void files.set(name, bytes),
    remove: async (name) => void files.delete(name),
    watch: () => () => {},
  };
  return { files, syncFolders: { supported: true, remembered: async () => folder, pause: async () => {} } };
}

test('values that lost are announced, and can be taken or dismissed', async () => {
  const { files, syncFolders } = sharedFolder();
  await launch('/trackers', { syncFolders });
  await add('tracker', { name: 'Water' });
  const [{ id, updatedAt, deviceId, deletedAt, erasure, ...fields }] = await stored('tracker');
  const water = ['tracker', id, updatedAt, deviceId, deletedAt, erasure, fields];
  const versions = [
    editedLine(water, 'other.1f2e3d', Date.now() + 1, { name: 'Agua', group: 'Salud' }),
    editedLine(water, 'third', Date.now() + 2, { name: 'Drinks', group: 'Health' }),
  ];
  files.set('tablet.nbsync', new Uint8Array(makeSyncFile(versions)));
  await wait(POLL);
  expect(shown()).toContain('2 changes were replaced by ones made on another device');

  await tap('Review');
  expect(shown().join(' | ')).toContain('Drinks · Name | Now: Drinks | Not used: Agua | Changed on Tablet');
  await tap('Use this instead: Agua');
  await tap('Dismiss Agua · Group');
  expect(await stored('tracker')).toMatchObject([{ name: 'Agua', group: 'Health' }]);
  expect(shown()).not.toContain('Changes to review');
});
