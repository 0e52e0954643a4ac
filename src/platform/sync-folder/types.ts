export interface FolderFile {
  name: string;
  /** Null for a cloud placeholder, whose content is not on this device. */
  size: number | null;
}

/** A failure of the whole folder, as opposed to one file that cannot be read yet. */
export class FolderFailure extends Error {
  constructor(
    readonly reason: 'permission' | 'gone' | 'full' | 'signedOut' | 'unreachable',
    cause?: unknown,
  ) {
    super(`Sync folder: ${reason}`, { cause });
  }
}

/** A flat folder that something else carries between devices. Its methods fail with a `FolderFailure`. */
export interface SyncFolder {
  name: string;
  /** Files only. Measuring can be slow, so a size in `trusted` may be given back unchecked. */
  list(trusted?: ReadonlyMap<string, number>): Promise<FolderFile[]>;
  /** Null where the file is missing or cannot be read now. Asking for a placeholder starts its download. */
  read(name: string): Promise<Uint8Array | null>;
  /** Makes a file under a name that was never used. */
  write(name: string, bytes: Uint8Array): Promise<void>;
  /** A file that is already gone is no failure. */
  remove(name: string): Promise<void>;
  /** Tells of changes where the platform can, and may miss some. Returns what stops it. */
  watch(listener: () => void): () => void;
  /** Asks the user for a lapsed permission, where that needs no picking. Call it from a press. */
  requestAccess?(): Promise<void>;
}

export interface PickedFolder {
  folder: SyncFolder;
  /** Makes it the folder that later starts use. Until then, the choice has changed nothing. */
  remember(): Promise<void>;
}

export type FolderSource = 'picker' | 'iCloud';

export interface SyncFolders {
  /** False in a browser that gives pages no folders. */
  supported: boolean;
  /** Lets the user choose, or on iOS takes the app's own folder in iCloud Drive. Null where they cancel. */
  pick(source: FolderSource): Promise<PickedFolder | null>;
  remembered(): Promise<SyncFolder | null>;
  forget(): Promise<void>;
}
