import { useCallback, useLayoutEffect, useRef } from 'react';

import type { ControlProps } from '@/components/kinds/types';
import { useServices } from '@/context/app';
import { amountContextOf } from '@/lib/capture/draft';
import { stepped } from '@/lib/capture/steps';

export const STEP_KEYS: Record<string, number | undefined> = { ArrowUp: 1, ArrowDown: -1, PageUp: 10, PageDown: -10 };

/** The control's input after some steps, or null at the end of its range. */
export function inputAfter({ tracker, input, context, last }: ControlProps, steps: number): string | null {
  return stepped(tracker, input, steps, amountContextOf(tracker, context), tracker.meter ? (last ?? 0) : 0);
}

/** Moves the value, and says whether it could. Timers and gestures may keep it and call it between renders. */
export function useSteps(control: ControlProps): (steps: number) => boolean {
  const { haptics } = useServices();
  const latest = useRef(control);
  useLayoutEffect(() => {
    latest.current = control;
  });
  return useCallback(
    (steps) => {
      const input = inputAfter(latest.current, steps);
      if (input === null) return false;
      latest.current = { ...latest.current, input };
      latest.current.onInput(input);
      haptics('tick');
      return true;
    },
    [haptics],
  );
}
