// What a new tracker's line says of a blood pressure, which takes two trackers.

import type { TrackerSchedule } from '@/lib/records';
import { capitalised } from '@/lib/text/letters';
import { fold } from '@/lib/text/names';

import { readTrackerLine, type LineContext, type TrackerLine } from './tracker-line';
import { Line, OPENING } from './tracker/line';
import { AT_MOST, AT_MOST_AFTER, GOAL_WORDS } from './tracker/words';

export interface PressureLine {
  name: string;
  schedule?: TrackerSchedule;
  /** In mmHg. */
  limits?: [systolic: number, diastolic: number];
}

const BLOOD_PRESSURE =
  /^(?:(?:\S+ ){0,2}(?:b\.?p\.?|blood[ -]?pressure)|(?:mi |la )?(?:tension|presion (?:arterial|sanguinea))(?: arterial)?)(?: readings?| log| diary| mm ?hg| (?:\D+ )?\d+ ?\/ ?\d+| \(.*\)| (?:for|of|de|del) (?:\S+ )?\S+)?$/;
const NOT_A_READING =
  /s[iy]stol|diastol|\b(?:pills?|meds?|medicines?|tablets?|bateria|red|cuello|hombros|cuerdas?)\b|\?/;
const BOTH_NUMBERS = String.raw`(\d{2,3})(?: ?/ ?| over | sobre )(\d{1,3})\b(?: ?mm ?hg)?`;
const LIMIT = new RegExp(
  `${OPENING}(?:(?:(?:${AT_MOST}|${GOAL_WORDS})(?: of| de|:)? ?)+${BOTH_NUMBERS}|${BOTH_NUMBERS} (?:${AT_MOST_AFTER}))`,
  'u',
);
const KEEPING = /^\s*(?:keep|get|mantener|tener) (?:my |la |mi )?/i;
/** In Spain a pressure is said in cmHg: "14/9". */
const HIGHEST_IN_CM = 25;

function findLimits(text: string, context: LineContext): Pick<PressureLine, 'limits'> & { rest: string } {
  const found = new Line(text, context).find(LIMIT);
  const [systolic, diastolic] = found?.groups.filter(Boolean).map(Number) ?? [];
  if (!found || systolic <= diastolic) return { rest: text };
  const scale = systolic <= HIGHEST_IN_CM ? 10 : 1;
  const rest = `${text.slice(0, found.start).replace(/[\s,;:(]+$/, '')} ${text.slice(found.end).replace(/^[\s,;)]+/, '')}`;
  return { limits: [systolic * scale, diastolic * scale], rest: rest.replace(KEEPING, '') };
}

/** "BP", "Blood pressure under 130/80 twice a day", "Tensión de mamá". */
export function readPressureLine(text: string, context: LineContext, whole: TrackerLine): PressureLine | undefined {
  const { limits, rest } = findLimits(text, context);
  const { name, understood } = limits ? readTrackerLine(rest, context) : whole;
  // In English, "Tension" is a feeling.
  const isFeeling = /^tension$/i.test(name) && context.locale.language === 'en' && !limits;
  if (!BLOOD_PRESSURE.test(fold(name)) || NOT_A_READING.test(fold(text)) || isFeeling) return undefined;
  return { name: /^bp$/i.test(name) ? 'BP' : capitalised(name), schedule: understood.schedule, limits };
}
