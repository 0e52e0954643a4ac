import type { PaletteGroup, PaletteProvider, Search } from '@/components/palette/types';

import { findCheckinNotes, findCheckins } from './checkins';
import { findCommands } from './commands';
import { offerDay, offerLogDays } from './days';
import { findEntries } from './entries';
import { offerLogs } from './logs';
import { offerNewTracker } from './new-tracker';
import { offerTimers } from './timers';
import { findTrackers } from './trackers';

/** In the order that the palette shows them, after logs for several days and before a new tracker. */
const PROVIDERS: PaletteProvider[] = [
  offerLogs,
  findTrackers,
  offerTimers,
  findCheckins,
  offerDay,
  findCommands,
  findEntries,
  findCheckinNotes,
];

export function answer(search: Search): PaletteGroup[] {
  const days = offerLogDays(search);
  // "vitamins last 3 days" is a log, so it isn't offered as a tracker's name.
  const others = days.items.length > 0 ? PROVIDERS : [...PROVIDERS, offerNewTracker];
  return [days, ...others.map((provider) => provider(search))].filter(({ items }) => items.length > 0);
}
