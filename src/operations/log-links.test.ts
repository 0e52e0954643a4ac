import { expect, test, vi } from 'vitest';

import { createTracker } from '@/actions/trackers';
import { loadLaterStrings, setLanguage } from '@/context/language';
import { setPreference } from '@/context/preferences';
import { localeFor } from '@/lib/text/locale';

import { entryLines } from '../../test/support/importing';
import { act, appWith, openStore } from '../../test/support/store';
import { followLogLink, LINK_SECRET } from './log-links';

// Node cannot load these two.
vi.mock('expo-router', () => ({ router: {} }));
vi.mock('react-native', () => ({
  Platform: { OS: 'ios' },
  Dimensions: { get: () => ({ width: 390 }), addEventListener() {} },
}));

test('a link’s Yes is logged once a day, unless it brings a note', async () => {
  await setLanguage(null, localeFor('en-US')).then(loadLaterStrings);
  const app = appWith(await openStore());
  await act(app.store, createTracker, { name: 'Floss', kind: 'yesno' });
  setPreference(LINK_SECRET, 'abc');
  const link = 'tracker=Floss&value=yes&secret=abc';
  await Promise.all([followLogLink(app, link), followLogLink(app, link)]);
  expect(await entryLines(app.store)).toHaveLength(1);
  await followLogLink(app, `${link}&note=Again`);
  expect(await entryLines(app.store)).toHaveLength(2);
});
