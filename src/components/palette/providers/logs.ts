import type { PaletteItem, PaletteProvider, Search } from '@/components/palette/types';
import { placeEntry } from '@/lib/entries/place';
import { setsOwnTime } from '@/lib/kinds';
import { describeLogReading, type LogReading } from '@/lib/phrases/log-line';
import { dayOf, momentNow } from '@/lib/time/days';
import { describeDay } from '@/lib/time/describe';
import { logNow } from '@/operations/logging';

import { describeLog } from './log-words';
import { growIntoSet, setLogs, setsIn } from './sets';

/** The day that a time of day will count for, since its value already says the time. */
function describeOwnDay({ app: { store }, format, calendar }: Search, { tracker, entry }: LogReading): string {
  const { moment } = placeEntry(store, tracker, entry.value, entry.moment ?? momentNow(store.clock), !!entry.moment);
  return describeDay(format, dayOf(moment, calendar.dayStart), calendar.today);
}

function trackerLog(search: Search, reading: LogReading, index: number): PaletteItem {
  const { app, format, calendar } = search;
  const { tracker, entry, problem } = reading;
  const { name, icon, color } = tracker;
  const look = { id: `log-${index}`, icon, color };
  if (problem)
    return growIntoSet(search, reading) ?? { ...look, title: name, problem: format.t(problem.key, problem.params) };

  const described = describeLogReading(format, reading, calendar);
  const when = setsOwnTime(tracker) ? describeOwnDay(search, reading) : described.when;
  return {
    ...look,
    ...describeLog(search, { name, value: described.value, when, note: entry.note, moment: entry.moment }),
    save: () => logNow(app, entry),
  };
}

export const offerLogs: PaletteProvider = (search) => {
  const sets = setsIn(search);
  const items =
    sets.length > 0
      ? setLogs(search, sets)
      : search.readings.map((reading, index) => trackerLog(search, reading, index));
  const asks = items.length > 1;
  return { title: search.format.t(asks ? 'palette.groups.whichTracker' : 'common.log'), asks, items };
};
