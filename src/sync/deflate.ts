import { Deflate, ZipPassThrough } from 'fflate';

import type { Pace } from '@/lib/async/pacer';

/** About 10 ms of compressing on Hermes. */
const SLICE = 32 * 1024;

interface Packer {
  push(slice: Uint8Array, isLast: boolean): void;
  flush?(): void;
}

/** Feeds a compressor or a zip member the last of its content, a little at a time. */
export async function pushInSlices(packer: Packer, bytes: Uint8Array, pace: Pace): Promise<void> {
  let start = 0;
  for (; start + SLICE < bytes.length; start += SLICE) {
    packer.push(bytes.subarray(start, start + SLICE), false);
    // fflate would otherwise save up its first 128 kB and compress them in one go.
    if (start === 0) packer.flush?.();
    await pace();
  }
  packer.push(bytes.subarray(start), true);
}

/** fflate's own `ZipDeflate` can't be flushed. */
export class DeflatedMember extends ZipPassThrough {
  compression = 8;
  private readonly deflate = new Deflate({ level: 2, mem: 4 }, (chunk, isLast) => this.ondata(null, chunk, isLast));

  flush(): void {
    this.deflate.flush();
  }

  protected process(bytes: Uint8Array, isLast: boolean): void {
    this.deflate.push(bytes, isLast);
  }
}
