import type { App } from '@/context/app';
import { useBackupStatus } from '@/context/backups';
import { asProblem } from '@/context/notices';
import { runningSync } from '@/context/sync';
import { backupDevice } from '@/operations/backups';
import { recoverFromCrash } from '@/operations/jobs';
import { scheduleBackups } from '@/transfer/backup/schedule';

export async function startBackups(app: App): Promise<void> {
  const { engine } = await runningSync(app);
  await recoverFromCrash(app);
  scheduleBackups(backupDevice(app), engine, {
    onFault: asProblem,
    onKept: (dailyFailed) => useBackupStatus.setState(({ revision }) => ({ revision: revision + 1, dailyFailed })),
  });
}
