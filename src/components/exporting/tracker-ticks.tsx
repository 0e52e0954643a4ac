import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Column, Icon, IconTile, Row, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { useT, useTheme } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { hasFormula, isLocalOnly, isLoggable } from '@/lib/kinds';

/** What the user ticked or unticked, by tracker id. */
export type Ticks = Record<string, boolean | undefined>;

interface TrackerTicksProps {
  trackers: readonly Tracker[];
  chosen: readonly Tracker[];
  /** Entries in the chosen dates. */
  counts: ReadonlyMap<string, number> | undefined;
  onTick(ticks: Ticks): void;
}

export function TrackerTicks({ trackers, chosen, counts, onTick }: TrackerTicksProps): ReactNode {
  const t = useT();
  const theme = useTheme();
  const { wide } = useLayout();
  // Selecting all skips connected trackers, so their data is exported only if the user ticks each one.
  const own = trackers.filter((tracker) => !isLocalOnly(tracker));
  const hasAll = own.every((tracker) => chosen.includes(tracker));

  function factsOf({ id, kind, hidden }: Tracker): string {
    const count = counts?.get(id);
    return [
      !isLoggable({ kind }) && t(`common.kinds.${kind}`),
      !hasFormula({ kind }) && (count === undefined ? '…' : t('common.entries', { count })),
      hidden && t('exporting.trackers.hidden'),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <Column>
      <Row wrap style={styles.heading}>
        <Text variant="label" tone="supporting" aria-hidden>
          {t('common.pages.trackers')}
        </Text>
        <Button
          kind="plain"
          size="small"
          label={t(hasAll ? 'exporting.trackers.none' : 'exporting.trackers.all')}
          onPress={() => onTick(Object.fromEntries((hasAll ? trackers : own).map(({ id }) => [id, !hasAll])))}
          style={styles.all}
        />
      </Row>
      <View role="group" aria-label={t('common.pages.trackers')} style={styles.list}>
        {trackers.map((tracker) => {
          const ticked = chosen.includes(tracker);
          return (
            <Touchable
              key={tracker.id}
              role="checkbox"
              aria-checked={ticked}
              label={null}
              haptic="tick"
              pressedScale={0.985}
              onPress={() => onTick({ [tracker.id]: !ticked })}
              style={[styles.row, wide && styles.half]}
            >
              <Icon
                name={ticked ? 'checkmark-circle' : 'ellipse-outline'}
                size={22}
                color={ticked ? theme.tint.graphic : theme.fieldLine}
              />
              <IconTile icon={tracker.icon} color={tracker.color} size={SPACE.xxl} />
              <Column fill>
                <Text variant="strong" numberOfLines={1}>
                  {tracker.name}
                </Text>
                <Text variant="fine">{factsOf(tracker)}</Text>
              </Column>
            </Touchable>
          );
        })}
      </View>
      {own.length < trackers.length && (
        <Text variant="fine" style={styles.note}>
          {t('exporting.trackers.connected')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
  all: { marginRight: -SPACE.sm, paddingHorizontal: SPACE.sm },
  list: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACE.sm },
  row: {
    width: '100%',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md - 2,
    paddingVertical: SPACE.xs + 1,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  half: { width: '50%' },
  note: { marginTop: SPACE.sm },
});
