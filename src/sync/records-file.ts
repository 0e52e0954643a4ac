import { concatBytes } from '@noble/hashes/utils.js';
import { Gunzip, Gzip, strFromU8, strToU8 } from 'fflate';
import * as v from 'valibot';

import type { Pace } from '@/lib/async/pacer';
import { inBatches } from '@/lib/collections';
import { finite, id, instant } from '@/lib/records/fields';
import type { Crypto } from '@/platform/crypto/types';

import { pushInSlices } from './deflate';
import { inflateUpTo } from './inflate';
import { CHARACTERS_PER_FILE, MAX_FILE_BYTES, RECORDS_PER_FILE } from './limits';
import { decodeLine, parseJson, type TypedVersion } from './record-line';

export const FORMAT = 'notchbook-sync';
/** Release 1.0 wrote version 1, and leaves later files unread. It would let their records win or lose whole. */
export const VERSION = 2;
const NEWLINE = 0x0a;
const GZIP_MAGIC = [0x1f, 0x8b];

// Work is cut into slices of a few milliseconds.
const LINES_A_SLICE = 500;
const TEXT_SLICE = 16 * 1024;

const MARKER = v.object({ format: v.literal(FORMAT), version: v.number() });

const HEADER = v.object({
  /** Missing where release 1.0 indexed the file. */
  version: v.optional(v.number()),
  id,
  device: id,
  deviceName: v.pipe(v.string(), v.maxLength(200)),
  platform: v.string(),
  writtenAt: instant,
  /** When the device last published a change of its own. Compacting old files does not count. */
  changedAt: instant,
  replaces: v.array(id),
  /** Counts the device's files, which a wrong clock would put in the wrong order. */
  sequence: v.optional(finite),
  /** By device id, how many milliseconds the writer has found that device's clock to be ahead of its own. */
  clocksAhead: v.optional(v.record(id, finite)),
});
export type Header = v.InferOutput<typeof HEADER>;

const CHECKSUM = v.object({ version: v.picklist([1, VERSION]), sha256: v.string() });

export interface RecordsFile {
  header: Header;
  records: TypedVersion[];
  fullness: number;
  /** In bytes, as it lies in the folder. */
  size: number;
}

/** Why a file cannot be merged. Only an incomplete file can become readable without changing its size. */
export type Refusal = 'incomplete' | 'stray' | 'malformed' | 'oversized' | 'newer' | 'altered';

export interface CodecTools {
  crypto: Crypto;
  pause: Pace;
}

/** How full a file with this content is, where 1 is the most that we write. */
export const fullnessOf = (records: number, characters: number): number =>
  Math.max(records / RECORDS_PER_FILE, characters / CHARACTERS_PER_FILE);

export async function packFile(tools: CodecTools, header: Header, lines: readonly string[]): Promise<Uint8Array> {
  const slices: Uint8Array[] = [];
  for (const slice of inBatches(lines, LINES_A_SLICE)) {
    if (slices.length > 0) await tools.pause();
    slices.push(strToU8(`${slice.join('\n')}\n`));
  }
  const text = concatBytes(...slices.splice(0));
  await tools.pause();
  const sha256 = await tools.crypto.sha256(text);
  const packed: Uint8Array[] = [];
  const gzip = new Gzip({ level: 4, mem: 4, mtime: 0 }, (chunk) => packed.push(chunk));
  gzip.push(strToU8(`${JSON.stringify({ format: FORMAT, version: VERSION, ...header, sha256 })}\n`));
  await pushInSlices(gzip, text, tools.pause);
  return concatBytes(...packed);
}

async function inflate({ pause }: CodecTools, packed: Uint8Array): Promise<Uint8Array | Refusal> {
  // Some cloud drives fill a file with zeros until its content has downloaded.
  if (packed.length < GZIP_MAGIC.length || packed[0] === 0) return 'incomplete';
  if (GZIP_MAGIC.some((byte, index) => packed[index] !== byte)) return 'stray';
  return inflateUpTo(MAX_FILE_BYTES, Gunzip, packed, pause);
}

/** A truncated gzip stream can inflate without an error, but only a complete one ends with its content length. */
const endsWithLength = ({ buffer, byteOffset, length }: Uint8Array, contentLength: number): boolean =>
  new DataView(buffer).getUint32(byteOffset + length - 4, true) === contentLength;

export async function decodeLines({ pause }: CodecTools, text: Uint8Array): Promise<TypedVersion[] | 'malformed'> {
  const records: TypedVersion[] = [];
  for (let start = 0; start < text.length;) {
    await pause();
    const end = text.indexOf(NEWLINE, start + TEXT_SLICE) + 1 || text.length;
    for (const line of strFromU8(text.subarray(start, end)).split('\n')) {
      if (line === '') continue;
      const record = decodeLine(line);
      if (record === 'malformed') return record;
      if (record !== 'localOnly') records.push(record);
    }
    start = end;
  }
  return records;
}

/** Checks the whole file before it gives out any record. */
export async function unpackFile(tools: CodecTools, packed: Uint8Array): Promise<RecordsFile | Refusal> {
  const content = await inflate(tools, packed);
  if (typeof content === 'string') return content;
  const headerEnd = content.indexOf(NEWLINE) + 1;
  const firstLine = parseJson(strFromU8(content.subarray(0, headerEnd)));
  const marker = v.safeParse(MARKER, firstLine);
  if (!marker.success) return endsWithLength(packed, content.length) ? 'stray' : 'incomplete';
  if (marker.output.version > VERSION) return 'newer';

  const header = v.safeParse(HEADER, firstLine);
  if (!header.success || !v.is(CHECKSUM, firstLine)) return 'malformed';
  const text = content.subarray(headerEnd);
  await tools.pause();
  if ((await tools.crypto.sha256(text)) !== firstLine.sha256) return 'incomplete';

  const records = await decodeLines(tools, text);
  if (records === 'malformed') return records;
  return { header: header.output, records, fullness: fullnessOf(records.length, text.length), size: packed.length };
}
