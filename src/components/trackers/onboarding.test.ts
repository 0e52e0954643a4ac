import { expect, test } from 'vitest';

import { EMPTY_CATALOG } from '@/lib/catalog';
import { readTrackerLine } from '@/lib/phrases/tracker-line';
import { localeFor } from '@/lib/text/locale';
import en from '@/locales/en/trackers';
import es from '@/locales/es/trackers';

test.each([
  ['en-US', en, ['Water', 'Sleep', 'Mood', 'Took meds', 'Knitting']],
  ['es-ES', es, ['Agua', 'Sueño', 'Ánimo', 'Tomé la medicina', 'Punto']],
])('the editor understands each example of the welcome in %s', (tag, strings, names) => {
  const context = { catalog: EMPTY_CATALOG, locale: localeFor(tag) };
  expect(Object.values(strings.welcome.examples).map((line) => readTrackerLine(line, context).name)).toEqual(names);
});
