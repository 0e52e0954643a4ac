import { greatest, sum } from 'd3-array';

import { amountIn } from '@/lib/catalog/values';
import { kindOf } from '@/lib/kinds';
import { withoutNoise } from '@/lib/numbers/precision';
import type { LineContext, Understood } from '@/lib/phrases/tracker-line';
import type { Amount } from '@/lib/records/fields';
import { fold, MAX_NAME_LENGTH } from '@/lib/text/names';
import { OPTIONS } from '@/lib/trackers/rules';
import { inventedUnit, unitProblems, type UnitChoice } from '@/lib/units/custom';
import { findUnit } from '@/lib/units/spellings';
import type { Unit } from '@/lib/units/types';

import type { Profile } from './survey';
import type { Format, ImportKind, Item } from './types';

export interface ImportContext extends LineContext {
  format: Format;
}

export const NO_UNIT: UnitChoice = { unitId: null };

/** Texts this short are options even where few of them repeat. */
const SHORT_LABEL = 16;
/** A column with fewer zeros and ones than this could be a count, so it is not taken for yes/no. */
const FEWEST_FLAGS = 7;

export function guessKind(profile: Profile, understood: Understood): ImportKind {
  const { series, shapes, zeros, ones, texts, longestText, units } = profile;
  if (series.kind) return series.kind;
  const filled = sum(Object.values(shapes));
  const most = (count: number): boolean => count * 2 >= filled;
  const said = understood.kind && kindOf(understood.kind);
  const isFlag = zeros + ones === filled && units.size === 0 && !understood.unit;
  if (isFlag && (said?.measure === 'yes' || (zeros > 0 && ones > 0 && filled >= FEWEST_FLAGS))) return 'yesno';
  // A third answer that keeps coming up, like "maybe", makes it a choice.
  if (shapes.yesno > 0 && shapes.yesno + zeros + ones >= 0.75 * filled) return 'yesno';
  if (shapes.rating > 0 && most(shapes.rating)) return 'rating';
  if (shapes.time > 0 && most(shapes.time)) return 'time';
  // Numbers count extra, because a few words in a column of numbers are usually mistakes.
  if (shapes.number * 3 >= filled) return said?.scaleTop ? 'rating' : 'number';
  if (most(shapes.color)) return 'color';
  const repeats = texts.size * 2 <= filled && longestText <= MAX_NAME_LENGTH;
  const areWords = longestText <= SHORT_LABEL && ![...texts].some((text) => /^\d/.test(text));
  return texts.size >= OPTIONS.fewest && texts.size <= OPTIONS.most && (repeats || areWords) ? 'choice' : 'note';
}

/** Our export writes "30 g scoops" for the id of a custom unit that has a size. */
function sizeIn(unitId: string): Amount | null {
  const [value, measure] = unitId.split(' ');
  return measure && Number.isFinite(Number(value)) ? { value: Number(value), unitId: measure } : null;
}

/** The unit that a file names, which may be one to make. Null where no unit could have that name. */
export function unitSpelt(
  { unit, unitId }: Pick<Item, 'unit' | 'unitId'>,
  { catalog, locale, format }: ImportContext,
  toward?: Unit | null,
): UnitChoice | null {
  if (catalog.units.get(unitId)) return { unitId };
  const known = findUnit(unit, { units: catalog.units, region: locale.region, toward });
  const size = sizeIn(unitId);
  const isThatSize = !size || withoutNoise(amountIn(catalog, size, known?.id ?? null) ?? 0) === 1;
  // Our own export gives the id of every preset, so a unit without one is the user's, even if it is called "cups".
  if (known && isThatSize && (known.custom || format !== 'notchbook')) return { unitId: known.id };
  const invented = inventedUnit(unit, locale.language, size);
  if (format === 'notchbook') invented.newUnit.plural = unit;
  return Object.values(unitProblems(catalog, invented.newUnit)).some(Boolean) ? null : invented;
}

/** The unit that a tracker's cells name most. A stray word beside one number doesn't count, nor the "k" of "10k". */
export function commonestUnit({ units, cells }: Profile, context: ImportContext): UnitChoice | null {
  const commonest = greatest(units.values(), ({ uses }) => uses);
  if (!commonest || (commonest.beside && commonest.unit === 'k')) return null;
  const choice = unitSpelt(commonest, context);
  return choice?.newUnit && commonest.beside && commonest.uses * 2 <= cells ? null : choice;
}

/** A column called "Miles" is in miles. A singular names a subject: "Peso" is a weight, not money. */
export function unitInName(name: string, { catalog, locale, format }: ImportContext): UnitChoice | null {
  if (name.length < 2 || format === 'notchbook') return null;
  const unit = findUnit(name, { units: catalog.units, region: locale.region });
  return unit && (/s$/i.test(name) || fold(name) === fold(unit.symbol ?? '')) ? { unitId: unit.id } : null;
}
