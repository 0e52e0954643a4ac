import type { Pair } from '@/lib/catalog';
import type { FormatContext } from '@/lib/text/format-context';

import type { Typed } from './answers';
import { readPair } from './pair-text';

const SEPARATOR_TYPED = { over: /^(\d{2,}) ?\/$/, times: /^([\d.,]+ ?(?:kg|lbs?)?) ?[x×]$/i };

/**
 * Shares out what is typed in a pair's first field: "128/82" fills both, and "128/" moves on to the second. Undefined
 * for anything else.
 */
export function typedAcross(
  pair: Pair,
  { input, unitId }: Typed,
  format: FormatContext,
): Record<string, Typed> | undefined {
  const read = readPair(pair, input, format);
  const [first, second] = read?.count === 1 ? read.texts : (SEPARATOR_TYPED[pair.notation].exec(input)?.slice(1) ?? []);
  if (first === undefined) return undefined;
  return {
    [pair.first.id]: { input: first.trim(), unitId },
    ...(second !== undefined && { [pair.second.id]: { input: second, unitId: pair.second.unitId } }),
  };
}
