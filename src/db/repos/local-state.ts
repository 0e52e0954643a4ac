import type { Sql } from '@/db/driver';

// Small facts about this device that must commit together with records. They are never synced or backed up.

export const DEVICE_ID = 'deviceId';

export async function readLocal<Value>(sql: Sql, key: string): Promise<Value | undefined> {
  const [row] = await sql.all<{ value: string }>('SELECT value FROM local_state WHERE key = ?', [key]);
  return row && JSON.parse(row.value);
}

export function writeLocal(sql: Sql, key: string, value: unknown): Promise<void> {
  return sql.run('REPLACE INTO local_state (key, value) VALUES (?, ?)', [key, JSON.stringify(value)]);
}

export function removeLocal(sql: Sql, key: string): Promise<void> {
  return sql.run('DELETE FROM local_state WHERE key = ?', [key]);
}
