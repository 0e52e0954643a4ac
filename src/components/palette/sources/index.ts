import type { PaletteGroup, PaletteSource, Search } from '../types';
import { findCommands } from './commands';
import { findEntries } from './entries';
import { offerLogs } from './logs';
import { findTrackers } from './trackers';

/** In the order that the palette shows them. */
const SOURCES: PaletteSource[] = [offerLogs, findTrackers, findCommands, findEntries];

export const answer = (search: Search): PaletteGroup[] =>
  SOURCES.map((source) => source(search)).filter(({ items }) => items.length > 0);
