import type { ReactNode } from 'react';

import { DayLog } from '@/components/today/day-log';
import { Button, IconTile, Loaded } from '@/components/ui';
import { Sheet } from '@/components/ui/sheet';
import { useApp } from '@/context/app';
import { SHOW_HIDDEN, usePreference } from '@/context/preferences';
import type { LogItem } from '@/db/repos/day-log';
import { useCalendar, useFormatContext, useLiveQuery } from '@/hooks';
import { memberIdsOf } from '@/lib/catalog/values';
import { capitalised } from '@/lib/text/letters';
import { formatDay } from '@/lib/time/format';
import { takesEntries, trackersOfRow, type CellRef } from '@/lib/week/rows';
import { openLogOn } from '@/operations/one-tap';
import { dayLogQuery } from '@/queries/days';

/** The entries behind one cell. Each opens its editor. */
export function EntriesSheet({ cell, onClose }: { cell: CellRef; onClose(): void }): ReactNode {
  const app = useApp();
  const { t, locale } = useFormatContext();
  const { today } = useCalendar();
  const { row, day } = cell;
  const { tracker } = row;
  const live = useLiveQuery(dayLogQuery(day, usePreference(SHOW_HIDDEN)));
  const ids = memberIdsOf(trackersOfRow(row));

  const ownPart = (item: LogItem): LogItem[] => {
    const entries = item.entries.filter(({ trackerId }) => ids.includes(trackerId));
    return entries.length > 0 ? [{ ...item, entries }] : [];
  };
  const logAnother = (): void => openLogOn(app, tracker, day < today ? day : undefined);

  return (
    <Sheet
      title={row.name}
      subtitle={capitalised(formatDay(day, 'long', locale))}
      leading={<IconTile icon={tracker.icon} color={tracker.color} />}
      onClose={onClose}
      footer={
        takesEntries(cell, today) ? (
          <Button kind="main" icon="add" label={t('week.entries.add')} onPress={logAnother} />
        ) : undefined
      }
    >
      <Loaded live={live}>{(log) => <DayLog log={log.flatMap(ownPart)} isToday={false} />}</Loaded>
    </Sheet>
  );
}
