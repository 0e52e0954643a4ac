import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { pacer } from '@/lib/async/pacer';

import { MEGABYTE } from '../limits';

const PIECE_BYTES = MEGABYTE / 32;
const CONTROLS = /\x1b\[[\d;]*m|[\0-\x08\x0e-\x1f]/g;

/** Leaves one kind of line end. Control characters are dropped, because SQLite cuts text at a NUL. */
export const withoutControls = (text: string): string => text.replace(/\r\n?/g, '\n').replace(CONTROLS, '');

export async function decodeText(bytes: Uint8Array): Promise<string> {
  const { isUtf8 } = await import('./libraries');
  const decoder = new TextDecoder(getBOMEncoding(bytes) ?? (isUtf8(bytes) ? 'utf-8' : 'windows-1252'));
  const pace = pacer();
  let text = '';
  // Phones decode in JavaScript, so a large file would freeze the screen if it were decoded in one call.
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    text += decoder.decode(bytes.subarray(start, start + PIECE_BYTES), { stream: start + PIECE_BYTES < bytes.length });
    await pace();
  }
  return withoutControls(text);
}
