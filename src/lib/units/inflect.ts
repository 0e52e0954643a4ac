import pluralize from 'pluralize';

import type { Language } from '@/lib/text/locale';
import { fold } from '@/lib/text/names';

import type { UnitNames } from './types';

type Rule = [ending: RegExp, replacement: string];

const SPANISH_IRREGULAR = (
  'dosis/dosis crisis/crisis análisis/análisis virus/virus mes/meses país/países autobús/autobuses bus/buses ' +
  'examen/exámenes imagen/imágenes volumen/volúmenes resumen/resúmenes orden/órdenes carácter/caracteres ' +
  'compás/compases cine/cines chile/chiles dron/drones clic/clics set/sets test/tests chat/chats sándwich/sándwiches'
)
  .split(' ')
  .map((pair) => pair.split('/'));

const SPANISH_SINGULAR: Rule[] = [
  [/([aeiou])ces$/, '$1z'],
  [/([aeiou].*)ones$/, '$1ón'],
  [/([aeiou].*)ines$/, '$1ín'],
  [/([aeiou].*)anes$/, '$1án'],
  [/([aeiouíú][dlnry])es$/, '$1'],
  [/s$/, ''],
];

const SPANISH_PLURAL: Rule[] = [
  [/z$/, 'ces'],
  [/ón$/, 'ones'],
  [/ín$/, 'ines'],
  [/án$/, 'anes'],
  [/([aeiouíú][dlnry])$/, '$1es'],
  [/$/, 's'],
];

/** `pluralize` gets these wrong, or takes them for uncountable. */
const ENGLISH_IRREGULAR = 'cookie/cookies brownie/brownies smoothie/smoothies selfie/selfies veggie/veggies'
  .split(' ')
  .map((pair) => pair.split('/'));

function byRules(word: string, rules: Rule[]): string {
  const rule = rules.find(([ending]) => ending.test(word));
  return rule ? word.replace(...rule) : word;
}

function inflectWord(word: string, language: Language): UnitNames {
  // Abbreviations such as "XP" and "pkg" have no plural.
  if (!/\p{Ll}$/u.test(word) || word.includes('/') || !/[aeiouy]/.test(fold(word)))
    return { singular: word, plural: word };
  const irregular = (language === 'es' ? SPANISH_IRREGULAR : ENGLISH_IRREGULAR).find((pair) => pair.includes(word));
  if (irregular) return { singular: irregular[0], plural: irregular[1] };
  if (language === 'en') {
    return { singular: pluralize.singular(word), plural: /[^su]s$/.test(word) ? word : pluralize.plural(word) };
  }
  return word.endsWith('s')
    ? { singular: byRules(word, SPANISH_SINGULAR), plural: word }
    : { singular: word, plural: byRules(word, SPANISH_PLURAL) };
}

/** Both forms of a unit's name, from either: "balls of yarn", "ración pequeña". */
export function inflect(name: string, language: Language): UnitNames {
  const words = name.trim().split(/\s+/);
  const link = words.findIndex((word, index) => index > 0 && /^(of|per|de|del|por)$/.test(word));
  const headLength = link < 0 ? words.length : link;
  // Spanish adjectives agree with their noun. In English only the noun changes, and it comes last.
  const forms = words.map((word, index) =>
    (language === 'es' ? index < headLength : index === headLength - 1)
      ? inflectWord(word, language)
      : { singular: word, plural: word },
  );
  return { singular: forms.map((form) => form.singular).join(' '), plural: forms.map((form) => form.plural).join(' ') };
}
