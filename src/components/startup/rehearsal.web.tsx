import { startTransition, Suspense, use, useEffect, useLayoutEffect, useState, type ReactNode } from 'react';

import { QuickLogForm } from '@/components/capture/quick-log-form';
import { NewTracker } from '@/components/editor/tracker-editor';
import { Palette } from '@/components/palette/palette';
import { TodayScreen } from '@/components/today/today-screen';
import { TrackerDetail } from '@/components/trackers/tracker-detail';
import { Boundary } from '@/components/ui';
import { WeekScreen } from '@/components/week/week-screen';
import { useApp } from '@/context/app';
import { useLayout } from '@/context/layout';
import { useCatalog } from '@/hooks';
import type { Catalog } from '@/lib/catalog';
import { groupBy } from '@/lib/collections';
import { isLoggable } from '@/lib/kinds';
import { queryCache } from '@/queries/cache';

const NEVER = new Promise<never>(() => undefined);

/** What people open first. A screen that reads the database comes twice, the second time with its answers. */
function scenesFor({ trackers }: Catalog): ReactNode[] {
  const byStyle = groupBy(trackers.filter(isLoggable), ({ captureStyle }) => captureStyle);
  const forms = [...byStyle.values()].map(([tracker]) => (
    <QuickLogForm key={tracker.id} tracker={tracker} latest={undefined} prefill={{}} />
  ));
  const detail = trackers.slice(0, 1).map(({ id }) => <TrackerDetail key={id} id={id} days={undefined} />);
  const pages = [detail, <TodayScreen key="today" />, useLayout.getState().wide && <WeekScreen key="week" />];
  return [...forms, <NewTracker key="editor" />, <Palette key="palette" />, ...pages.flatMap((page) => [page, page])];
}

/** Suspends for good, so that React throws away what it has just drawn beside it. */
const Discard = (): ReactNode => use(NEVER);

function Discarded({ onDone }: { onDone(): void }): ReactNode {
  useLayoutEffect(onDone, [onDone]);
  return null;
}

/**
 * A browser takes twice as long over a screen the first time that it runs its code. So while the app is idle, this
 * draws the usual screens in memory. Nothing of them reaches the page, and none of their effects run.
 */
export function Rehearsal(): ReactNode {
  const cache = queryCache(useApp());
  const catalog = useCatalog();
  const [scenes] = useState(() => scenesFor(catalog));
  const [{ next, playing }, setProgress] = useState({ next: 0, playing: false });

  useEffect(() => {
    if (playing || next === scenes.length) return;
    const play = (): void => startTransition(() => setProgress({ next, playing: true }));
    const idle = requestIdleCallback(() => void cache.answerUnseen().then(play));
    return () => cancelIdleCallback(idle);
  }, [cache, scenes, next, playing]);

  return (
    playing && (
      <Suspense fallback={<Discarded onDone={() => setProgress({ next: next + 1, playing: false })} />}>
        <Boundary>{scenes[next]}</Boundary>
        <Discard />
      </Suspense>
    )
  );
}
