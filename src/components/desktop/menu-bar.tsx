import type { ReactNode } from 'react';

import { useRegistryLoaded } from '@/commands/run';
import { deferred } from '@/components/startup/deferred';
import { Mark } from '@/components/ui/mark';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';
import { useLayout } from '@/hooks/use-layout';
import { themedStyles } from '@/hooks/use-theme';

import { MenuTitles } from './menu-titles';

const LiveMenus = deferred('LiveMenus');

export function MenuBar(): ReactNode {
  const styles = useStyles();
  const { dense } = useLayout();
  const live = useRegistryLoaded();
  return (
    <Row role="banner" style={styles.bar}>
      <Mark size={22} />
      <Text variant={dense ? 'label' : 'strong'} selectable={false} style={styles.name}>
        Notchbook
      </Text>
      {live ? <LiveMenus /> : <MenuTitles />}
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  // Its menus hang over the panes.
  bar: {
    zIndex: 1,
    minHeight: 40,
    paddingVertical: 2,
    paddingHorizontal: SPACE.lg,
    borderBottomWidth: 1,
    borderColor: theme.line,
  },
  name: { marginLeft: SPACE.sm, marginRight: SPACE.sm + 2 },
}));
