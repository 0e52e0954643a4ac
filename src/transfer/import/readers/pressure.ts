import { fold } from '@/lib/text/names';
import type { Translate } from '@/lib/text/problem';

import { mostly } from '../cells/cells';
import { plainHeader } from '../tables/names';
import type { Column, Item, Series, SeriesSet } from '../types';

type Part = 'systolic' | 'diastolic';

const PARTS: Record<Part, { spelt: RegExp; short: RegExp; vague: RegExp; least: number }> = {
  systolic: {
    spelt: /s[yi]stol/,
    short: /\b(?:s[yi]s|syst|sbp|tas|pas)\d?\b/,
    vague: /\b(?:alta|maxima|max|high|upper|top)\b/,
    least: 70,
  },
  diastolic: {
    spelt: /diastol/,
    short: /\b(?:dias?|diast|dbp|tad|pad)\d?\b/,
    vague: /\b(?:baja|minima|min|low|lower|bottom)\b/,
    least: 35,
  },
};
const HIGHEST = 300;
const PULSE = /\b(?:pul|puls\w+|heart rate|hr|bpm|ppm|lpm|fc)\b/;
const PRESSURE = /\b(?:bp|blood pressure|pressure|ta|(?:tension|presion)(?: arterial)?|mmhg)\b/;
const READING = /^(\d{2,3}) ?\/ ?(\d{2,3})(?: ?mmhg)?(?:[ /,(]+(\d{2,3})\)?)?$/i;

const wordsOf = (header: string): string => fold(plainHeader(header));
const isPlausible = (part: Part, cell: string): boolean =>
  parseFloat(cell) >= PARTS[part].least && parseFloat(cell) <= HIGHEST;

export const isPulse = (name: string): boolean => PULSE.test(wordsOf(name));

/** "120/80", perhaps with a pulse after it. */
export function isPressureReading(cell: string): boolean {
  const [, high, low] = READING.exec(cell) ?? [];
  return Number(high) > Number(low) && isPlausible('systolic', high) && isPlausible('diastolic', low);
}

/** The half of a blood pressure that a name spells out or abbreviates. */
export const partNamed = (name: string): Part | undefined =>
  (['systolic', 'diastolic'] as const).find((part) =>
    [PARTS[part].spelt, PARTS[part].short].some((words) => words.test(wordsOf(name))),
  );

/** The columns that hold the two halves of a blood pressure, by both their headers and their cells. */
export function pressureColumns(columns: readonly Column[]): [systolic: Column, diastolic: Column][] {
  const isAboutPressure = columns.some(({ header }) => isPulse(header) || PRESSURE.test(wordsOf(header)));
  const [highs, lows] = (['systolic', 'diastolic'] as const).map((part) =>
    columns.filter(
      ({ header, samples }) =>
        (partNamed(header) === part ||
          (isAboutPressure && !isPulse(header) && PARTS[part].vague.test(wordsOf(header)))) &&
        mostly(samples, (cell) => !cell.includes('/') && isPlausible(part, cell)),
    ),
  );
  return highs.slice(0, lows.length).map((high, place) => [high, lows[place]]);
}

export const pressureSet = (t: Translate, id = '', name = t('importing.pressure.name')): SeriesSet => ({
  id: `pressure ${id}`,
  name,
  certain: true,
});

/** A series as one half of a blood pressure. An abbreviation by itself, like "SYS", is spelt out. */
export function asPressure(series: Series, part: Part, t: Translate): Series {
  const isOneWord = /^\w+\.?(?: ?\(.*\))?$/.test(wordsOf(series.name));
  const name =
    isOneWord && !PARTS[part].spelt.test(wordsOf(series.name)) ? t(`importing.pressure.${part}`) : series.name;
  return {
    ...series,
    name,
    half: { notation: 'over', place: part === 'systolic' ? 0 : 1 },
    kind: 'number',
    aggregation: 'avg',
    unit: { unit: '', unitId: 'mmhg' },
  };
}

/** Returns what makes an item for each number of a cell like "120/80". `label` tells its trackers from others'. */
export function pressureSplitter(
  series: Series,
  set: SeriesSet,
  t: Translate,
  label?: string,
): (cell: string) => Item[] {
  const [high, low, pulse] = (['systolic', 'diastolic', 'pulse'] as const).map((part): Series => {
    const name = t(`importing.pressure.${part}`);
    const own = { id: `${series.id}\n${part}`, place: series.place, name: label ? `${label}: ${name}` : name };
    return part === 'pulse' ? own : asPressure(own, part, t);
  });
  return (cell) => {
    const [, ...numbers] = READING.exec(cell) ?? ['', cell];
    return [high, low, pulse].flatMap((part, place) =>
      numbers[place] ? { series: part, value: numbers[place], unit: '', unitId: '', set } : [],
    );
  };
}

/** Whether a name says no more than "blood pressure". */
export const isPlainPressure = (name: string): boolean =>
  !/\w/.test(wordsOf(name).replace(new RegExp(PRESSURE, 'g'), ''));
