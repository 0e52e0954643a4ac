import { router } from 'expo-router';

import type { ChartParams } from '@/lib/charts/choice';
import type { ShiftedPeriod } from '@/lib/time/periods';

import { goToPage } from './navigation';

export const openChart = (params: ChartParams): void => goToPage({ pathname: '/charts', params });

export const openLinks = (id: string): void => router.navigate({ pathname: '/links', params: { tracker: id } });

export const openRecap = (of?: ShiftedPeriod): void =>
  router.navigate({ pathname: '/review', params: of && { period: of.period, shift: of.shift } });

/** Opens the marker with that id, or a new one. `tracker` is the one whose figures are shown with it. */
export const openMarker = (params: { marker?: string; tracker?: string } = {}): void =>
  router.push({ pathname: '/marker', params });
