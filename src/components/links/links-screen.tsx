import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useCommandTarget } from '@/commands/use-command-target';
import { ChartWithLinks } from '@/components/charts/chart-with-links';
import { PeriodBar, type PeriodBarProps } from '@/components/charts/period-bar';
import { ShareButton } from '@/components/share/share-button';
import { TrackerGone } from '@/components/trackers/tracker-gone';
import { Card, Loaded, Row, Screen, Segmented, Skeleton } from '@/components/ui';
import { pictureHandlers, type Picture } from '@/context/pictures';
import { SHOW_HIDDEN, usePreference } from '@/context/preferences';
import { useCalendar, useCatalog, useFormatContext, useLiveQuery } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { describePeriod } from '@/lib/charts/period-words';
import { viewsFor } from '@/lib/charts/types';
import { withPartner } from '@/lib/checkins/pairs';
import { isPeriod, rangeOf } from '@/lib/time/periods';
import { asShifted, withoutShift } from '@/lib/time/shift';
import { trackersOnShow } from '@/lib/trackers/groups';
import { linksQuery } from '@/queries/links';

import { LinkListView } from './link-list';

type Params = { tracker?: string; period?: string; with?: string; view?: string };

const CHART = { height: 280, pageWidth: 900 };

interface PageProps {
  tracker: Tracker;
  choice: PeriodBarProps;
}

function AllLinks({ tracker, choice }: PageProps): ReactNode {
  const format = useFormatContext();
  const calendar = useCalendar();
  const { t, catalog } = format;
  const { period, shift } = choice;
  const live = useLiveQuery(
    linksQuery(
      tracker,
      rangeOf(period, calendar.today, calendar.weekStart, shift),
      calendar,
      usePreference(SHOW_HIDDEN),
    ),
  );
  const title = t('links.title', { name: tracker.name });
  const days = live.data ? [t('links.daysLogged', { count: live.data.days })] : [];
  const subtitle = [describePeriod(format, calendar, period, shift), ...days].join(' · ');
  const content = (
    <Loaded live={live} loading={<Skeleton height={CHART.height} />}>
      {(list) => (
        <LinkListView
          tracker={tracker}
          list={list}
          onOpen={({ id }, lag) =>
            router.push({
              pathname: '/links',
              params: {
                tracker: tracker.id,
                period: withoutShift(choice, calendar),
                with: id,
                view: lag ? 'nextDay' : 'sameDay',
              },
            })
          }
          onShowAll={period === 'all' ? undefined : () => choice.onChange('all')}
        />
      )}
    </Loaded>
  );
  const picture: Picture = { title, subtitle, content, onPage: true, width: 440 };
  useCommandTarget({ handlers: pictureHandlers(picture) });
  const pair = withPartner(catalog, tracker);

  return (
    <Screen
      title={title}
      summary={subtitle}
      back="/charts"
      actions={
        <Row>
          <PeriodBar {...choice} look="button" />
          <ShareButton picture={picture} />
        </Row>
      }
    >
      {pair.length > 1 && (
        <Segmented
          label={t('charts.choose.tracker')}
          choices={pair.map(({ id, name }) => ({ value: id, label: name }))}
          value={tracker.id}
          onChange={(id) => router.setParams({ tracker: id })}
        />
      )}
      {content}
    </Screen>
  );
}

/** One link's comparison, as a page of its own so that Back returns to the list. */
function OneLink({ tracker, factor, choice, view: asked }: PageProps & { factor: Tracker; view?: string }): ReactNode {
  const format = useFormatContext();
  const calendar = useCalendar();
  const { t, catalog } = format;
  const views = viewsFor(catalog, 'comparison', factor).filter((one) => one !== 'split');
  const view = views.find((one) => one === asked) ?? 'sameDay';
  const title = t('dashboard.pair', { first: factor.name, second: tracker.name });
  const content = (
    <ChartWithLinks {...choice} type="comparison" view={view} trackers={[factor, tracker]} height={CHART.height} />
  );
  const picture: Picture = { title, subtitle: describePeriod(format, calendar, choice.period, choice.shift), content };
  useCommandTarget({ handlers: pictureHandlers(picture) });
  return (
    <Screen title={title} back="/charts" maxWidth={CHART.pageWidth} actions={<ShareButton picture={picture} />}>
      <Card>
        <Segmented
          label={t('charts.choose.view')}
          choices={views.map((value) => ({ value, label: t(`charts.views.${value}`) }))}
          value={view}
          onChange={(next) => router.setParams({ view: next })}
        />
        <PeriodBar {...choice} look="brief" />
        {content}
      </Card>
    </Screen>
  );
}

/** What goes with a tracker, or with `with` in the address, the chart of one such link. */
export function LinksScreen(): ReactNode {
  const catalog = useCatalog();
  const calendar = useCalendar();
  const showHidden = usePreference(SHOW_HIDDEN);
  const params = useLocalSearchParams<Params>();
  const tracker = catalog.trackerById.get(params.tracker ?? '');
  const factor = trackersOnShow(catalog, showHidden).find(({ id }) => id === params.with && id !== tracker?.id);
  const choice: PeriodBarProps = {
    ...asShifted(isPeriod(params.period) ? params.period : 'last365', calendar),
    onChange: (period, shift = 0) => router.setParams({ period: withoutShift({ period, shift }, calendar) }),
  };
  if (tracker?.deletedAt !== null) return <TrackerGone tracker={tracker} back="/charts" />;
  return factor ? (
    <OneLink tracker={tracker} factor={factor} choice={choice} view={params.view} />
  ) : (
    <AllLinks tracker={tracker} choice={choice} />
  );
}
