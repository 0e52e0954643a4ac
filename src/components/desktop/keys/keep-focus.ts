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
  let findHeir: () => HTMLElement | undefined;
  // An element that leaves the page is reported as resized, which is cheaper than watching every mutation.
  const watcher = new ResizeObserver(([{ target }]) => {
    if (target.isConnected || document.activeElement !== document.body || document.querySelector(OVERLAY)) return;
    const heir = findHeir();
    // Focus makes this watch the heir, which the browser refuses from inside the watcher's own call.
    if (heir) setTimeout(() => document.activeElement === document.body && focusItem(heir));
  });
  const follow = ({ target }: FocusEvent): void => {
    const item = itemAround(target as Element);
    watcher.disconnect();
    if (!item) return;
    findHeir = heirTo(item);
    watcher.observe(item.element);
  };
  document.addEventListener('focusin', follow, { signal });
  signal.addEventListener('abort', () => watcher.disconnect());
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
