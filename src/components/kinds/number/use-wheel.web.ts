import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { View } from 'react-native';

// A wheel's notch is more than this and makes one step; a trackpad's small moves add up to it.
const PIXELS_PER_STEP = 30;

export function useWheel(view: RefObject<View | null>, onSteps: (steps: number) => void): void {
  const step = useEffectEvent(onSteps);
  useEffect(() => {
    const element = view.current as unknown as HTMLElement;
    let travelled = 0;
    const turn = (event: WheelEvent): void => {
      if (event.ctrlKey) return;
      event.preventDefault();
      travelled -= event.deltaY;
      if (Math.abs(travelled) < PIXELS_PER_STEP) return;
      step(Math.sign(travelled));
      travelled = 0;
    };
    // React's own wheel listeners are passive, and can't keep the page still.
    element.addEventListener('wheel', turn, { passive: false });
    return () => element.removeEventListener('wheel', turn);
  }, [view]);
}
