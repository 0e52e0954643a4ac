import type { Catalog, Pair, Tracker } from '@/lib/catalog';
import { listedName, pairLedBy, pairOf } from '@/lib/checkins/pairs';
import type { Judgement } from '@/lib/goals/judge';
import { planFacts } from '@/lib/goals/words';
import { isLoggable, scaleTopOf } from '@/lib/kinds';
import type { Entry } from '@/lib/records';
import type { Bucket } from '@/lib/stats/totals';
import type { FormatContext } from '@/lib/text/format-context';
import { capitalised } from '@/lib/text/letters';
import type { Day } from '@/lib/time/days';
import { listSections } from '@/lib/trackers/groups';
import { unitLabel } from '@/lib/units/format';

const LONGEST_UNIT_NAME = 12;

/** One tracker, or the two of a pair, which then is led by `tracker`. */
export interface SheetRow {
  tracker: Tracker;
  pair: Pair | undefined;
  name: string;
  /** The group that starts at this row. It is empty for the trackers that have none. */
  heading: string | undefined;
}

export interface DayCell {
  judgement: Judgement;
  bucket: Bucket;
  /** The day's last entry, where totals don't say what was logged: a note, a meter's reading or a stray unit. */
  last: Entry | undefined;
}

export interface WeekRow extends SheetRow {
  cells: DayCell[];
  /** All its days together. */
  whole: Bucket;
}

/** The rows and columns on show. */
export interface Sheet {
  rows: readonly WeekRow[];
  days: readonly Day[];
  today: Day;
}

export interface CellRef {
  row: SheetRow;
  day: Day;
}

/** A cell as it is stored, read just before it is changed. */
export interface StoredCell extends CellRef, DayCell {
  entries: Entry[];
  /** A time of day's latest value, which settles whether "7:15" is in the morning. */
  usual: number | null | undefined;
}

export const trackersOfRow = ({ tracker, pair }: SheetRow): Tracker[] => (pair ? [pair.first, pair.second] : [tracker]);

export const takesEntries = ({ row, day }: CellRef, today: Day): boolean => isLoggable(row.tracker) && day <= today;

/** A pair's two entries count as one. */
export const entryCount = ({ totals, partner }: Bucket): number =>
  Math.max(totals.entries, partner?.totals.entries ?? 0);

export function sheetRows(catalog: Catalog, showHidden: boolean): SheetRow[] {
  const sections = listSections(catalog, { showHidden, pinsFirst: false });
  const isGrouped = sections.some(({ name }) => name !== '');
  return sections.flatMap(({ name, trackers }) =>
    trackers
      .filter((tracker) => pairOf(catalog, tracker)?.second.id !== tracker.id)
      .map((tracker, index) => ({
        tracker,
        pair: pairLedBy(catalog, tracker),
        name: listedName(catalog, tracker),
        heading: isGrouped && index === 0 ? name : undefined,
      })),
  );
}

export function unitOfRow({ catalog, locale }: FormatContext, { tracker }: SheetRow): string | undefined {
  const unit = catalog.units.get(tracker.unitId);
  return unit ? unitLabel(unit, locale) : undefined;
}

/** The line under a row's name: what is asked of it, and what its bare numbers mean unless a goal says so. */
export function describeRow(format: FormatContext, row: SheetRow): string {
  const { tracker } = row;
  const top = scaleTopOf(tracker);
  const unit = format.catalog.units.get(tracker.unitId)?.names[format.locale.language].plural;
  const scale = top
    ? format.t('editor.facts.stars', { count: top })
    : unit && unit.length <= LONGEST_UNIT_NAME
      ? unit
      : unitOfRow(format, row);
  const line = [...planFacts(format, tracker), !tracker.goal && scale].filter(Boolean).join(' · ');
  // A symbol such as "mmHg" or "mi/gal" keeps its case.
  return line === scale && !top && (scale !== unit || line.includes('/')) ? line : capitalised(line);
}
