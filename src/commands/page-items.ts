// The browser's rows and cards, found from their elements, so that none of them needs a listener of its own.

import type { CommandTarget, ContextMenuKind } from './types';

export interface PageItem {
  element: HTMLElement;
  kind: ContextMenuKind;
  target: CommandTarget;
  onArrive?(): void;
}

const ITEM = '[data-item]';
export const ARROW_STOP = `${ITEM}:not([data-no-stop])`;
export const PANE = '[data-pane]';
export const OVERLAY = '[role=dialog], [role=menu]';

const CHOSEN = '[aria-current=page], [aria-current=true], [aria-selected=true]';
const FOCUSABLE = '[tabindex="0"], button:enabled';

const items = new WeakMap<Element, PageItem>();
let pageFocus: HTMLElement | undefined;

/** For each pane, the item that replaced the focused one. Arrow keys resume there if nothing is selected. */
export const successors = new WeakMap<HTMLElement, HTMLElement | undefined>();

export const describeItem = (item: PageItem): void => void items.set(item.element, item);

export function itemAround(element: Element | undefined): PageItem | undefined {
  const holder = element?.closest(ITEM);
  return holder?.checkVisibility() ? items.get(holder) : undefined;
}

/** Screens that were left stay in the page, out of sight. */
export const firstShown = (selector: string): HTMLElement | undefined =>
  [...document.querySelectorAll<HTMLElement>(selector)].find((element) => element.checkVisibility());

export const paneOf = (element: Element | undefined): HTMLElement | undefined =>
  element?.closest<HTMLElement>(PANE) ?? undefined;

export const itemsIn = (pane: HTMLElement): HTMLElement[] =>
  [...pane.querySelectorAll<HTMLElement>(ARROW_STOP)].filter((item) => paneOf(item) === pane && item.checkVisibility());

export const chosenIn = (pane: HTMLElement): HTMLElement | undefined =>
  itemsIn(pane).find((item) => item.matches(CHOSEN) || item.querySelector(CHOSEN));

export function focusItem(item: HTMLElement): void {
  const control = item.matches(FOCUSABLE) ? item : item.querySelector<HTMLElement>(FOCUSABLE);
  if (!control) item.tabIndex = -1;
  (control ?? item).focus({ preventScroll: true });
}

/** The focused element, or the one that had focus before a menu or dialog opened. */
export const focusInPage = (): HTMLElement | undefined => (pageFocus?.checkVisibility() ? pageFocus : undefined);

export const focusedItem = (): PageItem | undefined => itemAround(focusInPage());

export function returnFocus(): void {
  const element = focusInPage();
  if (element) element.focus({ preventScroll: true });
  else (document.activeElement as HTMLElement | null)?.blur();
}

function followFocus({ type, target }: Event): void {
  if (!(target instanceof Element) || target.closest(`${OVERLAY}, [role=menubar]`)) return;
  if (type === 'focusin') pageFocus = target as HTMLElement;
  else if (!document.querySelector(OVERLAY) && !pageFocus?.contains(target)) pageFocus = undefined;
}

document.addEventListener('focusin', followFocus, true);
document.addEventListener('pointerdown', followFocus, true);
