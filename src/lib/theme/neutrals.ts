import { colord } from 'colord';

import { BLACK, GRAPHIC_CONTRAST, mix, readable, TEXT_CONTRAST, WHITE } from './contrast';
import { DEFAULT_LOOK, type Look } from './looks';

export interface Neutrals {
  page: string;
  card: string;
  inset: string;
  bar: string;
  line: string;
  strongLine: string;
  /** The edge of a field, which needs a contrast of 3. */
  fieldLine: string;
  text: string;
  supporting: string;
  faint: string;
  scrim: string;
  /** Laid over anything under the pointer. */
  hover: string;
}

const LIGHT: Neutrals = {
  page: '#f5f7fb',
  card: WHITE,
  inset: '#eef2f7',
  bar: WHITE,
  line: '#e2e8f0',
  strongLine: '#cbd5e1',
  fieldLine: '#8290a5',
  text: '#0f172a',
  supporting: '#475569',
  faint: '#56657b',
  scrim: 'rgba(15, 23, 42, 0.45)',
  hover: 'rgba(15, 23, 42, 0.045)',
};

const DARK: Neutrals = {
  page: '#0b1120',
  card: '#151c2c',
  inset: '#1e2740',
  bar: '#111827',
  line: '#26304a',
  strongLine: '#334155',
  fieldLine: '#64748b',
  text: '#f1f5f9',
  supporting: '#cbd5e1',
  faint: '#9eacc0',
  scrim: 'rgba(0, 0, 0, 0.6)',
  hover: 'rgba(255, 255, 255, 0.05)',
};

/** How strongly a built-in texture, and the user's own picture, show through the page. */
export const TEXTURE_OPACITY = 0.07;
export const PICTURE_OPACITY = 0.16;

/** Gives a colour the backdrop's hue. Its lightness is kept, so that text stays readable with any backdrop. */
function toned(color: string, backdrop: string, dark: boolean): string {
  const [own, { h, s }] = [colord(color).toHsl(), colord(backdrop).toHsl()];
  return colord({ ...own, h, s: Math.min(own.s, dark ? s * 0.4 : s) }).toHex();
}

function surfacesOf({ backdrop }: Look, dark: boolean): Neutrals {
  const base = dark ? DARK : LIGHT;
  if (backdrop === DEFAULT_LOOK.backdrop) return base;
  const all = Object.fromEntries(Object.entries(base).map(([role, color]) => [role, toned(color, backdrop, dark)]));
  const { h, s, l } = colord(backdrop).toHsl();
  // Use the backdrop itself as the page colour if it is dark or light enough for the mode.
  const page = dark ? (l <= 10 ? backdrop : all.page) : colord({ h, s, l: Math.max(l, 93) }).toHex();
  return { ...base, ...all, page, inset: dark ? all.inset : mix(page, all.strongLine, 0.2) };
}

/** The page colour with the worst text contrast that its texture or picture can produce. */
export function texturedPage(look: Look, page: string, dark: boolean): string {
  return mix(page, dark ? WHITE : BLACK, look.mediaHash ? PICTURE_OPACITY : look.texture ? TEXTURE_OPACITY : 0);
}

export const washOf = (color: string, card: string, dark: boolean): string => mix(card, color, dark ? 0.18 : 0.14);

export function neutralsOf(look: Look, dark: boolean): Neutrals {
  const surfaces = surfacesOf(look, dark);
  const { page, card, inset, bar } = surfaces;
  const grounds = [page, card, inset, bar, texturedPage(look, page, dark), washOf(look.tint, card, dark)];
  const toward = dark ? WHITE : BLACK;
  const legible = (color: string): string => readable(color, toward, grounds, TEXT_CONTRAST);
  return {
    ...surfaces,
    text: legible(surfaces.text),
    supporting: legible(surfaces.supporting),
    faint: legible(surfaces.faint),
    fieldLine: readable(surfaces.fieldLine, toward, [card], GRAPHIC_CONTRAST),
  };
}
