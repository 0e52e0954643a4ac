import { Redirect, useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';

import { useApp } from '@/context/app';
import { prefillOf, withTextsAsInput, type LogPrefill } from '@/context/log-prefills';
import { useCalendar, useFormatContext, useLiveQuery, useT } from '@/hooks';
import { useAtOpening } from '@/hooks/use-at-opening';
import type { Tracker } from '@/lib/catalog';
import { pairOf } from '@/lib/checkins/pairs';
import { holdsText, isLoggable } from '@/lib/kinds';
import { ANY_TRACKER } from '@/operations/open-log';
import { queryCache } from '@/queries/cache';
import { once } from '@/queries/define';
import { everyOverview } from '@/queries/overview';

import { QuickLogForm } from './quick-log-form';
import { TrackerChoice } from './tracker-choice';
import { Unavailable } from './unavailable';

const BLANK: LogPrefill = {};

export function QuickLog(): ReactNode {
  const params = useLocalSearchParams<{ id: string; prefill?: string }>();
  const [picked, setPicked] = useState<string>();
  const id = params.id === ANY_TRACKER ? picked : params.id;
  const prefill = prefillOf(params.prefill) ?? BLANK;
  const { catalog, locale } = useFormatContext();
  const cache = queryCache(useApp());
  // A form that was preloaded starts again if what it started from has changed since.
  const start = useAtOpening(() => JSON.stringify([cache.edition, locale, params.prefill]));
  const pair = pairOf(catalog, { id: id ?? '' });
  // One number of a pair is logged with the other, unless a link or another app has brought something for it alone.
  if (pair && prefill.input === undefined && !prefill.photos && !prefill.texts)
    return <Redirect href={{ pathname: '/run/[id]', params: { id: pair.checkinId, prefill: params.prefill } }} />;
  if (!id) return <TrackerChoice prefill={prefill} onPick={setPicked} />;
  const tracker = catalog.trackerById.get(id);
  return tracker ? <TrackerLog key={`${id} ${start}`} tracker={tracker} prefill={prefill} /> : <Unavailable />;
}

function TrackerLog({ tracker, prefill }: { tracker: Tracker; prefill: LogPrefill }): ReactNode {
  const t = useT();
  const { last, error } = useLiveQuery(once(everyOverview(useApp()).query(useCalendar())));
  const forText = useMemo(() => withTextsAsInput(prefill), [prefill]);

  if (!isLoggable(tracker)) {
    return <Unavailable title={tracker.name} text={t('entries.problem.readOnly', { tracker: tracker.name })} />;
  }
  // Wait for the latest value, since it may prefill the form and must not arrive while the user is typing.
  if (!last && !error) return null;
  const start = holdsText(tracker) ? forText : prefill;
  return <QuickLogForm tracker={tracker} latest={last?.data.get(tracker.id)?.latest ?? undefined} prefill={start} />;
}
