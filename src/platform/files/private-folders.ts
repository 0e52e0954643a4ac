import { ignoreMissing } from '@/platform/browser-errors';

/** A folder in the browser's private storage. Reading never makes one, so that it works on a full device. */
export const findFolder = async (name: string): Promise<FileSystemDirectoryHandle | undefined> =>
  (await navigator.storage.getDirectory()).getDirectoryHandle(name).catch(ignoreMissing);

export const makeFolder = async (name: string): Promise<FileSystemDirectoryHandle> =>
  (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true });
