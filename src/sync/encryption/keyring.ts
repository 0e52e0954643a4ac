import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { Problem } from '@/lib/text/problem';
import type { Cipher, Crypto } from '@/platform/crypto/types';
import type { Secrets } from '@/platform/secrets/types';

import { KEY_BYTES, keyIdOf } from './key-text';

// A device keeps every key that it has had, because older files and saved backups may still need them.

export interface KeyTools {
  crypto: Crypto;
  secrets: Secrets;
}

export interface HeldKey {
  id: string;
  bytes: Uint8Array;
  /** The one generation of a folder that the key may be written under, or 0 for a key of saved backups. */
  generation: number;
  cipher: Cipher;
}

const secretName = (keyId: string): string => `key.${keyId}`;

export const newKey = (crypto: Crypto): Uint8Array => crypto.randomBytes(KEY_BYTES);

/** A key that the secure store can no longer read is as good as missing: the user is asked for it again. */
export async function findKey({ crypto, secrets }: KeyTools, id: string): Promise<HeldKey | null> {
  const kept = await secrets.read(secretName(id)).catch(() => null);
  if (kept === null) return null;
  const { hex, generation } = JSON.parse(kept);
  const bytes = hexToBytes(hex);
  return { id, bytes, generation, cipher: await crypto.cipher(bytes) };
}

export async function keepKey({ crypto, secrets }: KeyTools, bytes: Uint8Array, generation: number): Promise<HeldKey> {
  const id = keyIdOf(bytes);
  await secrets
    .write(secretName(id), JSON.stringify({ hex: bytesToHex(bytes), generation }))
    .catch((cause: unknown) => {
      throw new Problem('encryption.key.notKept', undefined, { cause });
    });
  return { id, bytes, generation, cipher: await crypto.cipher(bytes) };
}
