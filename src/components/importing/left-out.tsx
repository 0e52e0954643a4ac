import type { ReactNode } from 'react';

import { Banner } from '@/components/ui';
import { useT } from '@/hooks';
import { describeLeftOut } from '@/transfer/import/describe';
import type { Plan } from '@/transfer/import/outcome';

export function LeftOut({ plan }: { plan: Plan }): ReactNode {
  const t = useT();
  const sentences = describeLeftOut(plan, t);
  return (
    sentences.length > 0 && <Banner tone="warning" title={t('importing.leftOut.title')} text={sentences.join('\n')} />
  );
}
