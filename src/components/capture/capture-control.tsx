import type { ReactNode } from 'react';

import { STYLE_VIEWS } from '@/components/kinds/styles';
import type { ControlProps } from '@/components/kinds/types';
import { useTheme } from '@/hooks';
import { startingDraft, touchedDraft, type CaptureDraft } from '@/lib/capture/draft';
import { isLoggable, styleFor } from '@/lib/kinds';
import type { UnitTable } from '@/lib/units/types';

import { useReadingContext } from './use-reading-context';

interface CaptureControlProps extends Pick<
  ControlProps,
  'tracker' | 'error' | 'last' | 'compact' | 'focusFirst' | 'autoFocus' | 'onSubmit'
> {
  /** Undefined shows the tracker's default, untouched. */
  draft: CaptureDraft | undefined;
  onChange(draft: CaptureDraft): void;
  /** "Value", unless several controls share a form. */
  label?: string;
  /** For a tracker whose unit isn't saved yet. */
  units?: UnitTable;
}

/** The control for a tracker's capture style. It reads nothing from the database, so the tracker may be unsaved. */
export function CaptureControl({ draft, onChange, label, units, ...props }: CaptureControlProps): ReactNode {
  const theme = useTheme();
  const context = useReadingContext(units);
  const view = STYLE_VIEWS[styleFor(props.tracker)];
  const Control = (props.compact && view.Compact) || view.Control;
  return (
    isLoggable(props.tracker) && (
      <Control
        {...props}
        {...(draft ?? startingDraft(props.tracker, context, props.last))}
        onInput={(input) => onChange(touchedDraft(input))}
        context={context}
        accent={theme.accent(props.tracker.color)}
        label={label ?? context.t('capture.value')}
      />
    )
  );
}
