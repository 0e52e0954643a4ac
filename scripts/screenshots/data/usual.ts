import type { Transaction } from '@/db/transaction';
import { living } from '@/lib/catalog';

import { addSampleAutomations } from '../../../dev/sample/automations';
import { addSampleCards } from '../../../dev/sample/cards';
import { addSampleCheckins } from '../../../dev/sample/checkins';
import { addSamplePlaces } from '../../../dev/sample/places';
import { addSampleTrackers } from '../../../dev/sample/trackers';
import { idsByName, type Ids } from './notebook';

/** The dev panel's two years of sample data. */
export async function addUsual(tx: Transaction): Promise<Ids> {
  const sample = await addSampleTrackers(tx);
  for (const add of [addSampleCheckins, addSamplePlaces, addSampleCards, addSampleAutomations]) await add(tx, sample);
  const [session] = await tx.sql.all<{ id: string }>('SELECT id FROM sessions ORDER BY at DESC LIMIT 1');
  const { records } = tx.catalog;
  return {
    ...idsByName(sample.trackers),
    entry: sample.entries.at(-1)!.id,
    session: session.id,
    checkin: living(records, 'checkin')[0].id,
    unit: living(records, 'unit')[0].id,
    placeRule: living(records, 'automation').find(({ place }) => place)!.id,
  };
}
