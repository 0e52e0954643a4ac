import type { Tracker } from './catalog';
import { groupBy } from './collections';
import { fold, nameKey } from './names';

export interface Group {
  name: string;
  trackers: Tracker[];
}

/** A group exists while a tracker names it, and stands where its first tracker does. */
export function groupsOf(trackers: readonly Tracker[]): Group[] {
  const byKey = groupBy(trackers, ({ group }) => nameKey(group ?? ''));
  byKey.delete('');
  return [...byKey.values()].map((members) => ({ name: members[0].group!, trackers: members }));
}

export const findGroup = (trackers: readonly Tracker[], name: string): Group | undefined =>
  groupsOf(trackers).find((group) => nameKey(group.name) === nameKey(name));

export interface ListSection extends Group {
  kind: 'pinned' | 'group' | 'rest';
}

export interface ListView {
  showHidden: boolean;
  /** Where there is no sidebar to hold them, pinned trackers head the list. */
  pinsFirst: boolean;
  search?: string;
}

export function listSections(all: readonly Tracker[], { showHidden, pinsFirst, search = '' }: ListView): ListSection[] {
  const words = fold(search).split(/\s+/);
  const isShown = ({ name, group, hidden }: Tracker): boolean =>
    (showHidden || !hidden) && words.every((word) => fold(`${name} ${group ?? ''}`).includes(word));
  const isOnTop = (tracker: Tracker): boolean => pinsFirst && tracker.pinned;
  const sections: ListSection[] = [
    { kind: 'pinned', name: '', trackers: all.filter(isOnTop) },
    ...groupsOf(all).map((group) => ({ kind: 'group' as const, ...group })),
    { kind: 'rest', name: '', trackers: all.filter(({ group }) => !group?.trim()) },
  ];
  return sections.flatMap((section) => {
    const trackers = section.trackers.filter((one) => isShown(one) && isOnTop(one) === (section.kind === 'pinned'));
    return trackers.length > 0 ? [{ ...section, trackers }] : [];
  });
}
