import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton, Row, Screen, type ScreenProps } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { useT } from '@/hooks';
import { openDay } from '@/operations/open-day';

function HeaderButtons(): ReactNode {
  const t = useT();
  return (
    <Row style={styles.closeUp}>
      <IconButton icon="today" label={t('common.today')} command="go./today" onPress={() => openDay()} />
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

/** One of the four tabs, whose header has the Today, search and menu buttons on a phone. */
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

// Cancels the header's gap, so that a preceding button is evenly spaced with these.
const styles = StyleSheet.create({ closeUp: { marginLeft: -SPACE.sm } });
