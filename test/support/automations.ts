import { expect, onTestFinished } from 'vitest';

import { createRule } from '@/actions/automations/save';
import { recordOwnership } from '@/actions/purchases';
import { createTracker } from '@/actions/trackers';
import { checkFields } from '@/lib/records/version';
import { AutomationRunner } from '@/runtime/automations/runner';

import { FakeClock } from '../fakes/clock';
import { fakeGeofences } from '../fakes/geofences';
import { act, openStore } from './store';
import { formatContextFor } from './translator';

/** "10-28 09:00", as the wall clock showed it. */
export const wall = ({ at, utcOffset }) =>
  new Date(at + utcOffset * 60_000).toISOString().slice(5, 16).replace('T', ' ');

/** A runner on a store, with a system that only notes what it is told. */
export function automated(store, { phone = false, mergeFolder = async () => undefined } = {}) {
  const system = { shown: [], planned: [], presented: [], watched: [], steps: [], allowed: true, backlog: false };
  const faults = [];
  onTestFinished(() => expect(faults).toEqual([]));
  const status = async () => (system.allowed ? 'granted' : 'blocked');
  const whileClosed = {
    limit: 60,
    plan: async (reminders) => void (system.planned = reminders),
    keepWaking: async (wanted) => void (system.waking = wanted),
  };
  const words = formatContextFor(store);
  const runner = new AutomationRunner({
    store,
    mergeFolder,
    formatContext: () => ({ ...words, catalog: store.catalog }),
    reminders: {
      permission: { status },
      show: async (reminder) => void system.shown.push(reminder),
      whileClosed: phone ? whileClosed : null,
    },
    geofences: phone ? fakeGeofences((fences) => (system.watched = fences)) : null,
    log: async (write, missed) => system.steps.push({ missed, ...(await store.write(write)) }),
    present: (reminders) => system.presented.push(...reminders),
    onBacklog: (waiting) => (system.backlog = waiting),
    onFault: (error) => faults.push(error),
  });
  const rows = (sql, params) => store.read((reader) => reader.sql.all(sql, params));
  const entries = (trackerId) =>
    rows(
      `SELECT id, at, utc_offset AS utcOffset, updated_at AS updatedAt, body FROM entries
       WHERE tracker_id = ? AND deleted_at IS NULL ORDER BY at`,
      [trackerId],
    );
  return {
    store,
    clock: store.clock,
    system,
    runner,
    rows,
    entries,
    times: async (trackerId) => (await entries(trackerId)).map(wall),
    track: async (name, more) => (await act(store, createTracker, { name, kind: 'number', ...more })).id,
    async addRule(fields) {
      await act(store, recordOwnership, 'test', ['automations']);
      return act(store, createRule, ruleOf(fields));
    },
    async runAt(...times) {
      for (const time of times) {
        store.clock.set(time);
        await runner.run();
      }
    },
  };
}

/** Logs 1, unless it is told otherwise. */
export function ruleOf(fields) {
  const amount = fields.action === 'remind' ? null : { value: 1, unitId: null };
  const trigger = fields.sourceTrackerId ? 'onEntry' : 'schedule';
  return checkFields('automation', { trigger, action: 'log', amount, enabled: true, ...fields });
}

/** A device in New York with a Water tracker. */
export async function oneDevice(time?, options?) {
  const device = automated(await openStore({ clock: new FakeClock(time) }), options);
  return { ...device, water: await device.track('Water') };
}
