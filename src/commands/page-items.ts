// The browser's rows and cards, found from their elements, so that none of them needs a listener of its own.

import type { ContextMenuKind, Subject } from './types';

export interface PageItem {
  element: HTMLElement;
  kind: ContextMenuKind;
  subject: Subject;
  onArrive?(): void;
}

export const ITEM = '[data-item]';
export const OVERLAY = '[role=dialog], [role=menu]';

const items = new WeakMap<Element, PageItem>();
let pageFocus: HTMLElement | undefined;

export const describeItem = (item: PageItem): void => void items.set(item.element, item);

export function itemAround(element: Element | undefined): PageItem | undefined {
  const holder = element?.closest(ITEM);
  return holder?.checkVisibility() ? items.get(holder) : undefined;
}

/** What has focus, or had it before a menu or dialog borrowed it. */
export const focusInPage = (): HTMLElement | undefined => (pageFocus?.checkVisibility() ? pageFocus : undefined);

export const focusedItem = (): PageItem | undefined => itemAround(focusInPage());

function followFocus({ type, target }: Event): void {
  if (!(target instanceof Element) || document.querySelector(OVERLAY) || target.closest('[role=menubar]')) return;
  if (type === 'focusin') pageFocus = target as HTMLElement;
  else if (!pageFocus?.contains(target)) pageFocus = undefined;
}

document.addEventListener('focusin', followFocus, true);
document.addEventListener('pointerdown', followFocus, true);
