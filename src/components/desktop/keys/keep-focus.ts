import { focusInPage, focusItem, itemAround, itemsIn, OVERLAY, paneOf, type PageItem } from '@/commands/page-items';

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

/** On a new screen, the keyboard and the screen reader start from its title. */
export function focusScreenTitle(): void {
  if (document.querySelector(OVERLAY) || focusInPage()?.closest('main')) return;
  const title = [...document.querySelectorAll<HTMLElement>('main h1')].find((heading) => heading.checkVisibility());
  if (!title) return;
  title.tabIndex = -1;
  title.style.outline = 'none';
  title.focus({ preventScroll: true });
}
