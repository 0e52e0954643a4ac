import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { keepEarlyKeys } from '@/components/desktop/keys/early-keys';
import { MenuBar } from '@/components/desktop/menu-bar';
import { PANE } from '@/components/menus/marks';
import { AfterFirstScreen } from '@/components/startup/after-first-screen';
import { Column } from '@/components/ui';
import { DoubleTapGuard } from '@/components/ui/double-tap-guard';
import { Box } from '@/components/ui/primitives';
import { useLayout } from '@/context/layout';
import { useTheme } from '@/hooks';

import { PageKeeper } from './current-page';
import { ScreenStack } from './navigators';
import { Notices } from './notices';
import { Sidebar } from './sidebar';

keepEarlyKeys();

export function Shell(): ReactNode {
  const { wide } = useLayout();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const isOverlay = (name: string): boolean => name.startsWith('(sheets)') || (wide && name.startsWith('(forms)'));
  return (
    <>
      <Box
        style={[
          styles.shell,
          wide && { paddingTop: insets.top, paddingLeft: insets.left, backgroundColor: theme.card },
        ]}
      >
        {wide && <MenuBar />}
        <Box style={styles.panes}>
          {wide && <Sidebar />}
          <Column fill role="main" dataSet={PANE}>
            <ScreenStack isOverlay={isOverlay} />
            <Notices />
          </Column>
        </Box>
      </Box>
      <DoubleTapGuard />
      <PageKeeper />
      <AfterFirstScreen />
    </>
  );
}

const styles = StyleSheet.create({ shell: { flex: 1 }, panes: { flex: 1, flexDirection: 'row' } });
