import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { loopPace } from '@/lib/async/pacer';

import { MEGABYTE } from '../limits';

const PIECE_BYTES = MEGABYTE / 32;
const NEWLINE = 0x0a;
const CONTROLS = /\x1b\[[\d;]*m|[\0-\x08\x0e-\x1f]/g;

/** Leaves one kind of line end. Control characters are dropped, because SQLite cuts text at a NUL. */
export const withoutControls = (text: string): string => text.replace(/\r\n?/g, '\n').replace(CONTROLS, '');

/** Calls `visit` for pieces of whole lines, so that no character or line end is cut in two. */
async function inWholeLines(
  length: number,
  lineEnd: (from: number) => number,
  visit: (start: number, end: number) => void,
): Promise<void> {
  for (let start = 0; start < length; await loopPace())
    visit(start, (start = lineEnd(start + PIECE_BYTES) + 1 || length));
}

async function encodingOf(bytes: Uint8Array): Promise<string> {
  const { isUtf8 } = await import('./libraries');
  let isValid = true;
  await inWholeLines(
    bytes.length,
    (from) => bytes.indexOf(NEWLINE, from),
    (start, end) => (isValid &&= isUtf8(bytes.subarray(start, end))),
  );
  return isValid ? 'utf-8' : 'windows-1252';
}

/** Phones decode in JavaScript, so a large file would freeze the screen if any step took it whole. */
export async function decodeText(bytes: Uint8Array): Promise<string> {
  const decoder = new TextDecoder(getBOMEncoding(bytes) ?? (await encodingOf(bytes)));
  let text = '';
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    text += decoder.decode(bytes.subarray(start, start + PIECE_BYTES), { stream: start + PIECE_BYTES < bytes.length });
    await loopPace();
  }
  const pieces: string[] = [];
  await inWholeLines(
    text.length,
    (from) => text.indexOf('\n', from),
    (start, end) => pieces.push(withoutControls(text.slice(start, end))),
  );
  return pieces.join('');
}
