import { fold } from '@/lib/text/names';
import { wordSet } from '@/lib/text/word-set';
import { MAX_UNIT_NAME_LENGTH, ownUnitNamed, type UnitChoice } from '@/lib/units/custom';
import { findUnit } from '@/lib/units/spellings';

import { metricByForm } from './by-form';
import { metricByPhrase } from './by-phrase';
import { metricsNamed, TIMES, typeOfMetric, type Metric, type NameContext } from './metrics';
import { parseName, type Term } from './parse';
import { has, isCounted, isTrackedAs, metricsOf, rolesIn, type Roles } from './roles';
import type { Topic, Trait } from './types';

/** What the words of a name suggest, where nothing is said outright. */
export interface Guess {
  /** Missing where no word of the name is known. */
  look?: Topic['look'];
  /** The ways to track it, best first. */
  metrics: Metric[];
  traits: ReadonlySet<Trait>;
  /** Its options, if it were a choice. */
  options?: string[];
  /** The name tells someone to do something, or to go without. */
  isAction: boolean;
  /** All of its words name one thing, so that none of them is a unit: "Morning pages". */
  isIdiom: boolean;
}

/** The metrics to offer after a name's own, which suit nearly anything. */
function fallbackFor(name: string): string {
  if (/^(?:how much|cuant[oa]) /.test(name)) return 'money count number';
  return name ? 'done count scale' : 'count done min';
}

/** "Amoxicillin every 8 hours" is not tracked in hours. */
const SO_MANY_HOURS = / (?:every|cada) \S+ ?(?:hours|hrs|horas|h)\b/i;

const COUNTING_CATEGORIES = wordSet('custom, count, health, volume, time');

/** The word for what a name counts: "eggs" in "Eggs collected", and "egg" in "Egg count". */
function countedTerm(terms: Term[], { head, subject }: Roles): Term | undefined {
  const plural = [head, ...(has(head, 'quantity') ? terms : [])].find(isCounted);
  if (plural || !head || !subject || !has(head, 'quantity')) return plural;
  const isThing = subject.form === 'plain' && !has(subject, 'owner') && !has(subject, 'curbed');
  return isThing && isTrackedAs(head, 'count') && isTrackedAs(subject, 'count') ? subject : undefined;
}

/** The unit of a count: the name's own word, or else "times". A thing in the singular needs none. */
function countedUnit(terms: Term[], roles: Roles, { catalog, locale }: NameContext): UnitChoice {
  const { head } = roles;
  const counted = countedTerm(terms, roles);
  if (!counted || counted.text.length > MAX_UNIT_NAME_LENGTH)
    return head?.form === 'plain' && isTrackedAs(head, 'count') ? { unitId: null } : TIMES;
  const known = findUnit(counted.text, { units: catalog.units, region: locale.region });
  if (known && COUNTING_CATEGORIES.has(known.category)) return { unitId: known.id };
  return ownUnitNamed(catalog, counted.text, counted.language);
}

type Resolve = (written: string | undefined) => Metric[];

/** The head's metrics, after those that it takes from its subject. */
function byMeaning({ head, subject }: Roles, resolve: Resolve, { catalog }: NameContext): Metric[] {
  const takes = head?.topic?.takes;
  const taken = resolve(takes && subject?.topic?.metrics).filter((metric) =>
    takes?.includes(typeOfMetric(metric, catalog)),
  );
  const isRanking = has(subject, 'ranked') && head && isTrackedAs(head, 'stars');
  const isOdometer = has(subject, 'vehicle') && head?.key === 'mileage';
  return [
    ...resolve(isRanking ? 'number' : isOdometer ? 'distance:meter' : ''),
    ...taken,
    ...resolve(head && metricsOf(head)),
  ];
}

/** Weighs a name's turns of phrase, then the form of its words, then their meaning. */
export function guessFrom(name: string, context: NameContext): Guess {
  const parsed = parseName(name.replace(SO_MANY_HOURS, ''), context.locale.language);
  const { terms, language } = parsed;
  const roles = rolesIn(parsed);
  const { head, subject, verb } = roles;
  const counted = countedUnit(terms, roles, context);
  const resolve: Resolve = (written = '') => metricsNamed(written, counted, context);

  const folded = fold(name).replace(/^[^\p{L}\p{N}#]+|[^\p{L}\p{N}]+$/gu, '');
  const byPhrase = metricByPhrase(folded);
  const meant = byMeaning(roles, resolve, context);
  const usual = head && { ...meant[0], type: typeOfMetric(meant[0], context.catalog) };
  const topics = terms.flatMap(({ topic }) => topic ?? []);
  const isSure = head?.listed && (terms.length === 1 || (!verb && usual?.type === 'level'));
  return {
    look: (topics.find(({ traits }) => !traits?.includes('quantity')) ?? topics.at(0))?.look,
    metrics: [
      ...resolve(byPhrase ?? metricByForm(folded, roles, usual)),
      ...meant,
      ...topics.flatMap((topic) => (topic === head?.topic ? [] : resolve(topic.metrics))),
      ...resolve(isSure ? '' : fallbackFor(folded)),
    ],
    traits: new Set([head, subject, verb].flatMap((term) => term?.topic?.traits ?? [])),
    options: [head?.topic, ...topics].find((topic) => topic?.options)?.options?.[language].split(', '),
    isAction: verb !== undefined || byPhrase === 'done',
    isIdiom: terms.length === 1 && terms[0].listed && terms[0].key.includes(' '),
  };
}
