import { sum } from 'd3-array';

import { holdsText, takesAmounts } from '@/lib/kinds';
import { readAnswer } from '@/lib/kinds/yesno';
import { readNumberWith, type DecimalMark } from '@/lib/numbers/read';
import { MAX_NAME_LENGTH } from '@/lib/text/names';
import { readTimes } from '@/lib/time/read-time';

import {
  DURATION,
  FRACTION,
  HEX_COLOR,
  IN_PARTS,
  isBetterSpelling,
  isBlank,
  looseKey,
  readScore,
  splitNumber,
  type WrittenNumber,
} from '../cells/cells';
import { MAX_OPTIONS } from '../limits';
import type { FileRow, Item, Series, SeriesSet, WrittenUnit } from '../types';

/** How many cells can be read in only one way, and the first cell that is ambiguous. */
export interface Evidence<Way extends string> {
  votes: Record<Way, number>;
  ambiguous?: string;
}

/** What a tracker's cells like "25:30" and "1:05:00" have in common. */
export interface Clocks {
  example: string;
  twoParts: number;
  threeParts: number;
  /** Those of three parts that end in ":00". */
  wholeMinutes: number;
  /** The range of their first parts. `least` is of those with three parts. */
  least: number;
  most: number;
}

/** What one tracker's cells look like. */
export interface Profile {
  series: Series;
  sets: Map<string, SeriesSet>;
  cells: number;
  shapes: Record<'number' | 'yesno' | 'rating' | 'time' | 'color' | 'text', number>;
  zeros: number;
  ones: number;
  least: number;
  most: number;
  hasFractions: boolean;
  stars: number;
  /** The first of its plain numbers. */
  numbers: { digits: string; date: string }[];
  /** The best spelling of each different text, until there are too many for a choice. */
  texts: Map<string, string>;
  longestText: number;
  /** By spelling. `beside` marks a unit that is written in the value's own cell. */
  units: Map<string, WrittenUnit & { beside: boolean; uses: number }>;
  clocks?: Clocks;
  marks: Evidence<DecimalMark>;
  /** Of its cells at the same moment as the one before, how many repeat that one and how many differ. */
  repeats: number;
  changes: number;
  last?: { row: FileRow; value: string };
}

