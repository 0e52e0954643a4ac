import { dequal } from 'dequal';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { deferred } from '@/components/startup/deferred';
import { Button, EmptyState, IconButton, Loaded, Skeleton } from '@/components/ui';
import { useLayout } from '@/context/layout';
import { useInPicture } from '@/context/pictures';
import { readPreference, usePreference } from '@/context/preferences';
import { useCalendar, useFormatContext, useLiveQuery, useT, useTheme } from '@/hooks';
import { useAsShown } from '@/hooks/use-as-shown';
import { useHasPast } from '@/hooks/use-has-past';
import type { Tracker } from '@/lib/catalog';
import type { Catalog } from '@/lib/catalog/types';
import { chartModel, type ChartData } from '@/lib/charts';
import type { ChartContext, ChartModel, ChartRequest } from '@/lib/charts/model';
import { canSmooth } from '@/lib/charts/moving-average';
import { describePeriod } from '@/lib/charts/period-words';
import { completeRequest } from '@/lib/charts/request';
import { CHART_ICONS, showsLink, type ChartType, type ChartView } from '@/lib/charts/types';
import type { Split } from '@/lib/checkins/splits';
import { idsOf } from '@/lib/collections';
import { calculationOf } from '@/lib/formulas/calculation';
import { hasFormula } from '@/lib/kinds';
import { rangeOf, type Calendar, type Period } from '@/lib/time/periods';
import type { Answer } from '@/queries/cache';
import { chartQuery } from '@/queries/charts';
import type { Query } from '@/queries/define';

import { ChartBody } from './chart-body';
import type { PeriodBarProps } from './period-bar';
import { SMOOTHED, toggleSmoothed } from './smoothed';
import { useWidth } from './use-width';
import { useZoom } from './use-zoom';

const PlaceMap = deferred('PlaceMap');

/** How a chart's numbers are read, and turned into what it draws. */
export interface ChartSource<Data = unknown> {
  query(request: ChartRequest): Query<Data, [ChartRequest]>;
  model(context: ChartContext, data: Data): ChartModel | null;
}

const USUAL_SOURCE: ChartSource<ChartData> = { query: chartQuery, model: chartModel };

export interface ChartProps {
  type: ChartType;
  /** A comparison takes two. For a streak or a map, an empty list means all trackers. */
  trackers: readonly Tracker[];
  period: Period;
  shift?: number;
  view?: ChartView;
  split?: Split;
  /** For a card. */
  compact?: boolean;
  /** The plot's height, excluding the legend. */
  height?: number;
  /** Where the caller knows it, the chart is drawn without waiting to be measured. */
  expectedWidth?: number;
  /** A picture, with no controls. */
  still?: boolean;
  /** Changes the period. With it, dragging a mouse across the chart zooms. */
  onChange?: PeriodBarProps['onChange'];
  source?: ChartSource;
}

const HEIGHTS = { card: 170, narrow: 210, wide: 240 };
/** Dragging on a map pans it, so the map must leave part of the page free for scrolling. */
const MOST_MAP_GROWTH = 1.5;

type Lack = 'ever' | 'period' | 'streak' | 'pairs' | 'second';

interface NothingProps extends Pick<ChartProps, 'type' | 'trackers' | 'height'> {
  lack: Lack;
}

function NothingToChart({ type, trackers, lack, height }: NothingProps): ReactNode {
  const { t, catalog } = useFormatContext();
  const formula = type === 'comparison' ? undefined : trackers.find(hasFormula);
  const fault = formula && calculationOf(catalog, formula).fault;
  const words = formula ? 'formulas.emptyPeriod' : (`charts.empty.${lack}` as const);
  return (
    <View style={[styles.nothing, { minHeight: height }]}>
      <EmptyState
        compact
        icon={`${CHART_ICONS[type]}-outline`}
        title={t(fault ? 'formulas.state.none' : `${words}.title`)}
        text={fault ? t(fault.key, fault.params) : t(`${words}.text`)}
      />
    </View>
  );
}

function lackOf({ type, view, period }: ChartRequest): Lack {
  if (type === 'streak') return 'streak';
  if (showsLink(view)) return 'pairs';
  return period === 'all' ? 'ever' : 'period';
}

function SmoothButton({ request: { trackers, smoothed = false } }: { request: ChartRequest }): ReactNode {
  const t = useT();
  if (!useHasPast(trackers.slice(0, 1)) && !smoothed) return null;
  return (
    <IconButton
      icon="analytics-outline"
      kind={smoothed ? 'tint' : 'bare'}
      label={t('charts.movingAverage.toggle')}
      aria-pressed={smoothed}
      onPress={() => toggleSmoothed(trackers[0])}
    />
  );
}

