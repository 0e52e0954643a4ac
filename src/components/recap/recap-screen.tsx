import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useCommandTarget } from '@/commands/use-command-target';
import { Chart } from '@/components/charts/chart';
import { PeriodBar } from '@/components/charts/period-bar';
import { TrackerSelect } from '@/components/charts/tracker-select';
import { ShareButton } from '@/components/share/share-button';
import { Card, EmptyState, Loaded, Row, Screen, Skeleton } from '@/components/ui';
import { useLayout } from '@/context/layout';
import { pictureHandlers, type Picture } from '@/context/pictures';
import { SHOW_HIDDEN, usePreference } from '@/context/preferences';
import { useCalendar, useFormatContext, useLiveQuery } from '@/hooks';
import { describePeriod } from '@/lib/charts/period-words';
import { listedName } from '@/lib/checkins/pairs';
import { isQuitting } from '@/lib/goals';
import { usualRecap } from '@/lib/recap';
import { RECAP_PERIODS, recapPeriodOf } from '@/lib/recap/period';
import { recapQuery } from '@/queries/recap';

import { RecapPage } from './recap-page';

const WIDTH = { page: 1080, picture: 860 };

/** The review of one week, month or year. */
export function RecapScreen(): ReactNode {
  const format = useFormatContext();
  const calendar = useCalendar();
  const { wide, split } = useLayout();
  const { t } = format;
  const params = useLocalSearchParams<{ period?: string; shift?: string }>();
  const asked = params.period ? recapPeriodOf(params) : usualRecap(format.catalog, calendar);
  const showHidden = usePreference(SHOW_HIDDEN);
  const live = useLiveQuery(recapQuery(asked, calendar, showHidden));
  const [chartedId, setChartedId] = useState<string>();
  // The last review stays, under its own name, until the next arrives.
  const shown = live.last?.args[2] === showHidden ? live.last : undefined;
  const of = shown?.args[0] ?? asked;

  const trackers = shown?.data.comparisons.map(({ tracker }) => tracker) ?? [];
  const charted =
    trackers.find(({ id }) => id === chartedId) ?? trackers.find((tracker) => !isQuitting(tracker)) ?? trackers.at(0);
  const chart = charted && (
    <Card>
      <Row>
        <TrackerSelect
          label={t('charts.choose.tracker')}
          trackers={trackers.map((tracker) => ({ ...tracker, name: listedName(format.catalog, tracker) }))}
          value={charted}
          onChange={setChartedId}
        />
      </Row>
      <Chart {...of} type="trend" trackers={[charted]} height={180} />
    </Card>
  );
  const hasContent = shown && (trackers.length > 0 || shown.data.habits.some(({ kept }) => kept > 0));
  const page = (inColumns: boolean): ReactNode =>
    hasContent && <RecapPage recap={shown.data} of={of} inColumns={inColumns} chart={chart} />;
  const title = `${t('recap.title')} ${describePeriod(format, calendar, of.period, of.shift)}`;
  const picture: Picture = { title, selfTitled: true, onPage: true, width: WIDTH.picture, content: page(true) };
  useCommandTarget({ handlers: hasContent ? pictureHandlers(picture) : undefined });

  return (
    <Screen
      title={t('recap.title')}
      back="/"
      maxWidth={wide ? WIDTH.page : undefined}
      actions={hasContent && <ShareButton picture={picture} />}
    >
      <PeriodBar {...asked} only={RECAP_PERIODS} onChange={(period, shift) => router.setParams({ period, shift })} />
      <Loaded live={{ ...live, data: shown }} loading={<Skeleton height={320} />}>
        {() =>
          page(split) || (
            <EmptyState icon="ribbon-outline" title={t('recap.empty.title')} text={t('recap.empty.text')} />
          )
        }
      </Loaded>
    </Screen>
  );
}
