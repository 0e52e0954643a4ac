import { router } from 'expo-router';
import { useRef, type ReactNode, type RefObject } from 'react';
import { View, type ScrollView } from 'react-native';

import { openMenu } from '@/commands/run';
import { ContextMenu } from '@/components/menus/context-menu';
import { Text, Touchable } from '@/components/ui';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { useApp } from '@/context/app';
import { useLayout } from '@/context/layout';
import { themedStyles, useCatalog, useT } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { listedName } from '@/lib/checkins/pairs';
import { isLoggable } from '@/lib/kinds';
import { joinParts } from '@/lib/units/format';
import { openTracker } from '@/operations/open-tracker';

import { OneTapButton } from './one-tap-button';
import { prefetchDetail } from './prefetch-detail';
import { ROW_HEIGHT, TrackerRowContent } from './row-content';
import { useGlance } from './use-glance';
import { useReveal } from './use-reveal';
import { useIsSelected } from './use-selection';

interface TrackerRowProps {
  tracker: Tracker;
  /** Draws a line above it. */
  ruled: boolean;
  /** The list hasn't been scrolled this far yet, so the row is only a placeholder. */
  offscreen: boolean;
  scrollRef: RefObject<ScrollView | null>;
}

export function TrackerRow({ tracker, ruled, offscreen, scrollRef }: TrackerRowProps): ReactNode {
  const app = useApp();
  const t = useT();
  const styles = useStyles();
  const { split } = useLayout();
  const name = listedName(useCatalog(), tracker);
  const glance = useGlance(tracker);
  const selected = useIsSelected(tracker.id);
  const link = useRef<View>(null);
  useReveal(link, scrollRef, selected);
  const near = selected || !offscreen;

  const target = { trackerId: tracker.id };
  const select = (): void => router.setParams({ id: tracker.id, from: undefined, to: undefined });
  const facts = [
    name,
    glance?.hasValue && joinParts(glance.value),
    glance?.when,
    glance?.standing?.text,
    glance?.badge,
  ];

  return (
    <ContextMenu
      kind="onTracker"
      target={target}
      longPress={false}
      onArrive={split ? select : undefined}
      style={[styles.row, split ? styles.onPage : styles.onCard, selected && styles.selected]}
    >
      {ruled && <View style={styles.rule} />}
      <Touchable
        ref={link}
        role="link"
        label={facts.filter(Boolean).join(', ')}
        aria-current={selected}
        // A screen reader cannot hold and release.
        accessibilityActions={[{ name: 'more', label: t('common.more') }]}
        onAccessibilityAction={() => openMenu('onTracker', target)}
        pressedScale={0.985}
        onPress={split ? select : () => openTracker(tracker.id)}
        prefetch={() => prefetchDetail(app, tracker)}
        dataSet={{ skippable: near || undefined }}
        style={styles.link}
      >
        {near ? <TrackerRowContent tracker={tracker} /> : <Text style={styles.offscreen}>{name}</Text>}
      </Touchable>
      {near && isLoggable(tracker) && (
        <OneTapButton tracker={tracker} judgement={glance?.today} style={styles.oneTap} />
      )}
    </ContextMenu>
  );
}

const useStyles = themedStyles((theme) => ({
  row: { justifyContent: 'center', borderRadius: RADIUS.control },
  onPage: { backgroundColor: theme.look.texture || theme.look.mediaHash ? undefined : theme.page },
  onCard: { backgroundColor: theme.card },
  selected: { backgroundColor: theme.tint.wash },
  rule: { position: 'absolute', top: 0, left: 64, right: SPACE.md, height: 1, backgroundColor: theme.line },
  link: {
    paddingLeft: SPACE.md,
    paddingRight: TOUCH_TARGET + SPACE.md,
    borderRadius: RADIUS.control,
    outlineOffset: -2,
  },
  offscreen: { minHeight: ROW_HEIGHT, opacity: 0 },
  oneTap: { position: 'absolute', right: SPACE.sm - 2 },
}));
