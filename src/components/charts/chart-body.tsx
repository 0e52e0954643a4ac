import { use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { deferred } from '@/components/startup/deferred';
import { Column, Figure, Row, Text } from '@/components/ui';
import { Box } from '@/components/ui/primitives';
import { SPACE } from '@/constants/tokens';
import type { ChartContext, ChartModel, Reading, Size } from '@/lib/charts/model';
import { daysName } from '@/lib/charts/period-words';
import { chartName, spokenSummary } from '@/lib/charts/words';
import type { DayRange } from '@/lib/time/days';
import { withoutShift } from '@/lib/time/shift';
import { openDay } from '@/operations/open-day';
import { openTracker, openTrackerOn } from '@/operations/open-tracker';

import { ChartFooter, type TableSwitch } from './chart-footer';
import { Cursor } from './cursor';
import { FiguresAbove } from './figures-above';
import { Plot } from './plot';
import { useGrowth } from './use-growth';

const ChartTable = deferred('ChartTable');

interface ChartBodyProps extends Size, TableSwitch {
  context: ChartContext;
  model: ChartModel;
  onZoom?(days: DayRange): void;
  /** Buttons for the footer. */
  children?: ReactNode;
}

const TABLE_ROWS = { card: 4, page: 12 };

function Figures({ figures, compact }: Required<Pick<ChartModel, 'figures'>> & { compact: boolean }): ReactNode {
  const above = use(FiguresAbove);
  return (
    <Row wrap style={[styles.figures, compact && styles.passive]}>
      {figures
        .filter(({ label }) => !above.includes(label))
        .map(({ label, parts }) => (
          <Column key={label} accessible>
            <Text variant="fine">{label}</Text>
            <Figure parts={parts} variant={compact ? 'subheading' : 'title'} />
          </Column>
        ))}
    </Row>
  );
}

/** Any chart model, as a plot or as a table, with its legend and small print. */
export function ChartBody({
  context,
  model,
  width,
  height,
  still,
  asTable,
  onToggleTable,
  onZoom,
  children,
}: ChartBodyProps): ReactNode {
  const { trackers, compact, view } = context;
  // For large text, draw the chart narrower and scale it up, so it has fewer, larger labels.
  const growth = useGrowth(width);
  const drawing = model.draw({ width: width / growth, height });
  const name = chartName(context);

  const open = (reading?: Reading): void => {
    if (reading?.opensDay) return openDay(reading.range?.from);
    const id = reading?.trackerId ?? trackers[0]?.id;
    if (id && reading?.range) openTracker(id, reading.range);
    else if (id && compact) openTrackerOn(id, withoutShift(context, context.calendar));
  };

  return (
    <Column gap={compact ? 'sm' : 'md'} style={styles.clear}>
      {model.figures && <Figures figures={model.figures} compact={compact} />}

      {asTable ? (
        <ChartTable
          key={name + view}
          model={model}
          label={name}
          pageSize={compact ? TABLE_ROWS.card : TABLE_ROWS.page}
          onOpen={open}
        />
      ) : (
        <Box style={{ height: drawing.height * growth }}>
          {/* Out of the flow, so that a drawing never holds a shrinking window open. */}
          <Box style={StyleSheet.absoluteFill}>
            <Plot drawing={drawing} width={width} growth={growth} />
          </Box>
          {!still && (
            <Cursor
              key={name + view}
              model={model}
              drawing={drawing}
              summary={spokenSummary(context, model)}
              width={width}
              growth={growth}
              opensOnTap={compact}
              onOpen={open}
              zoom={onZoom && { onZoom, nameOf: (days) => daysName(context, days) }}
            />
          )}
        </Box>
      )}
      {model.finding !== undefined && <Text variant="label">{model.finding}</Text>}
      <ChartFooter
        notes={model.notes}
        legend={model.legend}
        still={still}
        asTable={asTable}
        onToggleTable={onToggleTable}
      >
        {children}
      </ChartFooter>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Presses pass through to the card that holds the chart.
  clear: { pointerEvents: 'box-none' },
  passive: { pointerEvents: 'none' },
  figures: { columnGap: SPACE.xl, rowGap: SPACE.sm },
});
