import { Resvg } from '@resvg/resvg-js';
import { expect, test } from 'vitest';

import { bar, dot, roundedBox } from '@/lib/charts/shapes';

import { croppedTo, outline, polylinesOf } from './outline';
import { svgOf } from './svg';

const SIZE = { width: 100, height: 100 };
const pixelsOf = (d) =>
  new Resvg(svgOf({ ...SIZE, shapes: [{ d, fill: '#000' }], captions: [] }, SIZE), {
    font: { loadSystemFonts: false },
  }).render().pixels;

test.each([
  dot({ x: 50, y: 50 }, 40) + dot({ x: 100, y: 0 }, 9),
  roundedBox({ x: 5, y: 10, width: 80, height: 60 }, 20),
  bar(30, 16, 50, 5, 6) + bar(70, 16, 50, 95, 6),
  'M-50-50l40-10 300 0 10 90-200 20 200 200-100 30-300-10 120-160zM200 200l10 0 0 10',
])('a cropped outline covers the same pixels as %s', (path) => {
  const flat = pixelsOf(outline(polylinesOf(path).map((line) => croppedTo(100, 100, line))));
  expect(pixelsOf(path).filter((shade, index) => Math.abs(shade - flat[index]) > 100)).toHaveLength(0);
});

test('cropping drops what lies outside', () => {
  const [coast, island] = polylinesOf('M50,50L200,0L210,10L220,20L200,90L50,60M300,0L310,0L310,10');
  expect(outline([coast, island].map((line) => croppedTo(100, 100, line)))).toBe('M50,50 200,0 200,90 50,60');
});
