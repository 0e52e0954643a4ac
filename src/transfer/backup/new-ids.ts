import { readReturnedIds } from '@/db/repos/backup';
import type { Store } from '@/db/store';
import { mapReferences, referencesOf } from '@/lib/formulas/stored';
import { isRecordType, RECORDS, SYNCED_TYPES, type RecordType } from '@/lib/records';
import { changedFields } from '@/lib/records/changed-fields';
import { editedVersion } from '@/lib/records/edits';
import { fieldsOf, toBody, type Version } from '@/lib/records/version';

import type { Backup } from './read';

// Nothing can be written under an erased id, so what a backup brings back gets the old id with a mark after it. Every
// restore on any device gives the same new id, and the mark sorts first, which keeps a backup's records in order of id.
const MARK = '!';

/** The records that go by a new id, as `idKey` names them. */
export type Renamed = Set<string>;

/**
 * A place has its entry's id and is renamed with it. Its key has its type, so that renaming it doesn't rename the
 * entry.
 */
export const idKey = (type: RecordType, id: string): string =>
  'ownerId' in RECORDS[type].fields ? `${type}/${id}` : id;

function currentId(renamed: Renamed, id: string, type?: RecordType): string {
  return renamed.has(id) || (type && renamed.has(idKey(type, id))) ? currentId(renamed, id + MARK, type) : id;
}

function followField(renamed: Renamed, name: string, value: unknown): unknown {
  const follow = (id: unknown): unknown => (typeof id === 'string' ? currentId(renamed, id) : id);
  if (name.endsWith('Id')) return follow(value);
  if (name.endsWith('Ids') && Array.isArray(value)) return value.map(follow);
  if (name !== 'formula' || typeof value !== 'string') return value;
  if (!referencesOf(value).some(({ trackerId }) => renamed.has(trackerId))) return value;
  return mapReferences(value, (reference) => ({ ...reference, trackerId: currentId(renamed, reference.trackerId) }));
}

/** The fields that name a renamed record, with its new id. */
export function followedFields(renamed: Renamed, fields: object): Record<string, unknown> {
  const followed = Object.entries(fields).map(([name, value]) => [name, followField(renamed, name, value)]);
  return changedFields({ ...fields }, Object.fromEntries(followed));
}

function followVersion(renamed: Renamed, type: RecordType, version: Version): Version {
  if (version.erasure) return version;
  const fields = fieldsOf(type, version);
  const followed = followedFields(renamed, fields);
  const id = currentId(renamed, version.id, type);
  if (id !== version.id) return { ...version, id, body: toBody(type, { ...fields, ...followed }) };
  if (Object.keys(followed).length === 0) return version;
  // The edit is stamped just after the backup's version, so it beats other copies of that and nothing later.
  return editedVersion(type, version, followed, { now: 0, signer: version.deviceId });
}

/** A backup as it reads with these records under their new ids. */
export function underNewIds(backup: Backup, wanted: Renamed): Backup {
  if (wanted.size === 0) return backup;
  const renamed = new Set(wanted);
  return {
    ...backup,
    async readPart(part) {
      const records = await backup.readPart(part);
      const storedType = part.type;
      if (!isRecordType(storedType)) return records;
      // What the backup knows to be erased has nothing to bring back, so its references stay as they are.
      for (const { version } of records) if (version.erasure) renamed.delete(idKey(storedType, version.id));
      // A backup can hold a position under both ids, and the one that had the new id stands.
      return records
        .map(({ version }) => ({ storedType, version: followVersion(renamed, storedType, version) }))
        .filter(({ version }, index, all) => version.id !== all[index + 1]?.version.id);
    },
  };
}

/** The records that an earlier restore brought back. */
export async function readRenamed(store: Store): Promise<Renamed> {
  const renamed: Renamed = new Set();
  for (const type of SYNCED_TYPES)
    for (const id of await store.read(({ sql }) => readReturnedIds(sql, type, MARK))) renamed.add(idKey(type, id));
  return renamed;
}
