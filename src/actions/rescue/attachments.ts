import { takeFormer } from '@/db/repos/former-records';
import { readRecords, readVersions } from '@/db/repos/versions';
import type { Transaction } from '@/db/transaction';
import { idsOf } from '@/lib/collections';
import { nextStamp } from '@/lib/records/version';

import { writeCopy } from './copy';

/**
 * Brings back the photos and recordings that were erased with an entry which, it turns out, another device had moved to
 * another tracker. `atHand` has the hashes of the media that still exists. The rest are forgotten.
 */
export async function rescueAttachments(tx: Transaction, atHand: ReadonlySet<string>): Promise<void> {
  const former = await takeFormer(tx.sql, 'attachment');
  tx.hasErased ||= former.size > 0;
  const withMedia = [...former.values()].filter(({ mediaHash }) => atHand.has(mediaHash!));
  const ownerIds = withMedia.map(({ ownerId }) => ownerId);
  const survivors = new Set(idsOf(await readRecords(tx.sql, 'entry', ownerIds)));
  const neededIds = idsOf(withMedia.filter(({ ownerId }) => survivors.has(ownerId)));
  for (const tombstone of await readVersions(tx.sql, 'attachment', neededIds)) {
    if (tombstone.erasure !== 'parent') continue;
    await writeCopy(tx, 'attachment', { ...former.get(tombstone.id)!, updatedAt: nextStamp(0, tombstone) });
  }
}
