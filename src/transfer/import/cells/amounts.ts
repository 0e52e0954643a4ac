import { MAX_MAGNITUDE } from '@/lib/numbers/precision';
import type { DecimalMark } from '@/lib/numbers/read';
import { Problem, type Message } from '@/lib/text/problem';
import { unitsWith, type UnitChoice } from '@/lib/units/custom';
import { scanQuantity, type AmountContext } from '@/lib/units/scan-quantity';
import { spellingKey } from '@/lib/units/spellings';

import { unitOfTarget, type Target } from '../trackers/targets';
import { isPace, unitSpelt } from '../trackers/units';
import type { ImportContext, Item } from '../types';
import { DURATION, faultIn, FRACTION, LONGEST_NUMBER, splitNumber } from './cells';
import { numberIn } from './conventions';

interface Amount {
  value: number;
  unit: UnitChoice;
  /** The cell names no unit, so it has its column's. */
  bare: boolean;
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
  const locale = { ...context.locale, decimalMark: mark, groupMark: mark === '.' ? ',' : '.' };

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

  const checked = (value: number, unit: UnitChoice | Message, isBare: boolean): Amount | Message => {
    if ('key' in unit) return unit;
    return Math.abs(value) <= MAX_MAGNITUDE ? { value, unit, bare: isBare } : { key: 'entries.problem.tooLarge' };
  };

  return (item) => {
    const { clock } = target;
    const ofRow = unitFor(item.unit, item.unitId);
    const isRowBare = !item.unit && !item.unitId;
    const written = splitNumber(item.value);
    const size = written && numberIn(written.digits, mark);
    if (written && size !== null && written.unit !== 'k') {
      const unit = written.unit ? unitFor(written.unit, '', true) : ofRow;
      return checked(written.negative ? 0 - size : size, unit, isRowBare && !written.unit);
    }

    const cell = clock?.isPadded ? item.value.replace(/^(\d+:\d\d):00$/, '$1') : item.value;
    const duration = DURATION.exec(cell);
    const hasTwoParts = duration !== null && !duration[2];
    const unitId = hasTwoParts && clock && isRowBare ? clock.unitId : 'key' in ofRow ? own.unitId : ofRow.unitId;
    const scanned = scanCell(cell, { units, locale, unit: units.get(unitId) });
    if (!scanned) return faultIn('importing.row.notANumber', item.value);
    // In "min/km", 5:06 is 5.1 of that unit and no duration.
    if (!scanned.unitId || (hasTwoParts && isPace(own, catalog))) return checked(scanned.value, ofRow, isRowBare);
    if (duration && isPace(own, catalog)) return checked(scanned.value * 60, ofRow, isRowBare);
    return checked(scanned.value, fitted({ unitId: scanned.unitId }), isRowBare && hasTwoParts);
  };
}
