import type { Store } from '@/db/store';
import { nameUnlessHidden } from '@/lib/catalog/concealment';
import { deviceIdInFileName, isIgnoredFile, mediaHashIn } from '@/lib/files/folder-names';
import { compareVersions } from '@/lib/records/compare-versions';
import { deviceOf } from '@/lib/records/signers';
import { EMPTY_BODY, fieldsOf, type Version } from '@/lib/records/version';
import type { SyncFolder } from '@/platform/sync-folder/types';

import { devicesIn } from './devices';
import { readRecordsFile } from './folder-files';
import type { CodecTools, Header } from './records-file';
import type { OtherDevice } from './status';

/** What a folder holds, for the user to see before it is merged. */
export interface FolderContents {
  trackerNames: (string | null)[];
  entries: number;
  devices: OtherDevice[];
  /** Files that are not downloaded yet or need a later release, so the folder may hold more. */
  unreadFiles: number;
}

function keepLatest(latest: Map<string, Version>, version: Version): void {
  const rival = latest.get(version.id);
  if (!rival || compareVersions(version, rival) > 0) latest.set(version.id, version);
}

const livingIn = (latest: Map<string, Version>): Version[] =>
  [...latest.values()].filter(({ deletedAt }) => deletedAt === null);

/**
 * Reads a folder without changing either side. Returns null if joining it mixes no histories: because this device or
 * the folder has none, or this device has synced with it before.
 */
export async function inspectFolder(
  device: CodecTools & { store: Store },
  folder: SyncFolder,
  progress: (share: number) => void,
): Promise<FolderContents | null> {
  const { deviceId, catalog, clock } = device.store;
  if (catalog.records.tracker.size === 0) return null;
  const files = (await folder.list()).filter(({ name }) => !isIgnoredFile(name) && !mediaHashIn(name));
  if (files.some(({ name }) => deviceIdInFileName(name) === deviceId)) return null;

  const [trackers, entries] = [new Map<string, Version>(), new Map<string, Version>()];
  const read: { header: Header; since: number }[] = [];
  let unreadFiles = 0;
  for (const [index, file] of files.entries()) {
    progress(index / files.length);
    const content = await readRecordsFile({ ...device, folder }, file);
    if (content === 'incomplete' || content === 'newer') unreadFiles++;
    if (typeof content === 'string') continue;
    if (content.header.device === deviceId) return null;
    read.push({ header: content.header, since: clock.now() });
    for (const { storedType, version } of content.records) {
      if (storedType === 'tracker') keepLatest(trackers, version);
      // Entries are only counted, so their content is not kept in memory.
      if (storedType === 'entry') keepLatest(entries, { ...version, body: EMPTY_BODY });
      // Other devices rewrite the files of one that has long been away, but its records keep its id.
      if (deviceOf(version.deviceId) === deviceId) return null;
    }
  }
  if (unreadFiles === 0 && [...trackers.values(), ...entries.values()].every(({ erasure }) => erasure)) return null;
  return {
    trackerNames: livingIn(trackers).map((version) => nameUnlessHidden(fieldsOf('tracker', version))),
    entries: livingIn(entries).length,
    devices: devicesIn(read, device.store),
    unreadFiles,
  };
}
