import { useState } from 'react';

import { saveExtras } from '@/actions/extras';
import { correctSession, logSession, type SessionDraft } from '@/actions/sessions';
import { useExtras } from '@/components/attachments/use-extras';
import { useReadingContext } from '@/components/capture/use-reading-context';
import { useApp } from '@/context/app';
import type { LogPrefill } from '@/context/log-prefills';
import { SHOW_HIDDEN, usePreference } from '@/context/preferences';
import { useFormatContext } from '@/hooks';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useSave, type Intent } from '@/hooks/use-save';
import type { ExtraChanges } from '@/lib/attachments/extras';
import type { Tracker } from '@/lib/catalog';
import type { Catalog } from '@/lib/catalog/types';
import { answerOf, dependsOnlyOn, type Answer, type Typed } from '@/lib/checkins/answers';
import { entryFor, trackersOfPastCheckin, type Checkin, type PastCheckin } from '@/lib/checkins/checkins';
import { typedAcross } from '@/lib/checkins/pair-typing';
import { pairIn } from '@/lib/checkins/pairs';
import { recordOf } from '@/lib/collections';
import { isLoggable } from '@/lib/kinds';
import type { FieldMessages, Message } from '@/lib/text/problem';
import type { Moment } from '@/lib/time/days';
import { onShow } from '@/lib/trackers/groups';
import { confirmMeterReading, confirmTime } from '@/operations/confirm-entry';
import { goBack } from '@/operations/navigation';
import type { Operation } from '@/operations/perform';

interface Edits {
  /** By tracker id. */
  typed: Record<string, Typed | undefined>;
  note?: string;
  moment?: Moment;
  /** Goes up each time that typing runs on into a pair's second field. */
  handovers?: number;
}

export interface Runner {
  trackers: Tracker[];
  answers: Answer[];
  note: string;
  /** Undefined is the moment of saving. */
  moment: Moment | undefined;
  extras: ReturnType<typeof useExtras>;
  /** By tracker id, and under `note`. */
  errors: FieldMessages;
  failure: Message | undefined;
  edit(change: Partial<Edits>): void;
  answer(tracker: Tracker, typed: Typed): void;
  /** A number that changes whenever this tracker's field should take the focus. Zero until then. */
  focusRequests(tracker: Tracker): number;
  submit(): void;
  /** Commits an operation and leaves the form. */
  finish(operation: Operation<unknown>): void;
}

const startingEdits = (catalog: Catalog, { inputs = {}, note, moment }: LogPrefill): Edits => ({
  typed: recordOf(Object.keys(inputs), (id) => ({
    input: inputs[id],
    unitId: catalog.trackerById.get(id)?.unitId ?? null,
  })),
  note: note ?? undefined,
  moment,
});

/** A check-in's form, new or past. Only edits are held, so the rest follows what is stored. */
export function useRunner(checkin: Checkin, pastCheckin: PastCheckin | undefined, prefill: LogPrefill = {}): Runner {
  const app = useApp();
  const format = useFormatContext();
  const { t, catalog } = format;
  const showHidden = usePreference(SHOW_HIDDEN);
  const context = useReadingContext();
  const saving = useSave();
  const extras = useExtras(pastCheckin?.session.id);
  const [opened] = useState(() => startingEdits(catalog, prefill));
  const [edits, setEdits] = useState(opened);
  const [tried, setTried] = useState(false);

  const entries = pastCheckin?.entries ?? [];
  const pair = pairIn(catalog, checkin.id);
  const all = onShow(trackersOfPastCheckin(catalog, checkin, entries), !pastCheckin || showHidden);
  // A past check-in omits formulas that need data from outside the form, since they would show today's values.
  const trackers = pastCheckin ? all.filter((tracker) => dependsOnlyOn(catalog, tracker, all)) : all;
  const answers = trackers
    .filter(isLoggable)
    .map((tracker) => answerOf(catalog, context, tracker, entryFor(entries, tracker), edits.typed[tracker.id]));
  const changed = answers.filter((answer) => answer.changed);
  const unreadable = changed.filter((answer) => answer.unreadable);
  const storedNote = pastCheckin?.session.note ?? '';
  const note = edits.note ?? storedNote;
  const moment = edits.moment ?? pastCheckin?.session;
  const allowLeaving = useLeaveGuard(
    changed.length > 0 || note.trim() !== storedNote || edits.moment !== opened.moment || extras.edited,
  );

  const operationWith = (attached: ExtraChanges): Operation<PastCheckin> => ({
    name: { key: pastCheckin ? 'checkins.operations.correct' : 'checkins.operations.log' },
    async write(tx) {
      const values = Object.fromEntries(changed.map(({ tracker, value }) => [tracker.id, value]));
      const draft: SessionDraft = { values, note: edits.note, moment: edits.moment, origin: prefill.origin };
      const written = await (pastCheckin
        ? correctSession(tx, pastCheckin.session.id, draft)
        : logSession(tx, checkin.id, draft));
      await saveExtras(tx, written.session.id, attached);
      return written;
    },
    notice: () =>
      pastCheckin
        ? t('checkins.notices.updated')
        : t('checkins.notices.logged', { count: changed.length, name: checkin.name }),
  });

  const finish = (intent: Intent<unknown>): void =>
    saving.save(intent, () => {
      app.services.haptics('success');
      allowLeaving();
      goBack('/checkins');
    });

  const confirmMeters = async (): Promise<boolean> => {
    for (const { tracker, value, entry } of edits.moment ? answers : changed) {
      if (value && !(await confirmMeterReading(app, { trackerId: tracker.id, ...value, moment }, entry?.id)))
        return false;
    }
    return true;
  };

  const submit = (): void => {
    setTried(unreadable.length > 0);
    if (unreadable.length > 0) return app.services.haptics('warning');
    finish(async () => {
      const attached = (await confirmTime(app, edits.moment)) && (await confirmMeters()) && (await extras.settle());
      return attached ? operationWith(attached) : undefined;
    });
  };

  const edit: Runner['edit'] = (change) => {
    setEdits((held) => ({ ...held, ...change, typed: { ...held.typed, ...change.typed } }));
    setTried(false);
    saving.clear();
  };

  const { handovers = 0 } = edits;
  const unread = Object.fromEntries(unreadable.map((answer) => [answer.tracker.id, answer.unreadable]));
  const errors: FieldMessages = { ...saving.errors, ...(tried && unread) };
  const names = trackers.flatMap(({ id, name }) => (errors[id] ? name : [])).join(', ');
  return {
    trackers,
    answers,
    note,
    moment,
    extras,
    errors,
    finish,
    // The tracker at fault may be scrolled out of sight.
    failure: names ? { key: 'checkins.problem.mend', params: { names } } : (saving.failure ?? errors.note),
    submit,
    edit,
    answer(tracker, typed) {
      const both = pair?.first.id === tracker.id && typedAcross(pair, typed, format);
      edit(both ? { typed: both, handovers: handovers + 1 } : { typed: { [tracker.id]: typed } });
    },
    focusRequests: ({ id }) => (id === pair?.second.id ? handovers : 0),
  };
}
