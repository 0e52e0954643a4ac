import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { GRID_CELL } from '@/components/entries/browser-grid';
import { ContextMenu } from '@/components/menus/context-menu';
import { NO_STOP } from '@/components/menus/marks';
import { Column, IconTile, Name, Text, Touchable } from '@/components/ui';
import { Box } from '@/components/ui/primitives';
import { textSize } from '@/constants/text-size';
import { SPACE } from '@/constants/tokens';
import { useCalendar, useFormatContext, useLiveQuery } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { isQuitting } from '@/lib/goals/kinds';
import { streakParts } from '@/lib/goals/words';
import { measureOf } from '@/lib/kinds';
import { inRange } from '@/lib/time/days';
import { joinParts } from '@/lib/units/format';
import { weekFigure } from '@/lib/week/figures';
import { describeRow, type SheetRow, type WeekRow } from '@/lib/week/rows';
import { openTracker } from '@/operations/open-tracker';
import { streakQuery } from '@/queries/charts';

import type { SheetMetrics } from './metrics';

const SHORTEST_STREAK = 2;
const LONGEST_NARROW_FIGURE = 12;

export function RowName({ row, metrics }: { row: SheetRow; metrics: SheetMetrics }): ReactNode {
  const format = useFormatContext();
  const { tracker, name } = row;
  const { compact, roomy } = metrics;
  const facts = compact ? '' : describeRow(format, row);
  return (
    <ContextMenu
      kind="onTracker"
      target={{ trackerId: tracker.id }}
      role="rowheader"
      dataSet={NO_STOP}
      style={metrics.widths.name}
    >
      <Touchable
        role="link"
        label={name}
        tabIndex={Platform.OS === 'web' ? -1 : undefined}
        pressedScale={0.985}
        onPress={() => openTracker(tracker.id)}
        style={[styles.name, !roomy && styles.snug]}
      >
        <IconTile icon={tracker.icon} color={tracker.color} size={roomy ? 30 : 22} />
        <Column fill>
          {facts ? (
            <Name variant="label" style={roomy && styles.large}>
              {name}
            </Name>
          ) : (
            <Text variant="label" numberOfLines={name.includes(' ') ? 2 : 1} style={roomy && styles.large}>
              {name}
            </Text>
          )}
          {facts !== '' && (
            <Text variant="fine" numberOfLines={2} style={styles.close}>
              {facts}
            </Text>
          )}
        </Column>
      </Touchable>
    </ContextMenu>
  );
}

function Note({ children }: { children: string }): ReactNode {
  return (
    <Text variant="fine" numberOfLines={2} style={[styles.atEnd, styles.close]}>
      {children}
    </Text>
  );
}

/** It reads all of a tracker's history, so it follows a moment after its row. */
function StreakNote({ tracker }: { tracker: Tracker }): ReactNode {
  const format = useFormatContext();
  const streak = useLiveQuery(streakQuery(tracker, useCalendar())).data;
  if (!streak || streak.current < SHORTEST_STREAK) return null;
  return <Note>{joinParts(streakParts(format, streak))}</Note>;
}

export function RowFigure({ row, metrics }: { row: WeekRow; metrics: SheetMetrics }): ReactNode {
  const { today } = useCalendar();
  const { figure, note } = weekFigure(useFormatContext(), row, today);
  const hasStreak =
    note === undefined && measureOf(row.tracker) === 'yes' && !isQuitting(row.tracker) && inRange(today, row.whole);
  // In a narrow column a long figure takes the note's lines.
  const isAlone = !metrics.roomy && figure.length > LONGEST_NARROW_FIGURE;
  return (
    <Box role={GRID_CELL} aria-readonly style={[styles.figure, metrics.widths.figure]}>
      <Text variant="label" numberOfLines={isAlone ? 2 : 1} style={[styles.atEnd, metrics.roomy && styles.large]}>
        {figure}
      </Text>
      {note !== undefined && !isAlone && <Note>{note}</Note>}
      {hasStreak && <StreakNote tracker={row.tracker} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  name: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md - 2,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
  },
  snug: { gap: SPACE.sm - 2, paddingLeft: SPACE.sm + 2, paddingRight: 0 },
  large: textSize(14, 18),
  close: textSize(12, 14),
  figure: { justifyContent: 'center' },
  atEnd: { textAlign: 'right', marginRight: SPACE.lg },
});
