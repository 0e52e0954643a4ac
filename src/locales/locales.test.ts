import { expect, test } from 'vitest';

import { localeFor } from '@/lib/text/locale';

import { en, es, flatten } from '../../test/support/strings';
import { translatorFor } from '../../test/support/translator';
import enFirst from './en/first';
import esFirst from './es/first';

const placeholdersByKey = (strings) =>
  Object.fromEntries(
    flatten(strings).map(([key, text]) => [
      key,
      [...new Set(text.match(/(?<={{)\w+/g))].filter((name) => name !== 'count').sort(),
    ]),
  );

test('English and Spanish have the same keys and placeholders', () => {
  expect(placeholdersByKey(es)).toEqual(placeholdersByKey(en));
  expect(placeholdersByKey(esFirst)).toEqual(placeholdersByKey(enFirst));
});

test.each(['7:30 p.m.', '7:30\u202fa.\u00a0m.'])('a sentence that ends with %s has one full stop', (when) => {
  expect(translatorFor(localeFor('es-MX'))('lock.reset.waiting', { when })).toContain(`${when} Desbloquear`);
});

test('no string is empty, and every singular has its plural', () => {
  const all = [...flatten(en), ...flatten(es)];
  const keys = new Set(all.map(([key]) => key));
  expect(all.filter(([, text]) => !text.trim())).toEqual([]);
  expect([...keys].filter((key) => key.endsWith('_one') && !keys.has(key.replace(/_one$/, '_other')))).toEqual([]);
});
