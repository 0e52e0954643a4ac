import { rmSync } from 'node:fs';
import { join } from 'node:path';
import sqlite, { type Database } from 'node-sqlite3-wasm';

import type { SqlValue } from '@/db/driver';

import { bound } from './sqlite-driver';

/** Like expo-sqlite's, it steps once when executed, has one cursor, and fails to finalize if its last run failed. */
function prepare(database: Database, sql: string) {
  const statement = database.prepare(sql);
  let cursor: unknown;
  let hasFailed = false;
  return {
    async executeAsync(params: SqlValue[]) {
      hasFailed = true;
      const rows = (cursor = statement.iterate(bound(params)));
      const first = rows.next();
      hasFailed = false;
      return {
        changes: database.get('SELECT changes() AS changes')!.changes,
        async getAllAsync() {
          if (first.done) return [];
          if (cursor !== rows) throw new Error('The statement was executed again before its rows were read.');
          return [first.value, ...rows];
        },
      };
    },
    async finalizeAsync() {
      statement.finalize();
      if (hasFailed) throw new Error('Error finalizing statement');
    },
    isFinalized: () => statement.isFinalized,
  };
}

function connect(path: string) {
  const database = new sqlite.Database(path);
  const statements: ReturnType<typeof prepare>[] = [];
  return {
    statements,
    // This SQLite has no shared memory, so its write-ahead log needs an exclusive lock even where a phone's doesn't.
    execAsync: async (script: string) =>
      database.exec(script.replace('locking_mode = NORMAL', 'locking_mode = EXCLUSIVE')),
    async prepareAsync(sql: string) {
      statements.push(prepare(database, sql));
      return statements.at(-1)!;
    },
    async closeAsync() {
      await Promise.allSettled(statements.map((statement) => statement.finalizeAsync()));
      if (database.isOpen) database.close();
    },
  };
}

/** A double of the parts of expo-sqlite that the app uses, over real SQLite files in the given folder. */
export function expoSqlite(folder: () => string) {
  const connections: ReturnType<typeof connect>[] = [];
  return {
    connections,
    async openDatabaseAsync(name: string, { useNewConnection = false } = {}) {
      const path = join(folder(), name);
      // The browser's file system has no locks, so an abandoned connection does not block a new one.
      if (useNewConnection) rmSync(`${path}.lock`, { recursive: true, force: true });
      connections.push(connect(path));
      return connections.at(-1)!;
    },
  };
}
