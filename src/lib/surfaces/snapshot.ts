import type { Loggable } from './loggable';
import type { Subject, WidgetKind } from './subjects';
import type { WidgetLayout, WidgetSize } from './tree';

export const SURFACE_WORDS = ['title', 'log', 'logged', 'waiting', 'empty', 'write', 'gone'] as const;

/** The data published to widgets, the watch and the voice assistant. It excludes hidden trackers. */
export interface Snapshot {
  subjects: Record<WidgetKind, Subject[]>;
  loggables: Loggable[];
  /** When each loggable's status goes out of date. */
  dayEndsAt: number;
  words: Record<(typeof SURFACE_WORDS)[number], string>;
}

/** How a widget looks from an instant on, so that "Today" turns into "Yesterday" while the app is closed. */
export interface Frame extends Record<WidgetSize, { light: WidgetLayout; dark: WidgetLayout }> {
  from: number;
}

/** A widget's frames, current one first. A null id means that the widget hasn't been configured. */
export type FramesOf = (kind: WidgetKind, subjectId: string | null) => Promise<Frame[]>;
