import { router } from 'expo-router';

import { editEntry, logEntry, type EntryDraft, type EntryEdit } from '@/actions/entries';
import { loadReadingBefore } from '@/db/repos/logging';
import type { Tracker } from '@/lib/catalog';
import { describeEntry, numberParts, type Wording } from '@/lib/describe';
import { numberIn, oneTapValue, valueForKind, valueProblem } from '@/lib/entry-rules';
import { compareValues } from '@/lib/precision';
import type { Entry } from '@/lib/records';
import { joinParts } from '@/lib/units/format';

import type { App } from './app';
import { translate, useLocale } from './language';
import { notifyFailure } from './notices';
import { perform, type Deed } from './perform';
import { ask } from './questions';

const wordingOf = ({ store }: App): Wording => ({ t: translate, locale: useLocale.getState(), catalog: store.catalog });

export const openQuickLog = (id: string): void => router.push({ pathname: '/log/[id]', params: { id } });
export const openEntry = (id: string): void => router.push({ pathname: '/entries/[id]', params: { id } });

export function logDeed(app: App, draft: EntryDraft): Deed<Entry> {
  return {
    name: { key: 'entries.deed.log' },
    write: (tx) => logEntry(tx, draft),
    notice(entry) {
      const tracker = app.store.catalog.trackerById.get(entry.trackerId)!;
      if (tracker.kind === 'note') return translate('entries.noted', { tracker: tracker.name });
      return translate('entries.logged', {
        tracker: tracker.name,
        value: describeEntry(wordingOf(app), tracker, entry),
      });
    },
  };
}

export function editEntryDeed(id: string, edit: EntryEdit): Deed<Entry> {
  return {
    name: { key: 'entries.deed.edit' },
    write: (tx) => editEntry(tx, id, edit),
    notice: () => translate('entries.edited'),
  };
}

export function deleteEntriesDeed(ids: readonly string[]): Deed<void> {
  const params = { count: ids.length };
  return {
    name: { key: 'entries.deed.delete', params },
    write: (tx) => tx.remove('entry', ids),
    notice: () => translate('entries.deleted', params),
  };
}

/** Whether to go on saving. A meter reading below the one before it asks if the meter was reset. */
export async function confirmMeterReading(app: App, draft: EntryDraft, entryId?: string): Promise<boolean> {
  const wording = wordingOf(app);
  const tracker = wording.catalog.trackerById.get(draft.trackerId);
  if (!tracker?.meter) return true;
  const given = valueForKind(tracker, draft);
  // The save itself refuses these, with the reason.
  if (valueProblem(wording.catalog, tracker, given, wording.locale)) return true;
  const reading = numberIn(wording.catalog, given, tracker.unitId);
  const before = await app.store
    .read((reader) => loadReadingBefore(reader, tracker, draft.moment?.at, entryId))
    .catch(notifyFailure);
  if (before === undefined) return false;
  if (reading === null || before === null || compareValues(reading, before) >= 0) return true;

  const shown = (value: number): string => joinParts(numberParts(wording, tracker, value));
  const answer = await ask({
    title: translate('capture.meter.question'),
    message: translate('capture.meter.explanation', { reading: shown(reading), before: shown(before) }),
    answers: [{ value: 'reset', label: translate('capture.meter.wasReset') }],
    cancelLabel: translate('capture.meter.correct'),
  });
  return answer === 'reset';
}

/** Logs from a button or command, with Undo in the notice bar. */
export async function logNow(app: App, draft: EntryDraft): Promise<Entry | undefined> {
  return (await confirmMeterReading(app, draft)) ? perform(app, logDeed(app, draft)) : undefined;
}

/** Logs the tracker's default value, or opens Quick Log where it has none. */
export function logInOneTap(app: App, tracker: Tracker): void {
  const value = oneTapValue(tracker);
  if (value) void logNow(app, { trackerId: tracker.id, ...value });
  else openQuickLog(tracker.id);
}
