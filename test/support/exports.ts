import { ALL_DAYS, dayOf, momentNow } from '@/lib/time/days';
import { writeCsv } from '@/transfer/export/csv';
import { writeJson } from '@/transfer/export/json';
import { unwatched } from '@/transfer/progress';
import { makeReport } from '@/transfer/report';

import { collect } from '../fakes/files';
import { theme } from './charts';
import { formatContextFor } from './translator';

/** By default, what the export sheet starts with: all time, and every tracker but the connected ones. */
function jobFor(store, { tag = 'en-US', ...scope } = {}) {
  const { catalog } = store;
  return {
    store,
    theme,
    progress: unwatched,
    formatContext: formatContextFor(store, tag),
    calendar: { today: dayOf(momentNow(store.clock), 0), dayStart: 0, weekStart: 1 },
    trackers: catalog.trackers.filter(({ kind }) => kind !== 'connected'),
    range: ALL_DAYS,
    ...scope,
  };
}

export const csvOf = async (store, scope) => String(await collect((write) => writeCsv(jobFor(store, scope), write)));
export const jsonOf = async (store, scope) => String(await collect((write) => writeJson(jobFor(store, scope), write)));
export const reportOf = (store, scope, font = 'data:,') => makeReport(jobFor(store, scope), 'Report', font);

export const textOf = ({ html }) =>
  html
    .replace(/<(style|svg)[^]*?<\/\1>|<[^>]+>/g, ' ')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))
    .replace(/\s+/g, ' ');
