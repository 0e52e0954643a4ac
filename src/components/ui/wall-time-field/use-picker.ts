import { DateTimePickerAndroid, type IOSNativeProps } from '@react-native-community/datetimepicker';

import { useLocale } from '@/context/language';
import { useTheme } from '@/hooks';

import type { WallTimeFieldProps } from './types';

interface SystemPicker {
  /** iOS draws its picker in place, and Android opens a dialog. */
  iosProps: IOSNativeProps;
  openOnAndroid(): void;
}

export function useSystemPicker({ part, label, value, onChange }: WallTimeFieldProps): SystemPicker {
  const locale = useLocale();
  const theme = useTheme();
  const shared = {
    mode: part,
    // iOS treats the instant 0 as no value and shows the present time, so a bare midnight is passed as 1 ms.
    value: new Date(value || 1),
    timeZoneName: 'UTC',
    onValueChange: (_: unknown, date: Date) => onChange(date.getTime() - date.getUTCMilliseconds()),
  };
  return {
    iosProps: {
      ...shared,
      accessibilityLabel: label,
      accentColor: theme.tint.text,
      themeVariant: theme.dark ? 'dark' : 'light',
    },
    openOnAndroid: () => DateTimePickerAndroid.open({ ...shared, is24Hour: !locale.hour12 }),
  };
}
