import type { Store } from '@/db/store';
import type { CatalogChange } from '@/lib/trackers/selection';

/** Calls back after each commit that changes a tracker, and returns an unsubscribe function. */
export function watchTrackers(store: Store, onChange: (change: CatalogChange) => unknown): () => void {
  let before = store.catalog;
  return store.subscribe(() => {
    const change = { before, after: store.catalog, deviceId: store.deviceId };
    before = store.catalog;
    if (change.before.trackers !== change.after.trackers) onChange(change);
  });
}
