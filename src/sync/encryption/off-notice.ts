import { bytesToHex } from '@noble/hashes/utils.js';
import { strFromU8, strToU8 } from 'fflate';

import type { FolderFile, SyncFolder } from '@/platform/sync-folder/types';

import { encryptingCodec } from './file-codec';
import { keyIdOf } from './key-text';
import { findKey, newKey, type KeyTools } from './keyring';
import { sealedSize } from './sealed-file';
import { offNoticeOf, type Setting } from './setting';

// Anyone who can write to the folder can claim that encryption is off. So the notice is encrypted with the key that it
// retires, and a device that cannot check that asks its user.

const noticesOf = (off: Setting, files: readonly FolderFile[]): FolderFile[] =>
  files.filter(({ name }) => name.startsWith(`${offNoticeOf(off)}-`));

/** Whether a device that has this key announced the setting. */
export async function isAuthentic(
  tools: KeyTools,
  folder: SyncFolder,
  files: readonly FolderFile[],
  off: Setting,
  keyId: string,
): Promise<boolean> {
  const key = await findKey(tools, keyId);
  if (!key) return false;
  const codec = encryptingCodec(tools.crypto, key, '');
  for (const { name, size } of noticesOf(off, files)) {
    const bytes = size === null || size === sealedSize(offNoticeOf(off).length) ? await folder.read(name) : null;
    const content = bytes && (await codec.decode(bytes).catch(() => null));
    if (content && strFromU8(content) === offNoticeOf(off)) return true;
  }
  return false;
}

/** Writes the notice, unless the folder has a whole one. Without the retired key, no other device can verify it. */
export async function announceOff(
  tools: KeyTools,
  folder: SyncFolder,
  files: readonly FolderFile[],
  off: Setting,
  retiredKeyId: string | undefined,
): Promise<void> {
  const { crypto } = tools;
  const notice = offNoticeOf(off);
  if (noticesOf(off, files).some(({ size }) => size === null || size === sealedSize(notice.length))) return;
  const spare = newKey(crypto);
  const retired = retiredKeyId ? await findKey(tools, retiredKeyId) : null;
  const codec = encryptingCodec(crypto, retired ?? { id: keyIdOf(spare), cipher: await crypto.cipher(spare) }, '');
  await folder.write(`${notice}-${bytesToHex(crypto.randomBytes(8))}.nbsync`, await codec.encode(strToU8(notice)));
}
