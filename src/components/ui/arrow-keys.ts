import type { TextInputKeyPressEvent } from 'react-native';

const STEPS: Record<string, number | undefined> = { ArrowDown: 1, ArrowUp: -1 };

/** Lets a field's up and down arrows go round a list of `count` choices, in place of moving its cursor. */
export function stepWithArrows(
  event: TextInputKeyPressEvent,
  index: number,
  count: number,
  onStep: (index: number) => void,
): void {
  const step = STEPS[event.nativeEvent.key];
  if (!step || count === 0) return;
  event.preventDefault();
  onStep((index + step + count) % count);
}
