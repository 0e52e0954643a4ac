import { wordSet } from '@/lib/text/word-set';

const IRREGULAR = wordSet('people, children, men, women, mice, geese, sheep, fish, deer');

/** Singulars and first names that end in an s. */
const SINGULARS = wordSet(`
  diabetes, herpes, shingles, measles, pilates, news, gas, lens, canvas, atlas, christmas, always, yes, as, has, was, its,
  vs, antes, despues, tras, mas, menos, los, las, unos, estos, estas, esos, esas, todos, todas, otros, otras, dos, tres,
  mes, tos, estres, ingles, frances, interes, dios, lunes, martes, miercoles, jueves, viernes, james, charles, thomas,
  nicholas, lucas, jonas, elias, silas, tobias, jules, agnes, carlos, marcos, andres, nicolas, matias, ines,
  mercedes, lourdes, moises, this, his, tennis, tenis, cannabis, pelvis, mis, pis, seis, pais, gris, gratis, luis, chris,
  iris, lewis, louis, travis, dennis, alexis, otis, paris`);

/** Whether a folded word looks like a plural, in either language. */
export const isPlural = (key: string): boolean =>
  IRREGULAR.has(key) ||
  (/^\p{L}[\p{L}-]+s$/u.test(key) && !/(?:ss|(?<!k|men)us|sis|..itis)$/.test(key) && !SINGULARS.has(key));
