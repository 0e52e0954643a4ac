import { useState, type ReactNode } from 'react';

import { Loaded } from '@/components/ui';
import { Pager } from '@/components/ui/pager';
import { Section } from '@/components/ui/section';
import type { SessionCursor, SessionFilter, SessionPage } from '@/db/repos/sessions';
import { useLiveQuery, useT } from '@/hooks';
import { sessionPageQuery } from '@/queries/checkins';

export type ListedPastCheckin = SessionPage['pastCheckins'][number];

interface SessionPagesProps {
  /** Null lists the deleted sessions of every check-in. */
  checkinId: string | null;
  empty?: ReactNode;
  filter?: SessionFilter;
  children(pastCheckins: ListedPastCheckin[]): ReactNode;
}

const PAGE_SIZE = 20;

export function SessionPages({ checkinId, empty, filter, children }: SessionPagesProps): ReactNode {
  const t = useT();
  const [passed, setPassed] = useState<SessionCursor[]>([]);
  const live = useLiveQuery(sessionPageQuery(checkinId, PAGE_SIZE, passed.at(-1), filter));
  if (live.data?.pastCheckins.length === 0 && passed.length > 0) setPassed(passed.slice(0, -1));
  return (
    <Loaded live={{ ...live, data: live.last?.data }}>
      {({ pastCheckins, total }) =>
        total === 0 ? (
          empty
        ) : (
          <Section title={t('checkins.past.title')}>
            {children(pastCheckins)}
            <Pager passed={passed} next={live.data?.next} size={PAGE_SIZE} total={total} onChange={setPassed} />
          </Section>
        )
      }
    </Loaded>
  );
}
