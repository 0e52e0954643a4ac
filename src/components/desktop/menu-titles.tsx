import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { openMenu, useOpenMenu } from '@/commands/run';
import { BAR_MENUS, type BarMenu } from '@/commands/types';
import { Row, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { themedStyles, useT } from '@/hooks';

export function MenuTitle({ name, hovered }: { name: BarMenu; hovered?: boolean }): ReactNode {
  const t = useT();
  const styles = useStyles();
  const { dense } = useLayout();
  const open = useOpenMenu(({ menu }) => menu?.kind === name);
  return (
    <View style={[styles.title, dense && styles.dense, hovered && styles.hovered, open && styles.open]}>
      <Text variant={dense ? 'small' : 'body'} tone={open ? 'tint' : 'supporting'} selectable={false}>
        {t(`desktop.menus.${name}`)}
      </Text>
    </View>
  );
}

function TitleButton({ name }: { name: BarMenu }): ReactNode {
  const button = useRef<View>(null);
  return (
    <Touchable
      ref={button}
      role="menuitem"
      label={null}
      aria-haspopup="menu"
      onPress={() => openMenu(name, undefined, button.current)}
    >
      <MenuTitle name={name} />
    </Touchable>
  );
}

/** The menu titles on a tablet. The browser shows them as placeholders until its real menus have loaded. */
export function MenuTitles(): ReactNode {
  const t = useT();
  return (
    <Row role="menubar" aria-label={t('desktop.menuBar')}>
      {BAR_MENUS.map((name) => (
        <TitleButton key={name} name={name} />
      ))}
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  title: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md + 2,
    borderRadius: RADIUS.sm,
  },
  dense: { minHeight: 28, paddingHorizontal: SPACE.sm + 2 },
  hovered: { backgroundColor: theme.inset },
  open: { backgroundColor: theme.tint.wash },
}));
