import { nextTurn, SHORTEST_SLICE_MS } from './next-turn';

/** Half a frame. A press waits for this much, and for the step that overruns it. */
const SLICE_MS = 8;

/** What a long job awaits between small steps. */
export type Pace = () => Promise<void>;

/**
 * Lets presses and drawing through whenever a job has held the thread for a slice. It goes by time, because the same
 * step costs ten times as much on a phone as on a computer.
 */
export function pacer(sliceMs = SLICE_MS): Pace {
  let sliceEnd = performance.now() + sliceMs;
  return async () => {
    if (performance.now() < sliceEnd) return;
    await nextTurn();
    sliceEnd = performance.now() + sliceMs;
  };
}

/** For work that goes on while SQLite writes. SQLite stands idle after each statement until the slice has ended. */
export const backgroundPacer = (): Pace => pacer(SHORTEST_SLICE_MS);

const ITEMS_A_STEP = 50;
/** Loops share a slice, or many short ones in a row would never pause. */
export const loopPace = pacer();

/** `forEach` that lets presses through. */
export async function eachPaced<Item>(
  items: Iterable<Item>,
  visit: (item: Item) => void,
  pace: Pace = loopPace,
): Promise<void> {
  let count = 0;
  for (const item of items) {
    visit(item);
    if (++count % ITEMS_A_STEP === 0) await pace();
  }
}

/** `map` for items that each take a while. */
export async function mapPaced<Item, Result>(
  items: Iterable<Item>,
  map: (item: Item) => Result,
  pace: Pace = loopPace,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(map(item));
    await pace();
  }
  return results;
}
