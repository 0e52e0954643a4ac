import { eachPaced } from '@/lib/async/pacer';
import type { Catalog } from '@/lib/catalog';
import { NO_VALUE, valueProblem } from '@/lib/entries/rules';
import { dayOffOn } from '@/lib/goals/history';
import { daysOfPause, pausesOf } from '@/lib/goals/plans';
import { hasSetting, scaleTopOf, takesAmounts } from '@/lib/kinds';
import { FREE_TRACKER_LIMIT, freeTrackerSlots } from '@/lib/purchases';
import type { Message } from '@/lib/text/problem';
import { dayOf, type Day } from '@/lib/time/days';

import type { FileEntry } from './cells/entries';
import type { Matching } from './matching/match';
import type { Outcome, Plan } from './outcome';
import type { ImportContext } from './types';

const SAMPLES = 3;

function rangeProblem({ target, value, unit }: FileEntry, { catalog, locale }: ImportContext): Message | undefined {
  const { tracker } = target;
  // Limits that come with the file may be newer than its entries, and bind only new values.
  const hasLimits = !target.isNew && (tracker.min || tracker.max);
  if (typeof value !== 'number' || !(hasLimits || scaleTopOf(tracker))) return undefined;
  return valueProblem(catalog, tracker, { ...NO_VALUE, value, unitId: unit.unitId }, locale);
}

function noteRow(outcome: Outcome, row: FileEntry, { dayStart }: Catalog): void {
  const day = dayOf(row, dayStart);
  const { days, samples } = outcome;
  outcome.days = { from: Math.min(days?.from ?? day, day), to: Math.max(days?.to ?? day, day) };
  if (samples.length < SAMPLES && !samples.some(({ token }) => token === row.token)) samples.push(row);
}

/** Notes the option or unit that has to exist before a row is written. */
function noteNeeds({ labels, newUnits }: Outcome, { target, value, unit }: FileEntry): void {
  if (hasSetting(target.tracker, 'options')) labels.set(String(value), (labels.get(String(value)) ?? 0) + 1);
  if (unit.newUnit) newUnits.add(unit);
}

/**
 * Adds to the plan the entries and corrections that the user doesn't have yet and that are within their tracker's
 * range.
 */
export async function keepNew(
  plan: Plan,
  entries: readonly FileEntry[],
  { matches, corrections, agreements }: Matching,
  context: ImportContext,
): Promise<void> {
  for (const [target, outcome] of plan.outcomes) outcome.agreements = agreements.get(target) ?? [];
  const correctionOf = new Map(corrections.map((correction) => [correction.row, correction]));
  await eachPaced(entries, (row) => {
    const outcome = plan.outcomes.get(row.target)!;
    const [match, correction] = [matches.get(row), correctionOf.get(row)];
    const isNewValue = !match || correction?.of.some((part) => part === 'value' || part === 'unit');
    const reason = isNewValue ? rangeProblem(row, context) : undefined;
    if (match?.sessionId && row.pastCheckin) row.pastCheckin.sessionId = match.sessionId;
    else if (match && row.pastCheckin) (row.pastCheckin.looseIds ??= []).push(match.id);
    if (reason) return plan.badRows.add({ line: row.line, reason, tracker: row.target.profile.series.name });

    noteRow(outcome, row, context.catalog);
    if (isNewValue) noteNeeds(outcome, row);
    if (match && row.bare) outcome.firstBare ??= [row, match];
    outcome[correction ? 'corrected' : match ? 'known' : 'added']++;
    if (correction) plan.corrections.push(correction);
    else if (!match) plan.additions.push(row);
  });
  plan.corrections.sort((a, b) => a.row.line - b.row.line);
}

/** Adds to the plan the days that aren't off yet. A new tracker without entries isn't made, so it gets none. */
export function keepNewSkips({ outcomes }: Plan, skips: ReadonlyMap<string, Day[]>, catalog: Catalog): void {
  for (const [{ profile, tracker, isNew }, outcome] of outcomes) {
    const pauses = pausesOf(catalog, tracker).map(daysOfPause);
    const days = isNew && outcome.added === 0 ? [] : (skips.get(profile.series.id) ?? []);
    outcome.skippedDays = days.filter((day) => !dayOffOn({ pauses }, day));
  }
}

/** Refuses the rows of new trackers past the free limit, counting those that add entries. Amounts go before words. */
export function applyTrackerLimit(plan: Plan, catalog: Catalog): void {
  const made = [...plan.outcomes].filter(([{ isNew }, { added }]) => isNew && added > 0);
  made.sort(([a], [b]) => Number(takesAmounts(b.tracker)) - Number(takesAmounts(a.tracker)));
  const refused = new Map(made.slice(freeTrackerSlots(catalog)));
  if (refused.size === 0) return;
  for (const outcome of refused.values()) Object.assign(outcome, { added: 0, skippedDays: [], refused: outcome.added });

  const reason: Message = { key: 'importing.row.pastLimit', params: { limit: FREE_TRACKER_LIMIT } };
  for (const { line, target } of plan.additions)
    if (refused.has(target)) plan.badRows.add({ line, reason, tracker: target.tracker.name });
  plan.additions = plan.additions.filter(({ target }) => !refused.has(target));
}
