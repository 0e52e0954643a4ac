import { beforeAll, expect, test } from 'vitest';

import { createTracker } from '@/actions/trackers';
import { redirectSystemPath } from '@/app/+native-intent';
import { localeFor } from '@/lib/text/locale';
import { systemLinks } from '@/platform/incoming/system-links';

import { act, openStore } from '../../../test/support/store';
import { translatorFor } from '../../../test/support/translator';
import { linkQuery, logQueryInFragment } from './addresses';
import { planLogLink } from './log-link';
import { launcherShortcuts } from './shortcuts';

let store;
const named = (name) => store.catalog.trackers.find((tracker) => tracker.name === name);
const format = (tag = 'en-US') => ({
  t: translatorFor(localeFor(tag)),
  locale: localeFor(tag),
  catalog: store.catalog,
});
const plan = (query, tag?) => planLogLink(query, 'abc', format(tag));

beforeAll(async () => {
  store = await openStore();
  const litres = (value) => ({ value, unitId: 'l' });
  for (const draft of [
    { name: 'Private', kind: 'yesno', hidden: true },
    { name: 'Water', kind: 'number', unitId: 'l', defaultValue: litres(0.25), max: litres(5) },
    { name: 'Water plants', kind: 'yesno' },
    { name: 'Café & té', kind: 'number' },
    { name: 'Mood', kind: 'rating' },
    { name: 'Sky', kind: 'color' },
    { name: 'Diary', kind: 'note' },
  ] as const) {
    await act(store, createTracker, draft);
  }
});

test.each([
  ['Water', '', { value: 0.25, unitId: 'l' }],
  ['Water', '1.459', { value: 1.459, unitId: 'l' }],
  ['Water', '330 ml', { value: 330, unitId: 'ml' }],
  ['Water plants', '', { value: 1 }],
  ['Water plants', 'no', { value: 0 }],
  ['Café & té', '0', { value: 0 }],
  ['Mood', '4', { value: 4 }],
  ['Sky', '#AA00FF', { color: '#aa00ff' }],
  ['Diary', 'a=1 & <b>\n50%:', { text: 'a=1 & <b>\n50%:' }],
])('with the secret, a link logs %s "%s" in any region', (tracker, value, logged) => {
  for (const region of ['en-US', 'es-ES']) {
    const { entry } = plan(linkQuery({ tracker, value, secret: 'abc' }), region);
    expect(entry).toMatchObject({ ...logged, trackerId: named(tracker).id, origin: 'voice' });
  }
});

test.each([
  ['tracker=Water&value=2', undefined],
  ['tracker=Water&value=2&secret=abd', 'incoming.problem.secret'],
  ['tracker=Water&value=2&secret=', 'incoming.problem.secret'],
  ['tracker=Water&value=&secret=abc', undefined],
  ['tracker=Mood&secret=abc', undefined],
  ['tracker=Water&value=6&secret=abc', 'entries.problem.atMost'],
  ['tracker=Water&value=3+km&secret=abc', 'incoming.problem.value'],
  ['tracker=Mood&value=9&secret=abc', 'entries.problem.ratingMissing'],
  ['tracker=Wat&value=2&secret=abc', 'incoming.problem.noTracker'],
  ['tracker=%E0%A4%A&secret=abc', 'incoming.problem.noTracker'],
  ['secret=abc', undefined],
])('%s only opens Quick Log', (query, key) => {
  const { entry, problem } = plan(query);
  expect([entry, problem?.key]).toEqual([undefined, key]);
});

test('a device with no secret trusts no link', () => {
  for (const secret of ['', '&secret=', '&secret=null']) {
    expect(planLogLink(`tracker=Water${secret}`, null, format()).entry).toBeUndefined();
  }
});

test('Quick Log is filled in the way of the region', () => {
  const { id } = named('Water');
  expect(plan(`tracker=${id}&value=1.5&note=after+lunch`, 'es-ES').prefill).toMatchObject({
    trackerId: id,
    input: '1,5',
    note: 'after lunch',
  });
  expect(plan('tracker=CAFE+%26+TE').prefill.trackerId).toBe(named('Café & té').id);
});

test('what was said is split after the longest name', () => {
  expect(plan('said=water+plants+no').prefill).toMatchObject({ trackerId: named('Water plants').id, input: '0' });
  expect(plan('said=water+2').prefill).toMatchObject({ trackerId: named('Water').id, input: '2' });
});

test('the launcher names no hidden tracker', () => {
  expect(launcherShortcuts(format('es-ES')).map(({ title }) => title)).toEqual(['Anotar Water', 'Anotar Water plants']);
});

test.each([
  ['#log?tracker=A%26B', 'tracker=A%26B'],
  ['#log', ''],
  [`#${encodeURIComponent('web+notchbook://log?tracker=A%26B&value=1')}`, 'tracker=A%26B&value=1'],
  ['#logbook', null],
  ['#%', null],
  ['', null],
])('the fragment "%s" holds the query %s', (fragment, query) => {
  expect(logQueryInFragment(fragment)).toBe(query);
});

test('a phone keeps links, files and shares from the router, and hands each over once', () => {
  const paths = [
    'notchbook://log?secret=abc',
    'content://downloads/7',
    'notchbook://expo-sharing',
    'notchbook:///log/12',
  ];
  const routed = paths.map((path, index) => redirectSystemPath({ path, initial: index === 0 }));
  expect(routed).toEqual(['/', null, null, 'notchbook:///log/12']);

  const taken: unknown[] = [];
  const listenBriefly = () => systemLinks.open((link) => taken.push(link))();
  listenBriefly();
  listenBriefly();
  expect(taken).toEqual([{ kind: 'log', query: 'secret=abc' }, { kind: 'file', uri: paths[1] }, { kind: 'share' }]);
});
