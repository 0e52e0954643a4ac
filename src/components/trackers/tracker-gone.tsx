import type { ReactNode } from 'react';

import { Button, EmptyState, Screen, type ScreenProps } from '@/components/ui';
import { useApp } from '@/context/app';
import { useT } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { goToPage } from '@/operations/navigation';
import { perform } from '@/operations/perform';
import { restoreTrackerOperation } from '@/operations/trackers';

interface TrackerGoneProps extends Pick<ScreenProps, 'back' | 'maxWidth'> {
  tracker: Tracker | undefined;
}

/** The detail screen for a deleted tracker or, without `tracker`, for one that this device doesn't have. */
export function TrackerGone({ tracker, back, maxWidth }: TrackerGoneProps): ReactNode {
  const t = useT();
  const app = useApp();
  const state = tracker ? 'deleted' : 'missing';
  return (
    <Screen title={tracker?.name ?? t('common.notFound.title')} back={back} maxWidth={maxWidth}>
      <EmptyState
        icon={tracker ? 'trash-outline' : 'help-outline'}
        title={t(`trackers.detail.${state}`)}
        text={t(`trackers.detail.${state}Text`)}
      >
        {tracker && (
          <Button
            kind="main"
            icon="arrow-undo"
            label={t('trackers.deleted.restore')}
            onPress={() => void perform(app, restoreTrackerOperation(tracker))}
          />
        )}
        {back && <Button label={t('trackers.detail.toList')} onPress={() => goToPage('/trackers')} />}
      </EmptyState>
    </Screen>
  );
}
