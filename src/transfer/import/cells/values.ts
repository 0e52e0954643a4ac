import { parseContextOf } from '@/lib/capture/draft';
import { valueForKind } from '@/lib/entries/rules';
import { hasSetting, holdsText, kindOf } from '@/lib/kinds';
import { withoutNoise } from '@/lib/numbers/precision';
import type { DecimalMark } from '@/lib/numbers/read';
import { cleanName, MAX_NAME_LENGTH, nameKey, nameProblem } from '@/lib/text/names';
import type { Message } from '@/lib/text/problem';
import type { UnitChoice } from '@/lib/units/custom';

import { digest } from '../digest';
import { MAX_OPTIONS } from '../limits';
import type { Target } from '../trackers/targets';
import { NO_UNIT } from '../trackers/units';
import type { ImportContext, Item } from '../types';
import { amountReader } from './amounts';
import { faultIn, looseKey } from './cells';

/** A number with its unit, or the text of an option, a colour or a note. */
interface Value {
  value: number | string;
  unit: UnitChoice;
  /** The cell names no unit, so it has its column's. */
  bare?: boolean;
  /** What the cell says beyond its value, to be kept in the note. */
  remark?: string;
}

/** A cell as its tracker takes it. */
export interface Reading extends Value {
  target: Target;
  /** The value as the file spells it. */
  cell: string;
  /** Equal for equal values. Rows are matched to earlier entries by it. */
  token: string;
}

/** For all of a file's trackers together. */
const READINGS_KEPT = 30_000;

const plain = (value: number | string): Value => ({ value, unit: NO_UNIT });

/** Gives each option one label, which is the tracker's own where it has the option already. */
function labelReader({ tracker, profile }: Target, { format }: ImportContext): (item: Item) => Value | Message {
  const keyOf = format === 'notchbook' ? nameKey : looseKey;
  const labels = new Map(tracker.options.map(({ label }) => [keyOf(label), label]));
  return ({ value }) => {
    const key = keyOf(value);
    if (!labels.has(key)) {
      if (nameProblem(value, [])) return faultIn('importing.row.longOption', value);
      if (labels.size >= MAX_OPTIONS) return { key: 'importing.row.tooManyOptions', params: { max: MAX_OPTIONS } };
      labels.set(key, cleanName((format !== 'notchbook' && profile.texts.get(key)) || value));
    }
    return plain(labels.get(key)!);
  };
}

/** A word of the user's own is kept in the note, since its stars don't tell which word it was. */
function levelReader({ profile }: Target, levels: ReadonlyMap<string, number>): (item: Item) => Value | Message {
  return ({ value }) => {
    const stars = levels.get(looseKey(value));
    if (!stars) return faultIn('importing.row.notANumber', value);
    return { ...plain(stars), remark: profile.series.levels?.has(looseKey(value)) ? undefined : value };
  };
}

function readerForKind(target: Target, mark: DecimalMark, context: ImportContext): (item: Item) => Value | Message {
  const { tracker, levels } = target;
  if (levels) return levelReader(target, levels);
  // A file can bring units and options that the tracker doesn't have yet.
  if (hasSetting(tracker, 'unit')) return amountReader(target, mark, context);
  if (hasSetting(tracker, 'options')) return labelReader(target, context);

  const { read, check, field, badCell } = kindOf(tracker);
  const parsing = parseContextOf(tracker, { t: context.t, locale: context.locale, units: context.catalog.units });
  return ({ value: cell }) => {
    const parsed = read(cell, parsing, tracker);
    if ('key' in parsed) return badCell ? faultIn(badCell, cell) : parsed;
    const value = valueForKind(tracker, parsed);
    // A whole number may only be out of range, which is judged later, since it binds new entries alone.
    return (!Number.isInteger(value.value) && check(value, tracker, context)) || plain(value[field]!);
  };
}

type ValueReader = (item: Item) => Reading | Message;

function valueReader(target: Target, read: (item: Item) => Value | Message, mostKept: number): ValueReader {
  const isText = holdsText(target.tracker);
  const known = new Map<string, Reading | Message>();

  const readAnew = (item: Item): Reading | Message => {
    const result: Value | Message = item.value ? read(item) : { key: 'importing.row.noValue' };
    if ('key' in result) return result;
    const { value } = result;
    const token = typeof value === 'number' ? String(withoutNoise(value)) : isText ? value : digest(looseKey(value));
    return { ...result, target, cell: item.value, token };
  };
  return (item) => {
    const cell = item.unit || item.unitId ? `${item.unitId || item.unit}\n${item.value}` : item.value;
    let reading = known.get(cell);
    if (!reading) {
      reading = readAnew(item);
      if (known.size < mostKept && cell.length <= MAX_NAME_LENGTH) known.set(cell, reading);
    }
    return reading;
  };
}

/** By the id of each of the file's trackers. */
export function valueReaders(
  targets: readonly Target[],
  mark: DecimalMark,
  context: ImportContext,
): Map<string, ValueReader> {
  return new Map(
    targets.map((target) => [
      target.profile.series.id,
      valueReader(target, readerForKind(target, mark, context), READINGS_KEPT / targets.length),
    ]),
  );
}
