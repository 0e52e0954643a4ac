import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Row, Text } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import type { Listing } from '@/db/repos/entries';
import { useCalendar, useFormatContext, useLiveQuery } from '@/hooks';
import { describeDayHeading, describeDayTotal } from '@/lib/entries/facts';
import { runAt, type RowGeometry } from '@/lib/geometry/rows';
import { seriesQuery } from '@/queries/charts';

import { EntryListRow } from './entry-list-row';
import { rowAt, type EntryWindow } from './entry-window';
import { useRowHeights } from './use-row-heights';
import { useDrawnIndexes } from './windowed-rows';

interface EntryListProps {
  entries: EntryWindow;
  listing: Listing;
  geometry: RowGeometry;
}

export function EntryList({ entries, listing, geometry }: EntryListProps): ReactNode {
  const { tracker, days } = listing;
  const format = useFormatContext();
  const { today } = useCalendar();
  const heights = useRowHeights();
  const { rows, visible } = useStore(entries.state);
  const drawn = useDrawnIndexes(visible, listing);

  const heldDays = days.slice(runAt(days, rows[0]?.index ?? 0), runAt(days, rows.at(-1)?.index ?? 0) + 1);
  const busyDays = heldDays.filter(({ start, end }) => end - start > 1).map(({ day }) => ({ from: day, to: day }));
  const totals = useLiveQuery(seriesQuery(tracker, [...busyDays].reverse())).last;
  const buckets = totals?.args[0].id === tracker.id ? totals.data : [];

  return (
    <View style={[styles.list, { height: geometry.height }]}>
      {drawn.map((index) => {
        const { day, start, end } = days[runAt(days, index)];
        const [row, top] = [rowAt(rows, index), geometry.topOf(index)];
        const bucket = buckets.find(({ from }) => from === day);
        return (
          <Fragment key={row?.entry.id ?? index}>
            {index === start && (
              <Row gap="sm" style={[styles.heading, { top: top - heights.heading, height: heights.heading }]}>
                <Text variant="caps" level={2} numberOfLines={1} fill>
                  {describeDayHeading(format, day, today)}
                </Text>
                {bucket && <Text variant="fine">{describeDayTotal(format, tracker, bucket)}</Text>}
              </Row>
            )}
            <EntryListRow
              format={format}
              tracker={tracker}
              row={row}
              top={top}
              height={heights.row}
              opensDay={index === start}
              closesDay={index === end - 1}
            />
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the first heading's top padding.
  list: { marginTop: -SPACE.md },
  heading: { position: 'absolute', left: SPACE.xs, right: SPACE.xs, paddingTop: SPACE.md },
});
