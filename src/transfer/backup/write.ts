import { concatBytes } from '@noble/hashes/utils.js';
import { strToU8, Zip, ZipPassThrough } from 'fflate';

import { pageReader } from '@/db/batches';
import { countVersions } from '@/db/repos/backup';
import { isAnyReplaced } from '@/db/repos/jobs';
import { readMediaToSync } from '@/db/repos/media';
import { pageVersions, type StoredType } from '@/db/repos/versions';
import type { Store } from '@/db/store';
import { BATCH_SIZES } from '@/lib/async/batch-sizer';
import { SOUND_EXTENSIONS } from '@/lib/attachments/extensions';
import { inBatches } from '@/lib/collections';
import type { Write } from '@/platform/files/types';
import { DeflatedMember, pushInSlices } from '@/sync/deflate';
import { CHARACTERS_PER_FILE } from '@/sync/limits';
import { encodeLine, type TypedVersion } from '@/sync/record-line';
import { counting, type Progress } from '@/transfer/progress';

import {
  BACKED_UP_TYPES,
  FORMAT,
  isPurchase,
  MANIFEST_NAME,
  mediaFields,
  refusal,
  refusePastLimits,
  VERSION,
  type BackupDevice,
  type Manifest,
  type Part,
} from './format';

/** For progress: a photo takes about as long as this many records. */
export const RECORDS_PER_PHOTO = 500;

const RECORDS_PER_PART = 2000;

const EXTENSIONS = new Map<unknown, string>([['image/jpeg', '.jpg'], ...SOUND_EXTENSIONS]);

/** Writes a backup one zip member at a time, so that only that member is in memory. */
export class BackupWriter {
  private readonly chunks: Uint8Array[] = [];
  private readonly members: { name: string; size: number }[] = [];
  private readonly parts: Part[] = [];
  private failure: Error | null = null;
  private readonly zip = new Zip((error, chunk) => {
    if (error) this.failure = error;
    else this.chunks.push(chunk);
  });

  constructor(
    private readonly device: BackupDevice,
    private readonly write: Write,
  ) {}

  /** The records of a type must come in order of id. */
  async addRecords(type: string, records: readonly TypedVersion[]): Promise<void> {
    if (records.length === 0) return;
    let text = '';
    for (const some of inBatches(records, BATCH_SIZES.least)) {
      if (text) await this.device.pause();
      text += `${some.map(encodeLine).join('\n')}\n`;
    }
    if (text.length > CHARACTERS_PER_FILE && records.length > 1) {
      for (const half of inBatches(records, Math.ceil(records.length / 2))) await this.addRecords(type, half);
      return;
    }
    const bytes = strToU8(text);
    const name = `records/${String(this.parts.length + 1).padStart(6, '0')}.jsonl`;
    this.parts.push({ name, type, records: records.length, sha256: await this.device.crypto.sha256(bytes) });
    await this.add(new DeflatedMember(name), bytes);
  }

  addMedia(name: string, bytes: Uint8Array): Promise<void> {
    return this.add(new ZipPassThrough(`media/${name}`), bytes);
  }

  async finish(facts: Pick<Manifest, 'createdAt' | 'holdsMedia' | 'absentMedia'>): Promise<void> {
    const { parts, device } = this;
    const manifest: Manifest = { format: FORMAT, version: VERSION, appVersion: device.appVersion, ...facts, parts };
    await this.add(new DeflatedMember(MANIFEST_NAME), strToU8(JSON.stringify(manifest, null, 2)));
    refusePastLimits(this.members, parts);
    this.zip.end();
    await this.flush();
  }

  private async add(member: ZipPassThrough, bytes: Uint8Array): Promise<void> {
    this.members.push({ name: member.filename, size: bytes.length });
    this.zip.add(member);
    await pushInSlices(member, bytes, this.device.pause);
    await this.flush();
  }

  private async flush(): Promise<void> {
    await this.device.pause();
    if (this.failure) throw this.failure;
    await this.write(concatBytes(...this.chunks.splice(0)));
  }
}

/**
 * Returns a function that reads the next part's records. Parts are the same size however small a device's pages are.
 */
function partReader(store: Store, storedType: StoredType): () => Promise<TypedVersion[]> {
  const nextPage = pageReader<TypedVersion>(store, async ({ sql }, last, size) => {
    // What a job has changed so far is held, and would be missing from the backup.
    if (await isAnyReplaced(sql)) throw refusal('restoring');
    const versions = await pageVersions(sql, storedType, last?.version.id ?? '', size);
    return versions.map((version) => ({ storedType, version }));
  });
  return async () => {
    const part: TypedVersion[] = [];
    while (part.length < RECORDS_PER_PART) {
      const page = await nextPage(RECORDS_PER_PART - part.length);
      if (page.length === 0) break;
      part.push(...page);
    }
    return part;
  };
}

/** Writes every record except purchases and connected trackers, and with `holdsMedia` their media too. */
export async function writeBackup(
  device: BackupDevice,
  write: Write,
  { holdsMedia, progress }: { holdsMedia: boolean; progress: Progress },
): Promise<Pick<Manifest, 'absentMedia'>> {
  const { store, media } = device;
  const createdAt = store.clock.now();
  const writer = new BackupWriter(device, write);
  const total = await store.read(
    async ({ sql }) =>
      (await countVersions(sql, BACKED_UP_TYPES)) +
      (holdsMedia ? (await readMediaToSync(sql)).length * RECORDS_PER_PHOTO : 0),
  );
  const advance = counting(progress, total);

  const mediaNames = new Map<string, string>();
  // Children go first, so that whatever is saved meanwhile, none is in the backup without its parent.
  for (const storedType of [...BACKED_UP_TYPES].reverse()) {
    const nextPart = partReader(store, storedType);
    for (let page = await nextPart(); page.length > 0;) {
      advance(page.length);
      for (const fields of holdsMedia ? page.map(mediaFields) : []) {
        const extension = storedType === 'theme' ? '.jpg' : (EXTENSIONS.get(fields?.mimeType) ?? '');
        if (fields) mediaNames.set(fields.mediaHash, fields.mediaHash + extension);
      }
      const kept = page.filter((record) => !isPurchase(record));
      [page] = await Promise.all([nextPart(), writer.addRecords(storedType, kept)]);
    }
  }

  const absentMedia: string[] = [];
  for (const [hash, name] of mediaNames) {
    advance(RECORDS_PER_PHOTO);
    const bytes = await media.read(hash);
    // A corrupt photo is left out, because it would make the whole backup fail its checks.
    if (bytes && (await device.crypto.sha256(bytes)) === hash) await writer.addMedia(name, bytes);
    else absentMedia.push(hash);
  }
  await writer.finish({ createdAt, holdsMedia, absentMedia });
  progress(1);
  return { absentMedia };
}
