import type { Pace } from '@/lib/async/pacer';

/** About 10 ms of compressing on Hermes. */
const SLICE = 32 * 1024;

/** Feeds a compressor or a zip member the last of its content, a little at a time. */
export async function pushInSlices(
  packer: { push(slice: Uint8Array, isLast: boolean): void },
  bytes: Uint8Array,
  pace: Pace,
): Promise<void> {
  let start = 0;
  for (; start + SLICE < bytes.length; start += SLICE) {
    packer.push(bytes.subarray(start, start + SLICE), false);
    await pace();
  }
  packer.push(bytes.subarray(start), true);
}
