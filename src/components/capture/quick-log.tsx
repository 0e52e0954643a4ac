import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { loadLatest } from '@/db/repos/latest';
import { useLive } from '@/hooks/use-live';
import { useWording } from '@/hooks/use-wording';
import { isLoggable } from '@/lib/catalog/values';

import { QuickLogForm } from './quick-log-form';
import { Unavailable } from './unavailable';

export function QuickLog(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t, catalog } = useWording();
  const tracker = catalog.trackerById.get(id);
  const trackers = tracker ? [tracker] : [];
  const { last, error } = useLive(loadLatest, [trackers], { trackers });

  if (!tracker) return <Unavailable />;
  if (!isLoggable(tracker)) {
    return <Unavailable title={tracker.name} text={t('entries.problem.readOnly', { tracker: tracker.name })} />;
  }
  // The form may start from the latest value, which must not arrive under the cursor.
  if (!last && !error) return null;
  return <QuickLogForm key={id} tracker={tracker} latest={last?.data.get(tracker.id)} />;
}
