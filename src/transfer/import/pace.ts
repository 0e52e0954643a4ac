/** How a screen follows long work, and stops it. */
export interface Watcher {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?(share: number): void;
}

export class Cancelled extends Error {}

/** Call it between pieces of work, with how much is done. It throws `Cancelled` once the work is called off. */
export type Pace = (share: number) => Promise<void>;

const LONGEST_STRETCH_MS = 40;

export function pacer({ signal, onProgress }: Watcher): Pace {
  let rested = performance.now();
  return async (share) => {
    if (performance.now() - rested > LONGEST_STRETCH_MS) {
      onProgress?.(share);
      await new Promise((resume) => setTimeout(resume));
      rested = performance.now();
    }
    if (signal?.aborted) throw new Cancelled();
  };
}

/** The pace of one stage, which fills the whole's progress between `from` and `to`. */
export const stage =
  (pace: Pace, from: number, to: number): Pace =>
  (share) =>
    pace(from + share * (to - from));
