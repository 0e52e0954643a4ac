import { parseKeybinding } from 'tinykeys';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { createTracker } from '@/actions/trackers';
import { MENU_DESTINATIONS, SECTIONS } from '@/constants/destinations';
import { setPreference } from '@/context/preferences';
import { groupBy } from '@/lib/collections';
import { localeFor } from '@/lib/text/locale';

import { act, openStore } from '../../test/support/store';
import { translatorFor } from '../../test/support/translator';
import { commandForKey, spellings } from './key-commands';
import { keyLabel } from './key-labels';
import { SINGLE_KEYS } from './key-preferences';
import { commandContext } from './menu-items';
import { COMMANDS } from './registry';
import { shortcutTopics } from './shortcut-list';

// Node cannot load these two.
vi.mock('expo-router', () => ({ router: {} }));
vi.mock('react-native', () => ({
  Platform: { OS: 'ios' },
  Dimensions: { get: () => ({ width: 1440 }), addEventListener() {} },
}));

const [en, es] = ['en-US', 'es-ES'].map((tag) => translatorFor(localeFor(tag)));
const [[[MOD]]] = parseKeybinding('$mod+k');
const repeated = (values) => values.filter((value, index) => values.indexOf(value) !== index);

afterEach(() => setPreference(SINGLE_KEYS, true));

test('every command has an id of its own, something to do, and a title in both languages', () => {
  expect(repeated(COMMANDS.map(({ id }) => id))).toEqual([]);
  expect(COMMANDS.filter(({ run, choices }) => !run === !choices).map(({ id }) => id)).toEqual([]);
  const untitled = COMMANDS.filter(({ title }) => [en, es].some((t) => t(title) === title || t(title).includes('{{')));
  expect(untitled.map(({ id }) => id)).toEqual([]);
  expect(COMMANDS.filter(({ title }) => en(title) === es(title)).map(({ id }) => id)).toEqual([]);
});

test('for any subject, a key means one command', () => {
  const bindings = COMMANDS.flatMap((command) =>
    (command.keys ?? [])
      .flatMap(spellings)
      .map((key) => ({ command, key: key.toLowerCase().split('+').sort().join('+') })),
  );
  const clashes = [...groupBy(bindings, ({ key }) => key)].filter(([, sharing]) => {
    const menus = sharing.map(({ command }) =>
      Object.keys(command.menus ?? {}).filter((name) => name.startsWith('on')),
    );
    return sharing.length > 1 && (menus.some((own) => own.length === 0) || repeated(menus.flat()).length > 0);
  });
  expect(clashes.map(([key]) => key)).toEqual([]);
});

test('a command that has a key and a title ending in "…" says that it opens a dialog', () => {
  const keyed = COMMANDS.filter(({ keys }) => keys);
  expect(keyed.filter(({ opensDialog }) => opensDialog)).toEqual(keyed.filter(({ title }) => en(title).endsWith('…')));
});

test('no key needs Ctrl+Alt, which is AltGr on a Spanish keyboard', () => {
  expect(
    COMMANDS.flatMap(({ keys = [] }) => keys).filter((key) => key.includes('$mod') && key.includes('Alt')),
  ).toEqual([]);
});

test('every destination has a command, and the shortcut sheet lists every key', () => {
  const ids = COMMANDS.map(({ id }) => id);
  for (const { href } of [...SECTIONS, ...MENU_DESTINATIONS]) expect(ids).toContain(`go.${href}`);
  const listed = shortcutTopics(true).flatMap(({ shortcuts }) => shortcuts);
  for (const { title, keys } of COMMANDS) if (keys) expect(listed).toContainEqual({ title, keys });
});

