import { holdsText } from '@/lib/kinds';
import { fold } from '@/lib/text/names';

import { readLogLine, type LogReading } from './log-line';
import type { LogContext } from './log-when';
import { inFigures } from './number-words';

export const MOST_DAYS_AT_ONCE = 31;

const LAST_DAYS =
  / (?:(?:for|on|in|durante|en) )?(?:(?:the|los|estos) )?(?:(?:last|past|[uú]ltimos) (\S+)|(\S+) [uú]ltimos) (?:days|d[ií]as)$/i;

/** "meditate last 3 days": what to log on each day, and on how many. */
export function readLogDays(line: string, context: LogContext): { readings: LogReading[]; count: number } | null {
  const found = LAST_DAYS.exec(line);
  const count = found ? Number(inFigures(fold(found[1] ?? found[2]), context.locale)) : 0;
  if (!found || !Number.isInteger(count) || count < 1) return null;
  // With a day after it, a name alone stands for its one-tap value.
  const readings = readLogLine(`${line.slice(0, found.index)} yesterday`, context);
  // To a diary, those words are part of the text.
  return { readings: readings.filter(({ tracker, entry }) => !holdsText(tracker) && entry.note === null), count };
}
