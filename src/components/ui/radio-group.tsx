import type { KeyboardEvent, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import type { TouchableProps } from './touchable';

const STEPS: Record<string, number | undefined> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** Lets the arrow keys choose within a group of radios or tabs. */
export function chooseWithArrows(event: KeyboardEvent<HTMLElement>): void {
  const step = STEPS[event.key];
  if (!step || event.altKey || event.metaKey || event.ctrlKey) return;
  event.preventDefault();
  event.stopPropagation();
  const radios = [
    ...event.currentTarget.querySelectorAll<HTMLElement>(':is([role=radio], [role=tab]):not([aria-disabled=true])'),
  ];
  const next = radios.at((radios.indexOf(event.target as HTMLElement) + step) % radios.length);
  next?.focus();
  next?.click();
}

/** Holds touchables given `radioProps`. It is one tab stop, and the arrow keys choose within it. */
export function RadioGroup({ label, ...props }: ViewProps & { label: string }): ReactNode {
  return <View {...props} role="radiogroup" aria-label={label} onKeyDown={chooseWithArrows} />;
}

/** `chosenIndex` is −1 while nothing is chosen. */
export function radioProps(
  index: number,
  chosenIndex: number,
): Pick<TouchableProps, 'role' | 'aria-checked' | 'tabIndex' | 'haptic'> {
  return {
    role: 'radio',
    'aria-checked': index === chosenIndex,
    tabIndex: index === Math.max(chosenIndex, 0) ? 0 : -1,
    haptic: 'tick',
  };
}

export interface Choice<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value, Item extends Choice<Value> = Choice<Value>> {
  label: string;
  choices: readonly Item[];
  value: Value;
  onChange(value: Value): void;
}
