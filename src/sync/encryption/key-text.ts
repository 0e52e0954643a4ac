import { fromBase32crockford, toBase32crockford } from '@exodus/bytes/base32.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';

import { Problem } from '@/lib/text/problem';

export const KEY_BYTES = 32;
const CHECKSUM_BYTES = 3;
const KEY_CHARACTERS = 56;

/** Says in a file which key opens it, and gives nothing of the key away. */
export const keyIdOf = (key: Uint8Array): string => bytesToHex(sha256(key).subarray(-4));

const withChecksum = (key: Uint8Array): Uint8Array => concatBytes(key, sha256(key).subarray(0, CHECKSUM_BYTES));

/** The key as people see it: groups of four, with no letters that look alike. */
export const formatKey = (key: Uint8Array): string => toBase32crockford(withChecksum(key)).replace(/.{4}(?=.)/g, '$& ');

export function parseKey(text: string): Uint8Array {
  const characters = text.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
  if (characters.length !== KEY_CHARACTERS)
    throw new Problem('encryption.key.length', { expected: KEY_CHARACTERS, typed: characters.length });
  const typed = /^[0-9A-TV-Z]+$/.test(characters) && fromBase32crockford(characters);
  const key = typed && typed.slice(0, KEY_BYTES);
  if (!key || bytesToHex(withChecksum(key)) !== bytesToHex(typed)) throw new Problem('encryption.key.mistyped');
  return key;
}
