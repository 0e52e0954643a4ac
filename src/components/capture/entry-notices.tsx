import type { ReactNode } from 'react';

import { restoreEntry } from '@/actions/deleted';
import { Banner, Text } from '@/components/ui';
import { useApp } from '@/context/app';
import { useFormatContext, useT } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { numberParts } from '@/lib/entries/describe';
import { numberIn, type EntryValue } from '@/lib/entries/rules';
import { joinParts } from '@/lib/units/format';
import { perform } from '@/operations/perform';

export function DeletedNotice({ entryId }: { entryId: string }): ReactNode {
  const app = useApp();
  const t = useT();
  const restore = (): void =>
    void perform(app, { name: { key: 'entries.operation.restore' }, write: (tx) => restoreEntry(tx, entryId) });
  return (
    <Banner
      tone="warning"
      icon="trash"
      text={t('entries.editor.isDeleted')}
      action={{ label: t('entries.editor.restore'), onPress: restore }}
    />
  );
}

interface OtherUnitNoticeProps {
  tracker: Tracker;
  logged: EntryValue;
  /** Changes the value to the tracker's unit without converting the number. */
  onKeepNumber(): void;
}

/** How a value in a unit other than its tracker's counts, if it does. */
export function OtherUnitNotice({ tracker, logged, onKeepNumber }: OtherUnitNoticeProps): ReactNode {
  const format = useFormatContext();
  const { t, catalog } = format;
  if (logged.value === null) return null;
  const converted = numberIn(catalog, logged, tracker.unitId);
  const value = joinParts(numberParts(format, tracker, converted ?? logged.value));
  if (converted !== null) return <Text variant="fine">{t('entries.editor.showsAs', { value })}</Text>;
  return (
    <Banner
      tone="warning"
      text={t('entries.editor.unconverted', { tracker: tracker.name })}
      action={{ label: t('entries.editor.keepNumber', { value }), onPress: onKeepNumber }}
    />
  );
}
