import { Disk, FOLDER_BACKENDS, pickedFolders } from '../fakes/folder-backends';
import { readEncryptedFile } from '../support/encrypted-files';
import { readSyncFile } from '../support/sync-files';
import { add, device, field, fill, launch, open, restart, shown, tap, valueOf, wait } from './support';
import { security } from './support/doubles/security';

const isIos = device.platform === 'ios';

/** An iPhone picks the folder in Files. Android is handed one. */
function servicesFor(disk) {
  globalThis.expo.modules.PickedFolder = pickedFolders(disk);
  return isIos ? {} : { syncFolders: { supported: true, remembered: async () => FOLDER_BACKENDS.Android(disk) } };
}

test('a folder is encrypted, stays so across a restart, and asks again if the secure store loses the key', async () => {
  const disk = new Disk();
  const services = servicesFor(disk);
  await launch('/settings/sync', services);
  const [pain] = await add('tracker', { name: 'Pain' });
  if (isIos) await tap('Choose a folder in Files');
  await tap('Encrypt this folder');
  const key = valueOf(field('Sync key'));
  expect(field('Sync key').props.readOnly).toBe(true);
  await tap('Save as a file');
  await wait(1000);
  expect(device.shared.map(({ content }) => content.toString())).toEqual([`${key}\n`]);
  await tap('I have saved it');
  expect(shown()).toContain('This folder is encrypted');

  const notesInFolder = () => {
    const opened = [...disk.files.values()].map((bytes) => readEncryptedFile(bytes, [key]));
    expect(opened).not.toContain(null);
    return opened.flatMap((bytes) => readSyncFile(bytes)?.records ?? []).flatMap(({ fields }) => fields.note ?? []);
  };
  security.isPhoneLocked = true;
  await restart('/settings/sync', services);
  await add('entry', { trackerId: pain.id, value: 4, note: 'first' });
  expect(notesInFolder()).toEqual(['first']);

  security.keychain.clear();
  await restart('/settings/sync', services);
  await add('entry', { trackerId: pain.id, value: 5, note: 'second' });
  expect(shown()).toContain('Sync needs your key');
  await fill('Sync key', key.slice(5));
  await tap('Unlock');
  expect(shown()).toContain('A key has 56 letters and digits, and this has 52.');
  expect(notesInFolder()).toEqual(['first']);
  await fill('Sync key', key.toLowerCase().replaceAll(' ', ''));
  await tap('Unlock');
  expect(notesInFolder()).toEqual(['first', 'second']);
  expect(disk.subfolders.includes('Notchbook')).toBe(isIos);
});

test('an encrypted backup opens only with its key, and not once it is altered', async () => {
  await launch('/settings/data');
  await add('tracker', { name: 'Pain' });
  await tap(/^Back up with encryption/);
  const key = valueOf(field('Backup key'));
  await tap('I have saved it');
  await wait(1000);
  const [file] = device.shared;
  expect(file.name).toBe('notchbook-backup-2026-10-28.nbbackup');
  expect(readEncryptedFile(file.content, [key]).subarray(0, 2).toString()).toBe('PK');

  security.keychain.clear();
  await add('tracker', { name: 'Later' });
  const restoreFrom = async (content) => {
    device.fileToPick = { name: file.name, content };
    await open('/settings/data');
    await tap(/^Restore/);
    await tap(/^Choose a file/);
  };
  await restoreFrom(file.content);
  await fill('Backup key or sync key', key);
  await tap('Unlock');
  expect(shown().join()).toContain('Later');
  await tap('Close');
  await restoreFrom(Buffer.from(file.content).fill(file.content[200] ^ 1, 200, 201));
  expect(shown().join()).toContain('The file was altered after it was encrypted');
});
