import type { ComponentType, ReactNode } from 'react';

import { useTheme } from '@/hooks/use-theme';
import { startingDraft, touchedDraft, type CaptureDraft } from '@/lib/capture/draft';
import type { TrackerKind } from '@/lib/records/trackers';
import type { UnitTable } from '@/lib/units/types';

import { ColorControl } from './controls/color';
import { DialControl } from './controls/dial';
import { OptionsControl } from './controls/options';
import { StarsControl } from './controls/stars';
import { StepperControl } from './controls/stepper';
import { TallyControl } from './controls/tally';
import { TextControl } from './controls/text';
import type { ControlProps } from './controls/types';
import { YesNoControl } from './controls/yes-no';
import { useReadingContext } from './use-reading-context';

const BY_KIND: Partial<Record<TrackerKind, ComponentType<ControlProps>>> = {
  number: NumberControl,
  yesno: YesNoControl,
  rating: StarsControl,
  choice: OptionsControl,
  color: ColorControl,
  note: TextControl,
};

function NumberControl(props: ControlProps): ReactNode {
  const style = props.tracker.captureStyle;
  if (style === 'tally' && !props.tracker.meter) return <TallyControl {...props} />;
  // In a form that scrolls, a dial would catch the finger.
  return style === 'dial' && !props.compact ? <DialControl {...props} /> : <StepperControl {...props} />;
}

interface CaptureControlProps extends Pick<
  ControlProps,
  'tracker' | 'error' | 'last' | 'compact' | 'focusFirst' | 'onSubmit'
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
  const Control = BY_KIND[props.tracker.kind];
  return (
    Control && (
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
