import { categoryOf, typeOfMetric } from '@/lib/topics/metrics';
import { parseName } from '@/lib/topics/parse';

import { findEnd } from './dates';
import { CLOSING_PERIOD, OPENING, type Line } from './line';
import { findQuantity, startOf } from './quantity';
import { takeUnitOf } from './units';
import { GOAL_WORDS } from './words';

const leadingUp = (words: string): RegExp => new RegExp(`${OPENING}(?:${words}) ?$`, 'u');

const LOSING = leadingUp('lose|drop|shed|perder|bajar|adelgazar');
const GAINING = leadingUp('gain|put on|ganar|subir|engordar');
const REACHING = leadingUp('reach|(?:get )?down to|get (?:up )?to|(?:llegar|bajar|subir) a(?: los)?|alcanzar');
const AIMING = leadingUp(`(?:${GOAL_WORDS})(?: of| de|:)?`);
const AIM_FIRST = /^(?:goal|target|(?:meta|objetivo) de) (?=\p{L})/u;
const SAVING_UP = /^\s*(?:save|pay off|raise|ahorrar|juntar|recaudar)\b/;
/** "Save $5" is something to do each day. */
const LEAST_SAVINGS = 100;

/** "Lose 10 lbs", "Weight goal 75 kg", "Save $5000 by December". */
export function readTarget(line: Line): void {
  const { catalog, locale } = line.context;
  const deadline = findEnd(line);
  const end = deadline?.start ?? line.rest.length;
  if (line.find(CLOSING_PERIOD, end) || line.find(/\?/)) return;
  const { language } = parseName(line.text, locale.language);
  const quantity = findQuantity(line, end, language);
  if (!quantity || quantity.value <= 0) return;

  const start = startOf(quantity);
  const category = quantity.unit && categoryOf(quantity.unit.choice, catalog);
  const isBodily = category === 'mass' || ['cm', 'in', 'percent'].includes(quantity.unit?.choice.unitId ?? '');
  const [losing, gaining] = [LOSING, GAINING].map((verb) => (isBodily ? line.find(verb, start) : null));
  const aiming = line.find(AIMING, start) ?? line.find(AIM_FIRST, start);
  const verb = losing ?? gaining ?? line.find(REACHING, start);
  const isLevel = aiming && typeOfMetric(line.guess(start).metrics[0], catalog) === 'level';
  const isSavings =
    category === 'money' &&
    quantity.value >= LEAST_SAVINGS &&
    (line.find(SAVING_UP) ?? (aiming && line.guess().traits.has('wanted')));
  if (!verb && !deadline && !isLevel && !isSavings) return;

  line.take(
    'goal',
    {
      direction: 'target',
      per: 'day',
      value: losing ? -quantity.value : quantity.value,
      ...((losing ?? gaining) && { relative: true }),
      ...(deadline && { by: deadline.day }),
    },
    ...[verb, aiming, quantity.number, deadline].filter((span) => !!span),
  );
  if (category === 'mass' && !/\p{L}/u.test(line.rest.slice(0, start) + line.rest.slice(quantity.end))) {
    line.take('unit', quantity.unit!.choice, quantity.unit!.span);
    line.impliedName = language === 'es' ? 'Peso' : 'Weight';
  } else takeUnitOf(line, quantity);
}
