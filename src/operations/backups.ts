import type { App } from '@/context/app';
import { translate } from '@/context/language';
import { notify, notifyFailure } from '@/context/notices';
import { backgroundPacer } from '@/lib/async/pacer';
import { ENCRYPTED_BACKUP_EXTENSION } from '@/lib/files/folder-names';
import { dayOf, isoDate, momentNow } from '@/lib/time/days';
import type { Produce } from '@/platform/files/types';
import type { HeldKey } from '@/sync/encryption/keyring';
import { sealed } from '@/sync/encryption/sealed-file';
import type { BackupDevice } from '@/transfer/backup/format';
import { writeBackup } from '@/transfer/backup/write';

import { unlockFirst } from './lock';
import { runLongWork } from './long-work';

export const backupDevice = ({ store, services }: App): BackupDevice => ({
  store,
  crypto: services.crypto,
  media: services.media,
  pause: backgroundPacer(),
  safetyBackups: services.files.safetyBackups,
  appVersion: services.device.appVersion,
});

export async function backUp(app: App, key?: HeldKey): Promise<void> {
  if (!(await unlockFirst(app))) return;
  const { files, clock, crypto } = app.services;
  // Sync ignores files with this name, in case the user saves the backup in the sync folder.
  const name = `notchbook-backup-${isoDate(dayOf(momentNow(clock), 0))}`;
  const file = key
    ? { name: name + ENCRYPTED_BACKUP_EXTENSION, mimeType: 'application/octet-stream' }
    : { name: `${name}.zip`, mimeType: 'application/zip' };
  let absent = 0;
  try {
    const handOver = await runLongWork('backup.making', (phaseOf) => {
      const produce: Produce = async (write) => {
        const options = { holdsMedia: true, progress: phaseOf('backup.steps.packing') };
        absent = (await writeBackup(backupDevice(app), write, options)).absentMedia.length;
      };
      return files.prepare(file, key ? sealed(crypto, key, produce) : produce);
    });
    if (!handOver) return;
    await handOver();
    notify({ text: absent > 0 ? translate('backup.madeWithout', { count: absent }) : translate('backup.made') });
  } catch (error) {
    notifyFailure(error);
  }
}
