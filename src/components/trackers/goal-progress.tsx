import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, Figure, ProgressBar, Row, Text } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { useFormatContext, useTheme } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { progressColor, progressParts } from '@/lib/trackers/overview';

import { useGlance } from './use-glance';

/** How the goal stands now, whatever period is on show. */
export function GoalProgress({ tracker }: { tracker: Tracker }): ReactNode {
  const format = useFormatContext();
  const theme = useTheme();
  const glance = useGlance(tracker);
  if (!glance?.progress) return null;
  const { progress, standing } = glance;
  const label = format.t(`trackers.goal.${progress.goal.direction}.${progress.goal.per}`);
  return (
    <Card style={styles.card}>
      <Row gap="sm" wrap>
        <Text variant="label" tone="supporting">
          {label}
        </Text>
        <Column style={styles.standing}>
          {standing && standing.tone !== 'faint' && (
            <Text variant="label" tone={standing.tone}>
              {standing.text}
            </Text>
          )}
        </Column>
        <Figure parts={progressParts(format, tracker, progress)} />
      </Row>
      <ProgressBar label={label} share={progress.share} color={progressColor(theme, tracker, progress)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingTop: SPACE.md },
  standing: { flexGrow: 1, flexShrink: 1 },
});
