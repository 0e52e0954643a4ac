import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, test, vi } from 'vitest';

import { editEntry } from '@/actions/entries';
import { writeVersions } from '@/db/repos/write-versions';
import { DAY, MINUTE } from '@/lib/time/days';

import { act, nodeCrypto } from '../../test/support/store';
import { syncEach, twoDevices } from '../../test/support/sync-devices';
import { makeSyncFile } from '../../test/support/sync-files';
import { MAX_FILE_BYTES } from './limits';
import { decodeLine, encodeLine } from './record-line';
import { unpackFile } from './records-file';

const FIELDS = { trackerId: 'water', at: 1, utcOffset: 0, writtenAt: 1, origin: 'app', value: 1 };
const line = (type, id, fields, updatedAt = 1) => [type, id, updatedAt, 'other', null, null, fields];
const entry = (id, more, updatedAt) => line('entry', id, { ...FIELDS, ...more }, updatedAt);

test('bad files are reported, block nothing, are never removed, and are not read by an idle poll', async () => {
  const { phone, path, names, clock } = await twoDevices();
  const files = {
    'a-bomb.nbsync': gzipSync(Buffer.alloc(MAX_FILE_BYTES + 1, ' ')),
    'a-garbled.nbsync': 'not what it says',
    'a-line.nbsync': makeSyncFile([entry('first', { value: 9 }), ['entry']]),
    'a-newer.nbsync': makeSyncFile([entry('second', { value: 8 })], { version: 3 }),
    'archive.gz': gzipSync('something else\n'),
    'notes.txt': 'milk',
    '.DS_Store': 'system',
    'notchbook-backup-2026-10-28.zip': 'PK',
    'z-good.nbsync': makeSyncFile([entry('good')], { writtenAt: clock.now() }),
  };
  for (const [name, content] of Object.entries(files)) writeFileSync(join(path, name), content);
  await phone.sync();
  expect([await phone.values(), phone.engine.state.newerFiles]).toEqual([[1], 1]);
  expect(phone.engine.state.setAside).toEqual([
    { name: 'a-bomb.nbsync', reason: 'oversized' },
    { name: 'a-garbled.nbsync', reason: 'malformed' },
    { name: 'a-line.nbsync', reason: 'malformed' },
    { name: 'archive.gz', reason: 'stray' },
    { name: 'notes.txt', reason: 'stray' },
  ]);

  const [before, read] = [names(), vi.spyOn(phone.folder, 'read')];
  clock.advance(400 * DAY);
  await phone.sync();
  expect(read).not.toHaveBeenCalled();
  expect(names()).toEqual(before);
});

test.each([
  ['empty', () => Buffer.alloc(0)],
  ['half there', (whole) => whole.subarray(0, 150)],
  ['all zeros', (whole) => Buffer.alloc(whole.length)],
  ['at odds with its checksum', () => makeSyncFile([entry('late', { value: 6 })], { sha256: '0'.repeat(64) })],
])('a file that is %s waits, is reported in time, and is merged once whole', async (_, spoil) => {
  const { phone, path, clock } = await twoDevices();
  const whole = makeSyncFile([entry('late')]);
  writeFileSync(join(path, 'late.nbsync'), spoil(whole));
  await phone.sync();
  expect(phone.engine.state).toMatchObject({ arrivingFiles: 1, setAside: [] });
  clock.advance(5 * MINUTE);
  await phone.sync();
  expect(phone.engine.state).toMatchObject({ arrivingFiles: 0, setAside: [{ reason: 'incomplete' }] });
  expect(await phone.values()).toEqual([]);

  writeFileSync(join(path, 'late.nbsync'), whole);
  clock.advance(5 * MINUTE);
  await phone.sync();
  expect([await phone.values(), phone.engine.state.setAside]).toEqual([[1], []]);
});

test('a file cut at any byte of its content is incomplete, and never taken for damaged', async () => {
  const tools = { crypto: nodeCrypto, pause: async () => undefined };
  const verdicts = new Set();
  for (let writtenAt = 0; writtenAt < 10; writtenAt++) {
    const whole = makeSyncFile([entry(`e${writtenAt}`)], { writtenAt, changedAt: 0 });
    // The last bytes are gzip's own, and hold no content.
    for (let size = 0; size < whole.length - 12; size++) verdicts.add(await unpackFile(tools, whole.subarray(0, size)));
  }
  expect([...verdicts]).toEqual(['incomplete']);
});

