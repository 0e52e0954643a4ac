export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export type Direction = 'up' | 'down' | 'left' | 'right' | 'next' | 'previous';

/** Edges this close count as level. */
const SLACK = 2;

export function inReadingOrder<Item extends Box>(boxes: readonly Item[]): Item[] {
  return [...boxes].sort((a, b) => (Math.abs(a.top - b.top) > SLACK ? a.top - b.top : a.left - b.left));
}

/** The box that an arrow leads to from `from`, in a list or in a grid of uneven cells. */
export function neighbour<Item extends Box>(
  boxes: readonly Item[],
  from: Item,
  direction: Direction,
): Item | undefined {
  const ordered = inReadingOrder(boxes);
  if (direction === 'next') return ordered[ordered.indexOf(from) + 1];
  if (direction === 'previous') return ordered[ordered.indexOf(from) - 1];

  const sideways = direction === 'left' || direction === 'right';
  const candidates = ordered.flatMap((box) => {
    const gaps = {
      up: from.top - box.bottom,
      down: box.top - from.bottom,
      left: from.left - box.right,
      right: box.left - from.right,
    };
    const aside = sideways ? Math.max(gaps.up, gaps.down) : Math.max(gaps.left, gaps.right);
    const offCourse = Math.max(0, aside + SLACK);
    if (box === from || gaps[direction] < -SLACK || (sideways && offCourse > 0)) return [];
    return [{ box, ahead: gaps[direction], offCourse }];
  });
  candidates.sort((a, b) => (Math.abs(a.ahead - b.ahead) > SLACK ? a.ahead - b.ahead : a.offCourse - b.offCourse));
  return candidates[0]?.box;
}
