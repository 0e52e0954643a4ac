import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Field } from '@/components/ui/field';
import { FieldButton } from '@/components/ui/field-button';
import { Row } from '@/components/ui/stack';
import { useLocale } from '@/context/language';
import { DAY } from '@/lib/time/days';
import { formatDay, formatTime } from '@/lib/time/format';

import type { WallTimeFieldProps } from './types';
import { useSystemPicker } from './use-picker';

export function WallTimeField({ part, value, onChange, ...field }: WallTimeFieldProps): ReactNode {
  const locale = useLocale();
  const picker = useSystemPicker({ part, value, onChange, label: field.label });

  if (Platform.OS === 'ios') {
    return (
      <Field {...field}>
        <Row>
          <DateTimePicker {...picker.iosProps} display="compact" />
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
      onPress={picker.openOnAndroid}
    />
  );
}
