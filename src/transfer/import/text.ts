import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { unwatched } from '@/transfer/progress';

import { MEGABYTE } from './limits';
import { pacer } from './pace';

const PIECE_BYTES = MEGABYTE / 4;
const CONTROLS = /\x1b\[[\d;]*m|[\0-\x08\x0e-\x1f]/g;

/** A file's text, with one kind of line end. Control characters are dropped, because SQLite cuts text at a NUL. */
export async function decodeText(bytes: Uint8Array): Promise<string> {
  const { isUtf8 } = await import('./libraries');
  const decoder = new TextDecoder(getBOMEncoding(bytes) ?? (isUtf8(bytes) ? 'utf-8' : 'windows-1252'));
  const pace = pacer(unwatched);
  let text = '';
  // Phones decode in JavaScript, so a large file would freeze the screen if it were decoded in one call.
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    text += decoder.decode(bytes.subarray(start, start + PIECE_BYTES), { stream: start + PIECE_BYTES < bytes.length });
    await pace(0);
  }
  return text.replace(/\r\n?/g, '\n').replace(CONTROLS, '');
}
