import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Field } from '@/components/ui/field';
import { FieldButton } from '@/components/ui/field-button';
import { Row } from '@/components/ui/stack';
import { useLocale } from '@/context/language';
import { useTheme } from '@/hooks';
import { DAY } from '@/lib/time/days';
import { formatDay, formatTime } from '@/lib/time/format';

import type { WallTimeFieldProps } from './types';

export function WallTimeField({ part, value, onChange, ...field }: WallTimeFieldProps): ReactNode {
  const locale = useLocale();
  const theme = useTheme();
  const picker = {
    mode: part,
    // iOS treats the instant 0 as no value and shows the present time, so a schedule's midnight is passed as 1 ms.
    value: new Date(value || 1),
    timeZoneName: 'UTC',
    onValueChange: (_: unknown, date: Date) => onChange(date.getTime() - date.getUTCMilliseconds()),
  };

  if (Platform.OS === 'ios') {
    return (
      <Field {...field}>
        <Row>
          <DateTimePicker
            {...picker}
            display="compact"
            accessibilityLabel={field.label}
            accentColor={theme.tint.text}
            themeVariant={theme.dark ? 'dark' : 'light'}
          />
        </Row>
      </Field>
    );
  }
  return (
    <FieldButton
      {...field}
      icon={part === 'date' ? 'calendar-outline' : 'time-outline'}
      value={
        part === 'date'
          ? formatDay(Math.floor(value / DAY), 'shortWithYear', locale)
          : formatTime({ at: value, utcOffset: 0 }, locale)
      }
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: !locale.hour12 })}
    />
  );
}
