import type { Catalog, Tracker } from '@/lib/catalog';
import { withPartner } from '@/lib/checkins/pairs';
import type { Stored } from '@/lib/records';
import { shownName } from '@/lib/text/names';
import type { Day, DayRange } from '@/lib/time/days';

export type DayMarker = Stored<'marker'>;
export type MarkerDraft = Pick<DayMarker, 'trackerId' | 'day' | 'label'>;

/** The markers of these trackers and those for all of them, oldest first. */
export function markersOf(catalog: Catalog, given: readonly Tracker[]): DayMarker[] {
  const trackers = given.flatMap((tracker) => withPartner(catalog, tracker));
  const holds = ({ trackerId }: DayMarker): boolean =>
    trackerId === null || trackers.some(({ memberIds }) => memberIds.includes(trackerId));
  return [...catalog.records.marker.values()]
    .filter((marker) => marker.deletedAt === null && holds(marker))
    .map((marker) => ({ ...marker, label: shownName(marker.label) }))
    .sort((a, b) => a.day - b.day);
}

/** Further off than the most, a difference says more about the year than about the marker. */
const SIDE_DAYS = { least: 30, most: 90 };

/** The days to compare: those from the marker on, and as many before it. The tracker's own other markers end both. */
export function sidesOf(
  catalog: Catalog,
  tracker: Tracker,
  { day, id }: { day: Day; id?: string },
  today: Day,
): DayRange[] {
  const others = markersOf(catalog, [tracker]).flatMap((other) =>
    other.trackerId && other.id !== id ? other.day : [],
  );
  const to = Math.min(
    today,
    day + SIDE_DAYS.most - 1,
    ...others.filter((other) => other > day).map((next) => next - 1),
  );
  const from = Math.max(day - Math.max(SIDE_DAYS.least, to - day + 1), ...others.filter((other) => other < day));
  return [
    { from, to: Math.min(day - 1, today) },
    { from: day, to },
  ];
}
