import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button, FailureBanner, IconButton, ListCard, Row, Text } from '@/components/ui';
import { DayField } from '@/components/ui/day-field';
import { FieldPair } from '@/components/ui/field-pair';
import { ListRow } from '@/components/ui/list-row';
import { choiceOf } from '@/components/ui/picker';
import { Section } from '@/components/ui/section';
import { SelectField } from '@/components/ui/select-field';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch';
import { useApp } from '@/context/app';
import { useLayout } from '@/context/layout';
import { SHOW_HIDDEN, usePreference } from '@/context/preferences';
import { useCalendar, useFormatContext } from '@/hooks';
import { useSave } from '@/hooks/use-save';
import { isQuitting } from '@/lib/goals/kinds';
import { daysOfPause, pausesOf, type Pause } from '@/lib/goals/plans';
import { describePause } from '@/lib/goals/words';
import { dayFromIso, inRange, type Day } from '@/lib/time/days';
import { goBack } from '@/operations/navigation';
import { pauseOperation, removePauseOperation, resumeOperation } from '@/operations/pauses';
import { perform } from '@/operations/perform';

const USUAL_DAYS = 7;

function PauseRow({ pause }: { pause: Pause }): ReactNode {
  const app = useApp();
  const format = useFormatContext();
  const { t, catalog } = format;
  const { today } = useCalendar();
  const { cramped } = useLayout();
  const name = catalog.trackerById.get(pause.trackerId ?? '')?.name ?? t('goals.pause.all');
  const days = describePause(format, pause, today);
  return (
    <ListRow
      title={days}
      detail={name}
      stacks={cramped}
      trailing={
        <Row gap="xs">
          {inRange(today, daysOfPause(pause)) && (
            <Button
              size="small"
              label={t('goals.pause.resume')}
              onPress={() => void perform(app, resumeOperation(pause, today))}
            />
          )}
          <IconButton
            icon="trash-outline"
            label={t('goals.pause.remove', { name, days })}
            onPress={() => void perform(app, removePauseOperation(pause))}
          />
        </Row>
      }
    />
  );
}

export function PauseSheet(): ReactNode {
  const params = useLocalSearchParams<{ tracker?: string; from?: string }>();
  const format = useFormatContext();
  const { t, catalog } = format;
  const { today } = useCalendar();
  const { save, errors, failure, clear } = useSave();
  const showHidden = usePreference(SHOW_HIDDEN);
  const [chosenId, setChosenId] = useState(params.tracker ?? '');
  const [from, setFrom] = useState(dayFromIso(params.from) ?? today);
  const [last, setLast] = useState<Day>();
  const [openEnded, setOpenEnded] = useState(false);

  const tracker = catalog.trackerById.get(chosenId) ?? null;
  const offered = catalog.trackers.filter(
    (one) => one === tracker || ((showHidden || !one.hidden) && !isQuitting(one)),
  );
  const earlier = pausesOf(catalog, tracker)
    .filter(({ reason }) => reason === 'paused')
    .reverse();
  const to = last ?? from + USUAL_DAYS - 1;
  const draft = { trackerId: tracker?.id ?? null, from, to: openEnded ? null : to };
  const close = (): void => goBack('/today');
  const submit = (): void => save(pauseOperation(draft, describePause(format, draft, today)), close);

  return (
    <Sheet
      isRoute
      title={t('goals.pause.title')}
      pinned={<FailureBanner failure={failure} />}
      onClose={close}
      onSubmit={submit}
      footer={<Button kind="main" size="large" icon="pause" label={t('goals.pause.title')} onPress={submit} />}
    >
      <Text variant="small" tone="supporting">
        {t('goals.pause.text')}
      </Text>
      <SelectField
        label={t('goals.pause.what')}
        choices={[{ value: '', label: t('goals.pause.all'), icon: 'apps' }, ...offered.map(choiceOf)]}
        value={tracker?.id ?? ''}
        onChange={setChosenId}
      />
      <FieldPair>
        <DayField
          fill
          label={t('goals.pause.from')}
          value={from}
          onChange={(day) => {
            setFrom(day);
            clear();
          }}
        />
        {!openEnded && (
          <DayField
            fill
            label={t('goals.pause.to')}
            value={to}
            error={errors.to}
            onChange={(day) => {
              setLast(day);
              clear();
            }}
          />
        )}
      </FieldPair>
      <SwitchRow label={t('goals.pause.openEnded')} value={openEnded} onChange={setOpenEnded} />
      {earlier.length > 0 && (
        <Section title={t('goals.pause.listed')}>
          <ListCard>
            {earlier.map((pause) => (
              <PauseRow key={pause.id} pause={pause} />
            ))}
          </ListCard>
        </Section>
      )}
    </Sheet>
  );
}