test.each([
  ['$mod+k', 'Ctrl K', 'Ctrl K', '⌘K'],
  ['$mod+Shift+z', 'Ctrl Shift Z', 'Ctrl Mayús Z', '⇧⌘Z'],
  ['$mod+Enter', 'Ctrl Enter', 'Ctrl Intro', '⌘↩'],
  ['Alt+ArrowUp', 'Alt ↑', 'Alt ↑', '⌥↑'],
  ['Delete', 'Del', 'Supr', '⌫'],
  ['?', '?', '?', '?'],
])('%s is printed "%s", "%s" in Spanish and "%s" on a Mac', (binding, ...printed) => {
  expect([keyLabel(binding, en, false), keyLabel(binding, es, false), keyLabel(binding, en, true)]).toEqual(printed);
});

describe('what a key press means', async () => {
  const store = await openStore();
  const { id: trackerId } = await act(store, createTracker, { name: 'Water', kind: 'number' });
  const app = { store, services: { device: { platform: 'web' } }, parts: new Map() };
  const SUBJECTS = {
    nothing: ['page', {}],
    'a tracker’s screen': ['page', { trackerId }],
    'a field': ['field', { trackerId, entryIds: ['entry'] }],
    'a tracker': ['item', { trackerId }],
    'a tracker beside its table': ['item', { trackerId, handlers: { 'entry.selectAll'() {} } }],
    'a screen with selected entries': ['page', { trackerId, entryIds: ['entry'] }],
    'the week’s screen': ['page', { handlers: { 'cell.selectAll'() {} } }],
    'a cell that only shows': ['item', { trackerId, handlers: { 'cell.selectAll'() {} } }],
    'a card': ['item', { trackerId, cardId: 'gone' }],
    'an empty table': ['item', { trackerId, entryIds: [] }],
    'an entry': ['item', { trackerId, entryIds: ['entry'], handlers: { 'entry.edit'() {} } }],
  };

  function meaning(press, on, code = '') {
    const [key, ...held] = press.replace('Mod', MOD).split(' ').reverse();
    const event = { key, code, ctrlKey: held.includes(MOD), getModifierState: (name) => held.includes(name) };
    const [place, target] = SUBJECTS[on];
    return commandForKey(event, place, commandContext(app, target))?.id;
  }

  test.each([
    ['n', 'nothing', 'app.newTracker'],
    ['N', 'nothing', 'app.newTracker'],
    ['/', 'nothing', 'app.palette'],
    ['Shift /', 'nothing', 'app.palette'],
    ['Shift ?', 'nothing', 'help.shortcuts'],
    ['l', 'nothing', undefined],
    ['l', 'a tracker’s screen', 'tracker.log'],
    ['l', 'an entry', 'tracker.log'],
    ['e', 'a tracker’s screen', 'tracker.edit'],
    ['e', 'a card', 'tracker.edit'],
    ['e', 'an entry', 'entry.edit'],
    ['Enter', 'an entry', 'entry.open'],
    ['Delete', 'a tracker', 'tracker.delete'],
    ['Backspace', 'an entry', 'entry.delete'],
    ['Delete', 'an empty table', undefined],
    ['Delete', 'a card', undefined],
    ['Delete', 'a tracker’s screen', undefined],
    ['Mod a', 'a tracker beside its table', 'entry.selectAll'],
    ['Delete', 'a screen with selected entries', 'entry.delete'],
    ['Mod a', 'the week’s screen', 'cell.selectAll'],
    ['Delete', 'a cell that only shows', undefined],
    ['n', 'a field', undefined],
    ['Backspace', 'a field', undefined],
    ['Mod c', 'a field', undefined],
    ['Mod k', 'a field', 'app.palette'],
  ])('%s on %s is %s', (press, on, id) => {
    expect(meaning(press, on)).toBe(id);
  });

  test('the sections answer to the number row of a French keyboard', () => {
    expect(meaning('Mod é', 'nothing', 'Digit2')).toBe('go./trackers');
  });

  test('turning single keys off leaves the others', () => {
    setPreference(SINGLE_KEYS, false);
    const meanings = ['n', '/', 'Shift L', 'Mod n', 'Delete'].map((press) => meaning(press, 'a tracker'));
    expect(meanings).toEqual([undefined, undefined, undefined, 'app.newTracker', 'tracker.delete']);
  });
});
