/** Receives the progress of long work, from 0 to 1. It throws `Cancelled` to stop the work. */
export type Progress = (share: number) => void;

export class Cancelled extends Error {}

export const unwatched: Progress = () => undefined;

/** Maps the progress of one step to this part of the whole bar. */
export const between =
  (progress: Progress, from: number, to: number): Progress =>
  (share) =>
    progress(from + (to - from) * Math.min(1, share));

/** Returns a function that adds to a count of finished items, and reports it as a share of `total`. */
export function counting(progress: Progress, total: number): (more: number) => void {
  let done = 0;
  return (more) => progress((done += more) / Math.max(1, done, total));
}
