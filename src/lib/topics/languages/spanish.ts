import { fold } from '@/lib/text/names';
import { wordSet } from '@/lib/text/word-set';
import { inflect } from '@/lib/units/inflect';

import { isPlural } from './plurals';
import type { Morphology } from './types';

const INFINITIVE = /^(.*[aei]r)(?:[mts]e|nos)?(?:l[aeo]s?)?$/;
const PARTICIPLE = /(?<=..)[ai]d[oa]s?$/;

/** Nouns and first names that end like an infinitive. */
const NOT_VERBS = wordSet(`
  alquiler, azucar, bar, bienestar, cancer, caracter, celular, charla, charlas, collar, dolar, escolar, familiar,
  hamster, hogar, lugar, lunar, malestar, mar, master, militar, mujer, muscular, par, parte, arte, placer, poker, primer,
  pulgar, solar, super, taller, taper, tercer, tupper, twitter, uber, vaper, ayer, amanecer, atardecer, javier, oscar,
  pilar, cesar, omar, ester, esther, iker, oliver, carla, carlos, karla`);

/** The first person's past, as people type it without its accent. */
const PASTS = wordSet(`
  tome, medite, camine, corri, lei, sali, comi, bebi, entrene, estudie, cocine, limpie, llame, fume, desayune, cene,
  escribi, practique, recorde, rece, ore, llore, lave, saque, regue, tendi, cumpli, llegue, estire, pague, olvide`);

const IRREGULAR_PASTS = new Map(
  [
    ...wordSet(`
      hice hacer, hizo hacer, hecho hacer, fui ir, fue ir, tuve tener, tuvo tener, puse poner, puesto poner, di dar,
      vi ver, visto ver, dije decir, dicho decir, estuve estar, anduve andar, escrito escribir, resuelto resolver,
      abierto abrir, roto romper, devuelto devolver, dado dar, he haber, ha haber`),
  ].map((pair) => pair.split(' ') as [string, string]),
);

const irregularBase = (key: string): string | undefined =>
  IRREGULAR_PASTS.get(key) ?? IRREGULAR_PASTS.get(key.replace(/[oa]s?$/, 'o'));

export const SPANISH: Morphology = {
  headFirst: true,
  articles: wordSet('el, la, los, las, lo, un, una, unos, mi, mis, tu, tus, su, sus, nuestro, nuestra, este, esta'),
  links: wordSet('en, con, sin, por, para, antes, despues, durante, desde, hasta, tras, entre, sobre, que, y, o'),
  fillers: wordSet(`
    diario, diaria, diarios, diarias, semanal, semanales, mensual, mensuales, anual, hoy, ayer, anoche, cada, dia,
    semana, mes, ano, manana, mananas, tarde, noche, mediodia, matutino, matutina, nocturno, nocturna, total, totales,
    medio, media, maximo, maxima, minimo, minima, actual, general, nuevo, nueva, primer, primera, ultimo, ultima, buen,
    buena, registro, control, seguimiento, historial, meta, objetivo, registrar, controlar, todos, todas,
    cuantos, cuantas`),
  formOf({ key, text, opensClause }) {
    // First in its phrase, "tostadas" is a noun.
    const isParticiple = PARTICIPLE.test(key) && !opensClause;
    if (isParticiple || irregularBase(key) || PASTS.has(key) || /..[éíó]$/.test(text)) return 'past';
    if (/..(?:a|ie)ndo$/.test(key)) return 'gerund';
    return isPlural(key) && !text.endsWith('ás') ? 'plural' : 'plain';
  },
  basesOf({ key }, form) {
    const singulars = isPlural(key) ? [fold(inflect(key, 'es').singular), key.slice(0, -1)] : [];
    if (form === 'plural') return singulars;
    if (form === 'plain') return INFINITIVE.exec(key)?.slice(1) ?? [];
    const stem = key
      .replace(/(?:[ai]d[oa]s?|(?:a|ie)ndo|io|[eio])$/, '')
      .replace(/qu$/, 'c')
      .replace(/gu$/, 'g');
    return [...singulars, irregularBase(key) ?? `${stem}ar`, `${stem}er`, `${stem}ir`, stem.replace(/c$/, 'zar')];
  },
  isVerb: (key) => INFINITIVE.test(key) && !NOT_VERBS.has(key),
  endings: [
    [/(?:dad|ez|eza|itis|algia|[ae]ncia|ismo)$/, 'scale done count'],
    [/(?:ing|logia|grafia)$/, 'min done count'],
  ],
};
