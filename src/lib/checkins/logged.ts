import type { Tracker } from '@/lib/catalog';
import { asMeant } from '@/lib/catalog/values';
import { entryParts, unsaved, type LoggedValue } from '@/lib/entries/describe';
import { valueForKind } from '@/lib/entries/rules';
import { kindOf } from '@/lib/kinds';
import type { SetReading } from '@/lib/phrases/set-values';
import type { Entry } from '@/lib/records';
import type { FormatContext } from '@/lib/text/format-context';
import { joinParts, type ValueParts } from '@/lib/units/format';

import { entryFor, trackersOf, trackersOfPastCheckin, type Checkin, type PastCheckin } from './checkins';
import { pairIn, pairParts } from './pairs';

/** One value of a check-in, or both of its pair. */
export interface Logged {
  tracker: Tracker;
  name: string;
  parts: ValueParts;
}

/** What was logged for some of a check-in's trackers, in their order. */
export function loggedIn(
  format: FormatContext,
  checkin: Checkin,
  trackers: readonly Tracker[],
  valueOf: (tracker: Tracker) => LoggedValue | undefined,
): Logged[] {
  const pair = pairIn(format.catalog, checkin.id);
  const halves = pair ? [pair.first, pair.second].filter((tracker) => trackers.includes(tracker)).map(valueOf) : [];
  const joins = pair && halves.length === 2 && halves.some(Boolean);
  return trackers.flatMap((tracker) => {
    if (joins && tracker === pair.second) return [];
    if (joins && tracker === pair.first)
      return { tracker, name: pair.name, parts: pairParts(format, pair, halves[0], halves[1]) };
    const value = valueOf(tracker);
    return value ? { tracker, name: tracker.name, parts: entryParts(format, tracker, value) } : [];
  });
}

/** A value with its tracker's name, unless it speaks for itself as "Groceries" or "10 gal" does. */
export function describeLogged({ t }: FormatContext, { tracker, name, parts }: Logged): string {
  const value = joinParts(parts);
  return kindOf(tracker).field === 'value' && tracker.unitId === null ? t('sets.log.named', { name, value }) : value;
}

/** The values of one check-in: "128/82 mmHg" and "64 bpm". */
export function describePastCheckin(format: FormatContext, checkin: Checkin, entries: readonly Entry[]): string[] {
  const valueOf = (tracker: Tracker): Entry | undefined => entryFor(entries, tracker);
  const trackers = trackersOfPastCheckin(format.catalog, checkin, entries).filter(valueOf);
  return loggedIn(format, checkin, trackers, valueOf).map((one) => describeLogged(format, one));
}

/** "128/82 mmHg · 64 bpm" or "3 sets of 60 kg × 8". */
export function describeSet(format: FormatContext, { checkin, values, count }: SetReading): string {
  const trackers = trackersOf(format.catalog, checkin);
  const logged = loggedIn(
    format,
    checkin,
    trackers,
    (tracker) => values[tracker.id] && unsaved(tracker, values[tracker.id]),
  );
  return format.t('sets.log.sets', { count, value: logged.map((one) => describeLogged(format, one)).join(' · ') });
}

/** A workout's last set, to log again. Hidden trackers are left out, since the button shows what it logs. */
export function repeatOf(
  { catalog }: FormatContext,
  checkin: Checkin,
  { entries }: PastCheckin,
): SetReading | undefined {
  const pair = pairIn(catalog, checkin.id);
  const values = Object.fromEntries(
    trackersOf(catalog, checkin).flatMap((tracker) => {
      const entry = !tracker.hidden && entryFor(entries, tracker);
      return entry ? [[tracker.id, valueForKind(tracker, asMeant(catalog, entry))]] : [];
    }),
  );
  return pair?.notation === 'times' && pair.second.id in values ? { checkin, values, count: 1, note: null } : undefined;
}
