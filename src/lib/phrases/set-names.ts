import type { Catalog, Tracker } from '@/lib/catalog';
import { offeredOptions } from '@/lib/catalog/values';
import { trackersOf, type Checkin } from '@/lib/checkins/checkins';
import { pairIn } from '@/lib/checkins/pairs';
import { countsMoney } from '@/lib/checkins/splits';
import { holdsText, isLoggable } from '@/lib/kinds';

import { FIT, leadingName } from './log-names';

export interface SetName {
  checkin: Checkin;
  /** How many words the name takes. */
  length: number;
  fit: number;
  /** Set where the words name one of its trackers, and not the check-in. */
  lead?: Tracker;
  /** The same words name one of its options at least as well: "household" for Household spending and for Household. */
  isAlsoOption?: boolean;
}

const BLOOD_PRESSURE = ['bp', 'blood pressure', 'tensión', 'tensión arterial', 'presión', 'presión arterial'];

/** In such a check-in, an option says what the money went on. */
export const holdsMoney = (catalog: Catalog, checkin: Checkin): boolean =>
  trackersOf(catalog, checkin).some((one) => countsMoney(catalog, one));

/** The trackers that a line can fill. Its free text goes to the check-in's note. */
export const valueTrackersOf = (catalog: Catalog, checkin: Checkin): Tracker[] =>
  trackersOf(catalog, checkin).filter((tracker) => isLoggable(tracker) && !holdsText(tracker));

function namesOf(catalog: Catalog, checkin: Checkin, words: readonly string[]): SetName[] {
  const pair = pairIn(catalog, checkin.id);
  const trackers = valueTrackersOf(catalog, checkin);
  const named = (name: string, more?: Partial<SetName>): SetName => ({ checkin, ...leadingName(words, name), ...more });
  const isWhole = ({ fit }: SetName): boolean => fit === FIT.whole;
  const own = named(checkin.name);
  if (trackers.every(({ hidden }) => hidden)) return [own].filter(isWhole);

  const aliases = pair?.first.unitId === 'mmhg' ? BLOOD_PRESSURE.map((name) => named(name)).filter(isWhole) : [];
  // "squat 100kg x 5" and "12.50 groceries" name only an option, which is also one of the values.
  const options = pair?.notation === 'times' || holdsMoney(catalog, checkin) ? trackers.flatMap(offeredOptions) : [];
  const afterAmount = words.slice(/\d/.test(words[0] ?? '') ? 1 : 0);
  const optionFit = (named: readonly string[]): number =>
    Math.max(FIT.none, ...options.map(({ label }) => leadingName(named, label).fit));
  const leads = trackers.map((lead) => named(lead.name, { lead }));
  const names = [
    own,
    ...aliases.map((alias) => ({ ...alias, fit: FIT.start })),
    ...leads.filter((name) => isWhole(name) || (name.fit === FIT.start && optionFit(words) >= FIT.start)),
  ];
  return [
    ...names.map((name) => ({ ...name, isAlsoOption: optionFit(words.slice(0, name.length)) >= name.fit })),
    ...(optionFit(afterAmount) >= FIT.start ? [{ checkin, length: 0, fit: FIT.loose }] : []),
  ];
}

/** The check-ins that the first words of a line name, each once, best first. */
export function findSetNames(catalog: Catalog, words: readonly string[]): SetName[] {
  const isLed = ({ lead }: SetName): number => Number(lead !== undefined);
  return catalog.checkins
    .flatMap((checkin) => namesOf(catalog, checkin, words))
    .filter(({ fit }) => fit !== FIT.none)
    .sort((a, b) => b.length - a.length || isLed(a) - isLed(b) || b.fit - a.fit)
    .filter(({ checkin }, place, all) => all.findIndex((other) => other.checkin === checkin) === place);
}
