import type { Catalog } from '@/lib/catalog';
import { DAY, type Moment } from '@/lib/time/days';

import { calculationOf, resultNumber, type Calculation, type Operand, type Result } from './calculation';
import { unitReadBy, type Calculated } from './references';
import { storeTokens } from './stored';
import { countsDays, inputsIn, treeOf, type Input, type Use } from './tree';

/** An operand's latest entry: its time, and its amount in the tracker's unit. */
export interface LastEntry extends Moment {
  amount: number | null;
}

/** Completed spans of 24 hours. */
export const daysSince = (at: number, now: number): number => Math.max(0, Math.floor((now - at) / DAY));

/** An operand's value at an instant. */
export function valueAt(instant: number, use: Use, last: LastEntry | null): number | null {
  if (!last) return null;
  return countsDays(use) ? daysSince(last.at, instant) : last.amount;
}

export interface InputReading extends Pick<Input, 'reference' | 'use'> {
  value: number | null;
  unitId: string | null;
  moment: Moment | null;
}

/** A formula worked out from each input's latest value. */
export interface Headline {
  result: Result;
  /** The newest of the entries behind it. */
  moment: Moment | null;
  inputs: InputReading[];
  /** The instant at which a count of days next goes up. */
  expiresAt: number;
}

const formulaOf = ({ reference, use }: Input): string => {
  const named = storeTokens([{ type: 'reference', reference }]);
  return use === 'value' ? named : `${use} ( ${named} )`;
};

/** One input wrapped as its own formula, so that it has a value even if the whole formula has none. */
interface Term {
  input: Omit<InputReading, 'value' | 'moment'>;
  formula: string;
  own: Calculation;
}

export function termsOf(catalog: Catalog, tracker: Calculated): Term[] {
  const distinct = new Map(inputsIn(treeOf(tracker.formula)).map((input) => [formulaOf(input), input]));
  return [...distinct].map(([formula, { reference, use }]) => {
    const named = catalog.trackerById.get(reference.trackerId);
    const unitId = countsDays(use) ? 'day' : named ? unitReadBy(catalog, reference, named) : null;
    return { input: { reference, use, unitId }, formula, own: calculationOf(catalog, { id: '', name: '', formula }) };
  });
}

export function headlineOf(
  catalog: Catalog,
  tracker: Calculated,
  lastEntryOf: (operand: Operand) => LastEntry | null,
  now: number,
): Headline {
  const whole = calculationOf(catalog, tracker);
  // An input shows the entry that the formula used, which for a subtracted time need not be its latest.
  const asUsed = ({ tracker: input, use }: Operand): Operand | undefined =>
    whole.operands.find((used) => used.tracker === input && used.use === use);
  const lastOf = (operand: Operand): LastEntry | null =>
    lastEntryOf(whole.operands.includes(operand) ? operand : (asUsed(operand) ?? operand));
  const valueOf = (operand: Operand): number | null => valueAt(now, operand.use, lastOf(operand));
  const newest = ({ operands }: Calculation): Moment | null =>
    operands.flatMap((operand) => lastOf(operand) ?? []).sort((a, b) => b.at - a.at)[0] ?? null;
  const ticks = whole.operands.map((operand) => {
    const last = countsDays(operand.use) && lastOf(operand);
    return last ? last.at + ((valueOf(operand) ?? 0) + 1) * DAY : Infinity;
  });
  return {
    result: whole.run(valueOf),
    moment: newest(whole),
    inputs: termsOf(catalog, tracker).map(({ input, own }) => ({
      ...input,
      value: resultNumber(own.run(valueOf)),
      moment: newest(own),
    })),
    expiresAt: Math.min(...ticks),
  };
}
