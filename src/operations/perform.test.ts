import { expect, test, vi } from 'vitest';

import { changeLook } from '@/actions/themes';
import { notify, useNotice } from '@/context/notices';

import { appWith, openStore } from '../../test/support/store';
import { commit } from './perform';
import { undoOrRedo } from './undo';

vi.mock('expo-router', () => ({ router: {} }));
vi.mock('@/context/language', () => ({ translate: (key) => key, say: ({ key }) => key }));

test.each([
  [{ text: 'Not a picture', failure: true }, null],
  [{ text: 'Deleted Water' }, { text: 'Deleted Water' }],
])('after %j, an operation that succeeds quietly leaves %j', async (notice, left) => {
  const app = appWith(await openStore());
  notify(notice);
  await commit(app, { name: { key: 'themes.change' }, write: (tx) => changeLook(tx, { texture: 'dots' }) });
  expect(useNotice.getState().notice).toEqual(left);
});

test('Undo says so when another device has changed all that the step wrote', async () => {
  const app = appWith(await openStore());
  await commit(app, { name: { key: 'themes.change' }, write: (tx) => changeLook(tx, { texture: 'dots' }) });
  await app.store.write((tx) => changeLook(tx, { texture: 'grid' }));
  await undoOrRedo(app, 'undo');
  expect(useNotice.getState().notice).toEqual({ text: 'conflicts.overtaken.undo', failure: true });
});
