import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { Resvg } from '@resvg/resvg-js';

import ICON_COLORS from '@/assets/icon-variants.json';
import { mix } from '@/lib/theme/contrast';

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

draw('assets/icons/adaptive.png', { size: 1024, scale: 0.68 });
draw('assets/icons/splash.png', { size: 640 });
draw('assets/icons/mark.png', { size: 256 });

for (const [variant, tint] of Object.entries(ICON_COLORS)) {
  draw(`assets/icons/${variant}.png`, { size: 1024, tint });
  draw(`public/icons/${variant}/favicon.png`, { size: 64, tint, rounded: true, scale: 1.1 });
  draw(`public/icons/${variant}/192.png`, { size: 192, tint, rounded: true });
  draw(`public/icons/${variant}/512.png`, { size: 512, tint, rounded: true });
  draw(`public/icons/${variant}/maskable.png`, { size: 512, tint, scale: 0.85 });
}
