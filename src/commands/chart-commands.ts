import { openLinks, openMarker, openRecap } from '@/operations/open-charts';

import { onTracker } from './tracker-commands';
import type { Command } from './types';

const hasTrackers: Command['when'] = ({ catalog }) => catalog.trackers.length > 0;

export const CHART_COMMANDS: Command[] = [
  {
    id: 'go./review',
    title: 'recap.title',
    icon: 'ribbon-outline',
    menus: { go: 220 },
    when: hasTrackers,
    run: () => openRecap(),
  },
  onTracker(180, {
    id: 'tracker.links',
    title: 'links.command',
    icon: 'git-network-outline',
    run: ({ tracker }) => openLinks(tracker.id),
  }),
  onTracker(190, {
    id: 'tracker.ownMarker',
    title: 'markers.command',
    icon: 'flag-outline',
    // The menu bar and the palette have the next one, which needs no tracker.
    menus: { tracker: undefined },
    inPalette: false,
    run: ({ tracker }) => openMarker({ tracker: tracker.id }),
  }),
  {
    id: 'tracker.marker',
    title: 'markers.command',
    icon: 'flag-outline',
    opensDialog: true,
    menus: { tracker: 190 },
    when: hasTrackers,
    run: ({ tracker }) => openMarker({ tracker: tracker?.id }),
  },
];
