import { clamp } from '@/lib/numbers/clamp';

import { TILE_LEVELS, tileKey, type Atlas, type Layer } from './atlas';
import { corners, toScreen, worldSize, type Point, type Viewport } from './camera';

/** A tile's paths, to be drawn enlarged by `scale` with their origin at this point of the screen. */
interface PlacedTile extends Point {
  key: string;
  scale: number;
  paths: Partial<Record<Layer, string>>;
}

export function tilesInView(tiles: Atlas['tiles'], view: Viewport): PlacedTile[] {
  const { level, extent } = TILE_LEVELS.find(({ from }) => view.zoom >= from)!;
  const across = 2 ** level;
  const scale = worldSize(view.zoom) / across / extent;
  const [from, to] = corners(view);
  const placed: PlacedTile[] = [];
  for (let row = Math.floor(from.y * across); row < to.y * across; row++) {
    for (let column = Math.floor(from.x * across); column < to.x * across; column++) {
      const key = tileKey(level, column, row);
      const paths = tiles[key];
      if (paths) placed.push({ key, paths, scale, ...toScreen(view, { x: column / across, y: row / across }) });
    }
  }
  return placed;
}

const FADE_FROM_ZOOM = 11.5;
const FADE_STEPS = 1.5;

/** From 0 to 1. Coastlines are only accurate to about a kilometer, so they fade out at high zoom. */
export const tileFade = (zoom: number): number => clamp((zoom - FADE_FROM_ZOOM) / FADE_STEPS, 0, 1);

const SMALLEST_CELL = 48;

/** Lines fixed to the ground, so that movement shows where there is nothing else to see. */
export function gridPath(view: Viewport): string {
  const cell = SMALLEST_CELL * 2 ** (view.zoom % 1);
  const origin = toScreen(view, { x: 0, y: 0 });
  const lines: string[] = [];
  for (let x = origin.x % cell; x < view.width; x += cell) lines.push(`M${x.toFixed(1)} 0V${view.height}`);
  for (let y = origin.y % cell; y < view.height; y += cell) lines.push(`M0 ${y.toFixed(1)}H${view.width}`);
  return lines.join('');
}
