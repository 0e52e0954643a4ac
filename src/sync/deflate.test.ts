import { gunzipSync } from 'node:zlib';
import { Gzip } from 'fflate';
import { expect, test, vi } from 'vitest';

import { pushInSlices } from './deflate';

test.each([
  [0, 0],
  [32_768, 0],
  [32_769, 1],
  [98_304, 2],
  [1_000_000, 30],
])('%i bytes come back whole from another program, after %i pauses', async (length, pauses) => {
  const bytes = Buffer.from(Uint8Array.from({ length }, (_, index) => (index * index) % 251));
  const [packed, pace] = [[], vi.fn()];
  await pushInSlices(new Gzip({ level: 4, mem: 4 }, (chunk) => packed.push(chunk)), bytes, pace);
  expect(gunzipSync(Buffer.concat(packed)).equals(bytes)).toBe(true);
  expect(pace).toHaveBeenCalledTimes(pauses);
});
