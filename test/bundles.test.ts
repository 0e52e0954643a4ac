import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';

import laterStrings from '@/locales/en/later';

import { modulesLoadedBy } from './support/modules';
import { flatten } from './support/strings';

const routes = readdirSync('src/app', { recursive: true }).filter((file) => file.endsWith('.tsx'));
const START = ['src/components/startup/root.tsx', ...routes.map((file) => `src/app/${file}`)];
const DASHBOARD = 'src/components/dashboard/dashboard-parts.ts';
const start = modulesLoadedBy(START);
const dashboard = modulesLoadedBy([DASHBOARD]);
const matching = (modules, pattern) => [...modules.keys()].filter((file) => pattern.test(file));

test('the first screens load no code that writes', () => {
  const writing = /^src\/(actions\/|transfer\/|db\/transaction|operations\/perform)/;
  expect(start.has('src/db/store.ts')).toBe(true);
  expect(matching(new Map([...start, ...dashboard]), writing)).toEqual([]);
});

test('only the Dashboard’s own bundle holds its cards', () => {
  const cards = /^src\/components\/dashboard\/bodies\//;
  expect(matching(dashboard, cards)).not.toEqual([]);
  expect(matching(start, cards)).toEqual([]);
  expect(matching(modulesLoadedBy(['src/components/startup/deferred-parts.ts']), cards)).toEqual([]);
});

// To mend a failure, move the string to the locales' borrowed.ts, or the code to the second bundle.
test.each(['web', 'ios', 'android'])('on %s, the first screens name no string that loads later', (platform) => {
  const later = flatten(laterStrings).map(([key]) => key);
  // A name stands for a key, its plural forms, or the keys that a template completes it to.
  const isLater = (name) => later.some((key) => key.startsWith(name) && /^($|[._])/.test(key.slice(name.length)));
  const named = [...modulesLoadedBy([...START, DASHBOARD], platform)].flatMap(([file, code]) =>
    [...code.matchAll(/(?<=['"`])\w+(\.\w+)+|(?<=`)\w+(?=\.\$)/g)].map(([name]) => ({ file, name })),
  );
  expect(named).toContainEqual({ file: 'src/components/dashboard/dashboard-tab.tsx', name: 'dashboard.addCard' });
  expect(['sync.now', 'sync.failure', 'backup', 'lock.reason'].map(isLater)).toEqual([true, true, true, false]);
  expect(named.filter(({ name }) => isLater(name))).toEqual([]);
});
