import type { Sql } from '@/db/driver';
import { RECORDS } from '@/lib/records';
import type { Version } from '@/lib/records/version';

import { tableOf, type StoredType } from './versions';

const STAMP: (keyof Version)[] = ['id', 'updatedAt', 'deviceId', 'deletedAt', 'erasure'];
const BODY_PATH = `$[${STAMP.length}]`;

const columnOf = (name: string): string => name.replace(/[A-Z]/g, '_$&').toLowerCase();

/** The body goes in as the JSON that it is, so that nothing has to escape it and parse it twice. */
const rowOf = (version: Version): string =>
  `${JSON.stringify(STAMP.map((name) => version[name])).slice(0, -1)},${version.body}]`;

/** The versions are passed as one JSON array of rows, because binding each value separately is much slower. */
export function writeVersions(sql: Sql, storedType: StoredType, versions: readonly Version[]): Promise<void> {
  const copiedFields = storedType === 'foreign' ? [] : (RECORDS[storedType].columns ?? []);
  const columns = [...STAMP, 'body', ...copiedFields].map(columnOf);
  const values = [
    ...STAMP.map((_, place) => `version ->> '$[${place}]'`),
    `version -> '${BODY_PATH}'`,
    ...copiedFields.map((name) => `version ->> '${BODY_PATH}.${name}'`),
  ];
  // MATERIALIZED makes SQLite parse each version once, and not once for every column.
  return sql.run(
    `WITH parsed AS MATERIALIZED (SELECT jsonb(value) AS version FROM json_each(?))
     REPLACE INTO ${tableOf(storedType)} (${columns.join()}) SELECT ${values.join()} FROM parsed`,
    [`[${versions.map(rowOf).join()}]`],
  );
}
