import { Fragment, useState, type ReactNode } from 'react';

import { keyLabel } from '@/commands/key-labels';
import { AttachBar } from '@/components/attachments/attach-bar';
import { AutoCaptureRows } from '@/components/auto-capture/auto-capture-rows';
import { LogTimeChip, LogTimeFields } from '@/components/capture/log-time';
import { MomentFields } from '@/components/capture/moment-fields';
import { Banner, Button, Divider, Row, Text } from '@/components/ui';
import { FormGroup, FormScreen } from '@/components/ui/form-screen';
import { TextField } from '@/components/ui/text-field';
import { useApp } from '@/context/app';
import { useLayout } from '@/context/layout';
import type { LogPrefill } from '@/context/log-prefills';
import { SHOW_HIDDEN, usePreference } from '@/context/preferences';
import { useCalendar, useFormatContext, useLiveQuery, useT } from '@/hooks';
import { describeMoment } from '@/lib/capture/moments';
import type { Checkin, PastCheckin } from '@/lib/checkins/checkins';
import { onShow } from '@/lib/trackers/groups';
import { deleteSessionOperation, restoreCheckinOperation, restoreSessionOperation } from '@/operations/checkins';
import { goBack } from '@/operations/navigation';
import { openCheckinEditor } from '@/operations/open-checkin';
import { perform } from '@/operations/perform';
import { once } from '@/queries/define';
import { latestQuery } from '@/queries/entries';

import { AnswerItem } from './answer-item';
import { moveThroughAnswers } from './answer-keys';
import { CalculatedItem } from './calculated-item';
import { RepeatButton } from './repeat-button';
import { useRunner, type Runner } from './use-runner';

interface RunnerFormProps {
  checkin: Checkin;
  /** A past check-in, to correct. */
  pastCheckin?: PastCheckin;
  prefill?: LogPrefill;
}

function DeletedNotice({ checkin, pastCheckin }: RunnerFormProps): ReactNode {
  const t = useT();
  const app = useApp();
  if ((pastCheckin?.session ?? checkin).deletedAt === null) return null;
  const restore = (): void =>
    void perform(app, pastCheckin ? restoreSessionOperation(pastCheckin.session.id) : restoreCheckinOperation(checkin));
  return (
    <Banner
      tone="warning"
      text={t('checkins.past.isDeleted')}
      action={{ label: t('trackers.deleted.restore'), onPress: restore }}
    />
  );
}

function StartTime({ moment, edit }: Pick<Runner, 'moment' | 'edit'>): ReactNode {
  const t = useT();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row gap="sm">
        <Text variant="fine" fill>
          {t('checkins.runner.blanks')}
        </Text>
        <LogTimeChip moment={moment} open={open} onPress={() => setOpen(!open)} />
      </Row>
      {open && <LogTimeFields moment={moment} onChange={(changed) => edit({ moment: changed })} />}
    </>
  );
}

export function RunnerForm({ checkin, pastCheckin, prefill }: RunnerFormProps): ReactNode {
  const format = useFormatContext();
  const calendar = useCalendar();
  const { wide, dense } = useLayout();
  const runner = useRunner(checkin, pastCheckin, prefill);
  const { trackers, answers, note, moment, extras, errors, failure, edit, submit, finish } = runner;
  const showHidden = usePreference(SHOW_HIDDEN);
  const hinted = pastCheckin
    ? []
    : onShow(
        answers.map(({ tracker }) => tracker),
        showHidden,
      );
  const latest = useLiveQuery(once(latestQuery(hinted))).last?.data;
  const { t } = format;

  const progress = t('checkins.runner.filled', {
    filled: answers.filter(({ value }) => value).length,
    total: answers.length,
  });
  const deleteButton = pastCheckin?.session.deletedAt === null && (
    <Button
      kind="warn"
      icon="trash-outline"
      label={t('checkins.past.delete')}
      onPress={() => finish(deleteSessionOperation(pastCheckin.session.id))}
    />
  );
  const keys = dense && <Text variant="fine">{t('checkins.runner.keys', { keys: keyLabel('$mod+Enter', t) })}</Text>;

  return (
    <FormScreen
      title={checkin.name}
      subtitle={pastCheckin ? `${describeMoment(format, pastCheckin.session, calendar)} · ${progress}` : progress}
      back="/checkins"
      width={680}
      failure={failure}
      onSave={submit}
      onKey={moveThroughAnswers}
      footer={wide && <Row fill>{deleteButton || keys}</Row>}
    >
      <DeletedNotice checkin={checkin} pastCheckin={pastCheckin} />
      {!pastCheckin && <StartTime moment={moment} edit={edit} />}
      {!pastCheckin && !moment && <RepeatButton checkin={checkin} onLogged={() => goBack('/checkins')} />}
      <FormGroup>
        {answers.length === 0 && (
          <Banner
            tone="warning"
            text={t('checkins.nothingToLog')}
            action={{ label: t('common.edit'), onPress: () => openCheckinEditor(checkin.id) }}
          />
        )}
        {trackers.map((tracker, place) => {
          const answer = answers.find((other) => other.tracker === tracker);
          return (
            <Fragment key={tracker.id}>
              {place > 0 && <Divider />}
              {answer ? (
                <AnswerItem
                  answer={answer}
                  latest={latest?.get(tracker.id)}
                  at={moment?.at}
                  error={errors[tracker.id]}
                  focusFirst={dense && answer === answers[0]}
                  focusRequests={runner.focusRequests(tracker)}
                  onChange={(typed) => runner.answer(tracker, typed)}
                />
              ) : (
                <CalculatedItem tracker={tracker} answers={answers} at={moment?.at} />
              )}
            </Fragment>
          );
        })}
      </FormGroup>
      {wide && <Divider />}
      <FormGroup>
        {pastCheckin && (
          <MomentFields
            moment={moment ?? pastCheckin.session}
            original={pastCheckin.session}
            onChange={(changed) => edit({ moment: changed })}
          />
        )}
        <TextField
          multiline
          label={t('capture.note')}
          value={note}
          error={errors.note}
          onChangeText={(changed) => edit({ note: changed })}
        />
        <AttachBar extras={extras} />
        <AutoCaptureRows extras={extras} />
      </FormGroup>
      {!wide && deleteButton}
    </FormScreen>
  );
}
