import { bytesToHex } from '@noble/hashes/utils.js';
import { expect, test } from 'vitest';

import { fromHex, toHex } from './hex';

test('every byte is written as the library writes it, and read back', () => {
  const bytes = Uint8Array.from({ length: 256 }, (_, byte) => byte);
  expect(toHex(bytes)).toBe(bytesToHex(bytes));
  expect(fromHex(toHex(bytes))).toEqual(bytes);
});
