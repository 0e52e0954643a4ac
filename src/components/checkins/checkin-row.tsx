import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { openMenu } from '@/commands/run';
import { ContextMenu } from '@/components/menus/context-menu';
import { Column, Divider, IconButton, IconTile, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { useFormatContext, useTheme } from '@/hooks';
import { trackersOf, type Checkin } from '@/lib/checkins/checkins';
import { openCheckin, startCheckin } from '@/operations/open-checkin';

import { TrackerTiles } from './tracker-tiles';
import type { LastDone } from './use-last-done';

interface CheckinRowProps {
  checkin: Checkin;
  lastDone: LastDone;
  selected: boolean;
  /** Draws a line above it. */
  ruled: boolean;
}

const TEXT_INSET = 64;

export function CheckinRow({ checkin, lastDone, selected, ruled }: CheckinRowProps): ReactNode {
  const theme = useTheme();
  const { t, catalog } = useFormatContext();
  const { split } = useLayout();
  const { id, name, icon } = checkin;
  const target = { checkinId: id };
  const open = (): void => (split ? router.setParams({ id }) : openCheckin(id));
  const backgroundColor = selected ? theme.tint.wash : split ? theme.page : theme.card;
  return (
    <ContextMenu
      kind="onCheckin"
      target={target}
      longPress={false}
      onArrive={split ? open : undefined}
      style={[styles.row, { backgroundColor }]}
    >
      {ruled && <Divider inset={TEXT_INSET} />}
      <Touchable
        role="link"
        label={`${name}, ${lastDone.text}`}
        aria-current={selected}
        accessibilityActions={[{ name: 'more', label: t('common.more') }]}
        onAccessibilityAction={() => openMenu('onCheckin', target)}
        pressedScale={0.985}
        onPress={open}
        style={styles.link}
      >
        <IconTile icon={icon} />
        <Column fill gap="sm">
          <Column>
            <Text variant="strong" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="fine" tone={lastDone.today ? 'good' : 'faint'}>
              {lastDone.text}
            </Text>
          </Column>
          <TrackerTiles trackers={trackersOf(catalog, checkin)} most={4} size={24} />
        </Column>
      </Touchable>
      <IconButton
        kind="disc"
        icon="play"
        label={t('checkins.startNamed', { name })}
        onPress={() => startCheckin(id)}
        style={styles.start}
      />
    </ContextMenu>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', borderRadius: RADIUS.control },
  link: {
    flexDirection: 'row',
    gap: SPACE.md,
    padding: SPACE.md,
    paddingRight: TOUCH_TARGET + SPACE.lg,
    borderRadius: RADIUS.control,
    outlineOffset: -2,
  },
  start: { position: 'absolute', right: SPACE.md },
});
