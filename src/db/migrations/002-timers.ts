import { recordTable } from './001-records';

export const timers = `
  ${recordTable('timers', ['tracker_id TEXT'])}
  CREATE INDEX timers_running ON timers (id) WHERE deleted_at IS NULL;
`;
