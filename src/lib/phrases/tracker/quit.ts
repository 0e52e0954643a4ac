import { guessFrom } from '@/lib/topics/guess';

import { findStart } from './dates';
import type { Line } from './line';

const WORDS = String.raw`\p{L}+(?: \p{L}+){0,2}`;
const QUITTING = new RegExp(
  `^(?:${[
    String.raw`(?:quit(?:ting)?|giv(?:e|ing) up|no more) (?!time$)${WORDS}`,
    String.raw`stop \p{L}+ing(?: ${WORDS})?`,
    String.raw`(?:dejar|dejando|deje) (?:de|el|la|los|las) ${WORDS}`,
    String.raw`days (?:sober|clean|without ${WORDS}|\p{L}+[ -]free)`,
    String.raw`dias (?:sin ${WORDS}|sobri[oa]s?|limpi[oa]s?|de sobriedad)`,
    String.raw`(?:stay(?:ing)? )?sober|sobriety|sobriedad|sobri[oa]`,
  ].join('|')})$`,
  'u',
);
/** These are only a quit where they name something that people cut down on: "No smoking", but not "No meetings". */
const GOING_WITHOUT = /^(?:(?:no|sin|cero) (\p{L}+(?: \p{L}+)?)|(\p{L}+)[ -]free)$/u;

/** "No smoking", "Days sober", "Dejar de fumar desde el 1 de enero". Its words stay the name. */
export function readQuit(line: Line): void {
  const start = findStart(line);
  const words = line.rest.slice(0, start?.start).replace(/^[^\p{L}¿]+|[^\p{L}\p{N}?]+$/gu, '');
  const [, named, prefix] = GOING_WITHOUT.exec(words) ?? [];
  const thing = named ?? prefix;
  const goesWithout = thing && !/\b(?:days?|dias?)$/.test(thing) && guessFrom(thing, line.context).traits.has('curbed');
  if (!QUITTING.test(words) && !goesWithout) return;
  line.take(
    'goal',
    { direction: 'quit', value: 0, per: 'day', ...(start && { since: start.day }) },
    ...(start ? [start] : []),
  );
}
