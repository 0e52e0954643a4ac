import type { Language } from '@/lib/text/locale';
import { fold } from '@/lib/text/names';
import { wordSet } from '@/lib/text/word-set';

import { MORPHOLOGY, parseName, type Term } from './parse';
import { has, rolesIn } from './roles';

/** These only say that the thing happened. */
const HAVING = wordSet(`
  did, had, have, got, felt, ate, eat, drank, drink, used, bad, he, tuve, tenido, tengo, comi, comido, bebi, bebido,
  tome, tomado, me`);

/** Whether a yes is bad news: "Migraine", "Knee pain" and "Drank alcohol", but not "No alcohol" or "Migraine pill". */
export function namesSomethingUnwanted(name: string, usual: Language): boolean {
  const parsed = parseName(name, usual);
  const { head } = rolesIn(parsed);
  const addsNothing = (term: Term): boolean =>
    term === head || HAVING.has(term.key) || has(term, 'owner') || MORPHOLOGY[parsed.language].fillers.has(term.key);
  const isQualified = /\b(?:without|sin|off|before|after|by|antes|despues)\b|\d/.test(fold(name));
  return (has(head, 'symptom') || has(head, 'curbed')) && parsed.terms.every(addsNothing) && !isQualified;
}
