import { useId, useRef, type KeyboardEvent, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { ControlProps } from '@/components/kinds/types';
import { Column } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useTheme } from '@/hooks';
import { amountContextOf } from '@/lib/capture/draft';
import { amountIn } from '@/lib/catalog/values';
import { formatAmount } from '@/lib/units/format';
import { readAmount } from '@/lib/units/read-amount';

import { DETENTS, useSpin } from './use-spin';
import { STEP_KEYS, useSteps } from './use-steps';
import { useWheel } from './use-wheel';
import { ValueInput, ValueReading } from './value-input';

const SIZE = 248;
const CENTRE = SIZE / 2;
const DIAL = 160;
const DIAL_KEYS: typeof STEP_KEYS = { ...STEP_KEYS, ArrowRight: 1, ArrowLeft: -1 };
const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

function ticks(count: number, length: number): string {
  return Array.from({ length: count }, (_, index) => {
    const angle = (2 * Math.PI * index) / count;
    const point = (radius: number): string =>
      `${(CENTRE + radius * Math.sin(angle)).toFixed(2)} ${(CENTRE - radius * Math.cos(angle)).toFixed(2)}`;
    return `M${point(CENTRE - SPACE.xs)}L${point(CENTRE - SPACE.xs - length)}`;
  }).join('');
}

const TICKS = ticks(DETENTS, 10) + ticks(DETENTS / 5, 19);

function spokenValue({ tracker, input, context }: ControlProps): ViewProps {
  const amounts = amountContextOf(tracker, context);
  const reading = readAmount(input, amounts);
  const value = reading.status === 'read' ? reading.value : null;
  const now = value ?? 0;
  return {
    'aria-valuetext': value === null ? context.t('capture.blank') : formatAmount(value, amounts.unit, context.locale),
    // Phones take only whole numbers here, and a browser given no range assumes 0 to 100.
    ...(Platform.OS === 'web' && {
      'aria-valuenow': now,
      'aria-valuemin': amountIn(context, tracker.min, tracker.unitId) ?? Math.min(0, now * 2),
      'aria-valuemax': amountIn(context, tracker.max, tracker.unitId) ?? Math.max(100, now * 2),
    }),
  };
}

export function DialControl(control: ControlProps): ReactNode {
  const theme = useTheme();
  const noteId = useId();
  const dial = useRef<View>(null);
  const { gesture, rotation, turn, stop } = useSpin(CENTRE, useSteps(control));
  useWheel(dial, turn);

  const turnWithKeys = (event: KeyboardEvent<HTMLElement>): void => {
    const steps = DIAL_KEYS[event.key];
    if (!steps) return;
    event.preventDefault();
    turn(steps);
  };

  // A dial that is still coasting must not move what is being typed.
  const type = (input: string): void => {
    stop();
    control.onInput(input);
  };

  return (
    <Column gap="xs" style={styles.control}>
      <View ref={dial} style={styles.dial}>
        <GestureDetector gesture={gesture}>
          <View
            accessible
            collapsable={false}
            tabIndex={0}
            accessibilityRole="adjustable"
            aria-label={control.context.t('capture.dial')}
            {...spokenValue(control)}
            accessibilityActions={ADJUSTMENTS}
            onAccessibilityAction={({ nativeEvent }) => turn(nativeEvent.actionName === 'increment' ? 1 : -1)}
            onKeyDown={turnWithKeys}
            style={styles.ring}
          >
            <Animated.View style={[styles.ticks, rotation]}>
              <Svg width={SIZE} height={SIZE}>
                <Path d={TICKS} stroke={theme.fieldLine} strokeWidth={2} strokeLinecap="round" />
              </Svg>
            </Animated.View>
            <View style={[styles.marker, { backgroundColor: control.accent.graphic }]} />
          </View>
        </GestureDetector>
        <ValueInput control={{ ...control, onInput: type }} noteId={noteId} onSteps={turn} style={styles.content} />
      </View>
      <ValueReading control={control} noteId={noteId} />
    </Column>
  );
}

const styles = StyleSheet.create({
  control: { marginBottom: -SPACE.sm },
  dial: { width: SIZE, height: SIZE, alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  ring: { ...StyleSheet.absoluteFill, overflow: 'hidden', borderRadius: RADIUS.round, cursor: 'pointer' },
  ticks: { pointerEvents: 'none' },
  marker: { position: 'absolute', top: 1, left: CENTRE - 3, width: 6, height: 32, borderRadius: RADIUS.round },
  content: { width: DIAL, height: DIAL, borderRadius: RADIUS.round },
});
