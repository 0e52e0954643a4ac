import type { FieldProps } from '@/components/ui/field';

export interface WallTimeFieldProps extends FieldProps {
  /** Which part of the value it edits. The other part is kept. */
  part: 'date' | 'time';
  /** What a wall clock shows, as milliseconds to be read in UTC. */
  value: number;
  /** In the browser only: phones show their own pickers. */
  autoFocus?: boolean;
  onChange(wall: number): void;
}
