import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { PERIOD, setPreference, SHOW_HIDDEN, usePreference, type Preference } from '@/context/preferences';
import { useCatalog } from '@/hooks';
import { useStable } from '@/hooks/use-stable';
import { chooseChart, paramsOf, type ChartChoice, type ChartParams } from '@/lib/charts/choice';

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

  const choose = (params: ChartParams): ChartChoice => chooseChart(catalog, params, { showHidden, usualPeriod });
  const choice = choose({ ...(isLinked ? linked : remembered), shift });
  return [choice, (change) => router.setParams(paramsOf(choose({ ...paramsOf(choice), ...change })))];
}
