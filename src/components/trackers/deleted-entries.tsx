import { useState, type ReactNode } from 'react';

import { eraseEntry } from '@/actions/deleted';
import { ListCard, Loaded, PAST_ICON } from '@/components/ui';
import { Pager } from '@/components/ui/pager';
import { Section } from '@/components/ui/section';
import type { DeletedCursor } from '@/db/repos/deleted';
import { useCalendar, useFormatContext, useLiveQuery, useT } from '@/hooks';
import { isConcealed } from '@/lib/catalog/concealment';
import { describeEntry } from '@/lib/entries/describe';
import type { Entry } from '@/lib/records';
import { clipped } from '@/lib/text/letters';
import { dayOf } from '@/lib/time/days';
import { formatDayNear, formatTime } from '@/lib/time/format';
import { restoreEntryOperation } from '@/operations/logging';
import { deletedPageQuery } from '@/queries/deleted';

import { DeletedRow } from './deleted-row';

const PAGE_SIZE = 20;
const EXCERPT_LENGTH = 60;

const excerpt = (text: string): string => clipped(text, EXCERPT_LENGTH);

function DeletedEntry({ entry }: { entry: Entry }): ReactNode {
  const format = useFormatContext();
  const { t, locale, catalog } = format;
  const { today } = useCalendar();
  const tracker = catalog.trackerById.get(entry.trackerId);
  if (!tracker) return null;
  const when = `${formatDayNear(dayOf(entry, 0), today, 'short', locale)}, ${formatTime(entry, locale)}`;
  return (
    <DeletedRow
      look={tracker}
      title={
        isConcealed(tracker) ? tracker.name : `${tracker.name} · ${excerpt(describeEntry(format, tracker, entry))}`
      }
      detail={entry.note && !isConcealed(tracker) ? `${when} · ${excerpt(entry.note)}` : when}
      restoring={{
        ...restoreEntryOperation(entry.id),
        notice: () => t('trackers.notices.entryRestored', { name: tracker.name }),
      }}
      erasure={{
        title: t('trackers.deleted.askEntry'),
        message: t('trackers.deleted.askEntryText'),
        write: (tx) => eraseEntry(tx, entry.id),
      }}
    />
  );
}

export function DeletedEntries({ total }: { total: number }): ReactNode {
  const t = useT();
  const [passed, setPassed] = useState<DeletedCursor[]>([]);
  const live = useLiveQuery(deletedPageQuery(PAGE_SIZE, passed.at(-1)));
  if (live.data?.entries.length === 0 && passed.length > 0) setPassed(passed.slice(0, -1));

  return (
    <Section title={t('trackers.deleted.entries')}>
      <Loaded live={{ ...live, data: live.last?.data }}>
        {({ entries }) => (
          <ListCard inset={PAST_ICON}>
            {entries.map((entry) => (
              <DeletedEntry key={entry.id} entry={entry} />
            ))}
          </ListCard>
        )}
      </Loaded>
      <Pager passed={passed} next={live.data?.next} size={PAGE_SIZE} total={total} onChange={setPassed} />
    </Section>
  );
}
