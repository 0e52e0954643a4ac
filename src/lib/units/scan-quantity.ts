import { converted } from '@/lib/catalog/values';
import { withoutNoise } from '@/lib/numbers/precision';
import { NUMBER_PATTERN, readNumber } from '@/lib/numbers/read';
import type { Locale } from '@/lib/text/locale';
import { Problem } from '@/lib/text/problem';

import { findUnit } from './spellings';
import type { Unit, UnitTable } from './types';

export interface AmountContext {
  units: UnitTable;
  locale: Locale;
  /** The unit of the field that is being typed in. */
  unit: Unit | null;
}

/** With no unit, it is a bare number. */
export interface Quantity {
  value: number;
  unit?: Unit;
}

interface Scanned extends Quantity {
  rest: string;
}

const NUMBER = new RegExp(`^${NUMBER_PATTERN}[.,]?`);
const FRACTION = /^(?:(\d+) )?(\d+)\/([1-9]\d*)(?![\d.,])/;
const CLOCK = /^(\d+):([0-5]\d)(?::([0-5]\d))?([.,]\d+)?(?![\d:])/;
const LETTER = /\p{L}/u;
/** What the bare number means in "7h15" or "5'11". */
const NEXT_SMALLER: Record<string, string | undefined> = { h: 'min', min: 's', m: 'cm', ft: 'in', st: 'lb', lb: 'oz' };

export function valueIn({ value, unit }: Quantity, to: Unit | null, { units, locale }: AmountContext): number {
  if (!unit) return value;
  const conversion = units.conversion(unit.id, to?.id ?? null);
  if (conversion) return converted(value, conversion);
  const from = unit.names[locale.language].plural;
  throw to
    ? new Problem('amounts.wontConvert', { from, to: to.names[locale.language].plural })
    : new Problem('amounts.takesNoUnit', { from });
}

/** The longest spelling of a unit that `text` starts with. */
function scanUnit(text: string, { units, locale, unit: toward }: AmountContext): { unit: Unit; rest: string } | null {
  for (let end = text.length; end > 0; end--) {
    const [last, next = ''] = [text[end - 1], text[end]];
    const cutsAWord = (LETTER.test(last) && LETTER.test(next)) || /\d\d/.test(last + next);
    const unit =
      cutsAWord || last === ' ' ? null : findUnit(text.slice(0, end), { units, region: locale.region, toward });
    if (unit)
      return {
        unit,
        rest: text
          .slice(end)
          .replace(/^\.(?!\d)/, '')
          .trimStart(),
      };
  }
  return null;
}

function scanNumber(text: string, locale: Locale, allowFraction: boolean): Scanned | null {
  const fraction = allowFraction ? FRACTION.exec(text) : null;
  const written = fraction?.[0] ?? NUMBER.exec(text)?.[0];
  if (written === undefined) return null;
  const value = fraction
    ? Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3])
    : readNumber(written, locale)?.value;
  if (value === undefined) throw new Problem('amounts.notANumber', { text: written });
  return { value, rest: text.slice(written.length).trimStart() };
}

/** "7:15" is hours and minutes, unless the unit is minutes or seconds. */
function scanClock(text: string, context: AmountContext): Scanned | null {
  const [written, first, second, third, fraction = ''] = CLOCK.exec(text) ?? [];
  if (written === undefined) return null;
  const rest = text.slice(written.length).trimStart();
  const named = scanUnit(rest, context);
  const suffix = named?.unit.dimension === 'time' ? named : null;
  const short = third === undefined && ['min', 's'].includes((suffix?.unit ?? context.unit)?.id ?? '');
  const last = Number((third ?? second) + fraction.replace(',', '.'));
  const value = Number(first) + (third === undefined ? last : Number(second) + last / 60) / 60;
  return { value, unit: context.units.get(short ? 'min' : 'h') ?? undefined, rest: suffix?.rest ?? rest };
}

/** Adds the smaller parts of "5 ft 11 in" or "7h15". */
function withSmallerParts(larger: Required<Scanned>, context: AmountContext): Scanned {
  const number = scanNumber(larger.rest.replace(/^(?:and|y|,) /, ''), context.locale, true);
  if (!number) return larger;
  const named = scanUnit(number.rest, { ...context, unit: larger.unit });
  const unit = named?.unit ?? context.units.get(NEXT_SMALLER[larger.unit.id] ?? null);
  if (!unit || unit.dimension !== larger.unit.dimension || unit.scale >= larger.unit.scale || unit.offset !== 0)
    return larger;

  const smaller = withSmallerParts({ value: number.value, unit, rest: named?.rest ?? number.rest }, context);
  // Sum in the smaller unit to keep whole numbers exact, unless the field uses the larger one.
  const sumUnit = larger.unit === context.unit ? larger.unit : (smaller.unit ?? unit);
  return {
    value: valueIn(larger, sumUnit, context) + valueIn(smaller, sumUnit, context),
    unit: sumUnit,
    rest: smaller.rest,
  };
}

/** Reads one number with its unit from the start of text that `spellingKey` has folded. */
export function scanQuantity(text: string, context: AmountContext, allowFraction: boolean): Scanned | null {
  const clock = scanClock(text, context);
  if (clock) return clock;
  const number = scanNumber(text, context.locale, allowFraction);
  if (number) {
    const named = scanUnit(number.rest, context);
    // "10k" is ten thousand, except where it can be kilometres or kelvins.
    if (/^k(?!\p{L})/u.test(number.rest) && named?.unit.dimension !== context.unit?.dimension) {
      const rest = number.rest.slice(1).trimStart();
      return { rest, ...scanUnit(rest, context), value: withoutNoise(number.value * 1000) };
    }
    return named ? withSmallerParts({ ...named, value: number.value }, context) : number;
  }
  const symbol = scanUnit(text, context);
  const following = symbol && scanNumber(symbol.rest, context.locale, false);
  return following && { ...following, unit: symbol.unit };
}
