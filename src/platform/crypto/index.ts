import { bytesToHex } from '@noble/hashes/utils.js';
import { CryptoDigestAlgorithm, digest, getRandomValues } from 'expo-crypto';

import type { Crypto } from './types';

export const crypto: Crypto = {
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),
  sha256: async (bytes) =>
    bytesToHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>))),
};
