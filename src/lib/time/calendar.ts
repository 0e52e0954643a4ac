import type { Catalog } from '@/lib/catalog';
import { weekStartOf } from '@/lib/catalog/settings';
import type { Region } from '@/lib/text/locale';
import type { Clock } from '@/platform/clock/types';

import { dayOf, momentNow } from './days';
import type { Calendar } from './periods';

export const calendarNow = ({ dayStart, records }: Catalog, clock: Clock, region: Region): Calendar => ({
  today: dayOf(momentNow(clock), dayStart),
  dayStart,
  weekStart: weekStartOf(records, region),
});
