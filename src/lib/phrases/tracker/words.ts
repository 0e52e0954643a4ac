// The grammar's vocabulary in English and Spanish, folded: lower case and without accents.

import type { Goal } from '@/lib/records';
import { GOAL_PERIODS } from '@/lib/records/goals';
import type { TrackerKind } from '@/lib/records/trackers';
import { wordSet } from '@/lib/text/word-set';

import { CARDINALS, numbered } from '../number-words';

export const PERIODS: Record<Goal['per'], string> = {
  day: '(?:(?:a|per|each|every|al|por|cada) |/ ?)(?:day|night|dia|noche)|/d|daily|nightly|everyday|(?:a )?diari[oa]s?|todos los dias',
  week: '(?:(?:a|per|each|every|a la|por|cada) |/ ?)(?:week|wk|semana|sem)|weekly|semanal(?:es)?',
  month: '(?:(?:a|per|each|every|al|por|cada) |/ ?)(?:month|mo|mes)|monthly|mensual(?:es)?',
  year: '(?:(?:a|per|each|every|this|al|por|cada|este) |/ ?)(?:year|yr|ano)|yearly|annually|anual(?:es)?',
};

const SPAN_WORDS: Record<Goal['per'], string> = {
  day: 'days?|dias?',
  week: 'weeks?|wks?|semanas?',
  month: 'months?|mos?|mes(?:es)?',
  year: 'years?|yrs?|anos?',
};

const aGroupEach = (words: Record<Goal['per'], string>): string =>
  GOAL_PERIODS.map((period) => `(${words[period]})`).join('|');

export const ANY_PERIOD = aGroupEach(PERIODS);
export const ANY_SPAN = aGroupEach(SPAN_WORDS);
/** The period whose group matched in one of those. With none, it is a day. */
export const periodMatched = (groups: readonly (string | undefined)[]): Goal['per'] =>
  GOAL_PERIODS.find((_, index) => groups[index]) ?? 'day';
/** A period follows a space, or starts with its own slash: "3x/week". */
export const BEFORE_PERIOD = '(?:(?<= )|(?=/))';

export const DAY_PART = 'mornings?|noon|midday|afternoons?|evenings?|nights?|bedtime|mananas?|mediodia|tardes?|noches?';

export const AT_MOST =
  'at most|no more than|not more than|less than|fewer than|under|below|up to|max(?:imum)?\\.?|limit|budget|' +
  '(?:como )?maximo|como mucho|no mas de|menos de|(?:por )?debajo de|hasta|limite|presupuesto|<=?|≤';
export const AT_LEAST =
  'at least|more than|over|minimum|(?:como )?minimo|al menos|por lo menos|mas de|por encima de|>=?|≥';
/** What leads up to an amount: "Walk for 30 minutes". */
export const BEFORE_AMOUNT = /\b(?:for|durante|to) $/;
export const GOAL_WORDS = 'goal|target|meta|objetivo';
export const AT_MOST_AFTER = 'at most|or less|or fewer|max(?:imum)?|(?:como )?maximo|como mucho|o menos';
export const AT_LEAST_AFTER = 'at least|or more|minimum|(?:como )?minimo|o mas';

export const TIMES_WORDS: ReadonlyMap<string, number> = new Map(numbered('once twice thrice'));

const CARDINAL = `(?:${[...CARDINALS.en, ...CARDINALS.es].flatMap(([word, value]) => (value > 0 && !TIMES_WORDS.has(word) ? word : [])).join('|')})\\b`;
export const SPELT_NUMBER = [
  '(?:half|(?:a )?quarter of|three quarters of) an?',
  // Half of one thing, so not "Social media" or "Media minutes".
  String.raw`(?<!social )medi[ao](?= \p{L}+(?<!s)\b)`,
  '(?:(?:un )?cuarto|tres cuartos) de(?= (?:hora|kilo|litro))',
  `${CARDINAL}(?:(?:[ -]| y | and )${CARDINAL})*`,
].join('|');

/** How often, where that is neither a schedule nor an amount: "every 6 hours". */
export const INTERVAL = String.raw`(?:(?:once|una vez) )?(?:every|cada) (?:\d[\d.,-]*k? ?|(?:${SPELT_NUMBER}) )\p{L}+`;

/** Said outright, as in "Outfit (color)" or "Dreams as text". */
export const KIND_MARKERS: [TrackerKind, string][] = [
  ['yesno', 'yes ?(?:/|-|,| or | ) ?no|y/n|si ?(?:/|-|,| o | ) ?no|s/n|true/false'],
  ['rating', 'rating|valoracion|calificacion'],
  ['color', 'colou?rs?|colores'],
  ['note', 'notes?|text|notas?|texto'],
];

/** Nouns that give the kind away and stay in the name. English puts them last, and Spanish first. */
export const KIND_NOUNS: [TrackerKind, RegExp][] = [
  ['rating', /\brating$|^(?:valoracion|calificacion)\b/],
  ['color', /\bcolou?r$|^colou?r (?:of|de|del)\b/],
  ['note', /\b(?:notes?|journal|diary)$|^diario\b|^notas$/],
];

