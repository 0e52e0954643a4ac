import type { App } from '@/context/app';

import { addSampleAttachments, storeSampleMedia } from './attachments';
import { addSampleAutomations } from './automations';
import { addSampleCards } from './cards';
import { addSampleCheckins } from './checkins';
import { addSamplePlaces } from './places';
import { addSampleTrackers } from './trackers';

/** Two believable years of tracking, ending today. */
export async function loadSampleData({ store, services }: App): Promise<void> {
  const media = await storeSampleMedia(services);
  await store.write(async (tx) => {
    const sample = await addSampleTrackers(tx);
    await addSampleCheckins(tx, sample);
    await addSamplePlaces(tx, sample);
    await addSampleCards(tx, sample);
    await addSampleAttachments(tx, sample, media);
    await addSampleAutomations(tx, sample);
  });
}
