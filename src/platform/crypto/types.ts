/** A message is a random 12-byte nonce, the ciphertext and a 16-byte tag. */
export const MESSAGE_OVERHEAD = 28;

/** AES-256-GCM under one key. `context` is the additional data, which is checked but not stored. */
export interface Cipher {
  encrypt(content: Uint8Array, context: Uint8Array): Promise<Uint8Array>;
  /** Null if the message was changed, or made with another key or context. */
  decrypt(message: Uint8Array, context: Uint8Array): Promise<Uint8Array | null>;
}

export interface Crypto {
  randomBytes(count: number): Uint8Array;
  /** As 64 lower-case hex digits. */
  sha256(bytes: Uint8Array): Promise<string>;
  cipher(key: Uint8Array): Promise<Cipher>;
}
