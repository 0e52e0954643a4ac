import { Redirect, useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';

import { prefillOf, withTextsAsInput, type LogPrefill } from '@/context/log-prefills';
import { useCatalog, useFormatContext, useLiveQuery } from '@/hooks';
import { pairOf } from '@/lib/checkins/pairs';
import { holdsText, isLoggable } from '@/lib/kinds';
import { ANY_TRACKER } from '@/operations/logging';
import { once } from '@/queries/define';
import { latestQuery } from '@/queries/entries';

import { QuickLogForm } from './quick-log-form';
import { TrackerChoice } from './tracker-choice';
import { Unavailable } from './unavailable';

const BLANK: LogPrefill = {};

export function QuickLog(): ReactNode {
  const params = useLocalSearchParams<{ id: string; prefill?: string }>();
  const [picked, setPicked] = useState<string>();
  const id = params.id === ANY_TRACKER ? picked : params.id;
  const prefill = prefillOf(params.prefill) ?? BLANK;
  const pair = pairOf(useCatalog(), { id: id ?? '' });
  // One number of a pair is logged with the other, unless a link or another app has brought something for it alone.
  if (pair && prefill.input === undefined && !prefill.photos && !prefill.texts)
    return <Redirect href={{ pathname: '/run/[id]', params: { id: pair.checkinId, prefill: params.prefill } }} />;
  return id ? <TrackerLog id={id} prefill={prefill} /> : <TrackerChoice prefill={prefill} onPick={setPicked} />;
}

function TrackerLog({ id, prefill }: { id: string; prefill: LogPrefill }): ReactNode {
  const { t, catalog } = useFormatContext();
  const tracker = catalog.trackerById.get(id);
  // Read afresh, since the list's copy can lag behind a save that was just made.
  const { last, error } = useLiveQuery(once(latestQuery(tracker ? [tracker] : [])));
  const forText = useMemo(() => withTextsAsInput(prefill), [prefill]);

  if (!tracker) return <Unavailable />;
  if (!isLoggable(tracker)) {
    return <Unavailable title={tracker.name} text={t('entries.problem.readOnly', { tracker: tracker.name })} />;
  }
  // Wait for the latest value, since it may prefill the form and must not arrive while the user is typing.
  if (!last && !error) return null;
  const start = holdsText(tracker) ? forText : prefill;
  return <QuickLogForm key={id} tracker={tracker} latest={last?.data.get(tracker.id)} prefill={start} />;
}
