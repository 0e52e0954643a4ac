import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { useCatalog, useLiveQuery } from '@/hooks';
import { findCheckin } from '@/lib/checkins/checkins';
import { openSession } from '@/operations/open-checkin';
import { pastCheckinQuery } from '@/queries/checkins';

export function SessionRow({ id }: { id: string }): ReactNode {
  const session = useLiveQuery(pastCheckinQuery(id)).data?.session;
  const checkin = findCheckin(useCatalog(), session?.checkinId);
  if (!checkin || session?.deletedAt !== null) return null;
  return (
    <ListRow
      icon={checkin.icon}
      title={checkin.name}
      detail={session.note ?? undefined}
      onPress={() => openSession(id)}
    />
  );
}
