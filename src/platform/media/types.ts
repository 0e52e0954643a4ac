/** Photos, voice notes and textures, each named by the SHA-256 of its bytes. */
export interface MediaStore {
  /** Stores all of the bytes or none. */
  write(hash: string, bytes: Uint8Array): Promise<void>;
  /** Null where this device doesn't hold it. */
  read(hash: string): Promise<Uint8Array | null>;
  /** An address that an image or a player can load, or null where this device doesn't hold it. */
  uri(hash: string, mimeType: string): Promise<string | null>;
  list(): Promise<string[]>;
  remove(hash: string): Promise<void>;
  /** Fires after each write, so that media shown as "still arriving" can load. */
  onWrite(listener: (hash: string) => void): () => void;
}
