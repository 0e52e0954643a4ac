import { dequal } from 'dequal';

import ICON_COLORS from '@/assets/icon-variants.json';
import type { Catalog } from '@/lib/catalog';
import type { Fields } from '@/lib/records';

/** All that a theme decides. */
export type Look = Omit<Fields<'theme'>, 'name'>;

export const TEXTURES = ['dots', 'grid', 'linen', 'waves', 'crosses', 'notches'] as const;
export type Texture = (typeof TEXTURES)[number];

export const MODES = ['system', 'light', 'dark'] as const;

export { ICON_COLORS };
export type IconVariant = keyof typeof ICON_COLORS;
export const ICON_VARIANTS = Object.keys(ICON_COLORS) as IconVariant[];

/** A later release may name an icon that this one lacks. */
export const iconOf = (look: Look): IconVariant => ICON_VARIANTS.find((name) => name === look.iconVariant) ?? 'classic';

function preset(
  tint: string,
  backdrop: string,
  texture: Texture | null,
  iconVariant: IconVariant,
  mode: Look['mode'] = 'system',
): Look {
  return { tint, backdrop, texture, mediaHash: null, mode, iconVariant };
}

export const BACKDROPS = {
  slate: '#f5f7fb',
  stone: '#f4f4f4',
  sand: '#f8f3e7',
  peach: '#fdf1e9',
  rose: '#fcf0f5',
  lilac: '#f4f0fc',
  mist: '#eaf6f8',
  sage: '#eef5ed',
} as const;

export const PRESETS = {
  notchbook: preset('#2563eb', BACKDROPS.slate, null, 'classic'),
  fileIndex: preset('#b45309', BACKDROPS.sand, 'grid', 'graphite'),
  meadow: preset('#16a34a', BACKDROPS.sage, 'crosses', 'forest'),
  lagoon: preset('#0d9488', BACKDROPS.mist, 'waves', 'classic'),
  blossom: preset('#db2777', BACKDROPS.rose, 'dots', 'blossom'),
  graphite: preset('#64748b', BACKDROPS.stone, 'linen', 'graphite'),
  ember: preset('#ea580c', BACKDROPS.peach, 'notches', 'sunset', 'dark'),
  midnight: preset('#7c3aed', BACKDROPS.lilac, 'dots', 'plum', 'dark'),
};

export const DEFAULT_LOOK = PRESETS.notchbook;

/** The theme in use is a record like any preset, so that it syncs and backs up with its picture. */
export const CURRENT_THEME_ID = 'current';

export function lookOf({ tint, backdrop, texture, mediaHash, mode, iconVariant }: Look): Look {
  return { tint, backdrop, texture, mediaHash, mode, iconVariant };
}

/** The look that choosing a preset leads to. One that isn't made for light or dark keeps the appearance in use. */
export function withPreset(look: Look, preset: Look): Look {
  return { ...lookOf(preset), mode: preset.mode === 'system' ? look.mode : preset.mode };
}

export const usesPreset = (look: Look, preset: Look): boolean => dequal(withPreset(look, preset), lookOf(look));

export function currentLook({ records }: Catalog): Look {
  const current = records.theme.get(CURRENT_THEME_ID);
  return current?.deletedAt === null ? current : DEFAULT_LOOK;
}
