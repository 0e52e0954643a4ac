import { recordTable } from './001-records';

export const markers = recordTable('markers', ['tracker_id TEXT']);
