import { router } from 'expo-router';

import { deleteEntries, editEntry, logEntry, type EntryDraft, type EntryEdit } from '@/actions/entries';
import { saveExtras } from '@/actions/extras';
import type { App } from '@/context/app';
import { formatContextOf, translate } from '@/context/language';
import { keepPrefill, type LogPrefill } from '@/context/log-prefills';
import { notifyFailure } from '@/context/notices';
import { ask } from '@/context/questions';
import { loadEntry, loadReadingBefore } from '@/db/repos/logging';
import type { ExtraChanges } from '@/lib/attachments/extras';
import type { Tracker } from '@/lib/catalog';
import { describeEntry, numberParts } from '@/lib/entries/describe';
import { numberIn, oneTapValue, valueForKind, valueProblem } from '@/lib/entries/rules';
import { holdsText } from '@/lib/kinds';
import { compareValues } from '@/lib/numbers/precision';
import type { Entry } from '@/lib/records';
import type { Moment } from '@/lib/time/days';
import { formatDateAndTime, isFuture } from '@/lib/time/future';
import { joinParts } from '@/lib/units/format';

import { perform, type Operation } from './perform';

export const openQuickLog = (id: string): void => router.push({ pathname: '/log/[id]', params: { id } });
export const openEntry = (id: string): void => router.push({ pathname: '/entries/[id]', params: { id } });

/** Stands in Quick Log's address for the tracker that the user has yet to pick. */
export const ANY_TRACKER = 'any';

export function openPrefilledLog(prefill: LogPrefill): void {
  const key = keepPrefill(prefill);
  router.push({ pathname: '/log/[id]', params: { id: prefill.trackerId ?? ANY_TRACKER, prefill: key } });
}

/** The same operation, also saving a form's changes to the extras of its entry or of that entry's check-in. */
export function withExtras(
  operation: Operation<Entry>,
  changes: ExtraChanges,
  owner: 'id' | 'sessionId' = 'id',
): Operation<Entry> {
  return {
    ...operation,
    async write(tx) {
      const entry = await operation.write(tx);
      const ownerId = entry[owner];
      if (ownerId) await saveExtras(tx, ownerId, changes);
      return entry;
    },
  };
}

export function logOperation(app: App, draft: EntryDraft): Operation<Entry> {
  return {
    name: { key: 'entries.operation.log' },
    write: (tx) => logEntry(tx, draft),
    notice(entry) {
      const tracker = app.store.catalog.trackerById.get(entry.trackerId)!;
      if (holdsText(tracker)) return translate('entries.noted', { tracker: tracker.name });
      return translate('entries.logged', {
        tracker: tracker.name,
        value: describeEntry(formatContextOf(app.store.catalog), tracker, entry),
      });
    },
  };
}

export function editEntryOperation(id: string, edit: EntryEdit): Operation<Entry> {
  return {
    name: { key: 'entries.operation.edit' },
    write: (tx) => editEntry(tx, id, edit),
    notice: () => translate('entries.edited'),
  };
}

export function deleteEntriesOperation(ids: readonly string[]): Operation<void> {
  const params = { count: ids.length };
  return {
    name: { key: 'entries.operation.delete', params },
    write: (tx) => deleteEntries(tx, ids),
    notice: () => translate('entries.deleted', params),
  };
}

/** Whether to go on saving. A meter reading below the one before it asks if the meter was reset. */
export async function confirmMeterReading(app: App, draft: EntryDraft, entryId?: string): Promise<boolean> {
  const format = formatContextOf(app.store.catalog);
  const tracker = format.catalog.trackerById.get(draft.trackerId);
  if (!tracker?.meter) return true;
  const given = valueForKind(tracker, draft);
  // The save itself refuses these, with the reason.
  if (valueProblem(format.catalog, tracker, given, format.locale)) return true;
  const reading = numberIn(format.catalog, given, tracker.unitId);
  const before = await app.store
    .read((reader) => loadReadingBefore(reader, tracker, draft.moment?.at, entryId))
    .catch(notifyFailure);
  if (before === undefined) return false;
  if (reading === null || before === null || compareValues(reading, before) >= 0) return true;

  const shown = (value: number): string => joinParts(numberParts(format, tracker, value));
  const answer = await ask({
    title: translate('capture.meter.question'),
    message: translate('capture.meter.explanation', { reading: shown(reading), before: shown(before) }),
    answers: [{ value: 'reset', label: translate('capture.meter.wasReset') }],
    cancelLabel: translate('capture.meter.correct'),
  });
  return answer === 'reset';
}

/** Whether to go on saving. A time in the future is more often a slip than a plan, so it asks. */
export async function confirmTime({ store }: App, moment: Moment | undefined): Promise<boolean> {
  if (!moment || !isFuture(moment.at, store.clock)) return true;
  const when = formatDateAndTime(moment, formatContextOf(store.catalog).locale);
  const answer = await ask({
    title: translate('common.future.question'),
    message: translate('common.future.explanation', { when }),
    answers: [{ value: 'save', label: translate('common.future.save') }],
    cancelLabel: translate('common.future.correct'),
  });
  return answer === 'save';
}

/** Asks about whatever is doubtful in a new entry, or in an edit of the entry `entryId`. */
export async function confirmEntry(app: App, draft: EntryDraft, entryId?: string): Promise<boolean> {
  const saved = entryId ? await app.store.read((reader) => loadEntry(reader, entryId)) : null;
  const keepsTime = draft.moment?.at === saved?.at;
  return (keepsTime || (await confirmTime(app, draft.moment))) && confirmMeterReading(app, draft, entryId);
}

/** Logs from a button or command, with Undo in the notice bar. */
export async function logNow(app: App, draft: EntryDraft): Promise<Entry | undefined> {
  return (await confirmEntry(app, draft)) ? perform(app, logOperation(app, draft)) : undefined;
}

/** Logs the tracker's default value, or opens Quick Log where it has none. */
export function logInOneTap(app: App, tracker: Tracker): void {
  const value = oneTapValue(tracker);
  if (value) void logNow(app, { trackerId: tracker.id, ...value });
  else openQuickLog(tracker.id);
}
