import type { ReactNode } from 'react';

import { Field, useFieldBox, type FieldProps } from './field';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface FieldButtonProps extends FieldProps {
  value: string | undefined;
  placeholder?: string;
  icon?: IconName;
  /** Its dialog opens with the focus here. */
  focusFirst?: boolean;
  onPress(): void;
}

/** A field that shows its value and opens something to change it. */
export function FieldButton({
  value,
  placeholder = '',
  icon = 'chevron-down',
  focusFirst,
  onPress,
  ...field
}: FieldButtonProps): ReactNode {
  const box = useFieldBox({ invalid: field.error !== undefined });
  return (
    <Field {...field}>
      <Touchable
        label={`${field.label}: ${value ?? placeholder}`}
        aria-haspopup="dialog"
        dataSet={{ autofocus: focusFirst || undefined }}
        onPress={onPress}
        pressedScale={0.985}
        style={box}
      >
        <Text fill numberOfLines={1} tone={value === undefined ? 'faint' : 'text'}>
          {value ?? placeholder}
        </Text>
        <Icon name={icon} size={18} />
      </Touchable>
    </Field>
  );
}
