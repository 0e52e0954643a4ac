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
import { isSameSubject } from '@/commands/targets';
import { useCurrentPage, type Page } from '@/context/current-page';

function replacementFor({ element, kind, target, onArrive }: PageItem): () => HTMLElement | undefined {
  const pane = paneOf(element);
  const peers = (): HTMLElement[] => (pane ? itemsIn(pane).filter((peer) => itemAround(peer)?.kind === kind) : []);
  const index = peers().indexOf(element);
  const showsTheSame = (peer: HTMLElement): boolean => isSameSubject(itemAround(peer)!.target, target);
  return () => {
    const left = peers();
    const successor = left[index] ?? left.at(-1);
    if (pane && onArrive) successors.set(pane, successor);
    // In a list beside a detail, focus goes to the selected row, so that keys still act on what the detail shows.
    return left.find(showsTheSame) ?? (pane && onArrive ? chosenIn(pane) : successor);
  };
}

/**
 * When the focused item is deleted or moves to another group, focus follows it or goes to what took its place. If
 * nothing took its place, the item gets focus again when it comes back.
 */
export function keepFocusInLists(signal: AbortSignal): void {
  let watcher: MutationObserver | undefined;
  const follow = ({ target }: FocusEvent): void => {
    const item = itemAround(target as Element);
    watcher?.disconnect();
    if (!item) return;
    const findReplacement = replacementFor(item);
    const passOn = (): void => {
      const replacement =
        document.activeElement === document.body && !document.querySelector(OVERLAY) && findReplacement();
      if (replacement) focusItem(replacement);
    };
    // This waits a frame, by which time a row that moved is in its new place.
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

/** Moves focus to a new screen's title or to the newly selected item, so that keys act on what is shown. */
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
