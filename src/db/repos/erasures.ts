import type { Sql } from '@/db/driver';
import type { Reader } from '@/db/reader';

import { readLocal, writeLocal } from './local-state';

/** Counts the writes that erased content. A sync file or backup that was last checked at a lower count may hold some. */
interface Erasures {
  count: number;
  /** The value of `count` at this device's own last erasure. */
  ownCount: number;
  lastAt: number;
}

const ERASURES = 'sync.erasures';

export async function readErasures(sql: Sql): Promise<Erasures> {
  return (await readLocal<Erasures>(sql, ERASURES)) ?? { count: 0, ownCount: 0, lastAt: 0 };
}

export async function countErasure({ sql, clock }: Reader, made: 'here' | 'elsewhere'): Promise<void> {
  const last = await readErasures(sql);
  const count = last.count + 1;
  await writeLocal(sql, ERASURES, { count, ownCount: made === 'here' ? count : last.ownCount, lastAt: clock.now() });
}
