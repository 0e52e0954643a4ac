import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text, Touchable } from '@/components/ui';
import { transition } from '@/components/ui/motion';
import { Moving } from '@/components/ui/motion/moving';
import { SECTIONS } from '@/constants/destinations';
import { textSize } from '@/constants/text-size';
import { DURATION, RADIUS } from '@/constants/tokens';
import { themedStyles, useT, useTheme } from '@/hooks';

export const TAB_HEIGHT = 64;
const SLIDE = transition('left', DURATION.slide);
const NAME_GROWTH = 1.2;
const TAB_PERCENT = 100 / SECTIONS.length;

export function TabBar({ routeName }: { routeName: string }): ReactNode {
  const t = useT();
  const styles = useStyles();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const active = SECTIONS.findIndex((section) => section.routeName === routeName);
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Moving motion={SLIDE} style={[styles.markerPlace, { left: `${active * TAB_PERCENT}%` }]}>
        <View style={styles.marker} />
      </Moving>
      {SECTIONS.map(({ href, title, icon }, index) => {
        const color = index === active ? theme.tint.text : theme.faint;
        return (
          <Touchable
            key={href}
            role="link"
            label={t(title)}
            aria-current={index === active && 'page'}
            haptic="tick"
            onPress={() => router.navigate(href)}
            style={styles.tab}
          >
            <Icon name={icon} size={24} color={color} />
            <Text
              variant="fine"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={NAME_GROWTH}
              style={styles.name}
            >
              {t(title)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: theme.line, backgroundColor: theme.bar },
  tab: {
    flex: 1,
    minHeight: TAB_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.control,
  },
  name: { ...textSize(11, 16, NAME_GROWTH), fontWeight: '600' },
  markerPlace: { position: 'absolute', top: -1, width: `${TAB_PERCENT}%`, alignItems: 'center' },
  marker: { width: 30, height: 3, borderRadius: RADIUS.round, backgroundColor: theme.tint.graphic },
}));
