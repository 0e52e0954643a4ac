import { NAMED_COLORS } from '@/constants/colors';
import type { Transaction } from '@/db/transaction';
import type { Tracker } from '@/lib/catalog';
import { cleanName, nameProblem } from '@/lib/names';
import { refuseInvalid } from '@/lib/problem';
import type { Fields } from '@/lib/records';
import type { CaptureStyle, TrackerKind } from '@/lib/records/trackers';

import { livingTracker } from './entries';

export interface TrackerDraft extends Partial<Omit<Fields<'tracker'>, 'createdAt'>> {
  name: string;
  kind: TrackerKind;
  options?: { id?: string; label: string }[];
}

const USUAL_STYLE: Partial<Record<TrackerKind, CaptureStyle>> = {
  yesno: 'toggle',
  rating: 'stars',
  choice: 'options',
  color: 'swatch',
  note: 'text',
};

export async function createTracker(tx: Transaction, { options = [], ...draft }: TrackerDraft): Promise<Tracker> {
  refuseInvalid({
    name: nameProblem(
      draft.name,
      tx.catalog.trackers.map(({ name }) => name),
    ),
  });
  const { id } = await tx.create('tracker', {
    captureStyle: USUAL_STYLE[draft.kind] ?? 'stepper',
    aggregation: 'sum',
    icon: 'analytics',
    color: NAMED_COLORS.blue,
    ...draft,
    name: cleanName(draft.name),
    createdAt: tx.now,
  });
  await tx.createMany(
    'option',
    options.map(({ label }) => ({ trackerId: id, label })),
  );
  return livingTracker(tx, id);
}
