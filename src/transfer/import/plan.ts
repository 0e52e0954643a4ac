import type { Reader } from '@/db/reader';
import { readImportedUnit } from '@/db/repos/imports';
import type { Store } from '@/db/store';
import type { Catalog } from '@/lib/catalog';
import { takesAmounts } from '@/lib/kinds';
import type { DecimalMark } from '@/lib/numbers/read';
import type { FormatContext } from '@/lib/text/format-context';
import { between, unwatched, type Progress } from '@/transfer/progress';

import { settleDayOrder, settleMark } from './conventions';
import type { DayOrder } from './dates';
import { readEntries, type CellReaders } from './entries';
import { applyTrackerLimit, keepNew } from './filter';
import type { ImportContext } from './guess';
import { momentReader } from './moments';
import { BadRows, Outcome, type Plan } from './outcome';
import { surveyFile } from './survey';
import { chooseTargets, type TargetChoice } from './targets';
import type { Column, ImportFile } from './types';
import { valueReaders } from './values';

/** What the user changed in the preview. */
export interface Choices {
  columns?: Column[];
  dayOrder?: DayOrder;
  decimalMark?: DecimalMark;
  /** By the id of the file's tracker. */
  targets?: ReadonlyMap<string, TargetChoice>;
}

/** Sends new rows to the tracker that has the file's earlier rows, even if it has been renamed since. */
function followEarlierRows({ outcomes }: Plan, { targets }: Choices, catalog: Catalog): [string, TargetChoice][] {
  return [...outcomes].flatMap(([{ isNew, profile }, { knownOn }]) => {
    const choice = targets?.get(profile.series.id);
    const holder = isNew && knownOn && choice?.trackerId === undefined && catalog.trackerById.get(knownOn);
    return holder ? [[profile.series.id, { ...choice, trackerId: holder.id }]] : [];
  });
}

/** A column stays in the unit that its earlier rows were read in, though its tracker has been converted since. */
async function followEarlierUnits(reader: Reader, plan: Plan, { targets }: Choices): Promise<[string, TargetChoice][]> {
  const followed: [string, TargetChoice][] = [];
  for (const [{ tracker, profile, bareUnit }, { knownBare, known, added }] of plan.outcomes) {
    const choice = targets?.get(profile.series.id);
    if (knownBare === undefined || added === 0 || added > known || choice?.bareUnit) continue;
    const unitId = await readImportedUnit(reader, tracker, knownBare);
    if (unitId && unitId !== bareUnit.unitId) followed.push([profile.series.id, { ...choice, bareUnit: { unitId } }]);
  }
  return followed;
}

export async function planImport(
  store: Store,
  importFile: ImportFile,
  choices: Choices,
  { t, locale }: Omit<FormatContext, 'catalog'>,
  progress: Progress = unwatched,
): Promise<Plan> {
  const columns = choices.columns ?? importFile.columns;
  const survey = await surveyFile(importFile, columns, between(progress, 0, 0.3));
  const context: ImportContext = { catalog: store.catalog, locale, format: importFile.format };
  const targets = chooseTargets(survey.profiles, choices.targets, context);
  const numbers = targets.filter(({ tracker }) => takesAmounts(tracker)).map(({ profile }) => profile);
  const dayOrder = settleDayOrder(survey.dayOrder, locale, choices.dayOrder);
  const decimalMark = settleMark(numbers, importFile, locale, choices.decimalMark);

  const included = targets.filter((target) => target.included);
  const readers: CellReaders = {
    moment: momentReader(dayOrder.way, store.clock),
    values: valueReaders(included, decimalMark.way, context, t),
  };
  const badRows = new BadRows();
  const entries = await readEntries(importFile.read(columns), readers, badRows, between(progress, 0.3, 0.75));

  const outcomes = new Map(targets.map((target) => [target, new Outcome()]));
  const plan: Plan = { outcomes, additions: [], corrections: [], badRows, dayOrder, decimalMark };
  await keepNew(plan, entries, store, context, between(progress, 0.75, 1));
  const followed = followEarlierRows(plan, choices, context.catalog);
  followed.push(...(await store.read((reader) => followEarlierUnits(reader, plan, choices))));
  if (followed.length > 0) {
    const redirected = { ...choices, targets: new Map([...(choices.targets ?? []), ...followed]) };
    return planImport(store, importFile, redirected, { t, locale }, progress);
  }
  // Faults in the file come first, or the limit's many rows would bury them.
  plan.badRows.listed.sort((a, b) => a.line - b.line);
  applyTrackerLimit(plan, context.catalog);
  return plan;
}
