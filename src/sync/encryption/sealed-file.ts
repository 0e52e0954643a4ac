import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';
import { gzipSync, strFromU8, strToU8 } from 'fflate';

import { MESSAGE_OVERHEAD, type Crypto } from '@/platform/crypto/types';
import type { IncomingFile } from '@/platform/file-picker/types';
import type { Produce } from '@/platform/files/types';
import { FORMAT } from '@/sync/records-file';

import type { HeldKey } from './keyring';

// An encrypted file is a readable header line and a run of encrypted chunks. Each is an uncompressed gzip member, so
// any release can read the version, and a chunk can be found without reading those before it. Only the last chunk is
// short, so a file that ends early is noticed.

const VERSION = 3;
/** With its nonce and tag, a chunk fits one uncompressed block of gzip. */
const CHUNK = 65_000;
const MEMBER = { lengthAt: 11, head: 15, tail: 8 };
const CHUNK_OVERHEAD = MEMBER.head + MESSAGE_OVERHEAD + MEMBER.tail;
const FRAME = CHUNK + CHUNK_OVERHEAD;

const headerLine = (key: string, id: string): string =>
  `${JSON.stringify({ format: FORMAT, version: VERSION, key, id })}\n`;
const HEADER_START = /^\{"format":"notchbook-sync","version":(\d+),"key":"([0-9a-f]{8})"/;
const HEADER_SIZE = MEMBER.head + headerLine('0'.repeat(8), '0'.repeat(32)).length + MEMBER.tail;

type Key = Pick<HeldKey, 'id' | 'cipher'>;
type Readable = Pick<IncomingFile, 'size' | 'read'>;

export class BrokenSeal extends Error {
  constructor(readonly reason: 'incomplete' | 'altered' | 'newer') {
    super(`Encrypted file: ${reason}`);
  }
}

export const sealedSize = (size: number): number =>
  HEADER_SIZE + size + (Math.floor(size / CHUNK) + 1) * CHUNK_OVERHEAD;

export function contentSize(sealed: number): number {
  const body = Math.max(0, sealed - HEADER_SIZE);
  return Math.max(0, body - (Math.floor(body / FRAME) + 1) * CHUNK_OVERHEAD);
}

const asMember = (bytes: Uint8Array): Uint8Array => gzipSync(bytes, { level: 0, mtime: 0 });

function contentOf(member: Uint8Array): Uint8Array {
  if (member.length <= MEMBER.head + MEMBER.tail) throw new BrokenSeal('incomplete');
  const view = new DataView(member.buffer, member.byteOffset, member.length);
  const content = member.subarray(MEMBER.head, -MEMBER.tail);
  const lengthAtEnd = view.getUint32(member.length - 4, true);
  // Some cloud drives fill a file with zeros until its content has downloaded.
  if (content.length < view.getUint16(MEMBER.lengthAt, true) || lengthAtEnd === 0 || member[0] === 0)
    throw new BrokenSeal('incomplete');
  if (lengthAtEnd !== content.length) throw new BrokenSeal('altered');
  return content;
}

/** Ties a chunk to its file and its place, so that none can be moved, repeated or left out. */
const contextOf = (header: Uint8Array, index: number): Uint8Array => concatBytes(header, strToU8(String(index)));

/** Encrypts what `produce` writes, a chunk at a time. */
export const sealed =
  (crypto: Crypto, key: Key, produce: Produce): Produce =>
  async (write) => {
    const header = strToU8(headerLine(key.id, bytesToHex(crypto.randomBytes(16))));
    let index = 0;
    let pending: Uint8Array = new Uint8Array();
    const writeChunk = async (content: Uint8Array): Promise<void> =>
      write(asMember(await key.cipher.encrypt(content, contextOf(header, index++))));

    await write(asMember(header));
    await produce(async (bytes) => {
      for (pending = concatBytes(pending, bytes); pending.length >= CHUNK; pending = pending.subarray(CHUNK))
        await writeChunk(pending.subarray(0, CHUNK));
    });
    await writeChunk(pending);
  };

const readHeader = (file: Readable): Promise<Uint8Array> => file.read(0, Math.min(file.size, HEADER_SIZE));
const headerFields = (member: Uint8Array): string[] =>
  HEADER_START.exec(strFromU8(member.subarray(MEMBER.head), true))?.slice(1) ?? [];

/** The id of the key that a file is encrypted with, or undefined for any other file. */
export const keyIdIn = async (file: Readable): Promise<string | undefined> => headerFields(await readHeader(file))[1];

/** The content of an encrypted file. Opening it, and each read, fail with a `BrokenSeal` unless all is in order. */
export async function openSealed(key: Key, file: Readable): Promise<Readable> {
  const first = await readHeader(file);
  if (Number(headerFields(first)[0]) > VERSION) throw new BrokenSeal('newer');
  const header = contentOf(first);

  async function readChunk(index: number): Promise<Uint8Array> {
    const start = HEADER_SIZE + index * FRAME;
    const message = contentOf(await file.read(start, Math.min(file.size, start + FRAME)));
    const content = await key.cipher.decrypt(message, contextOf(header, index));
    if (!content) throw new BrokenSeal('altered');
    return content;
  }

  const lastIndex = Math.floor((file.size - HEADER_SIZE) / FRAME);
  const last = await readChunk(lastIndex);
  const size = contentSize(file.size);
  return {
    size,
    async read(start = 0, end = size) {
      const firstIndex = Math.floor(start / CHUNK);
      const chunks: Uint8Array[] = [];
      for (let index = firstIndex; index * CHUNK < Math.min(end, size); index++)
        chunks.push(index === lastIndex ? last : await readChunk(index));
      return concatBytes(...chunks).subarray(start - firstIndex * CHUNK, end - firstIndex * CHUNK);
    },
  };
}
