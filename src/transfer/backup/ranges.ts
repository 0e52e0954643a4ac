import type { Reader } from '@/db/reader';
import { firstIdRange, type IdRange } from '@/db/repos/backup';

import { compareRange, type BackupRange, type RecordPlan } from './compare';

interface Compared {
  range: IdRange;
  plans: RecordPlan[];
  /** The ids that are still to be compared. */
  rest: IdRange | null;
}

/** Compares the start of a range: up to `size` records of the backup, and as many of this device. */
export async function compareSome(
  reader: Reader,
  deviceId: string,
  whole: BackupRange,
  size: number,
): Promise<Compared> {
  const { type, theirs, afterId, lastId } = whole;
  const coming = theirs.filter(({ id }) => id > afterId);
  const hasMore = coming.length > size && (lastId === null || coming[size].id <= lastId);
  const range = await firstIdRange(reader.sql, type, { afterId, lastId: hasMore ? coming[size - 1].id : lastId }, size);
  const plans = await compareRange(reader, deviceId, { ...whole, ...range });
  return { range, plans, rest: range.lastId === lastId ? null : { afterId: range.lastId!, lastId } };
}
