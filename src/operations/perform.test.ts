import { expect, test, vi } from 'vitest';

import { changeLook } from '@/actions/themes';
import { notify, useNotice } from '@/context/notices';

import { appWith, openStore } from '../../test/support/store';
import { commit } from './perform';

vi.mock('expo-router', () => ({ router: {} }));

test.each([
  [{ text: 'Not a picture', failure: true }, null],
  [{ text: 'Deleted Water' }, { text: 'Deleted Water' }],
])('after %j, an operation that succeeds quietly leaves %j', async (notice, left) => {
  const app = appWith(await openStore());
  notify(notice);
  await commit(app, { name: { key: 'themes.change' }, write: (tx) => changeLook(tx, { texture: 'dots' }) });
  expect(useNotice.getState().notice).toEqual(left);
});
