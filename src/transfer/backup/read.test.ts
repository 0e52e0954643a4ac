import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test, vi } from 'vitest';

import { Problem } from '@/lib/text/problem';

import { incoming } from '../../../test/fakes/files';
import { emptyDevice } from '../../../test/support/backups';
import { addEveryRecord } from '../../../test/support/every-record';
import { BACKED_UP_TYPES } from './format';
import { openBackup } from './read';
import { listMembers } from './zip-reader';

const old = await emptyDevice();
const ids = await addEveryRecord(old.store, old.media);
const backup = await old.backUp();
const device = await emptyDevice();
const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

function rezipped(change) {
  const files = unzipSync(backup);
  const manifest = JSON.parse(strFromU8(files['manifest.json']));
  change(files, manifest);
  return Buffer.from(zipSync({ ...files, 'manifest.json': strToU8(JSON.stringify(manifest)) }));
}

/** The backup with other lines for a type, and checksums that agree with them. */
const withLines = (type, change, facts = {}) =>
  rezipped((files, manifest) => {
    if (!manifest.parts.some((part) => part.type === type)) manifest.parts.push({ type, name: 'records/999.jsonl' });
    const part = manifest.parts.find((listed) => listed.type === type);
    const lines = change(
      files[part.name]
        ? strFromU8(files[part.name])
            .trim()
            .split('\n')
            .map((line) => JSON.parse(line))
        : [],
    );
    files[part.name] = strToU8(lines.map((line) => `${JSON.stringify(line)}\n`).join(''));
    Object.assign(part, { records: lines.length, sha256: sha256(files[part.name]) });
    Object.assign(manifest, facts);
  });

const offSchema = (lines) => lines.map((line) => line.with(6, { ...line[6], kind: 'hologram' }));
const causeOf = (work) =>
  work.then(
    () => 'none',
    ({ key }) => key.replace('backup.problem.', ''),
  );

test.each([
  ['an empty file', 'cutShort', Buffer.alloc(0)],
  ['half a backup', 'cutShort', backup.subarray(0, backup.length >> 1)],
  ['a backup without its last byte', 'cutShort', backup.subarray(0, -1)],
  ['a CSV', 'notBackup', Buffer.from('tracker,timestamp,value\n')],
  ['another zip', 'notBackup', zipSync({ 'holiday.jpg': strToU8('sun') })],
  ['another app’s manifest', 'notBackup', zipSync({ 'manifest.json': strToU8('{"name":"Other"}') })],
  ['a later format', 'newer', rezipped((_, manifest) => Object.assign(manifest, { version: 2, parts: null }))],
  ['a later release’s record', 'newer', withLines('tracker', offSchema, { appVersion: '1.10.0' })],
  ['a later release with nothing new', 'none', withLines('tracker', (lines) => lines, { appVersion: '2.0.0' })],
  ['a record that fails its schema', 'corrupt', withLines('tracker', offSchema)],
  ['a record given twice', 'corrupt', withLines('entry', (lines) => [lines[0], ...lines])],
  ['a changed part', 'corrupt', rezipped((files) => (files['records/000001.jsonl'][30] ^= 1))],
  ['a lost part', 'corrupt', rezipped((files) => delete files['records/000002.jsonl'])],
  ['an unlisted part', 'corrupt', rezipped((_, manifest) => manifest.parts.pop())],
  ['a changed photo', 'corrupt', rezipped((files) => (files[`media/${ids.photo}.jpg`][0] ^= 1))],
  ['a lost photo', 'missingMedia', rezipped((files) => delete files[`media/${ids.photo}.jpg`])],
  ['a lost texture', 'missingPresetTexture', rezipped((files) => delete files[`media/${ids.texture}.jpg`])],
  ['too many records', 'tooLarge', rezipped((_, manifest) => (manifest.parts[0].records = 5_000_001))],
])('%s: %s', async (_, cause, bytes) => {
  expect(await causeOf(device.preview(bytes))).toBe(cause);
});

test('a backup that was unpacked and zipped again still opens', async () => {
  const again = zipSync({ 'My backup': unzipSync(backup), '__MACOSX/My backup/records/._000001.jsonl': strToU8('x') });
  expect((await device.preview(again)).tallies).toEqual((await device.preview(backup)).tallies);
});

