import type { Size } from '@/lib/charts/model';

import { CAPTION_SIZE, type Drawing } from './tree';

const escaped = (text: string): string => text.replace(/[<&]/g, (letter) => `&#${letter.charCodeAt(0)};`);

export function svgOf({ width, height, shapes, captions }: Drawing, size: Size, fontFamily = 'sans-serif'): string {
  const paths = shapes.map(
    ({ d, fill = 'none', stroke = 'none', strokeWidth = 1 }) =>
      `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`,
  );
  const texts = captions.map(
    ({ text, x, y, color }) => `<text x="${x}" y="${y + CAPTION_SIZE / 3}" fill="${color}">${escaped(text)}</text>`,
  );
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}" ` +
    `viewBox="0 0 ${width} ${height}" preserveAspectRatio="xMidYMid slice">` +
    `<g fill-rule="evenodd" stroke-linejoin="round" stroke-linecap="round">${paths.join('')}</g>` +
    `<g font-family="${fontFamily}" font-size="${CAPTION_SIZE}" font-weight="600" text-anchor="middle">` +
    `${texts.join('')}</g></svg>`
  );
}
