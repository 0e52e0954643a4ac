import type { Reader } from '@/db/reader';
import { readImportedUnit } from '@/db/repos/imports';
import type { Store } from '@/db/store';
import type { Catalog } from '@/lib/catalog';
import type { Wording } from '@/lib/describe';
import { NO_VALUE, textProblem, valueProblem } from '@/lib/entry-rules';
import type { DecimalMark } from '@/lib/numbers/read';
import type { Message } from '@/lib/problem';
import { FREE_TRACKER_LIMIT, freeTrackerSlots } from '@/lib/purchases';
import { dayOf, type DayRange } from '@/lib/time/days';
import { between, unwatched, type Progress } from '@/transfer/progress';

import { settleDayOrder, settleMark, type Settled } from './conventions';
import { findCorrections, type Correction } from './corrections';
import type { DayOrder } from './dates';
import { EntryList, type ListedEntry } from './entry-list';
import type { ImportContext } from './guess';
import { findKnown, secondOf } from './known';
import { MAX_LISTED_ROWS } from './limits';
import { momentReader, type RowMoment } from './moments';
import { pacer } from './pace';
import { surveySource } from './survey';
import { chooseTargets, isBare, type Target, type TargetChoice } from './targets';
import type { BadRow, Chunk, Column, Item, Source } from './types';
import { valueReader, type Reading } from './values';

/** What the user changed in the preview. */
export interface Choices {
  columns?: Column[];
  dayOrder?: DayOrder;
  decimalMark?: DecimalMark;
  /** By the id of the file's tracker. */
  targets?: ReadonlyMap<string, TargetChoice>;
}

/** What becomes of the rows of one of the file's trackers. */
export interface Outcome {
  added: number;
  known: number;
  /** The tracker that holds the latest of the known rows. */
  knownOn?: string;
  /** The place of the oldest known row whose number names no unit. */
  knownBare?: number;
  /** Rows of a new tracker that the free version has no room for. */
  refused: number;
  days: DayRange | null;
}

/** All that an import would do. Making one writes nothing. */
export interface Plan {
  outcomes: Map<Target, Outcome>;
  list: EntryList;
  /** The places in `list` of the entries to add, oldest first. */
  places: number[];
  corrections: Correction[];
  /** Only the first are listed. */
  badRows: { count: number; listed: BadRow[] };
  dayOrder: Settled<DayOrder>;
  decimalMark: Settled<DecimalMark>;
}

const ROWS_A_LOOKUP = 4000;

function reject({ badRows }: Plan, row: BadRow): void {
  if (badRows.count++ < MAX_LISTED_ROWS) badRows.listed.push(row);
}

interface CellReaders {
  moment(item: Item): RowMoment | Message;
  /** By the id of each tracker that isn't left out. */
  values: Map<string, (item: Item) => Reading | Message>;
}

async function readEntries(plan: Plan, chunks: Iterable<Chunk>, read: CellReaders, progress: Progress): Promise<void> {
  const pace = pacer(progress);
  for (const { items, share } of chunks) {
    let row: { line: number; moment: RowMoment | Message } | undefined;
    for (const item of items) {
      if ('reason' in item) {
        reject(plan, item);
        continue;
      }
      const { line, series, note } = item;
      const readValue = read.values.get(series.id);
      if (!readValue) continue;
      // The items of a row share its date, which is read and reported once.
      if (row?.line !== line) {
        row = { line, moment: textProblem(note) ?? read.moment(item) };
        if ('key' in row.moment) reject(plan, { line, reason: row.moment });
      }
      if ('key' in row.moment) continue;
      const reading = readValue(item);
      if ('key' in reading) reject(plan, { line, reason: reading, tracker: series.name });
      else plan.list.add(line, row.moment, reading, note);
    }
    await pace(share);
  }
}

function rangeProblem({ target, value, unit }: Reading, { catalog, locale }: ImportContext): Message | undefined {
  const { tracker } = target;
  if (typeof value !== 'number' || !(tracker.min || tracker.max || tracker.kind === 'rating')) return undefined;
  return valueProblem(catalog, tracker, { ...NO_VALUE, value, unitId: unit.unitId }, locale);
}

