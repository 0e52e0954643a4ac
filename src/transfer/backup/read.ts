import { strFromU8 } from 'fflate';
import * as v from 'valibot';

import { isRecordType } from '@/lib/records';
import type { Version } from '@/lib/records/version';
import type { IncomingFile } from '@/platform/file-picker/types';
import { parseJson, type TypedVersion } from '@/sync/record-line';
import { decodeLines } from '@/sync/records-file';

import {
  FORMAT,
  isPurchase,
  MANIFEST,
  MANIFEST_NAME,
  RECORDS_MEMBER,
  refusal,
  refusePastLimits,
  VERSION,
  type BackupDevice,
  type Manifest,
  type Part,
} from './format';
import { listMembers, readMember, type Member } from './zip-reader';

/** A backup whose manifest is in order. Each read checks what it gives against its checksum. */
export interface Backup {
  manifest: Manifest;
  mediaHashes: ReadonlySet<string>;
  readPart(part: Part): Promise<TypedVersion[]>;
  readMedia(hash: string): Promise<Uint8Array>;
}

/** A type that the backup has no part for has no versions. */
export const versionsIn = async (backup: Backup, part: Part | undefined): Promise<Version[]> =>
  part ? (await backup.readPart(part)).map(({ version }) => version) : [];

const MARKER = v.object({ format: v.literal(FORMAT), version: v.number() });
const MEDIA_MEMBER = /(?:^|\/)media\/([0-9a-f]{64})(?:\.\w+)?$/;

function isLaterRelease(theirs: string, ours: string): boolean {
  const held = ours.split('.');
  const leads = theirs.split('.').map((number, place) => parseInt(number, 10) - parseInt(held[place] ?? '0', 10));
  return (leads.find((lead) => lead !== 0) ?? 0) > 0;
}

function checkManifest(content: unknown, members: readonly Member[]): Manifest {
  const partCount = members.filter(({ name }) => RECORDS_MEMBER.test(name)).length;
  if (!v.is(MARKER, content)) throw refusal(partCount > 0 ? 'corrupt' : 'notBackup');
  if (content.version > VERSION) throw refusal('newer');
  if (!v.is(MANIFEST, content)) throw refusal('corrupt');
  refusePastLimits(members, content.parts);
  const named = new Set(content.parts.map(({ name }) => name).filter((name) => RECORDS_MEMBER.test(name)));
  if (named.size !== partCount || content.parts.length !== partCount) throw refusal('corrupt');
  return content;
}

export async function openBackup(device: BackupDevice, file: IncomingFile): Promise<Backup> {
  const members = await listMembers(file);
  // A backup that was unpacked and zipped again has gained a folder around it.
  const head = members.find(({ name }) => `/${name}`.endsWith(`/${MANIFEST_NAME}`));
  const manifest = checkManifest(head && parseJson(strFromU8(await readMember(file, head, device.pause))), members);
  const root = head!.name.slice(0, -MANIFEST_NAME.length);
  const unknownRecordCause = isLaterRelease(manifest.appVersion, device.appVersion) ? 'newer' : 'corrupt';
  if (manifest.parts.some(({ type }) => type !== 'foreign' && !isRecordType(type))) throw refusal(unknownRecordCause);

  const byName = new Map(members.map((member) => [member.name, member]));
  const byHash = new Map<string, Member>();
  for (const member of members) {
    const hash = MEDIA_MEMBER.exec(member.name)?.[1];
    if (hash) byHash.set(hash, member);
  }

  async function readChecked(member: Member | undefined, sha256: string): Promise<Uint8Array> {
    const bytes = member && (await readMember(file, member, device.pause));
    if (!bytes || (await device.crypto.sha256(bytes)) !== sha256) throw refusal('corrupt');
    return bytes;
  }

  return {
    manifest,
    mediaHashes: new Set(byHash.keys()),
    async readPart(part) {
      const records = await decodeLines(device, await readChecked(byName.get(root + part.name), part.sha256));
      if (records === 'malformed' || records.length !== part.records) throw refusal('corrupt');
      if (part.type === 'foreign') return records.filter((record) => !isPurchase(record));
      if (records.some(({ storedType }) => storedType !== part.type)) throw refusal(unknownRecordCause);
      return records;
    },
    readMedia: (hash) => readChecked(byHash.get(hash), hash),
  };
}
