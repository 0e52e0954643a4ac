import type { ReactNode } from 'react';

import { Backdrop } from '@/components/theme/backdrop';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useT } from '@/hooks/use-t';
import type { Problem } from '@/lib/problem';

export function StartFailure({ problem, onRetry }: { problem: Problem; onRetry(): void }): ReactNode {
  const t = useT();
  const unexplained = problem.key === 'storage.failed' || problem.key === 'common.unexpected';
  return (
    <Backdrop role="main">
      <EmptyState
        icon="server-outline"
        title={t('storage.cannotOpen')}
        text={t(unexplained ? 'storage.unreadable' : problem.key)}
      >
        <Button kind="main" icon="refresh" label={t('common.tryAgain')} onPress={onRetry} />
      </EmptyState>
    </Backdrop>
  );
}
