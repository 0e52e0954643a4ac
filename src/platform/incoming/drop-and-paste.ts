import { incomingFromBrowserFile } from '@/platform/file-picker/from-browser-file';

import type { IncomingContent, Receiver } from './types';

const isInField = ({ target }: Event): boolean => target instanceof Element && target.matches(':read-write');

function contentOf(carried: DataTransfer, pasted: boolean): IncomingContent {
  const text = carried.getData('text/plain');
  const files = [...carried.items].flatMap((item) =>
    item.webkitGetAsEntry()?.isDirectory ? [] : (item.getAsFile() ?? []),
  );
  // Prefer text for pasted cells, which include an image, and the file for a dragged image, which includes a URL.
  const textIsMeant = files.length === 0 || (pasted && text !== '' && carried.types.includes('text/html'));
  if (textIsMeant) return { files: [], texts: text.trim() ? [text] : [] };
  return { files: files.map(incomingFromBrowserFile), texts: [] };
}

/** Handles drops and pastes that no field or form has handled. */
export function watchDropAndPaste({ onContent, onHover }: Receiver, signal: AbortSignal): void {
  let dragIsOurs = false;
  let hovered: EventTarget | null = null;

  const on = <Name extends keyof WindowEventMap>(name: Name, handle: (event: WindowEventMap[Name]) => void): void =>
    window.addEventListener(name, handle, { signal });

  function claim(event: DragEvent): boolean {
    const types = event.dataTransfer?.types ?? [];
    const wanted = !dragIsOurs && (types.includes('Files') || (types.includes('text/plain') && !isInField(event)));
    if (wanted) event.preventDefault();
    return wanted;
  }

  function deliver(content: IncomingContent): void {
    if (content.files.length + content.texts.length > 0) onContent(content);
  }

  function drop(event: DragEvent): void {
    onHover(false);
    if (event.dataTransfer && claim(event)) deliver(contentOf(event.dataTransfer, false));
  }

  // The screen can change under the pointer, and a drop on an element that has just gone never reaches the window.
  function dropOnRemoved(event: Event): void {
    if (!(event.target as Node).isConnected) drop(event as DragEvent);
  }

  function hover(event: DragEvent): void {
    hovered?.removeEventListener('drop', dropOnRemoved);
    hovered = event.target;
    hovered?.addEventListener('drop', dropOnRemoved, { signal });
    onHover(claim(event));
  }

  on('dragstart', (event) => (dragIsOurs = !event.defaultPrevented));
  on('dragend', () => (dragIsOurs = false));
  on('dragenter', hover);
  on('dragover', hover);
  on('dragleave', (event) => event.relatedTarget ?? onHover(false));
  on('drop', drop);
  on('paste', (event) => {
    if (!event.clipboardData || isInField(event) || document.querySelector('[role$="dialog"]')) return;
    event.preventDefault();
    deliver(contentOf(event.clipboardData, true));
  });
}
