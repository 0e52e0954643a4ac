import type { ReactNode } from 'react';

import { DAY, type Day } from '@/lib/time/days';

import type { FieldProps } from './field';
import { WallTimeField } from './wall-time-field';

interface DayFieldProps extends FieldProps {
  value: Day;
  onChange(day: Day): void;
}

/** It hands the picker noon, which no clock change skips. */
export function DayField({ value, onChange, ...field }: DayFieldProps): ReactNode {
  return (
    <WallTimeField
      {...field}
      part="date"
      value={(value + 0.5) * DAY}
      onChange={(wall) => onChange(Math.floor(wall / DAY))}
    />
  );
}
