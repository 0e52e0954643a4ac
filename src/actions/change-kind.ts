import { loadLoggedValues } from '@/db/repos/logged-values';
import { Transaction } from '@/db/transaction';
import type { Tracker } from '@/lib/catalog/types';
import { readAs } from '@/lib/entries/logged-kind';
import { refuseInvalid } from '@/lib/text/problem';
import { kindChangeProblem } from '@/lib/trackers/kind-change';
import type { TrackerDraft } from '@/lib/trackers/rules';

import { livingTracker } from './entries';
import { editTracker } from './trackers';
import { changeRuleAmounts } from './unit-change';

/**
 * An edit that gives a tracker another kind, where its entries can still be read. It rewrites none of them: they keep
 * their numbers, so changing back shows them as they were.
 */
export async function changeKind(tx: Transaction, id: string, edit: Partial<TrackerDraft>): Promise<Tracker> {
  const tracker = livingTracker(tx, id);
  const { kind = tracker.kind, max = tracker.max, meter = tracker.meter } = edit;
  const logged = await loadLoggedValues(tx, tracker);
  if (!logged) return editTracker(tx, id, edit);

  refuseInvalid({ kind: kindChangeProblem(tracker, { kind, max, meter }, logged, tx.catalog) });
  await tx.update('tracker', tracker.id, {
    kind,
    alsoReads: [...new Set([...(tracker.alsoReads ?? []), tracker.kind])],
  });
  await changeRuleAmounts(tx, tracker, (amount) => ({ ...amount, value: readAs({ kind }, amount.value) }));
  return editTracker(tx, id, edit, 'keep');
}
