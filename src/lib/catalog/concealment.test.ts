import { expect, test } from 'vitest';

import { createTracker } from '@/actions/trackers';
import { readFormula } from '@/lib/formulas/read';
import { localeFor } from '@/lib/text/locale';
import { mergeCandidates } from '@/lib/trackers/merging';

import { act, openStore } from '../../../test/support/store';
import { translatorFor } from '../../../test/support/translator';
import { concealHidden } from './concealment';

test('a formula finds a hidden tracker by its alias or its name, but not while it is locked, and Merge never does', async () => {
  const [store, locale] = [await openStore(), localeFor('en-US')];
  const water = await act(store, createTracker, { name: 'Water', kind: 'number' });
  const { id } = await act(store, createTracker, { name: 'Wine', kind: 'number', hidden: true });
  const shown = (locked) => ({ ...store.catalog, ...concealHidden(store.catalog, translatorFor(locale), locked) });
  const finds = (locked) =>
    ['[Hidden tracker]', '[wine]'].map((text) =>
      Boolean(
        readFormula(text, { catalog: shown(locked), locale }, { id: '', name: '', formula: null }).formula?.includes(
          id,
        ),
      ),
    );
  expect([finds(false), finds(true)]).toEqual([
    [true, true],
    [false, false],
  ]);
  expect(mergeCandidates(shown(false), shown(false).trackerById.get(water.id))).toEqual([]);
});
