import { restoreEntry } from '@/actions/deleted';
import { deleteEntries, editEntry, logEntry, type EntryDraft, type EntryEdit } from '@/actions/entries';
import { saveExtras } from '@/actions/extras';
import type { App } from '@/context/app';
import { formatContextOf, translate } from '@/context/language';
import type { ExtraChanges } from '@/lib/attachments/extras';
import { describeEntry } from '@/lib/entries/describe';
import { holdsText } from '@/lib/kinds';
import type { Entry } from '@/lib/records';

import { confirmEntry } from './confirm-entry';
import { perform, type Operation } from './perform';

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

export const restoreEntryOperation = (id: string): Operation<void> => ({
  name: { key: 'entries.operation.restore' },
  write: (tx) => restoreEntry(tx, id),
});

/** Logs from a button or command, with Undo in the notice bar. */
export async function logNow(app: App, draft: EntryDraft): Promise<Entry | undefined> {
  return (await confirmEntry(app, draft)) ? perform(app, logOperation(app, draft)) : undefined;
}
