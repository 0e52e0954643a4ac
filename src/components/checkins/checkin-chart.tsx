import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chart } from '@/components/charts/chart';
import { PeriodBar, type PeriodBarProps } from '@/components/charts/period-bar';
import { QuestionButtons } from '@/components/charts/question-buttons';
import { MarkerSections } from '@/components/markers/marker-sections';
import { ShareButton } from '@/components/share/share-button';
import { Button, Card, Column, Divider, Figure, Row, Skeleton, Text, type Choice } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { orderPicture, type Picture } from '@/context/pictures';
import { useCalendar, useFormatContext, useLiveQuery, useT } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { describePeriod } from '@/lib/charts/period-words';
import type { Checkin } from '@/lib/checkins/checkins';
import { pairLedBy } from '@/lib/checkins/pairs';
import {
  canBeSplit,
  canSplit,
  partName,
  RECENT_CHECKINS,
  splitsAmong,
  usualSplit,
  type Split,
} from '@/lib/checkins/splits';
import { numberParts } from '@/lib/entries/describe';
import { measureOf } from '@/lib/kinds';
import { formatNumber } from '@/lib/numbers/format';
import { bucketParts } from '@/lib/stats/bucket-parts';
import type { Bucket } from '@/lib/stats/totals';
import { isolated } from '@/lib/text/direction';
import type { DayRange } from '@/lib/time/days';
import { seriesQuery } from '@/queries/charts';
import { sessionPageQuery, splitQuery } from '@/queries/checkins';

import { ChipChoice } from './chip-choice';

interface Shown extends PeriodBarProps {
  range: DayRange;
}

interface CheckinChartProps {
  checkin: Checkin;
  /** Those whose values may be shown. */
  trackers: readonly Tracker[];
  shown: Shown;
}

function PeriodFigure({ tracker, bucket }: { tracker: Tracker; bucket: Bucket | undefined }): ReactNode {
  const format = useFormatContext();
  const { t, locale, catalog } = format;
  if (!bucket || bucket.value === null) return null;
  const { max, count } = bucket.totals;
  const pair = pairLedBy(catalog, tracker);
  const figures =
    pair?.notation === 'times'
      ? [
          { label: t('sets.lift.heaviest'), parts: numberParts(format, tracker, max!) },
          { label: t('sets.lift.sets'), parts: { figure: formatNumber(count, locale), unit: '' } },
        ]
      : [
          {
            label: t(`trackers.figures.${measureOf(tracker) === 'sum' ? 'total' : 'average'}`),
            parts: bucketParts(format, tracker, bucket),
          },
        ];
  return (
    <Row wrap style={styles.figures}>
      {figures.map(({ label, parts }, index) => (
        <Column key={label} role="group" aria-label={label} style={styles.figure}>
          <Text variant="fine">{pair ? label : `${isolated(tracker.name)} · ${label}`}</Text>
          <Figure parts={parts} variant={index === 0 ? 'figure' : 'title'} />
        </Column>
      ))}
    </Row>
  );
}

function WholeChart({ tracker, shown: { range, ...period } }: { tracker: Tracker; shown: Shown }): ReactNode {
  const { last } = useLiveQuery(seriesQuery(tracker, [range]));
  return (
    <>
      {last && <PeriodFigure tracker={last.args[0]} bucket={last.data[0]} />}
      <Chart {...period} type="trend" trackers={[tracker]} />
    </>
  );
}

interface SplitChartsProps {
  split: Split;
  shown: Shown;
  onFilter(only: string | undefined): void;
}

