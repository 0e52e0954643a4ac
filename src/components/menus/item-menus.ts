import { focusedItem, itemAround, type PageItem } from '@/commands/page-items';
import { openMenu, useOpenMenu } from '@/commands/run';
import { isTextField } from '@/components/desktop/keys/early-keys';
import { SPACE } from '@/constants/tokens';

const RING = { outline: '2px solid var(--focus)', outlineOffset: '-1px' };
const TALLEST_ROW = 64;

/** Rings the row or card for as long as its menu is open. A table shows its selection instead. */
function ring({ element }: PageItem): void {
  let shape: Element | null = element;
  while (shape && getComputedStyle(shape).borderRadius === '0px') shape = shape.firstElementChild;
  if (!shape || shape.clientWidth < element.clientWidth / 2 || element.querySelector('[role=grid]')) return;
  const ringing = shape.animate([RING, RING], { fill: 'forwards' });
  const stop = useOpenMenu.subscribe(() => {
    ringing.cancel();
    stop();
  });
}

function openAt(item: PageItem, x: number, y: number): void {
  openMenu(item.kind, item.target, { x, y });
  ring(item);
}

/** Shift+F10 and the menu key. False where no item has focus. */
export function openFocusedMenu(): boolean {
  const item = focusedItem();
  if (!item) return false;
  const cell = document.getElementById(document.activeElement?.getAttribute('aria-activedescendant') ?? '');
  const { left, top, height } = (cell ?? item.element).getBoundingClientRect();
  openAt(item, left + SPACE.lg, Math.max(0, top) + Math.min(height, TALLEST_ROW));
  return true;
}

export function listenForRightClicks(): void {
  const open = (event: MouseEvent): void => {
    if (event.defaultPrevented || isTextField(event.target)) return;
    // The menu key sends this after the press that has already opened the menu.
    if (useOpenMenu.getState().menu) return event.preventDefault();
    const item = itemAround(event.target as Element);
    if (!item) return;
    event.preventDefault();
    openAt(item, event.clientX, event.clientY);
  };
  // A right-click must not move focus, or later shortcuts would act on a row that doesn't look focused.
  const holdFocus = (event: MouseEvent): void => {
    if (event.button === 2 && !isTextField(event.target) && itemAround(event.target as Element)) event.preventDefault();
  };
  window.addEventListener('mousedown', holdFocus);
  window.addEventListener('contextmenu', open);
}
