import { createHash } from 'node:crypto';
import { gunzipSync, inflateRawSync } from 'node:zlib';
import { Gzip } from 'fflate';
import { describe, expect, test } from 'vitest';

import { DeflatedMember, pushInSlices } from './deflate';

const noise = (length) => createHash('shake128', { outputLength: length }).update('seed').digest();
const CONTENTS = [
  noise,
  (length) => Buffer.from(noise(length).toString('hex').slice(0, length)),
  (length) => Buffer.alloc(length, 'abc'),
];

describe.each([
  ['a sync file', (take) => new Gzip({ level: 4, mem: 4 }, take), gunzipSync],
  [
    'a zip member',
    (take) => Object.assign(new DeflatedMember('a'), { ondata: (_, chunk) => take(chunk) }),
    inflateRawSync,
  ],
])('%s', (_, packerFor, unpack) => {
  test.each([0, 1, 32_768, 32_769, 98_304, 300_000])(
    'of %i bytes is packed slice by slice, and zlib reads it',
    async (length) => {
      for (const bytes of CONTENTS.map((content) => content(length))) {
        const [packed, packedAtPauses] = [[], []];
        await pushInSlices(
          packerFor((chunk) => packed.push(chunk)),
          bytes,
          async () => void packedAtPauses.push(packed.length),
        );
        expect(unpack(Buffer.concat(packed)).equals(bytes)).toBe(true);
        expect(new Set([0, ...packedAtPauses]).size).toBe(Math.max(1, Math.ceil(length / 32_768)));
      }
    },
  );
});
