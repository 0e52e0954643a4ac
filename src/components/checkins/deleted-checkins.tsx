import type { ReactNode } from 'react';

import { eraseCheckin } from '@/actions/checkins';
import { eraseSessions } from '@/actions/sessions';
import { DeletedRow } from '@/components/trackers/deleted-row';
import { ListCard, PAST_ICON } from '@/components/ui';
import { Section } from '@/components/ui/section';
import { useCalendar, useFormatContext, useLiveQuery } from '@/hooks';
import { describeMoment } from '@/lib/capture/moments';
import { trackersOf, type PastCheckin } from '@/lib/checkins/checkins';
import { restoreCheckinOperation, restoreSessionOperation } from '@/operations/checkins';
import { deletedCheckinsQuery } from '@/queries/deleted';

import { SessionPages } from './session-pages';

function DeletedPastCheckin({ session, entries }: PastCheckin): ReactNode {
  const format = useFormatContext();
  const when = describeMoment(format, session, useCalendar());
  const { t, catalog } = format;
  const checkin = catalog.records.checkin.get(session.checkinId);
  if (!checkin) return null;
  return (
    <DeletedRow
      look={checkin}
      title={`${checkin.name} · ${when}`}
      detail={t('common.entries', { count: entries.length })}
      restoring={restoreSessionOperation(session.id)}
      erasure={{
        title: t('checkins.erase.past'),
        message: t('checkins.erase.pastText'),
        write: (tx) => eraseSessions(tx, [session.id]),
      }}
    />
  );
}

export function DeletedCheckins(): ReactNode {
  const { t, catalog } = useFormatContext();
  const checkins = useLiveQuery(deletedCheckinsQuery()).data?.listed ?? [];
  return (
    <>
      {checkins.length > 0 && (
        <Section title={t('common.pages.checkins')}>
          <ListCard inset={PAST_ICON}>
            {checkins.map((checkin) => (
              <DeletedRow
                key={checkin.id}
                look={checkin}
                title={checkin.name}
                detail={t('common.trackers', { count: trackersOf(catalog, checkin).length })}
                restoring={restoreCheckinOperation(checkin)}
                erasure={{
                  title: t('trackers.deleted.askTracker', { name: checkin.name }),
                  message: t('checkins.erase.text'),
                  write: (tx) => eraseCheckin(tx, checkin.id),
                }}
              />
            ))}
          </ListCard>
        </Section>
      )}
      <SessionPages checkinId={null}>
        {(pastCheckins) => (
          <ListCard inset={PAST_ICON}>
            {pastCheckins.map((pastCheckin) => (
              <DeletedPastCheckin key={pastCheckin.session.id} {...pastCheckin} />
            ))}
          </ListCard>
        )}
      </SessionPages>
    </>
  );
}
