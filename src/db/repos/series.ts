import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog';
import { pairLedBy, withPartner } from '@/lib/checkins/pairs';
import { calculationOf, operandsOf, resultNumber, type Operand } from '@/lib/formulas/calculation';
import { hasFormula, measureOf } from '@/lib/kinds';
import { aggregateOf, intoBuckets, noTotals, type Bucket, type Totals } from '@/lib/stats/totals';
import type { DayRange } from '@/lib/time/days';

import { loadTotals } from './day-totals';
import { loadCarried } from './formulas';
import { loadJointTotals } from './occasions';
import { loadStartTimes } from './times';

/** A tracker's aggregate in each range. The ranges are in order of time and don't overlap. */
export async function loadSeries(reader: Reader, tracker: Tracker, ranges: readonly DayRange[]): Promise<Bucket[]> {
  const [series] = await loadManySeries(reader, [tracker], ranges);
  return series;
}

type Value = Pick<Bucket, 'value'> & Partial<Pick<Bucket, 'totals'>>;

/**
 * One series for each tracker, in the same order. A formula is worked out from its inputs' aggregates in each range.
 * `togetherWith` is for the parts of a formula, which must be read as the whole formula reads them.
 */
export async function loadManySeries(
  reader: Reader,
  trackers: readonly Tracker[],
  ranges: readonly DayRange[],
  togetherWith = (operand: Operand): Tracker[] | undefined => operand.together,
): Promise<Bucket[][]> {
  if (ranges.length === 0) return trackers.map(() => []);
  const { catalog } = reader;
  const operands = trackers.flatMap((tracker) => operandsOf(catalog, tracker));
  const totalled = [
    ...new Set(operands.flatMap(({ tracker, use }) => (use === 'value' ? withPartner(catalog, tracker) : []))),
  ];
  const days = await loadTotals(reader, totalled, ranges);
  const bucketsOf = (tracker: Tracker): Bucket[] => intoBuckets(tracker, days.get(tracker.id) ?? [], ranges);

  const withPartners = (tracker: Tracker): Bucket[] => {
    const pair = pairLedBy(catalog, tracker);
    if (!pair) return bucketsOf(tracker);
    const sharesAxis = pair.notation === 'over' && pair.first.unitId === pair.second.unitId;
    const partners = bucketsOf(pair.second);
    return bucketsOf(tracker).map((bucket, index) => ({ ...bucket, partner: { ...partners[index], sharesAxis } }));
  };

  const ownValues = async ({ tracker, use, before }: Operand): Promise<Value[]> => {
    if (use === 'value' && !before) return bucketsOf(tracker);
    const values = await (before
      ? loadStartTimes(reader, tracker, before, bucketsOf(before))
      : loadCarried(reader, { tracker, use }, ranges));
    return values.map((value) => ({ value }));
  };

  const resultsOf = async (tracker: Tracker): Promise<Bucket[]> => {
    const calculation = calculationOf(catalog, tracker);
    const isSum = measureOf(tracker) === 'sum';
    const joint = new Map<Tracker[], Totals[][]>();
    const values = new Map<Operand, Value[]>();
    for (const operand of calculation.operands) {
      const group = togetherWith(operand);
      if (group && !joint.has(group)) joint.set(group, await loadJointTotals(reader, group, ranges, isSum));
      const shared = group && joint.get(group)!.map((all) => all[group.indexOf(operand.tracker)]);
      values.set(
        operand,
        shared?.map((totals) => ({ totals, value: aggregateOf(operand.tracker, totals) })) ??
          (await ownValues(operand)),
      );
    }
    return ranges.map(({ from, to }, index) => {
      const result = calculation.run((operand) => values.get(operand)![index].value);
      const estimated = isSum && [...values.values()].some((own) => own[index].totals?.estimated);
      return { from, to, totals: { ...noTotals(), estimated }, value: resultNumber(result) };
    });
  };

  const series: Bucket[][] = [];
  for (const tracker of trackers) series.push(hasFormula(tracker) ? await resultsOf(tracker) : withPartners(tracker));
  return series;
}
