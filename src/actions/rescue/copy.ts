import type { FormerType } from '@/db/repos/former-records';
import type { Transaction } from '@/db/transaction';
import type { Fields, Stamp } from '@/lib/records';
import { toBody } from '@/lib/records/version';

type Copy<T extends FormerType> = Fields<T> & Partial<Stamp> & { id: string };

/** Writes a whole version under the stamp that it is given. */
export async function writeCopy<T extends FormerType>(
  tx: Transaction,
  type: T,
  copy: Copy<T> & { updatedAt: number },
): Promise<void> {
  const { id, updatedAt, deletedAt = null, deviceId, erasure, ...fields } = copy;
  const version = { id, updatedAt, deviceId: tx.deviceId, deletedAt, erasure: null, body: toBody(type, fields) };
  await tx.merge(type, [version], { publish: true });
}

/**
 * A guess is stamped 0, and a copy has its original's stamp in seconds. So the best that any device knew is what stands,
 * and it never beats a person's edit of the stand-in, whatever their clock said.
 */
export const writeStandIn = (tx: Transaction, { updatedAt = 0, ...tracker }: Copy<'tracker'>): Promise<void> =>
  writeCopy(tx, 'tracker', { ...tracker, updatedAt: Math.floor(updatedAt / 1000) });
