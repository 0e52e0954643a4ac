import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** Stands for a name in what is stored. It is slow on a phone, so it is never worked out for each row. */
export const digest = (name: string): string => bytesToHex(sha256(utf8ToBytes(name)).subarray(0, 5));
