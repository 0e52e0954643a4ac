import { compareText } from '@/lib/catalog/order';
import { isOwnFile } from '@/lib/files/folder-names';

// Each encrypted file says in its name which key it is under, so a device learns of encryption from the first file
// that it sees, even one that has not downloaded. Turning encryption off is announced by a file of its own.

/** How a folder is encrypted. Each change makes the next generation. */
export interface Setting {
  generation: number;
  /** Null while encryption is off. */
  keyId: string | null;
}

export const NEVER_ENCRYPTED: Setting = { generation: 0, keyId: null };

const KEY_TAG = /\.key([1-9]\d{0,14})-([0-9a-f]{8})/;
const OFF_NOTICE = /^encryption-off-([1-9]\d{0,14})-/;

/** Changes that were made apart share a generation. A key then beats none, and every device picks the same one. */
export const compareSettings = (a: Setting, b: Setting): number =>
  a.generation - b.generation || compareText(a.keyId ?? '', b.keyId ?? '');

/** What a setting adds to the name of each file. */
export const tagOf = ({ generation, keyId }: Setting): string => (keyId === null ? '' : `.key${generation}-${keyId}`);

/** The start of the name of the file that announces a setting with no key, and also its content. */
export const offNoticeOf = ({ generation }: Setting): string => `encryption-off-${generation}`;

/** The setting that a file's name announces. A plain file announces none. */
export function settingIn(name: string): Setting | undefined {
  const [, generation, keyId = null] = KEY_TAG.exec(name) ?? OFF_NOTICE.exec(name) ?? [];
  return generation && isOwnFile(name) ? { generation: Number(generation), keyId } : undefined;
}
