import type { Reader } from '@/db/reader';
import { loadJudgements } from '@/db/repos/day-history';
import { loadLatest } from '@/db/repos/latest';
import type { Store } from '@/db/store';
import { recordOf } from '@/lib/collections';
import { openAtlas } from '@/lib/map/open-atlas';
import { dictatedCheckins } from '@/lib/surfaces/dictation';
import type { WidgetContext } from '@/lib/surfaces/layouts/parts';
import { layoutWithoutValues } from '@/lib/surfaces/layouts/without-values';
import { isLoggableOutside, loggableOf } from '@/lib/surfaces/loggable';
import { SURFACE_WORDS, type Frame, type Snapshot } from '@/lib/surfaces/snapshot';
import { findSubject, shownTrackers, subjectsOf, WIDGET_KINDS, type WidgetKind } from '@/lib/surfaces/subjects';
import type { WidgetSize } from '@/lib/surfaces/tree';
import { currentLook, type Look } from '@/lib/theme/looks';
import { buildTheme, type Theme } from '@/lib/theme/palette';
import { calendarNow } from '@/lib/time/calendar';
import { startOfDay } from '@/lib/time/days';
import type { Calendar } from '@/lib/time/periods';
import type { Clock } from '@/platform/clock/types';

import { loadWidget } from './load-widget';

/** The user's language and region, the icon font, and whether they want values kept off widgets. */
export type WidgetLocale = Pick<WidgetContext, 't' | 'locale' | 'glyph'> & { hidesValues?: boolean };

/** The days on which today's label changes: to "Yesterday", then to a weekday, then to a date. */
const DAYS_AHEAD = [0, 1, 2, 7];

// A theme remembers the accents that it has worked out.
const themes = new WeakMap<Look, Record<'light' | 'dark', Theme>>();

function themesOf(look: Look): Record<'light' | 'dark', Theme> {
  if (!themes.has(look)) themes.set(look, { light: buildTheme(look, false), dark: buildTheme(look, true) });
  return themes.get(look)!;
}

export function calendarOf({ catalog, clock }: Omit<Reader, 'sql'>, { locale }: WidgetLocale, daysAhead = 0): Calendar {
  const calendar = calendarNow(catalog, clock, locale);
  return { ...calendar, today: calendar.today + daysAhead };
}

export async function loadSnapshot(reader: Reader, widgetLocale: WidgetLocale): Promise<Snapshot> {
  const { catalog } = reader;
  // A watch is always dark.
  const context = {
    ...widgetLocale,
    catalog,
    theme: themesOf(currentLook(catalog)).dark,
    calendar: calendarOf(reader, widgetLocale),
  };
  const trackers = shownTrackers(catalog)
    .filter(isLoggableOutside)
    .sort((a, b) => Number(b.pinned) - Number(a.pinned));
  const { today, dayStart } = context.calendar;
  const [latest, judgements] = await Promise.all([
    loadLatest(reader, trackers),
    loadJudgements(reader, trackers, today, context.calendar),
  ]);
  const loggables = trackers.map((tracker, index) =>
    widgetLocale.hidesValues
      ? { ...loggableOf(context, tracker, undefined, judgements[index]), status: null }
      : loggableOf(context, tracker, latest.get(tracker.id), judgements[index]),
  );
  return {
    subjects: recordOf(WIDGET_KINDS, (kind) =>
      subjectsOf(context, kind).map(({ id, name, aliases }) => ({ id, name, aliases })),
    ),
    loggables: [...loggables, ...dictatedCheckins(context)],
    dayEndsAt: startOfDay(today + 1, dayStart, reader.clock),
    words: recordOf(SURFACE_WORDS, (word) => widgetLocale.t(`widgets.outside.${word}`)),
  };
}

/** Each frame queues its own short read and is laid out afterwards, so that widgets don't hold up saves. */
export async function loadFrames(
  store: Store,
  widgetLocale: WidgetLocale,
  kind: WidgetKind,
  id: string | null,
): Promise<Frame[]> {
  const frames: Frame[] = [];
  for (const daysAhead of kind === 'map' ? [0] : DAYS_AHEAD) {
    const { catalog, clock } = store;
    const format = { ...widgetLocale, catalog };
    const calendar = calendarOf(store, widgetLocale, daysAhead);
    const subject = findSubject(subjectsOf(format, kind), id);
    const from = startOfDay(calendar.today, calendar.dayStart, clock);
    // A later frame shows the entries whose time will have come by then.
    const then: Clock = { now: () => Math.max(from, clock.now()), offsetAt: (at) => clock.offsetAt(at) };
    const widget: Awaited<ReturnType<typeof loadWidget>> =
      subject && widgetLocale.hidesValues
        ? { layout: (context) => layoutWithoutValues(context, kind, subject) }
        : await store.read((reader) => loadWidget({ ...reader, clock: then }, kind, subject, calendar));
    const atlas = widget.needsAtlas ? await openAtlas() : undefined;
    const layoutsIn = (size: WidgetSize): Frame[WidgetSize] =>
      recordOf(['light', 'dark'], (mode) =>
        widget.layout({ ...format, calendar, size, theme: themesOf(currentLook(catalog))[mode] }, atlas),
      );
    frames.push({ from, small: layoutsIn('small'), medium: layoutsIn('medium') });
    if (!subject) break;
  }
  return frames;
}
