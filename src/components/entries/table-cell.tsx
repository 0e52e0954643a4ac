import type { ReactNode } from 'react';

import { ExtraIcons } from '@/components/attachments/extra-icons';
import { Text } from '@/components/ui';
import type { ListedEntry } from '@/db/repos/entries';
import { describeLoggedAs, describeRise, isUnconverted } from '@/lib/entries/facts';
import { isLoggable } from '@/lib/kinds';
import { holdsWholeDays } from '@/lib/sources/connected';
import { capitalised } from '@/lib/text/letters';
import { dayOf, type Day } from '@/lib/time/days';
import { formatDayNear, formatTime } from '@/lib/time/format';
import { openEntry } from '@/operations/open-log';

import type { ColumnName, Room } from './columns';
import { EntryValue, RepairChip, type EntryProps } from './entry-value';

export interface CellContentProps extends EntryProps, Pick<ListedEntry, 'rise' | 'extras'> {
  column: ColumnName;
  note: string;
  today: Day;
  room: Room;
}

function wordsOf({ format, tracker, column, entry, rise, note, today, room }: CellContentProps): string | undefined {
  switch (column) {
    case 'date':
      // Show the calendar date, ignoring the user's day start, because that is the date they edit.
      return capitalised(formatDayNear(dayOf(entry, 0), today, room === 'tight' ? 'short' : 'medium', format.locale));
    case 'time':
      return holdsWholeDays(format.catalog, tracker.id) ? format.t('table.allDay') : formatTime(entry, format.locale);
    case 'rise':
      return describeRise(format, tracker, entry, rise);
    case 'origin':
      return format.t(`table.origins.${entry.origin}`);
    default:
      return [
        room === 'tight' && describeRise(format, tracker, entry, rise),
        describeLoggedAs(format, tracker, entry),
        note,
      ]
        .filter(Boolean)
        .join(' · ');
  }
}

export function CellContent(props: CellContentProps): ReactNode {
  const { format, tracker, column, entry, extras } = props;
  if (column === 'value') return <EntryValue format={format} tracker={tracker} entry={entry} />;
  const words = wordsOf(props);
  return (
    <>
      {column === 'note' && isLoggable(tracker) && isUnconverted(format.catalog, tracker, entry) && (
        <RepairChip format={format} tracker={tracker} entry={entry} />
      )}
      {column === 'note' && extras.length > 0 && <ExtraIcons kinds={extras} onOpen={() => openEntry(entry.id)} />}
      {words ? (
        <Text tone={column === 'date' ? 'text' : 'faint'} tabular={column !== 'note'} numberOfLines={1}>
          {words}
        </Text>
      ) : null}
    </>
  );
}
