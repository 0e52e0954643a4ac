import { unzipSync, type UnzipFileInfo, type Unzipped } from 'fflate';

import { Problem } from '@/lib/text/problem';

import { MAX_UNPACKED_MEGABYTES, MEGABYTE } from '../limits';

/** The members of a zip that are wanted, by name. */
export function unpack(bytes: Uint8Array, isWanted: (name: string) => boolean): Unzipped {
  let unpacked = 0;
  const filter = ({ name, size, originalSize }: UnzipFileInfo): boolean => {
    if (!isWanted(name)) return false;
    unpacked += Math.max(size, originalSize);
    if (unpacked > MAX_UNPACKED_MEGABYTES * MEGABYTE)
      throw new Problem('importing.problem.unpacksTooLarge', { max: MAX_UNPACKED_MEGABYTES });
    return true;
  };
  try {
    return unzipSync(bytes, { filter });
  } catch (cause) {
    throw cause instanceof Problem ? cause : new Problem('importing.problem.damagedZip', undefined, { cause });
  }
}
