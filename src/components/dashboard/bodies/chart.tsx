import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chart, requestFor } from '@/components/charts/chart';
import { useDeferredLoaded } from '@/components/startup/deferred';
import { Column, Figure, Skeleton } from '@/components/ui';
import { useLayout } from '@/context/layout';
import { useCalendar, useFormatContext, useLiveQuery } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import type { ChartData } from '@/lib/charts';
import { daysName, describePeriod } from '@/lib/charts/period-words';
import { showsFigures } from '@/lib/charts/types';
import { chartOf } from '@/lib/dashboard/card-chart';
import type { ShownCard } from '@/lib/dashboard/cards';
import { measuredParts } from '@/lib/dashboard/words';
import { capitalised } from '@/lib/text/letters';
import { spanning, type DayRange } from '@/lib/time/days';
import { chartQuery, seriesQuery } from '@/queries/charts';
import type { Query } from '@/queries/define';

import { CardHeader, PassThrough } from './parts';
import type { CardBodyProps, CardPage } from './types';

const PLOT_HEIGHTS = { narrow: 150, wide: 184 };
const MAP_HEIGHTS = { narrow: 200, wide: 204 };
const WIDTH_FOR_TOTAL_IN_HEADER = 280;
const WIDTH_FOR_LARGE_TOTAL = 400;

function PeriodTotal({ tracker, range, room }: { tracker: Tracker; range: DayRange; room: number }): ReactNode {
  const format = useFormatContext();
  const { data } = useLiveQuery(seriesQuery(tracker, [range]));
  if (!data || data[0].value === null) return null;
  return (
    <PassThrough style={room >= WIDTH_FOR_TOTAL_IN_HEADER && styles.total}>
      <Figure
        parts={measuredParts(format, tracker, data[0])}
        variant={room >= WIDTH_FOR_LARGE_TOTAL ? 'title' : 'subheading'}
      />
    </PassThrough>
  );
}

function chartCardQuery(card: ShownCard, { catalog, calendar, period }: CardPage): Query<ChartData> | undefined {
  const request = requestFor(catalog, calendar, {
    ...chartOf(card, period, calendar),
    trackers: card.trackers,
    split: card.split,
    compact: true,
  });
  return request ? chartQuery(request) : undefined;
}

const hasTotal = ({ chartType }: ShownCard): boolean => !!chartType && showsFigures(chartType);

export function chartCardQueries(card: ShownCard, page: CardPage): Query[] {
  const { range } = chartOf(card, page.period, page.calendar);
  const total = hasTotal(card) ? seriesQuery(card.trackers[0], [range]) : undefined;
  return [chartCardQuery(card, page), total].filter((query) => query !== undefined);
}

interface HeadingProps extends Pick<CardBodyProps, 'card' | 'width'> {
  detail: string;
  range: DayRange;
}

function Heading({ card, width, detail, range }: HeadingProps): ReactNode {
  const room = width / useLayout().textScale;
  const total = hasTotal(card) && <PeriodTotal tracker={card.trackers[0]} range={range} room={room} />;
  return (
    <>
      <CardHeader card={card} width={width} icon="map" detail={detail}>
        {room >= WIDTH_FOR_TOTAL_IN_HEADER && total}
      </CardHeader>
      {room < WIDTH_FOR_TOTAL_IN_HEADER && total}
    </>
  );
}

/** A card's heatmap holds a year at most. Where more was left out, the heading names and totals what is drawn. */
function HeatmapHeading({ query, ...heading }: HeadingProps & { query: Query<ChartData> }): ReactNode {
  const format = useFormatContext();
  const calendar = useCalendar();
  const data = useLiveQuery(query).last?.data;
  if (data?.form !== 'heatmap' || !data.isCut) return <Heading {...heading} />;
  const range = spanning(data.days);
  const detail =
    range.to === calendar.today
      ? capitalised(format.t('charts.heatmap.lastYear'))
      : daysName({ ...format, calendar }, range);
  return <Heading {...heading} detail={detail} range={range} />;
}

export function ChartCardBody({ card, period: pagePeriod, width, still }: CardBodyProps): ReactNode {
  const format = useFormatContext();
  const calendar = useCalendar();
  const { wide } = useLayout();
  const { type, period, shift, range } = chartOf(card, pagePeriod, calendar);
  const height = (type === 'map' ? MAP_HEIGHTS : PLOT_HEIGHTS)[wide ? 'wide' : 'narrow'];
  // Mounting a map loads the deferred bundle, which would delay the other cards, so wait until it has loaded.
  const waits = !useDeferredLoaded() && type === 'map';
  const heading = { card, width, range, detail: describePeriod(format, calendar, period, shift) };
  const query = type === 'heatmap' && chartCardQuery(card, { catalog: format.catalog, calendar, period: pagePeriod });

  return (
    <Column gap="md" style={styles.clear}>
      {query ? <HeatmapHeading {...heading} query={query} /> : <Heading {...heading} />}
      {waits ? (
        <Skeleton height={height} />
      ) : (
        <Chart
          compact
          type={type}
          trackers={card.trackers}
          split={card.split}
          period={period}
          shift={shift}
          height={height}
          expectedWidth={width}
          still={still}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ clear: { pointerEvents: 'box-none' }, total: { maxWidth: '55%' } });
