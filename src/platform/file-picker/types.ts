/** A file that the user picked, dropped or opened. Nothing is read until it is asked for. */
export interface IncomingFile {
  name: string;
  /** Empty where the system doesn't know it. */
  mimeType: string;
  size: number;
  /** The bytes from `start` up to `end`, by default all of them. */
  read(start?: number, end?: number): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Null when the user cancels. Phones offer every file, since their providers name types unreliably. */
  pick(extensions: readonly `.${string}`[]): Promise<IncomingFile | null>;
}
