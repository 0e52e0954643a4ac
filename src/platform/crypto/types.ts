export interface Crypto {
  randomBytes(count: number): Uint8Array;
  /** As 64 lower-case hex digits. */
  sha256(bytes: Uint8Array): Promise<string>;
}
