import * as v from 'valibot';

import type { Catalog, Tracker } from '@/lib/catalog';
import { settingValue, type Setting } from '@/lib/catalog/settings';
import { livingTrackers } from '@/lib/catalog/values';
import { oneTapValue } from '@/lib/entries/rules';
import { takesAmounts } from '@/lib/kinds';
import type { Message } from '@/lib/text/problem';

export const MAX_CAR_BUTTONS = 4;

/** Tracker ids, in the order of the buttons. */
export const CAR_BUTTONS: Setting<string[]> = { name: 'carButtons', schema: v.fallback(v.array(v.string()), []) };

export function chosenForCar(catalog: Catalog): Tracker[] {
  return livingTrackers(catalog, settingValue(catalog.records, CAR_BUTTONS)).slice(0, MAX_CAR_BUTTONS);
}

/** Why a tracker can't be a car button, if it can't. A later edit can disqualify one that was already chosen. */
export function carProblem(tracker: Tracker): Message | undefined {
  if (!takesAmounts(tracker)) return { key: 'incoming.car.notNumber' };
  if (tracker.hidden) return { key: 'incoming.car.hidden' };
  if (tracker.meter) return { key: 'incoming.car.meter' };
  return oneTapValue(tracker) ? undefined : { key: 'incoming.car.noDefault' };
}

export const shownInCar = (catalog: Catalog): Tracker[] =>
  chosenForCar(catalog).filter((tracker) => !carProblem(tracker));
