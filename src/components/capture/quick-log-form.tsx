import { useState, type ReactNode } from 'react';

import { FailureBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useApp } from '@/context/app';
import { logDeed } from '@/context/logging';
import { goBack } from '@/context/navigation';
import { useCalendar } from '@/hooks/use-calendar';
import { useLayout } from '@/hooks/use-layout';
import { useWording } from '@/hooks/use-wording';
import { isFilled, readInput, startingDraft } from '@/lib/capture/draft';
import type { Tracker } from '@/lib/catalog';
import { entryValue } from '@/lib/catalog/values';
import { describeEntry, describeWhen, type Wording } from '@/lib/describe';
import { numberIn } from '@/lib/entry-rules';
import type { Entry } from '@/lib/records';
import { goalOf } from '@/lib/stats/goals';
import type { Moment } from '@/lib/time/days';
import type { Calendar } from '@/lib/time/periods';

import { CaptureControl } from './capture-control';
import { GoalPreview } from './goal-preview';
import { LogTimeChip, LogTimeFields } from './log-time';
import { MeterRise } from './meter-rise';
import { saveOnEnter, useEntrySave } from './use-entry-save';
import { useReadingContext } from './use-reading-context';

const LONGEST_LAST_VALUE = 32;

function describeLatest(wording: Wording, tracker: Tracker, latest: Entry, calendar: Calendar): string {
  const letters = [...describeEntry(wording, tracker, latest).replace(/\s+/g, ' ')];
  const value = letters.slice(0, LONGEST_LAST_VALUE).join('') + (letters.length > LONGEST_LAST_VALUE ? '…' : '');
  return wording.t('capture.last', { value, when: describeWhen(wording, latest, calendar) });
}

export function QuickLogForm({ tracker, latest }: { tracker: Tracker; latest: Entry | undefined }): ReactNode {
  const app = useApp();
  const wording = useWording();
  const { t, catalog } = wording;
  const calendar = useCalendar();
  const context = useReadingContext();
  const { dense } = useLayout();
  const last = latest ? entryValue(catalog, tracker, latest) : null;

  // A change of unit that sync brings must not change what the typed number means.
  const [unitId] = useState(tracker.unitId);
  const [draft, setDraft] = useState(() => startingDraft(tracker, context, last));
  const [note, setNote] = useState('');
  const [moment, setMoment] = useState<Moment>();
  const [timeOpen, setTimeOpen] = useState(false);
  const edited = isFilled(draft) || note.trim() !== '' || moment !== undefined;
  const { finish, refuse, errors, failure, clear } = useEntrySave(edited);

  const asOpened = { ...tracker, unitId };
  const { value, problem } = readInput(asOpened, draft.input, context);
  const number = value ? numberIn(catalog, value, tracker.unitId) : null;
  const addsUp = tracker.kind === 'number' && tracker.aggregation === 'sum' && !tracker.meter;
  const goal = addsUp ? goalOf(catalog, tracker) : null;

  const save = (): void => {
    if (problem) return refuse(problem);
    const entry = { trackerId: tracker.id, ...value, moment, note };
    finish(logDeed(app, entry), entry);
  };

  return (
    <Sheet
      isRoute
      width={440}
      title={tracker.name}
      subtitle={latest ? describeLatest(wording, tracker, latest, calendar) : t('capture.first')}
      leading={<IconTile icon={tracker.icon} color={tracker.color} />}
      trailing={<LogTimeChip moment={moment} open={timeOpen} onPress={() => setTimeOpen(!timeOpen)} />}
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
      {timeOpen && <LogTimeFields moment={moment} onChange={setMoment} />}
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
      {tracker.meter && <MeterRise tracker={tracker} reading={number} at={moment?.at} />}
      {goal && <GoalPreview tracker={tracker} goal={goal} adding={number} moment={moment} />}
      {tracker.kind !== 'note' && (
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
    </Sheet>
  );
}
