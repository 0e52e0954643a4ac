import { clamp } from '@/lib/numbers/clamp';
import { isCountable, withoutCancellation } from '@/lib/numbers/precision';
import type { Entry } from '@/lib/records';
import type { Amount } from '@/lib/records/fields';
import { followedBy } from '@/lib/units/table';
import type { Conversion } from '@/lib/units/types';

import { meaningOf, type Written } from './relabels';
import type { Catalog, Option, Tracker } from './types';

/** The unit that a stored value means, after any "Keep the numbers" changes since it was written. */
export const meantUnitId = (catalog: Catalog, written: Written): string | null => meaningOf(catalog, written).unitId;

/** An entry with the value and unit that it means. Its infinite `writtenAt` keeps relabels from applying twice. */
export function asMeant<Logged extends Written & Pick<Entry, 'value'>>(catalog: Catalog, entry: Logged): Logged {
  const { unitId, conversion } = meaningOf(catalog, entry);
  const value = entry.value === null ? null : converted(entry.value, conversion);
  return { ...entry, value, unitId, writtenAt: Infinity };
}

/** From a stored value to the tracker's unit, or null where its unit doesn't convert. */
export function conversionFor(catalog: Catalog, tracker: Tracker, written: Written): Conversion | null {
  const meaning = meaningOf(catalog, written);
  const toTracker = catalog.units.conversion(meaning.unitId, tracker.unitId);
  return toTracker && followedBy(meaning.conversion, toTracker);
}

export function converted(value: number, { scale, offset }: Conversion): number {
  return offset === 0 ? value * scale : withoutCancellation(value * scale + offset, Math.abs(offset));
}

/** An amount in another unit, or null where there is none or it doesn't convert. */
export function amountIn(catalog: Pick<Catalog, 'units'>, amount: Amount | null, unitId: string | null): number | null {
  if (!amount || !isCountable(amount.value)) return null;
  const conversion = catalog.units.conversion(amount.unitId, unitId);
  return conversion && converted(amount.value, conversion);
}

/** An entry's value in its tracker's unit, or null where it has none or it doesn't convert. */
export function entryValue(catalog: Catalog, tracker: Tracker, entry: Written & Pick<Entry, 'value'>): number | null {
  if (entry.value === null || !isCountable(entry.value)) return null;
  const conversion = conversionFor(catalog, tracker, entry);
  return conversion && converted(entry.value, conversion);
}

export function optionOf(tracker: Pick<Tracker, 'options'>, optionId: string | null): Option | undefined {
  return optionId === null ? undefined : tracker.options.find((option) => option.memberIds.includes(optionId));
}

export const offeredOptions = ({ options }: Pick<Tracker, 'options'>): Option[] =>
  options.filter(({ removed }) => !removed);

const DEFAULT_STARS = 5;
/** Sync can bring any number, and each star is drawn. */
const MOST_STARS_DRAWN = 100;

export const starsOf = (tracker: Pick<Tracker, 'max'>): number =>
  clamp(tracker.max?.value ?? DEFAULT_STARS, 1, MOST_STARS_DRAWN);

/** The trackers of these ids, in order and each once, with merges followed. Deleted and missing ones are left out. */
export function livingTrackers({ trackerById }: Catalog, ids: readonly string[]): Tracker[] {
  const named = new Set(ids.flatMap((id) => trackerById.get(id) ?? []));
  return [...named].filter(({ deletedAt }) => deletedAt === null);
}

/** Every id that these trackers' entries can name: their own, and those of the trackers merged into them. */
export const memberIdsOf = (trackers: readonly Tracker[]): string[] => trackers.flatMap(({ memberIds }) => memberIds);
