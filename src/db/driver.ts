export type SqlValue = string | number | null;

/** What a repository needs. Parameters are plain `?` only, and iOS binds even whole numbers as REAL. */
export interface Sql {
  all<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
  run(sql: string, params?: readonly SqlValue[]): Promise<void>;
}

/** One open SQLite connection. Only the store uses it, and only reads ever overlap. */
export interface Driver extends Sql {
  /** Runs statements that take no parameters. */
  exec(script: string): Promise<void>;
  isFull(error: unknown): boolean | Promise<boolean>;
  close(): Promise<void>;
  /** On a device that backs the database up by itself, the path of a second file that it leaves out. */
  excludedFile?: string;
}

export async function inTransaction<Result>(driver: Driver, work: () => Promise<Result>): Promise<Result> {
  await driver.exec('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await driver.exec('COMMIT');
    return result;
  } catch (error) {
    // After a disk error SQLite has already rolled back, so this ROLLBACK may fail.
    await driver.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** A list is passed as one JSON parameter, so binding it costs one call however long it is. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

export const placeholders = (values: readonly unknown[]): string => values.map(() => '?').join(', ');
