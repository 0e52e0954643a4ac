export const LAYERS = ['land', 'lakes', 'rivers', 'regions', 'borders'] as const;
export type Layer = (typeof LAYERS)[number];

/** The tiles that are bundled. Each level is `extent` units a side, and is drawn enlarged from zoom `from` on. */
export const TILE_LEVELS = [
  { level: 5, from: 6, extent: 8192 },
  { level: 2, from: 3, extent: 4096 },
  { level: 0, from: -Infinity, extent: 2048 },
] as const;

export const tileKey = (level: number, column: number, row: number): string => `${level}/${column}/${row}`;

/** What `scripts/map-data.ts` writes. */
export interface Atlas {
  /** By `tileKey`, an SVG path for each layer that the tile has. Open sea has no tile. */
  tiles: Record<string, Partial<Record<Layer, string>> | undefined>;
  /** Most populous first, a line each: name, longitude and latitude between tabs. */
  cities: string;
}
