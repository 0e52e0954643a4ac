import * as v from 'valibot';

import { recordOf } from '@/lib/collections';

import { instant } from './fields';
import { RECORD_TYPES, RECORDS, type Fields, type RecordType, type Stamp, type Stored } from './index';

/** One version of a record as it is stored and passed on. `body` is its fields as JSON, unknown ones included. */
export interface Version extends Stamp {
  body: string;
}

export interface Replacement {
  before: Version | undefined;
  after: Version;
}

export const erasesContent = ({ before, after }: Replacement): boolean =>
  after.erasure !== null && before?.erasure === null;

/** The `deletedAt` of a record whose creation was undone. Redo can bring it back, but Recently Deleted doesn't list it. */
export const UNDONE = 1;

export const isUndone = ({ deletedAt }: Pick<Stamp, 'deletedAt'>): boolean => deletedAt === UNDONE;

export const EMPTY_BODY = '{}';

/** Where an edited record's body says who changed which of its parts. It is not one of the record's fields. */
export const HISTORY_FIELD = '_edits';

export const FIELD_SCHEMAS = recordOf(RECORD_TYPES, (type) => v.looseObject(RECORDS[type].fields));
const DEFAULTS = recordOf(RECORD_TYPES, (type): Record<string, unknown> => {
  const defaults = Object.entries(RECORDS[type].fields).map(([name, schema]) => [name, v.getDefault(schema)]);
  return Object.fromEntries(defaults);
});

/** Checks fields against their schema and fills in defaults. */
export function checkFields<T extends RecordType>(type: T, fields: unknown): Fields<T> {
  return v.parse(FIELD_SCHEMAS[type], fields) as Fields<T>;
}

/** Whether this release can read a version that came from elsewhere. */
export function isReadable(
  type: RecordType,
  { deletedAt, body }: Version,
  fields: unknown = JSON.parse(body),
): boolean {
  return v.is(FIELD_SCHEMAS[type], fields) && (deletedAt === null || v.is(instant, deletedAt));
}

export function withoutDefaults(type: RecordType, fields: object): Record<string, unknown> {
  const defaults = DEFAULTS[type];
  const kept: Record<string, unknown> = {};
  for (const [name, value] of Object.entries(fields)) if (value !== defaults[name]) kept[name] = value;
  return kept;
}

/** Fields that hold their default are left out, which keeps an entry small. */
export const toBody = (type: RecordType, fields: object): string => JSON.stringify(withoutDefaults(type, fields));

export function fieldsOf<T extends RecordType>(type: T, version: Pick<Version, 'body'>): Fields<T> {
  const { [HISTORY_FIELD]: history, ...fields } = JSON.parse(version.body);
  return { ...DEFAULTS[type], ...fields };
}

export function toRecord<T extends RecordType>(type: T, version: Version): Stored<T> {
  const { id, updatedAt, deviceId, deletedAt, erasure } = version;
  return Object.assign(fieldsOf(type, version), { id, updatedAt, deviceId, deletedAt, erasure });
}

/** A wrong clock cannot make an edit older than the version it replaces. */
export function nextStamp(now: number, replaced: Stamp | undefined): number {
  return replaced ? Math.min(Math.max(now, replaced.updatedAt + 1), Number.MAX_SAFE_INTEGER) : now;
}

export const order = <Value>(a: Value, b: Value): number => (a === b ? 0 : a > b ? 1 : -1);