test('files that claim to replace each other both stay', async () => {
  const { phone, path, names, clock } = await twoDevices();
  writeFileSync(join(path, 'a.nbsync'), makeSyncFile([entry('a')], { id: 'a', replaces: ['b'] }));
  writeFileSync(join(path, 'b.nbsync'), makeSyncFile([entry('b')], { id: 'b', replaces: ['a', 'b'] }));
  await phone.sync();
  clock.advance(2 * DAY);
  await phone.sync();
  expect(names()).toEqual(expect.arrayContaining(['a.nbsync', 'b.nbsync']));
});

test('a later release’s fields, types and values are kept unseen and passed on whole', async () => {
  const { phone, path, records, clock } = await twoDevices();
  const trackerId = await phone.track('Water');
  const lines = [
    entry('richer', { trackerId, mood: { deep: [1, null] } }),
    entry('unreadable', { origin: 'telepathy', value: 5 }),
    line('hologram', 'a/b', { beams: 3 }),
    line('constructor', 'c', {}),
  ];
  writeFileSync(join(path, 'later.nbsync'), makeSyncFile(lines));
  await phone.sync();
  await act(phone.store, editEntry, 'richer', { value: 2 });
  expect(await phone.values()).toEqual([2]);

  rmSync(join(path, 'later.nbsync'));
  await phone.sync();
  clock.advance(MINUTE);
  await phone.sync();
  expect(records().map(Object.values)).toEqual(expect.arrayContaining(lines.slice(1)));
  expect(records().find(({ id }) => id === 'richer').fields).toMatchObject({ value: 2, mood: { deep: [1, null] } });
});

test('erasing a record also erases its versions that this release cannot read', async () => {
  const { phone, path, records } = await twoDevices();
  writeFileSync(join(path, 'a.nbsync'), makeSyncFile([entry('e'), entry('e', { origin: 'secret' }, 2)]));
  await phone.sync();
  await phone.store.write((tx) => tx.erase('entry', ['e']));
  await phone.sync();
  expect(JSON.stringify([records(), await phone.rows('SELECT * FROM foreign_records')])).not.toContain('secret');
});

test('a record that an earlier release kept unread appears after the update', async () => {
  const { phone } = await twoDevices();
  const { version } = decodeLine(JSON.stringify(entry('e')));
  await phone.store.write(({ sql }) => writeVersions(sql, 'foreign', [{ ...version, id: 'entry/e' }]));
  await phone.sync();
  expect([await phone.values(), await phone.rows('SELECT id FROM foreign_records')]).toEqual([[1], []]);
});

test('connected data neither leaves nor enters', async () => {
  const { phone, laptop, path, records } = await twoDevices();
  await phone.store.write((tx) => tx.create('connectedEntry', FIELDS));
  await phone.sync();
  expect(records()).toEqual([]);
  writeFileSync(join(path, 'a.nbsync'), makeSyncFile([line('connectedEntry', 'c', FIELDS), entry('e')]));
  await syncEach(laptop);
  expect(await laptop.values()).toEqual([1]);
  expect(await laptop.rows('SELECT id FROM connected_entries UNION SELECT id FROM foreign_records')).toEqual([]);
});

test('a line keeps any text exactly', () => {
  const text = JSON.stringify(entry('é😀', { note: 'a\nb\u2028"\\ \0 \ud83d' }));
  expect(encodeLine(decodeLine(text))).toBe(text);
});

test.each([
  ['an id with NUL', entry('a\0b')],
  ['a stamp that is no whole number', entry('e', {}, 1.5)],
  ['a stamp past 2^53', entry('e', {}, 1e19)],
  ['a type with a slash', line('a/b', 'e', {})],
  ['fields that are a list', line('entry', 'e', [])],
  ['fields nested too deep for SQLite', entry('e', { deep: JSON.parse('['.repeat(1500) + ']'.repeat(1500)) })],
  ['an erased record with content', ['entry', 'e', 1, 'other', 1, 'self', FIELDS]],
])('a line with %s is malformed', (_, parts) => {
  expect(decodeLine(JSON.stringify(parts))).toBe('malformed');
});
