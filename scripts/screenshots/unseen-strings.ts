import en from '@/locales/en';
import es from '@/locales/es';

/** Runs in the page. All that it shows or says to a screen reader, a line each. */
export function wordsOnShow(): string[] {
  const pages = [document, ...[...document.querySelectorAll('iframe')].flatMap((frame) => frame.contentDocument ?? [])];
  const spoken = ['aria-label', 'aria-valuetext', 'placeholder', 'alt'].flatMap((name) =>
    [...document.querySelectorAll(`[${name}]`)].map((element) => element.getAttribute(name)!),
  );
  return [...pages.flatMap(({ body }) => body.innerText.split('\n')), ...spoken];
}

const flatten = (strings: object, prefix = ''): [key: string, text: string][] =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const withoutPlural = (key: string): string => key.replace(/_(zero|one|many|other)$/, '');

/** The strings whose words were on no screen in either language, each with its English. */
export function unseenStrings(lines: Iterable<string>): string[] {
  const seen = [...lines].join('\n').toLowerCase();
  const wasShown = (text: string): boolean =>
    text.split(/{{.*?}}|\$t\(.*?\)/).every((words) => seen.includes(words.toLowerCase()));
  const shown = new Set(
    [en, es]
      .flatMap((strings) => flatten(strings))
      .flatMap(([key, text]) => (wasShown(text) ? withoutPlural(key) : [])),
  );
  const english = new Map(flatten(en).map(([key, text]) => [withoutPlural(key), text]));
  return [...english].filter(([key]) => !shown.has(key)).map(([key, text]) => `${key}: ${text}`);
}
