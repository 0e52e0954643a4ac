import { keyOfEdit, type Conflict } from '@/lib/records/conflicts';
import type { FormatContext } from '@/lib/text/format-context';

import type { Alert, Review } from './types';
import { describeConflict, subjectOf, type ConflictWords, type Subject } from './words';

interface Item {
  key: string;
  subject: Subject;
  title: string;
}

export interface AlertItem extends Item {
  alert: Alert;
}

export interface ConflictItem extends Item {
  conflict: Conflict;
  words: ConflictWords;
}

export type ReviewItem = AlertItem | ConflictItem;

function alertItem(format: FormatContext, alert: Alert): AlertItem[] {
  const { reason, type, record, deletedAt, entries } = alert;
  const subject = subjectOf(format, type, record);
  if (!subject) return [];
  const title = format.t(`conflicts.alerts.${reason}`, { name: subject.name, count: entries });
  return [{ key: `${record.id} ${deletedAt}`, subject, title, alert }];
}

function conflictItem(format: FormatContext, conflict: Conflict, showHidden: boolean): ConflictItem[] {
  const { type, id, kept, edits } = conflict;
  const subject = subjectOf(format, type, kept);
  // A hidden tracker's past values appear nowhere, so these wait until it is shown.
  if (!subject || ((type === 'entry' || type === 'marker') && subject.hidden && !showHidden)) return [];
  const words = describeConflict(format, conflict);
  const title = words.label ? `${subject.name} · ${words.label}` : subject.name;
  return [{ key: `${id} ${keyOfEdit(edits[0])}`, subject, title, conflict, words }];
}

/** What there is to review, in words. */
export const reviewItems = (
  format: FormatContext,
  { alerts, conflicts }: Review,
  showHidden: boolean,
): ReviewItem[] => [
  ...alerts.flatMap((alert) => alertItem(format, alert)),
  ...conflicts.flatMap((conflict) => conflictItem(format, conflict, showHidden)),
];
