import { mix } from '@/lib/theme/contrast';
import type { Theme } from '@/lib/theme/palette';

export interface MapColors {
  land: string;
  water: string;
  border: string;
  grid: string;
  label: string;
}

const LIGHT = { land: '#f4f6f9', water: '#cfe2f5', border: '#aab6c8' };
const DARK = { land: '#222c45', water: '#0e1729', border: '#55658a' };

/** With `fade` at 1, water and borders have the colour of land and only the grid shows. */
export function mapColors(theme: Theme, fade: number): MapColors {
  const { land, water, border } = theme.dark ? DARK : LIGHT;
  return {
    land,
    water: mix(water, land, fade),
    border: mix(border, land, fade),
    grid: mix(land, border, fade * 0.3),
    label: theme.faint,
  };
}
