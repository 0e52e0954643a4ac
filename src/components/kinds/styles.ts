import type { ComponentType } from 'react';

import type { IconName } from '@/constants/icons';
import type { CaptureStyle } from '@/lib/records/trackers';

import { OptionsControl } from './choice/control';
import { ColorControl } from './color';
import { TextControl } from './note';
import { DialControl } from './number/dial';
import { StepperControl } from './number/stepper';
import { TallyControl } from './number/tally';
import { StarsControl } from './rating/control';
import { ClockControl } from './time/control';
import type { ControlProps } from './types';
import { YesNoControl } from './yesno';

interface StyleView {
  icon: IconName;
  Control: ComponentType<ControlProps>;
  /** Takes its place in a form that holds more than this control. */
  Compact?: ComponentType<ControlProps>;
}

export const STYLE_VIEWS: Record<CaptureStyle, StyleView> = {
  stepper: { icon: 'add-circle-outline', Control: StepperControl },
  tally: { icon: 'keypad', Control: TallyControl },
  // In a form that scrolls, a dial would catch the finger.
  dial: { icon: 'speedometer-outline', Control: DialControl, Compact: StepperControl },
  // The timer itself runs outside any form, which takes a typed amount.
  timer: { icon: 'stopwatch-outline', Control: StepperControl },
  clock: { icon: 'time-outline', Control: ClockControl },
  toggle: { icon: 'toggle-outline', Control: YesNoControl },
  stars: { icon: 'star-outline', Control: StarsControl },
  options: { icon: 'list-outline', Control: OptionsControl },
  swatch: { icon: 'color-palette-outline', Control: ColorControl },
  text: { icon: 'text-outline', Control: TextControl },
};
