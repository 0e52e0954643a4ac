import { textProblem } from '@/lib/text/names';
import { dayOf, wallTime, type Day, type Moment } from '@/lib/time/days';
import type { Clock } from '@/platform/clock/types';
import type { Progress } from '@/transfer/progress';

import { BadRows } from '../outcome';
import { progressPacer } from '../pace';
import { joinNotes } from '../readers/table';
import type { CheckinTarget } from '../trackers/checkins';
import type { Target } from '../trackers/targets';
import type { Chunk, ImportContext } from '../types';
import type { Conventions } from './conventions';
import { momentReader } from './moments';
import { valueReaders, type Reading } from './values';

/** An entry as the file gives it. */
export interface FileEntry extends Moment, Reading {
  line: number;
  note: string;
  /** A time without an offset is taken as written, so that the import key is the same in every time zone. */
  keyTime: number;
  pastCheckin?: PastCheckinInFile;
}

/** The entries of one run of a check-in. */
export interface PastCheckinInFile {
  checkin: CheckinTarget;
  entries: FileEntry[];
  /** The session of those of them that are already here. */
  sessionId?: string;
  /** Those that are here without one. They join the session that the others get. */
  looseIds?: string[];
}

/** All that has been decided about how to read a file's rows. */
export interface Setup {
  conventions: Conventions;
  targets: Target[];
  checkins: CheckinTarget[];
  clock: Clock;
  context: ImportContext;
}

/** Returns the entries of the included trackers, oldest first, their skipped days, and the rows that cannot be read. */
export async function readEntries(
  chunks: Iterable<Chunk>,
  { conventions, targets, checkins, clock, context }: Setup,
  progress: Progress,
): Promise<{ entries: FileEntry[]; skips: Map<string, Day[]>; badRows: BadRows }> {
  const pace = progressPacer(progress);
  const readMoment = momentReader(conventions, clock);
  const readers = valueReaders(
    targets.filter(({ included }) => included),
    conventions.mark,
    context,
  );
  const checkinById = new Map(checkins.filter(({ included }) => included).map((one) => [one.set.id, one]));
  const pastCheckins = new Map<string, PastCheckinInFile>();
  const skips = new Map([...readers.keys()].map((id): [string, Day[]] => [id, []]));
  const lastCounted = new Map<Target, number>();
  const [entries, badRows] = [[] as FileEntry[], new BadRows()];

  for (const { rows, sheet, share } of chunks) {
    for (const row of rows) {
      if ('reason' in row) badRows.add({ ...row, sheet });
      if ('reason' in row || !row.items.some(({ series }) => readers.has(series.id))) continue;
      const { line, pastCheckinId = entries.length } = row;
      const moment = textProblem(row.note) ?? readMoment(row);
      if ('key' in moment) {
        badRows.add({ line, sheet, reason: moment });
        continue;
      }
      const { at, utcOffset } = moment;
      const keyTime = moment.zoned ? at : wallTime(moment);
      for (const item of row.items) {
        if (item.isSkip) skips.get(item.series.id)?.push(dayOf(moment, 0));
        const reading = item.isSkip ? undefined : readers.get(item.series.id)?.(item);
        if (reading && 'key' in reading) badRows.add({ line, sheet, reason: reading, tracker: item.series.name });
        if (!reading || 'key' in reading || lastCounted.get(reading.target) === at) continue;
        if (reading.target.countsOnce) lastCounted.set(reading.target, at);
        const note = reading.remark ? joinNotes([reading.remark, row.note]) : row.note;
        const entry: FileEntry = { at, utcOffset, line, note, keyTime, ...reading };
        entries.push(entry);

        const checkin = item.set && checkinById.get(item.set.id);
        if (!checkin) continue;
        const key = `${pastCheckinId} ${checkin.id}`;
        pastCheckins.set(key, (entry.pastCheckin = pastCheckins.get(key) ?? { checkin, entries: [] }));
        entry.pastCheckin.entries.push(entry);
      }
    }
    await pace(share);
  }
  return { entries: entries.sort((a, b) => a.at - b.at), skips, badRows };
}
