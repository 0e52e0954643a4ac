import { inReadingOrder, neighbour, type Box, type Direction } from '@/lib/geometry/neighbours';

import {
  ARROW_STOP,
  chosenIn,
  focusedItem,
  focusInPage,
  focusItem,
  itemAround,
  itemsIn,
  PANE,
  paneOf,
  successors,
} from './page-items';
import type { CommandTarget } from './types';

type Placed = Box & { element: HTMLElement };

/** Groups have no shortcuts, so when a group heading has focus, commands target the screen instead. */
export function focusedTarget(): CommandTarget | undefined {
  const item = focusedItem();
  return item?.kind === 'onGroup' ? undefined : item?.target;
}

function placed(element: HTMLElement): Placed {
  const { left, top, right, bottom } = element.getBoundingClientRect();
  return { element, left, top, right, bottom };
}

const panesWithItems = (): HTMLElement[] =>
  [...document.querySelectorAll<HTMLElement>(PANE)].filter((pane) => itemsIn(pane).length > 0);

const entryTo = (pane: HTMLElement): HTMLElement =>
  chosenIn(pane) ??
  itemsIn(pane).find((item) => item === successors.get(pane)) ??
  inReadingOrder(itemsIn(pane).map(placed))[0].element;

function nextAmong(elements: HTMLElement[], from: HTMLElement, direction: Direction): HTMLElement | undefined {
  const boxes = elements.map(placed);
  return neighbour(boxes, boxes[elements.indexOf(from)], direction)?.element;
}

function destination(direction: Direction): HTMLElement | undefined {
  const sideways = direction === 'left' || direction === 'right';
  const focus = focusInPage();
  const from = focus?.closest<HTMLElement>(ARROW_STOP);
  const panes = panesWithItems();
  const pane = panes.find((other) => other === paneOf(focus)) ?? panes.find((other) => other.closest('main'));
  if (!pane) return undefined;

  if (!from) {
    if (sideways) return undefined;
    const chosen = chosenIn(pane);
    return (chosen && nextAmong(itemsIn(pane), chosen, direction)) ?? entryTo(pane);
  }

  const next = nextAmong(itemsIn(pane), from, direction);
  const paneBeside = !next && sideways ? nextAmong(panes, pane, direction) : undefined;
  return paneBeside ? entryTo(paneBeside) : next;
}

/** False where there is nowhere to go. */
export function moveFocus(direction: Direction): boolean {
  const element = destination(direction);
  if (!element) return false;
  focusItem(element);
  element.scrollIntoView({ block: 'nearest' });
  itemAround(element)?.onArrive?.();
  return true;
}
