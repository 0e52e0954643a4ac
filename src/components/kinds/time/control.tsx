import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type { ControlProps } from '@/components/kinds/types';
import { Column, IconButton, Row } from '@/components/ui';
import { FieldError } from '@/components/ui/field';
import { FieldButton } from '@/components/ui/field-button';
import { useSystemPicker } from '@/components/ui/wall-time-field/use-picker';
import { useServices } from '@/context/app';
import { useMinute } from '@/hooks/use-minute';
import { MINUTE, momentAt } from '@/lib/time/days';
import { readTimes } from '@/lib/time/read-time';
import { formatTimeOfDay, isoTimeOfDay, timeOfDay } from '@/lib/time/time-of-day';

import { NowButton } from './now-button';

/** The system's own time picker. */
export function ClockControl(control: ControlProps): ReactNode {
  const { input, onInput, label, error, compact, last, context } = control;
  const { t, locale } = context;
  const now = timeOfDay(momentAt(useMinute(), useServices().clock));
  const chosen = readTimes(input).at(0);
  const shown = chosen ?? (compact ? last : null) ?? now;
  const picker = useSystemPicker({
    part: 'time',
    label,
    value: shown * MINUTE,
    onChange: (wall) => onInput(isoTimeOfDay(wall / MINUTE)),
  });
  const isIos = Platform.OS === 'ios';

  // iOS's picker can't be blank, so in a form it appears once the field is pressed.
  const field =
    isIos && (!compact || chosen !== undefined) ? (
      <DateTimePicker {...picker.iosProps} display={compact ? 'compact' : 'spinner'} />
    ) : (
      <FieldButton
        fill
        hideLabel
        icon="time-outline"
        label={label}
        value={chosen === undefined ? undefined : formatTimeOfDay(chosen, locale)}
        placeholder={compact ? t('clock.choose') : `${t('capture.now')} · ${formatTimeOfDay(now, locale)}`}
        onPress={isIos ? () => onInput(isoTimeOfDay(shown)) : picker.openOnAndroid}
      />
    );
  return (
    <Column gap="xs">
      <Row gap="sm" wrap style={!compact && { justifyContent: 'center' }}>
        {field}
        <NowButton {...control} />
        {compact && chosen !== undefined && (
          <IconButton icon="close" label={t('capture.clear')} onPress={() => onInput('')} />
        )}
      </Row>
      <FieldError error={error} />
    </Column>
  );
}
