import type { App } from '@/context/app';

import { addSampleCards } from './cards';
import { addSamplePlaces } from './places';
import { addSampleTrackers } from './trackers';

/** Two believable years of tracking, ending today. */
export async function loadSampleData({ store }: App): Promise<void> {
  await store.write(async (tx) => {
    const sample = await addSampleTrackers(tx);
    await addSamplePlaces(tx, sample);
    await addSampleCards(tx, sample);
  });
}
