import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { Resvg } from '@resvg/resvg-js';

import { DEFAULT_TINT } from '@/constants/tokens';
import { mix } from '@/lib/theme/palette';

// Draws every icon, the splash and the favicon from assets/mark.svg.

interface Drawing {
  size: number;
  /** Behind the mark. With none, the mark is white on nothing. */
  tint?: string;
  rounded?: boolean;
  /** Below 1 it leaves room for a launcher's mask. */
  scale?: number;
}

const mark = readFileSync('assets/mark.svg', 'utf8');

function draw(path: string, { size, tint, rounded, scale = 1 }: Drawing): void {
  const ground =
    tint &&
    `<linearGradient id="g" x2="1" y2="1"><stop stop-color="${mix(tint, '#fff', 0.08)}"/><stop offset="1" stop-color="${mix(tint, '#000', 0.22)}"/></linearGradient>
     <rect width="100" height="100" rx="${rounded ? 23 : 0}" fill="url(#g)"/>`;
  const margin = 50 * (1 - scale);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${ground ?? ''}
    <g transform="translate(${margin} ${margin}) scale(${scale})">${mark}</g></svg>`;
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(
    path,
    new Resvg(svg, { fitTo: { mode: 'width', value: size }, font: { loadSystemFonts: false } }).render().asPng(),
  );
}

const tint = DEFAULT_TINT;
draw('assets/icons/icon.png', { size: 1024, tint });
draw('assets/icons/adaptive.png', { size: 1024, scale: 0.68 });
draw('assets/icons/splash.png', { size: 640 });
draw('assets/icons/mark.png', { size: 256 });
draw('public/icons/favicon.png', { size: 64, tint, rounded: true, scale: 1.1 });
draw('public/icons/192.png', { size: 192, tint, rounded: true });
draw('public/icons/512.png', { size: 512, tint, rounded: true });
draw('public/icons/maskable.png', { size: 512, tint, scale: 0.85 });
