import type { PaletteProvider } from '@/components/palette/types';
import { entryParts } from '@/lib/entries/describe';
import type { Entry } from '@/lib/records';
import { excerptOf, holdsWords, type Found } from '@/lib/text/search';
import { describeWhen } from '@/lib/time/describe';
import { openEntry } from '@/operations/open-log';

export const MOST_ENTRIES = 30;

export const findEntries: PaletteProvider = ({ query, entries, format, calendar }) => ({
  title: format.t(entries.length < MOST_ENTRIES ? 'palette.groups.entries' : 'palette.groups.newestEntries', {
    most: MOST_ENTRIES,
  }),
  items: entries.flatMap((entry: Found<Entry>) => {
    const tracker = format.catalog.trackerById.get(entry.trackerId);
    const words = [entry.text, entry.note, entry.attached].filter(Boolean).join(' · ');
    // The entries may still be the previous query's results, so show only those that match this one.
    if (!tracker || !holdsWords(words, query)) return [];
    return {
      id: `entry-${entry.id}`,
      icon: tracker.icon,
      color: tracker.color,
      title: words,
      excerpt: excerptOf(words, query),
      detail: `${tracker.name} · ${describeWhen(format, entry, calendar)}`,
      value: entry.text === null ? entryParts(format, tracker, entry) : undefined,
      run: () => openEntry(entry.id),
    };
  }),
});
