import type { KeyboardEvent } from 'react';

import type { SelectMode } from './selecting';

interface TableMoves {
  /** Pass ±Infinity to go to the first or last row. */
  stepRows(steps: number, mode: SelectMode): void;
  stepPages(steps: number, mode: SelectMode): void;
  stepColumns(steps: number): void;
  /** In the first column, the left arrow bubbles up to the window, which moves focus to the adjacent pane. */
  inFirstColumn: boolean;
  /** Absent while nothing is selected, which leaves Escape to the window. */
  selectNone?(): void;
}

/** The keys of a grid. Letters, Enter and Delete are commands, and come by way of the registry. */
export function handleTableKey(event: KeyboardEvent<HTMLElement>, moves: TableMoves): void {
  if (event.target !== event.currentTarget || event.altKey) return;
  const mode = event.shiftKey ? 'extend' : event.ctrlKey || event.metaKey ? 'visit' : 'only';
  const toEnd = event.shiftKey ? 'extend' : 'only';
  const keys: Record<string, (() => void) | undefined> = {
    ArrowUp: () => moves.stepRows(-1, mode),
    ArrowDown: () => moves.stepRows(1, mode),
    PageUp: () => moves.stepPages(-1, mode),
    PageDown: () => moves.stepPages(1, mode),
    Home: () => moves.stepRows(-Infinity, toEnd),
    End: () => moves.stepRows(Infinity, toEnd),
    ArrowLeft: moves.inFirstColumn ? undefined : () => moves.stepColumns(-1),
    ArrowRight: () => moves.stepColumns(1),
    ' ': () => moves.stepRows(0, 'toggle'),
    Escape: moves.selectNone,
  };
  const act = keys[event.key];
  if (!act) return;
  event.preventDefault();
  act();
}
