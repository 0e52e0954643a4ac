import { Platform } from 'react-native';

import type { App } from '@/context/app';
import { useFolderOffer } from '@/context/folder-offer';
import { translate } from '@/context/language';
import { notify, notifyFailure } from '@/context/notices';
import { readPreference, type Preference } from '@/context/preferences';
import { ask } from '@/context/questions';
import { runningSync } from '@/context/sync';
import { FolderFailure, type PickedFolder } from '@/platform/sync-folder/types';
import { inspectFolder } from '@/sync/inspect';
import type { SyncState } from '@/sync/status';
import { pruneSafetyBackups, takeSafetyBackup } from '@/transfer/backup/safety';

import { backupDevice } from './backups';
import { runLongWork } from './long-work';

/** Null uses a default name based on the kind of device. */
export const DEVICE_NAME: Preference<string | null> = { name: 'deviceName', initial: null };

export function deviceName({ services }: App): string {
  const kind = Platform.OS === 'ios' && Platform.isPad ? 'ipad' : services.device.platform;
  return readPreference(DEVICE_NAME) ?? translate(`sync.device.usualName.${kind}`);
}

function showFailure(error: unknown): void {
  if (!(error instanceof FolderFailure)) return notifyFailure(error);
  notify({
    text: translate(error.reason === 'signedOut' ? 'sync.failure.signedOut.text' : 'sync.unusable'),
    failure: true,
  });
}

async function joinFolder(app: App, { folder, remember }: PickedFolder): Promise<void> {
  await remember();
  await (await runningSync(app)).engine.switchTo(folder);
  await syncNow(app);
}

/** Joins the folder that the user picks. If that would mix two histories, it shows the folder's first. */
export async function chooseFolder(app: App): Promise<void> {
  try {
    const picked = await app.services.syncFolders.pick();
    if (!picked) return;
    const contents = await runLongWork('sync.join.reading', (phaseOf) =>
      inspectFolder(backupDevice(app), picked.folder, phaseOf('sync.join.looking')),
    );
    if (contents) useFolderOffer.setState({ offer: { ...picked, contents } });
    else if (contents === null) await joinFolder(app, picked);
  } catch (error) {
    showFailure(error);
  }
}

export const closeFolderOffer = (): void => useFolderOffer.setState({ offer: null });

export async function acceptFolderOffer(app: App, picked: PickedFolder): Promise<void> {
  closeFolderOffer();
  const device = backupDevice(app);
  try {
    const safety = await runLongWork('backup.making', (phaseOf) =>
      takeSafetyBackup(device, phaseOf('backup.steps.safety')),
    );
    if (!safety) return;
    await pruneSafetyBackups(device);
    await joinFolder(app, picked);
  } catch (error) {
    showFailure(error);
  }
}

/** Gets a lapsed permission back: by asking where the platform can, and otherwise by picking again. */
export async function reconnectFolder(app: App): Promise<void> {
  const { folder } = (await runningSync(app)).engine;
  if (folder?.requestAccess) await folder.requestAccess().then(() => syncNow(app), showFailure);
  else await chooseFolder(app);
}

export async function disconnectFolder(app: App): Promise<void> {
  const { engine } = await runningSync(app);
  const { waiting } = engine.state;
  const unsent = waiting > 0 ? ` ${translate('sync.disconnect.unsent', { count: waiting })}` : '';
  const answer = await ask({
    title: translate('sync.disconnect.title'),
    message: translate('sync.disconnect.message') + unsent,
    answers: [{ value: 'disconnect', label: translate('sync.disconnect.action') }],
  });
  if (!answer) return;
  await app.services.syncFolders
    .forget()
    .then(() => engine.switchTo(null))
    .then(() => syncNow(app), showFailure);
}

/** Reads and writes the folder at once. It never rejects: the state that it gives says how it went. */
export async function syncNow(app: App): Promise<SyncState> {
  const { engine, schedule } = await runningSync(app);
  await schedule.now();
  return engine.state;
}
