import { capped } from './letters';
import type { Message } from './problem';

export const MAX_NAME_LENGTH = 60;

/** A synced name as it is shown. One that is cut is still over the limit, so no form can save it in that state. */
export const shownName = (name: string): string => capped(name, 4 * MAX_NAME_LENGTH);

export const cleanName = (name: string): string => name.normalize('NFC').trim();

/** Two names are the same name when their keys are equal. */
export const nameKey = (name: string): string => cleanName(name).toLowerCase();

/** Text as searches and phrases compare it: without case or accents. */
export const fold = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

export function nameProblem(name: string, otherNames: readonly string[]): Message | undefined {
  const length = [...cleanName(name)].length;
  if (length === 0) return { key: 'common.name.missing' };
  if (length > MAX_NAME_LENGTH) return { key: 'common.name.tooLong', params: { max: MAX_NAME_LENGTH } };
  const key = nameKey(name);
  const twin = otherNames.find((other) => nameKey(other) === key);
  return twin === undefined ? undefined : { key: 'common.name.taken', params: { name: twin } };
}

/** `name`, or the first of "name (2)", "name (3)" and so on whose key is not taken. */
export function freeName(name: string, isTaken: (key: string) => boolean): string {
  const characters = [...cleanName(name)];
  for (let copy = 1; ; copy++) {
    const suffix = copy === 1 ? '' : ` (${copy})`;
    const candidate =
      characters
        .slice(0, MAX_NAME_LENGTH - suffix.length)
        .join('')
        .trimEnd() + suffix;
    if (!isTaken(nameKey(candidate))) return candidate;
  }
}

/** `name`, numbered where one of the others already has it. */
export const freeNameAmong = (name: string, others: readonly { name: string }[]): string =>
  freeName(name, (key) => others.some((other) => nameKey(other.name) === key));

export const MAX_TEXT_LENGTH = 10_000;

export function textProblem(text: string | null): Message | undefined {
  const tooLong = text !== null && text.length > MAX_TEXT_LENGTH;
  return tooLong ? { key: 'entries.problem.textTooLong', params: { max: MAX_TEXT_LENGTH } } : undefined;
}
