import { useState, type KeyboardEvent } from 'react';

import type { EntryDraft } from '@/actions/entries';
import { useApp } from '@/context/app';
import { useLayout } from '@/context/layout';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useSave, type Saving } from '@/hooks/use-save';
import type { Message } from '@/lib/text/problem';
import { confirmEntry } from '@/operations/confirm-entry';
import { goBack } from '@/operations/navigation';
import type { Operation } from '@/operations/perform';

interface EntrySaving extends Pick<Saving, 'errors' | 'failure' | 'clear'> {
  /** Commits the operation and closes the form. A `reading` with a doubtful time or value asks first. */
  finish(operation: Operation<unknown>, reading?: EntryDraft): void;
  /** Says why the value couldn't be read. */
  refuse(problem: Message): void;
}

/** Saving and leaving, as Quick Log and the Entry Editor share them. */
export function useEntrySave(edited: boolean, entryId?: string): EntrySaving {
  const app = useApp();
  const { save, errors, failure, clear } = useSave();
  const allowLeaving = useLeaveGuard(edited);
  const [unreadable, setUnreadable] = useState<Message>();

  const leave = (): void => {
    app.services.haptics('success');
    allowLeaving();
    goBack('/trackers');
  };

  return {
    errors: unreadable ? { value: unreadable } : errors,
    failure,
    finish: (operation, reading) =>
      save(async () => (!reading || (await confirmEntry(app, reading, entryId)) ? operation : undefined), leave),
    refuse(problem) {
      app.services.haptics('warning');
      setUnreadable(problem);
    },
    clear() {
      setUnreadable(undefined);
      clear();
    },
  };
}

/** Enter saves from a field, the dial or a chosen answer. With a mouse and keyboard, Shift+Enter starts a line. */
export function saveOnEnter(event: KeyboardEvent<HTMLElement>, save: () => void): void {
  if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
  const target = event.target as HTMLElement;
  const inLongText = target.matches('textarea') && useLayout.getState().dense;
  if (!inLongText && !target.matches('input, [role=slider], [role=radio][aria-checked=true]')) return;
  event.preventDefault();
  event.stopPropagation();
  // The press that opened the form may still be held.
  if (!event.repeat) save();
}
