import { useState } from 'react';

import { createTracker, editTracker } from '@/actions/trackers';
import { useFormatContext, useLiveQuery } from '@/hooks';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useSave, type Intent } from '@/hooks/use-save';
import type { Tracker } from '@/lib/catalog';
import type { FieldMessages, Message } from '@/lib/text/problem';
import { editOf, fieldContextOf } from '@/lib/tracker-form/draft';
import type { UnitChange } from '@/lib/units/change';
import { askUnitChange } from '@/operations/ask-unit-change';
import { goBack } from '@/operations/navigation';
import type { Operation } from '@/operations/perform';
import { unitHistoryQuery } from '@/queries/entries';

import type { TrackerForm } from './use-tracker-form';

interface TrackerSave {
  /** Empty until the first save attempt. After that, each error clears as soon as it is fixed. */
  errors: FieldMessages;
  failure: Message | undefined;
  kindIsFixed: boolean;
  /** The name of the tracker that was added, until the next is begun. */
  justAdded: string | undefined;
  submit(then: 'leave' | 'addAnother'): void;
}

/** `goTo` focuses a field: the first invalid one, or the name when adding another tracker. */
export function useTrackerSave(form: TrackerForm, goTo: (field: string) => void): TrackerSave {
  const { saved, values, checked } = form;
  const format = useFormatContext();
  const saving = useSave();
  const release = useLeaveGuard(form.edited);
  const history = useLiveQuery(unitHistoryQuery(saved)).last?.data;
  const [tried, setTried] = useState(false);
  const [added, setAdded] = useState<string>();

  const leave = ({ id }: Tracker): void => {
    release();
    goBack({ pathname: '/trackers', params: { id } });
  };

  const beginAnother = (): void => {
    setAdded(values.name);
    form.reset();
    goTo('name');
  };

  const operationWith = (change?: UnitChange): Operation<Tracker> => ({
    name: { key: saved ? 'editor.operations.edit' : 'editor.operations.create' },
    write: (tx) =>
      saved
        ? editTracker(tx, saved.id, editOf(saved, values, format, change), change)
        : createTracker(tx, checked.draft),
    notice: ({ name }) => format.t(saved ? 'editor.saved' : 'editor.created', { name }),
  });

  const intent: Intent<Tracker> = async () => {
    if (!saved || !history || checked.draft.unitId === saved.unitId) return operationWith();
    const change = await askUnitChange(format.t, saved, history, fieldContextOf(values, format));
    return change ? operationWith(change) : undefined;
  };

  const submit: TrackerSave['submit'] = (then) => {
    const [faulty] = Object.keys(checked.problems);
    setTried(faulty !== undefined);
    if (faulty) return goTo(faulty);
    if (then === 'leave') saving.save(intent, leave);
    else saving.saveAndStay(intent, beginAnother);
  };

  return {
    errors: tried ? checked.problems : saving.errors,
    failure: saving.failure,
    kindIsFixed: saved !== undefined && history !== null && values.kind === saved.kind,
    justAdded: form.edited ? undefined : added,
    submit,
  };
}
