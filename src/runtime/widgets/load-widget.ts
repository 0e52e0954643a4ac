import type { Reader } from '@/db/reader';
import { loadAgendas } from '@/db/repos/agenda';
import { loadLastSessions } from '@/db/repos/last-sessions';
import { loadLatest } from '@/db/repos/latest';
import { loadOverviews } from '@/db/repos/overview';
import { loadSpots } from '@/db/repos/spots';
import { loadStreak } from '@/db/repos/streaks';
import { findCheckin } from '@/lib/checkins/checkins';
import { mapColors } from '@/lib/map/colors';
import type { OpenAtlas } from '@/lib/map/open-atlas';
import { blankLayout } from '@/lib/surfaces/layouts/blank';
import { checkinLayout } from '@/lib/surfaces/layouts/checkin';
import { logLayout } from '@/lib/surfaces/layouts/log';
import { mapLayout, mapScene, type MapScene } from '@/lib/surfaces/layouts/map';
import type { WidgetContext } from '@/lib/surfaces/layouts/parts';
import { RECENT_ROWS, recentLayout } from '@/lib/surfaces/layouts/recent';
import { streakLayout } from '@/lib/surfaces/layouts/streak';
import { todayLayout } from '@/lib/surfaces/layouts/today';
import { trendLayout } from '@/lib/surfaces/layouts/trend';
import {
  EVERYTHING,
  neededBy,
  subjectsOf,
  WHAT_IS_LEFT,
  type SubjectWithTrackers,
  type WidgetKind,
} from '@/lib/surfaces/subjects';
import type { WidgetLayout, WidgetSize } from '@/lib/surfaces/tree';
import { oneDay } from '@/lib/time/days';
import type { Calendar } from '@/lib/time/periods';
import { defineQuery } from '@/queries/define';

/** A widget's data, ready to be laid out in any size and theme without holding the database. */
interface LoadedWidget {
  needsAtlas?: boolean;
  layout(context: WidgetContext, atlas?: OpenAtlas): WidgetLayout;
}

/** Limited so that years of history don't slow the map down. */
const MAPPED_DAYS = 90;

type Loader = (reader: Reader, subject: SubjectWithTrackers, calendar: Calendar) => Promise<LoadedWidget>;

const fromOverview =
  (layout: typeof logLayout): Loader =>
  async (reader, { trackers }, calendar) => {
    const [overview] = await loadOverviews(reader, trackers, calendar);
    return { layout: (context) => layout(context, trackers[0], overview) };
  };

const LOADERS: Record<WidgetKind, Loader> = {
  log: fromOverview(logLayout),
  trend: fromOverview(trendLayout),

  async recent(reader, { trackers }, calendar) {
    const latest = await loadLatest(reader, trackers);
    const lastLogged = ({ id }: { id: string }): number => latest.get(id)?.at ?? Number.MIN_SAFE_INTEGER;
    const recent = [...trackers].sort((a, b) => lastLogged(b) - lastLogged(a)).slice(0, RECENT_ROWS);
    const overviews = await loadOverviews(reader, recent, calendar);
    return { layout: (context) => recentLayout(context, recent, overviews) };
  },

  async checkin(reader, { id }, calendar) {
    if (id === WHAT_IS_LEFT) {
      const [items] = await loadAgendas(reader, oneDay(calendar.today), calendar, false);
      return { layout: (context) => todayLayout(context, items) };
    }
    const checkin = findCheckin(reader.catalog, id);
    const last = (await loadLastSessions(reader)).get(id);
    return { layout: (context) => (checkin ? checkinLayout(context, checkin, last) : blankLayout(context, 'gone')) };
  },

  async streak(reader, { id, trackers }, calendar) {
    const tracker = id === EVERYTHING ? null : trackers[0];
    const streak = await loadStreak(reader, tracker, calendar);
    return { layout: (context) => streakLayout(context, tracker, streak) };
  },

  async map(reader, subject, { today }) {
    const spots = await loadSpots(reader, subject.trackers, { from: today - MAPPED_DAYS + 1, to: today });
    if (spots.length === 0) return { layout: (context) => blankLayout(context, 'places') };
    const scenes: Partial<Record<WidgetSize, MapScene>> = {};
    return {
      needsAtlas: true,
      layout(context, atlas) {
        const scene = (scenes[context.size] ??= mapScene(atlas!, spots, context.size));
        return mapLayout(context, subject, scene, mapColors(context.theme, 0));
      },
    };
  },
};

export async function loadWidget(
  reader: Reader,
  kind: WidgetKind,
  subject: SubjectWithTrackers | undefined,
  calendar: Calendar,
): Promise<LoadedWidget> {
  if (subject) return LOADERS[kind](reader, subject, calendar);
  const lack = neededBy(kind);
  return { layout: (context) => blankLayout(context, subjectsOf(context, kind).length > 0 ? 'gone' : lack) };
}

/** For the gallery, which shows each widget live. */
export const widgetQuery = defineQuery('widget', loadWidget, {
  trackers: 'all',
  types: ['checkin', 'session', 'place'],
});
