import { amountContextOf } from '@/lib/capture/draft';
import { tallyKeys } from '@/lib/capture/steps';
import type { Tracker } from '@/lib/catalog';
import { entryParts, unsaved } from '@/lib/entries/describe';
import { oneTapValue, valueForKind, valueProblem, type EntryValue } from '@/lib/entries/rules';
import { isRunningTotal, kindOf, scaleTopOf, setsOwnTime } from '@/lib/kinds';
import { STYLES } from '@/lib/kinds/styles';
import type { FormatContext } from '@/lib/text/format-context';
import { joinParts } from '@/lib/units/format';

import type { LogOffer } from './outside-log';

/** A value that one tap logs. */
export interface Offer {
  /** On its button: "+1 cup", "4" or "Yes". */
  title: string;
  /** "1 cup", "4 of 5" or "Yes". */
  spoken: string;
  log: LogOffer;
}

function valuesOf({ catalog, locale }: FormatContext, tracker: Tracker): Partial<EntryValue>[] {
  const { choices } = kindOf(tracker);
  if (choices) return choices(tracker);
  const usual = oneTapValue(tracker);
  const isTallied = isRunningTotal(tracker) && STYLES[tracker.captureStyle].hasKeys;
  const keys = isTallied ? tallyKeys(tracker, amountContextOf(tracker, { units: catalog.units, locale })) : [];
  return usual ? [usual, ...keys] : keys;
}

export function offerOf(format: FormatContext, tracker: Tracker, given: EntryValue): Offer {
  const parts = entryParts(format, tracker, unsaved(tracker, given));
  const spoken = joinParts(parts);
  const sign = isRunningTotal(tracker) && given.value! > 0 ? '+' : '';
  const { value, unitId, optionId } = given;
  return {
    title: setsOwnTime(tracker) ? format.t('capture.now') : scaleTopOf(tracker) ? parts.figure : sign + spoken,
    spoken,
    log: { trackerId: tracker.id, value, unitId, optionId },
  };
}

/** None where a value has to be typed. */
export function offersOf(format: FormatContext, tracker: Tracker): Offer[] {
  return valuesOf(format, tracker)
    .map((given) => valueForKind(tracker, given))
    .filter((value) => !valueProblem(format.catalog, tracker, value, format.locale))
    .map((value) => offerOf(format, tracker, value))
    .filter((offer, index, all) => all.findIndex(({ title }) => title === offer.title) === index);
}
