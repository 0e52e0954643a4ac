import type { Position } from '@/lib/charts/model';

/** Covers a plot and takes its input. To a screen reader it is a slider over the readings. */
export interface ScrubAreaProps {
  summary: string;
  readingCount: number;
  /** The reading under the cursor. */
  current: { index: number; text: string } | null;
  onScrub(at: Position): void;
  /** A finger touched and lifted without moving. */
  onTap(at: Position): void;
  /** Takes a key's name, and answers whether the chart used it. */
  onKey(key: string): boolean;
  onOpen(at?: Position): void;
  onLeave(): void;
  /** The mouse is being dragged across, or has just been let go. Without it, a drag only scrubs. */
  onSweep?(from: Position, to: Position, isDone: boolean): void;
}

/** How far a finger moves sideways before it is scrubbing. */
export const SCRUB_SLOP = 6;
