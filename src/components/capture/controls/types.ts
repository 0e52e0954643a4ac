import type { ReadingContext } from '@/lib/capture/draft';
import type { Tracker } from '@/lib/catalog';
import type { Message } from '@/lib/text/problem';
import type { Accent } from '@/lib/theme/palette';

/** What every capture style is given. */
export interface ControlProps {
  tracker: Tracker;
  input: string;
  touched: boolean;
  onInput(input: string): void;
  context: ReadingContext;
  accent: Accent;
  label: string;
  error?: Message;
  /** The tracker's latest number. */
  last?: number | null;
  /** For a form that holds more than this control. */
  compact?: boolean;
  /** Takes the focus when its dialog opens. */
  focusFirst?: boolean;
  /** The keyboard's return key was pressed in its field. */
  onSubmit?(): void;
}
