import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { runCommand } from '@/commands/run';
import { Button, Card, Column, EmptyState, FailureBanner, FootRoom, Skeleton } from '@/components/ui';
import { DURATION, SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { useNotice, useNoticeReach } from '@/context/notices';
import type { Listing } from '@/db/repos/entries';
import { useLiveQuery, useT, type Live } from '@/hooks';
import type { RowGeometry, RowSpan } from '@/lib/geometry/rows';
import { isQuitting } from '@/lib/goals';
import { hasFormula, isLoggable } from '@/lib/kinds';
import { clamp } from '@/lib/numbers/clamp';
import { ALL_DAYS } from '@/lib/time/days';
import { entryCountsQuery } from '@/queries/entry-lists';

import type { EntryWindow } from './entry-window';

const ROWS_BEYOND_EDGE = 8;

/** The rows to draw: the visible ones, and a moment later a few more, so that scrolling shows no gap. */
export function useDrawnIndexes(visible: RowSpan, { tracker, total }: Listing): number[] {
  const [settledId, setSettledId] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledId(tracker.id), DURATION.press);
    return () => clearTimeout(timer);
  }, [tracker.id]);
  const beyond = settledId === tracker.id ? ROWS_BEYOND_EDGE : 0;
  const start = clamp(visible.start - beyond, 0, total);
  const end = clamp(visible.end + beyond, start, total);
  return Array.from({ length: end - start }, (_, offset) => start + offset);
}

export interface Scroller {
  /** Scrolls as little as it takes to show a row clear of the bars and of any notice. */
  reveal(index: number): void;
}

interface WindowedRowsProps {
  entries: EntryWindow;
  header: ReactNode;
  geometryOf(listing: Listing): RowGeometry;
  /** The heights of what stays in view above and below the rows. */
  bars?: { top: number; bottom: number };
  live: Pick<Live<unknown>, 'error' | 'retry'>;
  ref?: Ref<Scroller>;
  /** The rows, drawn once there are any. */
  children(listing: Listing): ReactNode;
  /** Stays under the scrolling page. */
  below?(listing: Listing): ReactNode;
}

/** A phone's Log button with its margins, which stands between the rows and the foot of the page. */
const LOG_FOOTER = 80;
const NO_BARS = { top: 0, bottom: 0 };

function NoEntries({ listing: { tracker, range } }: { listing: Listing }): ReactNode {
  const t = useT();
  const count = useLiveQuery(entryCountsQuery([tracker])).data?.get(tracker.id);
  if (hasFormula(tracker) || count === undefined) return null;
  const span = range.from === ALL_DAYS.from || count === 0 ? 'ever' : 'period';
  return (
    <Card>
      <EmptyState
        compact
        icon="list-outline"
        title={t(isQuitting(tracker) ? 'goals.quit.noSlips' : `table.empty.${span}`)}
        text={isLoggable(tracker) && !isQuitting(tracker) ? t(`table.empty.${span}Hint`) : undefined}
      >
        {span === 'period' ? (
          <Button label={t('table.empty.showAll')} onPress={() => runCommand('view.all')} />
        ) : undefined}
      </EmptyState>
    </Card>
  );
}

/** Scrolls a header and a list of any length as one page, and tells the window which rows are in view. */
export function WindowedRows({
  entries,
  header,
  geometryOf,
  bars = NO_BARS,
  live,
  ref,
  children,
  below,
}: WindowedRowsProps): ReactNode {
  const { wide, short, gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const listing = useStore(entries.state, (state) => state.listing);
  const anchor = useStore(entries.state, (state) => state.anchor);
  const scrollView = useRef<ScrollView>(null);
  const frame = useRef({ offset: 0, height: 0, headerHeight: 0 });

  const measured = (change: Partial<typeof frame.current>): void => {
    const { offset, height, headerHeight } = Object.assign(frame.current, change);
    if (!listing || height === 0) return;
    const { indexAt } = geometryOf(listing);
    const top = offset - headerHeight;
    entries.scrolledTo({ start: indexAt(top), end: indexAt(top + height - bars.top - bars.bottom) + 1 });
  };

  const scrollTo = (offset: number): void => {
    if (offset === frame.current.offset) return;
    scrollView.current?.scrollTo({ y: offset, animated: false });
    measured({ offset });
  };

  useImperativeHandle(ref, () => ({
    reveal(index) {
      if (!listing) return;
      const { topOf, rowHeight } = geometryOf(listing);
      const { offset, height, headerHeight } = frame.current;
      const atTop = headerHeight + topOf(index);
      const covered = Math.max(bars.bottom, useNoticeReach.getState() + SPACE.sm);
      scrollTo(clamp(offset, atTop + bars.top + rowHeight + covered - height, atTop));
    },
  }));

  const keepPlace = useEffectEvent(() => {
    if (!anchor || listing?.tracker.id !== anchor.earlier.tracker.id) return;
    scrollTo(
      frame.current.offset + geometryOf(listing).topOf(anchor.to) - geometryOf(anchor.earlier).topOf(anchor.from),
    );
  });
  useLayoutEffect(() => keepPlace(), [anchor]);

  const startOver = useEffectEvent(() => scrollTo(0));
  useLayoutEffect(() => startOver(), [listing?.tracker.id]);

  // On a phone a notice would hide the entry that it announces. One that is out of sight anyway is left there.
  const uncoverNewest = useEffectEvent(() => {
    if (wide || !listing?.total) return;
    const { topOf, rowHeight } = geometryOf(listing);
    const { offset, height, headerHeight } = frame.current;
    const pageFoot = offset + height + LOG_FOOTER + insets.bottom;
    const top = headerHeight + topOf(0);
    const covered = top + rowHeight + useNoticeReach.getState() - pageFoot;
    if (covered > 0 && top < pageFoot) scrollTo(offset + covered);
  });
  useEffect(() => useNotice.subscribe(({ notice }) => notice && uncoverNewest()), []);
  useEffect(() => useNoticeReach.subscribe((reach) => reach > 0 && uncoverNewest()), []);

  const fillView = useEffectEvent(() => measured({}));
  useEffect(() => fillView(), [listing]);

  return (
    <>
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => measured({ offset: nativeEvent.contentOffset.y })}
        onLayout={({ nativeEvent }) => measured({ height: nativeEvent.layout.height })}
        style={[styles.scroller, below && styles.clearOfBar, { marginHorizontal: -gutter }]}
        contentContainerStyle={{ paddingHorizontal: gutter }}
      >
        <Column
          gap="lg"
          onLayout={({ nativeEvent }) => measured({ headerHeight: nativeEvent.layout.height })}
          style={{ paddingBottom: short ? SPACE.md : SPACE.lg }}
        >
          {header}
          {live.error && <FailureBanner failure={{ key: 'common.loadFailed' }} onRetry={live.retry} />}
        </Column>
        {!listing ? (
          !live.error && <Skeleton />
        ) : listing.total === 0 ? (
          <NoEntries listing={listing} />
        ) : (
          children(listing)
        )}
        <FootRoom least={wide ? SPACE.lg : SPACE.lg + insets.bottom} />
      </ScrollView>
      {below && listing && listing.total > 0 && (
        <Column style={{ paddingBottom: insets.bottom }}>{below(listing)}</Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1 },
  clearOfBar: { marginBottom: SPACE.lg },
});
