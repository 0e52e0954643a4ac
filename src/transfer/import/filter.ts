import type { Store } from '@/db/store';
import type { Catalog } from '@/lib/catalog';
import { inBatches } from '@/lib/collections';
import { NO_VALUE, valueProblem } from '@/lib/entries/rules';
import { hasSetting, scaleTopOf } from '@/lib/kinds';
import { FREE_TRACKER_LIMIT, freeTrackerSlots } from '@/lib/purchases';
import type { Message } from '@/lib/text/problem';
import { dayOf } from '@/lib/time/days';
import { RECORDS_PER_BATCH } from '@/sync/limits';
import type { Progress } from '@/transfer/progress';

import { findCorrections } from './corrections';
import { importKey, type FileEntry } from './entries';
import type { ImportContext } from './guess';
import { findKnown } from './known';
import type { Outcome, Plan } from './outcome';
import { pacer } from './pace';
import { isBare } from './targets';

function rangeProblem({ target, value, unit }: FileEntry, { catalog, locale }: ImportContext): Message | undefined {
  const { tracker } = target;
  if (typeof value !== 'number' || !(tracker.min || tracker.max || scaleTopOf(tracker))) return undefined;
  return valueProblem(catalog, tracker, { ...NO_VALUE, value, unitId: unit.unitId }, locale);
}

function noteKnown(outcome: Outcome, row: FileEntry, trackerId: string): void {
  outcome.known++;
  outcome.knownOn = trackerId;
  if (isBare(row)) outcome.knownBare ??= importKey(row);
}

function noteNew(plan: Plan, outcome: Outcome, row: FileEntry): void {
  const { target, value, unit } = row;
  plan.additions.push(row);
  outcome.added++;
  if (hasSetting(target.tracker, 'options'))
    outcome.labels.set(String(value), (outcome.labels.get(String(value)) ?? 0) + 1);
  if (unit.newUnit) outcome.newUnits.add(unit);
}

/** Adds to the plan the entries that the user doesn't have yet and that are within their tracker's range. */
export async function keepNew(
  plan: Plan,
  entries: readonly FileEntry[],
  store: Store,
  context: ImportContext,
  progress: Progress,
): Promise<void> {
  const pace = pacer(progress);
  const matchedIds = new Set<string>();
  let done = 0;
  for (const rows of inBatches(entries, RECORDS_PER_BATCH)) {
    const known = await store.read((reader) => findKnown(reader, rows, context.format, matchedIds));
    for (const row of rows) {
      const outcome = plan.outcomes.get(row.target)!;
      const knownOn = known.get(row);
      const reason = knownOn ? undefined : rangeProblem(row, context);
      outcome.oldestRow ??= row;
      if (reason) {
        plan.badRows.add({ line: row.line, reason, tracker: row.target.profile.series.name });
        continue;
      }
      const day = dayOf(row, context.catalog.dayStart);
      outcome.days = { from: Math.min(outcome.days?.from ?? day, day), to: Math.max(outcome.days?.to ?? day, day) };
      if (knownOn) noteKnown(outcome, row, knownOn);
      else noteNew(plan, outcome, row);
    }
    await pace((done += rows.length) / entries.length);
  }
  await findCorrections({ store, plan, matchedIds });
}

/** Refuses the rows of new trackers past the free limit, counting in the file's order those that add entries. */
export function applyTrackerLimit(plan: Plan, catalog: Catalog): void {
  const made = [...plan.outcomes].filter(([{ isNew }, { added }]) => isNew && added > 0);
  const refused = new Map(made.slice(freeTrackerSlots(catalog)));
  if (refused.size === 0) return;
  for (const outcome of refused.values()) Object.assign(outcome, { added: 0, refused: outcome.added });

  const reason: Message = { key: 'importing.row.pastLimit', params: { limit: FREE_TRACKER_LIMIT } };
  for (const { line, target } of plan.additions)
    if (refused.has(target)) plan.badRows.add({ line, reason, tracker: target.tracker.name });
  plan.additions = plan.additions.filter(({ target }) => !refused.has(target));
}
