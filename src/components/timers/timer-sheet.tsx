import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { CaptureControl } from '@/components/capture/capture-control';
import { MomentFields } from '@/components/capture/moment-fields';
import { Unavailable } from '@/components/capture/unavailable';
import { useReadingContext } from '@/components/capture/use-reading-context';
import { Button, Chip, Column, FailureBanner, IconTile, Row, Text } from '@/components/ui';
import { Field, FieldError } from '@/components/ui/field';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useApp } from '@/context/app';
import { useLayout } from '@/context/layout';
import { useT } from '@/hooks';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useSave } from '@/hooks/use-save';
import { useRunningTimers } from '@/hooks/use-timers';
import { readInput, touchedDraft } from '@/lib/capture/draft';
import { refuseInvalid } from '@/lib/text/problem';
import type { RunningTimer } from '@/lib/timers';
import { withStart } from '@/lib/timers/rules';
import { MINUTE, momentAt, type Moment } from '@/lib/time/days';
import { goBack } from '@/operations/navigation';
import { perform } from '@/operations/perform';
import {
  correctStartOperation,
  discardTimerOperation,
  judgeRun,
  pauseOrResumeOperation,
  stopTimerOperation,
} from '@/operations/timers';

import { Elapsed } from './elapsed';

const MINUTES_EARLIER = [5, 15, 30];

function TimerForm({ timer, tracker }: RunningTimer): ReactNode {
  const app = useApp();
  const context = useReadingContext();
  const { t } = context;
  const { dense } = useLayout();
  const [start, setStart] = useState<Moment>();
  const [input, setInput] = useState('');
  const [note, setNote] = useState('');
  const isTyped = input.trim() !== '';
  const hasText = isTyped || note.trim() !== '';
  const { save, saveAndStay, errors, failure, clear } = useSave();
  const allowLeaving = useLeaveGuard(start !== undefined || hasText);
  const shown = (start && withStart(timer, start, app.store.clock.now())) || timer;
  const paused = timer.pausedAt !== null;

  const leave = (): void => {
    allowLeaving();
    goBack('/trackers');
  };
  const moveStart = (to: Moment): void => {
    setStart(to);
    clear();
  };
  const saveStart = (to: Moment): void => {
    const operation = correctStartOperation(timer, to);
    // A running timer has nowhere to keep a length or a note, so the form stays open with them.
    if (hasText) saveAndStay(operation, () => setStart(undefined));
    else save(operation, leave);
  };
  const stop = (): void =>
    save<unknown>(async () => {
      const { value, problem } = readInput(tracker, input, context);
      refuseInvalid({ value: problem });
      const verdict = isTyped ? 'log' : await judgeRun(app, { timer: shown, tracker });
      // The write says why an amount is refused, beside its field.
      if (verdict === 'log' || verdict === 'refused')
        return stopTimerOperation(app, timer, { ...(isTyped && value), note: note || undefined }, start);
      return verdict === 'discard' ? discardTimerOperation(timer) : undefined;
    }, leave);

  return (
    <Sheet
      isRoute
      width={460}
      title={tracker.name}
      subtitle={t('timers.name')}
      leading={<IconTile icon={tracker.icon} color={tracker.color} />}
      pinned={<FailureBanner failure={failure} />}
      onClose={() => goBack('/trackers')}
      onSubmit={stop}
      footer={
        <>
          {start ? (
            <Button label={t('timers.saveStart')} onPress={() => saveStart(start)} />
          ) : (
            <Button kind="warn" label={t('timers.discard')} onPress={() => save(discardTimerOperation(timer), leave)} />
          )}
          <Button kind="main" size="large" icon="stop" label={t('timers.stopAndLog')} onPress={stop} />
        </>
      }
    >
      <Row gap="md">
        <Elapsed timer={shown} variant="figure" tone={paused || isTyped ? 'faint' : 'text'} fill />
        <Button
          icon={paused ? 'play' : 'pause'}
          label={t(paused ? 'timers.resume' : 'timers.pause')}
          onPress={() => void perform(app, pauseOrResumeOperation(timer))}
        />
      </Row>
      <Column gap="sm">
        <Text variant="caps">{t('timers.start')}</Text>
        <MomentFields moment={start ?? timer} original={timer} onChange={moveStart} />
        <FieldError error={errors.start} />
        <Row gap="sm" wrap>
          {MINUTES_EARLIER.map((minutes) => (
            <Chip
              key={minutes}
              text={t('timers.earlier', { minutes })}
              onPress={() => moveStart(momentAt((start ?? timer).at - minutes * MINUTE, app.store.clock))}
            />
          ))}
        </Row>
      </Column>
      <Field label={t('timers.length')}>
        <CaptureControl
          compact
          label={t('timers.length')}
          tracker={tracker}
          draft={touchedDraft(input)}
          error={errors.value}
          focusFirst={dense}
          onSubmit={stop}
          onChange={(draft) => {
            setInput(draft.input);
            clear();
          }}
        />
      </Field>
      <TextField
        hideLabel
        label={t('capture.note')}
        placeholder={t('capture.note')}
        value={note}
        error={errors.note}
        enterKeyHint="done"
        onChangeText={setNote}
        onSubmitEditing={stop}
      />
    </Sheet>
  );
}

export function TimerSheet(): ReactNode {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const running = useRunningTimers().find(({ timer }) => timer.id === id);
  // One that is stopped elsewhere stays on screen with what was typed, and saving says what became of it.
  const [opened] = useState(running);
  const shown = running ?? opened;
  return shown ? <TimerForm {...shown} /> : <Unavailable title={t('timers.name')} text={t('timers.problem.gone')} />;
}
