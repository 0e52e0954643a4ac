import type { ReactNode } from 'react';
import { Platform, StyleSheet, type TextInputProps } from 'react-native';

import { Text } from '@/components/ui';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import { useT } from '@/hooks';
import { unitLabel } from '@/lib/units/format';
import { describeReading, readAmount, type AmountContext } from '@/lib/units/read-amount';

/** A keypad with digits first that still has signs and letters, for "4.50*2" and "500 ml". */
export const AMOUNT_KEYBOARD: TextInputProps = {
  keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'visible-password' }),
  autoCapitalize: 'none',
  autoCorrect: false,
};

interface AmountFieldProps extends TextFieldProps {
  /** Numbers stay text until they are saved: read this with `readAmount` and the same context. */
  value: string;
  context: AmountContext;
}

/** A number field that takes arithmetic, fractions and other units, and shows how it read them. */
export function AmountField({ context, hint, ...field }: AmountFieldProps): ReactNode {
  const t = useT();
  const reading = describeReading(readAmount(field.value, context), context, t);
  return (
    <TextField
      {...AMOUNT_KEYBOARD}
      {...field}
      hint={reading ?? hint}
      trailing={
        context.unit &&
        !reading && (
          <Text variant="fine" numberOfLines={1} style={styles.unit}>
            {unitLabel(context.unit, context.locale)}
          </Text>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ unit: { maxWidth: '45%' } });
