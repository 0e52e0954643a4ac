import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { CaptureControl } from '@/components/capture/capture-control';
import { MeterRise } from '@/components/capture/meter-rise';
import { useReadingContext } from '@/components/capture/use-reading-context';
import { Chip, Column, Icon } from '@/components/ui';
import { ListRow } from '@/components/ui/list-row';
import { SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { grown, useLayout } from '@/context/layout';
import { useCalendar, useFormatContext, useTheme } from '@/hooks';
import { readInput, startingDraft, touchedDraft } from '@/lib/capture/draft';
import { describeLatest } from '@/lib/capture/moments';
import { entryValue } from '@/lib/catalog/values';
import type { Answer, Typed } from '@/lib/checkins/answers';
import { describeEntry, unsaved } from '@/lib/entries/describe';
import type { Entry } from '@/lib/records';
import type { Message } from '@/lib/text/problem';

import { ANSWER } from './answer-keys';

interface AnswerItemProps {
  answer: Answer;
  latest: Entry | undefined;
  at: number | undefined;
  error: Message | undefined;
  focusFirst: boolean;
  focusRequests: number;
  onChange(typed: Typed): void;
}

export function AnswerItem({
  answer,
  latest,
  at,
  error,
  focusFirst,
  focusRequests,
  onChange,
}: AnswerItemProps): ReactNode {
  const theme = useTheme();
  const format = useFormatContext();
  const calendar = useCalendar();
  const context = useReadingContext();
  const { wide, dense } = useLayout();
  const { t, catalog } = format;
  const { tracker, typed, entry } = answer;
  const last = latest ? entryValue(catalog, tracker, latest) : null;

  // Quick Log's starting value is only a suggestion here. It isn't saved unless the user accepts it.
  const { input } = startingDraft(tracker, context, last);
  const usual = input === '' || typed.input !== '' ? undefined : readInput(tracker, input, context).value;
  const value = usual && describeEntry(format, tracker, unsaved(tracker, usual));
  const status =
    value === undefined ? (
      answer.value && !error && <Icon name="checkmark-circle" color={theme.good.graphic} />
    ) : (
      <Chip
        text={t('checkins.runner.use', { value })}
        label={t('checkins.runner.useFor', { value, name: tracker.name })}
        tabIndex={-1}
        onPress={() => onChange({ input, unitId: tracker.unitId })}
      />
    );

  return (
    <Column gap="sm" dataSet={ANSWER} style={wide && styles.sideBySide}>
      <ListRow
        icon={tracker.icon}
        color={tracker.color}
        title={tracker.name}
        detail={latest && describeLatest(format, tracker, latest, calendar)}
        trailing={status}
        style={[styles.heading, wide && styles.beside]}
      />
      <Column fill={wide} gap="sm">
        <CaptureControl
          key={focusRequests}
          autoFocus={focusRequests > 0}
          compact
          label={tracker.name}
          tracker={{ ...tracker, unitId: typed.unitId }}
          draft={touchedDraft(typed.input)}
          last={last}
          error={error}
          focusFirst={focusFirst}
          onSubmit={dense ? undefined : Keyboard.dismiss}
          onChange={(draft) => onChange({ input: draft.input, unitId: typed.unitId })}
        />
        {tracker.meter && answer.number !== null && (
          <MeterRise tracker={tracker} reading={answer.number} at={at} entryId={entry?.id} />
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.lg },
  heading: { minHeight: TOUCH_TARGET, paddingVertical: 0 },
  beside: { width: grown(340) },
});
