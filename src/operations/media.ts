import { perApp, type App } from '@/context/app';
import { asProblem } from '@/context/notices';
import { runningSync } from '@/context/sync';
import { readDraftMedia, writeDraftMedia } from '@/db/repos/draft-media';
import { isMediaNamed } from '@/db/repos/media';
import { MAX_PHOTO_MEGABYTES, MAX_PHOTO_SIDE } from '@/lib/attachments/content';
import { withoutTags } from '@/lib/attachments/jpeg';
import { Problem } from '@/lib/text/problem';
import type { IncomingFile } from '@/platform/file-picker/types';
import type { Services } from '@/platform/types';

/** Returns the media's hash. */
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

const holdsOf = perApp(() => new Set<{ hash: string }>());

/** Removes the media of forms that were never saved, in this run or an earlier one. Sync leaves such media alone. */
export async function sweepDraftMedia(app: App): Promise<void> {
  const { store, services } = app;
  const holds = holdsOf(app);
  await store.write(async ({ sql }) => {
    const held = (): string[] => [...holds].map(({ hash }) => hash);
    const noted = await readDraftMedia(sql);
    for (const hash of noted)
      if (!(await isMediaNamed(sql, hash)) && !held().includes(hash)) await services.media.remove(hash);
    if (noted.length + holds.size > 0) await writeDraftMedia(sql, held());
  });
}

/** Protects an open form's media from cleanup, and returns a function that releases it. */
export function holdDraftMedia(app: App, hash: string): () => Promise<void> {
  const hold = { hash };
  const keeping = runningSync(app).then(({ engine }) => engine.keepMedia(hash));
  holdsOf(app).add(hold);
  const noting = sweepDraftMedia(app).catch(asProblem);
  return async () => {
    await noting;
    holdsOf(app).delete(hold);
    await sweepDraftMedia(app);
    (await keeping)();
  };
}
