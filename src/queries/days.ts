import { loadAgendas } from '@/db/repos/agenda';
import { loadDayLog } from '@/db/repos/day-log';

import { defineQuery } from './define';

export const agendasQuery = defineQuery('agendas', loadAgendas, { trackers: 'all' });

export const dayLogQuery = defineQuery('dayLog', loadDayLog, {
  trackers: 'all',
  types: ['checkin', 'session', 'attachment'],
});
