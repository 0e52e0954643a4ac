// The phone tests' entry, and their only way into the app's code. Each launch loads it afresh.

import { Root } from '@/components/startup/root';
import { readRecords } from '@/db/repos/versions';
import { RECORDS } from '@/lib/records';
import { registerBackgroundWork } from '@/runtime/background';
import { deviceServices } from '@/runtime/device-services';
import { openApp } from '@/runtime/open-app';

import { billing } from '../../../dev/billing';
import { loadSampleData } from '../../../dev/sample';
import { FakeClock } from '../../fakes/clock';

/** These stand for the services that need our own Swift and Kotlin. */
const standIns = {
  appIcon: { show: async () => {} },
  billing,
  clock: { now: () => Date.now(), offsetAt: new FakeClock().offsetAt },
  ...(process.env.EXPO_OS === 'ios' && {
    surfaces: {
      inbox: { read: async () => [], remove: async () => {} },
      publish: async () => {},
      stayAwake: (work) => work(),
      offerWidget: null,
    },
  }),
};

export function startApp(ownServices) {
  const services = { ...deviceServices, ...standIns, ...ownServices };
  registerBackgroundWork(services);
  return {
    root: <Root services={services} />,
    loadSampleData: async () => loadSampleData(await openApp(services)),
    write: async (work) => (await (await openApp(services)).store.write(work)).result,
    stored: async (type) =>
      (await openApp(services)).store.read(async (reader) => {
        const rows = await reader.sql.all(`SELECT id FROM ${RECORDS[type].table} WHERE deleted_at IS NULL ORDER BY id`);
        return readRecords(
          reader.sql,
          type,
          rows.map(({ id }) => id),
        );
      }),
  };
}
