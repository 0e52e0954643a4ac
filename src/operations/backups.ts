import type { App } from '@/context/app';
import { translate } from '@/context/language';
import { notify, notifyFailure } from '@/context/notices';
import { pacer } from '@/lib/async/pacer';
import { dayOf, isoDate, momentNow } from '@/lib/time/days';
import type { BackupDevice } from '@/transfer/backup/format';
import { writeBackup } from '@/transfer/backup/write';

import { runLongWork } from './long-work';

export const backupDevice = ({ store, services }: App): BackupDevice => ({
  store,
  crypto: services.crypto,
  media: services.media,
  pause: pacer(),
  safetyBackups: services.files.safetyBackups,
  appVersion: services.device.appVersion,
});

export async function backUp(app: App): Promise<void> {
  const { files, clock } = app.services;
  // Sync ignores files with this name, in case the user saves the backup in the sync folder.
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
