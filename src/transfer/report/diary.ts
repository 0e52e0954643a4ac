import { max, sum } from 'd3-array';

import type { Catalog } from '@/lib/catalog';
import { checkinsOf, trackersOf, type Checkin } from '@/lib/checkins/checkins';
import { holdsText, isLoggable } from '@/lib/kinds';

import type { ReportRow, ReportSection } from './content';
import { CELL, TEXT } from './style';
import { widthOf } from './wrap';

/** Trackers that are logged together, listed side by side with a row for each occasion. */
export interface Diary {
  name: string;
  sections: ReportSection[];
}

interface DiaryRow extends Omit<ReportRow, 'value'> {
  values: string[];
}

/** Values longer than this wrap. */
const WIDEST_VALUE = 90;

/** Wide enough that no word of the tracker's name or values is broken. */
export function columnWidth({ tracker, rows }: ReportSection): number {
  const widest = (texts: readonly string[]): number => (max(texts, (text) => widthOf(`${text} `)) ?? 0) * TEXT.size;
  const values = [...new Set(rows.map(({ value }) => value))];
  const words = [tracker.name, ...values].flatMap((text) => text.split(/\s+/));
  return Math.ceil(Math.max(widest(words), Math.min(widest(values), WIDEST_VALUE))) + CELL.across;
}

/** A diary for each check-in with at least two trackers that fit in `room`. No tracker appears in two diaries. */
export function diariesOf(
  catalog: Catalog,
  sections: readonly ReportSection[],
  room: number,
  first?: Checkin,
): Diary[] {
  const left = new Map(sections.map((section) => [section.tracker.id, section]));
  return [...new Set([first ?? [], checkinsOf(catalog)].flat())].flatMap((checkin) => {
    const taken: ReportSection[] = [];
    for (const tracker of trackersOf(catalog, checkin)) {
      const section = isLoggable(tracker) && !holdsText(tracker) && left.get(tracker.id);
      if (section && sum([...taken, section], columnWidth) <= room) taken.push(section);
    }
    if (taken.length < 2) return [];
    for (const { tracker } of taken) left.delete(tracker.id);
    return { name: checkin.name, sections: taken };
  });
}

/** Newest first. It ends where the first column runs out of listed entries, so that a blank always means no entry. */
export function diaryRows({ sections }: Diary): DiaryRow[] {
  const since = max(sections, ({ rows, count }) => (rows.length < count ? (rows.at(-1)?.at ?? Infinity) : undefined));
  const byTime = new Map<number, DiaryRow[]>();
  for (const [column, { rows }] of sections.entries()) {
    for (const { value, ...row } of rows.filter(({ at }) => at >= (since ?? at))) {
      const together = byTime.get(row.at) ?? [];
      let shared = together.find(({ values, time }) => values[column] === '' && time === row.time);
      if (!shared) together.push((shared = { ...row, values: sections.map(() => '') }));
      shared.values[column] = value;
      shared.notes = [...new Set([...shared.notes, ...row.notes])];
      byTime.set(row.at, together);
    }
  }
  return [...byTime.values()].flat().sort((a, b) => b.at - a.at);
}
