import { useEffect, useState, type ReactNode } from 'react';

import { AttachBar } from '@/components/attachments/attach-bar';
import { useExtras } from '@/components/attachments/use-extras';
import { Button, FailureBanner, IconTile, Text } from '@/components/ui';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useApp } from '@/context/app';
import { useLayout } from '@/context/layout';
import type { LogPrefill } from '@/context/log-prefills';
import { useCalendar, useFormatContext } from '@/hooks';
import { useMinute } from '@/hooks/use-minute';
import { useIsTiming } from '@/hooks/use-timers';
import { MAX_ATTACHMENTS } from '@/lib/attachments/content';
import { isFilled, readInput, startingDraft, touchedDraft } from '@/lib/capture/draft';
import { describeLatest } from '@/lib/capture/moments';
import type { Tracker } from '@/lib/catalog';
import { entryValue } from '@/lib/catalog/values';
import { placeEntry } from '@/lib/entries/place';
import { numberIn } from '@/lib/entries/rules';
import type { PickedCategory } from '@/lib/checkins/splits';
import { goalOf } from '@/lib/goals';
import { holdsText, isRunningTotal, setsOwnTime } from '@/lib/kinds';
import type { Entry } from '@/lib/records';
import { isTimed } from '@/lib/timers';
import { momentAt } from '@/lib/time/days';
import { logInCategoryOperation } from '@/operations/log-in-category';
import { logOperation, withExtras } from '@/operations/logging';
import { goBack } from '@/operations/navigation';
import { startTimerOperation } from '@/operations/timers';

import { CaptureControl } from './capture-control';
import { CategoryChoice } from './category-choice';
import { GoalPreview } from './goal-preview';
import { LogTimeChip, LogTimeFields } from './log-time';
import { MeterRise } from './meter-rise';
import { saveOnEnter, useEntrySave } from './use-entry-save';
import { useReadingContext } from './use-reading-context';

interface QuickLogFormProps {
  tracker: Tracker;
  latest: Entry | undefined;
  prefill: LogPrefill;
}

export function QuickLogForm({ tracker, latest, prefill }: QuickLogFormProps): ReactNode {
  const app = useApp();
  const format = useFormatContext();
  const { t, catalog } = format;
  const calendar = useCalendar();
  const context = useReadingContext();
  const { dense } = useLayout();
  const now = momentAt(useMinute(), app.store.clock);
  const isTiming = useIsTiming(tracker.id);
  const last = latest ? entryValue(catalog, tracker, latest) : null;

  // A change of unit that sync brings must not change what the typed number means.
  const [unitId] = useState(tracker.unitId);
  const [draft, setDraft] = useState(() =>
    prefill.input ? touchedDraft(prefill.input) : startingDraft(tracker, context, last),
  );
  const [note, setNote] = useState(prefill.note ?? '');
  const [moment, setMoment] = useState(prefill.moment);
  const [category, setCategory] = useState<PickedCategory>();
  const [timeOpen, setTimeOpen] = useState(false);
  const extras = useExtras();
  const attached = extras.draft;
  useEffect(() => {
    const { texts = [], photos = [] } = prefill;
    for (const text of texts) attached.addWords(text);
    if (photos.length > 0) attached.addPhotos(photos, MAX_ATTACHMENTS - texts.length);
  }, [attached, prefill]);
  const edited = isFilled(draft) || note.trim() !== '' || moment !== undefined || extras.edited;
  const { finish, refuse, errors, failure, clear } = useEntrySave(edited);

  const asOpened = { ...tracker, unitId };
  const { value, problem } = readInput(asOpened, draft.input, context);
  const number = value ? numberIn(catalog, value, tracker.unitId) : null;
  const goal = isRunningTotal(tracker) ? goalOf(catalog, tracker) : null;

  const day = setsOwnTime(tracker) ? placeEntry(app.store, tracker, number, moment ?? now, !!moment).moment : undefined;

  const save = (): void => {
    if (problem) return refuse(problem);
    const entry = { trackerId: tracker.id, ...value, moment, note, origin: prefill.origin };
    const logging = category ? logInCategoryOperation(app, entry, category) : logOperation(app, entry);
    const owner = category ? 'sessionId' : 'id';
    void extras.settle().then((changes) => changes && finish(withExtras(logging, changes, owner), entry));
  };

  return (
    <Sheet
      isRoute
      width={440}
      title={tracker.name}
      subtitle={latest ? describeLatest(format, tracker, latest, calendar) : t('capture.first')}
      leading={<IconTile icon={tracker.icon} color={tracker.color} />}
      trailing={<LogTimeChip moment={moment} day={day} open={timeOpen} onPress={() => setTimeOpen(!timeOpen)} />}
      pinned={<FailureBanner failure={tracker.deletedAt === null ? failure : { key: 'entries.problem.trackerGone' }} />}
      onClose={() => goBack('/trackers')}
      onSubmit={save}
      onKey={(event) => saveOnEnter(event, save)}
      footer={
        <>
          {dense && (
            <Text variant="fine" fill>
              {t('capture.keys')}
            </Text>
          )}
          <Button kind="main" size="large" icon="checkmark" label={t('common.save')} onPress={save} />
        </>
      }
    >
      {timeOpen && <LogTimeFields moment={moment} day={day} onChange={setMoment} />}
      <CaptureControl
        tracker={asOpened}
        draft={draft}
        last={last}
        error={errors.value}
        focusFirst={dense}
        onSubmit={save}
        onChange={(changed) => {
          setDraft(changed);
          clear();
        }}
      />
      {isTimed(catalog, tracker) && !isTiming && (
        <Button
          icon="play"
          label={t('timers.startTimer')}
          disabled={edited}
          onPress={() => finish(startTimerOperation(tracker))}
        />
      )}
      <CategoryChoice tracker={tracker} picked={category} onChange={setCategory} />
      {tracker.meter && <MeterRise tracker={tracker} reading={number} at={moment?.at} />}
      {goal && <GoalPreview tracker={tracker} goal={goal} adding={number} moment={moment} />}
      {(!holdsText(tracker) || !!prefill.note) && (
        <TextField
          hideLabel
          label={t('capture.note')}
          placeholder={t('capture.note')}
          value={note}
          error={errors.note}
          enterKeyHint="done"
          onChangeText={setNote}
          onSubmitEditing={save}
        />
      )}
      <AttachBar extras={extras} />
    </Sheet>
  );
}
