import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { Backdrop, Button, EmptyState } from '@/components/ui';
import { useT } from '@/hooks';

/** Stands in for the whole app when a part with no `Boundary` of its own fails. A retry starts on the Dashboard. */
export function ScreenFailure({ retry }: ErrorBoundaryProps): ReactNode {
  const t = useT();
  return (
    <Backdrop role="main">
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.screenFailed.title')}
        level={1}
        text={t('common.screenFailed.text')}
      >
        <Button kind="main" label={t('common.notFound.home')} onPress={retry} />
      </EmptyState>
    </Backdrop>
  );
}
