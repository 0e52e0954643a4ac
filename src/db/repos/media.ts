import { is } from 'valibot';

import { IN_LIST, type Sql } from '@/db/driver';
import type { Reader } from '@/db/reader';
import { RECORDS } from '@/lib/records';
import { mediaHash } from '@/lib/records/fields';
import { toRecord, type Replacement, type Version } from '@/lib/records/version';
import { DAY } from '@/lib/time/days';

import { keepFormer } from './former-records';
import { selectReleased, SYNCED_STORED_TYPES, tableOf, type StoredType } from './versions';

/** Replaced media is kept for a while, since the edit may be undone or lose a sync conflict. */
const KEEP_REPLACED_MEDIA = 30 * DAY;

export const MEDIA_TYPES = SYNCED_STORED_TYPES.filter(
  (storedType) => storedType === 'foreign' || 'mediaHash' in RECORDS[storedType].fields,
);

const NAMED_MEDIA = MEDIA_TYPES.map(
  (storedType) => `SELECT body ->> '$.mediaHash' AS named FROM ${tableOf(storedType)} WHERE named IS NOT NULL`,
).join(' UNION ');

// A foreign record's fields are unchecked, and a hash becomes a file name.
const isHash = (hash: unknown): hash is string => is(mediaHash, hash);
const mediaOf = (version: Version | undefined): unknown => version && JSON.parse(version.body).mediaHash;

/** Notes the media that these records let go of. It is part of their transaction, so that a crash can't lose it. */
export async function noteReleasedMedia(
  { sql, clock }: Reader,
  storedType: StoredType,
  replacements: readonly Replacement[],
): Promise<void> {
  if (!MEDIA_TYPES.includes(storedType)) return;
  const released = replacements.flatMap(({ before, after }) => {
    const hash = mediaOf(before);
    return isHash(hash) && hash !== mediaOf(after)
      ? [[hash, after.erasure ? 0 : clock.now() + KEEP_REPLACED_MEDIA]]
      : [];
  });
  if (released.length === 0) return;
  if (storedType === 'attachment') {
    const stripped = replacements.filter(({ before, after }) => mediaOf(before) && after.erasure === 'parent');
    await keepFormer(
      sql,
      'attachment',
      stripped.map(({ before }) => toRecord('attachment', before!)),
    );
  }
  await sql.run('REPLACE INTO released_media (hash, due_at) SELECT value ->> 0, value ->> 1 FROM json_each(?)', [
    JSON.stringify(released),
  ]);
}

/** The hashes of media that records refer to, including deleted records but not held ones. */
export async function readMediaToSync(sql: Sql): Promise<string[]> {
  const selects = MEDIA_TYPES.map(
    (storedType) => `SELECT body ->> '$.mediaHash' AS hash FROM (${selectReleased(storedType)})`,
  );
  const rows = await sql.all<{ hash: unknown }>(selects.join(' UNION '));
  return rows.map(({ hash }) => hash).filter(isHash);
}

/** Media that is no longer referenced. Media that was never referenced may belong to a draft, so it is left out. */
export async function readUnwantedMedia({ sql, clock }: Reader, from: 'device' | 'folder'): Promise<string[]> {
  const rows = await sql.all<{ hash: string }>(
    `SELECT hash FROM released_media WHERE due_at <= ? AND removed_here = ? AND hash NOT IN (${NAMED_MEDIA})`,
    [clock.now(), from === 'folder' ? 1 : 0],
  );
  return rows.map(({ hash }) => hash);
}

/** Media is removed from the device first. Its row is kept until it is removed from the sync folder too. */
export function noteMediaRemoved(sql: Sql, hashes: readonly string[], from: 'device' | 'folder'): Promise<void> {
  const change = from === 'device' ? 'UPDATE released_media SET removed_here = 1' : 'DELETE FROM released_media';
  return sql.run(`${change} WHERE hash ${IN_LIST}`, [JSON.stringify(hashes)]);
}

export async function isMediaNamed(sql: Sql, hash: string): Promise<boolean> {
  const selects = MEDIA_TYPES.map(
    (storedType) => `SELECT 1 FROM ${tableOf(storedType)} WHERE body ->> '$.mediaHash' = ?`,
  );
  const naming = await sql.all(
    `${selects.join(' UNION ALL ')} LIMIT 1`,
    MEDIA_TYPES.map(() => hash),
  );
  return naming.length > 0;
}
