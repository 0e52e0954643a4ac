import type { ReactNode } from 'react';

import { eraseAllDeleted, eraseTrackers } from '@/actions/deleted';
import { DeletedCheckins } from '@/components/checkins/deleted-checkins';
import { Button, EmptyState, ListCard, Loaded, PAST_ICON, Screen } from '@/components/ui';
import { Section } from '@/components/ui/section';
import { useApp, useServices } from '@/context/app';
import { useLayout } from '@/context/layout';
import { useCalendar, useFormatContext, useLiveQuery } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { dayOf, momentAt } from '@/lib/time/days';
import { formatDayNear } from '@/lib/time/format';
import { deletionTime, sortDeletedTrackers } from '@/lib/trackers/deleted';
import { eraseIfSure } from '@/operations/erase';
import { restoreTrackerOperation } from '@/operations/trackers';
import { deletedCheckinCountQuery, deletedEntryCountQuery } from '@/queries/deleted';
import { entryCountsQuery } from '@/queries/entry-lists';

import { DeletedEntries } from './deleted-entries';
import { DeletedRow } from './deleted-row';

interface DeletedTrackersProps {
  listed: Tracker[];
  counts: ReadonlyMap<string, number> | undefined;
}

function DeletedTrackers({ listed, counts }: DeletedTrackersProps): ReactNode {
  const { t, locale } = useFormatContext();
  const { clock } = useServices();
  const { today } = useCalendar();
  return (
    <Section title={t('common.pages.trackers')}>
      <ListCard inset={PAST_ICON}>
        {listed.map((tracker) => {
          const { id, name } = tracker;
          const count = counts?.get(id);
          // The clock of the device that deleted it may be fast.
          const day = formatDayNear(
            dayOf(momentAt(Math.min(deletionTime(tracker), clock.now()), clock), 0),
            today,
            'short',
            locale,
          );
          const deleted = t('trackers.deleted.on', { day });
          return (
            <DeletedRow
              key={id}
              look={tracker}
              title={name}
              detail={count === undefined ? deleted : `${deleted} · ${t('common.entries', { count })}`}
              restoring={restoreTrackerOperation(tracker)}
              erasure={{
                title: t('trackers.deleted.askTracker', { name }),
                message: t('trackers.deleted.askTrackerText'),
                write: (tx) => eraseTrackers(tx, [id]),
              }}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}

export function DeletedScreen(): ReactNode {
  const app = useApp();
  const { t, catalog } = useFormatContext();
  const { wide } = useLayout();
  const checkinCount = useLiveQuery(deletedCheckinCountQuery());
  const entryCount = useLiveQuery(deletedEntryCountQuery());
  const counts = useLiveQuery(entryCountsQuery(catalog.deletedTrackers)).last?.data;
  const { listed } = sortDeletedTrackers(catalog.deletedTrackers, counts);
  const hasTrackers = listed.length > 0;
  const hasAny = hasTrackers || Boolean(checkinCount.data) || Boolean(entryCount.data);

  const eraseAll = (): void =>
    void eraseIfSure(app, {
      title: t('trackers.deleted.askAll'),
      message: t('trackers.deleted.askAllText'),
      write: eraseAllDeleted,
    });

  return (
    <Screen
      title={t('common.pages.deleted')}
      summary={t('trackers.deleted.summary')}
      back={wide ? undefined : '/trackers'}
    >
      {hasTrackers && <DeletedTrackers listed={listed} counts={counts} />}
      {Boolean(checkinCount.data) && <DeletedCheckins />}
      <Loaded live={entryCount}>
        {(total) =>
          hasAny ? (
            total > 0 && <DeletedEntries total={total} />
          ) : (
            <EmptyState
              icon="trash-outline"
              title={t('trackers.deleted.empty')}
              text={t('trackers.deleted.emptyText')}
            />
          )
        }
      </Loaded>
      {hasAny && <Button kind="warn" icon="trash-outline" label={t('trackers.deleted.eraseAll')} onPress={eraseAll} />}
    </Screen>
  );
}
