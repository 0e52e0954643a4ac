import { strToU8 } from 'fflate';

import { pageReader } from '@/db/batches';
import { pageSessions, readOwnedVersions } from '@/db/repos/exports';
import { readTypesInUse } from '@/db/repos/versions';
import type { Store } from '@/db/store';
import { living, type Tracker } from '@/lib/catalog';
import { asMeant } from '@/lib/catalog/values';
import { idsOf } from '@/lib/collections';
import { exportedValue } from '@/lib/entries/cells';
import { formulaText } from '@/lib/formulas/text';
import { pausesOf } from '@/lib/goals/plans';
import { hasSetting, isLocalOnly } from '@/lib/kinds';
import { markersOf } from '@/lib/markers';
import { withoutNoise } from '@/lib/numbers/precision';
import { RECORD_TYPES, RECORDS, RESIDENT_TYPES, type Entry, type RecordType, type Stored } from '@/lib/records';
import { toRecord } from '@/lib/records/version';
import type { FormatContext } from '@/lib/text/format-context';
import { ALL_DAYS, inRange, isoDate, momentNow, type Moment } from '@/lib/time/days';
import { unitLabel } from '@/lib/units/format';
import type { Write } from '@/platform/files/types';

import { isoOffset, isoWallTime, pageVisitor, visitEntries, type ExportJob } from './entries';

/** A field that is undefined is left out of the file. */
type Item = Record<string, unknown>;

const OWNED_TYPES = RECORD_TYPES.filter((type) => 'ownerId' in RECORDS[type].fields);

/** These types are already reflected in the exported trackers and entries, or aren't the user's own data. */
const UNLISTED: RecordType[] = [
  'tracker',
  'option',
  'merge',
  'relabel',
  'position',
  'firing',
  'timer',
  'ownership',
  'freeTry',
];
const SETUP_TYPES = RESIDENT_TYPES.filter((type) => !UNLISTED.includes(type) && !RECORDS[type].localOnly);

const WITHHELD: Partial<Record<RecordType, string[]>> = { weather: ['lat', 'lon'] };

const listName = (type: RecordType): string => RECORDS[type].table.replace(/_(.)/g, (_, next) => next.toUpperCase());
const timestampOf = (moment: Moment): string => isoWallTime(moment) + isoOffset(moment);

const denoised = (_key: string, value: unknown): unknown =>
  typeof value === 'number' && !Number.isInteger(value) ? withoutNoise(value) : value;

/** Only the fields that `type` declares, which is what keeps a connected tracker's address out. */
function itemOf(type: RecordType, record: { id: string }): Item {
  const names = Object.keys(RECORDS[type].fields).filter((name) => !WITHHELD[type]?.includes(name));
  return Object.fromEntries(['id', ...names].map((name) => [name, (record as Item)[name] ?? undefined]));
}

function unitName({ catalog, locale }: FormatContext, unitId: string | null): string | undefined {
  const unit = catalog.units.get(unitId);
  return unit ? unitLabel(unit, locale) : undefined;
}

function trackerItem(formatContext: FormatContext, tracker: Tracker): Item {
  const options = tracker.options.flatMap(({ label, removed }) => (removed ? [] : [label]));
  const unit = unitName(formatContext, tracker.unitId);
  const formula = tracker.formula === null ? undefined : formulaText(formatContext, tracker.formula);
  return {
    ...itemOf('tracker', tracker),
    formerUnitIds: undefined,
    relabelIds: undefined,
    unit,
    formula,
    options: hasSetting(tracker, 'options') ? options : undefined,
  };
}

function entryItem(formatContext: FormatContext, tracker: Tracker, entry: Entry): Item {
  const meant = asMeant(formatContext.catalog, entry);
  const { unitId } = meant;
  return {
    id: entry.id,
    trackerId: tracker.id,
    tracker: tracker.name,
    timestamp: timestampOf(entry),
    value: exportedValue(tracker, meant),
    unit: unitName(formatContext, unitId),
    unitId: unitId ?? undefined,
    note: entry.note ?? undefined,
    sessionId: entry.sessionId ?? undefined,
    origin: entry.origin,
  };
}

