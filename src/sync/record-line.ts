import type { StoredType } from '@/db/repos/versions';
import { isRecordType, RECORDS } from '@/lib/records';
import { EMPTY_BODY, isReadable, type Version } from '@/lib/records/version';

/** A version and the type it is stored under. The id of a foreign version is "type/id". */
export interface TypedVersion {
  storedType: StoredType;
  version: Version;
}

const TYPE = /^[\w.-]{1,64}$/;
// SQLite in the browser cuts text at NUL, and would not give half a surrogate pair back as it was.
const ID = /^[^\0\ud800-\udfff]{1,200}$/u;
/** Well within what SQLite's JSON functions take. */
const MAX_DEPTH = 64;

const matches = (pattern: RegExp, text: unknown): text is string => typeof text === 'string' && pattern.test(text);
const isObject = (value: unknown): value is Record<string, unknown> => typeof value === 'object' && value !== null;

function isWithinDepth(value: unknown, depth: number): boolean {
  return !isObject(value) || Object.values(value).every((inner) => depth > 0 && isWithinDepth(inner, depth - 1));
}

/** The type and id that a version has outside this device. */
export function identify({ storedType, version: { id } }: TypedVersion): [type: string, id: string] {
  if (storedType !== 'foreign') return [storedType, id];
  const slash = id.indexOf('/');
  return [id.slice(0, slash), id.slice(slash + 1)];
}

export function encodeLine(typed: TypedVersion): string {
  const { updatedAt, deviceId, deletedAt, erasure, body } = typed.version;
  const stamp = JSON.stringify([...identify(typed), updatedAt, deviceId, deletedAt, erasure]);
  return `${stamp.slice(0, -1)},${body}]`;
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** A record of an unknown type, or one that fails its schema, may be a later release's: it is kept as foreign. */
export function decodeLine(line: string): TypedVersion | 'localOnly' | 'malformed' {
  const parts = parseJson(line);
  if (!Array.isArray(parts) || parts.length !== 7) return 'malformed';
  const [type, id, updatedAt, deviceId, deletedAt, erasure, fields] = parts;
  const wellFormed =
    matches(TYPE, type) &&
    matches(ID, id) &&
    matches(ID, deviceId) &&
    Number.isSafeInteger(updatedAt) &&
    (deletedAt === null || Number.isSafeInteger(deletedAt)) &&
    isObject(fields) &&
    !Array.isArray(fields) &&
    isWithinDepth(fields, MAX_DEPTH);
  if (!wellFormed) return 'malformed';

  const version: Version = { id, updatedAt, deviceId, deletedAt, erasure, body: JSON.stringify(fields) };
  const bare = (erasure === 'self' || erasure === 'parent') && deletedAt !== null && version.body === EMPTY_BODY;
  if (erasure !== null && !bare) return 'malformed';

  if (isRecordType(type)) {
    if (RECORDS[type].localOnly) return 'localOnly';
    if (bare || isReadable(type, version, fields)) return { storedType: type, version };
  }
  return { storedType: 'foreign', version: { ...version, id: `${type}/${id}` } };
}
