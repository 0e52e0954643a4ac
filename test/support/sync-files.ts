import { createHash } from 'node:crypto';
import { gunzipSync, gzipSync } from 'node:zlib';

// A reader and a writer made from docs/dev/sync-format.md alone, with none of the app's code.

const sha256 = (text: string) => createHash('sha256').update(text).digest('hex');

/** Null for anything but a whole file of records. */
export function readSyncFile(bytes: Uint8Array) {
  try {
    const [first, ...lines] = gunzipSync(bytes).toString().split('\n');
    const header = JSON.parse(first);
    if (header.sha256 !== sha256(lines.join('\n'))) return null;
    const records = lines.filter(Boolean).map((line) => {
      const [type, id, updatedAt, deviceId, deletedAt, erasure, fields] = JSON.parse(line);
      return { type, id, updatedAt, deviceId, deletedAt, erasure, fields };
    });
    return { header, records };
  } catch {
    return null;
  }
}

/** Each record is the seven values of its line. */
export function makeSyncFile(records: unknown[], header: object = {}) {
  const text = records.map((record) => `${JSON.stringify(record)}\n`).join('');
  const usual = {
    format: 'notchbook-sync',
    version: 1,
    id: sha256(text).slice(0, 16),
    sha256: sha256(text),
    replaces: [],
  };
  const writer = {
    device: 'other',
    deviceName: 'Tablet',
    platform: 'ios',
    writtenAt: Date.now(),
    changedAt: Date.now(),
  };
  return gzipSync(`${JSON.stringify({ ...usual, ...writer, ...header })}\n${text}`);
}

/** A line after one device's edit of some parts, each of which is given by its first field. */
export function editedLine(line: unknown[], by: string, at: number, changes: Record<string, unknown>) {
  const [type, id, updatedAt, deviceId, , , fields] = line;
  const parts = Object.fromEntries(Object.keys(changes).map((name) => [name, { over: [], edits: [{ at, by }] }]));
  const { deletedAt = null, ...changed } = changes;
  return [
    type,
    id,
    at,
    by,
    deletedAt,
    null,
    { ...(fields as object), ...changed, _edits: { at: updatedAt, by: deviceId, parts } },
  ];
}
