// What the names in a sync folder suggest. Only a file's content says for certain that it holds records.

export const HOME_FOLDER = 'Notchbook';
export const ENCRYPTED_BACKUP_EXTENSION = '.nbbackup';

const RECORDS_EXTENSION = '.nbsync';
const MEDIA_NAME = /^([0-9a-f]{64}).*\.nbmedia/;
const BACKUP_NAME = /^notchbook-backup-.*\.(zip|nbbackup)$/i;
const DAILY_BACKUP_NAME = /^(notchbook-backup-daily-[\d-]+T\d+Z-\w+-\w+).*\.zip$/;
const BROWSER_SWAP = /(\.\d+)?\.crswap$/;
const SYSTEM_NAME = /^[.~]|\.(crswap|tmp|part|partial)$|^(desktop\.ini|thumbs\.db|icon\r)$/i;

export const recordsFileName = (deviceId: string, now: number, fileId: string): string =>
  `${new Date(now).toISOString().replace(/[-:.]/g, '')}-${deviceId}-${fileId}${RECORDS_EXTENSION}`;

export const mediaFileName = (deviceId: string, hash: string, fileId: string): string =>
  `${hash}-${deviceId}-${fileId}.nbmedia`;

export const isNamedAsRecords = (name: string): boolean => name.includes(RECORDS_EXTENSION);

export const mediaHashIn = (name: string): string | undefined => MEDIA_NAME.exec(name)?.[1];

/** The id of the device that wrote a file, taken from its name. Undefined for a renamed copy. */
export const deviceIdInFileName = (name: string): string | undefined =>
  /^\w+-(\w+)-[0-9a-f]{16}\.nb(sync|media)$/.exec(name)?.[1];

/** Backups, and what systems and drive clients keep for themselves: never read, reported or removed. */
export const isIgnoredFile = (name: string): boolean => BACKUP_NAME.test(name) || SYSTEM_NAME.test(name);

/** The part of a daily backup's name that all its copies share. */
export const dailyBackupIn = (name: string): string | undefined => DAILY_BACKUP_NAME.exec(name)?.[1];

/** Whether it is named as the files that the app writes to the folder by itself. */
export const isOwnFile = (name: string): boolean =>
  !SYSTEM_NAME.test(name) && (isNamedAsRecords(name) || MEDIA_NAME.test(name) || DAILY_BACKUP_NAME.test(name));

/** A browser writes to a swap file first, which a crash leaves behind. */
export const isUnfinishedWrite = (name: string): boolean =>
  BROWSER_SWAP.test(name) && isOwnFile(name.replace(BROWSER_SWAP, ''));

/** The subfolder of a picked folder to sync through, which may have to be made, or null for the folder itself. */
export function syncSubfolderOf(
  picked: string,
  children: readonly { name: string; isFolder: boolean }[],
): string | null {
  const isHome = (name: string): boolean => name.toLowerCase() === HOME_FOLDER.toLowerCase();
  const home = children.find(({ name, isFolder }) => isFolder && isHome(name));
  if (home) return home.name;
  const inUse = children.some(({ name }) => isNamedAsRecords(name) || mediaHashIn(name));
  return inUse || isHome(picked) || children.every(({ name }) => isIgnoredFile(name)) ? null : HOME_FOLDER;
}
