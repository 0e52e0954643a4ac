import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Unavailable } from '@/components/capture/unavailable';
import { useCatalog, useFormatContext, useLiveQuery } from '@/hooks';
import { visitQuery } from '@/queries/checkins';

import { RunnerForm } from './runner-form';

export function RunCheckin(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  // Include deleted check-ins, so that an open form keeps its input if the check-in is deleted.
  const checkin = useCatalog().records.checkin.get(id);
  return checkin ? <RunnerForm key={id} checkin={checkin} /> : <Unavailable />;
}

export function PastCheckin(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t, catalog } = useFormatContext();
  const { data: visit, error } = useLiveQuery(visitQuery(id));
  if (visit === undefined)
    return error && <Unavailable title={t('checkins.past.title')} text={t('common.loadFailed')} />;
  const checkin = visit && catalog.records.checkin.get(visit.session.checkinId);
  return checkin ? <RunnerForm key={id} checkin={checkin} visit={visit} /> : <Unavailable />;
}
