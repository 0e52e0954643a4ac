import type { Transaction } from '@/db/transaction';
import type { Fields, Stamp } from '@/lib/records';
import { toBody } from '@/lib/records/version';

type Copy<T extends 'tracker' | 'option'> = Fields<T> & Partial<Stamp> & { id: string };

/** A copy keeps its original's stamp and a guess has none, so the best that any device knew is what stands. */
export async function writeCopy<T extends 'tracker' | 'option'>(
  tx: Transaction,
  type: T,
  copy: Copy<T>,
): Promise<void> {
  const { id, updatedAt = 0, deletedAt = null, deviceId, erasure, ...fields } = copy;
  const version = { id, updatedAt, deviceId: tx.deviceId, deletedAt, erasure: null, body: toBody(type, fields) };
  await tx.merge(type, [version], { publish: true });
}
