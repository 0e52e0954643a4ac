import { useState, type ReactNode } from 'react';

import { Backdrop, Banner, Button, EmptyState } from '@/components/ui';
import { useServices } from '@/context/app';
import { useT } from '@/hooks';
import type { Problem } from '@/lib/text/problem';
import type { HandOver } from '@/platform/database/types';

function OpenElsewhere({ handOver, onGranted }: { handOver: HandOver; onGranted(): void }): ReactNode {
  const t = useT();
  const [answer, setAnswer] = useState<'waiting' | 'busy' | 'silent'>();

  const request = async (): Promise<void> => {
    setAnswer('waiting');
    const given = await handOver.request();
    if (given === 'granted') onGranted();
    else setAnswer(given);
  };

  return (
    <EmptyState icon="albums-outline" title={t('install.elsewhere.title')} level={1} text={t('install.elsewhere.text')}>
      <Button kind="main" label={t('install.elsewhere.useHere')} busy={answer === 'waiting'} onPress={request} />
      {answer && answer !== 'waiting' && <Banner tone="danger" text={t(`install.elsewhere.${answer}`)} />}
    </EmptyState>
  );
}

export function StartFailure({ problem, onRetry }: { problem: Problem; onRetry(): void }): ReactNode {
  const t = useT();
  const { database, installation } = useServices();
  const unexplained = problem.key === 'storage.failed' || problem.key === 'common.unexpected';
  return (
    <Backdrop role="main">
      {problem.key === 'storage.openElsewhere' && database.handOver ? (
        <OpenElsewhere handOver={database.handOver} onGranted={onRetry} />
      ) : (
        <EmptyState
          icon="server-outline"
          title={t('storage.cannotOpen')}
          level={1}
          text={t(unexplained ? 'storage.unreadable' : problem.key)}
        >
          <Button kind="main" icon="refresh" label={t('common.tryAgain')} onPress={installation?.restart ?? onRetry} />
        </EmptyState>
      )}
    </Backdrop>
  );
}
