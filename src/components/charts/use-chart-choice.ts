import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { PERIOD, setPreference, SHOW_HIDDEN, usePreference, type Preference } from '@/context/preferences';
import { useCalendar, useCatalog, useOverviews } from '@/hooks';
import { useStable } from '@/hooks/use-stable';
import type { Tracker } from '@/lib/catalog/types';
import { chooseChart, openingParams, paramsOf, type ChartChoice, type ChartParams } from '@/lib/charts/choice';
import { dayOf, type Day } from '@/lib/time/days';

const LAST_CHART: Preference<ChartParams> = { name: 'lastChart', initial: {} };

/** The Charts tab's selection, kept in the URL. A URL without one falls back to the last chart shown. */
export function useChartChoice(): [ChartChoice, (change: ChartParams) => void] {
  const catalog = useCatalog();
  const showHidden = usePreference(SHOW_HIDDEN);
  const usualPeriod = usePreference(PERIOD);
  const remembered = usePreference(LAST_CHART);
  const { type, view, tracker, versus, period, shift } = useLocalSearchParams<ChartParams>();
  const linked = useStable({ type, view, tracker, versus, period });
  const isLinked = Object.values(linked).some(Boolean);

  useEffect(() => {
    if (isLinked) setPreference(LAST_CHART, linked);
  }, [isLinked, linked]);

  const calendar = useCalendar();
  const overviews = useOverviews().data;
  const lastDayOf = ({ id }: Tracker): Day | undefined => {
    const latest = overviews?.get(id)?.latest;
    return latest ? dayOf(latest, calendar.dayStart) : undefined;
  };

  const hasEntries = (one: Tracker): boolean => lastDayOf(one) !== undefined;
  const choose = (params: ChartParams): ChartChoice =>
    chooseChart(catalog, params, { showHidden, usualPeriod, hasEntries });
  const asked = isLinked ? linked : remembered;
  const opening = asked.tracker ? {} : openingParams(choose(asked), lastDayOf, calendar, !linked.period);
  const choice = choose({ ...asked, ...opening, ...(shift && { shift }) });
  return [choice, (change) => router.setParams(paramsOf(choose({ ...paramsOf(choice), ...change })))];
}
