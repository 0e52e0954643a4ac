import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { openMenu } from '@/commands/run';
import { ContextMenu } from '@/components/menus/context-menu';
import { Touchable } from '@/components/ui';
import { PRESS_MOTION } from '@/components/ui/motion';
import { Moving } from '@/components/ui/motion/moving';
import { RADIUS } from '@/constants/tokens';
import { useT } from '@/hooks';
import { ALL_TRACKERS } from '@/lib/charts/types';
import { periodOfCard } from '@/lib/dashboard/card-chart';
import type { ShownCard } from '@/lib/dashboard/cards';
import { cardName } from '@/lib/dashboard/words';
import type { Period } from '@/lib/time/periods';
import { openChart } from '@/operations/open-charts';
import { openCheckin } from '@/operations/open-checkin';
import { openDay } from '@/operations/open-day';
import { openTrackerOn } from '@/operations/open-tracker';

import { CARD_BODIES } from './bodies';
import { cardTarget } from './card-target';
import { CardView } from './card-view';
import type { Slot } from './use-grid';

/** A card of all trackers together has no detail to open, and leads to its chart. */
function openCard({ trackers: [tracker], checkin, variant }: ShownCard, period: Period): void {
  if (checkin) return openCheckin(checkin.id);
  if (variant === 'today') return openDay();
  if (tracker) return openTrackerOn(tracker.id, period);
  openChart({ type: variant === 'places' ? 'map' : 'streak', tracker: ALL_TRACKERS, period });
}

export function DashboardCard({ slot, period }: { slot: Slot; period: Period }): ReactNode {
  const t = useT();
  const [pressed, setPressed] = useState(false);
  const { card } = slot;
  const name = cardName(t, card);
  const target = cardTarget(t, slot, period);
  return (
    <ContextMenu kind="onCard" target={target} longPress={false} role="group" aria-label={name}>
      <Moving motion={PRESS_MOTION} style={pressed && styles.pressed}>
        <CardView {...slot} period={period} still={false}>
          <Touchable
            role="link"
            label={t('dashboard.open', { name })}
            dataSet={{ lifts: '' }}
            pressedScale={1}
            onPress={() => openCard(card, periodOfCard(card, period))}
            onPressIn={() => setPressed(true)}
            onPressOut={() => setPressed(false)}
            accessibilityActions={[{ name: 'longpress', label: t('common.menu') }]}
            onAccessibilityAction={() => openMenu('onCard', target)}
            style={[styles.cover, CARD_BODIES[card.variant].onGradient && styles.loudCover]}
          />
        </CardView>
      </Moving>
    </ContextMenu>
  );
}

const styles = StyleSheet.create({
  pressed: { transform: [{ scale: 0.985 }] },
  cover: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.card - 1 },
  loudCover: { borderRadius: RADIUS.sheet },
});
