import type { ReactNode } from 'react';

import { ExtraIcons } from '@/components/attachments/extra-icons';
import { Text } from '@/components/ui/text';
import { openEntry } from '@/context/logging';
import type { ListedEntry } from '@/db/repos/entries';
import { isLoggable } from '@/lib/catalog/values';
import { describeLoggedAs, describeRise, isUnconverted } from '@/lib/entry-facts';
import { holdsWholeDays } from '@/lib/sources/connected';
import { dayOf, type Day } from '@/lib/time/days';
import { capitalised, formatDayNear, formatTime } from '@/lib/time/format';

import type { ColumnName, Room } from './columns';
import { EntryValue, RepairChip, type EntryProps } from './entry-value';

interface CellContentProps extends Omit<EntryProps, 'entry'> {
  column: ColumnName;
  row: ListedEntry;
  today: Day;
  room: Room;
}

function wordsOf({
  wording,
  tracker,
  column,
  row: { entry, rise },
  today,
  room,
}: CellContentProps): string | undefined {
  switch (column) {
    case 'date':
      // The date on the calendar, which is the one that is edited, wherever the user's day starts.
      return capitalised(formatDayNear(dayOf(entry, 0), today, room === 'tight' ? 'short' : 'medium', wording.locale));
    case 'time':
      return holdsWholeDays(wording.catalog, tracker.id)
        ? wording.t('table.allDay')
        : formatTime(entry, wording.locale);
    case 'rise':
      return describeRise(wording, tracker, entry, rise);
    case 'origin':
      return wording.t(`table.origins.${entry.origin}`);
    default:
      return [
        room === 'tight' && describeRise(wording, tracker, entry, rise),
        describeLoggedAs(wording, tracker, entry),
        entry.note,
      ]
        .filter(Boolean)
        .join(' · ');
  }
}

export function CellContent(props: CellContentProps): ReactNode {
  const { wording, tracker, column, row } = props;
  if (column === 'value') return <EntryValue wording={wording} tracker={tracker} entry={row.entry} />;
  const words = wordsOf(props);
  return (
    <>
      {column === 'note' && isLoggable(tracker) && isUnconverted(wording.catalog, tracker, row.entry) && (
        <RepairChip wording={wording} tracker={tracker} entry={row.entry} />
      )}
      {column === 'note' && row.extras.length > 0 && (
        <ExtraIcons kinds={row.extras} onOpen={() => openEntry(row.entry.id)} />
      )}
      {words ? (
        <Text tone={column === 'date' ? 'text' : 'faint'} tabular={column !== 'note'} numberOfLines={1}>
          {words}
        </Text>
      ) : null}
    </>
  );
}
