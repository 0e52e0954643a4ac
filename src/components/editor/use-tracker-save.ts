import { useState } from 'react';

import { changeKind } from '@/actions/change-kind';
import { editTracker } from '@/actions/trackers';
import { useApp } from '@/context/app';
import { useFormatContext, useLiveQuery } from '@/hooks';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useSave, type Intent } from '@/hooks/use-save';
import type { Tracker } from '@/lib/catalog';
import type { SetOffer } from '@/lib/library/set-offers';
import type { FieldMessages, Message } from '@/lib/text/problem';
import { editOf, fieldContextOf } from '@/lib/trackers/form/draft';
import type { UnitChange } from '@/lib/units/change';
import { askUnitChange } from '@/operations/ask-unit-change';
import { createTrackerOperation } from '@/operations/create-tracker';
import { goBack } from '@/operations/navigation';
import type { Operation } from '@/operations/perform';
import { createSetOperation } from '@/operations/sets';
import { unitHistoryQuery } from '@/queries/entries';

import type { TrackerForm } from './use-tracker-form';

interface TrackerSave {
  /** Empty until the first save attempt. After that, each error clears as soon as it is fixed. */
  errors: FieldMessages;
  failure: Message | undefined;
  hasEntries: boolean;
  /** The name of the tracker that was added, until the next is begun. */
  justAdded: string | undefined;
  submit(then: 'leave' | 'addAnother'): void;
}

/** `goTo` focuses a field: the first invalid one, or the name when adding another tracker. */
export function useTrackerSave(
  form: TrackerForm,
  setOffer: SetOffer | undefined,
  goTo: (field: string) => void,
): TrackerSave {
  const { saved, values, checked } = form;
  const app = useApp();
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

  const editWith = (tracker: Tracker, change?: UnitChange): Operation<Tracker> => ({
    name: { key: 'editor.operations.edit' },
    write(tx) {
      const edit = editOf(tracker, values, format, change);
      return edit.kind ? changeKind(tx, tracker.id, edit) : editTracker(tx, tracker.id, edit, change);
    },
    notice: ({ name }) => format.t('editor.saved', { name }),
  });

  const intent: Intent<Tracker> = async () => {
    if (setOffer) return createSetOperation(app, setOffer);
    if (!saved) return createTrackerOperation(app, checked.draft);
    if (!history || checked.draft.unitId === saved.unitId) return editWith(saved);
    if (values.kind !== saved.kind) return editWith(saved, 'keep');
    const change = await askUnitChange(format.t, saved, history, fieldContextOf(values, format));
    return change ? editWith(saved, change) : undefined;
  };

  const submit: TrackerSave['submit'] = (then) => {
    const [faulty] = setOffer ? [] : Object.keys(checked.problems);
    setTried(faulty !== undefined);
    if (faulty) return goTo(faulty);
    if (then === 'leave') saving.save(intent, leave);
    else saving.saveAndStay(intent, beginAnother);
  };

  return {
    errors: tried ? checked.problems : saving.errors,
    failure: saving.failure,
    hasEntries: saved !== undefined && history !== null,
    justAdded: form.edited ? undefined : added,
    submit,
  };
}
