import { inTransaction, type Driver } from '@/db/driver';
import { Problem } from '@/lib/text/problem';

import { records } from './001-records';
import { timers } from './002-timers';
import { conflicts } from './003-conflicts';
import { uncountableTotals } from './004-uncountable-totals';
import { pauses } from './005-pauses';
import { markers } from './006-markers';

/** Only ever added to: a released script must not change. */
export const MIGRATIONS: readonly string[] = [records, timers, conflicts, uncountableTotals, pauses, markers];

export async function migrate(driver: Driver, migrations: readonly string[] = MIGRATIONS): Promise<void> {
  const [{ user_version: applied }] = await driver.all<{ user_version: number }>('PRAGMA user_version');
  if (applied > migrations.length) throw new Problem('storage.newerVersion');
  for (let index = applied; index < migrations.length; index++) {
    await inTransaction(driver, () => driver.exec(`${migrations[index]}; PRAGMA user_version = ${index + 1}`));
  }
}
