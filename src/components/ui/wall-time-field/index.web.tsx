import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Field, useFieldBox } from '@/components/ui/field';
import { FONT_FAMILY } from '@/components/ui/font';
import { textSize } from '@/constants/text-size';
import { useTheme } from '@/hooks';

import type { WallTimeFieldProps } from './types';

// A year is typed a digit at a time, and these bounds keep a half-typed one such as "0202" from counting as a date.
const DATES = { min: '1900-01-01', max: '2999-12-31' };

export function WallTimeField({ part, value, onChange, autoFocus, ...field }: WallTimeFieldProps): ReactNode {
  const theme = useTheme();
  const [focused, setFocused] = useState(false);
  const [unfinished, setUnfinished] = useState<string | null>(null);
  const box = useFieldBox({ focused, invalid: field.error !== undefined });
  const iso = new Date(value).toISOString();
  const parts = { date: iso.slice(0, 10), time: iso.slice(11, 16) };

  return (
    <Field {...field}>
      <View style={box}>
        <input
          type={part}
          required
          autoFocus={autoFocus}
          {...(part === 'date' && DATES)}
          aria-label={field.label}
          value={unfinished ?? parts[part]}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            setUnfinished(null);
          }}
          onChange={({ target }) => {
            setUnfinished(target.validity.valid ? null : target.value);
            const typed = { ...parts, [part]: target.value };
            if (target.validity.valid) onChange(Date.parse(`${typed.date}T${typed.time}Z`));
          }}
          style={{
            flex: 1,
            minWidth: 0,
            alignSelf: 'stretch',
            border: 0,
            outline: 0,
            background: 'none',
            color: theme.text,
            font: `${textSize(15).fontSize}px ${FONT_FAMILY}`,
          }}
        />
      </View>
    </Field>
  );
}
