import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { useT } from '@/hooks/use-t';

export function HeaderButtons(): ReactNode {
  const t = useT();
  return <IconButton icon="menu" label={t('common.menu')} onPress={() => router.push('/menu')} />;
}
