import { setsOwnTime } from '@/lib/kinds';
import type { UnitChoice } from '@/lib/units/custom';

import { isSheet, type ClockUnitId, type ImportContext } from '../types';
import type { NamedSeries } from './guess';
import type { Clocks } from './profile';

/** How a tracker's cells of two parts, like "25:30", are read. */
export interface ClockReading {
  unitId: ClockUnitId;
  /** Its cells like "25:30:00" were typed as "25:30" and meant minutes. */
  isPadded: boolean;
  /** The header or the user said so. */
  isStated: boolean;
}

/** By the unit that the name suggests: from this first part on, a cell is more likely minutes and seconds. */
const FEWEST_MINUTES: Record<string, number | undefined> = { h: Infinity, min: 5, s: 0 };
const AFTERNOON = 13;
const DAWN = 5;

/** Spreadsheets take "48:00" for hours and add seconds to it. In a CSV file they do so only from 24 hours on. */
const mayBePadded = ({ twoParts, threeParts, wholeMinutes, least }: Clocks): boolean =>
  threeParts > 0 && wholeMinutes === threeParts && least >= (twoParts > 0 ? 24 : 1);

interface Known {
  /** The unit that the file or the user gave the column. */
  unit?: UnitChoice | null;
  /** Whether the tracker is yet to be made, and could be a time of day. */
  isOpen: boolean;
}

/** Settles whether "22:30" is hours, minutes or a time of day: by the header if it says, and otherwise by asking. */
export function askClock(
  named: NamedSeries,
  { unit, isOpen }: Known,
  context: ImportContext,
): ClockReading | 'time' | undefined {
  const { t, format, questions } = context;
  const { clocks, series } = named.profile;
  if (!clocks || (series.kind && !isSheet(format))) return undefined;
  const couldBeTimes = isOpen && clocks.most < 24;
  if (couldBeTimes && setsOwnTime(named.metrics[0]) && !unit) return 'time';

  const isPadded = isSheet(format) && mayBePadded(clocks);
  const usual = named.amounts
    .map((metric) => FEWEST_MINUTES[metric.unit.unitId ?? ''])
    .find((one) => one !== undefined);
  const soundsShort =
    clocks.most >= (usual ?? AFTERNOON) || (clocks.twoParts > 0 && clocks.threeParts > 0 && !isPadded);
  const byUnit = unit ? (unit.unitId !== 'h' && (clocks.twoParts > 0 || soundsShort) ? 'min' : 'h') : undefined;
  const stated = series.clock ?? byUnit;

  const ways: (ClockUnitId | 'time')[] = [stated ?? 'h'];
  if (!stated && (clocks.twoParts > 0 || (isPadded && soundsShort))) ways.push('min');
  const isUnknown = usual === undefined && isSheet(format);
  if (couldBeTimes && isUnknown && !unit && stated !== 'min' && clocks.most >= (stated ? AFTERNOON : DAWN))
    ways.push('time');
  const likely =
    ways.includes('time') && clocks.most >= AFTERNOON ? 'time' : clocks.twoParts > 0 && soundsShort ? 'min' : 'h';

  const id = `clock ${named.id}`;
  const [first, second] = clocks.example.split(':').map((part) => parseInt(part, 10));
  const answers = ways.map((value) => ({
    value,
    label: t(`importing.ask.clock.${value}`),
    detail: value === 'time' ? undefined : t(`importing.ask.clock.${value}Detail`, { first, second }),
  }));
  const text = t('importing.ask.clock.text', { name: named.line.name, text: clocks.example });
  const way = ways.length === 1 ? ways[0] : questions.ask({ id, text, answers, assumed: stated ?? likely });
  if (way === 'time') return way;
  return {
    unitId: way,
    isPadded: isPadded && way === 'min',
    isStated: series.clock !== undefined || questions.answers[id] === way,
  };
}
