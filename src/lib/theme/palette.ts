import { BLACK, GRAPHIC_CONTRAST, mix, readable, TEXT_CONTRAST, WHITE } from './contrast';
import type { Look } from './looks';
import { neutralsOf, texturedPage, washOf, type Neutrals } from './neutrals';

/** The colours that one hue gives, each readable where it is used. */
export interface Accent {
  /** For marks and icons on any surface or on `wash`. */
  graphic: string;
  /** For text on any surface or on `wash`. */
  text: string;
  /** A pastel background. */
  wash: string;
  /** A background for white text. `fillDeep` is the darker end of its gradient. */
  fill: string;
  fillDeep: string;
}

export interface Theme extends Neutrals {
  dark: boolean;
  look: Look;
  tint: Accent;
  good: Accent;
  warning: Accent;
  danger: Accent;
  /** The accent of a tracker's own colour. */
  accent(color: string): Accent;
}

function accentOn(look: Look, neutrals: Neutrals, dark: boolean, color: string): Accent {
  const wash = washOf(color, neutrals.card, dark);
  const grounds = [wash, neutrals.inset, texturedPage(look, neutrals.page, dark), neutrals.card];
  const fill = readable(color, BLACK, [WHITE], TEXT_CONTRAST);
  return {
    graphic: readable(color, dark ? WHITE : BLACK, grounds, dark ? TEXT_CONTRAST : GRAPHIC_CONTRAST),
    // The extra contrast keeps the text readable under the hover overlay.
    text: readable(color, dark ? WHITE : BLACK, grounds, TEXT_CONTRAST * 1.16),
    wash,
    fill,
    fillDeep: mix(fill, BLACK, 0.18),
  };
}

export function buildTheme(look: Look, dark: boolean): Theme {
  const neutrals = neutralsOf(look, dark);
  const accents = new Map<string, Accent>();
  const accent = (color: string): Accent => {
    const found = accents.get(color) ?? accentOn(look, neutrals, dark, color);
    accents.set(color, found);
    return found;
  };
  return {
    ...neutrals,
    dark,
    look,
    accent,
    tint: accent(look.tint),
    good: accent('#16a34a'),
    warning: accent('#d97706'),
    danger: accent('#dc2626'),
  };
}
