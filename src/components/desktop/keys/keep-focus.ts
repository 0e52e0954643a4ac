import {
  chosenIn,
  firstShown,
  focusedItem,
  focusInPage,
  focusItem,
  itemAround,
  itemsIn,
  OVERLAY,
  paneOf,
  successors,
  type PageItem,
} from '@/commands/page-items';
import { useCurrentPage, type Page } from '@/context/current-page';

function heirTo({ element, kind, target, onArrive }: PageItem): () => HTMLElement | undefined {
  const pane = paneOf(element);
  const peers = (): HTMLElement[] => (pane ? itemsIn(pane).filter((peer) => itemAround(peer)?.kind === kind) : []);
  const index = peers().indexOf(element);
  const showsTheSame = (peer: HTMLElement): boolean =>
    (['trackerId', 'groupName', 'cardId', 'checkinId'] as const).every(
      (id) => itemAround(peer)?.target[id] === target[id],
    );
  return () => {
    const left = peers();
    const successor = left[index] ?? left.at(-1);
    if (pane && onArrive) successors.set(pane, successor);
    // Beside a detail, a neighbour would take the keys meant for what is shown.
    return left.find(showsTheSame) ?? (pane && onArrive ? chosenIn(pane) : successor);
  };
}

/**
 * When the focused item is deleted or moves to another group, focus follows it or goes to what took its place. Where
 * nothing has, it waits for the item to come back.
 */
export function keepFocusInLists(signal: AbortSignal): void {
  let watcher: MutationObserver | undefined;
  const follow = ({ target }: FocusEvent): void => {
    const item = itemAround(target as Element);
    watcher?.disconnect();
    if (!item) return;
    const findHeir = heirTo(item);
    const passOn = (): void => {
      const heir = document.activeElement === document.body && !document.querySelector(OVERLAY) && findHeir();
      if (heir) focusItem(heir);
    };
    // A row that moves has its new place by the next frame.
    watcher = new MutationObserver(() => item.element.isConnected || requestAnimationFrame(passOn));
    watcher.observe(paneOf(item.element) ?? document.body, {
      childList: true,
      subtree: true,
      attributeFilter: ['aria-current'],
    });
  };
  document.addEventListener('focusin', follow, { signal });
  signal.addEventListener('abort', () => watcher?.disconnect());
}

function focusScreenTitle(): void {
  const title = firstShown('main h1');
  if (!title) return;
  title.tabIndex = -1;
  title.style.outline = 'none';
  title.focus({ preventScroll: true });
}

/** Runs once the menu or dialog has closed, if it gives focus back to the item that it took it from. */
function onReturningFocus(run: () => void): void {
  const lender = focusedItem()?.element;
  const hear = ({ target }: FocusEvent): void => {
    if ((target as Element).closest(OVERLAY)) return;
    document.removeEventListener('focusin', hear);
    if (lender?.contains(target as Element)) run();
  };
  if (lender) document.addEventListener('focusin', hear);
}

/** A new screen starts from its title. A new selection takes focus with it, so that keys act on what is shown. */
export function followPage({ path, id }: Page, before: Page): void {
  if (document.querySelector(OVERLAY)) return onReturningFocus(() => followPage(useCurrentPage.getState(), before));
  if (path !== before.path && !focusInPage()?.closest('main')) return focusScreenTitle();

  const isSelected = (element: HTMLElement): boolean => Object.values(itemAround(element)?.target ?? {}).includes(id);
  const focused = focusedItem()?.element;
  const pane = paneOf(focused);
  if (!id || id === before.id) return;
  if (!focused && focusInPage()?.closest('nav')) return focusScreenTitle();
  if (!focused || !pane || isSelected(focused)) return;
  const selected = itemsIn(pane).find(isSelected);
  if (selected) focusItem(selected);
  else focusScreenTitle();
}
