import { IN_LIST, type SqlValue } from '@/db/driver';
import type { Reader } from '@/db/reader';
import type { ExtraKind } from '@/lib/attachments/extras';
import type { Tracker } from '@/lib/catalog';
import { runAt, type DayRun, type RowSpan } from '@/lib/geometry/rows';
import type { Entry } from '@/lib/records';
import { toRecord, type Version } from '@/lib/records/version';
import { inRange, rangeOfDays, type Day, type DayRange } from '@/lib/time/days';

import { sortKey, type EntrySort } from './entries-order';
import { entryTableOf, fromEntries, type Clause } from './entry-sql';
import { loadExtraKinds } from './extras';
import { loadRises } from './meters';
import { loadNoteParts } from './notes';
import { VERSION_COLUMNS } from './versions';

export interface EntryView {
  tracker: Tracker;
  range: DayRange;
  sort: EntrySort;
}

/** Describes a sorted list of entries without loading them. It is valid until the next commit. */
export interface Listing extends EntryView {
  total: number;
  /** When the list is sorted by date, these are in list order, so any row can be found through its day. */
  days: DayRun[];
  key: Clause;
}

export interface ListedEntry {
  entry: Entry;
  index: number;
  /** What it is sorted by. Its time and id break ties. */
  key: SqlValue;
  /** A meter reading's rise over the one before. */
  rise: number | null;
  /** Its own note, then its check-in's. */
  notes: string[];
  extras: ExtraKind[];
}

export async function openListing(reader: Reader, view: EntryView): Promise<Listing> {
  const { tracker, range, sort } = view;
  // Returning years of days as JSON is much faster than returning a row for each.
  const [json] = await reader.sql.all<{ days: string; counts: string }>(
    `SELECT json_group_array(day) AS days, json_group_array(entries) AS counts FROM (
       SELECT day, sum(entries) AS entries FROM day_totals WHERE tracker_id ${IN_LIST} AND day BETWEEN ? AND ?
       GROUP BY day ORDER BY day ${sort.descending ? 'DESC' : ''})`,
    [JSON.stringify(tracker.memberIds), range.from, range.to],
  );
  let total = 0;
  const counts: number[] = JSON.parse(json.counts);
  const days = (JSON.parse(json.days) as Day[]).map((day, at) => ({ day, start: total, end: (total += counts[at]) }));
  return { ...view, total, days, key: await sortKey(reader, tracker, sort) };
}

/** Selects `columns` and `sort_key` from the listing's entries in `range`. More conditions may follow. */
function select(reader: Reader, { tracker, key }: Listing, columns: string, range: DayRange, table?: string): Clause {
  const from = fromEntries(reader, tracker, range, table);
  return { sql: `SELECT ${columns}, ${key.sql} AS sort_key ${from.sql}`, params: [...key.params, ...from.params] };
}

const orderBy = (descending: boolean): string =>
  descending ? 'ORDER BY sort_key DESC, at DESC, id DESC' : 'ORDER BY sort_key, at, id';

const past = ({ key, entry }: ListedEntry, descending: boolean): Clause => ({
  sql: `AND (sort_key, at, id) ${descending ? '<' : '>'} (?, ?, ?)`,
  params: [key, entry.at, entry.id],
});

/** The smallest day range that contains the span, and how many of its rows to skip. */
function reach({ sort, range, days }: Listing, { start, end }: RowSpan): { range: DayRange; skip: number } {
  if (sort.column !== 'date') return { range, skip: start };
  const [first, last] = [days[runAt(days, start)], days[runAt(days, end - 1)]];
  return { range: rangeOfDays([first.day, last.day]), skip: start - first.start };
}

type Found = Version & { sort_key: SqlValue };

async function listed(reader: Reader, { tracker }: Listing, found: Found[], start: number): Promise<ListedEntry[]> {
  const entries = found.map(({ sort_key, ...version }) => toRecord('entry', version));
  const rises = await loadRises(reader, tracker, entries);
  const notes = await loadNoteParts(reader, entries);
  const extras = await loadExtraKinds(reader, entries);
  return entries.map((entry, offset) => ({
    entry,
    index: start + offset,
    key: found[offset].sort_key,
    rise: rises.get(entry.id) ?? null,
    notes: notes[offset],
    extras: extras[offset],
  }));
}