const sessionItem = ({ catalog }: FormatContext, session: Stored<'session'>): Item => ({
  id: session.id,
  checkinId: session.checkinId,
  checkin: catalog.records.checkin.get(session.checkinId)?.name,
  timestamp: timestampOf(session),
  note: session.note ?? undefined,
});

/** The items of entries or sessions, each with its attachments, place, weather and calendar inside it. */
async function withOwned<Owner extends { id: string }>(
  store: Store,
  owners: readonly Owner[],
  itemFor: (owner: Owner) => Item,
): Promise<Item[]> {
  const items = new Map<unknown, Item>(owners.map((owner) => [owner.id, itemFor(owner)]));
  for (const type of await store.read(({ sql }) => readTypesInUse(sql, OWNED_TYPES))) {
    for (const version of await store.read(({ sql }) => readOwnedVersions(sql, type, idsOf(owners)))) {
      const { ownerId, ...owned } = itemOf(type, toRecord(type, version));
      ((items.get(ownerId)![listName(type)] ??= []) as Item[]).push(owned);
    }
  }
  return [...items.values()];
}

type Listed = [RecordType, { id: string }[]];

/** The pauses and markers that belong to the history of the exported trackers and days. */
function datedRecords({ formatContext: { catalog }, trackers, range }: ExportJob): Listed[] {
  const pauses = [...new Set(trackers.flatMap((tracker) => pausesOf(catalog, tracker)))];
  const lists: Listed[] = [
    ['pause', pauses.filter(({ from, to }) => from <= range.to && (to ?? range.to) >= range.from)],
    ['marker', markersOf(catalog, trackers).filter(({ day }) => inRange(day, range))],
  ];
  return lists.filter(([, records]) => records.length > 0);
}

/** One JSON object, with a line for each item. An export of everything also has check-ins, cards, rules and themes. */
export async function writeJson(job: ExportJob, write: Write): Promise<void> {
  const { store, formatContext, trackers, range } = job;
  const { catalog } = formatContext;

  async function writeList(
    name: string,
    fill: (add: (items: Item[]) => Promise<void>) => Promise<void>,
  ): Promise<void> {
    let count = 0;
    const lineOf = (item: Item): string => `${count++ > 0 ? ',' : ''}\n    ${JSON.stringify(item, denoised)}`;
    await write(strToU8(`,\n  "${name}": [`));
    await fill((items) => write(strToU8(items.map(lineOf).join(''))));
    await write(strToU8(count > 0 ? '\n  ]' : ']'));
  }

  const isAllTime = range.from === ALL_DAYS.from;
  const dates = isAllTime ? {} : { from: isoDate(range.from), to: isoDate(range.to) };
  const head = { format: 'notchbook-export', version: 1, exportedAt: timestampOf(momentNow(store.clock)), ...dates };
  await write(strToU8(JSON.stringify(head, null, 2).slice(0, -'\n}'.length)));

  await writeList('trackers', (add) => add(trackers.map((tracker) => trackerItem(formatContext, tracker))));
  const hasAll = catalog.trackers.every((tracker) => isLocalOnly(tracker) || idsOf(trackers).includes(tracker.id));
  const setup: Listed[] =
    isAllTime && hasAll ? SETUP_TYPES.map((type) => [type, living(catalog.records, type)]) : datedRecords(job);
  for (const [type, records] of setup)
    await writeList(listName(type), (add) => add(records.map((record) => itemOf(type, record))));

  const nextSessions = pageReader<Stored<'session'>>(store, (reader, last, size) =>
    pageSessions(reader, job, last?.id ?? '', size),
  );
  await writeList('sessions', (add) =>
    pageVisitor(store)(nextSessions, async (some) =>
      add(await withOwned(store, some, (session) => sessionItem(formatContext, session))),
    ),
  );
  await writeList('entries', (add) =>
    visitEntries(job, async (tracker, page) =>
      add(await withOwned(store, page, (entry) => entryItem(formatContext, tracker, entry))),
    ),
  );
  await write(strToU8('\n}\n'));
}
