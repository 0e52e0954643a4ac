import { kindOf, takesAmounts } from '@/lib/kinds';

import { deadlineIn } from './deadline';
import { isYesNo, type Metric } from './metrics';
import type { Term } from './parse';
import { has, metricsOf, type Roles } from './roles';
import type { MetricType } from './types';

/** How the name's head would be tracked by itself. */
type Usual = Metric & { type: MetricType };

/** Verbs of spending time, which is then what is tracked: "Practice piano", "Ver la tele". */
const LASTING = /^(?:practi[cs]e|study|play|watch|estudiar|practicar|tocar|jugar|ver)$/;
/** These are done to all of the things at once, so "Plants watered" is a yes/no and not a count. */
const CHORES = /^(?:fed|watered|brushed|flossed|locked|washed|regad|cepillad|lavad|alimentad|fregad)/;
const FINISHED = /^(?:done|finished|completed|hech|terminad|completad)/;

const TIME_OF_DAY =
  /\b(?:by|before|after|until|at|antes de|despues de|a(?= la)) (?:las? )?(?:\d|noon|midnight|medianoche)|\d ?[ap]m\b|\d:\d\d/;
const WHEN_OR_WHERE =
  /. (?:before|after|out of|to (?:work|school|the)|antes|despues|fuera de|al (?:trabajo|cole|despertar))/;
const COMPANY = /. (?:with|at|from|con|en) ./;
const OF_THE_DAY = /. (?:of the (?:day|week)|del dia|de la semana|de hoy)$|^today.?s /;
const FIRST_OR_LAST = /^(?:first|last|primera?|ultim[oa]) (?!night|noche)/;

/** Money and measurements stay what they are in the plural: "Bills", "Temperatures". */
const isFigure = ({ type, kind, aggregation }: Usual): boolean =>
  aggregation === 'avg' ? type !== 'scale' && !kindOf({ kind }).circular : type === 'money';

/** "Eggs collected" are counted, "Bed made" is done, and "Coffee drunk" is still coffee. */
function afterParticiple(head: Term, participle: Term, usual: Usual): string | undefined {
  const { type, unit } = usual;
  if (CHORES.test(participle.key) || (head.listed && isYesNo(usual) && !has(head, 'owner'))) return 'done';
  const isSubstance = head.listed && unit.unitId !== null && (type === 'amount' || type === 'count');
  if ((isSubstance || type === 'scale') && !FINISHED.test(participle.key)) return undefined;
  return head.form === 'plural' ? 'count' : 'done';
}

/** "Song of the day" is named, "First feed" is a time, and "Walk after dinner" and "Cena en casa" are things to do. */
function aroundSingular(name: string, usual: Usual): string | undefined {
  const { type, unit, aggregation } = usual;
  if (OF_THE_DAY.test(name) && type === 'count' && unit.unitId === null) return 'note';
  if (FIRST_OR_LAST.test(name) && takesAmounts(usual) && !isFigure(usual)) return 'clock';
  return (WHEN_OR_WHERE.test(name) && aggregation === 'sum') || (COMPANY.test(name) && type === 'note')
    ? 'done'
    : undefined;
}

/** The metric that the form of a folded name puts first: a verb is something done, and a plural something counted. */
export function metricByForm(
  name: string,
  { head, subject, verb, participle }: Roles,
  usual?: Usual,
): string | undefined {
  // "Weight at 7am" is a weight.
  const isMeasured = ['level', 'scale', 'rating'].includes(usual?.type ?? '');
  // "In bed by 11" is a time to keep to, and "Pills at 8" something to do.
  if (deadlineIn(name) && !isMeasured)
    return [head, subject].some((term) => term && metricsOf(term)?.includes('clock')) ? 'clock done' : 'done clock';
  if (verb) return LASTING.test(verb.key) && usual?.type === 'duration' ? undefined : 'done';
  if (TIME_OF_DAY.test(name) && !isMeasured) return 'done';
  if (!head || !usual) return undefined;
  const isInflectedPlural = head.form === 'plural' && !head.listed;
  if (has(head, 'quantity') && (!isInflectedPlural || isFigure(usual))) return undefined;
  if (participle) return afterParticiple(head, participle, usual);
  if (head.form === 'past' && !head.listed) return 'done';
  if (head.form === 'plural') return isInflectedPlural && !isFigure(usual) ? 'count' : undefined;
  return aroundSingular(name, usual);
}
