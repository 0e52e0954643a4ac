import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { order, type Version } from './version';

const contentHash = (version: Version): string =>
  bytesToHex(sha256(utf8ToBytes(`${version.deletedAt ?? ''}\n${version.body}`)));

/**
 * For versions that win or lose whole: positive if `a` wins, and zero if they are the same. A record erased with its
 * parent keeps its timestamp, so it beats the version it came from but not a later one that moved it elsewhere.
 */
export function compareVersions(a: Version, b: Version): number {
  return (
    order(a.erasure === 'self', b.erasure === 'self') ||
    order(a.updatedAt, b.updatedAt) ||
    order(a.deviceId, b.deviceId) ||
    order(a.erasure !== null, b.erasure !== null) ||
    (a.body === b.body && a.deletedAt === b.deletedAt ? 0 : order(contentHash(a), contentHash(b)))
  );
}
