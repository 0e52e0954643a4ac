import type { TextStyle } from 'react-native';

import type { TextFieldProps } from '@/components/ui/text-field';
import type { Span } from '@/lib/phrases/tracker-line';

export interface HighlightedFieldProps extends TextFieldProps {
  value: string;
  /** In order, and never overlapping. */
  highlights: (Span & { faulty?: boolean })[];
  /** The type of its text, where that isn't the usual one. */
  textStyle?: TextStyle;
  /** How wide `leading` is. */
  leadingWidth?: number;
}
