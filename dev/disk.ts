import type { Database } from '@/platform/database/types';

import { behaviourSwitch } from './behaviours';

const behaviour = behaviourSwitch('Disk', ['works', 'full']);

/** The real database, with commits that fail while the dev panel says the disk is full. */
export function withDiskFaults(database: Database): Database {
  return {
    ...database,
    async open() {
      const driver = await database.open();
      return {
        ...driver,
        exec: (script) =>
          script === 'COMMIT' && behaviour() === 'full' ? Promise.reject(new Error('Disk full')) : driver.exec(script),
        isFull: (error) => behaviour() === 'full' || driver.isFull(error),
      };
    },
  };
}
