import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Gradient, Icon, Row, Text, Touchable, type IconName } from '@/components/ui';
import { Box } from '@/components/ui/primitives';
import { knownIcon } from '@/constants/icons';
import { ON_FILL, RADIUS, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { useApp } from '@/context/app';
import { useLayout } from '@/context/layout';
import { useCalendar, useFormatContext, useTheme } from '@/hooks';
import { BLACK, mix } from '@/lib/theme/contrast';
import type { RunningTimer } from '@/lib/timers';
import { describeWhen } from '@/lib/time/describe';
import { perform } from '@/operations/perform';
import { finishTimer, openTimer, pauseOrResumeOperation } from '@/operations/timers';

import { Elapsed } from './elapsed';

interface RoundButtonProps {
  icon: IconName;
  label: string;
  /** The icon's colour on a white disc. Without it the disc is see-through. */
  color?: string;
  onPress(): void;
}

function RoundButton({ icon, color, ...press }: RoundButtonProps): ReactNode {
  const { dense } = useLayout();
  return (
    <Touchable
      {...press}
      tooltip
      pressedScale={0.9}
      style={[styles.button, dense && styles.small, color !== undefined && styles.solid]}
    >
      <Icon name={icon} size={dense ? 15 : 18} color={color ?? ON_FILL} />
    </Touchable>
  );
}

/** A running timer in its tracker's colour. Pressing it opens its start and length for correction. */
export function TimerCard({ timer, tracker, inSidebar }: RunningTimer & { inSidebar?: boolean }): ReactNode {
  const app = useApp();
  const format = useFormatContext();
  const calendar = useCalendar();
  const { fill } = useTheme().accent(tracker.color);
  const { narrow } = useLayout();
  const { t } = format;
  const roomy = !inSidebar && !narrow;
  const paused = timer.pausedAt !== null;
  const named = { name: tracker.name };
  const state = paused ? t('timers.paused') : t('timers.since', { when: describeWhen(format, timer, calendar) });
  return (
    <Box role="group" aria-label={t('timers.of', named)} style={[styles.card, { backgroundColor: fill }]}>
      <Gradient from={fill} to={mix(fill, BLACK, 0.36)} radius={RADIUS.card} />
      <Touchable
        label={null}
        aria-haspopup="dialog"
        pressedScale={0.985}
        onPress={() => openTimer(timer.id)}
        style={styles.body}
      >
        {roomy && <Icon name={knownIcon(tracker.icon)} size={24} color={ON_FILL} />}
        <Column fill>
          <Row gap="xs">
            <Text variant="fine" tone="onFill" numberOfLines={1} style={styles.name}>
              {tracker.name}
            </Text>
            {roomy && <Text variant="fine" tone="onFill" style={styles.state}>{`· ${state}`}</Text>}
          </Row>
          <Elapsed timer={timer} variant={inSidebar ? 'subheading' : 'title'} tone="onFill" />
        </Column>
      </Touchable>
      <RoundButton
        icon={paused ? 'play' : 'pause'}
        label={t(paused ? 'timers.resumeFor' : 'timers.pauseFor', named)}
        onPress={() => void perform(app, pauseOrResumeOperation(timer))}
      />
      <RoundButton
        icon="stop"
        color={fill}
        label={t('timers.stopFor', named)}
        onPress={() => void finishTimer(app, { timer, tracker })}
      />
    </Box>
  );
}

// The tint's focus ring would not show on the card's colour.
const ring = { outlineColor: ON_FILL };

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs + 2,
    paddingRight: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  body: {
    ...ring,
    outlineOffset: -4,
    flex: 1,
    minWidth: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.card,
  },
  name: { flexShrink: 1, fontWeight: '700' },
  state: { flexShrink: 0 },
  button: {
    ...ring,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: 'rgba(255, 255, 255, 0.18)',
  },
  small: { width: 32, height: 32 },
  solid: { backgroundColor: ON_FILL },
});
