import { useId, useLayoutEffect, useRef, useState, type ReactNode } from 'react';

import { useApp } from '@/context/app';
import { useLayout } from '@/context/layout';
import { notifyFailure } from '@/context/notices';
import type { EntryView, Listing } from '@/db/repos/entries';
import { NEWEST_FIRST } from '@/db/repos/entries-order';
import { useLiveQuery } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { evenRows, headedRows, type RowGeometry } from '@/lib/geometry/rows';
import type { DayRange } from '@/lib/time/days';
import { queryCache } from '@/queries/cache';
import type { Query } from '@/queries/define';
import { firstRowsQuery, readsOfRows } from '@/queries/entry-lists';

import { STICKY } from './browser-grid';
import { EntryList } from './entry-list';
import { EntryTable } from './entry-table';
import { EntryWindow } from './entry-window';
import { SelectionBar } from './selection-bar';
import { useRowHeights } from './use-row-heights';
import { WindowedRows, type Scroller } from './windowed-rows';

interface EntryHistoryProps {
  tracker: Tracker;
  range: DayRange;
  /** Scrolls away above the rows. */
  header: ReactNode;
}

/** The result is stored in the window's own state, so each window has its own key and nothing is cached. */
const windowQuery = (id: string, entries: EntryWindow, view: EntryView): Query => ({
  key: ['entry window', id, view],
  args: view,
  reads: readsOfRows(view),
  load: (reader) => entries.load(reader, view),
  cached: false,
});

/** A tracker's entries: a list by day on a phone, and a table in a wide window. It fills a page that doesn't scroll. */
export function EntryHistory({ tracker, range, header }: EntryHistoryProps): ReactNode {
  const app = useApp();
  const id = useId();
  const { wide } = useLayout();
  const heights = useRowHeights();
  const scroller = useRef<Scroller>(null);
  const [sort, setSort] = useState(NEWEST_FIRST);
  const view = { tracker, range, sort: wide ? sort : NEWEST_FIRST };
  const turnToView = (rows: EntryWindow): void => rows.turnTo(view, queryCache(app).peek(firstRowsQuery(view)));
  const [entries] = useState(() => {
    const rows = new EntryWindow((work) => void app.store.read(work).catch(notifyFailure));
    turnToView(rows);
    return rows;
  });
  useLayoutEffect(() => turnToView(entries));
  const { error, retry } = useLiveQuery(windowQuery(id, entries, view));

  const reveal = (index: number): void => scroller.current?.reveal(index);
  const geometryOf = ({ total, days }: Listing): RowGeometry =>
    wide ? evenRows(total, heights.row) : headedRows(days, heights.row, heights.heading);

  return (
    <WindowedRows
      ref={scroller}
      entries={entries}
      live={{ error, retry }}
      header={header}
      geometryOf={geometryOf}
      bars={wide ? { top: heights.heading, bottom: heights.footer } : undefined}
      below={wide && !STICKY ? (listing) => <SelectionBar entries={entries} listing={listing} /> : undefined}
    >
      {(listing) =>
        wide ? (
          <EntryTable entries={entries} listing={listing} onSort={setSort} onReveal={reveal} />
        ) : (
          <EntryList entries={entries} listing={listing} geometry={geometryOf(listing)} />
        )
      }
    </WindowedRows>
  );
}
