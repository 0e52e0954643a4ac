import { shallow } from 'zustand/vanilla/shallow';

import type { Commit, Store } from '@/db/store';
import { BATCH_SIZES } from '@/lib/async/batch-sizer';
import type { Catalog } from '@/lib/catalog';
import { readsEntriesOf } from '@/lib/formulas/calculation';

import type { Reads } from './define';

/** During a long job, a commit of this many records is taken for one of its batches. */
const BATCH = { records: BATCH_SIZES.least, gapMs: 150, shownEveryMs: 5000 };

/** A query that reads the catalog's raw records names their types. Pauses and all else in it describe trackers. */
const readsEntriesAlike = (a: Catalog, b: Catalog): boolean =>
  a.records.pause === b.records.pause && shallow({ ...a, records: b.records }, b);

function affectedBy(commits: readonly Commit[], before: Catalog, after: Catalog): (reads: Reads) => boolean {
  const trackerIds = new Set(commits.flatMap((commit) => [...commit.trackerIds]));
  const isRedefined = !readsEntriesAlike(before, after);
  return ({ trackers, types = [] }) => {
    if (commits.some((commit) => types.some((type) => commit.types.has(type)))) return true;
    if (!trackers) return false;
    if (isRedefined) return true;
    return trackers === 'all' ? trackerIds.size > 0 : trackers.some((one) => readsEntriesOf(after, one, trackerIds));
  };
}

/** Tells of each commit at once, but of a long job's batches only now and then, so that redrawing doesn't slow the job. */
export function watchChanges(store: Store, onChange: (isAffected: (reads: Reads) => boolean) => void): void {
  const gathered: Commit[] = [];
  let { catalog } = store;
  let since = 0;
  let quiet: ReturnType<typeof setTimeout> | undefined;
  const tell = (): void => {
    onChange(affectedBy(gathered.splice(0), catalog, store.catalog));
    catalog = store.catalog;
  };
  const tellOnceQuiet = (): void => {
    quiet = setTimeout(() => (store.isWritingBatches ? tellOnceQuiet() : tell()), BATCH.gapMs);
  };
  store.subscribe((commit) => {
    clearTimeout(quiet);
    if (gathered.push(commit) === 1) since = store.clock.now();
    const isBatch = store.isWritingBatches && commit.count >= BATCH.records;
    if (!isBatch || store.clock.now() - since > BATCH.shownEveryMs) tell();
    else tellOnceQuiet();
  });
}
