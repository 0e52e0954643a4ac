import { expect, test } from 'vitest';

import { localeFor } from '@/lib/text/locale';

import { translatorFor } from '../../test/support/translator';
import en from './en';
import es from './es';

const flatten = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const placeholdersByKey = (strings) =>
  Object.fromEntries(
    flatten(strings).map(([key, text]) => [
      key,
      [...new Set(text.match(/(?<={{)\w+/g))].filter((name) => name !== 'count').sort(),
    ]),
  );

test('English and Spanish have the same keys and placeholders', () => {
  expect(placeholdersByKey(es)).toEqual(placeholdersByKey(en));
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
