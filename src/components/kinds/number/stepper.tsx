import { useEffect, useId, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { announce, KEEP_FIELD_FOCUS } from '@/components/capture/assist';
import type { ControlProps } from '@/components/kinds/types';
import { Column, Icon, Row, Touchable } from '@/components/ui';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { amountContextOf } from '@/lib/capture/draft';
import { stepSize } from '@/lib/capture/steps';
import { formatAmount } from '@/lib/units/format';

import { inputAfter, useSteps } from './use-steps';
import { ValueInput, ValueReading } from './value-input';

/** In milliseconds. Each repeat comes a little sooner than the last. */
const HOLD = { delay: 350, slowest: 160, fastest: 35, easing: 0.9 };

function StepButton({ control, direction }: { control: ControlProps; direction: 1 | -1 }): ReactNode {
  const { tracker, context, accent, compact } = control;
  const step = useSteps(control);
  const [held, setHeld] = useState(false);
  const amounts = amountContextOf(tracker, context);
  const amount = formatAmount(stepSize(tracker, amounts), amounts.unit, context.locale);
  const next = inputAfter(control, direction);

  useEffect(() => {
    if (!held) return;
    const repeat = (pause: number): void => {
      if (step(direction)) timer = setTimeout(() => repeat(Math.max(HOLD.fastest, pause * HOLD.easing)), pause);
      else setHeld(false);
    };
    let timer = setTimeout(() => repeat(HOLD.slowest));
    return () => clearTimeout(timer);
  }, [held, step, direction]);

  return (
    <Touchable
      {...KEEP_FIELD_FOCUS}
      label={context.t(direction > 0 ? 'capture.add' : 'capture.subtract', { amount })}
      disabled={next === null}
      haptic={null}
      pressedScale={0.92}
      delayLongPress={HOLD.delay}
      onPress={() => step(direction) && next !== null && announce(next)}
      onLongPress={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
      style={[styles.button, compact && styles.compactButton, { backgroundColor: accent.wash }]}
    >
      <Icon name={direction > 0 ? 'add' : 'remove'} size={compact ? 22 : 30} color={accent.text} />
    </Touchable>
  );
}

export function StepperControl(control: ControlProps): ReactNode {
  const noteId = useId();
  const { compact } = control;
  const less = <StepButton control={control} direction={-1} />;
  return (
    <Column gap={compact ? 'xs' : 'sm'} style={!compact && styles.full}>
      <Row gap={compact ? 'sm' : 'md'}>
        {!compact && less}
        <ValueInput control={control} noteId={noteId} style={styles.value} />
        {compact && less}
        <StepButton control={control} direction={1} />
      </Row>
      <ValueReading control={control} noteId={noteId} />
    </Column>
  );
}

const styles = StyleSheet.create({
  full: { paddingTop: SPACE.md, marginBottom: -SPACE.sm },
  value: { flex: 1, minWidth: 0 },
  button: { width: 60, height: 60, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  compactButton: { width: TOUCH_TARGET, height: TOUCH_TARGET },
});
