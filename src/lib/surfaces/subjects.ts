import type { Catalog, Tracker } from '@/lib/catalog';
import { memberIdsOf } from '@/lib/catalog/values';
import { checkinsOf } from '@/lib/checkins/checkins';
import { hasOwnRow, listedName, withPartner } from '@/lib/checkins/pairs';
import { groupBy } from '@/lib/collections';
import { isLoggable } from '@/lib/kinds';
import type { FormatContext } from '@/lib/text/format-context';
import { trackersOnShow } from '@/lib/trackers/groups';

export const WIDGET_KINDS = ['log', 'trend', 'recent', 'checkin', 'streak', 'map'] as const;
export type WidgetKind = (typeof WIDGET_KINDS)[number];

/** What a widget can be pointed at: a tracker, a check-in or several trackers. */
export interface Subject {
  id: string;
  name: string;
  /** Every id that refers to it, so that a widget keeps working after its tracker is merged. */
  aliases: string[];
}

export interface SubjectWithTrackers extends Subject {
  trackers: Tracker[];
}

export const EVERYTHING = 'all';
export const WHAT_IS_LEFT = 'today';

/** The trackers that may be named outside the app. */
export const shownTrackers = (catalog: Catalog): Tracker[] => trackersOnShow(catalog, false);

const subjectFor = (catalog: Catalog, tracker: Tracker): SubjectWithTrackers => ({
  id: tracker.id,
  name: listedName(catalog, tracker),
  aliases: memberIdsOf(withPartner(catalog, tracker)),
  trackers: [tracker],
});

const together = (id: string, name: string, trackers: Tracker[]): SubjectWithTrackers[] =>
  trackers.length > 0 ? [{ id, name, aliases: [id], trackers }] : [];

/** What a widget of this kind can show. The first is the default for a new widget. */
export function subjectsOf({ t, catalog }: FormatContext, kind: WidgetKind): SubjectWithTrackers[] {
  const shown = shownTrackers(catalog).filter((tracker) => hasOwnRow(catalog, tracker));
  const alone = (tracker: Tracker): SubjectWithTrackers => subjectFor(catalog, tracker);
  const loggable = shown.filter(isLoggable);
  const everything = (trackers: Tracker[]): SubjectWithTrackers[] => together(EVERYTHING, t('widgets.all'), trackers);
  switch (kind) {
    case 'log':
      return loggable.map(alone);
    case 'trend':
      return shown.map(alone);
    case 'recent': {
      const pinned = shown.filter((tracker) => tracker.pinned);
      const groups = [...groupBy(shown, ({ group }) => group)];
      return [
        ...everything(shown),
        ...together('pinned', t('widgets.pinned'), pinned),
        ...groups.flatMap(([group, trackers]) => (group ? together(`group ${group}`, group, trackers) : [])),
      ];
    }
    case 'checkin':
      return [
        ...checkinsOf(catalog).map(({ id, name }) => ({ id, name, aliases: [id], trackers: [] })),
        ...together(WHAT_IS_LEFT, t('common.today'), shown),
      ];
    case 'streak':
      return [...everything(loggable), ...loggable.map(alone)];
    case 'map':
      return [...everything(loggable), ...loggable.filter(({ captureLocation }) => captureLocation).map(alone)];
  }
}

/** What the user has to make before a widget of this kind can show anything. */
export const neededBy = (kind: WidgetKind): 'checkins' | 'trackers' => (kind === 'checkin' ? 'checkins' : 'trackers');

/** An unknown id has no fallback, or the user might log to the wrong tracker out of habit. */
export const findSubject = <Found extends Subject>(subjects: readonly Found[], id: string | null): Found | undefined =>
  id === null ? subjects[0] : subjects.find(({ aliases }) => aliases.includes(id));
