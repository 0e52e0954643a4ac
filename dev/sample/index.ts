import type { App } from '@/context/app';
import type { Transaction } from '@/db/transaction';

import { addSampleAttachments, storeSampleMedia } from './attachments';
import { addSampleAutomations } from './automations';
import { addSampleCards } from './cards';
import { addSampleCheckins } from './checkins';
import { addSamplePlaces } from './places';
import { addSampleTrackers } from './trackers';

/** Two believable years of tracking, ending today. It is added beside what is there, and changes none of it. */
export async function loadSampleData({ store, services }: App): Promise<void> {
  const media = await storeSampleMedia(services);
  const addAll = async (tx: Transaction): Promise<void> => {
    const sample = await addSampleTrackers(tx);
    await addSampleCheckins(tx, sample);
    await addSamplePlaces(tx, sample);
    await addSampleCards(tx, sample);
    await addSampleAttachments(tx, sample, media);
    await addSampleAutomations(tx, sample);
  };
  // With the trackers that are already there, its nine may pass the free limit.
  await store.write(addAll, { beyondLimit: true });
}
