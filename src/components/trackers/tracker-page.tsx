import { useFocusEffect } from 'expo-router';
import type { ReactNode } from 'react';

import { Backdrop } from '@/components/ui';
import { useApp } from '@/context/app';
import { useLayout } from '@/context/layout';
import { wasDeletedHere } from '@/lib/trackers/selection';
import { goBack } from '@/operations/navigation';
import { openTracker } from '@/operations/open-tracker';

import { TrackerDetail } from './tracker-detail';
import { useDetailParams } from './use-detail-params';
import { watchTrackers } from './watch-trackers';

/** The detail as a pushed page. It moves beside the list where there is room, and closes when the user deletes it. */
export function TrackerPage(): ReactNode {
  const { store } = useApp();
  const { split } = useLayout();
  const { id = '', days } = useDetailParams();
  useFocusEffect(() => {
    if (split) openTracker(id, days);
    return watchTrackers(store, (change) => wasDeletedHere(id, change) && goBack('/trackers'));
  });
  return split ? <Backdrop /> : <TrackerDetail id={id} days={days} back="/trackers" />;
}