interface LiveChartProps extends Pick<ChartProps, 'expectedWidth' | 'onChange'> {
  request: ChartRequest;
  source: ChartSource;
  height: number;
  still: boolean;
}

/** After a save the same chart is redrawn just after the figures and rows, which show the entry sooner for it. */
function useRedrawnLast<Shown extends Answer>(answer: Shown | undefined): Shown | undefined {
  const earlier = useDeferredValue(answer);
  return dequal(earlier?.args, answer?.args) ? earlier : answer;
}

function LiveChart({ request, source, height, still, expectedWidth, onChange }: LiveChartProps): ReactNode {
  const format = useFormatContext();
  const theme = useTheme();
  const [width, measured] = useWidth(expectedWidth);
  const [wantsTable, setAsTable] = useState(false);
  const asTable = useAsShown(
    `chart table ${JSON.stringify({ ...request, trackers: idsOf(request.trackers) })}`,
    wantsTable,
  );
  const { zoomIn, zoomOut } = useZoom(request, onChange);
  const live = useLiveQuery(source.query(request));
  // The last chart stays while the next one loads, so stepping through periods doesn't flicker.
  const answer = useRedrawnLast(live.last);
  const context = { ...(answer?.args[0] ?? request), ...format, theme };
  const model = answer && source.model(context, answer.data);

  return (
    <View {...measured} style={styles.clear}>
      <Loaded live={{ ...live, data: width > 0 ? model : undefined }} loading={<Skeleton height={height} />}>
        {(drawable) =>
          drawable ? (
            <ChartBody
              context={context}
              model={drawable}
              width={width}
              height={height}
              still={still}
              asTable={asTable}
              onToggleTable={() => setAsTable(!asTable)}
              onZoom={zoomIn}
            >
              {zoomOut && (
                <Button kind="plain" size="small" label={format.t('charts.dates.zoomOut')} onPress={zoomOut} />
              )}
              {!request.compact && canSmooth(format.catalog, request) && <SmoothButton request={request} />}
            </ChartBody>
          ) : (
            <NothingToChart type={context.type} trackers={context.trackers} lack={lackOf(context)} height={height} />
          )
        }
      </Loaded>
    </View>
  );
}

/** What a chart with these props reads. A map has no request, and nor has a chart that lacks a tracker. */
export function requestFor(
  catalog: Catalog,
  calendar: Calendar,
  props: ChartProps,
  smoothedIds = readPreference(SMOOTHED),
): ChartRequest | null {
  const { type, view, split, trackers, period, shift = 0, compact = false } = props;
  const request =
    type === 'map' ? null : completeRequest(catalog, { type, view, split, trackers, period, shift, calendar, compact });
  return request && canSmooth(catalog, request) && smoothedIds.includes(trackers[0].id)
    ? { ...request, smoothed: true }
    : request;
}

/** Any of the six charts, live, without a card or a title. */
export function Chart(props: ChartProps): ReactNode {
  const { type, trackers, period, shift = 0, compact = false, height, expectedWidth, still = false } = props;
  const calendar = useCalendar();
  const format = useFormatContext();
  const { wide, textScale } = useLayout();
  const inPicture = useInPicture();
  const smoothedIds = usePreference(SMOOTHED);
  const plotHeight = height ?? (compact ? HEIGHTS.card : wide ? HEIGHTS.wide : HEIGHTS.narrow);

  if (type === 'map') {
    return (
      <PlaceMap
        trackers={trackers}
        range={rangeOf(period, calendar.today, calendar.weekStart, shift)}
        periodName={describePeriod(format, calendar, period, shift)}
        height={inPicture ? plotHeight : plotHeight * Math.min(textScale, MOST_MAP_GROWTH)}
        compact={compact}
        still={still || inPicture}
      />
    );
  }
  const request = requestFor(format.catalog, calendar, props, smoothedIds);
  if (!request) {
    const lack = type === 'comparison' ? 'second' : 'ever';
    return <NothingToChart type={type} trackers={trackers} lack={lack} height={plotHeight} />;
  }
  return (
    <LiveChart
      request={request}
      source={props.source ?? USUAL_SOURCE}
      height={plotHeight}
      expectedWidth={expectedWidth}
      still={still || inPicture}
      onChange={props.onChange}
    />
  );
}

// Presses pass through to the card that holds the chart.
const styles = StyleSheet.create({
  clear: { pointerEvents: 'box-none' },
  nothing: { justifyContent: 'center', pointerEvents: 'none' },
});
