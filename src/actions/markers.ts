import type { Transaction } from '@/db/transaction';
import type { DayMarker, MarkerDraft } from '@/lib/markers';
import { cleanName, nameProblem } from '@/lib/text/names';
import { refuseInvalid } from '@/lib/text/problem';

import { livingTracker } from './entries';

/** Without an id it adds one. */
export function saveMarker(tx: Transaction, { trackerId, day, label }: MarkerDraft, id?: string): Promise<DayMarker> {
  refuseInvalid({ label: nameProblem(label, []) });
  const fields = { trackerId: trackerId && livingTracker(tx, trackerId).id, day, label: cleanName(label) };
  return id ? tx.update('marker', id, fields) : tx.create('marker', fields);
}

export const removeMarker = (tx: Transaction, id: string): Promise<void> => tx.remove('marker', [id]);
