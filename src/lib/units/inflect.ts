import pluralize from 'pluralize';

import type { Language } from '@/lib/text/locale';
import { fold } from '@/lib/text/names';
import { wordSet } from '@/lib/text/word-set';

import type { UnitNames } from './types';

type Rule = [ending: RegExp, replacement: string];

/** "singular/plural", or the singular alone where the plural adds an s. */
const pairsOf = (words: string): string[][] =>
  [...wordSet(words)].map((pair) => (pair.includes('/') ? pair.split('/') : [pair, `${pair}s`]));

/** No ending tells "bailes" from "abriles" or "meses" from "clases", so the rarer of each sort are listed. */
const SPANISH_IRREGULAR = pairsOf(`
  mes/meses, país/países, autobús/autobuses, bus/buses, gas/gases, tos/toses, res/reses, interés/intereses,
  revés/reveses, compás/compases, examen/exámenes, imagen/imágenes, volumen/volúmenes, resumen/resúmenes, orden/órdenes,
  joven/jóvenes, margen/márgenes, origen/orígenes, crimen/crímenes, certamen/certámenes, abdomen/abdómenes,
  carácter/caracteres, régimen/regímenes, sándwich/sándwiches, álbum/álbumes, club/clubes, fax/faxes, guion/guiones,
  ion/iones, clic, set, test, chat, baile, cine, chile, aire, sede, cole, tele, mole, pozole, atole, guacamole, desfile,
  fraile, vale, ukelele, pelele, títere, fraude, pirámide, trípode, empeine, enlace, índice, roce, hélice, apéndice,
  vértice, sauce, jersey, póster, táper, reloj/relojes`);

/** The same for one and for many: "dosis", "cumpleaños". */
const SPANISH_INVARIABLE =
  /(?:sis|tis|virus|ceps)$|^(?:lunes|martes|miércoles|jueves|viernes|tenis|cactus|campus|atlas|paraguas|cumpleaños|(?:lava|rompe|saca|porta|abre|corta|quita|limpia|salva|pinta)(?!d)\p{L}{4,}s)$/u;

const SPANISH_SINGULAR: Rule[] = [
  [/([aeiouí])ces$/, '$1z'],
  [/([íú])es$/, '$1'],
  [/oides$/, 'oide'],
  [/([aeiou].*)ones$/, '$1ón'],
  [/([aeiou].*)ines$/, '$1ín'],
  [/([aeiou].*)anes$/, '$1án'],
  [/([aeiou].*)enes$/, '$1én'],
  [/([aeiou].*)unes$/, '$1ún'],
  [/([aeiouíú][dlnry])es$/, '$1'],
  [/s$/, ''],
];

const SPANISH_PLURAL: Rule[] = [
  [/z$/, 'ces'],
  [/ón$/, 'ones'],
  [/ín$/, 'ines'],
  [/án$/, 'anes'],
  [/én$/, 'enes'],
  [/ún$/, 'unes'],
  [/([aeiouíú][djlnry]|[íú])$/, '$1es'],
  [/$/, 's'],
];

/** `pluralize` gets these wrong, or takes them for uncountable. */
const ENGLISH_IRREGULAR = pairsOf(`
  cookie, brownie, smoothie, selfie, veggie, birdie, hoodie, beanie, onesie, ciggie, freebie, goalie, toastie, wheelie,
  ollie, sweetie, calorie, budgie, newbie, rookie, quickie, oldie, magpie, die, quiche, niche, brioche, glove, weave,
  excuse, fuse, mousse, base, axe, saga, omega, safari, chili/chilies, bus/buses, lens/lenses, canvas/canvases,
  domino/dominoes, mosquito/mosquitoes, zero/zeroes, waltz/waltzes, blitz/blitzes, spritz/spritzes`);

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
    if (/(?<![eo]|tt|det)aches$/.test(word)) return { singular: word.slice(0, -1), plural: word };
    return { singular: pluralize.singular(word), plural: /[^su]s$/.test(word) ? word : pluralize.plural(word) };
  }
  if (SPANISH_INVARIABLE.test(word)) return { singular: word, plural: word };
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
