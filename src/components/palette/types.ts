import type { App } from '@/context/app';
import type { Tracker } from '@/lib/catalog';
import type { CheckinSession } from '@/lib/checkins/checkins';
import type { LogReading } from '@/lib/phrases/log-line';
import type { LogContext } from '@/lib/phrases/log-when';
import type { Entry } from '@/lib/records';
import type { FormatContext } from '@/lib/text/format-context';
import type { Excerpt } from '@/lib/text/search';
import type { Calendar } from '@/lib/time/periods';
import type { Overview } from '@/lib/trackers/overview';
import type { ValueParts } from '@/lib/units/format';

export interface PaletteItem {
  id: string;
  icon: string;
  /** A tracker's colour, which puts the icon on a tile. */
  color?: string;
  title: string;
  /** Drawn in place of the title, with what was searched for in bold. */
  excerpt?: Excerpt;
  detail?: string;
  value?: ValueParts;
  shortcut?: string;
  checked?: boolean;
  problem?: string;
  warning?: string;
  /** Runs before the palette closes. If it returns nothing, the palette stays open with its text. */
  save?(): Promise<unknown>;
  /** Runs once the palette has closed. */
  run?(): void;
}

export interface PaletteGroup {
  title: string;
  items: PaletteItem[];
  /** The line could mean any of the items, so none is chosen for the user. */
  asks?: boolean;
}

/** The typed query, and the data that providers use to answer it. */
export interface Search {
  query: string;
  app: App;
  format: FormatContext;
  calendar: Calendar;
  /** Hidden ones are here only while Show Hidden is on. */
  trackers: readonly Tracker[];
  overviews: ReadonlyMap<string, Overview> | undefined;
  /** As they stood when the palette opened. */
  commands: readonly PaletteItem[];
  /** Undefined until the date parser has loaded. */
  logContext?: LogContext;
  readings: readonly LogReading[];
  entries: readonly Entry[];
  sessions: readonly CheckinSession[];
}

export type PaletteProvider = (search: Search) => PaletteGroup;
