import type { App } from '@/context/app';
import { useBackupStatus, useRestoreStage, type Offer, type Stage } from '@/context/backups';
import { translate } from '@/context/language';
import { asProblem, notify, notifyFailure } from '@/context/notices';
import { runningSync, useSync } from '@/context/sync';
import { readJournal } from '@/db/repos/jobs';
import { atMost } from '@/lib/async/waiting';
import { ENCRYPTED_BACKUP_EXTENSION, mediaHashIn } from '@/lib/files/folder-names';
import type { IncomingFile } from '@/platform/file-picker/types';
import { StalePreview, type RestoreMode } from '@/transfer/backup/apply-differences';
import { previewRestore, type Preview } from '@/transfer/backup/preview';
import { openBackup, type Backup } from '@/transfer/backup/read';
import { restore } from '@/transfer/backup/restore';
import { listSafetyBackups } from '@/transfer/backup/safety';
import type { Progress } from '@/transfer/progress';

import { decryptedBackup } from './backup-keys';
import { backupDevice } from './backups';
import { jobs, recoverFromCrash, settleAndSync } from './jobs';
import { unlockFirst } from './lock';
import { runLongWork } from './long-work';
import { syncNow } from './sync';

const CANCEL_CHECK_MS = 100;

const show = (stage: Stage): void => useRestoreStage.setState({ stage });

async function showFailure({ store }: App, error: unknown): Promise<void> {
  const isRolledBack = store.read(async ({ sql }) => (await readJournal(sql, 'restore'))?.stage !== 'writing');
  show({ name: 'failed', cause: asProblem(error), untouched: await isRolledBack.catch(() => false) });
}

export const chooseBackup = (): void => show({ name: 'choosing' });
export const closeRestoring = (): void => show(null);

/** Returns whether all of the folder was read. Cancelling ends the wait, and sync goes on by itself. */
async function mergeFolder(app: App, progress: Progress): Promise<boolean> {
  const syncing = syncNow(app);
  for (;;) {
    if (useSync.getState().folderName === null) return true;
    progress(useSync.getState().progress?.share ?? 0);
    const state = await atMost(CANCEL_CHECK_MS, syncing);
    if (state) return !state.failure && state.arrivingFiles + state.newerFiles === 0;
  }
}

async function countLost(app: App, hashes: readonly string[]): Promise<number> {
  const { folder } = (await runningSync(app)).engine;
  const listed = folder && hashes.length > 0 ? await folder.list().catch(() => []) : [];
  const inFolder = new Set(listed.map(({ name }) => mediaHashIn(name)));
  return hashes.filter((hash) => !inFolder.has(hash)).length;
}

async function makeOffer(app: App, open: () => Promise<Backup>, terms: Pick<Offer, 'mode' | 'renewed'>): Promise<void> {
  if (!(await unlockFirst(app))) return;
  show(null);
  const offer = await runLongWork('backup.reading', async (phaseOf): Promise<Offer> => {
    const checking = phaseOf('backup.steps.checking', 0.1);
    await recoverFromCrash(app);
    await jobs(app).restore.settle();
    const backup = await open();
    const folderUnread = !(await mergeFolder(app, phaseOf('backup.steps.merging', 0, 0.1)));
    const preview = await previewRestore(backupDevice(app), backup, checking);
    return { ...terms, preview, folderUnread, lostMedia: await countLost(app, preview.unavailableMedia) };
  }).catch((error: unknown) => showFailure(app, error));
  if (offer) show({ name: 'offered', offer });
}

/** Checks a backup and shows what restoring it would change, or why it can't be restored. */
export const offerRestore = (app: App, open: () => Promise<IncomingFile>, mode: RestoreMode = 'keep'): Promise<void> =>
  makeOffer(app, async () => openBackup(backupDevice(app), await open()), { mode, renewed: false });

export async function pickBackupFile(app: App): Promise<void> {
  // On iOS the sheet would cover the system's picker.
  if (app.services.device.platform === 'ios') show(null);
  const file = await app.services.filePicker.pick(['.zip', ENCRYPTED_BACKUP_EXTENSION]).catch(notifyFailure);
  if (file) await openBackupFile(app, file);
}

async function offerUndo(app: App, takenAt: number): Promise<void> {
  const safety = (await listSafetyBackups(backupDevice(app))).find(({ createdAt }) => createdAt === takenAt);
  if (safety) await offerRestore(app, safety.open, 'replace');
}

export async function acceptOffer(app: App, preview: Preview, mode: RestoreMode): Promise<void> {
  show(null);
  try {
    await runLongWork('backup.restoring', async (phaseOf, rollbackOf) => {
      const takenAt = await restore(jobs(app).restore, backupDevice(app), preview, mode, {
        safety: phaseOf('backup.steps.safety', 0, 0.3),
        writing: phaseOf('backup.steps.writing', 0.3),
        rollingBack: rollbackOf('backup.steps.takingBack'),
      });
      const undo = { label: translate('common.undo'), run: () => void offerUndo(app, takenAt).catch(notifyFailure) };
      notify({ text: translate('backup.restored'), action: undo });
      useBackupStatus.setState(({ revision }) => ({ revision: revision + 1 }));
    });
  } catch (error) {
    if (error instanceof StalePreview) await makeOffer(app, async () => preview.backup, { mode, renewed: true });
    else await showFailure(app, error);
  }
  settleAndSync(app, 'restore');
}

/** Shows what restoring the file would change, or why it can't be restored. It never rejects. */
export async function openBackupFile(app: App, file: IncomingFile): Promise<void> {
  show(null);
  const zip = await decryptedBackup(app, file).catch((error: unknown) => showFailure(app, error));
  if (zip) await offerRestore(app, async () => zip);
}
