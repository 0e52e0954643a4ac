import {
  startTransition,
  Suspense,
  use,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';

import { logEntry } from '@/actions/entries';
import { QuickLogForm } from '@/components/capture/quick-log-form';
import { NewTracker } from '@/components/editor/tracker-editor';
import { prefetchDetail } from '@/components/trackers/prefetch-detail';
import { TrackerDetail } from '@/components/trackers/tracker-detail';
import { Boundary } from '@/components/ui';
import { useApp } from '@/context/app';
import { useDialogs } from '@/context/dialogs';
import { useLayout } from '@/context/layout';
import type { Store } from '@/db/store';
import { useCatalog } from '@/hooks';
import type { Catalog } from '@/lib/catalog';
import { groupBy } from '@/lib/collections';
import { isLoggable, takesAmounts } from '@/lib/kinds';

const QUIET_MS = 500;
const INPUTS = ['keydown', 'pointerdown', 'pointerup'];
const NEVER = new Promise<never>(() => undefined);

/** What people open first. */
function scenesFor({ trackers }: Catalog): ReactNode[] {
  const byStyle = groupBy(trackers.filter(isLoggable), ({ captureStyle }) => captureStyle);
  const forms = [...byStyle.values()].map(([tracker]) => (
    <QuickLogForm key={tracker.id} tracker={tracker} latest={undefined} prefill={{}} />
  ));
  const detail = trackers.slice(0, 1).map(({ id }) => <TrackerDetail key={id} id={id} days={undefined} />);
  // A computer has its editor preloaded.
  const editor = useLayout.getState().dense ? [] : [<NewTracker key="editor" />];
  return [...detail, ...forms, ...editor];
}

/** Logs an entry in a transaction that is never committed, so that a real save finds its statements prepared. */
function rehearseSave(store: Store): void {
  const tracker = store.catalog.trackers.find(takesAmounts);
  if (!tracker) return;
  const rolledBack = store.write(async (tx) => {
    await logEntry(tx, { trackerId: tracker.id, value: 1 });
    await tx.recount();
    throw new Error('Only a rehearsal');
  });
  rolledBack.catch(() => undefined);
}

/** Waits for a lull that isn't just the gap between two presses. Returns a function that cancels it. */
function whenIdle(lastInputAt: RefObject<number>, run: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let idle = requestIdleCallback(function check() {
    const isBusy = performance.now() - lastInputAt.current < QUIET_MS || useDialogs.getState().count > 0;
    if (isBusy) timer = setTimeout(() => (idle = requestIdleCallback(check)), QUIET_MS);
    else run();
  });
  return () => {
    clearTimeout(timer);
    cancelIdleCallback(idle);
  };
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
  const app = useApp();
  const catalog = useCatalog();
  // Safari doesn't say when it is idle.
  const [scenes] = useState(() => ('requestIdleCallback' in window ? scenesFor(catalog) : []));
  const [{ next, playing }, setProgress] = useState({ next: 0, playing: false });
  const lastInputAt = useRef(-Infinity);
  const isOver = next === scenes.length;

  useEffect(() => {
    const [first] = app.store.catalog.trackers;
    if (first) prefetchDetail(app, first);
    rehearseSave(app.store);
  }, [app]);

  useEffect(() => {
    if (isOver) return;
    const listening = new AbortController();
    const hear = ({ timeStamp }: Event): void => void (lastInputAt.current = timeStamp);
    for (const type of INPUTS) window.addEventListener(type, hear, { capture: true, signal: listening.signal });
    return () => listening.abort();
  }, [isOver]);

  useEffect(() => {
    if (playing || isOver) return;
    const play = (): void => startTransition(() => setProgress({ next, playing: true }));
    return whenIdle(lastInputAt, play);
  }, [isOver, next, playing]);

  return (
    playing && (
      <Suspense fallback={<Discarded onDone={() => setProgress({ next: next + 1, playing: false })} />}>
        <Boundary>{scenes[next]}</Boundary>
        <Discard />
      </Suspense>
    )
  );
}
