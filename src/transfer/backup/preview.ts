import { sum } from 'd3-array';

import { readMediaToSync } from '@/db/repos/media';
import type { Problem } from '@/lib/text/problem';
import type { TypedVersion } from '@/sync/record-line';
import { counting, type Progress } from '@/transfer/progress';

import { addToTally, compareBackup, type Comparison } from './comparison';
import { mediaFields, refusal, type BackupDevice, type Part } from './format';
import { readRenamed, underNewIds, type Renamed } from './new-ids';
import type { Backup } from './read';
import { RECORDS_PER_PHOTO } from './write';

/** What restoring a backup would do. All of the backup has been checked. */
export interface Preview extends Comparison {
  /** Media that the records name, which the backup never held and this device lacks. */
  unavailableMedia: string[];
  /** The other choice, where some of the backup was erased since: bringing that back too. */
  withErased?: Preview;
  /** Set in that choice: the records that get new ids. */
  returning?: Renamed;
}

function missing({ storedType }: TypedVersion, name: unknown): Problem {
  if (storedType !== 'theme') return refusal('missingMedia');
  return name ? refusal('missingPresetTexture', { name: String(name) }) : refusal('missingTexture');
}

/** Checks all of a backup and works out what restoring it would change. It writes nothing. */
export async function previewRestore(device: BackupDevice, backup: Backup, progress: Progress): Promise<Preview> {
  const { store } = device;
  const { manifest, mediaHashes } = backup;
  const total = sum(manifest.parts, ({ records }) => records) + mediaHashes.size * RECORDS_PER_PHOTO;
  const advance = counting(progress, total);

  const excused = new Set(manifest.absentMedia);
  const notInBackup = new Set<string>();
  async function readPart(part: Part): Promise<TypedVersion[]> {
    const records = await backup.readPart(part);
    for (const record of records) {
      const fields = mediaFields(record);
      if (!fields || mediaHashes.has(fields.mediaHash)) continue;
      if (manifest.holdsMedia && !excused.has(fields.mediaHash)) throw missing(record, fields.name);
      notInBackup.add(fields.mediaHash);
    }
    return records;
  }
  const compareUnder = (ids: Renamed): Promise<Comparison> =>
    compareBackup(store, underNewIds({ ...backup, readPart }, ids), advance);

  const returned = await readRenamed(store);
  const usual = await compareUnder(returned);
  const returning = new Set([...returned, ...usual.erased]);
  const whole = usual.erased.size > 0 ? await compareUnder(returning) : undefined;

  for (const hash of mediaHashes) {
    await backup.readMedia(hash);
    await device.pause();
    advance(RECORDS_PER_PHOTO);
  }
  const held = new Set(await device.media.list());
  for (const hash of await store.read(({ sql }) => readMediaToSync(sql))) {
    if (!mediaHashes.has(hash) || held.has(hash)) continue;
    for (const comparison of [usual, whole]) if (comparison) addToTally(comparison, 'added', 'attachment');
  }
  const unavailableMedia = [...notInBackup].filter((hash) => !held.has(hash));
  return { ...usual, unavailableMedia, withErased: whole && { ...whole, unavailableMedia, returning } };
}