test('media that looks like a zip is kept whole', async () => {
  const [source, fresh] = [await emptyDevice(), await emptyDevice()];
  await source.media.write(sha256(backup), backup);
  await source.store.write((tx) => tx.create('attachment', { ownerId: 'a', kind: 'voice', mediaHash: sha256(backup) }));
  await fresh.restore(await source.backUp());
  expect(backup.equals(await fresh.media.read(sha256(backup)))).toBe(true);
});

test('a zip64 index is read', async () => {
  const files = Object.fromEntries(Array.from({ length: 66_000 }, (_, index) => [`n${index}`, new Uint8Array()]));
  expect(await listMembers(incoming(zipSync(files, { level: 0 })))).toHaveLength(66_000);
});

test.each(['ownership', 'foreign'])('a purchase added to a backup as %s is not read', async (type) => {
  const fresh = await emptyDevice();
  const purchase = ['ownership', 'play:pro', 1, 'a', null, null, { productId: 'pro', store: 'play' }];
  await fresh.restore(withLines(type, () => [purchase]));
  expect(await fresh.versions(['ownership', 'foreign'])).toEqual({ ownership: [], foreign: [] });
  expect(fresh.store.catalog.trackers).toHaveLength(3);
});

test('what is too large is refused before it is unpacked, whatever size it claims', async () => {
  const read = vi.fn();
  expect(await causeOf(openBackup(device, { size: 17 * 1024 ** 3, read }))).toBe('tooLarge');
  expect(read).not.toHaveBeenCalled();

  const bomb = rezipped((files) => (files['records/000001.jsonl'] = [new Uint8Array(65 * 1024 ** 2), { level: 1 }]));
  const watched = { ...device, pause: vi.fn(device.pause) };
  expect(await causeOf(openBackup(watched, incoming(bomb)))).toBe('tooLarge');

  const UNPACKED_SIZE = 24;
  bomb.writeUInt32LE(100, bomb.indexOf('PK\x01\x02') + UNPACKED_SIZE);
  const { manifest, readPart } = await openBackup(watched, incoming(bomb));
  expect(await causeOf(readPart(manifest.parts[0]))).toBe('corrupt');
  // There is a pause before each slice but the first.
  expect(watched.pause).not.toHaveBeenCalled();
});

let untouched = await emptyDevice();

/** Restores onto an empty device. A refusal must name a cause and leave it empty, so that it can serve again. */
async function restoredOrRefused(bytes) {
  const target = untouched;
  const failure = await target.restore(bytes).catch((error) => error);
  const held = [...Object.values(await target.versions()).flat(), ...(await target.media.list())];
  if (!failure || held.length > 0) untouched = await emptyDevice();
  if (!failure) return target.versions(BACKED_UP_TYPES);
  expect(failure).toBeInstanceOf(Problem);
  expect(failure.key).toMatch(/^backup\.problem\./);
  expect(held).toEqual([]);
}

test('a damaged backup is restored exactly, or not at all', async () => {
  const original = await old.versions(BACKED_UP_TYPES);
  const place = fc.nat(backup.length - 1);
  const damage = fc.array(fc.tuple(place, fc.nat(255)), { minLength: 1, maxLength: 3 });
  await fc.assert(
    fc.asyncProperty(damage, fc.nat(5 * backup.length), async (changes, end) => {
      const bytes = Buffer.from(backup);
      for (const [at, byte] of changes) bytes[at] = byte;
      expect((await restoredOrRefused(bytes.subarray(0, end))) ?? original).toEqual(original);
    }),
    { seed: 9, numRuns: 150 },
  );
});

test('any value in a record or in the manifest is taken or refused with a cause', async () => {
  const field = fc.constantFrom('at', 'utcOffset', 'value', 'trackerId', 'note', 'mediaHash');
  const fact = fc.constantFrom('version', 'appVersion', 'createdAt', 'holdsMedia', 'absentMedia', 'parts');
  const inLine = (change) => withLines('entry', ([first, ...rest]) => [change(first), ...rest]);
  const changed = fc.oneof(
    fc.tuple(fc.nat(6), fc.jsonValue()).map(([at, value]) => inLine((line) => line.with(at, value))),
    fc
      .tuple(field, fc.jsonValue())
      .map(([name, value]) => inLine((line) => line.with(6, { ...line[6], [name]: value }))),
    fc.tuple(fact, fc.jsonValue()).map(([name, value]) => rezipped((_, manifest) => (manifest[name] = value))),
  );
  await fc.assert(
    fc.asyncProperty(changed, async (bytes) => void (await restoredOrRefused(bytes))),
    { seed: 9, numRuns: 150 },
  );
});
