import type { Amount } from '@/lib/records/fields';
import type { Language } from '@/lib/text/locale';

export const UNIT_CATEGORIES = [
  'custom',
  'count',
  'time',
  'length',
  'mass',
  'volume',
  'money',
  'temperature',
  'energy',
  'health',
  'percent',
  'speed',
  'pressure',
  'area',
  'data',
  'other',
] as const;
export type UnitCategory = (typeof UNIT_CATEGORIES)[number];

export interface UnitNames {
  singular: string;
  plural: string;
}

export interface Unit {
  id: string;
  custom: boolean;
  category: UnitCategory;
  names: Record<Language, UnitNames>;
  /** Written with a number in place of the name. */
  symbol: string | null;
  symbolBefore: boolean;
  /** Other ways that people write it, in either language. */
  aliases: string[];
  /** Tells apart units of the same name. */
  variant: 'us' | 'uk' | 'metric' | null;
  /** The regions in which a spelling shared by several units means this one. */
  regions: string[];
  /** A custom unit's size in another, as the user gave it. */
  size?: Amount | null;
  /** Units convert exactly when their dimensions are equal. */
  dimension: string;
  /** `value * scale + offset` is the amount in the dimension's base unit. */
  scale: number;
  offset: number;
}

/** `value * scale + offset` turns one unit into another. */
export interface Conversion {
  scale: number;
  offset: number;
}

/** The presets together with one user's custom units. */
export interface UnitTable {
  /** Those that can be chosen: custom units first, without deleted and replaced ones. */
  offered: readonly Unit[];
  /** Finds deleted and replaced units too, since entries may name them. */
  get(id: string | null): Unit | null;
  /** Null where the two don't convert. Equal ids always do, two nulls included. */
  conversion(fromId: string | null, toId: string | null): Conversion | null;
}
