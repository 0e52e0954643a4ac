import { inTransaction, type Driver, type Sql } from './driver';
import type { Reader } from './reader';
import { DEVICE_ID, removeLocal } from './repos/local-state';
import { recountTrackers } from './repos/rollup';
import { forgetSourceStates } from './repos/sources';

// Where a device backs the database up by itself, data from Health must stay out of that backup. The tables that can
// hold it then live in a second file, where SQL finds them under the same names. All day totals go there, since they
// can be counted again.

const TABLES = ['connected_entries', 'day_totals'];
// The main file keeps the tables' definitions, for a device that is restored without the second one.
const SET_UP = `
  PRAGMA excluded.journal_mode = WAL;
  PRAGMA excluded.synchronous = FULL;
  CREATE TABLE IF NOT EXISTS main.excluded_tables (name TEXT PRIMARY KEY NOT NULL, definition TEXT NOT NULL);
  CREATE TABLE IF NOT EXISTS main.last_commit AS SELECT 0 AS mark;
  CREATE TABLE IF NOT EXISTS excluded.last_commit AS SELECT 0 AS mark`;

/** The SQL that makes a table and its indexes in the second file, or nothing if `file` lacks it. */
async function definitionOf(sql: Sql, file: 'main' | 'excluded', table: string): Promise<string> {
  const rows = await sql.all<{ sql: string }>(
    `SELECT sql FROM ${file}.sqlite_schema WHERE tbl_name = ? AND sql IS NOT NULL ORDER BY type = 'index'`,
    [table],
  );
  return rows.map((row) => `${row.sql.replace(/^CREATE (TABLE|(UNIQUE )?INDEX) /, '$&excluded.')};`).join('');
}

/** Runs before the migrations, which expect every table to be there. */
export async function attachExcludedFile(driver: Driver, path: string): Promise<void> {
  const [attached] = await driver.all(`SELECT 1 FROM pragma_database_list WHERE name = 'excluded'`);
  if (!attached) await driver.run('ATTACH ? AS excluded', [path]);
  await driver.exec(SET_UP);
  const missing = await driver.all<{ definition: string }>(
    'SELECT definition FROM excluded_tables WHERE name NOT IN (SELECT name FROM excluded.sqlite_schema)',
  );
  // The database was restored, perhaps to a second phone. Two devices with one id could not tell their edits apart.
  if (missing.length > 0) await removeLocal(driver, DEVICE_ID);
  for (const { definition } of missing)
    await inTransaction(driver, () => driver.exec(`${definition} UPDATE excluded.last_commit SET mark = NULL`));
}

/** The copy is committed before the original is dropped, and a crash in between only makes it run again. */
export async function moveExcludedTables(driver: Driver): Promise<void> {
  for (const table of TABLES) {
    const inMain = await definitionOf(driver, 'main', table);
    const copy = `DROP TABLE IF EXISTS excluded.${table}; ${inMain}
      INSERT INTO excluded.${table} SELECT * FROM main.${table}`;
    if (inMain) await inTransaction(driver, () => driver.exec(copy));
    await driver.run('REPLACE INTO excluded_tables SELECT ?, ? EXCEPT SELECT * FROM excluded_tables', [
      table,
      await definitionOf(driver, 'excluded', table),
    ]);
    // Until a checkpoint, the dropped rows are still in the main file.
    if (inMain) await driver.exec(`DROP TABLE main.${table}; PRAGMA main.wal_checkpoint(TRUNCATE)`);
  }
}

/** SQLite commits the two files one after the other, so each commit leaves the same mark in both. */
export const markCommit = (driver: Driver): Promise<void> =>
  driver.exec(`UPDATE main.last_commit SET mark = random();
    UPDATE excluded.last_commit SET mark = (SELECT mark FROM main.last_commit)`);

/** Counts the totals again after a crash between the two commits, or a restore without the second file. */
export async function catchUpExcludedFile(driver: Driver, reader: Reader): Promise<void> {
  const same = await driver.all('SELECT mark FROM main.last_commit INTERSECT SELECT mark FROM excluded.last_commit');
  if (same.length > 0) return;
  // Sources then read their whole history again.
  await forgetSourceStates(driver);
  await inTransaction(driver, async () => {
    await recountTrackers(reader, 'all');
    await markCommit(driver);
  });
}
