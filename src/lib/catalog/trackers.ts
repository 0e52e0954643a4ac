import { groupBy } from '@/lib/collections';
import type { Stored } from '@/lib/records';
import { freeName, nameKey, shownName } from '@/lib/text/names';

import { compareText, inOrder, living } from './order';
import type { Option, ResidentRecords, Tracker } from './types';

/** Finds the least id of each merged set, in whatever order and direction the merges were made. */
function survivorFinder(records: ResidentRecords): (id: string) => string {
  const mergedInto = new Map<string, string>();
  const survivorOf = (id: string): string => {
    const next = mergedInto.get(id);
    return next ? survivorOf(next) : id;
  };
  for (const { fromId, intoId } of living(records, 'merge')) {
    // A merge can arrive before one of its trackers.
    if (!records.tracker.has(fromId) || !records.tracker.has(intoId)) continue;
    const [lesser, greater] = [survivorOf(fromId), survivorOf(intoId)].sort(compareText);
    if (lesser !== greater) mergedInto.set(greater, lesser);
  }
  return survivorOf;
}

function joinOptions(options: Stored<'option'>[]): Option[] {
  return [...groupBy(options, (option) => nameKey(option.label)).values()].map((same) => {
    const { id, label, deletedAt } = same.find((option) => option.deletedAt === null) ?? same[0];
    return { id, label: shownName(label), memberIds: same.map((option) => option.id), removed: deletedAt !== null };
  });
}

/** Adds a number to duplicate names. The newer tracker always gets it, so that all devices agree. */
function suffixTwins(trackers: Tracker[]): void {
  const byAge = [...trackers].sort((a, b) => a.createdAt - b.createdAt || compareText(a.id, b.id));
  const byName = groupBy(byAge, (tracker) => nameKey(tracker.name));
  const taken = new Set(byName.keys());
  for (const [first, ...twins] of byName.values()) {
    for (const twin of twins) {
      twin.name = freeName(twin.name, (key) => taken.has(key));
      twin.twinOfId = first.id;
      taken.add(nameKey(twin.name));
    }
  }
}

/** All trackers in the user's order, deleted ones included. */
export function resolveTrackers(records: ResidentRecords): Tracker[] {
  const survivorOf = survivorFinder(records);
  const all = inOrder(records, [...records.tracker.values(), ...records.connectedTracker.values()]);
  const members = groupBy(all, (tracker) => survivorOf(tracker.id));
  const options = groupBy(inOrder(records, records.option.values()), (option) => survivorOf(option.trackerId));
  const trackers = all.flatMap((record): Tracker[] => {
    const memberIds = members.get(record.id)?.map((member) => member.id);
    if (!memberIds) return [];
    const names = { name: shownName(record.name), group: record.group && shownName(record.group) };
    return [{ ...record, ...names, memberIds, twinOfId: null, options: joinOptions(options.get(record.id) ?? []) }];
  });
  suffixTwins(trackers.filter((tracker) => tracker.deletedAt === null));
  return trackers;
}
