import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, EmptyState, Screen } from '@/components/ui';
import { useT } from '@/hooks';

/** For an unknown address, or one whose record is gone. */
export function NotFound(): ReactNode {
  const t = useT();
  return (
    <Screen title={t('common.notFound.title')} back="/">
      <EmptyState icon="compass-outline" title={t('common.notFound.heading')} text={t('common.notFound.text')}>
        <Button kind="main" label={t('common.notFound.home')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
