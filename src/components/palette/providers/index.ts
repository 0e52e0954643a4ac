import type { PaletteGroup, PaletteProvider, Search } from '@/components/palette/types';

import { findCheckinNotes, findCheckins } from './checkins';
import { findCommands } from './commands';
import { offerDay, offerLogDays } from './days';
import { findEntries } from './entries';
import { offerLogs } from './logs';
import { offerNewTracker } from './new-tracker';
import { offerTimers } from './timers';
import { findTrackers } from './trackers';

/** In the order that the palette shows them. */
const PROVIDERS: PaletteProvider[] = [
  offerLogDays,
  offerLogs,
  findTrackers,
  offerTimers,
  findCheckins,
  offerDay,
  findCommands,
  findEntries,
  findCheckinNotes,
  offerNewTracker,
];

export const answer = (search: Search): PaletteGroup[] =>
  PROVIDERS.map((provider) => provider(search)).filter(({ items }) => items.length > 0);
