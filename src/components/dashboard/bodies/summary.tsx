import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Sparkline } from '@/components/charts/sparkline';
import { useFormulaNote } from '@/components/formulas/use-formula-note';
import { OneTapButton } from '@/components/trackers/one-tap-button';
import { Column, Figure, Loaded, ProgressBar, Row, Skeleton, Text } from '@/components/ui';
import { SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import type { Summary } from '@/db/repos/summary';
import { useCalendar, useFormatContext, useLiveQuery, useOverview, useTheme } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import type { ShownCard } from '@/lib/dashboard/cards';
import { describeLack, describeSpan, leadingParts } from '@/lib/dashboard/words';
import { progressInPlay, statusOf } from '@/lib/goals/status';
import { progressParts } from '@/lib/goals/words';
import { isLoggable, measureOf, takesAmounts } from '@/lib/kinds';
import { clamp } from '@/lib/numbers/clamp';
import type { CardPeriod } from '@/lib/records/cards';
import { progressColor } from '@/lib/trackers/overview';
import { periodFigures, withoutRepeats } from '@/lib/trackers/period-figures';
import { joinParts } from '@/lib/units/format';
import { summaryQuery } from '@/queries/charts';

import { Headline } from './headline';
import { CardColumn, CardHeader, PassThrough, UnderHeader } from './parts';
import type { CardBodyProps, CardPage } from './types';

const WIDTH_FOR_BUTTON_IN_HEADER = 190;
const HEADLINE_WIDTH = 170;
const FIGURE_WIDTH = 130;
const HEIGHT_OF_WORDS = 108;
const SPARKLINE_HEIGHTS = { least: 24, most: 150 };

interface ReadingProps extends Pick<CardBodyProps, 'width' | 'height'> {
  tracker: Tracker;
  span: CardPeriod;
  summary: Summary;
  graphWidth: number;
}

function Reading({ tracker, span, summary: { whole, parts }, width, height, graphWidth }: ReadingProps): ReactNode {
  const theme = useTheme();
  const format = useFormatContext();
  const { textScale } = useLayout();
  const { t } = format;
  const figureWidth = FIGURE_WIDTH * textScale;
  const { today } = useCalendar();
  const judgement = useOverview(tracker)?.today;
  const isGoalsPeriod = judgement !== undefined && judgement.progress?.goal.per === span;
  const progress = isGoalsPeriod ? progressInPlay(judgement) : null;
  const status = isGoalsPeriod ? statusOf(format, tracker, judgement, today) : undefined;

  const [leading, ...others] =
    whole.value === null ? [] : withoutRepeats(periodFigures(format, tracker, whole, null), whole);
  const beside = others.slice(0, Math.max(0, Math.floor((width - HEADLINE_WIDTH * textScale) / figureWidth)));
  const noteFor = (): string | undefined => {
    if (status && (!progress || progress.course)) return status.text;
    if (status?.note) return status.note;
    if (!leading) return progress ? undefined : describeLack(t, span, whole);
    if (takesAmounts(tracker)) return measureOf(tracker) === 'average' ? leading.label : undefined;
    return beside.length === 0 && others[0] ? `${others[0].label}: ${joinParts(others[0].parts)}` : undefined;
  };
  const note = useFormulaNote(tracker) ?? noteFor();

  const { least, most } = SPARKLINE_HEIGHTS;
  const room = height - (HEIGHT_OF_WORDS + (note ? SPACE.lg : 0)) * textScale - (progress ? SPACE.xl : 0);
  return (
    <>
      <UnderHeader>
        <Row gap="xl">
          <Column fill>
            <Headline
              parts={progress ? progressParts(format, tracker, progress) : leadingParts(format, tracker, whole)}
              width={width - beside.length * figureWidth}
            />
            {note !== undefined && (
              <Text variant="fine" numberOfLines={1}>
                {note}
              </Text>
            )}
          </Column>
          {beside.map((figure) => (
            <Column key={figure.label} accessible style={{ maxWidth: figureWidth }}>
              <Text variant="fine">{figure.label}</Text>
              <Figure parts={figure.parts} numberOfLines={takesAmounts(tracker) ? 2 : 1} />
            </Column>
          ))}
        </Row>
      </UnderHeader>
      <PassThrough style={[styles.graph, { width: graphWidth }]}>
        {(!progress || room >= least) && (
          <Sparkline tracker={tracker} buckets={parts} width={graphWidth} height={clamp(room, least, most)} />
        )}
        {progress && !progress.free && (
          <ProgressBar
            label={t('dashboard.goalOf', { name: tracker.name })}
            share={progress.share}
            color={progressColor(theme, tracker, progress)}
          />
        )}
      </PassThrough>
    </>
  );
}

export const summaryCardQuery = (card: ShownCard, page: Omit<CardPage, 'catalog'>): ReturnType<typeof summaryQuery> =>
  summaryQuery(card.trackers[0], card.period ?? page.period, page.calendar);

export function SummaryCardBody({ card, period, width, height, still }: CardBodyProps): ReactNode {
  const format = useFormatContext();
  const calendar = useCalendar();
  const [tracker] = card.trackers;
  const live = useLiveQuery(summaryCardQuery(card, { period, calendar }));
  // The last numbers stay, under their own period's name, until the next arrive.
  const span = live.last?.args[1] ?? card.period ?? period;

  const judgement = useOverview(tracker)?.today;
  const inHeader = width >= WIDTH_FOR_BUTTON_IN_HEADER;
  const button = !still && isLoggable(tracker) && (
    <OneTapButton
      tracker={tracker}
      judgement={judgement && { ...judgement, progress: measureOf(tracker) === 'yes' ? judgement.progress : null }}
      style={inHeader ? styles.inHeader : styles.inCorner}
    />
  );
  const graphWidth = button && !inHeader ? width - TOUCH_TARGET : width;
  return (
    <CardColumn height={height}>
      <CardHeader card={card} width={width} detail={describeSpan(format, calendar, span)}>
        {inHeader && button}
      </CardHeader>
      <Loaded live={{ ...live, data: live.last }} loading={<Skeleton height={height / 2} />}>
        {({ data, args }) => (
          <Reading tracker={args[0]} span={span} summary={data} width={width} height={height} graphWidth={graphWidth} />
        )}
      </Loaded>
      {!inHeader && button}
    </CardColumn>
  );
}

const styles = StyleSheet.create({
  graph: { minHeight: SPARKLINE_HEIGHTS.least, justifyContent: 'center', gap: SPACE.md },
  inHeader: { margin: -SPACE.xs },
  inCorner: { position: 'absolute', right: -SPACE.sm, bottom: -SPACE.sm },
});
