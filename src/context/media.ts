import { readDraftMedia, writeDraftMedia } from '@/db/repos/draft-media';
import { isMediaNamed } from '@/db/repos/sync-leftovers';
import { MAX_PHOTO_MEGABYTES, MAX_PHOTO_SIDE } from '@/lib/attachments/content';
import { withoutTags } from '@/lib/attachments/jpeg';
import { Problem } from '@/lib/problem';
import type { IncomingFile } from '@/platform/file-picker/types';
import type { Services } from '@/platform/types';

import type { App } from './app';
import { asProblem } from './notices';
import { runningSync } from './sync';

/** Returns the hash that names it. */
export async function storeMedia({ crypto, media }: Services, bytes: Uint8Array): Promise<string> {
  const hash = await crypto.sha256(bytes);
  await media.write(hash, bytes).catch((cause: unknown) => {
    throw new Problem('attachments.problem.notStored', undefined, { cause });
  });
  return hash;
}

/** Stores a picture as a JPEG of a modest size with no tags, and returns its hash. */
export async function storePhoto(services: Services, file: IncomingFile): Promise<string> {
  const { name, size } = file;
  if (size > MAX_PHOTO_MEGABYTES * 1e6)
    throw new Problem('attachments.problem.tooLarge', { name, max: MAX_PHOTO_MEGABYTES });
  const jpeg = await file
    .read()
    .then((picture) => services.photos.redraw(picture, MAX_PHOTO_SIDE))
    // No system's encoder promises to leave tags out.
    .then(withoutTags, () => null);
  if (!jpeg) throw new Problem('attachments.problem.notPicture', { name });
  return storeMedia(services, jpeg);
}

const holds = new Set<{ hash: string }>();

/** Removes the media of forms that were never saved, in this run or an earlier one. Sync leaves such media alone. */
export async function sweepDraftMedia({ store, services }: App): Promise<void> {
  await store.write(async ({ sql }) => {
    const held = (): string[] => [...holds].map(({ hash }) => hash);
    const noted = await readDraftMedia(sql);
    for (const hash of noted)
      if (!(await isMediaNamed(sql, hash)) && !held().includes(hash)) await services.media.remove(hash);
    if (noted.length + holds.size > 0) await writeDraftMedia(sql, held());
  });
}

/** Keeps media for an open form. Returns what lets go of it. */
export function holdDraftMedia(app: App, hash: string): () => Promise<void> {
  const hold = { hash };
  const keeping = runningSync.then(({ engine }) => engine.keepMedia(hash));
  holds.add(hold);
  const noting = sweepDraftMedia(app).catch(asProblem);
  return async () => {
    await noting;
    holds.delete(hold);
    await sweepDraftMedia(app);
    (await keeping)();
  };
}
