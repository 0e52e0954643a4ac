import { perApp } from '@/context/app';
import { asProblem } from '@/context/notices';
import { loadNextEntryTime } from '@/db/repos/latest';
import type { Transaction } from '@/db/transaction';
import { isFuture } from '@/lib/time/future';
import { watchTime } from '@/lib/time/watch';

/** Lets a save be drawn first. */
const LOOK_AFTER_MS = 1000;

/** Writes nothing, but has screens, widgets and the car read their entries again. */
async function announceEntries(tx: Transaction): Promise<void> {
  tx.changedTypes.add('entry').add('session');
  for (const id of tx.catalog.trackerById.keys()) tx.changedTrackerIds.add(id);
}

/** Keeps "latest" true when an entry's time comes, and when the clock is set back. */
export const watchFutureEntries = perApp(({ store, services }): void => {
  const { clock } = store;
  let nextAt = Infinity;
  let checkedAt = clock.now();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function lookAhead(): void {
    const after = clock.now();
    timer ??= setTimeout(() => {
      timer = undefined;
      store.read((reader) => loadNextEntryTime(reader, after)).then((at) => (nextAt = Math.min(nextAt, at)), asProblem);
    }, LOOK_AFTER_MS);
  }

  store.subscribe(({ types }) => (types.has('entry') || types.has('tracker')) && lookAhead());
  watchTime(services, () => {
    const wasSetBack = isFuture(checkedAt, clock);
    checkedAt = clock.now();
    if (isFuture(nextAt, clock) && !wasSetBack) return;
    nextAt = Infinity;
    store.write(announceEntries).catch(asProblem);
  });
  lookAhead();
});
