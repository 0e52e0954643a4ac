import { hasHeldPaidExtra, loadExtras, readIdsDeletedWith } from '@/db/repos/extras';
import type { Transaction } from '@/db/transaction';
import { MAX_ATTACHMENTS, writtenContent } from '@/lib/attachments/content';
import { EXTRA_TYPES, type ExtraChanges } from '@/lib/attachments/extras';
import type { Stamp } from '@/lib/records';
import { textProblem } from '@/lib/text/names';
import { Problem, refuse } from '@/lib/text/problem';

import { claimFeature } from './purchases';

/** One free try covers both weather and calendar for an entry or check-in, even if they arrive separately. */
export async function claimPaidExtra(tx: Transaction, ownerId: string): Promise<void> {
  if (!(await hasHeldPaidExtra(tx.sql, ownerId))) await claimFeature(tx, 'attachments');
}

/** Undoing an entry or a check-in session deletes its extras too, so restoring it brings those back. */
export async function restoreExtras(tx: Transaction, owner: Stamp): Promise<void> {
  for (const type of EXTRA_TYPES) await tx.restore(type, await readIdsDeletedWith(tx.sql, type, owner));
}

/** Writes what a form changed on an entry or a check-in session. */
export async function saveExtras(tx: Transaction, ownerId: string, changes: ExtraChanges): Promise<void> {
  const { added, removed, reworded, weather } = changes;
  refuse([...added.map(({ text }) => text), ...Object.values(reworded)].map(textProblem).find(Boolean));

  for (const [id, text] of Object.entries(reworded)) await tx.update('attachment', id, writtenContent(text));
  for (const { type, id } of removed) {
    await tx.remove(type, [id]);
    // Media stays for as long as any record names it, even a deleted one.
    if (type === 'attachment') await tx.updateMany(type, [id], () => ({ mediaHash: null }));
  }
  if (added.length > 0) {
    const held = await loadExtras(tx, ownerId);
    if (held.attachment.length + added.length > MAX_ATTACHMENTS)
      throw new Problem('attachments.problem.tooMany', { max: MAX_ATTACHMENTS });
    await tx.createMany(
      'attachment',
      added.map(({ id, ...content }) => ({ ...content, ownerId })),
    );
  }
  if (weather) {
    await claimPaidExtra(tx, ownerId);
    await tx.put('weather', ownerId, { ownerId, tempC: weather.tempC, symbol: weather.symbol, fetchedAt: tx.now });
  }
}
