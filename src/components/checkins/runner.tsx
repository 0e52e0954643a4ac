import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Unavailable } from '@/components/capture/unavailable';
import { useApp } from '@/context/app';
import { prefillOf } from '@/context/log-prefills';
import { useCatalog, useFormatContext, useLiveQuery } from '@/hooks';
import { noonOf } from '@/lib/time/days';
import { pastCheckinQuery } from '@/queries/checkins';

import { RunnerForm } from './runner-form';

export function RunCheckin(): ReactNode {
  const { clock } = useApp().services;
  const { id, day, prefill } = useLocalSearchParams<{ id: string; day?: string; prefill?: string }>();
  const moment = /^\d{1,5}$/.test(day ?? '') ? noonOf(Number(day), clock) : undefined;
  // Include deleted check-ins, so that an open form keeps its input if the check-in is deleted.
  const checkin = useCatalog().records.checkin.get(id);
  return checkin ? (
    <RunnerForm key={id} checkin={checkin} prefill={prefillOf(prefill) ?? { moment }} />
  ) : (
    <Unavailable />
  );
}

export function PastCheckin(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t, catalog } = useFormatContext();
  const { data: pastCheckin, error } = useLiveQuery(pastCheckinQuery(id));
  if (pastCheckin === undefined)
    return error && <Unavailable title={t('checkins.past.title')} text={t('common.loadFailed')} />;
  const checkin = pastCheckin && catalog.records.checkin.get(pastCheckin.session.checkinId);
  return checkin ? <RunnerForm key={id} checkin={checkin} pastCheckin={pastCheckin} /> : <Unavailable />;
}
