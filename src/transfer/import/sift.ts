import { readLastEntryNumber } from '@/db/repos/imports';
import type { Store } from '@/db/store';
import type { Catalog } from '@/lib/catalog';
import { NO_VALUE, valueProblem } from '@/lib/entries/rules';
import { FREE_TRACKER_LIMIT, freeTrackerSlots } from '@/lib/purchases';
import type { Message } from '@/lib/text/problem';
import { dayOf } from '@/lib/time/days';
import type { Progress } from '@/transfer/progress';

import { findCorrections } from './corrections';
import type { ListedEntry } from './entry-list';
import type { ImportContext } from './guess';
import { findKnown } from './known';
import { Marks } from './marks';
import type { Outcome, Plan } from './outcome';
import { pacer } from './pace';
import { isBare } from './targets';

function rangeProblem({ target, value, unit }: ListedEntry, { catalog, locale }: ImportContext): Message | undefined {
  const { tracker } = target;
  if (typeof value !== 'number' || !(tracker.min || tracker.max || tracker.kind === 'rating')) return undefined;
  return valueProblem(catalog, tracker, { ...NO_VALUE, value, unitId: unit.unitId }, locale);
}

function noteKnown(outcome: Outcome, row: ListedEntry, trackerId: string): void {
  outcome.known++;
  outcome.knownOn = trackerId;
  if (isBare(row)) outcome.knownBare ??= row.key;
}

function noteNew(outcome: Outcome, { target, value, unit }: ListedEntry): void {
  outcome.added++;
  if (target.tracker.kind === 'choice') outcome.labels.set(String(value), (outcome.labels.get(String(value)) ?? 0) + 1);
  if (unit.newUnit) outcome.newUnits.add(unit);
}

/** Keeps the entries that are new and within their tracker's range, which binds only new ones. */
export async function keepNew(plan: Plan, store: Store, context: ImportContext, progress: Progress): Promise<void> {
  const pace = pacer(progress);
  const claimed = new Marks(await store.read(readLastEntryNumber));
  let done = 0;
  for await (const rows of plan.list.batches()) {
    const known = await store.read((reader) => findKnown(reader, rows, context.format, claimed));
    for (const row of rows) {
      const outcome = plan.outcomes.get(row.target)!;
      const knownOn = known.get(row);
      const reason = knownOn ? undefined : rangeProblem(row, context);
      outcome.firstKey ??= row.key;
      if (knownOn || reason) plan.leftOut.add(row.place);
      if (reason) {
        plan.badRows.add({ line: row.line, reason, tracker: row.target.profile.series.name });
        continue;
      }
      const day = dayOf(row, context.catalog.dayStart);
      outcome.days = { from: Math.min(outcome.days?.from ?? day, day), to: Math.max(outcome.days?.to ?? day, day) };
      if (knownOn) noteKnown(outcome, row, knownOn);
      else noteNew(outcome, row);
    }
    await pace((done += rows.length) / plan.list.size);
  }
  await findCorrections({ store, plan, claimed, rest: () => pace(1) });
}

/** New trackers take the free slots in the file's order. One with nothing to add takes none. */
export async function applyTrackerLimit(plan: Plan, catalog: Catalog, progress: Progress): Promise<void> {
  const made = [...plan.outcomes].filter(([{ isNew }, { added }]) => isNew && added > 0);
  const refused = new Map(made.slice(freeTrackerSlots(catalog)));
  if (refused.size === 0) return;
  for (const outcome of refused.values()) Object.assign(outcome, { added: 0, refused: outcome.added });

  const pace = pacer(progress);
  const reason: Message = { key: 'importing.row.pastLimit', params: { limit: FREE_TRACKER_LIMIT } };
  for await (const rows of plan.list.batches()) {
    for (const { place, line, target } of rows)
      if (refused.has(target) && !plan.leftOut.has(place))
        plan.badRows.add({ line, reason, tracker: target.tracker.name });
    await pace(1);
  }
}
