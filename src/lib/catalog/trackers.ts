import { groupBy } from '@/lib/collections';
import type { Stored } from '@/lib/records';
import { freeName, nameKey, shownName } from '@/lib/text/names';

import { survivorFinder } from './merges';
import { compareText, inOrder } from './order';
import type { Option, ResidentRecords, Tracker } from './types';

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
  const options = groupBy(inOrder(records, records.option.values()), (option) => survivorOf(option.trackerId).id);
  const trackers = all.flatMap((record): Tracker[] => {
    const merged = survivorOf(record.id);
    if (merged.id !== record.id) return [];
    const names = { name: shownName(record.name), group: record.group && shownName(record.group) };
    return [{ ...record, ...names, ...merged, twinOfId: null, options: joinOptions(options.get(record.id) ?? []) }];
  });
  suffixTwins(trackers.filter((tracker) => tracker.deletedAt === null));
  return trackers;
}
