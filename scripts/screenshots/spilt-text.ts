/** Runs in the page. Lists the text that a box cuts off without an ellipsis, and words that are split over two lines. */
export function findSpiltText(): string[] {
  const found = new Set<string>();
  const top = [...document.querySelectorAll('[role=dialog], [role=alertdialog]')].at(-1) ?? document.body;
  const walker = document.createTreeWalker(top, NodeFilter.SHOW_TEXT);
  const range = document.createRange();

  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const [text, element] = [node.textContent!, node.parentElement!];
    if (!/[\p{L}\d]/u.test(text) || element.closest('svg, textarea, input + [aria-hidden]')) continue;
    if (!element.checkVisibility({ opacityProperty: true, visibilityProperty: true })) continue;

    for (const { 0: word, index } of text.matchAll(/\p{L}+|[\d.,]*\d/gu)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lines = new Set([...range.getClientRects()].map((line) => line.top));
      if (lines.size > 1 && !text.includes('://')) found.add(`“${word}” is split`);
    }

    range.selectNodeContents(node);
    const { left, right, bottom, height } = range.getBoundingClientRect();
    let scrolls = false;
    for (let box: HTMLElement | null = element; box; box = box.parentElement) {
      const { overflowX, overflowY, textOverflow, webkitLineClamp } = getComputedStyle(box);
      const edges = box.getBoundingClientRect();
      const forScreenReaders = edges.width <= 1 && overflowX !== 'visible';
      if (textOverflow === 'ellipsis' || webkitLineClamp !== 'none' || overflowX === 'auto' || forScreenReaders) break;
      scrolls ||= overflowY === 'auto';
      const spills =
        left < edges.left - 1 || right > edges.right + 1 || (!scrolls && bottom > edges.bottom + height / 4);
      if (spills && overflowX !== 'visible') found.add(`“${text}” is cut off`);
    }
  }
  return [...found];
}
