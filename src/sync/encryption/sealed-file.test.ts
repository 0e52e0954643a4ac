import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';

import { collect, incoming } from '../../../test/fakes/files';
import { readEncryptedFile } from '../../../test/support/encrypted-files';
import { nodeCrypto } from '../../../test/support/store';
import { formatKey, keyIdOf, parseKey } from './key-text';
import { contentSize, openSealed, sealed, sealedSize } from './sealed-file';

const bytes = Uint8Array.from({ length: 32 }, (_, index) => index);
const key = { id: keyIdOf(bytes), cipher: await nodeCrypto.cipher(bytes) };

const seal = (...pieces) =>
  collect(
    sealed(nodeCrypto, key, async (write) => {
      for (const piece of pieces) await write(piece);
    }),
  );
const open = async (file, start?, end?) => Buffer.from(await (await openSealed(key, incoming(file))).read(start, end));
const refusalOf = (file) =>
  open(file).then(
    () => 'opened',
    ({ reason }) => reason,
  );

test.each([0, 1, 64_999, 65_000, 65_001, 195_000])('%i bytes open again, also in the documented way', async (size) => {
  const content = randomBytes(size);
  const file = await seal(content.subarray(0, 7), content.subarray(7));
  expect([file.length, contentSize(file.length)]).toEqual([sealedSize(size), size]);
  expect((await open(file)).equals(content)).toBe(true);
  expect(readEncryptedFile(file, [formatKey(bytes)]).equals(content)).toBe(true);
  expect((await open(file, 64_990, 130_020)).equals(content.subarray(64_990, 130_020))).toBe(true);
});

test('a file that is cut anywhere, or still full of zeros, is incomplete', async () => {
  const [small, large] = [await seal(randomBytes(40)), await seal(randomBytes(140_000))];
  const afterFirstChunk = sealedSize(65_000) - 51;
  const partial = [
    ...Array.from(small, (_, length) => small.subarray(0, length)),
    ...[-1, 0, 1, 30].map((offset) => large.subarray(0, afterFirstChunk + offset)),
    ...[0, 70_000, 135_000].map((from) => Buffer.from(large).fill(0, from)),
    Buffer.from(large).fill(0, 20_000, 100_000),
  ];
  expect(new Set(await Promise.all(partial.map(refusalOf)))).toEqual(new Set(['incomplete']));
});

test('a changed byte, a dropped chunk and a chunk from another file are all alterations', async () => {
  const content = randomBytes(140_000);
  const [file, other] = [await seal(content), await seal(content)];
  const [first, second] = [0, 65_000].map((size) => sealedSize(size) - 51);
  const flipped = (at) => Buffer.from(file).fill(file[at] ^ 1, at, at + 1);
  const altered = [
    ...[70, first + 20, 100_000, file.length - 9, file.length - 1].map(flipped),
    Buffer.concat([file.subarray(0, first), file.subarray(second)]),
    Buffer.concat([file.subarray(0, second), other.subarray(second)]),
  ];
  expect(new Set(await Promise.all(altered.map(refusalOf)))).toEqual(new Set(['altered']));
  expect(await refusalOf(Buffer.from(file.toString('latin1').replace('"version":3', '"version":4'), 'latin1'))).toBe(
    'newer',
  );
});

test('a key forgives case, spaces, hyphens and look-alikes, and its checksum catches a slip', () => {
  const text = formatKey(bytes);
  expect(text).toMatch(/^000G 40R4( [0-9A-Z]{4}){12}$/);
  const sloppy = ` ${text.toLowerCase().replace(' ', '-').replace(' ', '\n').replace(' ', '').replace('0', 'o').replace('1', 'l')}\n`;
  expect(parseKey(sloppy)).toEqual(bytes);
  expect(() => parseKey(text.slice(0, -1))).toThrow('encryption.key.length');
  for (const slip of ['2', 'U', 'é']) expect(() => parseKey(slip + text.slice(1))).toThrow('encryption.key.mistyped');
});
