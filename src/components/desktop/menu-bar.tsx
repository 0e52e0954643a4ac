import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useRegistryLoaded } from '@/commands/run';
import { deferred } from '@/components/startup/deferred';
import { IconButton, Mark, Row, Text } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { SIDEBAR_FOLDED, toggleSidebar, usePreference } from '@/context/preferences';
import { themedStyles, useT } from '@/hooks';

import { MenuTitles } from './menu-titles';

const LiveMenus = deferred('LiveMenus');

export function MenuBar(): ReactNode {
  const styles = useStyles();
  const { dense } = useLayout();
  const t = useT();
  const folded = usePreference(SIDEBAR_FOLDED);
  const live = useRegistryLoaded();
  return (
    <Row role="banner" style={styles.bar}>
      <Mark size={22} />
      <Text variant={dense ? 'label' : 'strong'} selectable={false} style={styles.name}>
        Notchbook
      </Text>
      {live ? <LiveMenus /> : <MenuTitles />}
      <View style={styles.fold}>
        <IconButton
          icon="browsers-outline"
          label={t(folded ? 'desktop.unfoldSidebar' : 'desktop.foldSidebar')}
          command="view.sidebar"
          onPress={toggleSidebar}
        />
      </View>
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  // The z-index keeps open menus above the panes.
  bar: {
    zIndex: 1,
    minHeight: 40,
    paddingHorizontal: SPACE.lg,
    borderBottomWidth: 1,
    borderColor: theme.line,
  },
  // Rotated, the window icon looks like a sidebar.
  fold: { marginLeft: 'auto', marginRight: -SPACE.sm, opacity: 0.7, transform: [{ rotate: '-90deg' }] },
  name: { marginLeft: SPACE.sm, marginRight: SPACE.sm + 2 },
}));
