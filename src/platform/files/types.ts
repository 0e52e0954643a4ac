import type { IncomingFile } from '@/platform/file-picker/types';

export interface OutgoingFile {
  /** From `fileName`. */
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export type Write = (bytes: Uint8Array) => Promise<void>;

/** Gives a file's content piece by piece. If it throws, no file is left. */
export type Produce = (write: Write) => Promise<unknown>;

/** Files in the app's own storage. */
export interface KeptFiles {
  write(name: string, produce: Produce): Promise<void>;
  list(): Promise<IncomingFile[]>;
  remove(name: string): Promise<void>;
}

export interface Files {
  /** Hands a file to the user: through the share sheet on phones, and as a download on desktop. */
  handOver(file: OutgoingFile): Promise<void>;
  /** Writes a file that may be too large for memory, and returns a function that shares or downloads it. */
  prepare(file: Omit<OutgoingFile, 'bytes'>, produce: Produce): Promise<() => Promise<void>>;
  safetyBackups: KeptFiles;
  /** Removes the temporary files that version 1.0's import may have left. Phones clear their own cache. */
  removeObsolete?(): Promise<void>;
}
