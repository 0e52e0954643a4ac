import type { Sql } from '@/db/driver';
import { groupBy } from '@/lib/collections';
import { RECORDS } from '@/lib/records';
import type { Version } from '@/lib/records/version';

import type { Clause } from './entry-sql';
import { tableOf, type StoredType } from './versions';

// Half of a bulk write goes on taking values out of JSON, and binding them one by one is slower still. So versions
// travel as one object from their times and id to their body, and a field that none of them has is never looked for.

const TIME_WIDTH = String(Number.MIN_SAFE_INTEGER).length;
const NO_TIME = ' '.repeat(TIME_WIDTH);

const padded = (time: number | null): string => (time === null ? NO_TIME : String(time).padEnd(TIME_WIDTH));
const memberOf = ({ updatedAt, deletedAt, id, body }: Version): string =>
  `${JSON.stringify(padded(updatedAt) + padded(deletedAt) + id)}:${body}`;

const columnOf = (field: string): string => field.replace(/[A-Z]/g, '_$&').toLowerCase();

/** The versions all have the same device and erasure. */
function statementFor(storedType: StoredType, versions: readonly Version[]): Clause {
  const json = `{${versions.map(memberOf).join()}}`;
  const copied = (storedType !== 'foreign' && RECORDS[storedType].columns) || [];
  const fields = copied.filter((field) => json.includes(`${field}":`));
  const columns = ['updated_at', 'deleted_at', 'id', 'device_id', 'erasure', 'body', ...fields.map(columnOf)];
  const values = [
    `CAST(substr(key, 1, ${TIME_WIDTH}) AS INTEGER)`,
    `CAST(nullif(substr(key, ${TIME_WIDTH + 1}, ${TIME_WIDTH}), '${NO_TIME}') AS INTEGER)`,
    `substr(key, ${2 * TIME_WIDTH + 1}), ?, ?, value`,
    ...fields.map((field) => `parsed ->> '$.${field}'`),
  ];
  // OFFSET keeps the subquery from being flattened, which would parse each body again for every column.
  return {
    sql: `REPLACE INTO ${tableOf(storedType)} (${columns.join()}) SELECT ${values.join()}
          FROM (SELECT key, value, jsonb(value) AS parsed FROM json_each(?) LIMIT -1 OFFSET 0)`,
    params: [versions[0].deviceId, versions[0].erasure, json],
  };
}

/** Does all the work of writing versions that needs no database, and returns the rest. */
export function packVersions(storedType: StoredType, versions: readonly Version[]): (sql: Sql) => Promise<void> {
  const statements = [...groupBy(versions, ({ deviceId }) => deviceId).values()]
    .flatMap((ofDevice) => [...groupBy(ofDevice, ({ erasure }) => erasure).values()])
    .map((alike) => statementFor(storedType, alike));
  return async (sql) => {
    for (const statement of statements) await sql.run(statement.sql, statement.params);
  };
}

export const writeVersions = (sql: Sql, storedType: StoredType, versions: readonly Version[]): Promise<void> =>
  packVersions(storedType, versions)(sql);

/** Picks the rows that were written last, as many as its parameter says: SQLite numbers each after all the others. */
export const lastWritten = (storedType: StoredType): string =>
  `rowid > (SELECT max(rowid) FROM ${tableOf(storedType)}) - ?`;
