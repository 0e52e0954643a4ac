// This is a separate bundle because it pulls in html2canvas.

import { captureRef } from 'react-native-view-shot';

import { printer } from '@/platform/printer';

import { pageStyles } from './page-styles';
import { prepareRightToLeft } from './right-to-left';
import type { ViewImage } from './types';

const PIXELS_A_POINT = 2;

/** html2canvas lays the page out again in a frame and draws each SVG as a lone image. Neither sees the page's fonts. */
async function fontStyle(): Promise<HTMLStyleElement> {
  const style = document.createElement('style');
  style.textContent = `@font-face{font-family:Inter;font-weight:100 900;src:url(${await printer.font()})}`;
  return style;
}

/** A copy of the view outside the window, enlarged so that the image is sharp whatever the screen. */
function stageCopy(view: HTMLElement, font: HTMLStyleElement): HTMLElement {
  const scale = Math.max(1, PIXELS_A_POINT / window.devicePixelRatio);
  const copy = view.cloneNode(true) as HTMLElement;
  Object.assign(copy.style, { transform: `scale(${scale})`, transformOrigin: '0 0' });
  for (const drawing of copy.querySelectorAll('svg:has(text)')) drawing.append(font.cloneNode(true));

  const stage = document.createElement('div');
  stage.inert = true;
  Object.assign(stage.style, {
    position: 'fixed',
    top: '0',
    right: '100%',
    width: `${view.offsetWidth * scale}px`,
    height: `${view.offsetHeight * scale}px`,
  });
  stage.append(font, copy);
  document.body.append(stage);
  prepareRightToLeft(copy);
  return stage;
}

export async function captureElement(view: HTMLElement): ReturnType<ViewImage['capture']> {
  const [font, styles] = await Promise.all([fontStyle(), pageStyles()]);
  const stage = stageCopy(view, font);
  stage.append(styles);
  const uri = await captureRef({ current: stage }, { result: 'data-uri' }).finally(() => stage.remove());
  return { uri, bytes: Uint8Array.from(atob(uri.slice(uri.indexOf(',') + 1)), (letter) => letter.charCodeAt(0)) };
}
