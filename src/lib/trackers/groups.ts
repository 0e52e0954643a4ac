import { inOrder, type Catalog, type Tracker } from '@/lib/catalog';
import { hasOwnRow, listedName, withPartner } from '@/lib/checkins/pairs';
import { groupBy } from '@/lib/collections';
import { nameKey } from '@/lib/text/names';
import { passesFilter } from '@/lib/text/search';

export interface Group {
  name: string;
  trackers: Tracker[];
}

/** Groups are derived from the trackers' `group` field, and ordered by their first tracker. */
export function groupsOf(trackers: readonly Tracker[]): Group[] {
  const byKey = groupBy(trackers, ({ group }) => nameKey(group ?? ''));
  byKey.delete('');
  return [...byKey.values()].map((members) => ({ name: members[0].group!, trackers: members }));
}

export const findGroup = (trackers: readonly Tracker[], name: string): Group | undefined =>
  groupsOf(trackers).find((group) => nameKey(group.name) === nameKey(name));

/** Pins have positions of their own, so that arranging them leaves the groups alone. */
export const pinIdOf = (trackerId: string): string => `pin:${trackerId}`;

export function pinnedTrackers(catalog: Catalog): Tracker[] {
  const { records } = catalog;
  const trackers = catalog.trackers.filter((tracker) => hasOwnRow(catalog, tracker));
  const pins = trackers.flatMap((tracker) => (tracker.pinned ? [{ id: pinIdOf(tracker.id), tracker }] : []));
  return inOrder(records, pins).map(({ tracker }) => tracker);
}

/** Leaves out the hidden ones, unless Show Hidden is on. */
export const onShow = (trackers: readonly Tracker[], showHidden: boolean): Tracker[] =>
  trackers.filter(({ hidden }) => showHidden || !hidden);

export const trackersOnShow = (catalog: Catalog, showHidden: boolean): Tracker[] =>
  onShow(catalog.trackers, showHidden);

export interface ListSection extends Group {
  kind: 'pinned' | 'group' | 'rest';
}

interface ListView {
  showHidden: boolean;
  /** Where there is no sidebar to hold them, pinned trackers head the list. */
  pinsFirst: boolean;
  search?: string;
}

export function listSections(catalog: Catalog, { showHidden, pinsFirst, search = '' }: ListView): ListSection[] {
  const wordsOf = (tracker: Tracker): string =>
    [listedName(catalog, tracker), ...withPartner(catalog, tracker).map(({ name }) => name), tracker.group].join(' ');
  const isShown = (tracker: Tracker): boolean =>
    (showHidden || !tracker.hidden) &&
    hasOwnRow(catalog, tracker) &&
    (!search || passesFilter(wordsOf(tracker), search));
  const isOnTop = (tracker: Tracker): boolean => pinsFirst && tracker.pinned;
  const sections: ListSection[] = [
    { kind: 'pinned', name: '', trackers: pinnedTrackers(catalog) },
    ...groupsOf(catalog.trackers).map((group) => ({ kind: 'group' as const, ...group })),
    { kind: 'rest', name: '', trackers: catalog.trackers.filter(({ group }) => !group?.trim()) },
  ];
  return sections.flatMap((section) => {
    const trackers = section.trackers.filter((one) => isShown(one) && isOnTop(one) === (section.kind === 'pinned'));
    return trackers.length > 0 ? [{ ...section, trackers }] : [];
  });
}

/** Trackers group by group, with pinned ones in their groups. */
export const listOrder = (catalog: Catalog, showHidden: boolean): Tracker[] =>
  listSections(catalog, { showHidden, pinsFirst: false }).flatMap((section) => section.trackers);
