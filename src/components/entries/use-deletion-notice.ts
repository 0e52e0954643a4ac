import { useEffect } from 'react';

import type { EntryEdit } from '@/actions/entries';
import { useApp } from '@/context/app';
import { translate } from '@/context/language';
import { asProblem, notify } from '@/context/notices';
import { readRecords } from '@/db/repos/versions';
import { useLatest } from '@/hooks/use-latest';
import { editEntryOperation, restoreEntryOperation } from '@/operations/logging';
import { perform } from '@/operations/perform';

/** A row that sync deletes takes its open editor along. This says so, and Restore also saves what had been typed. */
export function useDeletionNotice(entryId: string, typed: EntryEdit | undefined): void {
  const app = useApp();
  const offerRestore = useLatest(() => {
    const restore = async (): Promise<void> => {
      await perform(app, restoreEntryOperation(entryId));
      if (typed) await perform(app, editEntryOperation(entryId, typed));
    };
    const action = { label: translate('entries.editor.restore'), run: () => void restore() };
    notify({ text: translate('conflicts.editedRowDeleted'), action });
  });
  useEffect(
    () =>
      app.store.subscribe(({ types }) => {
        if (!types.has('entry')) return;
        const reading = app.store.read(({ sql }) => readRecords(sql, 'entry', [entryId]));
        reading.then(([entry]) => entry?.deletedAt && offerRestore(), asProblem);
      }),
    [app, entryId, offerRestore],
  );
}
