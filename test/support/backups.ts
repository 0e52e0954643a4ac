import { tableOf, VERSION_COLUMNS, type StoredType } from '@/db/repos/versions';
import type { Store } from '@/db/store';
import { RECORD_TYPES } from '@/lib/records';
import type { Version } from '@/lib/records/version';
import type { MediaStore } from '@/platform/media/types';
import type { RestoreMode } from '@/transfer/backup/apply-differences';
import { previewRestore, type Preview } from '@/transfer/backup/preview';
import { openBackup } from '@/transfer/backup/read';
import { restore } from '@/transfer/backup/restore';
import { writeBackup } from '@/transfer/backup/write';
import { Job } from '@/transfer/job';
import { unwatched } from '@/transfer/progress';

import { collect, incoming, memoryFiles } from '../fakes/files';
import { memoryMedia } from '../fakes/media';
import { nodeCrypto, openStore } from './store';

/** Gives a store and its media what backups need, and the steps of a restore as the app takes them. */
export function withBackups<Given extends { store: Store; media?: MediaStore }>(given: Given) {
  const { store, media = memoryMedia() } = given;
  const device = {
    ...given,
    store,
    media,
    job: new Job('restore', store, media),
    crypto: nodeCrypto,
    pause: async () => undefined,
    safetyBackups: memoryFiles(),
    appVersion: '1.2.0',
    backUp: () => collect((write) => writeBackup(device, write, { holdsMedia: true, progress: unwatched })),
    preview: async (bytes: Uint8Array) => previewRestore(device, await openBackup(device, incoming(bytes)), unwatched),
    async apply(preview: Preview, mode: RestoreMode = 'keep', writing = unwatched) {
      await restore(device.job, device, preview, mode, { safety: unwatched, writing, rollingBack: unwatched });
    },
    restore: async (bytes: Uint8Array, mode?: RestoreMode) => device.apply(await device.preview(bytes), mode),
    /** Every version on the device, by type. */
    async versions(types: StoredType[] = [...RECORD_TYPES, 'foreign']) {
      const all: Partial<Record<StoredType, Version[]>> = {};
      for (const type of types)
        all[type] = await store.read(({ sql }) =>
          sql.all<Version>(`SELECT ${VERSION_COLUMNS} FROM ${tableOf(type)} ORDER BY id`),
        );
      return all;
    },
  };
  return device;
}

export const emptyDevice = async (options?: Parameters<typeof openStore>[0]) =>
  withBackups({ store: await openStore(options) });
