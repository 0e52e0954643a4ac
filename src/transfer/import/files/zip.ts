import { loopPace } from '@/lib/async/pacer';
import { Problem } from '@/lib/text/problem';
import { listMembers, readMember, type ZipFile } from '@/transfer/backup/zip-reader';

import { MAX_UNPACKED_MEGABYTES, MEGABYTE } from '../limits';

/** A zip's members by name. */
export type ZipParts = Record<string, Uint8Array>;

const MAX_UNPACKED_BYTES = MAX_UNPACKED_MEGABYTES * MEGABYTE;

function damaged(cause: unknown): never {
  throw new Problem('importing.problem.damagedZip', undefined, { cause });
}

/** The members of a zip that are wanted. */
export async function unpack(bytes: Uint8Array, isWanted: (name: string) => boolean): Promise<ZipParts> {
  const file: ZipFile = { size: bytes.length, read: async (start, end) => bytes.subarray(start, end) };
  const wanted = (await listMembers(file).catch(damaged)).filter(({ name }) => isWanted(name));
  if (wanted.reduce((total, { size, packedSize }) => total + Math.max(size, packedSize), 0) > MAX_UNPACKED_BYTES)
    throw new Problem('importing.problem.unpacksTooLarge', { max: MAX_UNPACKED_MEGABYTES });

  const parts: ZipParts = {};
  for (const member of wanted) {
    parts[member.name] = await readMember(file, member, loopPace, MAX_UNPACKED_BYTES).catch(damaged);
    await loopPace();
  }
  return parts;
}
