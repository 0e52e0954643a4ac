import { expect, test } from 'vitest';

import { localeFor } from '@/lib/text/locale';

import { FIRST_SCREENS, modulesLoadedBy } from '../../test/support/modules';
import { en, es, flatten } from '../../test/support/strings';
import { translatorFor } from '../../test/support/translator';
import enFirst from './en/first';
import enLater from './en/later';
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

test('the first screens name no string that loads later', () => {
  const later = flatten(enLater).map(([key]) => key);
  // A name can stand for a key, for its plural forms, or for the keys that a template completes it to.
  const isLater = (name) =>
    later.some((key) => name === key || key.startsWith(name.replace(/\w$/, '$&_')) || key.startsWith(`${name}.`));
  const named = [...modulesLoadedBy(FIRST_SCREENS)].flatMap(([file, code]) =>
    [...code.matchAll(/(?<=['"`])\w+\.[\w.]*/g)].map(([name]) => ({ file, name })),
  );
  expect(named).toContainEqual({ file: 'src/components/dashboard/dashboard-tab.tsx', name: 'dashboard.addCard' });
  // To mend a failure, move the string to borrowed.ts, or the code to the second bundle.
  expect(named.filter(({ name }) => isLater(name))).toEqual([]);
});
