import {
  firstShown,
  focusedItem,
  focusInPage,
  focusItem,
  itemAround,
  itemsIn,
  OVERLAY,
  paneOf,
  type PageItem,
} from '@/commands/page-items';
import type { Place } from '@/components/nav/place';

function heirTo({ element, kind, subject }: PageItem): () => HTMLElement | undefined {
  const pane = paneOf(element);
  const peers = (): HTMLElement[] => (pane ? itemsIn(pane).filter((peer) => itemAround(peer)?.kind === kind) : []);
  const index = peers().indexOf(element);
  const showsTheSame = (peer: HTMLElement): boolean =>
    (['trackerId', 'cardId', 'checkinId'] as const).every((id) => itemAround(peer)?.subject[id] === subject[id]);
  return () => {
    const left = peers();
    return left.find(showsTheSame) ?? left[index] ?? left.at(-1);
  };
}

/** When the focused item is deleted or moves to another group, focus follows it or goes to what took its place. */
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
    watcher = new MutationObserver((_, self) => {
      if (item.element.isConnected) return;
      self.disconnect();
      // A row that moves has its new place by the next frame.
      requestAnimationFrame(passOn);
    });
    watcher.observe(paneOf(item.element) ?? document.body, { childList: true, subtree: true });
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

/** A new screen starts from its title. A new selection takes focus with it, so that keys act on what is shown. */
export function followPlace({ path, id }: Place, before: Place): void {
  if (document.querySelector(OVERLAY)) return;
  if (path !== before.path && !focusInPage()?.closest('main')) return focusScreenTitle();

  const isSelected = (element: HTMLElement): boolean => Object.values(itemAround(element)?.subject ?? {}).includes(id);
  const focused = focusedItem()?.element;
  const pane = paneOf(focused);
  if (!id || id === before.id) return;
  if (!focused && focusInPage()?.closest('nav')) return focusScreenTitle();
  if (!focused || !pane || isSelected(focused)) return;
  const selected = itemsIn(pane).find(isSelected);
  if (selected) focusItem(selected);
  else focusScreenTitle();
}
