import { colord, extend } from 'colord';
import names from 'colord/plugins/names';

import { COLOR_NAMES, NAMED_COLORS } from '@/constants/colors';
import { fold } from '@/lib/text/names';
import type { Translate } from '@/lib/text/problem';

extend([names]);

/** A swatch's name, a hex code, or any other way that CSS writes a colour, as "#rrggbb". */
export function readColor(typed: string, t: Translate): string | null {
  const text = fold(typed).trim();
  const swatch = COLOR_NAMES.find((name) => name === text || fold(t(`common.colors.${name}`)) === text);
  if (swatch) return NAMED_COLORS[swatch];
  const color = colord(/^[0-9a-f]{6}$/.test(text) ? `#${text}` : text.replace(/(?<=[a-z]) (?=[a-z])/g, ''));
  return color.isValid() && color.alpha() === 1 ? color.toHex() : null;
}
