import type { App } from '@/context/app';
import { backupsStart, useBackupStatus } from '@/context/backups';
import { translate } from '@/context/language';
import { asProblem, notify } from '@/context/notices';
import { runningSync } from '@/context/sync';
import { backupDevice } from '@/operations/backups';
import { keepBackups } from '@/transfer/backup/keeper';

/** Starts the daily backups. */
export async function startBackups(app: App): Promise<void> {
  const { engine } = await runningSync(app);
  await keepBackups(backupDevice(app), engine, {
    onFault: asProblem,
    onTakenBack: () => notify({ text: translate('backup.interrupted'), failure: true }),
    onKept: (dailyFailed) => useBackupStatus.setState(({ revision }) => ({ revision: revision + 1, dailyFailed })),
  }).finally(backupsStart(app).resolve);
}
