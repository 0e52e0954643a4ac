import type { Fields, Goal, TrackerSchedule } from '@/lib/records';
import type { TrackerKind } from '@/lib/records/trackers';
import { fold } from '@/lib/text/names';
import type { Day } from '@/lib/time/days';
import { guessFrom, type Guess } from '@/lib/topics/guess';
import type { NameContext } from '@/lib/topics/metrics';
import type { UnitChoice } from '@/lib/units/custom';

import { ANY_PERIOD, BEFORE_PERIOD, LABELLED } from './words';

export interface LineContext extends NameContext {
  /** Without it, dates stay in the name. */
  today?: Day;
}

/** All that a line can say. Each key is shown as one chip. */
export interface Understood {
  kind?: { kind: TrackerKind; stars?: number; options?: string[] };
  unit?: UnitChoice;
  range?: { min: number; max: number };
  goal?: Omit<Goal, 'unitId'>;
  schedule?: TrackerSchedule;
  /** The default value. */
  usual?: number;
  aggregation?: Fields<'tracker'>['aggregation'];
  meter?: true;
}

export type Part = keyof Understood;

export interface Span {
  start: number;
  end: number;
}

export interface Match extends Span {
  groups: (string | undefined)[];
}

/** Where a phrase can begin. */
export const OPENING = String.raw`(?<=^|[\s(\[:,;])`;

/** A pattern for a phrase that ends what is left of the line. */
export const closing = (phrase: string, opening: string = OPENING): RegExp =>
  new RegExp(String.raw`${opening}(?:${phrase})(?=[\s,;:.)\]]*$)`, 'u');

/** "a day", "per week". */
export const CLOSING_PERIOD = closing(ANY_PERIOD, BEFORE_PERIOD);

/** A line as the rules work through it, each taking the words that it understands. */
export class Line {
  readonly understood: Understood = {};
  readonly spans: (Span & { part: Part })[] = [];
  /** The folded text with the taken words blanked. Its offsets are those of `text`. */
  rest: string;
  /** The name of a line whose words are all taken: "Lose 10 lbs" is about weight. */
  impliedName = '';
  private readonly guesses = new Map<number, Guess>();

  constructor(
    readonly text: string,
    readonly context: LineContext,
  ) {
    this.rest = text.replace(/[^]/g, (character) => fold(character)[0] ?? character).replace(/\s/g, ' ');
  }

  find(pattern: RegExp, end: number = this.rest.length): Match | null {
    const found = pattern.exec(this.rest.slice(0, end));
    return found && { start: found.index, end: found.index + found[0].length, groups: found.slice(1) };
  }

  /** What the words before a place suggest. */
  guess(end: number = this.text.length): Guess {
    const guess = this.guesses.get(end) ?? guessFrom(this.text.slice(0, end), this.context);
    this.guesses.set(end, guess);
    return guess;
  }

  wordsOf({ start, end }: Span): string {
    return this.rest.slice(start, end);
  }

  /** The folded words that are left before a place. */
  wordsBefore(place: number): string[] {
    return this.rest.slice(0, place).match(/[\p{L}\p{N}\p{So}]+/gu) ?? [];
  }

  /** Whether a number at this place is part of a name: "Omega 3". */
  isLabelAt(place: number): boolean {
    return LABELLED.has(this.wordsBefore(place).at(-1) ?? '');
  }

  /** Forgets a part, whose words turn out to belong to another. */
  reassign(from: Part, to: Part): void {
    delete this.understood[from];
    for (const span of this.spans) if (span.part === from) span.part = to;
  }

  take<Taken extends Part>(part: Taken, value: Understood[Taken], ...spans: Span[]): void {
    this.understood[part] = value;
    for (const { start, end } of spans) {
      // A phrase can reach across words that another part has taken.
      for (const words of this.rest.slice(start, end).matchAll(/\S+(?: \S+)*/g))
        this.spans.push({ part, start: start + words.index, end: start + words.index + words[0].length });
      this.rest = this.rest.slice(0, start) + ' '.repeat(end - start) + this.rest.slice(end);
    }
  }
}