/** Loads a span of rows. Given an adjacent row, it pages from that row's key instead of using an offset. */
export async function loadRows(
  reader: Reader,
  listing: Listing,
  span: RowSpan,
  neighbour?: ListedEntry,
): Promise<ListedEntry[]> {
  if (span.end <= span.start) return [];
  const backward = neighbour?.index === span.end;
  const descending = listing.sort.descending !== backward;
  const { range, skip } = reach(listing, span);
  const rows = select(reader, listing, VERSION_COLUMNS, range);
  const onward = neighbour ? past(neighbour, descending) : { sql: '', params: [] };
  const found = await reader.sql.all<Found>(`${rows.sql} ${onward.sql} ${orderBy(descending)} LIMIT ? OFFSET ?`, [
    ...rows.params,
    ...onward.params,
    span.end - span.start,
    neighbour ? 0 : skip,
  ]);
  return listed(reader, listing, backward ? found.reverse() : found, span.start);
}

/** Enough rows for the tallest window. */
const FIRST_ROWS = 32;

export interface FirstRows {
  listing: Listing;
  rows: ListedEntry[];
}

export async function loadFirstRows(reader: Reader, view: EntryView): Promise<FirstRows> {
  const listing = await openListing(reader, view);
  return { listing, rows: await loadRows(reader, listing, { start: 0, end: Math.min(FIRST_ROWS, listing.total) }) };
}

/** How many rows now sort before `row`. */
export async function countBefore(reader: Reader, listing: Listing, row: ListedEntry): Promise<number> {
  const { sort, days, total } = listing;
  let { range } = listing;
  let earlierDays = 0;
  if (sort.column === 'date') {
    const day = Number(row.key);
    earlierDays = days.find((run) => (sort.descending ? run.day <= day : run.day >= day))?.start ?? total;
    if (!inRange(day, range)) return earlierDays;
    range = { from: day, to: day };
  }
  const [rows, before] = [select(reader, listing, 'id', range), past(row, !sort.descending)];
  const [{ count }] = await reader.sql.all<{ count: number }>(
    `SELECT count(*) AS count FROM (${rows.sql} ${before.sql})`,
    [...rows.params, ...before.params],
  );
  return earlierDays + count;
}

/** Finds a row from an earlier listing in this one. If it is gone, returns the row now at its position. */
export async function followRow(reader: Reader, listing: Listing, row: ListedEntry): Promise<ListedEntry | undefined> {
  if (listing.total === 0) return undefined;
  const rows = select(reader, listing, VERSION_COLUMNS, listing.range);
  const found = await reader.sql.all<Found>(`${rows.sql} AND id = ?`, [...rows.params, row.entry.id]);
  const [same] = await listed(reader, listing, found, 0);
  if (same) return { ...same, index: await countBefore(reader, listing, same) };
  const start = Math.min(await countBefore(reader, listing, row), listing.total - 1);
  return (await loadRows(reader, listing, { start, end: start + 1 }))[0];
}

async function selectIds({ sql }: Reader, rows: Clause): Promise<string[]> {
  const [{ json }] = await sql.all<{ json: string }>(
    `SELECT json_group_array(id) AS json FROM (${rows.sql})`,
    rows.params,
  );
  return JSON.parse(json);
}

export function loadIds(reader: Reader, listing: Listing, span: RowSpan): Promise<string[]> {
  const { range, skip } = reach(listing, span);
  const rows = select(reader, listing, 'id', range);
  return selectIds(reader, {
    sql: `${rows.sql} ${orderBy(listing.sort.descending)} LIMIT ? OFFSET ?`,
    params: [...rows.params, span.end - span.start, skip],
  });
}

/** Those of `ids` that are in the listing, in its order. */
export async function listedIds(reader: Reader, listing: Listing, ids: readonly string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const rows = select(reader, listing, 'id', listing.range, 'chosen');
  // MATERIALIZED makes SQLite look up the ids instead of scanning the tracker's history.
  return selectIds(reader, {
    sql: `WITH chosen AS MATERIALIZED (SELECT * FROM ${entryTableOf(listing.tracker)} WHERE id ${IN_LIST})
          ${rows.sql} ${orderBy(listing.sort.descending)} LIMIT -1`,
    params: [JSON.stringify(ids), ...rows.params],
  });
}
