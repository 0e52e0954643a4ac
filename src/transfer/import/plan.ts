import type { Reader } from '@/db/reader';
import { readImportedUnit } from '@/db/repos/imports';
import type { Store } from '@/db/store';
import type { Catalog } from '@/lib/catalog';
import { textProblem } from '@/lib/entries/rules';
import type { DecimalMark } from '@/lib/numbers/read';
import type { FormatContext } from '@/lib/text/format-context';
import type { Message } from '@/lib/text/problem';
import type { KeptFiles } from '@/platform/files/types';
import { between, unwatched, type Progress } from '@/transfer/progress';

import { settleDayOrder, settleMark } from './conventions';
import type { DayOrder } from './dates';
import { EntryList } from './entry-list';
import type { ImportContext } from './guess';
import { Marks } from './marks';
import { momentReader, type RowMoment } from './moments';
import { BadRows, Outcome, type Plan } from './outcome';
import { pacer } from './pace';
import { applyTrackerLimit, keepNew } from './sift';
import { surveyFile } from './survey';
import { chooseTargets, type TargetChoice } from './targets';
import type { Chunk, Column, ImportFile, Item } from './types';
import { valueReaders, type Reading } from './values';

/** What the user changed in the preview. */
export interface Choices {
  columns?: Column[];
  dayOrder?: DayOrder;
  decimalMark?: DecimalMark;
  /** By the id of the file's tracker. */
  targets?: ReadonlyMap<string, TargetChoice>;
}

interface ImportDevice {
  store: Store;
  /** Where the entries of a large file wait. It holds those of one plan at a time. */
  scratch: KeptFiles;
}

interface CellReaders {
  moment(item: Item): RowMoment | Message;
  /** By the id of each tracker that isn't left out. */
  values: Map<string, (item: Item) => Reading | Message>;
}

async function readEntries(
  { list, badRows }: Pick<Plan, 'list' | 'badRows'>,
  chunks: AsyncIterable<Chunk>,
  read: CellReaders,
  progress: Progress,
): Promise<void> {
  const pace = pacer(progress);
  for await (const { items, share } of chunks) {
    let row: { line: number; moment: RowMoment | Message } | undefined;
    for (const item of items) {
      if ('reason' in item) {
        badRows.add(item);
        continue;
      }
      const { line, series, note } = item;
      const readValue = read.values.get(series.id);
      if (!readValue) continue;
      // The items of a row share its date, which is read and reported once.
      if (row?.line !== line) {
        row = { line, moment: textProblem(note) ?? read.moment(item) };
        if ('key' in row.moment) badRows.add({ line, reason: row.moment });
      }
      if ('key' in row.moment) continue;
      const reading = readValue(item);
      if ('key' in reading) badRows.add({ line, reason: reading, tracker: series.name });
      else list.add(line, row.moment, reading, note);
    }
    await list.keepSmall();
    await pace(share);
  }
}

/** Rows follow the earlier ones of their file to the tracker that has them, whatever it is called by now. */
function followEarlierRows({ outcomes }: Plan, { targets }: Choices, catalog: Catalog): [string, TargetChoice][] {
  return [...outcomes].flatMap(([{ isNew, profile }, { knownOn }]) => {
    const choice = targets?.get(profile.series.id);
    const home = isNew && knownOn && choice?.trackerId === undefined && catalog.trackerById.get(knownOn);
    return home ? [[profile.series.id, { ...choice, trackerId: home.id }]] : [];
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
  device: ImportDevice,
  importFile: ImportFile,
  choices: Choices,
  { t, locale }: Omit<FormatContext, 'catalog'>,
  progress: Progress = unwatched,
): Promise<Plan> {
  const { store } = device;
  const columns = choices.columns ?? importFile.columns;
  const survey = await surveyFile(importFile, columns, between(progress, 0, 0.3));
  const context: ImportContext = { catalog: store.catalog, locale, format: importFile.format };
  const targets = chooseTargets(survey.profiles, choices.targets, context);
  const numbers = targets.filter(({ tracker }) => tracker.kind === 'number').map(({ profile }) => profile);
  const dayOrder = settleDayOrder(survey.dayOrder, locale, choices.dayOrder);
  const decimalMark = settleMark(numbers, importFile, locale, choices.decimalMark);

  const included = targets.filter((target) => target.included);
  const readers: CellReaders = {
    moment: momentReader(dayOrder.way, store.clock),
    values: valueReaders(included, decimalMark.way, context, t),
  };
  const read = { list: new EntryList(device.scratch, targets), badRows: new BadRows() };
  await readEntries(read, importFile.read(columns), readers, between(progress, 0.3, 0.75));

  const outcomes = new Map(targets.map((target) => [target, new Outcome()]));
  const plan: Plan = { ...read, outcomes, leftOut: new Marks(read.list.size), corrections: [], dayOrder, decimalMark };
  await keepNew(plan, store, context, between(progress, 0.75, 1));
  const followed = followEarlierRows(plan, choices, context.catalog);
  followed.push(...(await store.read((reader) => followEarlierUnits(reader, plan, choices))));
  if (followed.length > 0) {
    const redirected = { ...choices, targets: new Map([...(choices.targets ?? []), ...followed]) };
    return planImport(device, importFile, redirected, { t, locale }, progress);
  }
  // Faults in the file come first, or the limit's many rows would bury them.
  plan.badRows.listed.sort((a, b) => a.line - b.line);
  await applyTrackerLimit(plan, context.catalog, progress);
  return plan;
}
