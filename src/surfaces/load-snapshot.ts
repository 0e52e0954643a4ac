import type { Reader } from '@/db/reader';
import { loadLatest } from '@/db/repos/latest';
import type { Store } from '@/db/store';
import { calendarNow } from '@/lib/calendar';
import { isLoggable } from '@/lib/catalog/values';
import { recordOf } from '@/lib/collections';
import { openAtlas } from '@/lib/map/open-atlas';
import type { Painter } from '@/lib/surfaces/faces/parts';
import { loggableOf } from '@/lib/surfaces/loggable';
import { SURFACE_WORDS, type Frame, type Snapshot } from '@/lib/surfaces/snapshot';
import { findSubject, shownTrackers, subjectsOf, WIDGET_KINDS, type WidgetKind } from '@/lib/surfaces/subjects';
import type { FaceSize } from '@/lib/surfaces/tree';
import { currentLook, type Look } from '@/lib/theme/looks';
import { buildTheme, type Theme } from '@/lib/theme/palette';
import { DAY, MINUTE, momentOfWallTime } from '@/lib/time/days';
import type { Calendar } from '@/lib/time/periods';

import { loadWidget } from './load-widget';

/** The user's language and region, and the icon font. */
export type Voice = Pick<Painter, 't' | 'locale' | 'glyph'>;

/** The days on which words for today go out of date: it becomes yesterday, then a weekday, then a date. */
const DAYS_AHEAD = [0, 1, 2, 7];

// A theme remembers the accents that it has worked out.
const themes = new WeakMap<Look, Record<'light' | 'dark', Theme>>();

function themesOf(look: Look): Record<'light' | 'dark', Theme> {
  if (!themes.has(look)) themes.set(look, { light: buildTheme(look, false), dark: buildTheme(look, true) });
  return themes.get(look)!;
}

export function calendarOf({ catalog, clock }: Omit<Reader, 'sql'>, { locale }: Voice, daysAhead = 0): Calendar {
  const calendar = calendarNow(catalog, clock, locale);
  return { ...calendar, today: calendar.today + daysAhead };
}

export async function loadSnapshot(reader: Reader, voice: Voice): Promise<Snapshot> {
  const { catalog } = reader;
  // A watch is always dark.
  const painter = {
    ...voice,
    catalog,
    theme: themesOf(currentLook(catalog)).dark,
    calendar: calendarOf(reader, voice),
  };
  const trackers = shownTrackers(catalog)
    .filter((tracker) => isLoggable(tracker) && tracker.kind !== 'color')
    .sort((a, b) => Number(b.pinned) - Number(a.pinned));
  const latest = await loadLatest(reader, trackers);
  return {
    subjects: recordOf(WIDGET_KINDS, (kind) =>
      subjectsOf(painter, kind).map(({ id, name, aliases }) => ({ id, name, aliases })),
    ),
    loggables: trackers.map((tracker) => loggableOf(painter, tracker, latest.get(tracker.id))),
    words: recordOf(SURFACE_WORDS, (word) => voice.t(`widgets.outside.${word}`)),
  };
}

/** Each frame takes its own short turn at the database, and is laid out after it, so that no save waits for a widget. */
export async function loadFrames(store: Store, voice: Voice, kind: WidgetKind, id: string | null): Promise<Frame[]> {
  const frames: Frame[] = [];
  for (const daysAhead of kind === 'map' ? [0] : DAYS_AHEAD) {
    const { catalog, clock } = store;
    const wording = { ...voice, catalog };
    const calendar = calendarOf(store, voice, daysAhead);
    const subject = findSubject(subjectsOf(wording, kind), id);
    const widget = await store.read((reader) => loadWidget(reader, kind, subject, calendar));
    const atlas = widget.needsAtlas ? await openAtlas() : undefined;
    const facesIn = (size: FaceSize): Frame[FaceSize] =>
      recordOf(['light', 'dark'], (mode) =>
        widget.face({ ...wording, calendar, size, theme: themesOf(currentLook(catalog))[mode] }, atlas),
      );
    const from = momentOfWallTime(calendar.today * DAY + calendar.dayStart * MINUTE, clock).at;
    frames.push({ from, small: facesIn('small'), medium: facesIn('medium') });
    if (!subject) break;
  }
  return frames;
}
