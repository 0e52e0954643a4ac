import type { Catalog } from '@/lib/catalog';
import { weekStartOf } from '@/lib/catalog/settings';
import type { Region } from '@/lib/text/locale';
import type { Clock } from '@/platform/clock/types';

import { dayOf, momentNow, type Day } from './days';
import type { Calendar } from './periods';

export const todayOf = ({ catalog, clock }: { catalog: Catalog; clock: Clock }): Day =>
  dayOf(momentNow(clock), catalog.dayStart);

export const calendarNow = (catalog: Catalog, clock: Clock, region: Region): Calendar => ({
  today: todayOf({ catalog, clock }),
  dayStart: catalog.dayStart,
  weekStart: weekStartOf(catalog.records, region),
});
