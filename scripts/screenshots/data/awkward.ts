import { createCheckin } from '@/actions/checkins';
import { deleteTracker } from '@/actions/deleted';
import { logEntry, type EntryDraft } from '@/actions/entries';
import { recordOwnership } from '@/actions/purchases';
import { changeLook, namePreset } from '@/actions/themes';
import { createTracker, type TrackerDraft } from '@/actions/trackers';
import { NAMED_COLORS } from '@/constants/colors';
import type { Transaction } from '@/db/transaction';
import { photoContent, voiceContent, writtenContent } from '@/lib/attachments/content';
import { living, type Tracker } from '@/lib/catalog';
import { idsOf } from '@/lib/collections';
import { chartCard, checkinCard, streakCard, summaryCard } from '@/lib/dashboard/offers';
import { DAY, HOUR, momentAt } from '@/lib/time/days';

import { formulaOf, idsByName, type Ids, type Media } from './notebook';

export const LONG_NAME = 'Minutes spent practising the cello before breakfast each day';
const LONG_NOTE =
  'Scales, then the prelude twice through. The shift in the third bar is still late, so slow it down tomorrow.';
const MISSING_MEDIA = 'f'.repeat(64);

/** The kinds that the sample lacks, the longest names and numbers, twins, deleted things and a texture. */
export async function addAwkward(tx: Transaction, { photo }: Media): Promise<Ids> {
  await recordOwnership(tx, 'test', ['pro']);
  await changeLook(tx, { tint: NAMED_COLORS.teal, texture: 'grid' });
  await namePreset(tx, 'Sunday morning at the kitchen table');
  const colors = Object.values(NAMED_COLORS);
  const entries: string[] = [];
  const add = async (
    draft: TrackerDraft,
    entryOf?: (age: number, tracker: Tracker) => Partial<EntryDraft>,
  ): Promise<Tracker> => {
    const tracker = await createTracker(tx, { color: colors[tx.catalog.trackers.length % colors.length], ...draft });
    for (let age = 0; entryOf && age < 20; age++) {
      const moment = momentAt(tx.now - HOUR - age * DAY, tx.clock);
      entries.push((await logEntry(tx, { trackerId: tracker.id, moment, ...entryOf(age, tracker) })).id);
    }
    return tracker;
  };

  const { id: unitId } = await tx.create('unit', { singular: 'practice minute', plural: 'practice minutes' });
  const long = await add(
    {
      name: LONG_NAME,
      kind: 'number',
      unitId,
      pinned: true,
      goal: { value: 1500, unitId, direction: 'atLeast', per: 'day' },
    },
    (age) => ({ value: 1234.5 + (age % 5) * 100, note: LONG_NOTE }),
  );
  const group = 'The house, the garden and everything else that costs money';
  const money = await add({ name: 'Mortgage', kind: 'number', unitId: 'EUR', group }, (age) => ({
    value: 1_234_567.89 + age * 50_000,
  }));
  const meter = await add({ name: 'Odometer', kind: 'number', unitId: 'km', meter: true, group }, (age) => ({
    value: 184_250 - age * 40 - (age % 3) * 9,
  }));
  const options = ['On foot', 'Bicycle', 'The slow train that stops at every station'].map((label) => ({ label }));
  const choice = await add({ name: 'Commute', kind: 'choice', options, captureWeather: true }, (age, tracker) => ({
    optionId: tracker.options[(age + 2) % 3].id,
  }));
  const color = await add({ name: 'Sky', kind: 'color' }, (age) => ({ color: colors[age % 4] }));
  const note = await add({ name: 'Diary', kind: 'note' }, () => ({ text: LONG_NOTE }));
  const formula = await add({
    name: 'Cost per kilometre',
    kind: 'calculated',
    formula: formulaOf(tx, '[Mortgage] / [Odometer]'),
  });
  const unused = await add({ name: 'Push-ups', kind: 'number' });
  const twin = await add({ name: 'Press-ups', kind: 'number' });
  await tx.update('tracker', twin.id, { name: unused.name });
  const hidden = await add({ name: 'Secret', kind: 'yesno', hidden: true });
  const deleted = await add({ name: 'Letters written to people I have not seen in years', kind: 'number' });
  await deleteTracker(tx, deleted.id);
  await tx.remove('entry', entries.slice(3, 5));

  const items = idsOf([long, choice, color, note, money, meter, formula]);
  const checkin = await createCheckin(tx, {
    name: 'Everything I note down before leaving the house',
    icon: 'home',
    items,
  });
  await tx.remove('card', idsOf(living(tx.catalog.records, 'card')));
  await tx.createMany('card', [
    ...[long, money, choice, color, note, formula, unused].map(summaryCard),
    streakCard(long),
    checkinCard(checkin),
    chartCard('trend', money),
    chartCard('distribution', choice),
    chartCard('comparison', long, money),
    chartCard('trend', unused),
  ]);
  const attached = [
    photoContent(photo),
    photoContent(MISSING_MEDIA),
    voiceContent(MISSING_MEDIA, 'audio/wav', 67),
    writtenContent(LONG_NOTE),
    writtenContent('https://example.com/scores/bach/cello-suites/first/prelude'),
  ];
  await tx.createMany(
    'attachment',
    attached.map((content) => ({ ...content, ownerId: entries[0] })),
  );
  await tx.put('weather', entries[0], { ownerId: entries[0], tempC: 14.5, symbol: 'partlyCloudy', fetchedAt: tx.now });

  const named = { long, money, meter, choice, color, note, formula, unused, twin, hidden, deleted, checkin };
  return { ...idsByName(named), entry: entries[0] };
}
