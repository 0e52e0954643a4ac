import { amountContextOf } from '@/lib/capture/draft';
import { stepSize } from '@/lib/capture/steps';
import type { Tracker } from '@/lib/catalog';
import { amountIn, entryValue } from '@/lib/catalog/values';
import type { Judgement } from '@/lib/goals/judge';
import { statusOf } from '@/lib/goals/status';
import { holdsText, kindOf, takesAmounts } from '@/lib/kinds';
import { outOfRange } from '@/lib/kinds/number';
import { decimalsFor } from '@/lib/numbers/format';
import { MAX_MAGNITUDE } from '@/lib/numbers/precision';
import type { Entry } from '@/lib/records';
import type { FormatContext } from '@/lib/text/format-context';
import { isClockUnit, unitLabel } from '@/lib/units/format';
import { shownLimits } from '@/lib/units/shown';

import type { WidgetContext } from './layouts/parts';
import { offersOf, type Offer } from './offers';
import type { LogOffer } from './outside-log';

/** The crown shows `start` plus a whole number of steps, from `stepsDown` below it to `stepsUp` above. */
export interface Dial {
  start: number;
  step: number;
  stepsDown: number;
  stepsUp: number;
  min: number;
  max: number;
  decimals: number;
  decimalMark: string;
  unit: string;
  /** The seconds in one unit, where it is read as a time. */
  seconds: number | null;
  /** The message for a spoken number that is out of range. */
  refusal: string;
}

/** A tracker as the watch and the voice assistant know it. With no dial and no offers, it takes text. */
export interface Loggable {
  id: string;
  aliases: string[];
  name: string;
  icon: string;
  /** Readable on black. */
  color: string;
  /** A background colour for white text. */
  fill: string;
  /** What Today says of it, such as "6 of 8 cups". */
  status: string | null;
  dial: Dial | null;
  offers: Offer[];
  /** The base log, to which the entered number or text is added. */
  log: LogOffer;
}

/** The watch and the assistant can give an amount, one of a few answers or a text. */
export const isLoggableOutside = (tracker: Tracker): boolean =>
  takesAmounts(tracker) || kindOf(tracker).choices !== undefined || holdsText(tracker);

/** Further than anyone turns a crown. */
const MOST_STEPS = 100_000;

function dialOf(format: FormatContext, tracker: Tracker, latest: Entry | undefined): Dial {
  const { catalog, locale } = format;
  const reading = amountContextOf(tracker, { units: catalog.units, locale });
  const { unit } = reading;
  const { min: least, max } = shownLimits(catalog.units, tracker);
  const usual = amountIn(catalog, tracker.defaultValue, tracker.unitId);
  const last = latest ? entryValue(catalog, tracker, latest) : null;
  // Only the app can ask whether a meter was reset.
  const min = tracker.meter && last !== null ? Math.min(Math.max(last, least ?? last), max ?? Infinity) : least;
  const refusal = outOfRange(min, max, unit, locale);
  const step = stepSize(tracker, reading);
  const tidy = (value: number): number => (isClockUnit(unit) ? value : +value.toFixed(decimalsFor(value, 'typed')));

  const wanted = tidy((tracker.meter ? last : (usual ?? last)) ?? step);
  const ceiling = max ?? MAX_MAGNITUDE;
  const goesBelowZero = Math.min(wanted, ceiling) < 0 || unit?.category === 'temperature';
  const floor = min ?? (goesBelowZero ? -MAX_MAGNITUDE : 0);
  const start = Math.min(ceiling, Math.max(floor, wanted));
  // The last step may be a short one, which lands on the limit.
  const stepsOver = (distance: number): number => Math.min(MOST_STEPS, Math.ceil(+(distance / step).toFixed(6)));
  return {
    start,
    step,
    stepsDown:
      min === null && floor === 0
        ? Math.min(MOST_STEPS, Math.floor(+(start / step).toFixed(6)))
        : stepsOver(start - floor),
    stepsUp: stepsOver(ceiling - start),
    min: min ?? -MAX_MAGNITUDE,
    max: ceiling,
    decimals: Math.max(...[start, step, min ?? 0, max ?? 0].map((value) => decimalsFor(value, 'typed'))),
    decimalMark: locale.decimalMark,
    unit: unit ? unitLabel(unit, locale) : '',
    seconds: unit && isClockUnit(unit) ? unit.scale : null,
    refusal: format.t(refusal.key, refusal.params),
  };
}

export function loggableOf(
  context: Omit<WidgetContext, 'size'>,
  tracker: Tracker,
  latest: Entry | undefined,
  today: Judgement,
): Loggable {
  const { id, memberIds, name, unitId } = tracker;
  const accent = context.theme.accent(tracker.color);
  return {
    id,
    aliases: memberIds,
    name,
    icon: context.glyph(tracker.icon),
    color: accent.text,
    fill: accent.fill,
    status:
      statusOf(context, tracker, today, today.day)?.text ??
      (today.isLeft || today.isDone ? context.t(`today.sections.${today.isLeft ? 'todo' : 'done'}`) : null),
    dial: takesAmounts(tracker) ? dialOf(context, tracker, latest) : null,
    offers: takesAmounts(tracker) ? [] : offersOf(context, tracker),
    log: { trackerId: id, unitId },
  };
}