/** Keeps the entries that are new and within their tracker's range, which binds only new ones. */
async function keepNew(plan: Plan, store: Store, context: ImportContext, progress: Progress): Promise<void> {
  const pace = pacer(progress);
  const { list } = plan;
  const places = list.finish();
  for (let next = 0; next < places.length;) {
    const rows: ListedEntry[] = [];
    for (; next < places.length; next++) {
      const row = list.at(places[next]);
      // Rows of one second are looked up together, or one entry could answer for two of them.
      if (rows.length >= ROWS_A_LOOKUP && secondOf(row) !== secondOf(rows[rows.length - 1])) break;
      rows.push(row);
    }
    const known = await store.read((reader) => findKnown(reader, list, rows, context.format));
    for (const row of rows) {
      const { target } = row.reading;
      const reason = known.has(row) ? undefined : rangeProblem(row.reading, context);
      if (reason) {
        reject(plan, { line: row.line, reason, tracker: target.profile.series.name });
        continue;
      }
      const outcome = plan.outcomes.get(target)!;
      const day = dayOf(row, context.catalog.dayStart);
      outcome.days = { from: Math.min(outcome.days?.from ?? day, day), to: Math.max(outcome.days?.to ?? day, day) };
      outcome[known.has(row) ? 'known' : 'added']++;
      if (known.has(row)) outcome.knownOn = known.get(row);
      else plan.places.push(row.place);
      if (known.has(row) && isBare(row.reading)) outcome.knownBare ??= row.place;
    }
    await pace(next / places.length);
  }
  await store.read((reader) => findCorrections(reader, plan, places));
}

/** New trackers take the free slots in the file's order. One with nothing to add takes none. */
function applyTrackerLimit(plan: Plan, catalog: Catalog): void {
  const made = [...plan.outcomes].filter(([{ isNew }, { added }]) => isNew && added > 0);
  const refused = new Map(made.slice(freeTrackerSlots(catalog)));
  if (refused.size === 0) return;
  for (const outcome of refused.values()) Object.assign(outcome, { added: 0, refused: outcome.added });
  const reason: Message = { key: 'importing.row.pastLimit', params: { limit: FREE_TRACKER_LIMIT } };
  plan.places = plan.places.filter((place) => {
    const { line, reading } = plan.list.at(place);
    if (refused.has(reading.target)) reject(plan, { line, reason, tracker: reading.target.tracker.name });
    return !refused.has(reading.target);
  });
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
    const unitId = await readImportedUnit(reader, tracker, plan.list.keyOf(knownBare));
    if (unitId && unitId !== bareUnit.unitId) followed.push([profile.series.id, { ...choice, bareUnit: { unitId } }]);
  }
  return followed;
}

export async function planImport(
  store: Store,
  source: Source,
  choices: Choices,
  { t, locale }: Omit<Wording, 'catalog'>,
  progress: Progress = unwatched,
): Promise<Plan> {
  const columns = choices.columns ?? source.columns;
  const survey = await surveySource(source, columns, between(progress, 0, 0.3));
  const context: ImportContext = { catalog: store.catalog, locale, format: source.format };
  const targets = chooseTargets(survey.profiles, choices.targets, context);
  const numbers = targets.filter(({ tracker }) => tracker.kind === 'number').map(({ profile }) => profile);
  const plan: Plan = {
    outcomes: new Map(targets.map((target) => [target, { added: 0, known: 0, refused: 0, days: null }])),
    list: new EntryList(),
    places: [],
    corrections: [],
    badRows: { count: 0, listed: [] },
    dayOrder: settleDayOrder(survey.dayOrder, locale, choices.dayOrder),
    decimalMark: settleMark(numbers, source, locale, choices.decimalMark),
  };
  const included = targets.filter((target) => target.included);
  const readers: CellReaders = {
    moment: momentReader(plan.dayOrder.way, store.clock),
    values: new Map(
      included.map((target) => [target.profile.series.id, valueReader(target, plan.decimalMark.way, context, t)]),
    ),
  };
  await readEntries(plan, source.read(columns), readers, between(progress, 0.3, 0.75));
  await keepNew(plan, store, context, between(progress, 0.75, 1));
  const followed = followEarlierRows(plan, choices, context.catalog);
  followed.push(...(await store.read((reader) => followEarlierUnits(reader, plan, choices))));
  if (followed.length > 0) {
    const redirected = { ...choices, targets: new Map([...(choices.targets ?? []), ...followed]) };
    return planImport(store, source, redirected, { t, locale }, progress);
  }
  // Faults in the file come first, or the limit's many rows would bury them.
  plan.badRows.listed.sort((a, b) => a.line - b.line);
  applyTrackerLimit(plan, context.catalog);
  return plan;
}
