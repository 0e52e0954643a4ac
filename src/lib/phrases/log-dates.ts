// Loaded on first use. It imports nothing of ours, so that chrono stays out of the bundle that loads at start.

import type { ParsedResult, Parser } from 'chrono-node';
import * as en from 'chrono-node/en';
import * as es from 'chrono-node/es';

const SPANISH_COUNTS = 'cero un dos tres cuatro cinco seis siete ocho nueve diez once doce'.split(' ');
const SPANISH_AMOUNTS = new Map([
  ...SPANISH_COUNTS.map((word, count) => [word, count] as const),
  ...Object.entries({ una: 1, media: 0.5, 'un cuarto de': 0.25, 'un par de': 2, quince: 15, veinte: 20, treinta: 30 }),
]);
const SPANISH_SPANS = { m: 'minute', h: 'hour', d: 'day', s: 'week' } as const;

const spanishAgo: Parser = {
  pattern: () =>
    new RegExp(
      String.raw`\bhace (\d{1,4}(?:[.,]\d+)?|${[...SPANISH_AMOUNTS.keys()].join('|')})? ?(minutos?|min|horas?|h|dias?|semanas?)\b( y media)?`,
    ),
  extract({ reference }, [, amount = 'una', span, andAHalf]) {
    const count = (SPANISH_AMOUNTS.get(amount) ?? Number(amount.replace(',', '.'))) + (andAHalf ? 0.5 : 0);
    const unit = SPANISH_SPANS[span[0] as keyof typeof SPANISH_SPANS];
    return es.ParsingComponents.createRelativeFromReference(reference, { [unit]: -count });
  },
};

const dayBeforeYesterday: Parser = {
  pattern: () => /\b(?:anteayer|antier|antes de ayer|(?:the )?day before yesterday)\b/,
  extract: ({ reference }) => en.ParsingComponents.createRelativeFromReference(reference, { day: -2 }),
};

function readersFor(dayFirst: boolean): en.Chrono[] {
  const english = (dayFirst ? en.GB : en.casual).clone();
  const spanish = new es.Chrono(es.createCasualConfiguration(dayFirst));
  english.parsers.push(dayBeforeYesterday);
  spanish.parsers.push(dayBeforeYesterday, spanishAgo);
  return [english, spanish];
}

const READERS = { dayFirst: readersFor(true), monthFirst: readersFor(false) };
/** A day-first reader would take "mar 27" for March 2027. */
const MONTH_THEN_DAY = /\b(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\.? \d\d?(?![\d/.-])/;
const LEAD_IN = /^(?:(?:on|at|the|el|al|a) )*$/;

/** Reads folded text that is one date or time, in English or Spanish, and nothing else. All times are in UTC. */
export function readDate(text: string, reference: number, dayFirst: boolean): ParsedResult | null {
  for (const reader of dayFirst && !MONTH_THEN_DAY.test(text) ? READERS.dayFirst : READERS.monthFirst) {
    const [found] = reader.parse(text, { instant: new Date(reference), timezone: 0 });
    const whole = found && found.index + found.text.length === text.length && LEAD_IN.test(text.slice(0, found.index));
    if (whole && !found.end) return found;
  }
  return null;
}
