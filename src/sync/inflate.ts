import { concatBytes } from '@noble/hashes/utils.js';

type Decoder = new (take: (chunk: Uint8Array) => void) => { push(slice: Uint8Array, isLast: boolean): void };

/** Small, since a packed slice can grow a thousandfold. */
const PACKED_SLICE = 16 * 1024;

export async function inflateUpTo(
  maxBytes: number,
  Unpacker: Decoder,
  packed: Uint8Array,
  pause: () => Promise<void>,
): Promise<Uint8Array | 'oversized' | 'incomplete'> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  const unpacker = new Unpacker((chunk) => {
    size += chunk.length;
    chunks.push(chunk);
  });
  try {
    for (let start = 0; start < packed.length; start += PACKED_SLICE) {
      if (start > 0) await pause();
      unpacker.push(packed.subarray(start, start + PACKED_SLICE), start + PACKED_SLICE >= packed.length);
      if (size > maxBytes) return 'oversized';
    }
    return size === 0 ? 'incomplete' : concatBytes(...chunks);
  } catch {
    return 'incomplete';
  }
}
