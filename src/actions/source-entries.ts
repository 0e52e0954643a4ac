import { loadLatest } from '@/db/repos/latest';
import { readRecords } from '@/db/repos/versions';
import type { Transaction } from '@/db/transaction';
import { idsOf } from '@/lib/collections';
import type { NewFields } from '@/lib/records';
import type { DeviceConfig, SourceConfig, WebConfig } from '@/lib/records/sources';
import type { DailyValues } from '@/lib/sources/daily';
import { arrivingUnitId } from '@/lib/sources/measures';
import { inSameInterval } from '@/lib/sources/schedule';
import { dayOf, momentAt, noonOf, type Day, type DayRange, type Moment } from '@/lib/time/days';

import { livingTracker } from './entries';

// Nothing here adds to `tx.logged`, which is why a source sets off no automation and no capture.

function entryOf(
  tx: Transaction,
  trackerId: string,
  config: SourceConfig,
  reading: Moment & { value: number | undefined },
): NewFields<'connectedEntry'> {
  return { ...reading, trackerId, unitId: arrivingUnitId(config), writtenAt: tx.now, origin: 'source' };
}

/** Makes these days' entries say what the source says. An id comes from its date, so no day is ever there twice. */
export async function mirrorDays(
  tx: Transaction,
  trackerId: string,
  config: DeviceConfig,
  { from, to }: DayRange,
  values: DailyValues,
): Promise<void> {
  const idOf = (day: Day): string => `${trackerId}:${day}`;
  // Some systems report 0 for a day without data, so treat 0 as no value.
  const valueOn = (day: Day): number | undefined => values.get(day) || undefined;
  const present = (entry: Moment): number | undefined => valueOn(dayOf(entry, 0));

  const days = Array.from({ length: to - from + 1 }, (_, index) => from + index);
  const held = await readRecords(tx.sql, 'connectedEntry', days.map(idOf));
  const heldIds = new Set(idsOf(held));
  const outdated = held.filter((entry) => entry.value !== present(entry));

  await tx.discard('connectedEntry', idsOf(outdated.filter((entry) => !present(entry))));
  await tx.updateMany('connectedEntry', idsOf(outdated.filter(present)), (entry) => ({ value: present(entry) }));
  await tx.createOnce(
    'connectedEntry',
    days
      .filter((day) => valueOn(day) && !heldIds.has(idOf(day)))
      .map((day) => ({
        id: idOf(day),
        fields: entryOf(tx, trackerId, config, { ...noonOf(day, tx.clock), value: valueOn(day) }),
      })),
  );
}

/** A second reading in the same interval replaces the first. */
export async function keepReading(tx: Transaction, trackerId: string, config: WebConfig, value: number): Promise<void> {
  const now = momentAt(tx.now, tx.clock);
  const latest = (await loadLatest(tx, [livingTracker(tx, trackerId)])).get(trackerId);
  const id = latest && inSameInterval(latest, now, config.every, tx.catalog.dayStart) ? latest.id : tx.newId();
  await tx.put('connectedEntry', id, entryOf(tx, trackerId, config, { ...now, value }));
}

/** A source that was set up by position learns its items' names from its first reading. */
export async function keepItemNames(tx: Transaction, id: string, sourceConfig: WebConfig): Promise<void> {
  if (sourceConfig.names?.some(Boolean)) await tx.update('connectedTracker', id, { sourceConfig });
}
