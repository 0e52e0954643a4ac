import { Platform, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATION } from '@/constants/tokens';

export const DETENTS = 60;
const DETENT = 360 / DETENTS;
const DEGREES_A_RADIAN = 180 / Math.PI;
/** In degrees a second. A slower release stops where it is, so that a careful turn is exact. */
const FLICK_SPEED = 420;
/** Near the centre a small move is a large angle. */
const DEAD_RADIUS = 32;
const SETTLE = { duration: DURATION.press };

interface Spin {
  gesture: PanGesture;
  rotation: AnimatedStyle<ViewStyle>;
  /** Turns the dial without a finger. */
  turn(steps: number): void;
  stop(): void;
}

/** A ring that follows a finger round, coasts after a flick, and takes a step at each detent it passes. */
export function useSpin(radius: number, step: (steps: number) => boolean): Spin {
  const spun = useSharedValue(0);
  const turned = useSharedValue(0);
  const fingerAngle = useSharedValue<number | null>(null);

  const stop = (): void => cancelAnimation(spun);
  const pass = (detents: number): void => {
    if (!step(detents)) stop();
  };

  useAnimatedReaction(
    () => Math.round(spun.get() / DETENT),
    (detent, before) => {
      if (before !== null && detent !== before) scheduleOnRN(pass, detent - before);
    },
  );

  const follow = ({ x, y }: { x: number; y: number }): void => {
    'worklet';
    const before = fingerAngle.get();
    const central = Math.hypot(x - radius, y - radius) < DEAD_RADIUS;
    const angle = central ? null : Math.atan2(y - radius, x - radius) * DEGREES_A_RADIAN;
    fingerAngle.set(angle);
    if (angle !== null && before !== null) spun.set(spun.get() + ((angle - before + 540) % 360) - 180);
  };

  const settle = (finished?: boolean): void => {
    'worklet';
    if (finished) spun.set(withTiming(Math.round(spun.get() / DETENT) * DETENT, SETTLE));
  };

  const gesture = Gesture.Pan()
    .minDistance(0)
    .enableTrackpadTwoFingerGesture(Platform.OS === 'ios')
    .onBegin((event) => {
      'worklet';
      cancelAnimation(spun);
      fingerAngle.set(null);
      follow(event);
    })
    .onUpdate(follow)
    .onEnd(({ x, y, velocityX, velocityY }) => {
      'worklet';
      const [across, down] = [x - radius, y - radius];
      const reach = Math.max(DEAD_RADIUS, Math.hypot(across, down));
      const velocity = ((across * velocityY - down * velocityX) / reach ** 2) * DEGREES_A_RADIAN;
      if (Math.abs(velocity) < FLICK_SPEED) settle(true);
      else spun.set(withDecay({ velocity, deceleration: 0.99 }, settle));
    });

  const rotation = useAnimatedStyle(() => ({
    transform: [{ rotate: `${spun.get()}deg` }, { rotate: withTiming(`${turned.get()}deg`, SETTLE) }],
  }));

  const turn = (steps: number): void => {
    if (step(steps)) turned.set(turned.get() + steps * DETENT);
  };
  return { gesture, rotation, turn, stop };
}
