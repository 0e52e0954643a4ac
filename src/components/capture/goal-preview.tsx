import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, ProgressBar, Row, Text } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { useCalendar, useFormatContext, useOverview, useTheme } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { isLimit, progressToward } from '@/lib/goals';
import { periodOf } from '@/lib/goals/kinds';
import { progressParts } from '@/lib/goals/words';
import type { Goal } from '@/lib/records';
import { dayOf, inRange, type Moment } from '@/lib/time/days';
import { joinParts } from '@/lib/units/format';

interface GoalPreviewProps {
  tracker: Tracker;
  goal: Goal;
  /** What is typed so far, in the tracker's unit. */
  adding: number | null;
  moment: Moment | undefined;
}

/** Where a total will stand against its goal once the entry is saved. */
export function GoalPreview({ tracker, goal, adding, moment }: GoalPreviewProps): ReactNode {
  const theme = useTheme();
  const format = useFormatContext();
  const { t } = format;
  const { dayStart } = useCalendar();
  const { progress: before, period: range } = useOverview(tracker)?.today ?? {};
  if (!periodOf(goal)) return null;

  const counts = adding !== null && (!moment || (range !== undefined && inRange(dayOf(moment, dayStart), range)));
  const after = progressToward(goal, (before?.value ?? 0) + (counts ? adding : 0));
  const outcome = after.over ? theme.warning : after.met && !isLimit(goal) && theme.good;
  const period = t(`capture.goal.${goal.per}`);

  return (
    <Column gap="xs">
      <Row wrap style={styles.words}>
        <Text variant="small" tone="faint">
          {counts ? t('capture.goal.withEntry', { period }) : period}
        </Text>
        <Text variant="label" tabular color={outcome ? outcome.text : undefined} style={styles.total}>
          {before && joinParts(progressParts(format, tracker, after))}
        </Text>
      </Row>
      <ProgressBar
        label={t('capture.goal.label')}
        share={before ? after.share : 0}
        color={(outcome || theme.accent(tracker.color)).graphic}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  words: { justifyContent: 'space-between', columnGap: SPACE.sm },
  total: { flexShrink: 1 },
});
