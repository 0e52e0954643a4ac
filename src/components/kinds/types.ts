import type { ComponentType } from 'react';

import type { FieldsProps } from '@/components/editor/fields';
import type { TrackerForm } from '@/components/editor/use-tracker-form';
import type { EditedCell } from '@/components/entries/cell-form';
import type { IconName } from '@/constants/icons';
import type { ReadingContext } from '@/lib/capture/draft';
import type { Tracker } from '@/lib/catalog';
import type { Message, MessageKey } from '@/lib/text/problem';
import type { Accent } from '@/lib/theme/palette';
import type { CheckedForm } from '@/lib/trackers/form/draft';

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
  /** Takes the focus as soon as it is drawn. */
  autoFocus?: boolean;
  /** The keyboard's return key was pressed in its field. */
  onSubmit?(): void;
}

export interface KindFieldsProps extends FieldsProps {
  form: TrackerForm;
  /** Puts the cursor in a field. */
  goTo(field: string): void;
}

/** What a kind of tracker draws in forms. Its control is that of its capture style. */
export interface KindView {
  /** How the editor offers it, with a name to show in the empty field. Null where it is made elsewhere. */
  tile: { icon: IconName; example: MessageKey } | null;
  /** The editor's fields under the name, and those under "More options". */
  Fields?: ComponentType<KindFieldsProps>;
  MoreFields?: ComponentType<FieldsProps>;
  /** Stands in the editor's preview, where there is no control to try. */
  Preview?: ComponentType<{ checked: CheckedForm }>;
  /** Edits a value in the entries table. Null where entries can't be edited. */
  Cell: ComponentType<EditedCell> | null;
}
