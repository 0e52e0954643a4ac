import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { HiddenScreen } from '@/components/nav/hidden-gate';
import { useFormatContext, useLiveQuery } from '@/hooks';
import { isConcealed } from '@/lib/catalog/concealment';
import { describeEntry } from '@/lib/entries/describe';
import { isLoggable } from '@/lib/kinds';
import { entryQuery } from '@/queries/entries';

import { EntryForm } from './entry-form';
import { Unavailable } from './unavailable';

export function EntryEditor(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const format = useFormatContext();
  const { t, catalog } = format;
  const { data: entry, error } = useLiveQuery(entryQuery(id));
  if (entry === undefined)
    return error && <Unavailable title={t('entries.editor.title')} text={t('common.loadFailed')} />;

  const tracker = entry && catalog.trackerById.get(entry.trackerId);
  if (!tracker) return <Unavailable />;
  if (isConcealed(tracker)) return <HiddenScreen />;
  if (isLoggable(tracker)) return <EntryForm key={id} entry={entry} tracker={tracker} />;
  return (
    <Unavailable
      title={`${tracker.name} · ${describeEntry(format, tracker, entry)}`}
      text={t('entries.editor.readOnly')}
    />
  );
}
