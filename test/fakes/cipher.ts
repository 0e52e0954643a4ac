import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import type { Cipher } from '@/platform/crypto/types';

export const nodeCipher = async (key: Uint8Array): Promise<Cipher> => ({
  async encrypt(content, context) {
    const nonce = randomBytes(12);
    const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(context);
    return new Uint8Array(Buffer.concat([nonce, cipher.update(content), cipher.final(), cipher.getAuthTag()]));
  },
  async decrypt(message, context) {
    try {
      const cipher = createDecipheriv('aes-256-gcm', key, message.subarray(0, 12)).setAAD(context);
      cipher.setAuthTag(message.subarray(-16));
      return new Uint8Array(Buffer.concat([cipher.update(message.subarray(12, -16)), cipher.final()]));
    } catch {
      return null;
    }
  },
});
