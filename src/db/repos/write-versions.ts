import type { Sql } from '@/db/driver';
import { RECORDS } from '@/lib/records';
import type { Version } from '@/lib/records/version';

import { tableOf, type StoredType } from './versions';

const PROPERTIES: (keyof Version)[] = ['id', 'updatedAt', 'deviceId', 'deletedAt', 'erasure', 'body'];

const columnOf = (name: string): string => name.replace(/[A-Z]/g, '_$&').toLowerCase();

/** The versions are passed as one JSON array of rows, because binding each value separately is much slower. */
export function writeVersions(sql: Sql, storedType: StoredType, versions: readonly Version[]): Promise<void> {
  const copiedFields = storedType === 'foreign' ? [] : (RECORDS[storedType].columns ?? []);
  const columns = [...PROPERTIES, ...copiedFields].map(columnOf);
  const values = [
    ...PROPERTIES.map((_, place) => `version ->> '$[${place}]'`),
    ...copiedFields.map((name) => `fields ->> '$.${name}'`),
  ];
  // MATERIALIZED makes SQLite parse each version once, and not once for every column.
  return sql.run(
    `WITH parsed AS MATERIALIZED (SELECT jsonb(value) AS version, jsonb(value ->> '$[${PROPERTIES.indexOf('body')}]') AS fields FROM json_each(?))
     REPLACE INTO ${tableOf(storedType)} (${columns.join()}) SELECT ${values.join()} FROM parsed`,
    [JSON.stringify(versions.map((version) => PROPERTIES.map((name) => version[name])))],
  );
}
