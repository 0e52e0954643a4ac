import { recordTable } from './001-records';

export const pauses = recordTable('pauses', ['tracker_id TEXT']);
