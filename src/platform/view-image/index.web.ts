import type { ViewImage } from './types';

export const viewImage: ViewImage = {
  capture: async (view) => (await import('./capture-element')).captureElement(view as HTMLElement),
  copy: ({ bytes }) =>
    navigator.clipboard.write([
      new ClipboardItem({ 'image/png': new Blob([bytes as Uint8Array<ArrayBuffer>], { type: 'image/png' }) }),
    ]),
};
