import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';

extend([a11y]);

const TEXT_CONTRAST = 4.55;
const GRAPHIC_CONTRAST = 3.05;
const WHITE = '#ffffff';
const BLACK = '#000000';

/** The colours that one hue gives, each readable where it is used. */
export interface Accent {
  /** For marks and icons on any surface or on `wash`. */
  graphic: string;
  /** For text on any surface or on `wash`. */
  text: string;
  /** A pastel ground. */
  wash: string;
  /** A ground for white text, and the darker end of its gradient. */
  fill: string;
  fillDeep: string;
}

interface Neutrals {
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

export interface Theme extends Neutrals {
  dark: boolean;
  tint: Accent;
  good: Accent;
  warning: Accent;
  danger: Accent;
  /** The accent of a tracker's own colour. */
  accent(color: string): Accent;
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

/** `from` moved toward `to` by a share between 0 and 1. */
export function mix(from: string, to: string, share: number): string {
  const [a, b] = [colord(from).toRgb(), colord(to).toRgb()];
  const channel = (name: 'r' | 'g' | 'b'): number => a[name] + (b[name] - a[name]) * share;
  return colord({ r: channel('r'), g: channel('g'), b: channel('b') }).toHex();
}

/** The colour nearest to `color`, on the way to `toward`, that stands out enough on every ground. */
function readable(color: string, toward: string, grounds: string[], contrast: number): string {
  for (let share = 0; share < 1; share += 0.04) {
    const candidate = colord(mix(color, toward, share));
    if (grounds.every((ground) => candidate.contrast(ground) >= contrast)) return candidate.toHex();
  }
  return toward;
}

function accentOn(neutrals: Neutrals, dark: boolean, color: string): Accent {
  const wash = mix(neutrals.card, color, dark ? 0.18 : 0.14);
  const grounds = [wash, neutrals.inset, neutrals.page, neutrals.card];
  const fill = readable(color, BLACK, [WHITE], TEXT_CONTRAST);
  return {
    graphic: readable(color, dark ? WHITE : BLACK, grounds, dark ? TEXT_CONTRAST : GRAPHIC_CONTRAST),
    // With room for the hover shade.
    text: readable(color, dark ? WHITE : BLACK, grounds, TEXT_CONTRAST * 1.16),
    wash,
    fill,
    fillDeep: mix(fill, BLACK, 0.18),
  };
}

export function buildTheme(tint: string, dark: boolean): Theme {
  const neutrals = dark ? DARK : LIGHT;
  const accents = new Map<string, Accent>();
  const accent = (color: string): Accent => {
    const found = accents.get(color) ?? accentOn(neutrals, dark, color);
    accents.set(color, found);
    return found;
  };
  return {
    ...neutrals,
    dark,
    accent,
    tint: accent(tint),
    good: accent('#16a34a'),
    warning: accent('#d97706'),
    danger: accent('#dc2626'),
  };
}
