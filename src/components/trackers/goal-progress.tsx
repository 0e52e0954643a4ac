import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, ProgressBar, Row, Text } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { useCalendar, useFormatContext, useOverview, useTheme } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { goalKindOf } from '@/lib/goals';
import { progressInPlay, statusOf } from '@/lib/goals/status';
import { progressColor } from '@/lib/trackers/overview';

/** Where the tracker stands today, whatever period is on show. With `inline` it is one line, for another card. */
export function GoalProgress({ tracker, inline }: { tracker: Tracker; inline?: boolean }): ReactNode {
  const format = useFormatContext();
  const theme = useTheme();
  const { today } = useCalendar();
  const judgement = useOverview(tracker)?.today;
  const status = judgement && statusOf(format, tracker, judgement, today);
  if (!status) return null;
  const progress = progressInPlay(judgement);
  const label = format.t('capture.goal.label');
  const Frame = inline ? Row : Card;
  return (
    <Frame role="group" aria-label={label} style={inline ? styles.line : styles.card}>
      <Row gap="sm" wrap style={styles.words}>
        <Text
          variant={inline ? 'label' : 'subheading'}
          tone={status.tone === 'faint' ? 'text' : status.tone}
          style={styles.shrinks}
        >
          {status.text}
        </Text>
        {status.note !== undefined && (
          <Text variant={inline ? 'fine' : 'label'} tone="faint" style={styles.shrinks}>
            {status.note}
          </Text>
        )}
      </Row>
      {progress && !progress.free && !goalKindOf(progress.goal).isForTimes && (
        <Column fill={inline}>
          <ProgressBar label={label} share={progress.share} color={progressColor(theme, tracker, progress)} />
        </Column>
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingVertical: SPACE.md + 2 },
  line: { gap: SPACE.md },
  words: { justifyContent: 'space-between' },
  shrinks: { flexShrink: 1 },
});
