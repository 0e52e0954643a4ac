import { sum } from 'd3-array';
import * as v from 'valibot';

import { MEDIA_TYPES } from '@/db/repos/media';
import { SYNCED_STORED_TYPES } from '@/db/repos/versions';
import type { Store } from '@/db/store';
import { instant, mediaHash } from '@/lib/records/fields';
import { Problem, type MessageParams } from '@/lib/text/problem';
import type { KeptFiles } from '@/platform/files/types';
import type { MediaStore } from '@/platform/media/types';
import { BrokenSeal } from '@/sync/encryption/sealed-file';
import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from '@/sync/limits';
import { identify, type TypedVersion } from '@/sync/record-line';
import type { CodecTools } from '@/sync/records-file';
import { Cancelled } from '@/transfer/progress';

/** What backups need of a device. */
export interface BackupDevice extends CodecTools {
  store: Store;
  media: MediaStore;
  safetyBackups: KeptFiles;
  appVersion: string;
}

export const FORMAT = 'notchbook-backup';
export const VERSION = 1;
export const MANIFEST_NAME = 'manifest.json';
export const RECORDS_MEMBER = /(^|\/)records\/\d+\.jsonl$/;

const PART = v.object({
  name: v.string(),
  type: v.string(),
  records: v.pipe(v.number(), v.integer(), v.minValue(1)),
  sha256: v.string(),
});
export type Part = v.InferOutput<typeof PART>;

export const MANIFEST = v.object({
  format: v.literal(FORMAT),
  version: v.literal(VERSION),
  appVersion: v.string(),
  createdAt: instant,
  holdsMedia: v.boolean(),
  /** Named by a record, but not on the device when the backup was made. */
  absentMedia: v.array(mediaHash),
  parts: v.array(PART),
});
export type Manifest = v.InferOutput<typeof MANIFEST>;

const PURCHASE_TYPES: readonly string[] = ['ownership', 'freeTry'];

/** Parents come before their children. */
export const BACKED_UP_TYPES = SYNCED_STORED_TYPES.filter((storedType) => !PURCHASE_TYPES.includes(storedType));

export const isPurchase = (record: TypedVersion): boolean => PURCHASE_TYPES.includes(identify(record)[0]);

const NAMES_MEDIA = v.object({ mediaHash, mimeType: v.optional(v.unknown()), name: v.optional(v.unknown()) });

/** The fields of a record, where they name a photo, voice note or texture. */
export function mediaFields({ storedType, version }: TypedVersion): v.InferOutput<typeof NAMES_MEDIA> | null {
  const fields: unknown = MEDIA_TYPES.includes(storedType) && JSON.parse(version.body);
  return fields && v.is(NAMES_MEDIA, fields) ? fields : null;
}

type Cause =
  | 'notBackup'
  | 'cutShort'
  | 'corrupt'
  | 'altered'
  | 'newer'
  | 'missingTexture'
  | 'missingPresetTexture'
  | 'missingMedia'
  | 'tooLarge'
  | 'unreadable'
  | 'noRoom'
  | 'restoring';

export const refusal = (cause: Cause, params?: MessageParams): Problem =>
  new Problem(`backup.problem.${cause}`, params);

export function explainReading(error: unknown): never {
  if (!(error instanceof BrokenSeal)) throw refusal('unreadable');
  throw refusal(error.reason === 'incomplete' ? 'cutShort' : error.reason);
}

export function explainStorage(error: unknown): never {
  throw error instanceof Problem || error instanceof Cancelled ? error : refusal('noRoom');
}

const GIGABYTE = 1024 ** 3;
const LIMITS = { records: 5_000_000, files: 200_000, gigabytes: 16, textGigabytes: 2, megabytes: MAX_FILE_MEGABYTES };

export const MAX_BACKUP_BYTES = LIMITS.gigabytes * GIGABYTE;
export const MAX_MEMBERS = LIMITS.files;

export const tooLarge = (): Problem => refusal('tooLarge', LIMITS);

/** Sizes are unpacked ones. The writer checks too, so that it never makes a backup that would be refused. */
export function refusePastLimits(members: readonly { name: string; size: number }[], parts: readonly Part[]): void {
  const isPast =
    members.length > MAX_MEMBERS ||
    members.some(({ size }) => size > MAX_FILE_BYTES) ||
    sum(members, ({ size }) => size) > MAX_BACKUP_BYTES ||
    sum(members, ({ name, size }) => (RECORDS_MEMBER.test(name) ? size : 0)) > LIMITS.textGigabytes * GIGABYTE ||
    sum(parts, ({ records }) => records) > LIMITS.records;
  if (isPast) throw tooLarge();
}
