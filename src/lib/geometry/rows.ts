import { clamp } from '@/lib/numbers/clamp';
import type { Day } from '@/lib/time/days';

/** Rows from `start` up to, and not including, `end`. */
export interface RowSpan {
  start: number;
  end: number;
}

/** The rows of one day. */
export interface DayRun extends RowSpan {
  day: Day;
}

/** Where each row of a long list lies, known without loading or drawing any. */
export interface RowGeometry {
  height: number;
  rowHeight: number;
  topOf(index: number): number;
  /** The row at `y`, or the nearest one. */
  indexAt(y: number): number;
}

/** Binary search for the last position below `length` that passes. All passing positions must come first. */
function lastPassing(length: number, passes: (position: number) => boolean): number {
  let [low, high] = [0, length - 1];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (passes(middle)) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** The position of the run that holds a row. */
export const runAt = (runs: readonly RowSpan[], index: number): number =>
  lastPassing(runs.length, (position) => runs[position].start <= index);

export const evenRows = (total: number, rowHeight: number): RowGeometry => ({
  height: total * rowHeight,
  rowHeight,
  topOf: (index) => index * rowHeight,
  indexAt: (y) => clamp(Math.floor(y / rowHeight), 0, total - 1),
});

/** Rows with a heading above each run. */
export function headedRows(runs: readonly RowSpan[], rowHeight: number, headingHeight: number): RowGeometry {
  const total = runs.at(-1)?.end ?? 0;
  const topOf = (index: number): number => index * rowHeight + (runAt(runs, index) + 1) * headingHeight;
  return {
    height: total * rowHeight + runs.length * headingHeight,
    rowHeight,
    topOf,
    indexAt: (y) => lastPassing(total, (index) => topOf(index) <= y),
  };
}
