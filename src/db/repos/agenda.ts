import { range } from 'd3-array';

import type { Reader } from '@/db/reader';
import { agendaItem, agendaTrackers, type AgendaItem } from '@/lib/goals/agenda';
import { judgeDay } from '@/lib/goals/judge';
import type { DayRange } from '@/lib/time/days';
import type { Calendar } from '@/lib/time/periods';

import { loadHistories } from './day-history';

/** For each day of a range, every tracker on show with its judgement, in the order of the list. */
export async function loadAgendas(
  reader: Reader,
  days: DayRange,
  calendar: Calendar,
  showHidden: boolean,
): Promise<AgendaItem[][]> {
  const trackers = agendaTrackers(reader.catalog, showHidden);
  const histories = await loadHistories(reader, trackers, days, calendar.weekStart);
  return range(days.from, days.to + 1).map((day) =>
    trackers.map((tracker, index) => agendaItem(tracker, judgeDay(histories[index], day, calendar), calendar.today)),
  );
}
