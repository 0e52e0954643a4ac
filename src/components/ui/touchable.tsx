import { use, useState, type KeyboardEvent, type ReactNode, type Ref } from 'react';
import { Platform, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';

import { useServices } from '@/context/app';
import { LongPressContext } from '@/context/long-press';
import { themedStyles } from '@/hooks';
import { capped } from '@/lib/text/letters';
import { MAX_TEXT_LENGTH } from '@/lib/text/names';
import type { Haptic } from '@/platform/haptics/types';

import { notePress } from './double-tap-guard';
import { MotionPressable, PRESS_MOTION } from './motion';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader says. Null where the text inside already says it all. */
  label: string | null;
  onPress?(): void;
  /** Called as the finger or the mouse's button goes down, to fetch what the press will show. */
  prefetch?(): void;
  /** The id of the command that does the same, whose key the tooltip shows. */
  command?: string;
  /** Shows the label in a tooltip, as a control with no text needs. */
  tooltip?: boolean;
  pressedScale?: number;
  haptic?: Haptic | null;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** The pressed look stays this long, because painting the release at once would delay the click's result. */
const LINGER_MS = 50;

/** Anything that can be pressed, with its hover, pressed, focus and disabled states. */
export function Touchable({
  label,
  onPress,
  prefetch,
  command,
  tooltip,
  pressedScale = 0.97,
  haptic = 'tap',
  role = 'button',
  style,
  ...props
}: TouchableProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();
  const openItemMenu = use(LongPressContext);
  const [hovered, setHovered] = useState(false);
  const [pressed, setPressed] = useState(false);

  const press = (): void => {
    if (haptic) haptics(haptic);
    onPress?.();
  };

  // react-native-web ignores Space on anything but a button, and Enter on a link, which it expects to be a real <a>.
  const pressWithKey = (event: KeyboardEvent<HTMLElement>): void => {
    props.onKeyDown?.(event);
    const missed = event.key === ' ' ? role !== 'button' : event.key === 'Enter' && role === 'link';
    if (!missed || event.repeat || props.disabled || event.target !== event.currentTarget) return;
    event.preventDefault();
    press();
  };

  return (
    <MotionPressable
      {...props}
      role={role}
      aria-label={label ? capped(label, MAX_TEXT_LENGTH) : undefined}
      // Phones know neither `aria-current` nor `aria-pressed`.
      accessibilityState={props['aria-current'] || props['aria-pressed'] ? { selected: true } : undefined}
      dataSet={tooltip || command ? { ...props.dataSet, tooltip: command ?? '' } : props.dataSet}
      onPress={press}
      onLongPress={props.onLongPress ?? openItemMenu}
      onKeyDown={pressWithKey}
      onHoverIn={(event) => {
        setHovered(true);
        props.onHoverIn?.(event);
      }}
      onHoverOut={(event) => {
        setHovered(false);
        props.onHoverOut?.(event);
      }}
      // A browser reports a press only after waiting to see whether it is a scroll.
      {...(Platform.OS === 'web' && prefetch && { onPointerDown: () => prefetch() })}
      onPressIn={(event) => {
        if (Platform.OS !== 'web') prefetch?.();
        setPressed(true);
        notePress(event);
        props.onPressIn?.(event);
      }}
      onPressOut={(event) => {
        setTimeout(() => setPressed(false), LINGER_MS);
        props.onPressOut?.(event);
      }}
      style={[
        style,
        PRESS_MOTION,
        hovered && !props.disabled && styles.hovered,
        pressed && { opacity: 0.85, transform: [{ scale: pressedScale }] },
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = themedStyles((theme) => ({
  hovered: Platform.select({
    web: { backgroundImage: `linear-gradient(${theme.hover}, ${theme.hover})` },
    default: { opacity: 0.9 },
  }),
  disabled: { opacity: 0.5 },
}));
