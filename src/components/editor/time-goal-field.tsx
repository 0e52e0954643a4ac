import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, IconButton, Row } from '@/components/ui';
import { WallTimeField } from '@/components/ui/wall-time-field';
import { useT } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { MINUTE } from '@/lib/time/days';
import { timeOfDay } from '@/lib/time/time-of-day';
import { isOvernight } from '@/lib/trackers/overnight';

import type { FieldsProps } from './fields';

const USUAL = { night: 23 * 60, day: 8 * 60 };

/** The goal of a time of day: the latest that it should be. */
export function TimeGoalField({ tracker, set }: FieldsProps & { tracker: Tracker }): ReactNode {
  const t = useT();
  const label = t('goals.byTime.name');
  const choose = (minutes: number): void => set({ goalDirection: 'byTime', goalPer: 'day', goal: String(minutes) });
  if (!tracker.goal) {
    const usual = USUAL[isOvernight(tracker) ? 'night' : 'day'];
    return <Button icon="time-outline" label={t('goals.byTime.add')} onPress={() => choose(usual)} />;
  }
  return (
    <Row gap="xs" style={styles.row}>
      <WallTimeField
        fill
        part="time"
        label={label}
        value={tracker.goal.value * MINUTE}
        onChange={(at) => choose(timeOfDay({ at, utcOffset: 0 }))}
      />
      <IconButton icon="close" label={t('goals.byTime.remove')} onPress={() => set({ goal: '' })} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-end' } });
