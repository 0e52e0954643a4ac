import { dayFromDate, dayFromIso, isoDate, type Day } from '@/lib/time/days';
import { dayAfter } from '@/lib/time/periods';

import { closing, type Line, type Span } from './line';
import { countIn } from './quantity';
import { ANY_SPAN, periodMatched, SPELT_NUMBER } from './words';

// The palette's date parser loads too late for a keystroke, and a goal needs only a few forms.

const MONTHS = [
  'jan(?:uary)?|ene(?:ro)?',
  'feb(?:ruary|rero)?',
  'mar(?:ch|zo)?',
  'apr(?:il)?|abr(?:il)?',
  'mayo?',
  'jun(?:e|io)?',
  'jul(?:y|io)?',
  'aug(?:ust)?|ago(?:sto)?',
  'sept?(?:ember|iembre)?',
  'oct(?:ober|ubre)?',
  'nov(?:ember|iembre)?',
  'dec(?:ember)?|dic(?:iembre)?',
].map((names) => new RegExp(String.raw`\b(?:${names})\b`));
const DATE = String.raw`\d\d?(?:st|nd|rd|th)?`;
const YEAR = String.raw`(?:19|20)\d\d`;
const MONTH = `(?:${MONTHS.map(({ source }) => source).join('|')})`;
const WHEN =
  String.raw`(?:the |el )?(?:(?:end of|fin(?:al(?:es)?)? del?) )?` +
  String.raw`(${YEAR}-\d\d-\d\d|(?:${DATE} (?:of |de )?)?${MONTH}(?: ${DATE})?(?:,? (?:del? )?${YEAR})?|${YEAR}|(?:the )?year|ano|christmas|navidad)`;
const BY = closing(`(?:by|before|until|para|antes del?|hasta) ${WHEN}`);
const SINCE = closing(`(?:since|from|desde) ${WHEN}`);
const WITHIN = closing(String.raw`(?:in|within|en) (\d{1,3}|an?|${SPELT_NUMBER}) (?:${ANY_SPAN})`);

/** Looking ahead, a month or a year alone means its last day, and looking back its first. */
function dayIn(words: string, today: Day, way: 1 | -1): Day | undefined {
  if (words.includes('-')) return dayFromIso(words);
  const text = words.replace(/christmas|navidad/, 'dec 25');
  const month = MONTHS.findIndex((names) => names.test(text)) + 1 || (way > 0 ? 12 : 1);
  const date = Number(/\b\d\d?(?!\d)/.exec(text)?.[0]) || (way > 0 ? 31 : 1);
  const inYear = (year: number): Day => Math.min(dayFromDate(year, month, date), dayFromDate(year, month + 1, 0));
  const [named, present] = [Number(/\d{4}/.exec(text)?.[0]), Number(isoDate(today).slice(0, 4))];
  return inYear(named || (way * (inYear(present) - today) < 0 ? present + way : present));
}

interface FoundDay extends Span {
  day: Day;
}

function findDay(line: Line, pattern: RegExp, way: 1 | -1): FoundDay | undefined {
  const [found, { today }] = [line.find(pattern), line.context];
  const day = found && today !== undefined ? dayIn(found.groups[0]!, today, way) : undefined;
  return found && day !== undefined ? { ...found, day } : undefined;
}

/** "since March 3", "desde el 1 de enero". */
export const findStart = (line: Line): FoundDay | undefined => findDay(line, SINCE, -1);

/** "by December", "para el 15 de junio", "in 3 months". */
export function findEnd(line: Line): FoundDay | undefined {
  const [found, { today }] = [line.find(WITHIN), line.context];
  if (!found || today === undefined) return findDay(line, BY, 1);
  const [count = '', ...spans] = found.groups;
  return { ...found, day: dayAfter(today, countIn(line, count) || 1, periodMatched(spans)) };
}
