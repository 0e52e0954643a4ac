import { useSegments } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDockHeight } from '@/components/timers/timer-dock';
import { NoticeBar } from '@/components/ui';
import { FLOATING_BUTTON, SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { useNotice, useNoticeReach } from '@/context/notices';

import { TAB_HEIGHT } from './tab-bar';

const PAST_BUTTON = SPACE.lg + FLOATING_BUTTON + SPACE.sm;
const PAST_TABLE_FOOT = 60;
const LISTS = ['(tabs)', 'today'];

/** On a phone's lists a notice stays clear of the right edge, where the rows' buttons are. */
export function Notices(): ReactNode {
  const { wide, narrow, cramped } = useLayout();
  const insets = useSafeAreaInsets();
  const [route]: string[] = useSegments();
  const dockHeight = useDockHeight();
  const hasTabs = route === '(tabs)' && !wide;
  // A failure says more than fits beside them on a narrow phone.
  const needsWidth = useNotice(({ notice }) => narrow && notice?.failure) || cramped;
  const beside = !wide && !needsWidth && LISTS.includes(route);
  const pageFoot = hasTabs ? insets.bottom + TAB_HEIGHT + 1 + dockHeight : 0;
  // The week sheet leaves a strip free below its cells.
  const underSheet = route === 'week';
  const clearance = underSheet ? SPACE.xs : beside || hasTabs ? SPACE.lg : wide ? PAST_TABLE_FOOT : PAST_BUTTON;
  const lift = (hasTabs ? 0 : insets.bottom) + clearance;
  // A form that is a page shows notices above its Save button.
  if (route === '(forms)' && !wide) return null;
  return (
    <NoticeBar
      style={[{ bottom: pageFoot + lift }, beside && styles.beside, underSheet && wide && styles.atEnd]}
      onLayout={({ nativeEvent: { layout } }) =>
        useNoticeReach.setState(useNotice.getState().notice ? lift + layout.height + SPACE.sm : 0)
      }
    />
  );
}

const styles = StyleSheet.create({
  beside: { right: PAST_BUTTON, alignItems: 'stretch' },
  atEnd: { right: SPACE.xl, alignItems: 'flex-end' },
});
