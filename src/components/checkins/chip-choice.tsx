import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, RadioGroup, radioProps, Text, type ChoiceProps } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { useTheme } from '@/hooks';

/** A short label with a chip for each choice after it. */
export function ChipChoice<Value>({ label, choices, value, onChange }: ChoiceProps<Value>): ReactNode {
  const theme = useTheme();
  const chosen = choices.findIndex((choice) => choice.value === value);
  return (
    <RadioGroup label={label} style={styles.chips}>
      <Text variant="fine" aria-hidden style={styles.label}>
        {label}
      </Text>
      {choices.map((choice, index) => (
        <Chip
          key={index}
          {...radioProps(index, chosen)}
          text={choice.label}
          accent={index === chosen ? theme.tint : undefined}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </RadioGroup>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm, maxWidth: '100%' },
  label: { marginRight: SPACE.xs },
});
