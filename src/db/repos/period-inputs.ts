import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog';
import { calculationOf } from '@/lib/formulas/calculation';
import { termsOf, type InputReading } from '@/lib/formulas/headline';
import type { DayRange } from '@/lib/time/days';

import { loadManySeries } from './series';

/** The value of each formula input over a range, or an empty list if the formula is broken. */
export async function loadPeriodInputs(reader: Reader, tracker: Tracker, range: DayRange): Promise<InputReading[]> {
  const { fault, operands } = calculationOf(reader.catalog, tracker);
  if (fault) return [];
  const terms = termsOf(reader.catalog, tracker);
  const series = await loadManySeries(
    reader,
    terms.map(({ formula }) => ({ ...tracker, formula })),
    [range],
    (part) => operands.find((operand) => operand.tracker === part.tracker && operand.use === part.use)?.together,
  );
  return terms.map(({ input }, index) => ({ ...input, value: series[index][0].value, moment: null }));
}
