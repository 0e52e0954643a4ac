import { logEntry } from '@/actions/entries';
import { recordOwnership } from '@/actions/purchases';
import { createTracker } from '@/actions/trackers';
import { loadHeadlines } from '@/db/repos/formulas';
import { readFormula } from '@/lib/formulas/read';
import { momentAt } from '@/lib/time/days';

import { FakeClock } from '../fakes/clock';
import { act, openStore } from './store';
import { formatContextFor } from './translator';

/** A store in which trackers are made, logged and read by name. Its clock stands at noon on 28 October 2026. */
export async function openNotebook({ owned = true, driver = undefined } = {}) {
  const clock = new FakeClock();
  const store = await openStore({ clock, driver });
  if (owned) await act(store, recordOwnership, 'test', ['pro']);
  const format = (tag?) => formatContextFor(store, tag);
  const named = (name) => [...store.catalog.trackerById.values()].find((tracker) => tracker.name === name);
  const stored = (text) => readFormula(text, format(), { id: '', name: '', formula: null }).formula;
  const add = (name, more = {}) => act(store, createTracker, { name, kind: 'number', ...more });
  const headline = async (name) => (await store.read((reader) => loadHeadlines(reader, [named(name)])))[0];
  return {
    clock,
    store,
    format,
    named,
    stored,
    add,
    headline,
    calculate: (name, text, more = {}) => add(name, { kind: 'calculated', formula: stored(text), ...more }),
    /** `time` is a date and hour in October, such as "27T08:00". */
    log: (name, value, time = '28T08:00') =>
      act(store, logEntry, {
        trackerId: named(name).id,
        value,
        moment: momentAt(Date.parse(`2026-10-${time}:00-04:00`), clock),
      }),
    /** The latest result, or in words why there is none. */
    async result(name) {
      const { result } = await headline(name);
      return typeof result === 'number' ? result : format().t(result.key, result.params);
    },
  };
}
