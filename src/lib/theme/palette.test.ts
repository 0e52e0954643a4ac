import { colord } from 'colord';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { mix } from './contrast';
import { DEFAULT_LOOK, ICON_VARIANTS, PRESETS, TEXTURES } from './looks';
import { PICTURE_OPACITY, TEXTURE_OPACITY } from './neutrals';
import { buildTheme } from './palette';

// WCAG's formula, apart from the library that the palette uses.
function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}
const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));
const weakest = (inks, grounds) => Math.min(...inks.flatMap((ink) => grounds.map((ground) => contrast(ink, ground))));

const channel = fc
  .oneof(fc.constantFrom(0, 255), fc.integer({ min: 0, max: 255 }))
  .map((value) => value.toString(16).padStart(2, '0'));
const color = fc.tuple(channel, channel, channel).map((channels) => `#${channels.join('')}`);
const anyLook = fc.record({
  tint: color,
  backdrop: color,
  texture: fc.constantFrom(null, 'dots'),
  mediaHash: fc.constantFrom(null, 'a'),
});

test('text meets WCAG AA for any tint, backdrop, texture, picture and tracker colour, light and dark', () => {
  fc.assert(
    fc.property(
      fc.oneof(anyLook, fc.constantFrom(...Object.values(PRESETS))),
      color,
      fc.boolean(),
      (look, trackerColor, dark) => {
        const theme = buildTheme({ ...DEFAULT_LOOK, ...look }, dark);
        const underPicture = ['#000000', '#ffffff'].map((pixel) => mix(theme.page, pixel, PICTURE_OPACITY));
        const textured = look.mediaHash
          ? underPicture
          : look.texture
            ? [mix(theme.page, theme.text, TEXTURE_OPACITY)]
            : [];
        const grounds = [theme.page, theme.card, theme.inset, theme.bar, ...textured];

        expect(
          weakest([theme.text, theme.supporting, theme.faint], [...grounds, theme.tint.wash]),
        ).toBeGreaterThanOrEqual(4.5);
        expect(contrast(theme.fieldLine, theme.card)).toBeGreaterThanOrEqual(3);
        for (const accent of [theme.tint, theme.good, theme.warning, theme.danger, theme.accent(trackerColor)]) {
          expect(weakest([accent.text], [...grounds, accent.wash])).toBeGreaterThanOrEqual(4.5);
          expect(weakest([accent.graphic], [...grounds, accent.wash])).toBeGreaterThanOrEqual(3);
          expect(weakest(['#ffffff'], [accent.fill, accent.fillDeep])).toBeGreaterThanOrEqual(4.5);
        }
      },
    ),
    { seed: 8, numRuns: 1500 },
  );
});

test('there are 8 presets, 6 textures and 6 icons', () => {
  expect([Object.keys(PRESETS).length, TEXTURES.length, ICON_VARIANTS.length]).toEqual([8, 6, 6]);
});

test('the hover shade and the scrim stay see-through on any backdrop', () => {
  for (const dark of [false, true]) {
    const { hover, scrim } = buildTheme(PRESETS.ember, dark);
    expect(colord(hover).alpha()).toBeLessThan(0.1);
    expect(colord(scrim).alpha()).toBeLessThan(0.7);
  }
});
