import { NAMED_COLORS } from '@/constants/colors';
import type { Translate } from '@/lib/text/problem';
import type { ValueParts } from '@/lib/units/format';

import { compareText } from './order';
import type { Catalog, Tracker } from './types';

// With Show Hidden off, lists leave hidden trackers out. But a formula, a check-in or a rule still has to mention one,
// so screens get a catalog in which it has an alias and a plain look. They then can't name it, even by mistake.

type Lists = Pick<Catalog, 'trackers' | 'deletedTrackers' | 'trackerById' | 'pairs'>;
type Concealed = Tracker & { ownName?: string };

export const CONCEALED_VALUE: ValueParts = { figure: '•••', unit: '' };

export const isConcealed = (tracker: object | undefined): boolean => tracker !== undefined && 'ownName' in tracker;

/** For matching what the user has typed. It is never to be shown. */
export const ownNameOf = ({ name, ownName }: Pick<Concealed, 'name' | 'ownName'>): string => ownName ?? name;

/** A formula that used it would show its values, so none can be written until the user unlocks. */
export const isLockedAway = (tracker: Pick<Concealed, 'name' | 'ownName'>): boolean => tracker.ownName === '';

/** For a tracker in a backup or a folder, which has no alias. */
export const nameUnlessHidden = ({ name, hidden }: Pick<Tracker, 'name' | 'hidden'>): string | null =>
  hidden ? null : name;

/** Each hidden tracker with its alias. They differ, so that a formula's text can be read back. */
export function aliasesOf(lists: Pick<Lists, 'trackers' | 'deletedTrackers'>, t: Translate): [Tracker, string][] {
  const hidden = [...lists.trackers, ...lists.deletedTrackers].filter((tracker) => tracker.hidden);
  const alias = hidden.length > 0 ? t('lock.hidden.name') : '';
  return hidden
    .sort((a, b) => compareText(a.id, b.id))
    .map((tracker, index) => [tracker, hidden.length > 1 ? `${alias} ${index + 1}` : alias]);
}

/** Null if no tracker is hidden. While they are locked, not even typing one's name finds it. */
export function concealHidden(lists: Lists, t: Translate, locked = false): Lists | null {
  const look = { icon: 'eye-off', color: NAMED_COLORS.gray, group: null, defaultValue: null, twinOfId: null };
  const concealed = new Map<string, Concealed>(
    aliasesOf(lists, t).map(([tracker, name]) => [
      tracker.id,
      { ...tracker, ...look, name, ownName: locked ? '' : tracker.name },
    ]),
  );
  if (concealed.size === 0) return null;
  const shown = (tracker: Tracker): Tracker => concealed.get(tracker.id) ?? tracker;
  return {
    trackers: lists.trackers.map(shown),
    deletedTrackers: lists.deletedTrackers.map(shown),
    trackerById: new Map(Array.from(lists.trackerById, ([id, tracker]) => [id, shown(tracker)])),
    pairs: lists.pairs.map((pair) => ({ ...pair, first: shown(pair.first), second: shown(pair.second) })),
  };
}
