import { createDecipheriv, createHash } from 'node:crypto';
import { gunzipSync } from 'node:zlib';

// A reader of encrypted files made from docs/dev/sync-format.md alone, with none of the app's code.

const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const FULL_MESSAGE = 65_028;

const sha256 = (bytes: Buffer) => createHash('sha256').update(bytes).digest();

export function readKey(text: string) {
  const bits = [...text.replaceAll(' ', '')].map((letter) => ALPHABET.indexOf(letter).toString(2).padStart(5, '0'));
  const bytes = Buffer.from(
    bits
      .join('')
      .match(/.{8}/g)
      .map((byte) => parseInt(byte, 2)),
  );
  const key = bytes.subarray(0, 32);
  if (!sha256(key).subarray(0, 3).equals(bytes.subarray(32))) throw new Error('The checksum is wrong');
  return { key, id: sha256(key).subarray(28).toString('hex') };
}

function decrypt(key: Buffer, message: Buffer, additionalData: string) {
  const cipher = createDecipheriv('aes-256-gcm', key, message.subarray(0, 12));
  cipher.setAAD(Buffer.from(additionalData)).setAuthTag(message.subarray(-16));
  return Buffer.concat([cipher.update(message.subarray(12, -16)), cipher.final()]);
}

/** Null for anything but a whole file under one of these keys. */
export function readEncryptedFile(bytes: Uint8Array, keyTexts: string[]) {
  try {
    const all = gunzipSync(bytes);
    const header = all.subarray(0, all.indexOf('\n') + 1).toString();
    const { key } = keyTexts.map(readKey).find(({ id }) => id === JSON.parse(header).key);
    const chunks = [];
    for (let start = header.length; start <= all.length; start += FULL_MESSAGE)
      chunks.push(decrypt(key, all.subarray(start, start + FULL_MESSAGE), header + chunks.length));
    return Buffer.concat(chunks);
  } catch {
    return null;
  }
}

export const hashInMediaName = (name: string, keyText: string) =>
  decrypt(readKey(keyText).key, Buffer.from(name.slice(0, 120), 'hex'), 'name').toString('hex');
