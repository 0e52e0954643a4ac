import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { SidebarRow } from '@/components/nav/sidebar-row';
import { SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { useCatalog, useT } from '@/hooks';
import { useRunningTimers } from '@/hooks/use-timers';
import type { Tracker } from '@/lib/catalog/types';
import { isTimed, type RunningTimer } from '@/lib/timers';
import { openTimer } from '@/operations/timers';

import { TimerButton } from './timer-button';
import { TimerCard } from './timer-card';

/** The most of the window's height that the timers take. More of them scroll. */
const MOST_ROOM = 0.22;

/** The running timers, above the tab bar or at the foot of the sidebar. */
export function TimerCards({ timers, folded }: { timers: RunningTimer[]; folded?: boolean }): ReactNode {
  const t = useT();
  const { height } = useWindowDimensions();
  const { wide } = useLayout();
  return (
    <ScrollView
      style={{ flexGrow: 0, maxHeight: height * MOST_ROOM }}
      contentContainerStyle={[styles.list, !wide && styles.docked]}
    >
      {timers.map(({ timer, tracker }) =>
        folded ? (
          <SidebarRow
            key={timer.id}
            active
            icon="stopwatch"
            title={t('timers.of', { name: tracker.name })}
            onPress={() => openTimer(timer.id)}
          />
        ) : (
          <TimerCard key={timer.id} timer={timer} tracker={tracker} inSidebar={wide} />
        ),
      )}
    </ScrollView>
  );
}

/** For a tracker's page on a phone, which has no tab bar: its own timer, or the button that starts it. */
export function TrackerTimer({ tracker }: { tracker: Tracker }): ReactNode {
  const catalog = useCatalog();
  const own = useRunningTimers().filter((running) => running.tracker.id === tracker.id);
  if (own.length === 0) return isTimed(catalog, tracker) && <TimerButton tracker={tracker} size="large" />;
  return own.map((running) => <TimerCard key={running.timer.id} {...running} />);
}

const styles = StyleSheet.create({ list: { gap: SPACE.sm }, docked: { padding: SPACE.sm } });