function SplitCharts({ split, shown: { range, ...period }, onFilter }: SplitChartsProps): ReactNode {
  const t = useT();
  const { amount, by, only } = split;
  const whole = useLiveQuery(seriesQuery(amount, [range])).last?.data[0];
  const parts = useLiveQuery(splitQuery({ amount, by }, [range])).last?.data ?? [];
  const ranked = [...parts].sort((a, b) => (b.buckets[0].value ?? 0) - (a.buckets[0].value ?? 0));
  const picks = [...new Set([...ranked.map(({ pick }) => pick), ...(only === undefined ? [] : [only])])];
  const bucket = only === undefined ? whole : parts.find(({ pick }) => pick === only)?.buckets[0];
  return (
    <>
      <PeriodFigure tracker={amount} bucket={bucket} />
      {parts.length > 0 && <Chart {...period} type="distribution" trackers={[amount]} split={{ amount, by }} />}
      {(picks.length > 1 || only !== undefined) && (
        <>
          <Divider />
          <ChipChoice
            label={t('sets.split.only')}
            choices={[
              { value: undefined, label: t('sets.split.all') },
              ...picks.map((pick) => ({ value: pick, label: partName(t, split, pick) })),
            ]}
            value={only}
            onChange={onFilter}
          />
        </>
      )}
      <Chart {...period} type="trend" trackers={[amount]} split={split} />
    </>
  );
}

interface Choices {
  amountId?: string;
  /** Null for no split. */
  byId?: string | null;
  only?: string;
}

/** A check-in's pair in one chart, or an amount split by a choice. `children` follow it, given the split. */
export function CheckinChart({
  checkin,
  trackers,
  shown,
  children,
}: CheckinChartProps & { children(split?: Split): ReactNode }): ReactNode {
  const format = useFormatContext();
  const calendar = useCalendar();
  const { t, catalog } = format;
  const { wide } = useLayout();
  const [choices, setChoices] = useState<Choices>({});
  const live = useLiveQuery(sessionPageQuery(checkin.id, RECENT_CHECKINS));
  const recent = live.last?.data.pastCheckins;
  if (!recent) return live.error ? children() : <Skeleton />;

  const usual = usualSplit(splitsAmong(trackers), recent);
  const amounts = trackers.filter(canBeSplit);
  const splitters = trackers.filter(canSplit);
  const paired = amounts.find((tracker) => pairLedBy(catalog, tracker));
  const amount = amounts.find(({ id }) => id === choices.amountId) ?? usual?.amount ?? paired ?? amounts[0];
  const by = choices.byId === undefined ? usual?.by : splitters.find(({ id }) => id === choices.byId);
  const split = by && { amount, by, only: choices.only };
  const choiceOf = ({ id, name }: Tracker): Choice<string> => ({ value: id, label: name });
  const charts = split ? (
    <SplitCharts split={split} shown={shown} onFilter={(only) => setChoices({ ...choices, byId: split.by.id, only })} />
  ) : (
    <WholeChart tracker={amount} shown={shown} />
  );
  const markers = <MarkerSections tracker={amount} range={shown.range} />;
  const picture: Picture = {
    title: checkin.name,
    subtitle: describePeriod(format, calendar, shown.period, shown.shift),
    content: (
      <>
        {charts}
        {markers}
      </>
    ),
  };

  return (
    <>
      <Card>
        <PeriodBar {...shown}>
          <QuestionButtons tracker={amount} look="icons" />
          <ShareButton picture={picture} />
        </PeriodBar>
        {charts}
        {splitters.length > 0 && (
          <>
            <Divider />
            {amounts.length > 1 && (
              <ChipChoice
                label={t('sets.split.show')}
                choices={amounts.map(choiceOf)}
                value={amount.id}
                onChange={(amountId) => setChoices({ ...choices, amountId })}
              />
            )}
            <ChipChoice
              label={t('sets.split.by')}
              choices={[...splitters.map(choiceOf), { value: null, label: t('sets.split.nothing') }]}
              value={by?.id ?? null}
              onChange={(byId) => setChoices({ amountId: amount.id, byId })}
            />
          </>
        )}
      </Card>
      {markers}
      {!wide && (
        <QuestionButtons tracker={amount}>
          <Button
            icon="share-outline"
            label={t('dashboard.image.share')}
            onPress={() => orderPicture(picture, 'offer')}
            style={styles.grows}
          />
        </QuestionButtons>
      )}
      {children(split)}
    </>
  );
}

const styles = StyleSheet.create({
  grows: { flexGrow: 1 },
  figure: { maxWidth: '100%' },
  figures: { alignItems: 'flex-end', columnGap: SPACE.xl, rowGap: SPACE.sm },
});
