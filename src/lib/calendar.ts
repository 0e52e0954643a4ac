import type { Clock } from '@/platform/clock/types';

import type { Catalog } from './catalog';
import type { Region } from './locale';
import { weekStartOf } from './settings';
import { dayOf, momentNow } from './time/days';
import type { Calendar } from './time/periods';

export const calendarNow = ({ dayStart, records }: Catalog, clock: Clock, region: Region): Calendar => ({
  today: dayOf(momentNow(clock), dayStart),
  dayStart,
  weekStart: weekStartOf(records, region),
});
