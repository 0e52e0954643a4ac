import type { Loggable } from './loggable';
import type { Subject, WidgetKind } from './subjects';
import type { WidgetLayout, WidgetSize } from './tree';

export const SURFACE_WORDS = ['title', 'log', 'logged', 'waiting', 'empty', 'write', 'gone'] as const;

/** All that is known outside the app. No hidden tracker is in it. */
export interface Snapshot {
  subjects: Record<WidgetKind, Subject[]>;
  loggables: Loggable[];
  words: Record<(typeof SURFACE_WORDS)[number], string>;
}

/** How a widget looks from an instant on, so that "Today" turns into "Yesterday" while the app is closed. */
export interface Frame extends Record<WidgetSize, { light: WidgetLayout; dark: WidgetLayout }> {
  from: number;
}

/** A widget's frames, the present one first. Null stands for a widget that hasn't been pointed at anything. */
export type FramesOf = (kind: WidgetKind, subjectId: string | null) => Promise<Frame[]>;
