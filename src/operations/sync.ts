import { Platform } from 'react-native';

import type { App } from '@/context/app';
import { useFolderOffer } from '@/context/folder-offer';
import { openKeyDialog } from '@/context/key-dialog';
import { translate } from '@/context/language';
import { notify, notifyFailure } from '@/context/notices';
import { readPreference, setPreference, type Preference } from '@/context/preferences';
import { ask, confirmed } from '@/context/questions';
import { runningSync, useSync } from '@/context/sync';
import { FolderFailure, type FolderSource, type PickedFolder, type SyncFolder } from '@/platform/sync-folder/types';
import { AwaitingUser, EncryptingFolder } from '@/sync/encryption/encrypting-folder';
import { inspectFolder } from '@/sync/inspect';
import type { SyncState } from '@/sync/status';
import { pruneSafetyBackups, takeSafetyBackup } from '@/transfer/backup/safety';

import { backupDevice } from './backups';
import { unlockFirst } from './lock';
import { runLongWork } from './long-work';

/** Null uses a default name based on the kind of device. */
export const DEVICE_NAME: Preference<string | null> = { name: 'deviceName', initial: null };

export function deviceName({ services }: App): string {
  const kind = Platform.OS === 'ios' && Platform.isPad ? 'ipad' : services.device.platform;
  return readPreference(DEVICE_NAME) ?? translate(`sync.device.usualName.${kind}`);
}

/** A name that the user typed stays as it is. */
export const replaceUsualName = (name: string): void => setPreference(DEVICE_NAME, readPreference(DEVICE_NAME) ?? name);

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

/** A picked folder's files, readable. Null if that takes a key which the user doesn't give. */
async function lookInto(app: App, picked: SyncFolder): Promise<EncryptingFolder | null> {
  const folder = new EncryptingFolder(picked, app.services);
  try {
    await folder.list();
  } catch (error) {
    if (!(error instanceof AwaitingUser)) throw error;
    if (!(await openKeyDialog({ step: 'ask', purpose: 'folder', accept: (key) => folder.enterKey(key) }))) return null;
  }
  return folder;
}

async function askForSource({ services }: App): Promise<FolderSource | null> {
  if (services.device.platform !== 'ios') return 'picker';
  return ask({
    title: translate('sync.providers.title'),
    answers: [
      { value: 'picker', label: translate('sync.chooseInFiles') },
      { value: 'iCloud', label: translate('sync.useICloud') },
    ],
  });
}

/** Joins the folder that the user picks. If that would mix two histories, it shows the folder's first. */
export async function chooseFolder(app: App, from?: FolderSource): Promise<void> {
  try {
    const source = (await unlockFirst(app)) && (from ?? (await askForSource(app)));
    const picked = source && (await app.services.syncFolders.pick(source));
    const folder = picked && (await lookInto(app, picked.folder));
    if (!folder) return;
    const contents = await runLongWork('sync.join.reading', (phaseOf) =>
      inspectFolder(backupDevice(app), folder, phaseOf('sync.join.looking')),
    );
    const endsEncryption = useSync.getState().encrypted && folder.setting.keyId === null;
    if (contents) useFolderOffer.setState({ offer: { ...picked, contents, endsEncryption } });
    else if (contents === null) await joinFolder(app, picked);
  } catch (error) {
    showFailure(error);
  }
}

export const closeFolderOffer = (): void => useFolderOffer.setState({ offer: null });

/** Returns false if the user cancels it. */
export async function backUpBeforeMerging(app: App): Promise<boolean> {
  const device = backupDevice(app);
  const safety = await runLongWork('backup.making', (phaseOf) =>
    takeSafetyBackup(device, phaseOf('backup.steps.safety')),
  );
  if (safety) await pruneSafetyBackups(device);
  return !!safety;
}

export async function acceptFolderOffer(app: App, picked: PickedFolder): Promise<void> {
  closeFolderOffer();
  try {
    if (!(await backUpBeforeMerging(app))) return;
    // It has a history of its own, so the last folder's encryption doesn't carry over.
    await (await runningSync(app)).engine.switchTo(null);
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
  if (!(await unlockFirst(app))) return;
  const { engine } = await runningSync(app);
  const { waiting } = engine.state;
  const unsent = waiting > 0 ? ` ${translate('sync.disconnect.unsent', { count: waiting })}` : '';
  const agrees = await confirmed({
    title: translate('sync.disconnect.title'),
    message: translate('sync.disconnect.message') + unsent,
    label: translate('sync.disconnect.action'),
  });
  if (!agrees) return;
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
