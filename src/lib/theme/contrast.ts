import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';

extend([a11y]);

export const TEXT_CONTRAST = 4.55;
export const GRAPHIC_CONTRAST = 3.05;
export const WHITE = '#ffffff';
export const BLACK = '#000000';

/** `from` moved toward `to` by a share between 0 and 1. */
export function mix(from: string, to: string, share: number): string {
  const [a, b] = [colord(from).toRgb(), colord(to).toRgb()];
  const channel = (name: 'r' | 'g' | 'b'): number => a[name] + (b[name] - a[name]) * share;
  return colord({ r: channel('r'), g: channel('g'), b: channel('b') }).toHex();
}

/** Mixes `color` with `toward` just enough to reach `contrast` against every background. */
export function readable(color: string, toward: string, grounds: string[], contrast: number): string {
  for (let share = 0; share < 1; share += 0.04) {
    const candidate = colord(mix(color, toward, share));
    if (grounds.every((ground) => candidate.contrast(ground) >= contrast)) return candidate.toHex();
  }
  return toward;
}
