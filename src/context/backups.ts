import { create } from 'zustand';

import { dayOf, isoDate, momentNow } from '@/lib/time/days';
import type { BackupDevice } from '@/transfer/backup/format';
import { keepBackups } from '@/transfer/backup/keeper';
import { writeBackup } from '@/transfer/backup/write';

import type { App } from './app';
import { translate } from './language';
import { runLongWork } from './long-work';
import { asProblem, notify, notifyFailure } from './notices';
import { runningSync } from './sync';

/** Of the backups that the app makes by itself. `revision` rises whenever their lists may have changed. */
export const useKeeping = create(() => ({ revision: 0, dailyFailed: false }));

export const backupDevice = ({ store, services }: App): BackupDevice => ({
  store,
  crypto: services.crypto,
  media: services.media,
  pause: services.syncFolders.pause,
  safetyBackups: services.files.safetyBackups,
  appVersion: services.device.appVersion,
});

let starting: Promise<void> | undefined;

/** Starts the daily backups, once. It resolves when what an earlier run left half done is cleared away. */
export const startBackups = (app: App): Promise<void> =>
  (starting ??= runningSync.then(({ engine }) =>
    keepBackups(backupDevice(app), engine, {
      onFault: asProblem,
      onTakenBack: () => notify({ text: translate('backup.interrupted'), failure: true }),
      onKept: (dailyFailed) => useKeeping.setState(({ revision }) => ({ revision: revision + 1, dailyFailed })),
    }),
  ));

export async function backUp(app: App): Promise<void> {
  const { files, clock } = app.services;
  // Named so that sync leaves it alone, should it be saved in the folder.
  const file = { name: `notchbook-backup-${isoDate(dayOf(momentNow(clock), 0))}.zip`, mimeType: 'application/zip' };
  let absent = 0;
  try {
    const handOver = await runLongWork('backup.making', (phaseOf) =>
      files.prepare(file, async (write) => {
        const options = { holdsMedia: true, progress: phaseOf('backup.steps.packing') };
        absent = (await writeBackup(backupDevice(app), write, options)).absentMedia.length;
      }),
    );
    if (!handOver) return;
    await handOver();
    notify({ text: absent > 0 ? translate('backup.madeWithout', { count: absent }) : translate('backup.made') });
  } catch (error) {
    notifyFailure(error);
  }
}
