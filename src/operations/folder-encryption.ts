import type { App } from '@/context/app';
import { openKeyDialog } from '@/context/key-dialog';
import { translate } from '@/context/language';
import { notifyFailure } from '@/context/notices';
import { ask, confirmed, type Question } from '@/context/questions';
import { runningSync } from '@/context/sync';
import type { OldFileChoice } from '@/sync/encryption/clear-old-files';
import type { EncryptingFolder } from '@/sync/encryption/encrypting-folder';
import { formatKey } from '@/sync/encryption/key-text';
import { findKey, newKey, type HeldKey } from '@/sync/encryption/keyring';

import { unlockFirst } from './lock';
import { backUpBeforeMerging, syncNow } from './sync';

async function withFolder(app: App, work: (folder: EncryptingFolder) => Promise<unknown>): Promise<void> {
  const { folder } = (await runningSync(app)).engine;
  if (folder && (await unlockFirst(app))) await work(folder).catch(notifyFailure);
}

async function changeKey(app: App, folder: EncryptingFolder, key: Uint8Array | null): Promise<void> {
  // Afterwards, the files that are there now would no longer be merged unasked.
  await syncNow(app);
  await folder.changeKey(key);
  await syncNow(app);
}

/** The connected folder's key, if it has one and this device holds it. */
export async function syncKeyOf(app: App): Promise<HeldKey | null> {
  const keyId = (await runningSync(app)).engine.folder?.setting.keyId;
  return keyId ? findKey(app.services, keyId) : null;
}

/** Nothing changes until the user says that they have saved the key. */
export const setNewKey = (app: App): Promise<void> =>
  withFolder(app, async (folder) => {
    const key = newKey(app.services.crypto);
    const purpose = folder.setting.keyId === null ? 'encrypt' : 'change';
    if (await openKeyDialog({ step: 'keep', purpose, label: 'sync', text: formatKey(key) }))
      await changeKey(app, folder, key);
  });

export const showSyncKey = (app: App): Promise<void> =>
  withFolder(app, async () => {
    const key = await syncKeyOf(app);
    if (key) await openKeyDialog({ step: 'keep', purpose: 'show', label: 'sync', text: formatKey(key.bytes) });
  });

export const turnOffEncryption = (app: App): Promise<void> =>
  withFolder(app, async (folder) => {
    const agrees = await confirmed({
      title: translate('encryption.turnOff.question'),
      message: translate('encryption.turnOff.message'),
      label: translate('encryption.turnOff.title'),
      destructive: true,
    });
    if (agrees) await changeKey(app, folder, null);
  });

export async function enterSyncKey(app: App, key: Uint8Array): Promise<void> {
  await (await runningSync(app)).engine.folder?.enterKey(key);
  void syncNow(app);
}

export const reviewOldFiles = (app: App): Promise<void> =>
  withFolder(app, async () => {
    const { engine } = await runningSync(app);
    const { plain, encrypted, withoutKey } = engine.state.oldFiles;
    const answers: Question<OldFileChoice | 'enterKey'>['answers'] = [
      {
        value: 'merge',
        label: translate('encryption.oldFiles.merge'),
        hint: translate('encryption.oldFiles.mergeHint'),
      },
      { value: 'enterKey', label: translate('encryption.oldFiles.enterKey') },
      {
        value: 'remove',
        label: translate('encryption.oldFiles.remove'),
        hint: translate('encryption.oldFiles.removeHint'),
        destructive: true,
      },
    ];
    const isPossible = { merge: plain + encrypted > 0, enterKey: withoutKey > 0, remove: true };
    const answer = await ask({
      title: translate('encryption.oldFiles.question'),
      message: translate('encryption.oldFiles.message'),
      answers: answers.filter(({ value }) => isPossible[value]),
    });
    if (answer === 'enterKey')
      return openKeyDialog({ step: 'ask', purpose: 'oldFiles', accept: (key) => enterSyncKey(app, key) });
    if (!answer || (answer === 'merge' && !(await backUpBeforeMerging(app)))) return;
    // The status says why a round failed.
    await engine.round('full', answer).catch(() => undefined);
    await syncNow(app);
  });
