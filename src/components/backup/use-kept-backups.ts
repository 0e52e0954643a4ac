import { useEffect, useState } from 'react';

import { useApp, type App } from '@/context/app';
import { useBackupStatus } from '@/context/backups';
import { runningSync, useSync } from '@/context/sync';
import { backupDevice } from '@/operations/backups';
import { listDailyBackups } from '@/transfer/backup/daily';
import type { KeptBackup } from '@/transfer/backup/kept';
import { listSafetyBackups } from '@/transfer/backup/safety';

export type KeptKind = 'daily' | 'safety';

async function list(app: App, kind: KeptKind): Promise<KeptBackup[]> {
  if (kind === 'safety') return listSafetyBackups(backupDevice(app));
  const { folder } = (await runningSync(app)).engine;
  return folder ? listDailyBackups(folder) : [];
}

/** Newest first, and undefined while they load. */
export function useKeptBackups(kind: KeptKind): KeptBackup[] | 'unreadable' | undefined {
  const app = useApp();
  const { revision } = useBackupStatus();
  const folderState = useSync(({ folderName, failure }) => `${folderName} ${failure}`);
  const [backups, setBackups] = useState<KeptBackup[] | 'unreadable'>();
  useEffect(() => {
    let wanted = true;
    void list(app, kind)
      .catch(() => 'unreadable' as const)
      .then((found) => wanted && setBackups(found));
    return () => void (wanted = false);
  }, [app, kind, revision, folderState]);
  return backups;
}
