import { COLOR_NAMES, NAMED_COLORS } from '@/constants/colors';
import type { Translate } from '@/lib/text/problem';

import { DEFAULTS } from './defaults';
import type { Kind } from './types';

export function colorName(t: Translate, hex: string): string {
  const name = COLOR_NAMES.find((known) => NAMED_COLORS[known] === hex);
  return name ? t(`common.colors.${name}`) : hex.toUpperCase();
}

export const color: Kind = {
  ...DEFAULTS,
  styles: ['swatch'],
  icon: 'color-palette',

  field: 'color',
  check: (value) => (/^#[0-9a-f]{6}$/.test(value.color ?? '') ? undefined : { key: 'entries.problem.colorMissing' }),

  read(text, { parsers, t }) {
    const hex = parsers.readColor(text, t);
    return hex ? { color: hex } : { key: 'entries.problem.colorUnknown' };
  },
  badCell: 'importing.row.notAColor',

  measure: 'count',
  figures: () => ['entries', 'mostOften', 'latest'],
  bestChart: 'heatmap',
  picks: { name: colorName, color: (_, hex) => hex },
};
