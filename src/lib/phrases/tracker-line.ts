import { capitalised } from '@/lib/text/letters';

import { readDailyAmount, readUsualAmount } from './tracker/amount';
import { readGoal, readRangeAsGoal } from './tracker/goal';
import { readKind, readKindNoun } from './tracker/kinds';
import { closing, Line, type LineContext, type Part, type Span, type Understood } from './tracker/line';
import { readQuit } from './tracker/quit';
import { readRange } from './tracker/range';
import { readEveryPeriod, readSchedule } from './tracker/schedule';
import { readTarget } from './tracker/target';
import { readTimesADay } from './tracker/times-a-day';
import { findAnnouncedUnit, readClosingUnit, readLeadingUnit } from './tracker/units';
import { INTERVAL, METER } from './tracker/words';

export type { LineContext, Part, Span, Understood };

export interface TrackerLine {
  /** What is left once the understood words are taken out. */
  name: string;
  understood: Understood;
  /** Where the understood words are, in order. */
  highlights: (Span & { part: Part })[];
}

const LONGEST_LINE = 600;
const AGGREGATION = closing('(total|sum|suma)|average|avg|promedio|media');
const ASIDE = /\([^()]*\)? *$/;
const HOW_OFTEN = closing(INTERVAL);

function readNumberPhrases(line: Line): void {
  const { understood } = line;
  readRange(line);
  for (const readAmount of [readDailyAmount, readUsualAmount])
    if (!understood.unit && !understood.goal && !understood.range && !findAnnouncedUnit(line)) readAmount(line);
  if (!understood.unit) readClosingUnit(line);
  if (!understood.range) readRange(line);
}

function numberPhrasesBefore(line: Line, end: number): Line {
  const shorter = new Line(line.text.slice(0, end), line.context);
  readNumberPhrases(shorter);
  return shorter;
}

/** "Weight in kg (morning)" is named "Weight (morning)". */
function readBeforeAside(line: Line, aside: Span | null): void {
  if (!aside) return;
  const { understood, spans } = numberPhrasesBefore(line, aside.start);
  for (const span of spans) line.take(span.part, understood[span.part], span);
}

/** "Sleep hours total". Without a unit or range before it, the word is part of a name like "Batting average". */
function readAggregation(line: Line): void {
  const found = line.find(AGGREGATION);
  if (found && numberPhrasesBefore(line, found.start).spans.length > 0)
    line.take('aggregation', found.groups[0] ? 'sum' : 'avg', found);
}

function readPhrases(line: Line): void {
  const { understood } = line;
  readQuit(line);
  if (understood.goal) return;
  readSchedule(line);
  for (const rule of [readTimesADay, readTarget, readGoal, readEveryPeriod]) if (!understood.goal) rule(line);
  readKind(line);
  // In "Gym? 3 times a week", the times belong to the goal.
  if (understood.kind) return line.reassign('unit', 'goal');
  const interval = line.find(HOW_OFTEN);
  if (interval) return readBeforeAside(line, interval);
  readAggregation(line);
  readNumberPhrases(line);
  readRangeAsGoal(line);
  if (line.spans.length === 0) readBeforeAside(line, line.find(ASIDE));
  if (!understood.unit) readLeadingUnit(line);
  if (line.find(METER)) line.take('meter', true);
  if (Object.keys(understood).every((part) => part === 'schedule')) readKindNoun(line);
}

function nameWithout(text: string, spans: Span[]): string {
  if (spans.length === 0) return text.trim();
  const name = [...spans, { start: text.length }]
    .map(({ start }, index) => text.slice(spans[index - 1]?.end ?? 0, start))
    .join(' ')
    .replace(/[([][\s,;]*[)\]]/g, '')
    .replace(/^[\s,;:]+|[\s,;:([–—-]+\.?$/g, '')
    .replace(/\s+/g, ' ');
  return text.trimStart().startsWith(name[0]) ? name : capitalised(name);
}

export const plainLine = (text: string): TrackerLine => ({ name: text.trim(), understood: {}, highlights: [] });

/** A line with only some parts read from it. The words of the others go back to its name. */
export function keepingOnly(text: string, line: TrackerLine, parts: readonly Part[]): TrackerLine {
  const highlights = line.highlights.filter(({ part }) => parts.includes(part));
  const understood = Object.fromEntries(
    Object.entries(line.understood).filter(([part]) => parts.includes(part as Part)),
  );
  return { name: nameWithout(text, highlights), understood, highlights };
}

/** A schedule suits any way of tracking. */
export const scheduleAlone = (text: string, line: TrackerLine): TrackerLine => keepingOnly(text, line, ['schedule']);

/** Reads a new tracker out of a few English or Spanish words. A dismissed part leaves its words in the name. */
export function readTrackerLine(text: string, context: LineContext, dismissed: readonly Part[] = []): TrackerLine {
  if (text.length > LONGEST_LINE) return plainLine(text);
  const line = new Line(text, context);
  readPhrases(line);
  for (const part of dismissed) delete line.understood[part];
  const highlights = line.spans.filter(({ part }) => !dismissed.includes(part)).sort((a, b) => a.start - b.start);
  const name = nameWithout(text, highlights) || line.impliedName;
  if (name) return { name, understood: line.understood, highlights };
  // "5 a day" is both a name and a goal.
  return { ...plainLine(text), ...(line.guess().isIdiom && { understood: line.understood }) };
}
