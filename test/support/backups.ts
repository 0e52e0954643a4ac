import { tableOf, VERSION_COLUMNS } from '@/db/repos/versions';
import { RECORD_TYPES } from '@/lib/records';
import { previewRestore } from '@/transfer/backup/preview';
import { openBackup } from '@/transfer/backup/read';
import { restore } from '@/transfer/backup/restore';
import { writeBackup } from '@/transfer/backup/write';
import { Job } from '@/transfer/job';
import { unwatched } from '@/transfer/progress';

import { collect, incoming, memoryFiles } from '../fakes/files';
import { memoryMedia } from '../fakes/media';
import { nodeCrypto, openStore } from './store';

/** Gives a store and its media what backups need, and the steps of a restore as the app takes them. */
export function withBackups({ store, media = memoryMedia(), ...rest }) {
  const device = {
    ...rest,
    store,
    media,
    job: new Job('restore', store, media),
    crypto: nodeCrypto,
    pause: async () => undefined,
    safetyBackups: memoryFiles(),
    appVersion: '1.2.0',
    backUp: () => collect((write) => writeBackup(device, write, { holdsMedia: true, progress: unwatched })),
    preview: async (bytes) => previewRestore(device, await openBackup(device, incoming(bytes)), unwatched),
    async apply(preview, mode = 'keep', writing = unwatched) {
      await restore(device.job, device, preview, mode, { safety: unwatched, writing, rollingBack: unwatched });
    },
    restore: async (bytes, mode) => device.apply(await device.preview(bytes), mode),
    /** Every version on the device, by type. */
    async versions(types = [...RECORD_TYPES, 'foreign']) {
      const all = {};
      for (const type of types)
        all[type] = await store.read(({ sql }) =>
          sql.all(`SELECT ${VERSION_COLUMNS} FROM ${tableOf(type)} ORDER BY id`),
        );
      return all;
    },
  };
  return device;
}

export const emptyDevice = async (options) => withBackups({ store: await openStore(options) });
