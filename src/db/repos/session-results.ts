import type { Tracker } from '@/lib/catalog';
import { calculationOf, inputsLoggedTogether, resultNumber } from '@/lib/formulas/calculation';
import { aggregateOf, type Totals } from '@/lib/stats/totals';
import type { DayRange } from '@/lib/time/days';

import type { Reader } from '../reader';
import { loadOccasions } from './occasions';

/** By formula id, then by session id. */
export type SessionResults = Map<string, Map<string | null, number | null>>;

/** What each formula came to in each check-in of these days that had all of its inputs. */
export async function loadSessionResults(
  reader: Reader,
  formulas: readonly Tracker[],
  days: DayRange,
): Promise<SessionResults> {
  const results: SessionResults = new Map();
  for (const formula of formulas) {
    const { run } = calculationOf(reader.catalog, formula);
    const inputs = inputsLoggedTogether(reader.catalog, formula) ?? [];
    const { complete } = await loadOccasions(reader, inputs, days);
    const resultOf = (totals: Totals[]): number | null =>
      resultNumber(run(({ tracker }) => aggregateOf(tracker, totals[inputs.indexOf(tracker)])));
    results.set(formula.id, new Map(complete.map(({ sessionId, totals }) => [sessionId, resultOf(totals)])));
  }
  return results;
}
