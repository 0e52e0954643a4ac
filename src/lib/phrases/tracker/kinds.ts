import { kindOf } from '@/lib/kinds';
import { STARS } from '@/lib/kinds/rating';
import { capitalised } from '@/lib/text/letters';
import { nameKey } from '@/lib/text/names';
import { OPTIONS } from '@/lib/trackers/rules';

import { closing, type Line } from './line';
import { knownUnit } from './unit-words';
import { KIND_MARKERS, KIND_NOUNS } from './words';

const MARKERS = KIND_MARKERS.map(([kind, words]) => {
  const lead = kindOf({ kind }).measure === 'yes' ? '' : String.raw`(?:(?<=[(\[:] ?)|as (?:an? )?|como )`;
  return { kind, pattern: closing(`${lead}(?:${words})\\??`) };
});

const STARS_PHRASE = closing(
  String.raw`(?:(?:in|en|out of|up to|from|del?|con|hasta|sobre) )?(?:(?:[01] ?(?:-|–|to|al?) ?)?(\d+|five|cinco)[ -]?)?` +
    String.raw`(?:stars|estrellas|(?<=\d[ -]?|five[ -])star)(?: rating)?|(?:(\d+) ?)?((?:[★☆⭐]\ufe0f?)+)`,
);

const LISTS = [/:(?!\d\d)(.+)$/, /\(([^()]+)\)? *$/, /\[([^[\]]+)\]? *$/, / [-–—] (.+)$/, / (\p{L}+(?:\/\p{L}+)+) *$/u];
// A comma between two digits is a decimal mark, unless the list is nothing but numbers.
const STRONG_SEPARATOR = /[;|]|,(?!\d)|(?<!\d),|,(?=\d+,)|(?<=,\d+),/;
const WEAK_SEPARATOR = /\/| (?:or|o|u) /i;
const LAST_SEPARATOR = /(?:^| )(?:or|o|u|y) |^ *and /i;

const ALTERNATIVES =
  /^[ ¿]*(?:\p{L}+(?: \p{L}+)?, )*\p{L}+,? (?:or|o|u) \p{L}+(?: \p{L}+)?[ ?]*(?<! (?:not|no)[ ?]*)$/u;

function splitOptions(list: string): string[] {
  const items = list.split(STRONG_SEPARATOR);
  const last = items.pop()!;
  const labels = [...items, ...last.split(items.length > 0 ? LAST_SEPARATOR : WEAK_SEPARATOR)]
    .map((label) => label.trim())
    .filter(Boolean);
  return labels.filter((label, index) => labels.findIndex((other) => nameKey(other) === nameKey(label)) === index);
}

/** "Trigger: stress, wine, light". */
function readOptions(line: Line): void {
  for (const pattern of LISTS) {
    const found = line.find(pattern);
    const folded = found?.groups[0]?.replace(/[\s?.]+$/, '');
    if (!found || !folded) continue;
    const start = line.rest.indexOf(folded, found.start);
    const list = line.text.slice(start, start + folded.length);
    const options = splitOptions(list);
    const isScale = options.length === 2 && options.every((label) => /^\d+ ?=/.test(label));
    const isRate = /^\s*\S+\/\S+$/.test(list) && options.some((word) => knownUnit(line, word));
    if (options.length < OPTIONS.fewest || isRate || isScale || knownUnit(line, list)) continue;
    return line.take('kind', { kind: 'choice', options }, { ...found, end: line.rest.trimEnd().length });
  }
}

/** "Office or home" is a choice between its own words, which stay the name. */
function readAlternatives(line: Line): void {
  const options = line.find(ALTERNATIVES) ? splitOptions(line.text.replace(/[¿?]/g, '')) : [];
  if (options.length >= OPTIONS.fewest && !line.guess().isAction)
    line.take('kind', { kind: 'choice', options: options.map(capitalised) });
}

function readMarker(line: Line): void {
  for (const { kind, pattern } of MARKERS) {
    const found = line.find(pattern);
    if (found) return line.take('kind', { kind }, found);
  }
}

/** "Mood 5 stars". */
function readStars(line: Line): void {
  const found = line.find(STARS_PHRASE);
  if (!found) return;
  const [spelt, figure, drawn = ''] = found.groups;
  const drawnCount = drawn.replace(/\ufe0f/g, '').length;
  // One star beside a name is decoration.
  if (drawnCount === 1 && !figure) return;
  const stars = Number(spelt ?? figure ?? drawnCount) || undefined;
  if (stars === undefined || (stars >= STARS.fewest && stars <= STARS.most))
    line.take('kind', { kind: 'rating', stars }, found);
}

/** "Took meds?", "Did I floss". A question that asks how or what has no yes or no. */
function readQuestion(line: Line): void {
  const mark = line.find(closing('\\?+', ''));
  const isAsked = mark ?? line.find(/^\s*(?:¿.|(?:did|do|have|was|were|am) (?:i|you|we) .)/);
  if (!isAsked || line.find(/^[\s¿]*(?:how|what|which|where|who|why|when|cuant[oa]s?|como|que|cual|donde)\b/)) return;
  const opening = line.find(/¿/);
  line.take('kind', { kind: 'yesno' }, ...[mark, opening].filter((span) => span !== null));
}

/** Phrases that make the tracker something other than a number. */
export function readKind(line: Line): void {
  for (const rule of [readMarker, readStars, readOptions, readAlternatives, readQuestion])
    if (!line.understood.kind) rule(line);
}

/** "Dream journal", "Urine color", but not "Chess rating" or "Write in my journal". */
export function readKindNoun(line: Line): void {
  const [kind] = KIND_NOUNS.find(([, pattern]) => pattern.test(line.rest.trim())) ?? [];
  if (kind === line.guess().metrics[0].kind) line.take('kind', { kind });
}
