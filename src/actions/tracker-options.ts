import type { Transaction } from '@/db/transaction';
import { optionOf } from '@/lib/catalog/values';
import { cleanName } from '@/lib/text/names';
import type { OptionDraft } from '@/lib/trackers/rules';

import { livingTracker } from './entries';
import { reorder } from './reorder';

/** Entries name an option by id, so a rename keeps its history. Options that the drafts don't mention are left alone. */
export async function saveOptions(tx: Transaction, trackerId: string, drafts: readonly OptionDraft[]): Promise<void> {
  const tracker = livingTracker(tx, trackerId);
  const wanted: string[] = [];
  for (const { saved, removed, label: typed } of drafts) {
    const label = cleanName(typed);
    const ids = optionOf(tracker, saved?.id ?? null)?.memberIds;
    if (removed) await tx.remove('option', ids ?? []);
    else if (ids) {
      if (label !== saved?.label) await tx.updateMany('option', ids, () => ({ label }));
      wanted.push(...ids);
    } else if (label) wanted.push((await tx.create('option', { trackerId: tracker.id, label })).id);
  }
  await reorder(tx, wanted);
}