export const METER =
  /\b(?:odomet(?:er|ro)|cuentakilometros|(?:gas|water|electric(?:ity)?|power|energy|solar|heat|smart|hour) meter|meter readings?|(?:contador|medidor) (?:de la |del? )?(?:luz|agua|gas|electric\w+)|lectura del? (?:contador|medidor))\b/;

/** No name ends with one of these, and no unit starts with one. */
export const FUNCTION_WORDS = wordSet(`
  the, a, an, my, our, your, his, her, its, their, this, that, these, those, all, some, both, other, of, to, in, on, at,
  by, for, from, with, without, and, or, per, as, is, was, vs, since, before, after, el, la, los, las, un, una, unos, unas,
  mi, mis, tu, tus, su, sus, este, esta, estos, estas, esos, esas, todos, todas, otros, otras, de, del, al, en, con, sin,
  por, para, y, o, mas, menos, antes, despues, tras, entre, durante, between, during`);

/** Not enough for a name by themselves: "Daily steps" and "Do pushups" keep their last word. */
export const WEAK_NAMES = wordSet(`
  daily, weekly, monthly, total, average, my, new, active, net, extra, sick, rest, free, billable, morning, evening, do,
  mindful, take, eat, have, get, make, burn, mis, hacer, tomar, comer, dar, quemar`);

/** Things whose last word happens to be their unit. */
export const COMPOUNDS = wordSet(`
  energy drinks, soft drinks, fizzy drinks, sugary drinks, alcoholic drinks, hot drinks, eye drops, ear drops,
  cough drops, story points, sleeping pills, office hours, air miles, dance steps, swear words, vacation days`);

/** What follows these is part of the name: "Omega 3", "Vitamin K". */
export const LABELLED = wordSet(`
  omega, vitamin, vitamina, vit, zone, zona, type, tipo, phase, fase, stage, etapa, plan, covid, formula, route, ruta,
  room, sala, hepatitis, size, talla, vo2, grade, chapter, chapters, capitulo, capitulos, ages, season, temporada`);

/** Spellings of units that are usually something else. They count only where the subject is measured that way. */
export const EVERYDAY_WORDS = wordSet(`
  in, feet, pies, series, bares, julios, coronas, soles, gigs, knots, nudos, gal, gals, ha, st, pt, lt, cc, pp, atm,
  yards, pen, cop, bob, cad, ves, php, ', ", ''`);
/** Units in lower case, and initials in capitals: "Resting HR". */
export const INITIALS = wordSet('hr, ms, db, dl');
/** "Screen time" and "Leg day" are names, whatever their subject. */
export const NEVER_UNITS = wordSet('time, day, week, dia, semana, hora, count, meter, metro');

/** Words that only ever measure, so they make a unit even without "in". */
export const MEASURE_WORDS = {
  en: wordSet(`servings, portions, slices, scoops, pieces, bottles, cans, mugs, bowls, spoonfuls, handfuls, tablets,
    capsules, units, chapters, episodes, stitches, skeins, lengths, rounds, loads, pomodoros, packs, sachets, xp, wpm`),
  es: wordSet(`raciones, porciones, rebanadas, cacitos, piezas, botellas, latas, copas, punados, comprimidos, capsulas,
    unidades, capitulos, episodios, ovillos, largos, rondas, cajetillas, sobres, hileras`),
};

export const VERBS_WITH_IN = wordSet('check, sign, drop, lie, call, clock, phone, dial, hand, turn, trade');

/** Some words and then a unit of time, unless the words make it another unit, as in "half hours". */
export const TIMED_SETTING =
  /(?<!\b(?:half|quarter|man|person|billable|credit|active|medias|of|de)) (?:seconds|minutes|mins|hours|hrs|segundos|minutos|horas)$/;

/** Plurals that follow "in" as a place or state, not a unit: "Walk in woods", "Glucosa en ayunas". */
export const SETTINGS = wordSet(`
  meetings, woods, mountains, hills, parks, fields, clouds, crowds, queues, shops, stores, restaurants, cafes, pubs,
  kids, shoes, boots, pajamas, pyjamas, heels, jeans, contacts, braces, tears, arrears, stocks, savings, maths, physics, economics, politics,
  sports, pilates, legs, arms, knees, hands, joints, eyes, ears, hips, shoulders, fingers, toes, muscles, ankles, wrists,
  mornings, evenings, afternoons, dreams, others, groups, ayunas, vacaciones, reuniones, redes, pantallas, atascos,
  restaurantes, bares, tiendas, compras, ingles, frances, matematicas, piernas, brazos, rodillas, manos, pies, ojos,
  articulaciones, hombros, cervicales, oidos, patines, ruedas, exteriores, interiores, lunes, martes, miercoles, jueves,
  viernes`);
