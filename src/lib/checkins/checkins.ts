import type { Catalog, Tracker } from '@/lib/catalog';
import { livingTrackers } from '@/lib/catalog/values';
import { isLocalOnly } from '@/lib/kinds';
import type { Entry, Stored } from '@/lib/records';

export type Checkin = Stored<'checkin'>;
/** The record of one run of a check-in, with its time and note. Its entries name it in `sessionId`. */
export type CheckinSession = Stored<'session'>;

/** One past check-in with what it logged. */
export interface PastCheckin {
  session: CheckinSession;
  entries: Entry[];
}

export const checkinsOf = (catalog: Catalog): Checkin[] => catalog.checkins;

export function findCheckin(catalog: Catalog, id: string | null | undefined): Checkin | undefined {
  const checkin = catalog.records.checkin.get(id ?? '');
  return checkin?.deletedAt === null ? checkin : undefined;
}

export const deletedCheckins = (catalog: Catalog): Checkin[] =>
  [...catalog.records.checkin.values()]
    .filter(({ deletedAt }) => deletedAt !== null)
    .sort((a, b) => b.deletedAt! - a.deletedAt!);

/** The check-in's trackers in order, following merges. Deleted and not yet synced trackers are skipped. */
export function trackersOf(catalog: Catalog, { trackerIds }: Pick<Checkin, 'trackerIds'>): Tracker[] {
  return livingTrackers(catalog, trackerIds).filter((tracker) => !isLocalOnly(tracker));
}

/** The check-in's trackers as they stand, then any that were logged before they left it. */
export const trackersOfPastCheckin = (catalog: Catalog, checkin: Checkin, entries: readonly Entry[]): Tracker[] =>
  trackersOf(catalog, { trackerIds: [...checkin.trackerIds, ...entries.map(({ trackerId }) => trackerId)] });

export const entryFor = (entries: readonly Entry[], tracker: Tracker): Entry | undefined =>
  entries.find(({ trackerId }) => tracker.memberIds.includes(trackerId));
