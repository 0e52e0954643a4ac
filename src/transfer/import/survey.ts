import { takesAmounts } from '@/lib/kinds';
import { readAnswer } from '@/lib/kinds/yesno';
import { readNumberWith, type DecimalMark } from '@/lib/numbers/read';
import { Problem } from '@/lib/text/problem';
import { readTimes } from '@/lib/time/read-time';
import { OPTIONS } from '@/lib/trackers/rules';
import type { Progress } from '@/transfer/progress';

import { DURATION, FRACTION, HEX_COLOR, IN_PARTS, isBlank, looseKey, readScore, splitNumber } from './cells';
import { readDate, type DayOrder } from './dates';
import { MAX_ENTRIES, MAX_TRACKERS } from './limits';
import { pacer } from './pace';
import { addToTrend, type Trend } from './trend';
import type { Column, ImportFile, Item, Series } from './types';

/** How many cells can be read in only one way, and the first cell that is ambiguous. */
export interface Evidence<Way extends string> {
  votes: Record<Way, number>;
  ambiguous?: string;
}

/** What one tracker's cells look like. */
export interface Profile {
  series: Series;
  cells: number;
  shapes: Record<'number' | 'yesno' | 'rating' | 'time' | 'color' | 'text', number>;
  zeros: number;
  ones: number;
  stars: number;
  /** The different texts, until there are too many for a choice. */
  texts: Set<string>;
  longestText: number;
  /** By spelling. `beside` marks a unit that is written in the value's own cell. */
  units: Map<string, { unit: string; unitId: string; beside: boolean; uses: number }>;
  /** The unit that suits its durations, if it has any. */
  clockUnitId?: 'h' | 'min';
  marks: Evidence<DecimalMark>;
  trend: Trend;
}

export interface Survey {
  profiles: Profile[];
  dayOrder: Evidence<DayOrder>;
}

const MOST_UNITS = 50;
const HALF_OF_DAY = /^\d[\d:.\s]*[ap]\.?\s?m\.?$/i;

const newProfile = (series: Series): Profile => ({
  series,
  cells: 0,
  shapes: { number: 0, yesno: 0, rating: 0, time: 0, color: 0, text: 0 },
  zeros: 0,
  ones: 0,
  stars: 0,
  texts: new Set(),
  longestText: 0,
  units: new Map(),
  marks: { votes: { '.': 0, ',': 0 } },
  trend: { steps: 0, ups: 0, downs: 0 },
});

function noteUnit({ units }: Profile, unit: string, unitId: string, beside: boolean): void {
  const known = units.get(unitId || unit);
  if (known) known.uses++;
  else if (units.size < MOST_UNITS) units.set(unitId || unit, { unit, unitId, beside, uses: 1 });
}

function noteDigits(profile: Profile, digits: string): void {
  const plain = Number(digits.replace(',', '.'));
  if (plain === 0) profile.zeros++;
  if (plain === 1) profile.ones++;
  const { marks } = profile;
  if (/^\d+$/.test(digits)) return;
  if (/\.\d\d?$/.test(digits)) return void marks.votes['.']++;
  const [point, comma] = [readNumberWith(digits, '.'), readNumberWith(digits, ',')];
  if (point === comma) return;
  if (point !== null && comma !== null) marks.ambiguous ??= digits;
  else marks.votes[point === null ? ',' : '.']++;
}

function shapeOf(profile: Profile, cell: string, date: string): keyof Profile['shapes'] {
  if (HALF_OF_DAY.test(cell) && readTimes(cell).length > 0) return 'time';
  const number = splitNumber(cell);
  if (number) noteDigits(profile, number.digits);
  if (number) addToTrend(profile.trend, number.digits, date);
  const unit = number?.unit ?? IN_PARTS.exec(cell)?.[1];
  if (unit) noteUnit(profile, unit, '', true);
  if (unit !== undefined || FRACTION.test(cell)) return 'number';

  const duration = DURATION.exec(cell);
  if (duration) {
    profile.clockUnitId = duration[1] ? 'min' : (profile.clockUnitId ?? 'h');
    return 'number';
  }
  if (HEX_COLOR.test(cell)) return 'color';
  const rating = readScore(cell);
  if (rating) {
    profile.stars = Math.max(profile.stars, rating.outOf ?? rating.score);
    return 'rating';
  }
  if (profile.texts.size <= OPTIONS.most && !profile.texts.has(cell)) profile.texts.add(looseKey(cell));
  profile.longestText = Math.max(profile.longestText, cell.length);
  return readAnswer(cell) === null ? 'text' : 'yesno';
}

/** What a spreadsheet or a program leaves where it failed to work a number out. */
const FAILED_NUMBER = /^(?:#.+[!?]|#n\/[ad]|nan|-?inf(?:inity)?)$/i;

function noteItem(profile: Profile, { series, value, date, unit, unitId }: Item): void {
  // Of several spellings of a name, the last is kept.
  profile.series = series;
  profile.cells++;
  if (unit || unitId) noteUnit(profile, unit, unitId, false);
  const mayBeNumber = !series.kind || takesAmounts({ kind: series.kind });
  if (mayBeNumber && !isBlank(value) && !FAILED_NUMBER.test(value)) profile.shapes[shapeOf(profile, value, date)]++;
}

function noteDate(evidence: Evidence<DayOrder>, cell: string): void {
  const date = /^\d{4}/.test(cell) ? null : readDate(cell);
  if (!date || date.dmy === date.mdy) return;
  if (date.dmy !== null && date.mdy !== null) evidence.ambiguous ??= cell;
  else evidence.votes[date.dmy === null ? 'mdy' : 'dmy']++;
}

/** Reads the whole file to detect kinds, units, and how numbers and dates are written. */
export async function surveyFile(
  importFile: ImportFile,
  columns: readonly Column[],
  progress: Progress,
): Promise<Survey> {
  const pace = pacer(progress);
  const profiles = new Map<string, Profile>();
  const dayOrder: Evidence<DayOrder> = { votes: { dmy: 0, mdy: 0 } };
  let [count, lastDate] = [0, ''];
  for (const { items, share } of importFile.read(columns)) {
    for (const item of items) {
      if ('reason' in item) continue;
      let profile = profiles.get(item.series.id);
      if (!profile) profiles.set(item.series.id, (profile = newProfile(item.series)));
      noteItem(profile, item);
      if (item.date !== lastDate) noteDate(dayOrder, (lastDate = item.date));
    }
    count += items.length;
    if (count > MAX_ENTRIES) throw new Problem('importing.problem.tooManyRows', { max: MAX_ENTRIES });
    if (profiles.size > MAX_TRACKERS) throw new Problem('importing.problem.tooManyTrackers', { max: MAX_TRACKERS });
    await pace(share);
  }
  const inColumnOrder = [...profiles.values()].sort((a, b) => (a.series.place ?? 0) - (b.series.place ?? 0));
  return { profiles: inColumnOrder, dayOrder };
}
