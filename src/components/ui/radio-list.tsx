import type { ReactNode } from 'react';

import { useTheme } from '@/hooks';

import { ListCard } from './card';
import { Icon } from './icon';
import { ListRow } from './list-row';
import { RadioGroup, radioProps, type Choice, type ChoiceProps } from './radio-group';

/** A card of rows, one of which is ticked. */
export function RadioList<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value, Choice<Value> & { detail?: string }>): ReactNode {
  const theme = useTheme();
  const chosen = choices.findIndex((choice) => choice.value === value);
  return (
    <RadioGroup label={label}>
      <ListCard>
        {choices.map((choice, index) => (
          <ListRow
            key={String(choice.value)}
            title={choice.label}
            detail={choice.detail}
            {...radioProps(index, chosen)}
            onPress={() => onChange(choice.value)}
            trailing={index === chosen && <Icon name="checkmark-circle" size={22} color={theme.tint.text} />}
          />
        ))}
      </ListCard>
    </RadioGroup>
  );
}
