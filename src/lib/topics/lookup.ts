import { recordOf } from '@/lib/collections';
import { LANGUAGES, type Language } from '@/lib/text/locale';
import { wordSet } from '@/lib/text/word-set';

import { TOPICS } from './areas';
import type { Topic } from './types';

/** People leave these out as often as not: "dolor de cabeza", "dolor cabeza". */
export const OPTIONAL_LINKS = wordSet('of, de, del, a, al');
const INNER_LINKS = new RegExp(` (?:${[...OPTIONAL_LINKS].join('|')})(?= )`, 'g');

/** A topic's words in one language, as they are looked up. */
export const keysOf = (topic: Topic, language: Language): string[] => [
  ...wordSet(topic[language].replace(INNER_LINKS, '')),
];

const TOPIC_BY_KEY = recordOf(LANGUAGES, (language) => {
  const topics = new Map<string, Topic>();
  for (const topic of TOPICS) for (const key of keysOf(topic, language)) topics.set(key, topic);
  return topics;
});

export const topicNamed = (key: string, language: Language): Topic | undefined => TOPIC_BY_KEY[language].get(key);

/** Generic medicines are too many to list, and are named by their class. */
const DRUG_ENDING =
  /^\w{2,}(?:pril|olol|ilol|sartan|dipin[aeo]|statina?|th?iazid[ae]|semid[ae]|lidon[ae]|zosina?|osina|azole?|cill?ina?|m[iy]cina?|floxacin[ao]?|gliptina?|gliflozina?|xaban|grel|[xt]etin[ae]|pram|[ae]pam|zipine|apin[ae]|c[iy]clin[ae]|[iu]mab|[ua]tid[ae]|purinol|fibrat[eo])$/;

export const topicOfDrug = (key: string): Topic | undefined =>
  DRUG_ENDING.test(key) ? topicNamed('medicine', 'en') : undefined;

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
/** A shorter word is one slip away from too many others. */
const SLIPPED_LENGTHS = { shortest: 5, longest: 20 };

/** The topic of a word with two letters swapped, one too many or one missing: "wieght", "excercise", "cofee". */
export function topicMisspelt(key: string, language: Language): Topic | undefined {
  if (key.length < SLIPPED_LENGTHS.shortest || key.length > SLIPPED_LENGTHS.longest) return undefined;
  for (let place = 1; place < key.length - 1; place++) {
    const [before, after] = [key.slice(0, place), key.slice(place)];
    const endings = [after[1] + after[0] + after.slice(2), after.slice(1), ...LETTERS.map((letter) => letter + after)];
    const meant = endings
      .map((ending) => before + ending)
      .find((word) => word.length > SLIPPED_LENGTHS.shortest && topicNamed(word, language));
    if (meant) return topicNamed(meant, language);
  }
  return undefined;
}
