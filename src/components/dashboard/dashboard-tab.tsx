import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useCommandTarget } from '@/commands/use-command-target';
import { PeriodBar } from '@/components/charts/period-bar';
import { useWidth } from '@/components/charts/use-width';
import { TabScreen } from '@/components/nav/tab-screen';
import { ShareButton } from '@/components/share/share-button';
import { deferred } from '@/components/startup/deferred';
import { Onboarding } from '@/components/trackers/onboarding';
import { useDetailPeriod } from '@/components/trackers/use-detail-period';
import { Button, Column, Fab, IconButton, Text } from '@/components/ui';
import { useLayout } from '@/context/layout';
import { pictureHandlers, type Picture } from '@/context/pictures';
import { SHOW_HIDDEN, usePreference } from '@/context/preferences';
import { useCalendar, useCatalog, useFormatContext, useT } from '@/hooks';
import { describePeriod } from '@/lib/charts/period-words';
import { shownCards, takesPeriod } from '@/lib/dashboard/cards';
import { recapPeriodOf } from '@/lib/recap/period';
import { capitalised } from '@/lib/text/letters';
import { formatDay } from '@/lib/time/format';
import { withoutShift } from '@/lib/time/shift';
import { trackersOnShow } from '@/lib/trackers/groups';
import { openNewTracker } from '@/operations/navigation';
import { openRecap } from '@/operations/open-charts';
import { openDay } from '@/operations/open-day';

import { CardGrid } from './card-grid';
import { StillGrid } from './still-grid';
import { useScrollToAdded } from './use-scroll-to-added';

const FirstCard = deferred('FirstCard');

const WIDEST_GRID = 2400;
const WIDTH_FOR_PERIODS_IN_HEADER = 960;
// A phone's single column would make an image too tall to read in a message.
const LEAST_PICTURE_WIDTH = 760;

function Cards(): ReactNode {
  const format = useFormatContext();
  const { t, catalog, locale } = format;
  const calendar = useCalendar();
  const { wide, narrow, dense } = useLayout();
  const choice = useDetailPeriod(undefined);
  const period = withoutShift(choice, calendar);
  const showHidden = usePreference(SHOW_HIDDEN);
  const [width, measured] = useWidth();
  const scrollRef = useScrollToAdded();

  const cards = shownCards(catalog, showHidden);
  const hasCards = cards.length > 0;
  const title = t('common.pages.dashboard');
  // Today's list alone has no period to choose, and its own menu shares it.
  const hasPeriod = cards.some(takesPeriod);
  const hasSeveral = cards.length > 1;
  const periodName = hasPeriod
    ? describePeriod(format, calendar, period)
    : capitalised(formatDay(calendar.today, 'long', locale));
  const trackerCount = t('common.trackers', { count: trackersOnShow(catalog, showHidden).length });

  const pictureWidth = Math.max(width, LEAST_PICTURE_WIDTH);
  const content = <StillGrid cards={cards} period={period} width={pictureWidth} />;
  const picture: Picture = { title, subtitle: periodName, onPage: true, width: pictureWidth, content };
  useCommandTarget({ handlers: hasCards ? pictureHandlers(picture) : undefined });

  const addCard = { label: t('dashboard.addCard'), onPress: () => router.push('/add-card') };
  const periodsInHeader = width >= WIDTH_FOR_PERIODS_IN_HEADER;
  const periods = hasPeriod && <PeriodBar {...choice} look={narrow ? undefined : 'inline'} />;
  const actions = (
    <>
      {(hasPeriod || hasSeveral) && <ShareButton picture={picture} />}
      {!wide && !cards.some(({ variant }) => variant === 'today') && (
        <IconButton icon="today-outline" label={t('common.today')} command="go./today" onPress={() => openDay()} />
      )}
      {periodsInHeader && periods}
      {wide && <Button icon="add" command="card.add" {...addCard} />}
      {wide && (
        <Button
          kind="main"
          icon="add"
          label={t('common.newTracker')}
          command="app.newTracker"
          onPress={() => openNewTracker(catalog)}
        />
      )}
    </>
  );

  return (
    <TabScreen
      title={title}
      summary={wide ? `${periodName} · ${trackerCount}` : narrow && hasPeriod ? undefined : periodName}
      maxWidth={WIDEST_GRID}
      actions={actions}
      scrollRef={scrollRef}
      floating={!wide && <Fab {...addCard} />}
    >
      {!periodsInHeader && periods}
      <Column {...measured} gap="lg">
        {hasCards ? (
          <>
            {width > 0 && <CardGrid cards={cards} period={period} width={width} scrollRef={scrollRef} />}
            {hasPeriod && (
              <Button
                kind="plain"
                icon="ribbon-outline"
                label={t(`recap.open.${recapPeriodOf(choice).period}`)}
                onPress={() => openRecap(choice)}
                style={styles.recap}
              />
            )}
            {hasSeveral && (
              <Text variant="fine" center>
                {t(dense ? 'dashboard.hintForMouse' : 'dashboard.hintForFinger')}
              </Text>
            )}
          </>
        ) : (
          <FirstCard addCard={addCard.onPress} />
        )}
      </Column>
    </TabScreen>
  );
}

export function DashboardTab(): ReactNode {
  const t = useT();
  const { trackers } = useCatalog();
  if (trackers.length > 0) return <Cards />;
  return (
    <TabScreen title={t('common.pages.dashboard')} maxWidth={WIDEST_GRID}>
      <Onboarding />
    </TabScreen>
  );
}

const styles = StyleSheet.create({ recap: { alignSelf: 'center' } });
