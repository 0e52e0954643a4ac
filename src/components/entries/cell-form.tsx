import type { ReactNode } from 'react';

import type { EntryEdit } from '@/actions/entries';
import { useApp } from '@/context/app';
import type { Tracker } from '@/lib/catalog';
import { asMeant } from '@/lib/catalog/values';
import type { Entry } from '@/lib/records';
import { refuse, type Message } from '@/lib/text/problem';
import { confirmMeterReading, confirmTime } from '@/operations/confirm-entry';
import { editEntryOperation } from '@/operations/logging';
import { commit } from '@/operations/perform';

import { isUnfinished } from './browser-grid';
import { InPlaceForm } from './in-place-form';
import { useDeletionNotice } from './use-deletion-notice';

export interface EditedCell {
  tracker: Tracker;
  entry: Entry;
  /** If `columnSteps` is given, focus returns to the grid and moves by that many columns. */
  onEnd(columnSteps?: number): void;
}

interface CellFormProps extends EditedCell {
  /** What the field holds. Undefined while nothing was changed. */
  outcome: { edit: EntryEdit } | { problem: Message } | undefined;
  /** What to say of a date or time that is only partly typed. */
  unfinished?: Message;
  hint?: string;
  children: ReactNode;
}

/** Edits an entry in its cell. */
export function CellForm({ tracker, entry, onEnd, outcome, unfinished, hint, children }: CellFormProps): ReactNode {
  const app = useApp();
  useDeletionNotice(entry.id, outcome && 'edit' in outcome ? outcome.edit : undefined);

  const save = async (field: unknown): Promise<boolean> => {
    const problem = isUnfinished(field) ? unfinished : outcome && 'problem' in outcome ? outcome.problem : undefined;
    refuse(problem);
    if (!outcome || 'problem' in outcome) return true;
    if (!(await confirmTime(app, outcome.edit.moment))) return false;
    const reading = {
      ...asMeant(app.store.catalog, entry),
      sessionId: undefined,
      trackerId: tracker.id,
      moment: entry,
      ...outcome.edit,
    };
    if (!('note' in outcome.edit) && !(await confirmMeterReading(app, reading, entry.id))) return false;
    await commit(app, editEntryOperation(entry.id, outcome.edit));
    return true;
  };

  return (
    <InPlaceForm
      edited={outcome !== undefined}
      save={save}
      onEnd={onEnd}
      keepsTab={unfinished !== undefined}
      hint={hint}
    >
      {children}
    </InPlaceForm>
  );
}
