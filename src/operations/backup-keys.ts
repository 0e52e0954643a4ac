import type { App } from '@/context/app';
import { openKeyDialog } from '@/context/key-dialog';
import { notifyFailure } from '@/context/notices';
import { Problem } from '@/lib/text/problem';
import type { IncomingFile } from '@/platform/file-picker/types';
import { formatKey, keyIdOf } from '@/sync/encryption/key-text';
import { findKey, keepKey, newKey, type HeldKey, type KeyTools } from '@/sync/encryption/keyring';
import { keyIdIn, openSealed } from '@/sync/encryption/sealed-file';
import { explainReading } from '@/transfer/backup/format';

import { backUp } from './backups';
import { syncKeyOf } from './folder-encryption';
import { unlockFirst } from './lock';

const BACKUP_KEY_ID = 'backupKeyId';

async function backupKeyOf(tools: KeyTools): Promise<HeldKey> {
  const id = await tools.secrets.read(BACKUP_KEY_ID);
  const key = (id && (await findKey(tools, id))) || (await keepKey(tools, newKey(tools.crypto), 0));
  await tools.secrets.write(BACKUP_KEY_ID, key.id);
  return key;
}

/** Uses the sync key where there is one, so that there is only one key to keep. */
export async function backUpEncrypted(app: App): Promise<void> {
  if (!(await unlockFirst(app))) return;
  const syncKey = await syncKeyOf(app);
  const key = syncKey ?? (await backupKeyOf(app.services).catch(notifyFailure));
  const label = syncKey ? 'sync' : 'backup';
  if (key && (await openKeyDialog({ step: 'keep', purpose: 'backup', label, text: formatKey(key.bytes) })))
    await backUp(app, key);
}

/** A backup's zip, decrypted if it has to be. Null if that takes a key which the user doesn't give. */
export async function decryptedBackup({ services }: App, file: IncomingFile): Promise<IncomingFile | null> {
  const id = await keyIdIn(file).catch(explainReading);
  if (!id) return file;
  let key = await findKey(services, id);
  const accept = async (typed: Uint8Array): Promise<void> => {
    if (keyIdOf(typed) !== id) throw new Problem('encryption.key.wrong');
    key = await keepKey(services, typed, 0);
  };
  if (!key) await openKeyDialog({ step: 'ask', purpose: 'backup', accept });
  return key && { ...file, ...(await openSealed(key, file).catch(explainReading)) };
}
