import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { runCommand } from '@/commands/run';
import { withParts } from '@/components/startup/deferred';
import { Icon, Touchable } from '@/components/ui';
import { Box } from '@/components/ui/primitives';
import { ProgressRing } from '@/components/ui/progress-ring';
import { ON_FILL, RADIUS, TOUCH_TARGET } from '@/constants/tokens';
import { useApp } from '@/context/app';
import { themedStyles, useCalendar, useFormatContext, useTheme } from '@/hooks';
import { useIsTiming } from '@/hooks/use-timers';
import type { Tracker } from '@/lib/catalog';
import { listedName } from '@/lib/checkins/pairs';
import { oneTapValueOn } from '@/lib/entries/rules';
import type { Judgement } from '@/lib/goals/judge';
import { isQuitting } from '@/lib/goals/kinds';
import { isTicked, progressInPlay } from '@/lib/goals/status';
import { measureOf } from '@/lib/kinds';
import { isTimed } from '@/lib/timers';
import { describeOneTap, progressColor } from '@/lib/trackers/overview';

const DISC = 36;

interface OneTapButtonProps {
  tracker: Tracker;
  /** How the day that it logs to stands. Without one, it logs to today. */
  judgement: Judgement | undefined;
  style?: StyleProp<ViewStyle>;
}

/** A ring closes round it as the goal is reached. Something that the user is quitting has no such button. */
export function OneTapButton({ tracker, judgement, style }: OneTapButtonProps): ReactNode {
  const app = useApp();
  const styles = useStyles();
  const theme = useTheme();
  const format = useFormatContext();
  const { today } = useCalendar();
  const day = judgement?.day ?? today;
  const running = useIsTiming(tracker.id) && day === today;
  if (isQuitting(tracker)) return null;
  const name = listedName(format.catalog, tracker);
  const amount = oneTapValueOn(tracker, day, today) && describeOneTap(format, tracker);
  const timed = running || (day === today && isTimed(format.catalog, tracker));
  const ticked = judgement !== undefined && isTicked(tracker, judgement);
  const progress = judgement && !ticked && progressInPlay(judgement);
  const idleIcon = timed ? 'play' : measureOf(tracker) === 'yes' ? 'checkmark' : 'add';
  const logLabel = amount ? format.t('trackers.logAmountTo', { amount, name }) : format.t('trackers.logTo', { name });
  const action = timed
    ? {
        label: format.t(running ? 'timers.stopFor' : 'timers.startFor', { name }),
        command: 'timer.toggle',
        onPress: () => runCommand('timer.toggle', { trackerId: tracker.id }),
      }
    : {
        label: ticked ? format.t('today.ticked', { name }) : logLabel,
        command: amount ? 'tracker.logDefault' : 'tracker.log',
        onPress: () => withParts((parts) => parts.logInOneTap(app, tracker, day === today ? undefined : day)),
      };
  return (
    <Touchable {...action} pressedScale={0.9} style={[styles.round, style]}>
      <Box
        style={[
          styles.round,
          styles.disc,
          (running || ticked) && { backgroundColor: theme.accent(tracker.color).fill },
        ]}
      >
        <Icon
          name={running ? 'stop' : idleIcon}
          size={timed ? 16 : 20}
          color={running || ticked ? ON_FILL : theme.tint.text}
        />
        {progress && (
          <ProgressRing size={DISC} share={progress.share} color={progressColor(theme, tracker, progress)} />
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
