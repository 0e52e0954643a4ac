import type { App } from '@/context/app';
import { useLocale } from '@/context/language';
import { notifyFailure } from '@/context/notices';
import { useSources } from '@/context/sources';
import { loadSourceStates } from '@/db/repos/sources';
import { living } from '@/lib/catalog';
import { configOf } from '@/lib/sources/connected';
import { isDue, type RefreshTrigger } from '@/lib/sources/schedule';
import { MINUTE } from '@/lib/time/days';
import { readSource } from '@/transfer/read-source';

async function showStates({ store }: App): Promise<void> {
  useSources.setState({ states: await store.read(loadSourceStates) });
}

/** Reads one source now, unless it is being read already. It throws only where the database fails. */
export async function refreshSource(app: App, id: string, { whole = false } = {}): Promise<void> {
  if (useSources.getState().reading[id]) return;
  const show = (progress: { share?: number } | undefined): void =>
    useSources.setState(({ reading }) => ({ reading: { ...reading, [id]: progress } }));
  const config = configOf(app.store.catalog, id);
  show({});
  try {
    const { decimalMark } = useLocale.getState();
    await readSource(app, id, { whole, decimalMark, onProgress: (share) => show({ share }) });
    await showStates(app);
  } finally {
    show(undefined);
  }
  if (config !== configOf(app.store.catalog, id)) await refreshDueSources(app, 'timer');
}

async function refreshDueSources(app: App, trigger: RefreshTrigger): Promise<void> {
  const { clock, catalog } = app.store;
  const trackers = living(catalog.records, 'connectedTracker');
  if (trackers.length === 0) return;
  if (trackers.some(({ id }) => !useSources.getState().states[id])) await showStates(app);
  const { states } = useSources.getState();
  const due = trackers.filter(({ id, sourceConfig }) =>
    isDue(sourceConfig, states[id], { clock, dayStart: catalog.dayStart, trigger }),
  );
  await Promise.all(due.map(({ id }) => refreshSource(app, id)));
}

/** Keeps connected trackers fresh while the app is open. */
export function startSources(app: App): void {
  const check = (trigger: RefreshTrigger): void => void refreshDueSources(app, trigger).catch(notifyFailure);
  setInterval(() => check('timer'), MINUTE);
  app.services.lifecycle.onResume(() => check('waking'));
  app.services.lifecycle.onReconnect(() => check('waking'));
  app.store.subscribe(({ types }) => types.has('connectedTracker') && check('timer'));
  check('waking');
}
