import { groupBy } from '@/lib/collections';
import type { Language } from '@/lib/text/locale';

import { en, es, flatten } from '../../test/support/strings';

export type Params = Record<string, string | number>;

const withPluralsTogether = (strings: object): Map<string, { text: string }[]> =>
  groupBy(
    flatten(strings).map(([key, text]) => ({ key, text })),
    ({ key }) => key.replace(/_(one|many|other)$/, ''),
  );

const STRINGS = { en: withPluralsTogether(en), es: withPluralsTogether(es) };
const BLANK = /{{(\w+).*?}}/;

const literally = (text: string): string => text.replace(/[^\p{L}\d]/gu, '.');

/** Matches a string in any of its plural forms. A blank that is not given matches anything. */
export function patternOf(language: Language, key: string, params: Params = {}): string {
  const filled = (name: string): string => (name in params ? literally(String(params[name])) : '.*');
  const forms = STRINGS[language].get(key)!.map(({ text }) => text.split(BLANK));
  return `(${forms.map((parts) => parts.map((part, at) => (at % 2 ? filled : literally)(part)).join('')).join('|')})`;
}

/** Runs in the page. All that it shows or says to a screen reader, a line each. */
export function wordsOnShow(): string[] {
  const frames = [...document.querySelectorAll('iframe')].flatMap((frame) => frame.contentDocument ?? []);
  const spoken = ['aria-label', 'aria-valuetext', 'placeholder', 'alt'].flatMap((name) =>
    [...document.querySelectorAll(`[${name}]`)].map((element) => element.getAttribute(name)!),
  );
  return [...[document, ...frames].flatMap(({ body }) => body.innerText.split('\n')), ...spoken];
}

/** The strings whose words were on no screen in either language, each with its English. */
export function unseenStrings(lines: Iterable<string>): string[] {
  const seen = [...lines].join('\n').toLowerCase();
  const wasShown = ({ text }: { text: string }): boolean =>
    text.split(BLANK).every((part, at) => at % 2 || seen.includes(part.toLowerCase()));
  return [...STRINGS.en]
    .filter(([key, english]) => ![...english, ...STRINGS.es.get(key)!].some(wasShown))
    .map(([key, [{ text }]]) => `${key}: ${text}`);
}

/** A blank that was not filled, or a key in place of its string. */
export const isUntranslated = (line: string): boolean =>
  BLANK.test(line) || /\b(undefined|NaN)\b/.test(line) || line.split(/[^\w.]+/).some((word) => STRINGS.en.has(word));
