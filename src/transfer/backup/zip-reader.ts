import { Inflate, strFromU8 } from 'fflate';

import type { IncomingFile } from '@/platform/file-picker/types';
import { inflateUpTo } from '@/sync/inflate';
import { MAX_FILE_BYTES } from '@/sync/limits';

import { explainReading, MAX_BACKUP_BYTES, MAX_MEMBERS, refusal, tooLarge } from './format';

// fflate reads a zip either whole in memory, or as a stream in which it looks for the next signature, which a photo
// can hold by chance. So members are found here through the zip's own index, and fflate only inflates them.

export type ZipFile = Pick<IncomingFile, 'size' | 'read'>;

export interface Member {
  name: string;
  /** The unpacked size, according to the zip's index. */
  size: number;
  packedSize: number;
  offset: number;
  deflated: boolean;
}

const MEMBER_HEADER = { signature: 0x04034b50, length: 30 };
const INDEX_ENTRY = { signature: 0x02014b50, length: 46 };
const END = { signature: 0x06054b50, length: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const ZIP64_END_LENGTH = 56;
const ZIP64_FIELD = 1;
const SEE_ZIP64 = 0xffffffff;
const LONGEST_COMMENT = 0xffff;
const USUAL_HEADER = 1024;

/** A little-endian number. */
function numberAt(bytes: Uint8Array, at: number, length: 2 | 4 | 8): number {
  if (at < 0 || at + length > bytes.length) throw refusal('corrupt');
  let value = 0;
  for (let index = at + length - 1; index >= at; index--) value = value * 256 + bytes[index];
  return value;
}

export const startsAsZip = (bytes: Uint8Array): boolean =>
  bytes.length >= 4 && numberAt(bytes, 0, 4) === MEMBER_HEADER.signature;

async function bytesAt(file: ZipFile, start: number, length: number): Promise<Uint8Array> {
  if (start + length > file.size) throw refusal('corrupt');
  return file.read(start, start + length).catch(explainReading);
}

async function findIndex(file: ZipFile): Promise<{ count: number; length: number; start: number }> {
  const tailLength = Math.min(file.size, ZIP64_LOCATOR.length + END.length + LONGEST_COMMENT);
  const tail = await bytesAt(file, file.size - tailLength, tailLength);
  let end = tail.length - END.length;
  while (end >= 0 && numberAt(tail, end, 4) !== END.signature) end--;
  if (end < 0) throw refusal('cutShort');

  const locator = end - ZIP64_LOCATOR.length;
  if (locator < 0 || numberAt(tail, locator, 4) !== ZIP64_LOCATOR.signature) {
    return {
      count: numberAt(tail, end + 10, 2),
      length: numberAt(tail, end + 12, 4),
      start: numberAt(tail, end + 16, 4),
    };
  }
  const wide = await bytesAt(file, numberAt(tail, locator + 8, 8), ZIP64_END_LENGTH);
  return { count: numberAt(wide, 32, 8), length: numberAt(wide, 40, 8), start: numberAt(wide, 48, 8) };
}

/** Numbers past 4 GB stand in an extra field, in this same order. */
function widened(numbers: number[], extra: Uint8Array): number[] {
  if (!numbers.includes(SEE_ZIP64)) return numbers;
  let field = 0;
  while (numberAt(extra, field, 2) !== ZIP64_FIELD) field += 4 + numberAt(extra, field + 2, 2);
  let taken = 0;
  return numbers.map((number) => (number === SEE_ZIP64 ? numberAt(extra, field + 4 + 8 * taken++, 8) : number));
}

export async function listMembers(file: ZipFile): Promise<Member[]> {
  if (file.size > MAX_BACKUP_BYTES) throw tooLarge();
  if (file.size < 4) throw refusal('cutShort');
  if (!startsAsZip(await bytesAt(file, 0, 4))) throw refusal('notBackup');
  const { count, length, start } = await findIndex(file);
  if (count > MAX_MEMBERS || length > MAX_FILE_BYTES) throw tooLarge();

  const index = await bytesAt(file, start, length);
  const members: Member[] = [];
  for (let at = 0; members.length < count;) {
    if (numberAt(index, at, 4) !== INDEX_ENTRY.signature) throw refusal('corrupt');
    const nameEnd = at + INDEX_ENTRY.length + numberAt(index, at + 28, 2);
    const extraEnd = nameEnd + numberAt(index, at + 30, 2);
    const [size, packedSize, offset] = widened(
      [24, 20, 42].map((place) => numberAt(index, at + place, 4)),
      index.subarray(nameEnd, extraEnd),
    );
    // Some of Windows' tools write its own separator.
    const name = strFromU8(index.subarray(at + INDEX_ENTRY.length, nameEnd), true).replaceAll('\\', '/');
    members.push({ name, size, packedSize, offset, deflated: numberAt(index, at + 10, 2) !== 0 });
    at = extraEnd + numberAt(index, at + 32, 2);
  }
  return members;
}

/** Stops as soon as a member unpacks to more than it claimed. */
export async function readMember(
  file: ZipFile,
  member: Member,
  pause: () => Promise<void>,
  maxBytes = MAX_FILE_BYTES,
): Promise<Uint8Array> {
  if (Math.max(member.size, member.packedSize) > maxBytes) throw tooLarge();
  if (member.size === 0) return new Uint8Array();
  // The length of the header is unknown, and reading a little too much is quicker than reading twice.
  const length = Math.min(USUAL_HEADER + member.packedSize, Math.max(1, file.size - member.offset));
  const whole = await bytesAt(file, member.offset, length);
  const start = MEMBER_HEADER.length + numberAt(whole, 26, 2) + numberAt(whole, 28, 2);
  const end = start + member.packedSize;
  const packed =
    end <= length ? whole.slice(start, end) : await bytesAt(file, member.offset + start, member.packedSize);
  const bytes = member.deflated ? await inflateUpTo(member.size, Inflate, packed, pause) : packed;
  if (typeof bytes === 'string' || bytes.length !== member.size) throw refusal('corrupt');
  return bytes;
}
