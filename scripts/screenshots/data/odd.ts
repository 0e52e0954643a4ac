import { addCarButton } from '@/actions/car';
import { createCheckin } from '@/actions/checkins';
import { deleteTracker } from '@/actions/deleted';
import { logEntry, type EntryDraft } from '@/actions/entries';
import { recordOwnership } from '@/actions/purchases';
import { deleteSession } from '@/actions/sessions';
import { createTracker, type TrackerDraft } from '@/actions/trackers';
import type { Transaction } from '@/db/transaction';
import { MAX_ATTACHMENTS, photoContent, voiceContent, writtenContent } from '@/lib/attachments/content';
import type { Tracker } from '@/lib/catalog';
import { idsOf } from '@/lib/collections';
import { ORIGINS } from '@/lib/records/entries';
import { DAY, HOUR, momentAt, type Moment } from '@/lib/time/days';

import { formulaOf, idsByName, type Ids, type Media } from './notebook';

const daysAgo = (tx: Transaction, age: number): Moment => momentAt(tx.now - HOUR - age * DAY, tx.clock);

/** With an entry a day for each value, today's first. */
async function add(tx: Transaction, draft: TrackerDraft, values: number[] = []): Promise<Tracker> {
  const tracker = await createTracker(tx, draft);
  for (const [age, value] of values.entries()) await log(tx, tracker, age, { value });
  return tracker;
}

const log = (tx: Transaction, tracker: Tracker, age: number, draft: Partial<EntryDraft>): Promise<{ id: string }> =>
  logEntry(tx, { trackerId: tracker.id, moment: daysAgo(tx, age), ...draft });

async function addEntries(tx: Transaction, walk: Tracker, { photo, garbled }: Media): Promise<Ids> {
  const entries = [];
  for (const [age, origin] of ORIGINS.slice(0, -1).entries())
    entries.push(await log(tx, walk, age, { value: 3 + age, origin }));
  const [unconverted, inMiles, garbledEntry, deletedEntry, crowded] = entries;
  await tx.update('entry', unconverted.id, { unitId: 'kg' });
  await tx.update('entry', inMiles.id, { unitId: 'mi', utcOffset: -daysAgo(tx, 1).utcOffset });
  await tx.remove('entry', [deletedEntry.id]);
  await tx.createMany('attachment', [
    { ...photoContent(garbled), ownerId: garbledEntry.id },
    { ...voiceContent(garbled, 'audio/mp4', 12), ownerId: garbledEntry.id },
    ...Array.from({ length: MAX_ATTACHMENTS }, () => ({ ...photoContent(photo), ownerId: crowded.id })),
  ]);
  return idsByName({ unconverted, inMiles, garbledEntry, deletedEntry, crowded });
}

async function addFormulas(tx: Transaction): Promise<Ids> {
  const calculate = (name: string, text: string): Promise<Tracker> =>
    add(tx, { name, kind: 'calculated', formula: formulaOf(tx, text) });
  return idsByName({
    since: await calculate('Since a walk', 'daysSince([Walk])'),
    never: await calculate('Since a headache', 'daysSinceYes([Headache])'),
    byZero: await calculate('Strength', '[Coffee] / ([Coffee] - [Coffee])'),
    orphan: await calculate('All distance', '[Walk] + [Swim]'),
  });
}

async function addCheckins(tx: Transaction, headache: Tracker, swim: Tracker): Promise<Ids> {
  const create = (name: string, ...items: Tracker[]): Promise<{ id: string }> =>
    createCheckin(tx, { name, icon: 'sunny', items: idsOf(items) });
  const [done, emptied] = [await create('Morning', headache), await create('At the pool', swim)];
  await tx.remove('checkin', [(await create('Holiday', headache)).id]);
  const sessions = [];
  const entries = [];
  for (const age of [0, 1, 2]) {
    sessions.push(await tx.create('session', { checkinId: done.id, ...daysAgo(tx, age) }));
    entries.push(await log(tx, headache, age, { value: 0 }));
    await tx.update('entry', entries[age].id, { sessionId: sessions[age].id });
  }
  await tx.create('attachment', { ...writtenContent('Slept with the window open.'), ownerId: sessions[0].id });
  await deleteSession(tx, sessions[1].id);
  await tx.remove('entry', [entries[2].id]);
  return idsByName({ done, emptied, deletedSession: sessions[1], inSession: entries[0] });
}

/** What time and other devices make of data: stray units, missing inputs, passed limits and paused rules. */
export async function addOdd(tx: Transaction, media: Media): Promise<Ids> {
  await recordOwnership(tx, 'test', ['pro']);
  const counted = (name: string, unitId: string): TrackerDraft => ({
    name,
    kind: 'number',
    unitId,
    defaultValue: { value: 1, unitId },
  });
  const scoop = await tx.create('unit', { singular: 'scoop', plural: 'scoops', size: { value: 30, unitId: 'g' } });
  const ladle = await tx.create('unit', { singular: 'ladle', plural: 'ladles' });
  const limit = { value: 2, unitId: scoop.id, direction: 'atMost', per: 'day' } as const;
  const walk = await add(tx, counted('Walk', 'km'));
  const coffee = await add(tx, { ...counted('Coffee', scoop.id), goal: limit }, [3, 1, 2]);
  const swim = await add(tx, counted('Swim', 'km'), [1]);
  const hike = await add(tx, { ...counted('Hike', 'km'), captureLocation: true });
  const tolls = await add(tx, counted('Tolls', 'EUR'));
  const headache = await add(tx, { name: 'Headache', kind: 'yesno' });
  await log(tx, hike, 400, { value: 14 });

  const ids = {
    ...idsByName({ scoop, ladle, walk, coffee, swim, hike, tolls, headache }),
    ...(await addEntries(tx, walk, media)),
    ...(await addFormulas(tx)),
    ...(await addCheckins(tx, headache, swim)),
  };
  const remind = { action: 'remind', enabled: true } as const;
  const afterTolls = { ...remind, trigger: 'onEntry', sourceTrackerId: tolls.id } as const;
  await tx.createMany('automation', [
    ...[walk, coffee, hike, headache].map(({ id }) => ({ ...afterTolls, targetTrackerId: id })),
    { ...remind, trigger: 'schedule', cron: '0 9 1 * *', targetTrackerId: swim.id },
    {
      trigger: 'schedule',
      cron: '0 8 * * *',
      action: 'log',
      targetTrackerId: coffee.id,
      amount: coffee.defaultValue,
      enabled: true,
    },
  ]);
  for (const { id } of [walk, coffee, hike, tolls]) await addCarButton(tx, id);
  await tx.update('tracker', hike.id, { defaultValue: null });
  await deleteTracker(tx, swim.id);
  return ids;
}
