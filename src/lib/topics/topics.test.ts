import { expect, test } from 'vitest';

import { EMPTY_CATALOG } from '@/lib/catalog';
import { LANGUAGES, localeFor } from '@/lib/text/locale';

import { TOPICS } from './areas';
import { keysOf } from './lookup';
import { metricsNamed } from './metrics';
import { parseName } from './parse';
import { namesSomethingUnwanted } from './unwanted';

test.each(LANGUAGES)('each word in %s names one topic, and is found when typed', (language) => {
  const lost = TOPICS.flatMap((topic) =>
    keysOf(topic, language).filter((key) => parseName(key, language).terms[0]?.topic !== topic),
  );
  expect(lost).toEqual([]);
});

test.each(['en-US', 'en-GB', 'es-ES', 'es-MX'])('each preset that a topic lists exists in %s', (tag) => {
  const presets = TOPICS.map(({ metrics }) => metrics.replace(/\S+\/\S+/g, '')).join(' ');
  const metrics = metricsNamed(presets, { unitId: null }, { catalog: EMPTY_CATALOG, locale: localeFor(tag) });
  const invented = metrics.flatMap(({ unit }) => unit.newUnit?.plural ?? []);
  expect(invented.filter((name) => !name.includes('/'))).toEqual([]);
});

test.each([
  [
    true,
    'Headache · Had a migraine · Knee pain · Did I smoke · Drank alcohol · Dolor de espalda · Tuve migraña · Fumé',
  ],
  [
    false,
    'Floss · No alcohol · Pain-free day · Migraine pill · Cold plunge · Screens off · Coffee before 2 · Sin azúcar',
  ],
])('a yes is bad news: %s for %s', (isUnwanted, names) => {
  expect(names.split(' · ').filter((name) => namesSomethingUnwanted(name, 'en') !== isUnwanted)).toEqual([]);
});
