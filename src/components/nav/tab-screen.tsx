import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconButton, Screen, type ScreenProps } from '@/components/ui';
import { useLayout } from '@/context/layout';
import { useT } from '@/hooks';

function HeaderButtons(): ReactNode {
  const t = useT();
  return (
    <>
      <IconButton
        icon="search"
        label={t('common.search')}
        command="app.palette"
        onPress={() => router.push('/search')}
      />
      <IconButton icon="menu" label={t('common.menu')} onPress={() => router.push('/menu')} />
    </>
  );
}

/** One of the four tabs, whose header has the search and menu buttons on a phone. */
export function TabScreen({ actions, ...props }: ScreenProps): ReactNode {
  const { wide } = useLayout();
  return (
    <Screen
      {...props}
      manyActions={!wide}
      actions={
        <>
          {actions}
          {!wide && <HeaderButtons />}
        </>
      }
    />
  );
}
