/** Hears how far long work has come, from 0 to 1. It throws `Cancelled` to stop the work. */
export type Progress = (share: number) => void;

export class Cancelled extends Error {}

export const unwatched: Progress = () => undefined;

/** For a step that takes up this stretch of the whole. */
export const between =
  (progress: Progress, from: number, to: number): Progress =>
  (share) =>
    progress(from + (to - from) * Math.min(1, share));

/** Returns what reports so many more done, of about `total`. */
export function counting(progress: Progress, total: number): (more: number) => void {
  let done = 0;
  return (more) => progress((done += more) / Math.max(1, done, total));
}
