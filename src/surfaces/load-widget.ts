import { mapColors } from '@/components/map/map-colors';
import type { Reader } from '@/db/reader';
import { loadLatest } from '@/db/repos/latest';
import { loadOverviews } from '@/db/repos/overview';
import { loadLastSessions } from '@/db/repos/sessions';
import { loadSpots } from '@/db/repos/spots';
import { loadStreak } from '@/db/repos/streaks';
import { findCheckin } from '@/lib/checkins/checkins';
import type { OpenAtlas } from '@/lib/map/open-atlas';
import { blankFace } from '@/lib/surfaces/faces/blank';
import { checkinFace } from '@/lib/surfaces/faces/checkin';
import { logFace } from '@/lib/surfaces/faces/log';
import { mapFace, mapScene, type MapScene } from '@/lib/surfaces/faces/map';
import type { Painter } from '@/lib/surfaces/faces/parts';
import { RECENT_ROWS, recentFace } from '@/lib/surfaces/faces/recent';
import { streakFace } from '@/lib/surfaces/faces/streak';
import { trendFace } from '@/lib/surfaces/faces/trend';
import { EVERYTHING, subjectsOf, type SubjectWithTrackers, type WidgetKind } from '@/lib/surfaces/subjects';
import type { Face, FaceSize } from '@/lib/surfaces/tree';
import type { Calendar } from '@/lib/time/periods';

/** A widget's data, ready to be laid out in any size and theme without holding the database. */
interface LoadedWidget {
  needsAtlas?: boolean;
  face(painter: Painter, atlas?: OpenAtlas): Face;
}

/** Bounded, so that years of history cost the map no more. */
const MAPPED_DAYS = 90;

type Loader = (reader: Reader, subject: SubjectWithTrackers, calendar: Calendar) => Promise<LoadedWidget>;

const fromOverview =
  (face: typeof logFace): Loader =>
  async (reader, { trackers }, calendar) => {
    const [overview] = await loadOverviews(reader, trackers, calendar);
    return { face: (painter) => face(painter, trackers[0], overview) };
  };

const LOADERS: Record<WidgetKind, Loader> = {
  log: fromOverview(logFace),
  trend: fromOverview(trendFace),

  async recent(reader, { trackers }, calendar) {
    const latest = await loadLatest(reader, trackers);
    const lastLogged = ({ id }: { id: string }): number => latest.get(id)?.at ?? Number.MIN_SAFE_INTEGER;
    const recent = [...trackers].sort((a, b) => lastLogged(b) - lastLogged(a)).slice(0, RECENT_ROWS);
    const overviews = await loadOverviews(reader, recent, calendar);
    return { face: (painter) => recentFace(painter, recent, overviews) };
  },

  async checkin(reader, { id }) {
    const checkin = findCheckin(reader.catalog, id);
    const last = (await loadLastSessions(reader)).get(id);
    return { face: (painter) => (checkin ? checkinFace(painter, checkin, last) : blankFace(painter, 'gone')) };
  },

  async streak(reader, { id, trackers }, calendar) {
    const tracker = id === EVERYTHING ? null : trackers[0];
    const streak = await loadStreak(reader, tracker, calendar);
    return { face: (painter) => streakFace(painter, tracker, streak) };
  },

  async map(reader, subject, { today }) {
    const spots = await loadSpots(reader, subject.trackers, { from: today - MAPPED_DAYS + 1, to: today });
    if (spots.length === 0) return { face: (painter) => blankFace(painter, 'places') };
    const scenes: Partial<Record<FaceSize, MapScene>> = {};
    return {
      needsAtlas: true,
      face(painter, atlas) {
        const scene = (scenes[painter.size] ??= mapScene(atlas!, spots, painter.size));
        return mapFace(painter, subject, scene, mapColors(painter.theme, 0));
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
  const lack = kind === 'checkin' ? 'checkins' : 'trackers';
  return { face: (painter) => blankFace(painter, subjectsOf(painter, kind).length > 0 ? 'gone' : lack) };
}
