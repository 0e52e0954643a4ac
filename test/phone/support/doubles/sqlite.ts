import { expoSqlite } from '../../../support/expo-sqlite';
import { device } from '../device';

/** iOS binds every number as REAL, which changes what `? / 2` or `'' || ?` gives. */
function withRealNumbers(sql: string, params: unknown[]) {
  let next = 0;
  return sql.replace(/'[^']*'|\?/g, (part) =>
    part === '?' && typeof params[next++] === 'number' ? '(? + 0.0)' : part,
  );
}

const asOnIos = (connection) => ({
  ...connection,
  async prepareAsync(sql: string) {
    const statements = new Map();
    return {
      async executeAsync(params) {
        const bound = withRealNumbers(sql, params);
        if (!statements.has(bound)) statements.set(bound, await connection.prepareAsync(bound));
        return statements.get(bound).executeAsync(params);
      },
      finalizeAsync: () => Promise.all([...statements.values()].map((statement) => statement.finalizeAsync())),
    };
  },
});

// Real SQLite on a real file, under the app's own driver.
jest.doMock('expo-sqlite', () => ({
  async openDatabaseAsync(name: string) {
    const connection = await expoSqlite(() => device.databaseFolder).openDatabaseAsync(name);
    device.closeDatabase = connection.closeAsync;
    return device.platform === 'ios' ? asOnIos(connection) : connection;
  },
}));

globalThis.expo.modules.BackupExclusion = { excludedFolderPath: async () => device.databaseFolder };
