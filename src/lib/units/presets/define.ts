import type { Unit, UnitCategory, UnitNames } from '@/lib/units/types';

/** Names are "singular|plural", or the singular alone where the plural adds an s. Aliases are joined by commas. */
export type PresetRow = [
  id: string,
  symbol: string | null,
  english: string,
  spanish: string,
  /** In the category's base unit, or null for a unit that converts to no other. */
  size: number | null,
  aliases?: string,
  more?: Partial<Unit>,
];

function namesFrom(written: string): UnitNames {
  const [singular, plural = `${singular}s`] = written.split('|');
  return { singular, plural };
}

export function presets(category: UnitCategory, rows: PresetRow[]): Unit[] {
  return rows.map(([id, symbol, english, spanish, size, aliases, more]) => ({
    id,
    custom: false,
    category,
    names: { en: namesFrom(english), es: namesFrom(spanish) },
    symbol,
    symbolBefore: false,
    aliases: aliases ? aliases.split(',') : [],
    variant: null,
    regions: [],
    dimension: size === null ? id : category,
    scale: size ?? 1,
    offset: 0,
    ...more,
  }));
}
