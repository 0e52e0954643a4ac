import { nextTurn } from './next-turn';

/** About one frame. A press waits for this much, and for the step that overruns it. */
const SLICE_MS = 16;

/** What a long job awaits between small steps. */
export type Pace = () => Promise<void>;

/**
 * Lets presses and drawing through whenever a job has held the thread for a slice. It goes by time, because the same
 * step costs ten times as much on a phone as on a computer.
 */
export function pacer(): Pace {
  let sliceEnd = performance.now() + SLICE_MS;
  return async () => {
    if (performance.now() < sliceEnd) return;
    await nextTurn();
    sliceEnd = performance.now() + SLICE_MS;
  };
}
