import { bytesToHex, concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import { strToU8 } from 'fflate';

import { mediaHashIn } from '@/lib/files/folder-names';
import type { Crypto } from '@/platform/crypto/types';

import type { HeldKey } from './keyring';
import { contentSize, openSealed, sealed, sealedSize } from './sealed-file';

/** Turns a file as sync knows it into the file that lies in the folder, and back. */
export interface FileCodec {
  encodeName(name: string): Promise<string>;
  decodeName(name: string): Promise<string>;
  encodeSize(size: number): number;
  decodeSize(size: number): number;
  encode(bytes: Uint8Array): Promise<Uint8Array>;
  /** Fails with a `BrokenSeal`. */
  decode(bytes: Uint8Array): Promise<Uint8Array>;
}

const same = <Value>(value: Value): Value => value;
const unchanged = async <Value>(value: Value): Promise<Value> => value;

export const PLAIN: FileCodec = {
  encodeName: unchanged,
  decodeName: unchanged,
  encodeSize: same,
  decodeSize: same,
  encode: unchanged,
  decode: unchanged,
};

const NAME_CONTEXT = strToU8('name');
const ENCRYPTED_HASH = /^[0-9a-f]{120}/;

export function encryptingCodec(crypto: Crypto, key: Pick<HeldKey, 'id' | 'cipher'>, tag: string): FileCodec {
  return {
    async encodeName(name) {
      // A hash would let the drive recognise a photo that it has seen elsewhere.
      const hash = mediaHashIn(name) ?? '';
      const hidden = hash && bytesToHex(await key.cipher.encrypt(hexToBytes(hash), NAME_CONTEXT));
      return hidden + name.slice(hash.length).replace(/\.\w+$/, `${tag}$&`);
    },
    async decodeName(name) {
      const hidden = ENCRYPTED_HASH.exec(name)?.[0];
      const hash = hidden && (await key.cipher.decrypt(hexToBytes(hidden), NAME_CONTEXT));
      return (hash ? name.replace(hidden, bytesToHex(hash)) : name).replace(tag, '');
    },
    encodeSize: sealedSize,
    decodeSize: contentSize,
    async encode(bytes) {
      const pieces: Uint8Array[] = [];
      await sealed(crypto, key, (write) => write(bytes))(async (piece) => void pieces.push(piece));
      return concatBytes(...pieces);
    },
    async decode(bytes) {
      const file = await openSealed(key, {
        size: bytes.length,
        read: async (start, end) => bytes.subarray(start, end),
      });
      return file.read();
    },
  };
}
