import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { runCommand } from '@/commands/run';
import { Icon, Touchable } from '@/components/ui';
import { Box } from '@/components/ui/primitives';
import { ON_FILL, RADIUS, TOUCH_TARGET } from '@/constants/tokens';
import { useApp } from '@/context/app';
import { themedStyles, useFormatContext, useTheme } from '@/hooks';
import { useIsTiming } from '@/hooks/use-timers';
import type { Tracker } from '@/lib/catalog';
import { isTimed } from '@/lib/timers';
import { describeOneTap, progressColor, type Progress } from '@/lib/trackers/overview';
import { logInOneTap } from '@/operations/logging';

const DISC = 36;
const RING_WIDTH = 3;
const RING_RADIUS = (DISC - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

interface OneTapButtonProps {
  tracker: Tracker;
  /** Drawn as a ring that closes as the goal is reached. */
  progress: Progress | null | undefined;
  style: StyleProp<ViewStyle>;
}

export function OneTapButton({ tracker, progress, style }: OneTapButtonProps): ReactNode {
  const app = useApp();
  const styles = useStyles();
  const theme = useTheme();
  const format = useFormatContext();
  const { name } = tracker;
  const amount = describeOneTap(format, tracker);
  const running = useIsTiming(tracker.id);
  const timed = running || isTimed(format.catalog, tracker);
  const action = timed
    ? {
        label: format.t(running ? 'timers.stopFor' : 'timers.startFor', { name }),
        command: 'timer.toggle',
        onPress: () => runCommand('timer.toggle', { trackerId: tracker.id }),
      }
    : {
        label: amount ? format.t('trackers.logAmountTo', { amount, name }) : format.t('trackers.logTo', { name }),
        command: amount ? 'tracker.logDefault' : 'tracker.log',
        onPress: () => logInOneTap(app, tracker),
      };
  return (
    <Touchable {...action} pressedScale={0.9} style={[styles.round, style]}>
      <Box style={[styles.round, styles.disc, running && { backgroundColor: theme.accent(tracker.color).fill }]}>
        <Icon
          name={running ? 'stop' : timed ? 'play' : 'add'}
          size={timed ? 16 : 20}
          color={running ? ON_FILL : theme.tint.text}
        />
        {progress && progress.share > 0 && (
          <Svg width={DISC} height={DISC} aria-hidden style={StyleSheet.absoluteFill}>
            <Circle
              cx={DISC / 2}
              cy={DISC / 2}
              r={RING_RADIUS}
              fill="none"
              stroke={progressColor(theme, tracker, progress)}
              strokeWidth={RING_WIDTH}
              strokeLinecap="round"
              strokeDasharray={[progress.share * RING_LENGTH, RING_LENGTH]}
              transform={`rotate(-90 ${DISC / 2} ${DISC / 2})`}
            />
          </Svg>
        )}
      </Box>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  round: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  disc: { width: DISC, height: DISC, backgroundColor: theme.inset },
}));
