import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { KEEP_FIELD_FOCUS, SELECT_ON_FOCUS } from '@/components/capture/assist';
import type { ControlProps } from '@/components/kinds/types';
import { Chip, Column, Row, Text } from '@/components/ui';
import { TextField } from '@/components/ui/text-field';
import { textSize } from '@/constants/text-size';
import { formatTimeOfDay } from '@/lib/time/time-of-day';

import { NowButton } from './now-button';
import { useTypedTime } from './use-typed-time';

const EXAMPLE = 23 * 60 + 30;

/** A time is typed, and read back under the field. */
export function ClockControl(control: ControlProps): ReactNode {
  const { label, error, compact, focusFirst, onSubmit, context } = control;
  const { t, locale } = context;
  const { text, type, reading, other } = useTypedTime(control);
  const hint = !compact && text === '' ? t('clock.hint', { example: formatTimeOfDay(EXAMPLE, locale) }) : undefined;
  const note = reading ? t('amounts.readAs', { amount: reading }) : hint;
  return (
    <Column gap={compact ? 'xs' : 'sm'}>
      <Row gap="sm" style={styles.line}>
        <TextField
          {...SELECT_ON_FOCUS}
          fill
          hideLabel
          label={label}
          value={text}
          error={error}
          placeholder={compact ? '—' : t('capture.now')}
          autoCorrect={false}
          enterKeyHint="done"
          dataSet={{ autofocus: focusFirst || undefined }}
          onChangeText={type}
          onSubmitEditing={onSubmit}
          style={compact ? styles.compact : styles.full}
        />
        {compact && <NowButton {...control} />}
      </Row>
      {(!compact || note !== undefined || other !== undefined) && (
        <Row gap="sm" wrap style={!compact && styles.under}>
          <Text variant="label" tone={reading ? 'supporting' : 'faint'} aria-live="polite">
            {note}
          </Text>
          {other !== undefined && (
            <Chip
              {...KEEP_FIELD_FOCUS}
              text={t('clock.instead', { time: other })}
              onPress={() => control.onInput(other)}
            />
          )}
          {!compact && text !== '' && <NowButton {...control} asChip />}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  compact: { ...textSize(22, undefined, 1.5), fontWeight: '700' },
  full: { ...textSize(44, undefined, 1), height: 102, fontWeight: '700', textAlign: 'center', letterSpacing: -0.7 },
  under: { minHeight: 48, justifyContent: 'center' },
});
