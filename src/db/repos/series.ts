import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog';
import { calculationOf, operandsOf, resultNumber, type Operand } from '@/lib/formulas/calculation';
import { hasFormula } from '@/lib/kinds';
import { intoBuckets, noTotals, type Bucket } from '@/lib/stats/totals';
import type { DayRange } from '@/lib/time/days';

import { loadTotals } from './day-totals';
import { loadCarried } from './formulas';
import { loadStartTimes } from './times';

/** A tracker's aggregate in each range. The ranges are in order of time and don't overlap. */
export async function loadSeries(reader: Reader, tracker: Tracker, ranges: readonly DayRange[]): Promise<Bucket[]> {
  const [series] = await loadManySeries(reader, [tracker], ranges);
  return series;
}

/** One series for each tracker, in the same order. A formula is worked out from its inputs' aggregates in each range. */
export async function loadManySeries(
  reader: Reader,
  trackers: readonly Tracker[],
  ranges: readonly DayRange[],
): Promise<Bucket[][]> {
  if (ranges.length === 0) return trackers.map(() => []);
  const { catalog } = reader;
  const operands = trackers.flatMap((tracker) => operandsOf(catalog, tracker));
  const totalled = [...new Set(operands.flatMap(({ tracker, use }) => (use === 'value' ? tracker : [])))];
  const days = await loadTotals(reader, totalled, ranges);
  const bucketsOf = (tracker: Tracker): Bucket[] => intoBuckets(tracker, days.get(tracker.id) ?? [], ranges);

  const valuesOf = async ({ tracker, use, before }: Operand): Promise<(number | null)[]> => {
    if (before) return loadStartTimes(reader, tracker, before, bucketsOf(before));
    return use === 'value'
      ? bucketsOf(tracker).map(({ value }) => value)
      : loadCarried(reader, { tracker, use }, ranges);
  };

  const resultsOf = async (tracker: Tracker): Promise<Bucket[]> => {
    const calculation = calculationOf(catalog, tracker);
    const values = new Map<Operand, (number | null)[]>();
    for (const operand of calculation.operands) values.set(operand, await valuesOf(operand));
    return ranges.map(({ from, to }, index) => {
      const result = calculation.run((operand) => values.get(operand)![index]);
      return { from, to, totals: noTotals(), value: resultNumber(result) };
    });
  };

  const series: Bucket[][] = [];
  for (const tracker of trackers) series.push(hasFormula(tracker) ? await resultsOf(tracker) : bucketsOf(tracker));
  return series;
}
