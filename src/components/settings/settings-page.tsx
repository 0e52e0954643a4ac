import { router } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { STICKY } from '@/components/entries/browser-grid';
import { chooseWithArrows, Column, Icon, Row, Screen, Text, Touchable } from '@/components/ui';
import { SETTINGS_TABS, type SettingsTab } from '@/constants/destinations';
import { RADIUS, SPACE, TOUCH_TARGET, WIDTHS } from '@/constants/tokens';
import { useServices } from '@/context/app';
import { useLayout } from '@/context/layout';
import { themedStyles, useT, useTheme } from '@/hooks';

const TABS_WIDTH = 190;

/** The frame around a settings tab. Tabs run down the side of a wide window and across the top of a phone. */
export function SettingsPage({ tab, children }: { tab: SettingsTab; children: ReactNode }): ReactNode {
  const t = useT();
  const styles = useStyles();
  const theme = useTheme();
  const { device } = useServices();
  const { wide, dense, textScale, gutter } = useLayout();
  const strip = useRef<ScrollView>(null);

  const tabs = (
    <View
      role="tablist"
      aria-label={t('common.pages.settings')}
      onKeyDown={chooseWithArrows}
      style={wide ? [styles.down, STICKY && [STICKY, styles.stuck], { width: TABS_WIDTH * textScale }] : styles.across}
    >
      {SETTINGS_TABS.map(({ name, icon }) => {
        const color = name === tab ? theme.tint.text : theme.supporting;
        return (
          <Touchable
            key={name}
            role="tab"
            label={t(`settings.tabs.${name}`)}
            aria-selected={name === tab}
            tabIndex={name === tab ? 0 : -1}
            haptic="tick"
            onPress={() => router.setParams({ tab: name })}
            onLayout={({ nativeEvent }) =>
              name === tab && strip.current?.scrollTo({ x: nativeEvent.layout.x - 2 * TOUCH_TARGET, animated: false })
            }
            style={[styles.tab, dense && styles.dense, !wide && styles.filled, name === tab && styles.chosen]}
          >
            <Icon name={icon} size={18} color={color} />
            <Text variant="medium" color={color}>
              {t(`settings.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );

  const panel = (
    <Column gap="xl" fill={wide} role="tabpanel" aria-label={t(`settings.tabs.${tab}`)}>
      {children}
      <Text variant="fine" center>
        {t('settings.version', { version: device.appVersion })}
      </Text>
    </Column>
  );

  return (
    <Screen
      title={t('common.pages.settings')}
      back={wide ? undefined : '/'}
      maxWidth={WIDTHS.column + (wide ? TABS_WIDTH + SPACE.xl : 0)}
    >
      {wide ? (
        <Row top gap="xl">
          {tabs}
          {panel}
        </Row>
      ) : (
        <>
          <ScrollView
            ref={strip}
            horizontal
            showsHorizontalScrollIndicator={false}
            style={[styles.strip, { marginHorizontal: -gutter }]}
            contentContainerStyle={{ paddingHorizontal: gutter, paddingVertical: SPACE.xs }}
          >
            {tabs}
          </ScrollView>
          {panel}
        </>
      )}
    </Screen>
  );
}

const useStyles = themedStyles((theme) => ({
  down: { gap: 2 },
  stuck: { top: SPACE.lg },
  across: { flexDirection: 'row', gap: SPACE.xs },
  strip: { flexGrow: 0, marginVertical: -SPACE.xs },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
  },
  dense: { minHeight: 38 },
  // The edge of the next tab shows that the strip goes on.
  filled: { backgroundColor: theme.card },
  chosen: { backgroundColor: theme.tint.wash },
}));
