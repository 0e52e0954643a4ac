import { use, type ReactNode } from 'react';

import { useServices } from '@/context/app';
import { LongPressContext } from '@/context/long-press';
import { capped } from '@/lib/text/letters';
import { MAX_TEXT_LENGTH } from '@/lib/text/names';
import type { Haptic } from '@/platform/haptics/types';

import { PressArea } from './press-area';
import type { PressAreaProps } from './press-area/types';

export interface TouchableProps extends Partial<PressAreaProps> {
  /** What a screen reader says. Null where the text inside already says it all. */
  label: string | null;
  /** The id of the command that does the same, whose key the tooltip shows. */
  command?: string;
  /** Shows the label in a tooltip, as a control with no text needs. */
  tooltip?: boolean;
  haptic?: Haptic | null;
}

/** Anything that can be pressed, with its hover, pressed, focus and disabled states. */
export function Touchable({
  label,
  onPress,
  command,
  tooltip,
  pressedScale = 0.97,
  haptic = 'tap',
  role = 'button',
  ...props
}: TouchableProps): ReactNode {
  const { haptics } = useServices();
  const openItemMenu = use(LongPressContext);
  const press = (): void => {
    if (haptic) haptics(haptic);
    onPress?.();
  };
  return (
    <PressArea
      {...props}
      role={role}
      aria-label={label ? capped(label, MAX_TEXT_LENGTH) : undefined}
      dataSet={tooltip || command ? { ...props.dataSet, tooltip: command ?? '' } : props.dataSet}
      pressedScale={pressedScale}
      onPress={press}
      onLongPress={props.onLongPress ?? openItemMenu}
    />
  );
}
