export interface OutgoingFile {
  /** From `fileName`. */
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface Files {
  /** Hands a file to the user: through the share sheet on phones, and as a download on desktop. */
  handOver(file: OutgoingFile): Promise<void>;
}
