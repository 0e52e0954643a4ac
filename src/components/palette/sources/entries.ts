import { openEntry } from '@/context/logging';
import { describeWhen, entryParts } from '@/lib/describe';
import { excerptOf, holdsWords } from '@/lib/search';

import type { PaletteSource } from '../types';

export const MOST_ENTRIES = 30;

export const findEntries: PaletteSource = ({ query, entries, wording, calendar }) => ({
  title: wording.t(entries.length < MOST_ENTRIES ? 'palette.groups.entries' : 'palette.groups.newestEntries', {
    most: MOST_ENTRIES,
  }),
  items: entries.flatMap((entry) => {
    const tracker = wording.catalog.trackerById.get(entry.trackerId);
    const words = [entry.text, entry.note].filter(Boolean).join(' · ');
    // Until this query is answered, the entries are those of the one before. The ones that still fit stay.
    if (!tracker || !holdsWords(words, query)) return [];
    return {
      id: `entry-${entry.id}`,
      icon: tracker.icon,
      color: tracker.color,
      title: words,
      excerpt: excerptOf(words, query),
      detail: `${tracker.name} · ${describeWhen(wording, entry, calendar)}`,
      value: entry.text === null ? entryParts(wording, tracker, entry) : undefined,
      run: () => openEntry(entry.id),
    };
  }),
});
