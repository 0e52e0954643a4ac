import { Platform } from 'react-native';

import { FolderFailure } from '@/platform/sync-folder/types';
import { SyncEngine } from '@/sync/engine';
import { keepInSync } from '@/sync/schedule';

import type { App } from './app';
import { translate } from './language';
import { asProblem, notify, notifyFailure } from './notices';
import { readPreference, type Preference } from './preferences';
import { ask } from './questions';
import { runningSync, shareSync, syncNow } from './sync';

/** Null goes by the kind of device. */
export const DEVICE_NAME: Preference<string | null> = { name: 'deviceName', initial: null };

export function deviceName({ services }: App): string {
  const kind = Platform.OS === 'ios' && Platform.isPad ? 'ipad' : services.device.platform;
  return readPreference(DEVICE_NAME) ?? translate(`sync.device.usualName.${kind}`);
}

let starting: Promise<void> | undefined;

async function start(app: App): Promise<void> {
  const { store, services } = app;
  const { crypto, media, lifecycle, device, syncFolders } = services;
  // A choice that cannot be recalled shows as no folder, and choosing it again loses nothing.
  const folder = await syncFolders.remembered().catch(() => null);
  const engine = new SyncEngine(
    { store, crypto, media, platform: device.platform, name: () => deviceName(app), pause: syncFolders.pause },
    folder,
  );
  shareSync({ engine, schedule: keepInSync(engine, { store, lifecycle, onFault: asProblem }) });
}

/** Starts sync, once, for as long as the app runs. */
export const startSync = (app: App): Promise<void> => (starting ??= start(app));

function showFailure(error: unknown): void {
  if (!(error instanceof FolderFailure)) return notifyFailure(error);
  notify({
    text: translate(error.reason === 'signedOut' ? 'sync.failure.signedOut.text' : 'sync.unusable'),
    failure: true,
  });
}

export async function chooseFolder({ services }: App): Promise<void> {
  try {
    const folder = await services.syncFolders.pick();
    if (!folder) return;
    await (await runningSync).engine.switchTo(folder);
    await syncNow();
  } catch (error) {
    showFailure(error);
  }
}

/** Gets a lapsed permission back: by asking where the platform can, and otherwise by picking again. */
export async function reconnectFolder(app: App): Promise<void> {
  const { folder } = (await runningSync).engine;
  if (folder?.requestAccess) await folder.requestAccess().then(syncNow, showFailure);
  else await chooseFolder(app);
}

export async function disconnectFolder({ services }: App): Promise<void> {
  const { engine } = await runningSync;
  const { waiting } = engine.state;
  const unsent = waiting > 0 ? ` ${translate('sync.disconnect.unsent', { count: waiting })}` : '';
  const answer = await ask({
    title: translate('sync.disconnect.title'),
    message: translate('sync.disconnect.message') + unsent,
    answers: [{ value: 'disconnect', label: translate('sync.disconnect.action') }],
  });
  if (!answer) return;
  await services.syncFolders
    .forget()
    .then(() => engine.switchTo(null))
    .then(syncNow, showFailure);
}
