import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, ProgressBar, Row, Text } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { useCalendar, useFormatContext, useLiveQuery, useTheme } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { exceedsGoal, isLimit, meetsGoal } from '@/lib/goals';
import type { Goal } from '@/lib/records';
import { dayOf, inRange, type Moment } from '@/lib/time/days';
import { rangeOf } from '@/lib/time/periods';
import { progressParts } from '@/lib/trackers/overview';
import { joinParts } from '@/lib/units/format';
import { seriesQuery } from '@/queries/charts';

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
  const { today, weekStart, dayStart } = useCalendar();
  const range = rangeOf(goal.per, today, weekStart);
  const bucket = useLiveQuery(seriesQuery(tracker, [range])).data?.[0];

  const counts = adding !== null && (!moment || inRange(dayOf(moment, dayStart), range));
  const total = (bucket?.value ?? 0) + (counts ? adding : 0);
  const met = meetsGoal(goal, total);
  const outcome = exceedsGoal(goal, total) ? theme.warning : met && !isLimit(goal) && theme.good;
  const share = bucket ? total / goal.value || 0 : 0;
  const period = t(`capture.goal.${goal.per}`);

  return (
    <Column gap="xs">
      <Row wrap style={styles.words}>
        <Text variant="small" tone="faint">
          {counts ? t('capture.goal.withEntry', { period }) : period}
        </Text>
        <Text variant="label" tabular color={outcome ? outcome.text : undefined} style={styles.total}>
          {bucket && joinParts(progressParts(format, tracker, { goal, value: total, share, met }))}
        </Text>
      </Row>
      <ProgressBar
        label={t('capture.goal.label')}
        share={share}
        color={(outcome || theme.accent(tracker.color)).graphic}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  words: { justifyContent: 'space-between', columnGap: SPACE.sm },
  total: { flexShrink: 1 },
});
