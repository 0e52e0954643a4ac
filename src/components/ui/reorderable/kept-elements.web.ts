import type { RefCallback } from 'react';

interface Kept {
  element: HTMLElement;
  slot: RefCallback<HTMLElement>;
}

function keep(): Kept {
  const element = document.createElement('div');
  element.style.display = 'contents';
  let focused: HTMLElement | null = null;
  return {
    element,
    slot(slot) {
      slot?.append(element);
      if (document.activeElement === document.body) focused?.focus({ preventScroll: true });
      // A ref is released while its element is still in the page, which is the last moment to see the focus.
      return () => {
        focused = element.contains(document.activeElement) ? (document.activeElement as HTMLElement) : null;
      };
    },
  };
}

/** Keeps one element for each item, and moves it from slot to slot without losing its focus. */
export class KeptElements {
  private readonly byId = new Map<string, Kept>();

  elementFor(id: string): HTMLElement {
    return this.kept(id).element;
  }

  slotFor(id: string): RefCallback<HTMLElement> {
    return this.kept(id).slot;
  }

  private kept(id: string): Kept {
    const kept = this.byId.get(id) ?? keep();
    this.byId.set(id, kept);
    return kept;
  }
}
