import { Asset } from 'expo-asset';

import type { Transaction } from '@/db/transaction';
import { photoContent, voiceContent, writtenContent } from '@/lib/attachments/content';
import type { AttachmentContent } from '@/lib/attachments/extras';
import { encodeWav } from '@/lib/attachments/wav';
import type { Sky } from '@/lib/auto-capture/skies';
import type { Tracker } from '@/lib/catalog';
import type { Entry } from '@/lib/records';
import { storeMedia } from '@/operations/media';
import type { Services } from '@/platform/types';

import type { Sample } from './trackers';

type SampleMedia = Record<'river' | 'coffee' | 'tune', AttachmentContent>;

const SAMPLE_RATE = 8000;
const NOTE_LENGTH = SAMPLE_RATE / 2;
const PITCHES = [262, 330, 392, 523, 392, 330, 294, 262];
const RUN_WEATHER: [tempC: number, symbol: Sky][] = [
  [17, 'clear'],
  [14.5, 'partlyCloudy'],
  [12, 'fog'],
  [13, 'rain'],
  [15, 'cloudy'],
];

function tune(): Float32Array {
  return Float32Array.from({ length: PITCHES.length * NOTE_LENGTH }, (_, index) => {
    const swell = Math.sin((Math.PI * (index % NOTE_LENGTH)) / NOTE_LENGTH);
    return 0.25 * swell * Math.sin((2 * Math.PI * PITCHES[Math.floor(index / NOTE_LENGTH)] * index) / SAMPLE_RATE);
  });
}

export async function storeSampleMedia(services: Services): Promise<SampleMedia> {
  const photo = async (module: number): Promise<AttachmentContent> => {
    const jpeg = await (await fetch(Asset.fromModule(module).uri)).arrayBuffer();
    return photoContent(await storeMedia(services, new Uint8Array(jpeg)));
  };
  const sound = tune();
  return {
    river: await photo(require('./river.jpg')),
    coffee: await photo(require('./coffee.jpg')),
    tune: voiceContent(
      await storeMedia(services, encodeWav(sound, SAMPLE_RATE)),
      'audio/wav',
      sound.length / SAMPLE_RATE,
    ),
  };
}

export async function addSampleAttachments(
  tx: Transaction,
  { trackers, entries }: Sample,
  media: SampleMedia,
): Promise<void> {
  const newestFirst = (tracker: Tracker): Entry[] =>
    entries.filter(({ trackerId }) => trackerId === tracker.id).reverse();
  const [runs, coffees, rows] = [trackers.running, trackers.coffee, trackers.knitting].map(newestFirst);
  const attached: [Entry, AttachmentContent][] = [
    [runs[0], media.river],
    [runs[0], media.coffee],
    [runs[0], media.tune],
    [runs[0], writtenContent('Splits: 5:52, 5:47, 5:41, 5:30. The left knee was fine on the hill.')],
    [coffees[0], media.coffee],
    [rows[0], writtenContent('https://example.com/patterns/moss-stitch-scarf')],
  ];
  await tx.createMany(
    'attachment',
    attached.map(([{ id }, content]) => ({ ...content, ownerId: id })),
  );
  await tx.createOnce(
    'weather',
    RUN_WEATHER.map(([tempC, symbol], index) => {
      const { id, at } = runs[index];
      return { id, fields: { ownerId: id, tempC, symbol, fetchedAt: at } };
    }),
  );
  await tx.put('calendarNote', runs[0].id, { ownerId: runs[0].id, titles: ['Running club'] });
}
