import { expect, test } from 'vitest';

import { logEntry } from '@/actions/entries';
import { createTracker } from '@/actions/trackers';
import { inputFor, readInput } from '@/lib/capture/draft';
import { exportedValue } from '@/lib/entries/cells';
import { describeEntry } from '@/lib/entries/describe';
import { NO_VALUE, valueProblem } from '@/lib/entries/rules';
import { readValues } from '@/lib/phrases/log-values';
import { KINDS } from '@/lib/records/trackers';
import { localeFor } from '@/lib/text/locale';

import { act, openStore } from '../../../test/support/store';
import { translatorFor } from '../../../test/support/translator';
import { isLoggable, setsOwnTime } from './index';

const locale = localeFor('en-US');
const t = translatorFor(locale);

const EXAMPLES = {
  number: { draft: { unitId: 'km' }, said: 'five km', shown: '5 km', exported: 5 },
  yesno: { said: 'Sí!', shown: 'Yes', exported: true },
  rating: { said: '★★★★☆', shown: '4 of 5', exported: 4 },
  choice: { draft: { options: [{ label: 'Walk' }, { label: 'Bus' }] }, said: 'bu', shown: 'Bus', exported: 'Bus' },
  time: { said: '11:30pm', shown: '11:30 PM', exported: '23:30' },
  color: { said: 'coral', shown: '#FF7F50', exported: '#ff7f50' },
  note: { said: 'Sun was out', shown: 'Sun was out', exported: 'Sun was out' },
};

test.each(KINDS.filter((kind) => isLoggable({ kind })))('a %s reads back whatever it writes', async (kind) => {
  const { draft, said, shown, exported } = EXAMPLES[kind];
  const store = await openStore();
  const tracker = await act(store, createTracker, { name: 'It', kind, ...draft });
  const { catalog } = store;
  const context = { t, locale, catalog, units: catalog.units };

  const [value] = readValues(tracker, said.split(' '), context);
  const entry = await act(store, logEntry, { trackerId: tracker.id, ...value });

  expect(describeEntry(context, tracker, entry)).toBe(shown);
  expect(exportedValue(tracker, entry)).toBe(exported);
  expect(readValues(tracker, shown.split(/\s/), context)).toEqual([value]);
  expect(readInput(tracker, inputFor(tracker, entry, context), context)).toEqual({ value });
  expect(valueProblem(catalog, tracker, NO_VALUE, locale)?.key ?? 'now').toMatch(
    setsOwnTime(tracker) ? 'now' : /Missing$/,
  );
});
