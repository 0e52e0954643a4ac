import type { ReactNode } from 'react';

import { Banner } from '@/components/ui';
import { useApp } from '@/context/app';
import { useFormatContext, useT } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { numberParts } from '@/lib/entries/describe';
import type { EntryValue } from '@/lib/entries/rules';
import { joinParts } from '@/lib/units/format';
import { restoreEntryOperation } from '@/operations/logging';
import { perform } from '@/operations/perform';

export function DeletedNotice({ entryId }: { entryId: string }): ReactNode {
  const app = useApp();
  const t = useT();
  const restore = (): void => void perform(app, restoreEntryOperation(entryId));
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

/** For a value whose unit doesn't convert to its tracker's. */
export function OtherUnitNotice({ tracker, logged, onKeepNumber }: OtherUnitNoticeProps): ReactNode {
  const format = useFormatContext();
  const { t } = format;
  if (logged.value === null) return null;
  const value = joinParts(numberParts(format, tracker, logged.value));
  return (
    <Banner
      tone="warning"
      text={t('entries.editor.unconverted', { tracker: tracker.name })}
      action={{ label: t('entries.editor.keepNumber', { value }), onPress: onKeepNumber }}
    />
  );
}
