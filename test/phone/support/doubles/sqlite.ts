import { join } from 'node:path';

import { sqliteDriver } from '../../../support/sqlite-driver';
import { device } from '../device';

/** iOS binds every number as REAL, which changes what `? / 2` or `'' || ?` gives. */
function asBound(sql: string, params: unknown[]) {
  if (device.platform !== 'ios') return sql;
  let next = 0;
  return sql.replace(/'[^']*'|\?/g, (part) =>
    part === '?' && typeof params[next++] === 'number' ? '(? + 0.0)' : part,
  );
}

// Real SQLite on a real file, under the app's own driver.
jest.doMock('expo-sqlite', () => ({
  async openDatabaseAsync(name) {
    const driver = sqliteDriver(join(device.databaseFolder, name));
    device.closeDatabase = driver.close;
    return {
      // This build of SQLite keeps a write-ahead log only under an exclusive lock.
      execAsync: (script) => driver.exec(script.replace('locking_mode = NORMAL', 'locking_mode = EXCLUSIVE')),
      prepareAsync: async (sql) => ({
        async executeAsync(params) {
          const rows = await driver.all(asBound(sql, params), params);
          const [{ changes }] = await driver.all('SELECT changes() AS changes');
          return { changes, getAllAsync: async () => rows };
        },
        finalizeAsync: async () => {},
      }),
      closeAsync: driver.close,
    };
  },
}));
