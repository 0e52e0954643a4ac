import type { Transaction } from '@/db/transaction';
import type { Tracker } from '@/lib/catalog';
import { asMeant, optionOf } from '@/lib/catalog/values';
import { isUnconverted } from '@/lib/entries/facts';
import { valueProblem } from '@/lib/entries/rules';
import type { Entry } from '@/lib/records';
import { nameKey } from '@/lib/text/names';
import { Problem } from '@/lib/text/problem';
import { formatAmount } from '@/lib/units/format';

import { checkedEntry, livingTracker } from './entries';

type Placing = Pick<Entry, 'trackerId' | 'unitId' | 'optionId'>;

/** Checks an entry's value as if it were logged anew with this tracker, unit and option. */
function placed(tx: Transaction, { value, color, text }: Entry, placing: Placing): Partial<Entry> {
  const { writtenAt, kind } = checkedEntry(tx, { value, color, text, ...placing });
  return { ...placing, value, writtenAt, kind };
}

function matchingOption(source: Tracker, target: Tracker, entry: Entry): string | null {
  const label = optionOf(source, entry.optionId)?.label;
  if (label === undefined) return null;
  const option = target.options.find((other) => nameKey(other.label) === nameKey(label));
  if (!option) throw new Problem('table.move.noSuchOption', { tracker: target.name, option: label });
  return option.id;
}

/** Moves all of the entries or none. With `keepNumbers`, one whose unit doesn't convert takes the target's. */
export function moveEntries(
  tx: Transaction,
  ids: readonly string[],
  targetId: string,
  { keepNumbers = false } = {},
): Promise<Entry[]> {
  const target = livingTracker(tx, targetId);
  return tx.updateMany('entry', ids, (stored) => {
    const entry = asMeant(tx.catalog, stored);
    const source = livingTracker(tx, entry.trackerId);
    if (source.kind !== target.kind) throw new Problem('table.move.otherKind', { tracker: target.name });
    const relabelled = isUnconverted(tx.catalog, target, entry);
    if (relabelled && !keepNumbers) throw new Problem('table.move.otherUnit', { tracker: target.name });
    const unitId = relabelled ? target.unitId : entry.unitId;
    if (entry.value !== null && valueProblem(tx.catalog, target, { ...entry, unitId }, tx.locale)) {
      const value = formatAmount(entry.value, tx.catalog.units.get(unitId), tx.locale);
      throw new Problem('table.move.outOfRange', { tracker: target.name, value });
    }
    return placed(tx, entry, { trackerId: target.id, unitId, optionId: matchingOption(source, target, entry) });
  });
}

/** Keeps the number of an entry whose unit doesn't convert, and gives it the tracker's unit. */
export async function repairEntry(tx: Transaction, id: string): Promise<void> {
  await tx.updateMany('entry', [id], (entry) => {
    const tracker = livingTracker(tx, entry.trackerId);
    if (!isUnconverted(tx.catalog, tracker, entry)) return {};
    return placed(tx, asMeant(tx.catalog, entry), {
      trackerId: entry.trackerId,
      unitId: tracker.unitId,
      optionId: null,
    });
  });
}
