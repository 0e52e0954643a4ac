// The phone tests' entry, and their only way into the app's code. Each launch loads it afresh.

import { logEntry } from '@/actions/entries';
import { createTracker } from '@/actions/trackers';
import { Root } from '@/components/startup/root';
import { readRecords } from '@/db/repos/versions';
import { idsOf } from '@/lib/collections';
import { RECORDS } from '@/lib/records';
import { momentAt } from '@/lib/time/days';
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

/** How a test adds the records that have rules of their own. Any other type is stored as it is given. */
const ADD = {
  tracker: (tx, draft) => createTracker(tx, { kind: 'number', ...draft }),
  entry: (tx, { at, ...draft }) => logEntry(tx, { ...draft, moment: at && momentAt(Date.parse(at), tx.clock) }),
};

export function startApp(ownServices) {
  const services = { ...deviceServices, ...standIns, ...ownServices };
  const store = async () => (await openApp(services)).store;
  registerBackgroundWork(services);
  return {
    root: <Root services={services} />,
    loadSampleData: async () => loadSampleData(await openApp(services)),
    async add(type, draft) {
      const { result } = await (await store()).write((tx) => ADD[type]?.(tx, draft) ?? tx.create(type, draft));
      return result;
    },
    stored: async (type) =>
      (await store()).read(async ({ sql }) => {
        const rows = await sql.all(`SELECT id FROM ${RECORDS[type].table} WHERE deleted_at IS NULL ORDER BY id`);
        return readRecords(sql, type, idsOf(rows));
      }),
  };
}
