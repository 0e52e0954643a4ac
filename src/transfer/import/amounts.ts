import { MAX_MAGNITUDE } from '@/lib/numbers/precision';
import { readNumberWith, type DecimalMark } from '@/lib/numbers/read';
import { Problem, type Message } from '@/lib/text/problem';
import { unitsWith, type UnitChoice } from '@/lib/units/custom';
import { scanQuantity, type AmountContext } from '@/lib/units/scan-quantity';
import { spellingKey } from '@/lib/units/spellings';

import { faultIn, FRACTION, LONGEST_NUMBER, splitNumber } from './cells';
import { unitSpelt, type ImportContext } from './guess';
import { unitOfTarget, type Target } from './targets';
import type { Item } from './types';

interface Amount {
  value: number;
  unit: UnitChoice;
}

/** Durations, fractions and amounts in parts. Never arithmetic: "5-7" in a cell is not −2. */
function scanCell(cell: string, context: AmountContext): { value: number; unitId?: string } | null {
  if (cell.length > LONGEST_NUMBER) return null;
  const unsigned = cell.replace(/^[-−]/, '');
  try {
    const scanned = scanQuantity(spellingKey(unsigned), context, FRACTION.test(unsigned));
    if (scanned?.rest !== '') return null;
    return { value: unsigned === cell ? scanned.value : 0 - scanned.value, unitId: scanned.unit?.id };
  } catch (error) {
    if (error instanceof Problem) return null;
    throw error;
  }
}

/** Reads the cells of a number tracker. An amount keeps the unit that the file gives it. */
export function amountReader(
  target: Target,
  mark: DecimalMark,
  context: ImportContext,
): (item: Item) => Amount | Message {
  const { catalog, format } = context;
  const own = unitOfTarget(target);
  const units = unitsWith(catalog, own.newUnit);
  const toward = units.get(own.unitId);
  // In "min/km", 5:06 is 5.1 of that unit and no duration.
  const isPace = /^min ?\//i.test(toward?.names.en.plural ?? '');
  const otherMark = mark === '.' ? ',' : '.';
  const locale = { ...context.locale, decimalMark: mark, groupMark: otherMark };

  const fitted = (unit: UnitChoice): UnitChoice | Message => {
    if (unit.unitId === own.unitId && (!unit.newUnit || unit.newUnit === own.newUnit)) return own;
    // Our own export can hold entries whose unit doesn't convert. They come back as they were.
    if (format === 'notchbook' || (!unit.newUnit && units.conversion(unit.unitId, own.unitId))) return unit;
    if (!toward && target.profile.units.size <= 1) return own;
    const from = unit.newUnit?.plural ?? units.get(unit.unitId)?.names[locale.language].plural ?? '';
    return toward
      ? { key: 'amounts.wontConvert', params: { from, to: toward.names[locale.language].plural } }
      : { key: 'amounts.takesNoUnit', params: { from } };
  };
  const bare = fitted(format === 'notchbook' && target.profile.units.size > 0 ? { unitId: null } : target.bareUnit);

  const bySpelling = new Map<string, UnitChoice | Message>();
  const unitFor = (unit: string, unitId: string, beside = false): UnitChoice | Message => {
    if (!unit && !unitId) return bare;
    let known = bySpelling.get(unitId || unit);
    if (!known) {
      const spelt = unitSpelt({ unit, unitId }, context, toward);
      if (beside && (!spelt || spelt.newUnit)) return faultIn('amounts.unknownUnit', unit);
      bySpelling.set(unitId || unit, (known = spelt ? fitted(spelt) : bare));
    }
    return known;
  };

  const checked = (value: number, unit: UnitChoice | Message): Amount | Message => {
    if ('key' in unit) return unit;
    return Math.abs(value) <= MAX_MAGNITUDE ? { value, unit } : { key: 'entries.problem.tooLarge' };
  };

  return (item) => {
    const ofRow = unitFor(item.unit, item.unitId);
    const written = splitNumber(item.value);
    // A mark that can only be a decimal mark is one, whatever the rest of the file uses.
    const size = written && (readNumberWith(written.digits, mark) ?? readNumberWith(written.digits, otherMark));
    if (written && size !== null && written.unit !== 'k')
      return checked(written.negative ? 0 - size : size, written.unit ? unitFor(written.unit, '', true) : ofRow);

    const scanned = scanCell(item.value, { units, locale, unit: 'key' in ofRow ? toward : units.get(ofRow.unitId) });
    if (!scanned) return faultIn('importing.row.notANumber', item.value);
    return checked(
      scanned.value,
      scanned.unitId && !(isPace && /^\d+:\d\d$/.test(item.value)) ? fitted({ unitId: scanned.unitId }) : ofRow,
    );
  };
}
