import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Figure, Icon, IconTile, ProgressBar, Row, Text } from '@/components/ui';
import { ListRow } from '@/components/ui/list-row';
import { SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { useFormatContext, useTheme } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { pickName, topPick } from '@/lib/charts/picks';
import { listedName } from '@/lib/checkins/pairs';
import { numberParts } from '@/lib/entries/describe';
import { hasFormula, kindOf, measureOf } from '@/lib/kinds';
import { formatNumber } from '@/lib/numbers/format';
import type { Best, Comparison, Habit } from '@/lib/recap';
import { describeKept } from '@/lib/recap/goals';
import { bucketParts } from '@/lib/stats/bucket-parts';
import type { Run } from '@/lib/stats/streaks';
import { oneDay } from '@/lib/time/days';
import { formatDay, formatRange } from '@/lib/time/format';
import { periodBetween, type Period } from '@/lib/time/periods';
import { joinParts, type ValueParts } from '@/lib/units/format';
import { openTracker, openTrackerOn } from '@/operations/open-tracker';

interface FigureRowProps {
  tracker: Tracker;
  name?: string;
  detail: string;
  parts: ValueParts;
  note?: string;
  arrow?: 'up' | 'down';
  onPress(): void;
}

function FigureRow({ tracker, name = tracker.name, detail, parts, note, arrow, onPress }: FigureRowProps): ReactNode {
  const { narrow } = useLayout();
  return (
    <ListRow
      stacks
      role="link"
      icon={tracker.icon}
      color={tracker.color}
      title={name}
      detail={detail}
      onPress={onPress}
      trailing={
        <Column style={[styles.shrinks, !narrow && styles.end]}>
          <Figure variant="subheading" numberOfLines={2} parts={parts} />
          {note !== undefined && (
            <Row gap="xs" style={styles.within}>
              {arrow && <Icon name={`arrow-${arrow}`} size={12} />}
              <Text variant="fine" style={styles.shrinks}>
                {note}
              </Text>
            </Row>
          )}
        </Column>
      }
    />
  );
}

/** Neither direction is coloured, since up is good for one tracker and bad for the next. */
export function ComparisonRow({
  tracker,
  present,
  before,
  isDaily,
  period,
}: Comparison & { period: Period }): ReactNode {
  const format = useFormatContext();
  const { t, catalog } = format;
  const parts = bucketParts(format, tracker, present);
  const was = before && joinParts(bucketParts(format, tracker, before));
  const isChanged = before && present.value !== null && was !== joinParts(parts);
  const arrow = isChanged ? (present.value! > before.value! ? 'up' : 'down') : undefined;
  const change = present.value === null ? 'recap.previous' : (`recap.change.${arrow ?? 'same'}` as const);
  const pick = topPick(present.totals);
  const measure = hasFormula(tracker) ? 'result' : measureOf(tracker) === 'average' ? 'average' : 'total';
  const summary = t(`trackers.figures.${isDaily ? 'perDay' : measure}`);
  return (
    <FigureRow
      tracker={tracker}
      name={listedName(catalog, tracker)}
      detail={pick ? t('charts.mostOften', { label: pickName(t, tracker, pick) }) : summary}
      parts={parts}
      arrow={arrow}
      note={was && t(change, { was, context: kindOf(tracker).wording })}
      onPress={() => openTrackerOn(tracker.id, period)}
    />
  );
}

export function BestRow({ tracker, kind, value, previous, day }: Best): ReactNode {
  const format = useFormatContext();
  const { t } = format;
  return (
    <FigureRow
      tracker={tracker}
      detail={`${t(`recap.bests.${kind}`)} · ${formatDay(day, 'short', format.locale)}`}
      parts={numberParts(format, tracker, value)}
      note={
        previous === null ? undefined : t('recap.previous', { was: joinParts(numberParts(format, tracker, previous)) })
      }
      onPress={() => openTracker(tracker.id, oneDay(day))}
    />
  );
}

export function StreakRow({ tracker, unit, longest }: Habit & { longest: Run }): ReactNode {
  const { t, locale, catalog } = useFormatContext();
  const { length: count } = longest;
  return (
    <FigureRow
      tracker={tracker}
      name={listedName(catalog, tracker)}
      detail={formatRange('day', longest, longest.to, locale)}
      parts={{ figure: formatNumber(count, locale), unit: t(`charts.streak.unit.${unit}`, { count }) }}
      onPress={() => openTrackerOn(tracker.id, periodBetween(longest))}
    />
  );
}

export function GoalRow(habit: Habit): ReactNode {
  const { tracker, kept, of } = habit;
  const { t, catalog } = useFormatContext();
  const theme = useTheme();
  const name = listedName(catalog, tracker);
  return (
    <Row gap="md" style={styles.goal}>
      <IconTile icon={tracker.icon} color={tracker.color} />
      <Column fill gap="xs">
        <Row wrap style={styles.spread}>
          <Text variant="strong" style={styles.within}>
            {name}
          </Text>
          <Text variant="label" tone="supporting" style={styles.within}>
            {describeKept(t, habit)}
          </Text>
        </Row>
        <ProgressBar
          label={t('dashboard.goalOf', { name })}
          share={kept / of}
          color={theme.accent(tracker.color).graphic}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  end: { alignItems: 'flex-end', maxWidth: '55%' },
  shrinks: { flexShrink: 1 },
  within: { maxWidth: '100%' },
  goal: { paddingVertical: SPACE.md - 2 },
  spread: { justifyContent: 'space-between', columnGap: SPACE.sm },
});
