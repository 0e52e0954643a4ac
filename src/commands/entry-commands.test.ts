import { expect, test, vi } from 'vitest';

import { logEntry } from '@/actions/entries';
import { createTracker } from '@/actions/trackers';
import { loadLaterStrings, setLanguage } from '@/context/language';
import { localeFor } from '@/lib/text/locale';

import { entryLines, importAfresh } from '../../test/support/importing';
import { act, appWith, openStore } from '../../test/support/store';
import { commandContext, execute, findCommand } from './menu-items';

// Node cannot load these two.
vi.mock('expo-router', () => ({ router: {} }));
vi.mock('react-native', () => ({
  Platform: { OS: 'ios' },
  Dimensions: { get: () => ({ width: 1440 }), addEventListener() {} },
}));

test.each([
  ['en-US', { name: 'Weight', kind: 'number', unitId: 'kg' }, 72.45],
  ['es-ES', { name: 'Peso', kind: 'number', unitId: 'kg' }, 72.45],
  ['en-US', { name: 'Water', kind: 'number', unitId: 'cup_us' }, 2],
  ['es-ES', { name: 'Vitaminas', kind: 'yesno' }, 1],
])('in %s, copied entries of %j import with their tracker, unit and note', async (locale, draft, value) => {
  await setLanguage(null, localeFor(locale)).then(loadLaterStrings);
  const app = appWith(await openStore({ locale }));
  const copyText = vi.fn();
  app.services.clipboard = { copyText };
  const { id: trackerId } = await act(app.store, createTracker, draft);
  const { id } = await act(app.store, logEntry, { trackerId, value, note: '=1+1' });

  await execute(findCommand('entry.copy'), commandContext(app, { trackerId, entryIds: [id] }));
  const { entries, trackers } = await importAfresh(copyText.mock.lastCall[0], { locale });
  expect(entries).toEqual(await entryLines(app.store));
  expect(trackers).toMatchObject([draft]);
});
