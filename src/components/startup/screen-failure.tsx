import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { Backdrop } from '@/components/ui/backdrop';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useT } from '@/hooks/use-t';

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
