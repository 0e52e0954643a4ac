import { useDeferredValue, useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { useCommandTarget } from '@/commands/use-command-target';
import { TabScreen } from '@/components/nav/tab-screen';
import { onceLoaded } from '@/components/startup/deferred';
import { Button, EmptyState, Loaded } from '@/components/ui';
import { useLayout } from '@/context/layout';
import { orderPicture, pictureHandlers, type Picture } from '@/context/pictures';
import { setPreference, SHOW_HIDDEN, usePreference } from '@/context/preferences';
import { useCalendar, useFormatContext, useOverviewsLoaded } from '@/hooks';
import { useHeadStart } from '@/hooks/use-head-start';
import { clamp } from '@/lib/numbers/clamp';
import { countedTrackers, FREE_TRACKER_LIMIT, owns } from '@/lib/purchases';
import type { FormatContext } from '@/lib/text/format-context';
import { formatDay } from '@/lib/time/format';
import { listSections } from '@/lib/trackers/groups';
import { twinOf } from '@/lib/trackers/merging';
import { openTracker } from '@/operations/open-tracker';

import { ListFilter } from './list-filter';
import { PicturedSection, TrackerSection } from './list-section';
import { NewTrackerButton } from './new-tracker-button';
import { TwinBanner } from './twin-banner';
import { useRowsReached } from './use-rows-reached';

const BackupOffer = onceLoaded('BackupOffer');

const MOST_WITHOUT_FILTER = 8;

function describeCount({ t, catalog }: FormatContext, hiddenCount: number): string {
  const used = countedTrackers(catalog);
  const count =
    owns(catalog, 'unlimited') || used > FREE_TRACKER_LIMIT
      ? t('common.trackers', { count: catalog.trackers.length })
      : t('trackers.ofLimit', { used, limit: FREE_TRACKER_LIMIT });
  return hiddenCount > 0 ? `${count} · ${t('trackers.hiddenCount', { count: hiddenCount })}` : count;
}

export function TrackerList(): ReactNode {
  const format = useFormatContext();
  const { t, locale, catalog } = format;
  const { today } = useCalendar();
  const { wide, split, touch } = useLayout();
  const showHidden = usePreference(SHOW_HIDDEN);
  const overviews = useOverviewsLoaded();
  const headStart = useHeadStart(overviews.data !== undefined);
  const scrollRef = useRef<ScrollView>(null);
  const [rowsReached, onScroll] = useRowsReached();
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed);

  const title = t('common.pages.trackers');
  const sections = listSections(catalog, { showHidden, pinsFirst: !wide, search });
  const listed = sections.flatMap((section) => section.trackers);
  const hiddenCount = catalog.trackers.filter((tracker) => tracker.hidden).length;
  const twin = listed.find((tracker) => tracker.twinOfId && twinOf(catalog, tracker));

  const picture: Picture = {
    title,
    subtitle: formatDay(today, 'shortWithYear', locale),
    onPage: true,
    content: sections.map((section) => (
      <PicturedSection key={section.kind + section.name} section={section} alone={sections.length === 1} />
    )),
  };
  // Beside a detail, the image commands belong to the detail.
  useCommandTarget(split ? {} : { handlers: pictureHandlers(picture) });

  return (
    <TabScreen
      embedded={split}
      title={title}
      summary={describeCount(format, hiddenCount)}
      scrollRef={scrollRef}
      onScroll={onScroll}
      actions={wide && <NewTrackerButton />}
      floating={!wide && <NewTrackerButton />}
    >
      {(catalog.trackers.length > MOST_WITHOUT_FILTER || typed !== '') && (
        <ListFilter
          search={typed}
          matches={listed.length}
          onChange={setTyped}
          onSubmit={() => listed[0] && openTracker(listed[0].id)}
        />
      )}
      {!wide && !touch && <BackupOffer />}
      {twin && <TwinBanner tracker={twin} />}
      <Loaded live={overviews}>
        {() =>
          sections.map((section) => (
            <TrackerSection
              key={section.kind + section.name}
              section={section}
              alone={sections.length === 1}
              scrollRef={scrollRef}
              headStart={headStart}
              rowsReached={clamp(rowsReached - listed.indexOf(section.trackers[0]), 0, section.trackers.length)}
            />
          ))
        }
      </Loaded>
      {listed.length === 0 && search.trim() === '' && (
        <EmptyState compact icon="eye-off-outline" title={t('trackers.allHidden')} text={t('trackers.allHiddenText')} />
      )}
      {hiddenCount > 0 && (
        <Button
          kind="plain"
          size="small"
          icon={showHidden ? 'eye-off-outline' : 'eye-outline'}
          label={showHidden ? t('trackers.hideHidden') : t('trackers.showHidden', { count: hiddenCount })}
          onPress={() => setPreference(SHOW_HIDDEN, !showHidden)}
        />
      )}
      {listed.length > 0 && overviews.data && (
        <Button
          kind="plain"
          size="small"
          icon="share-outline"
          label={t('trackers.shareList')}
          onPress={() => orderPicture(picture, 'offer')}
        />
      )}
    </TabScreen>
  );
}
