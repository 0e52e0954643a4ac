import { compareText } from '@/lib/catalog/order';
import { isIgnoredFile, mediaHashIn } from '@/lib/files/folder-names';
import type { FolderFile } from '@/platform/sync-folder/types';

import type { SyncContext } from './context';
import { devicesIn, outdatedDevices } from './devices';
import { asMissing, isIntact, isRefused, type KnownFile, type RefusedFile } from './file-index';
import { ARRIVAL_TIME } from './limits';
import type { SyncState } from './status';

/**
 * How much a round checks. `quick` reads the sizes of new files only and skips housekeeping. `poll` reads the size of
 * every file of records. `full` also reads the sizes of media, and retries unreadable files.
 */
export const DEPTHS = ['quick', 'poll', 'full'] as const;
export type Depth = (typeof DEPTHS)[number];

export interface Listing {
  records: FolderFile[];
  media: FolderFile[];
}

const TRUSTED: Record<Depth, KnownFile['state'][]> = { quick: ['merged', 'media'], poll: ['media'], full: [] };

/** Lists the folder, and notes the known files that are gone or of another size. It reads no content. */
export async function surveyFolder({ folder, fileIndex, store }: SyncContext, depth: Depth): Promise<Listing> {
  const trusted = new Map<string, number>();
  for (const { name, size, state } of fileIndex.all())
    if (size && TRUSTED[depth].includes(state)) trusted.set(name, size);
  const files = (await folder.list(trusted)).filter(({ name }) => !isIgnoredFile(name));
  const sizes = new Map(files.map(({ name, size }) => [name, size]));

  const now = store.clock.now();
  const gone = fileIndex.all().filter(({ name, state }) => state !== 'missing' && !sizes.has(name));
  // A cloud placeholder has no size, so it does not count as resized.
  const resized = fileIndex
    .all()
    .filter((file) => !isRefused(file) && (sizes.get(file.name) ?? file.size) !== file.size);
  // A file that was intact before is damaged and not still arriving, so it is backdated to be reported at once.
  const damaged = resized.map(({ name }): RefusedFile => ({
    name,
    size: sizes.get(name)!,
    state: 'incomplete',
    since: now - ARRIVAL_TIME,
    triedAt: 0,
  }));
  const missing = [...gone, ...resized].filter(isIntact).map((file) => asMissing(file, now));
  await fileIndex.save({ drop: gone, put: [...missing, ...damaged] });

  files.sort((a, b) => compareText(a.name, b.name));
  return {
    records: files.filter(({ name }) => !mediaHashIn(name)),
    media: files.filter(({ name }) => mediaHashIn(name)),
  };
}

/** What the file index has to tell the user. */
export function describeFolder(sync: SyncContext): Partial<SyncState> {
  const { fileIndex } = sync;
  const refused = fileIndex.all().filter(isRefused);
  // A cloud placeholder counts as arriving, however long its download takes.
  const arriving = new Set([
    ...fileIndex.arriving(),
    ...refused.filter(({ state, size }) => state === 'incomplete' && size === null),
  ]);
  return {
    devices: devicesIn(fileIndex.intact('merged'), sync.store),
    outdatedDevices: outdatedDevices(fileIndex.intact('merged'), sync.store),
    encrypted: sync.folder.setting.keyId !== null,
    arrivingFiles: [...arriving].filter(({ name }) => !mediaHashIn(name)).length,
    missingFiles: fileIndex.intact('missing').length,
    newerFiles: refused.filter(({ state }) => state === 'newer').length,
    setAside: refused
      .flatMap((file) =>
        file.state === 'newer' || arriving.has(file) ? [] : [{ name: file.name, reason: file.state }],
      )
      .sort((a, b) => compareText(a.name, b.name)),
  };
}
