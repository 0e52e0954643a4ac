import { Problem } from '@/lib/text/problem';
import type { Progress } from '@/transfer/progress';

import { readDate, type DayOrder } from '../cells/dates';
import { MAX_ENTRIES, MAX_TRACKERS } from '../limits';
import { progressPacer } from '../pace';
import type { Contents, FileRow } from '../types';
import { addToProfile, newProfile, type Evidence, type Profile } from './profile';

export interface Survey {
  profiles: Profile[];
  dayOrder: Evidence<DayOrder>;
  /** The rows whose dates have no year. */
  yearless: FileRow[];
  /** The first and last few rows. */
  ends: FileRow[];
}

const ROWS_AT_EACH_END = 15;

function noteDate({ dayOrder, yearless }: Survey, row: FileRow): void {
  const date = /^\d{4}/.test(row.date) ? null : readDate(row.date);
  if (date?.yearless && !row.year) yearless.push(row);
  if (!date || date.dmy === date.mdy) return;
  if (date.dmy !== null && date.mdy !== null) dayOrder.ambiguous ??= row.date;
  else dayOrder.votes[date.dmy === null ? 'mdy' : 'dmy']++;
}

/** Reads the whole file to detect kinds, units, and how numbers and dates are written. */
export async function surveyFile(contents: Contents, progress: Progress): Promise<Survey> {
  const pace = progressPacer(progress);
  const profiles = new Map<string, Profile>();
  const survey: Survey = { profiles: [], dayOrder: { votes: { dmy: 0, mdy: 0 } }, yearless: [], ends: [] };
  let count = 0;
  for (const { rows, share } of contents.read()) {
    for (const row of rows) {
      count += 'reason' in row ? 1 : row.items.length;
      if ('reason' in row) continue;
      for (const item of row.items) {
        let profile = profiles.get(item.series.id);
        if (!profile) profiles.set(item.series.id, (profile = newProfile(item.series)));
        addToProfile(profile, item, row);
      }
      noteDate(survey, row);
      survey.ends.push(row);
    }
    survey.ends.splice(ROWS_AT_EACH_END, survey.ends.length - 2 * ROWS_AT_EACH_END);
    if (count > MAX_ENTRIES) throw new Problem('importing.problem.tooManyRows', { max: MAX_ENTRIES });
    if (profiles.size > MAX_TRACKERS) throw new Problem('importing.problem.tooManyTrackers', { max: MAX_TRACKERS });
    await pace(share);
  }
  // Table by table, and in each by column, though a column's first value may come late.
  const setIds = [...profiles.values()].map(({ sets }) => [...sets.keys()][0]);
  const tableOf = ({ sets }: Profile): number =>
    contents.format === 'notchbook' ? 0 : setIds.indexOf([...sets.keys()][0]);
  survey.profiles = [...profiles.values()].sort(
    (a, b) => tableOf(a) - tableOf(b) || (a.series.place ?? 0) - (b.series.place ?? 0),
  );
  return survey;
}
