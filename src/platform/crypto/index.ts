import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
} from 'expo-crypto';

import { toHex } from '@/lib/text/hex';

import { MESSAGE_OVERHEAD, type Cipher, type Crypto } from './types';

async function cipher(keyBytes: Uint8Array): Promise<Cipher> {
  const key = await AESEncryptionKey.import(keyBytes);
  return {
    encrypt: async (content, additionalData) => (await aesEncryptAsync(content, key, { additionalData })).combined(),
    async decrypt(message, additionalData) {
      try {
        const content = await aesDecryptAsync(AESSealedData.fromCombined(message), key, { additionalData });
        // Android returns its whole buffer, whose size is only an upper bound.
        return content.subarray(0, message.length - MESSAGE_OVERHEAD);
      } catch {
        return null;
      }
    },
  };
}

export const crypto: Crypto = {
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),
  sha256: async (bytes) =>
    toHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>))),
  cipher,
};
