import { useFocusEffect } from 'expo-router';
import type { ReactNode } from 'react';

import { Backdrop } from '@/components/theme/backdrop';
import { openTracker } from '@/context/open-tracker';
import { useLayout } from '@/hooks/use-layout';

import { TrackerDetail } from './tracker-detail';
import { useDetailParams } from './use-detail-params';

/** The detail as a pushed page. Where there is room beside the list, it moves there. */
export function TrackerPage(): ReactNode {
  const { split } = useLayout();
  const { id = '', days } = useDetailParams();
  useFocusEffect(() => {
    if (split) openTracker(id, days);
  });
  return split ? <Backdrop /> : <TrackerDetail id={id} days={days} back="/trackers" />;
}
