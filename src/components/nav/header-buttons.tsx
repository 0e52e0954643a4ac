import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/stack';
import { useT } from '@/hooks/use-t';

export function HeaderButtons(): ReactNode {
  const t = useT();
  return (
    <Row>
      <IconButton
        icon="search"
        label={t('common.search')}
        command="app.palette"
        onPress={() => router.push('/search')}
      />
      <IconButton icon="menu" label={t('common.menu')} onPress={() => router.push('/menu')} />
    </Row>
  );
}
