import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { useT } from '@/hooks/use-t';

export default function Route(): ReactNode {
  const t = useT();
  return (
    <Screen isTab title={t('common.places.checkins')}>
      {null}
    </Screen>
  );
}
