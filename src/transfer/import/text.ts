import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { range } from 'd3-array';

import type { IncomingFile } from '@/platform/file-picker/types';
import { oneAhead } from '@/sync/one-ahead';
import { unwatched } from '@/transfer/progress';

import { MEGABYTE } from './limits';
import { pacer } from './pace';

export type Bytes = Pick<IncomingFile, 'size' | 'read'>;

interface Piece {
  text: string;
  /** How much of the file has been read with it. The last has 1. */
  share: number;
}

/** Reads a file's text from its start, a piece at a time. */
export type Text = () => AsyncGenerator<Piece>;

const PIECE_BYTES = MEGABYTE / 4;
const CONTROLS = /\x1b\[[\d;]*m|[\0-\x08\x0e-\x1f]/g;
/** The start of a line end or of a terminal's colour code, which the next piece may finish. */
const UNFINISHED = /(?:\r|\x1b[[\d;]*)$/;
const LONGEST_UNFINISHED = 32;

/** One kind of line end, and no control characters: SQLite cuts text at a NUL. */
const tidy = (text: string): string => text.replace(/\r\n?/g, '\n').replace(CONTROLS, '');

export const inMemory = (bytes: Uint8Array): Bytes => ({
  size: bytes.length,
  read: async (start, end) => bytes.subarray(start, end),
});

/** Whether every piece passes. Each ends with a whole character, if the file is UTF-8. */
async function everyPiece({ size, read }: Bytes, passes: (piece: Uint8Array) => boolean): Promise<boolean> {
  const pace = pacer(unwatched);
  for (let start = 0; start < size;) {
    const bytes = await read(start, start + PIECE_BYTES + 3);
    let end = PIECE_BYTES;
    while (bytes[end] >> 6 === 0b10) end++;
    if (!passes(bytes.subarray(0, end))) return false;
    await pace((start += end) / size);
  }
  return true;
}

export async function openText(file: Bytes): Promise<Text> {
  const { isUtf8 } = await import('./libraries');
  const encoding =
    getBOMEncoding(await file.read(0, 3)) ?? ((await everyPiece(file, isUtf8)) ? 'utf-8' : 'windows-1252');
  return async function* () {
    const decoder = new TextDecoder(encoding);
    const starts = range(0, file.size, PIECE_BYTES);
    const readNext = oneAhead(starts, (start) => file.read(start, start + PIECE_BYTES));
    let carried = '';
    for (const start of starts) {
      const share = Math.min(1, (start + PIECE_BYTES) / file.size);
      const text = carried + decoder.decode(await readNext(), { stream: share < 1 });
      carried = (share < 1 && UNFINISHED.exec(text.slice(-LONGEST_UNFINISHED))?.[0]) || '';
      yield { text: tidy(text.slice(0, text.length - carried.length)), share };
    }
  };
}

export async function wholeText(bytes: Uint8Array): Promise<string> {
  let whole = '';
  for await (const { text } of (await openText(inMemory(bytes)))()) whole += text;
  return whole;
}
