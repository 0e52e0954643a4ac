import { withoutNoise } from '@/lib/numbers/precision';
import type { Conversion } from '@/lib/units/types';

import { storedTokens, storeTokens, type Reference, type Sign, type Token } from './stored';
import { countsDays, inputsIn, treeOf } from './tree';

const sign = (which: Sign): Token => ({ type: 'sign', sign: which });
const number = (value: number): Token => ({ type: 'number', value: withoutNoise(Math.abs(value)) });

/** The arithmetic of a conversion, with the shorter of its two factors: "÷ 1.609344" rather than "× 0.621371192237". */
function arithmeticOf({ scale, offset }: Conversion): Token[] {
  const divides = String(withoutNoise(1 / scale)).length < String(withoutNoise(scale)).length;
  const scaling = divides ? [sign('/'), number(1 / scale)] : [sign('*'), number(scale)];
  return [
    ...(withoutNoise(scale) === 1 ? [] : scaling),
    ...(offset === 0 ? [] : [sign(offset < 0 ? '-' : '+'), number(offset)]),
  ];
}

export interface Rescaling {
  reference: Reference;
  /** From what the new reference reads to what the old one read. */
  conversion: Conversion;
}

/** Replaces references, and writes out the conversions that keep the formula's results as they are. */
export function rescaleFormula(formula: string, rescale: (reference: Reference) => Rescaling | undefined): string {
  const tokens = storedTokens(formula);
  let changed = false;
  // From right to left, so that the places still to come don't move.
  for (const { reference, use, place } of inputsIn(treeOf(formula)).reverse()) {
    const rescaling = rescale(reference);
    if (!rescaling) continue;
    changed = true;
    tokens[place] = { type: 'reference', reference: rescaling.reference };
    const arithmetic = countsDays(use) ? [] : arithmeticOf(rescaling.conversion);
    if (arithmetic.length === 0) continue;
    // A function takes nothing but a tracker, so the arithmetic goes round the whole call.
    let start = place;
    while (use !== 'value' && tokens[start].type !== 'function') start--;
    tokens.splice(place + Math.max(1, place - start), 0, ...arithmetic, sign(')'));
    tokens.splice(start, 0, sign('('));
  }
  return changed ? storeTokens(tokens) : formula;
}
