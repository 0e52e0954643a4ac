import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MENU_DESTINATIONS, SECTIONS, type Destination } from '@/constants/destinations';
import { RADIUS, SPACE, THUMB } from '@/constants/tokens';
import { useT } from '@/hooks/use-t';
import { themedStyles, useTheme } from '@/hooks/use-theme';

function SidebarLink({ href, title, icon }: Destination): ReactNode {
  const t = useT();
  const styles = useStyles();
  const theme = useTheme();
  const active = usePathname().split('/')[1] === href.split('/')[1];
  const color = active ? theme.tint.text : theme.supporting;
  return (
    <Touchable
      role="link"
      label={t(title)}
      aria-current={active && 'page'}
      onPress={() => router.navigate(href)}
      style={[styles.link, active && styles.active]}
    >
      <Icon name={icon} color={color} />
      <Text variant={active ? 'strong' : 'medium'} color={color}>
        {t(title)}
      </Text>
    </Touchable>
  );
}

export function Sidebar(): ReactNode {
  const styles = useStyles();
  return (
    <View role="navigation" style={styles.sidebar}>
      <Column fill gap="xs">
        {SECTIONS.map((section) => (
          <SidebarLink key={section.href} {...section} />
        ))}
      </Column>
      {MENU_DESTINATIONS.map((destination) => (
        <SidebarLink key={destination.href} {...destination} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  sidebar: {
    width: 236,
    paddingVertical: SPACE.lg,
    paddingHorizontal: SPACE.sm,
    borderRightWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.card,
  },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: THUMB,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
  },
  active: { backgroundColor: theme.tint.wash },
}));