const MOST_UNITS = 50;
const NUMBERS_KEPT = 300;
const HALF_OF_DAY = /^\d[\d:.\s]*[ap]\.?\s?m\.?$/i;
/** What a spreadsheet or a program leaves where it failed to work a number out. */
const FAILED_NUMBER = /^(?:#.+[!?]|#n\/[ad]|nan|-?inf(?:inity)?)$/i;

export const newProfile = (series: Series): Profile => ({
  series,
  sets: new Map(),
  cells: 0,
  shapes: { number: 0, yesno: 0, rating: 0, time: 0, color: 0, text: 0 },
  zeros: 0,
  ones: 0,
  least: Infinity,
  most: -Infinity,
  hasFractions: false,
  stars: 0,
  numbers: [],
  texts: new Map(),
  longestText: 0,
  units: new Map(),
  marks: { votes: { '.': 0, ',': 0 } },
  repeats: 0,
  changes: 0,
});

export const filledCells = ({ shapes }: Profile): number => sum(Object.values(shapes));

/** Numbers count extra, because a few words in a column of numbers are usually mistakes. */
export const holdsNumbers = (profile: Profile): boolean => profile.shapes.number * 3 >= filledCells(profile);

function noteUnit({ units }: Profile, unit: string, unitId: string, beside: boolean): void {
  const known = units.get(unitId || unit);
  if (known) known.uses++;
  else if (units.size < MOST_UNITS) units.set(unitId || unit, { unit, unitId, beside, uses: 1 });
}

function noteNumber(profile: Profile, { digits, negative }: WrittenNumber, date: string): void {
  // Only small sizes matter, to recognise ratings, so a number with two marks can count as huge.
  const plain = (negative ? -1 : 1) * Number(digits.replace(',', '.'));
  if (plain === 0) profile.zeros++;
  if (plain === 1) profile.ones++;
  profile.least = Math.min(profile.least, plain || 0);
  profile.most = Math.max(profile.most, Number.isNaN(plain) || /[.,]\d{3}$/.test(digits) ? Infinity : plain);
  if (profile.numbers.length < NUMBERS_KEPT) profile.numbers.push({ digits, date });
  if (/^\d+$/.test(digits)) return;

  const { marks } = profile;
  profile.hasFractions ||= !/[.,](?:0+|\d{3})$|^[^.,]*$/.test(digits);
  if (/\.\d\d?$/.test(digits)) return void marks.votes['.']++;
  const [point, comma] = [readNumberWith(digits, '.'), readNumberWith(digits, ',')];
  if (point === comma) return;
  if (point !== null && comma !== null) marks.ambiguous ??= digits;
  else marks.votes[point === null ? ',' : '.']++;
}

function noteClock(profile: Profile, [example, first, third]: RegExpExecArray): void {
  const clocks = (profile.clocks ??= {
    example,
    twoParts: 0,
    threeParts: 0,
    wholeMinutes: 0,
    least: Infinity,
    most: 0,
  });
  clocks.most = Math.max(clocks.most, Number(first));
  if (third === ':00') clocks.wholeMinutes++;
  if (third) clocks.least = Math.min(clocks.least, Number(first));
  if (third) clocks.threeParts++;
  else if (clocks.twoParts++ === 0) clocks.example = example;
}

function noteText(profile: Profile, cell: string): void {
  const { texts } = profile;
  profile.longestText = Math.max(profile.longestText, cell.length);
  if (texts.size > MAX_OPTIONS || cell.length > MAX_NAME_LENGTH) return;
  const key = looseKey(cell);
  const first = texts.get(key);
  if (first === undefined || (first !== cell && isBetterSpelling(cell, first))) texts.set(key, cell);
}

function shapeOf(profile: Profile, cell: string, date: string): keyof Profile['shapes'] {
  if (HALF_OF_DAY.test(cell) && readTimes(cell).length > 0) return 'time';
  const number = splitNumber(cell);
  if (number) noteNumber(profile, number, date);
  const unit = number?.unit ?? IN_PARTS.exec(cell)?.[1];
  if (unit) noteUnit(profile, unit, '', true);
  if (number) return 'number';

  const duration = DURATION.exec(cell);
  if (duration) noteClock(profile, duration);
  if (duration || unit || FRACTION.test(cell)) {
    profile.hasFractions = true;
    return 'number';
  }
  if (HEX_COLOR.test(cell)) return 'color';
  const rating = readScore(cell);
  if (rating) {
    profile.stars = Math.max(profile.stars, rating.outOf ?? rating.score);
    return 'rating';
  }
  noteText(profile, cell);
  return cell.length > MAX_NAME_LENGTH || readAnswer(cell) === null ? 'text' : 'yesno';
}

export function addToProfile(profile: Profile, { series, set, value, unit, unitId, isSkip }: Item, row: FileRow): void {
  if (isSkip) return;
  if (series !== profile.series && isBetterSpelling(series.name, profile.series.name)) profile.series = series;
  if (set) profile.sets.set(set.id, set);
  profile.cells++;
  const { last } = profile;
  if (last?.row.date === row.date && last.row.time === row.time)
    profile[last.value === value ? 'repeats' : 'changes']++;
  profile.last = { row, value };

  if (unit || unitId) noteUnit(profile, unit, unitId, false);
  const { kind = 'number' } = series;
  if (holdsText({ kind }) || !value) return;
  if (!takesAmounts({ kind })) noteText(profile, value);
  else if (!isBlank(value) && !FAILED_NUMBER.test(value)) profile.shapes[shapeOf(profile, value, row.date)]++;
}
