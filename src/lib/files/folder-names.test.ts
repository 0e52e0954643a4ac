import { expect, test } from 'vitest';

import { syncSubfolderOf } from './folder-names';

test.each([
  ['Sync', [], null],
  ['Sync', ['.DS_Store', '.stfolder/'], null],
  ['Sync', ['a.nbsync', 'notes.txt'], null],
  ['Notchbook', ['notes.txt'], null],
  ['Dropbox', ['Photos/', 'notes.txt'], 'Notchbook'],
  ['Dropbox', ['notchbook/'], 'notchbook'],
])('picking %s, which holds %j, syncs through the subfolder %s', (picked, names, home) => {
  const children = names.map((name) => ({ name: name.replace('/', ''), isFolder: name.endsWith('/') }));
  expect(syncSubfolderOf(picked, children)).toBe(home);
});
