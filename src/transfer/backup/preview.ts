import { sum } from 'd3-array';

import { splitIdRange, type IdRange } from '@/db/repos/backup';
import { readMediaToSync } from '@/db/repos/sync-leftovers';
import type { RecordType } from '@/lib/records';
import { fieldsOf } from '@/lib/records/version';
import type { Problem } from '@/lib/text/problem';
import { RECORDS_PER_BATCH } from '@/sync/limits';
import type { TypedVersion } from '@/sync/record-line';
import { counting, type Progress } from '@/transfer/progress';

import { compareRange, type Outcome, type RecordPlan } from './compare';
import { BACKED_UP_TYPES, mediaFields, refusal, type BackupDevice, type Part } from './format';
import type { Backup } from './read';
import { RECORDS_PER_PHOTO } from './write';

export interface Tally {
  counts: Partial<Record<RecordType, number>>;
  trackerNames: string[];
}

/** A range of ids in which the backup and this device differ. It is small enough to be written as one batch. */
export interface Difference extends IdRange {
  type: RecordType;
  part: Part | undefined;
  changes: number;
  newer: number;
}

/** What restoring a backup would do. All of the backup has been checked. */
export interface Preview {
  backup: Backup;
  tallies: Partial<Record<Outcome, Tally>>;
  differences: Difference[];
  /** The backup's trackers that are not deleted. */
  trackerIds: string[];
  /** Media that the records name, which the backup never held and this device lacks. */
  unavailableMedia: string[];
}

function count({ tallies }: Preview, outcome: Outcome, type: RecordType): Tally {
  const tally = (tallies[outcome] ??= { counts: {}, trackerNames: [] });
  tally.counts[type] = (tally.counts[type] ?? 0) + 1;
  return tally;
}

function addDifference(preview: Preview, difference: Difference, plans: readonly RecordPlan[]): void {
  const { type } = difference;
  preview.differences.push(difference);
  for (const { outcome, shownAs, unlisted } of plans) {
    difference[outcome === 'newer' ? 'newer' : 'changes']++;
    const tally = outcome && !unlisted ? count(preview, outcome, type) : undefined;
    if (type === 'tracker') tally?.trackerNames.push(fieldsOf(type, shownAs).name);
  }
}

function missing({ storedType }: TypedVersion, name: unknown): Problem {
  if (storedType !== 'theme') return refusal('missingMedia');
  return name ? refusal('missingPresetTexture', { name: String(name) }) : refusal('missingTexture');
}

/** Checks all of a backup and works out what restoring it would change. It writes nothing. */
export async function previewRestore(device: BackupDevice, backup: Backup, progress: Progress): Promise<Preview> {
  const { store } = device;
  const { manifest, mediaHashes } = backup;
  const preview: Preview = { backup, tallies: {}, differences: [], trackerIds: [], unavailableMedia: [] };
  const total = sum(manifest.parts, ({ records }) => records) + mediaHashes.size * RECORDS_PER_PHOTO;
  const advance = counting(progress, total);

  const excused = new Set(manifest.absentMedia);
  const notInBackup = new Set<string>();
  async function readChecked(part: Part): Promise<TypedVersion[]> {
    const records = await backup.readPart(part);
    for (const record of records) {
      const fields = mediaFields(record);
      if (!fields || mediaHashes.has(fields.mediaHash)) continue;
      if (manifest.holdsMedia && !excused.has(fields.mediaHash)) throw missing(record, fields.name);
      notInBackup.add(fields.mediaHash);
    }
    return records;
  }

  for (const type of BACKED_UP_TYPES) {
    const parts = manifest.parts.filter((part) => part.type === type);
    let afterId = '';
    for (const part of parts.length > 0 ? parts : [undefined]) {
      const theirs = part ? (await readChecked(part)).map(({ version }) => version) : [];
      advance(part?.records ?? 0);
      if (type === 'foreign') continue;
      const ids: IdRange = { afterId, lastId: null };
      for (const { id, deletedAt } of theirs) {
        if (id <= afterId) throw refusal('corrupt');
        afterId = id;
        if (type === 'tracker' && deletedAt === null) preview.trackerIds.push(id);
      }
      if (part !== parts.at(-1)) ids.lastId = afterId;
      for (const range of await store.read(({ sql }) => splitIdRange(sql, type, ids, RECORDS_PER_BATCH))) {
        const inBackup = { ...range, type, theirs, trackerIds: preview.trackerIds };
        const plans = await store.read((reader) => compareRange(reader, store.deviceId, inBackup));
        if (plans.length > 0) addDifference(preview, { ...range, type, part, changes: 0, newer: 0 }, plans);
        advance(0);
      }
    }
  }

  for (const hash of mediaHashes) {
    await backup.readMedia(hash);
    await device.pause();
    advance(RECORDS_PER_PHOTO);
  }
  const held = new Set(await device.media.list());
  for (const hash of await device.store.read(({ sql }) => readMediaToSync(sql)))
    if (mediaHashes.has(hash) && !held.has(hash)) count(preview, 'added', 'attachment');
  return { ...preview, unavailableMedia: [...notInBackup].filter((hash) => !held.has(hash)) };
}
