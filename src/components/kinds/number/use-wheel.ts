import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Turns a mouse wheel over the view into steps. On a tablet a trackpad turns the dial through its pan gesture. */
export function useWheel(_view: RefObject<View | null>, _onSteps: (steps: number) => void): void {}
