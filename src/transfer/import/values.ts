import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { parseContextOf } from '@/lib/capture/draft';
import { valueForKind } from '@/lib/entries/rules';
import { hasSetting, kindOf } from '@/lib/kinds';
import { withoutNoise } from '@/lib/numbers/precision';
import type { DecimalMark } from '@/lib/numbers/read';
import { cleanName, MAX_NAME_LENGTH, nameKey, nameProblem } from '@/lib/text/names';
import type { Message, Translate } from '@/lib/text/problem';
import type { UnitChoice } from '@/lib/units/custom';

import { amountReader } from './amounts';
import { faultIn, looseKey } from './cells';
import { NO_UNIT, type ImportContext } from './guess';
import { MAX_OPTIONS } from './limits';
import type { Target } from './targets';
import type { Item } from './types';

/** A number with its unit, or the text of an option, a colour or a note. */
interface Value {
  value: number | string;
  unit: UnitChoice;
}

/** A cell as its tracker takes it. */
export interface Reading extends Value {
  target: Target;
  /** Stands for the file's tracker and this value in an import key. */
  fingerprint: string;
}

/** For all of a file's trackers together. */
const READINGS_KEPT = 30_000;

const digest = (text: string): string => bytesToHex(sha256(utf8ToBytes(text)).subarray(0, 5));
const plain = (value: number | string): Value => ({ value, unit: NO_UNIT });

/** Gives each option one label, which is the tracker's own where it has the option already. */
function labelReader({ tracker }: Target, { format }: ImportContext): (item: Item) => Value | Message {
  const keyOf = format === 'notchbook' ? nameKey : looseKey;
  const labels = new Map(tracker.options.map(({ label }) => [keyOf(label), label]));
  return ({ value }) => {
    const key = keyOf(value);
    if (!labels.has(key)) {
      if (nameProblem(value, [])) return faultIn('importing.row.longOption', value);
      if (labels.size >= MAX_OPTIONS) return { key: 'importing.row.tooManyOptions', params: { max: MAX_OPTIONS } };
      labels.set(key, cleanName(value));
    }
    return plain(labels.get(key)!);
  };
}

function readerForKind(
  target: Target,
  mark: DecimalMark,
  context: ImportContext,
  t: Translate,
): (item: Item) => Value | Message {
  const { tracker } = target;
  // A file can bring units and options that the tracker doesn't have yet.
  if (hasSetting(tracker, 'unit')) return amountReader(target, mark, context);
  if (hasSetting(tracker, 'options')) return labelReader(target, context);

  const { read, check, field, badCell } = kindOf(tracker);
  const parsing = parseContextOf(tracker, { t, locale: context.locale, units: context.catalog.units });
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
  const name = digest(target.profile.series.id);
  const known = new Map<string, Reading | Message>();

  const readAnew = (item: Item): Reading | Message => {
    const result: Value | Message = item.value ? read(item) : { key: 'importing.row.noValue' };
    if ('key' in result) return result;
    const { value, unit } = result;
    const fingerprint = `${name}:${typeof value === 'number' ? withoutNoise(value) : digest(looseKey(value))}`;
    return { target, value, unit, fingerprint };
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
  t: Translate,
): Map<string, ValueReader> {
  return new Map(
    targets.map((target) => [
      target.profile.series.id,
      valueReader(target, readerForKind(target, mark, context, t), READINGS_KEPT / targets.length),
    ]),
  );
}
