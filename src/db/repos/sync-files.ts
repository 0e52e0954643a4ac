import { IN_LIST, type Sql } from '@/db/driver';

export async function readFileFacts<Facts>(sql: Sql): Promise<Facts[]> {
  const rows = await sql.all<{ facts: string }>('SELECT facts FROM sync_files');
  return rows.map(({ facts }) => JSON.parse(facts));
}

export function writeFileFacts(sql: Sql, files: readonly { name: string }[]): Promise<void> {
  return sql.run(`REPLACE INTO sync_files (name, facts) SELECT value ->> 'name', value FROM json_each(?)`, [
    JSON.stringify(files),
  ]);
}

export function dropFileFacts(sql: Sql, names: readonly string[]): Promise<void> {
  return sql.run(`DELETE FROM sync_files WHERE name ${IN_LIST}`, [JSON.stringify(names)]);
}
