import type { Commit, Store } from '@/db/store';
import { oneAtATime } from '@/lib/async/one-at-a-time';
import { readsEntriesOf } from '@/lib/formulas/calculation';
import type { RecordType } from '@/lib/records';
import type { Frame, FramesOf } from '@/lib/surfaces/snapshot';
import type { WidgetKind } from '@/lib/surfaces/subjects';
import type { Surfaces } from '@/platform/surfaces/types';

import { calendarOf, loadFrames, loadSnapshot, type WidgetLocale } from './load-snapshot';

/** Long enough for a save to be drawn, and for a run of taps to end. */
const DELAY_MS = 400;

interface Publisher {
  publish(): Promise<void>;
  /** Publishes if the day, time zone or language has changed, since those changes cause no commit. */
  catchUp(): Promise<void>;
}

interface Kept {
  kind: WidgetKind;
  id: string | null;
  frames: Promise<Frame[]>;
}

/** Publishes a moment after each commit, laying out again only the widgets that it may have changed. */
export function startPublisher(
  store: Store,
  surfaces: Pick<Surfaces, 'publish'>,
  currentLocale: () => WidgetLocale,
  onFault: (error: unknown) => void,
): Publisher {
  const kept = new Map<string, Kept>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let published = { catalog: store.catalog, setting: '' };

  const settingNow = (): string =>
    JSON.stringify([
      currentLocale().locale,
      currentLocale().hidesValues,
      calendarOf(store, currentLocale()),
      store.clock.offsetAt(store.clock.now()),
    ]);

  function isOutdated({ kind, id }: Kept, { types, trackerIds }: Commit): boolean {
    const changed = (type: RecordType): boolean => types.has(type);
    if (kind === 'checkin') return changed('session') || trackerIds.size > 0;
    if (kind === 'map' && changed('place')) return true;
    const tracker = store.catalog.trackerById.get(id ?? '');
    return tracker ? readsEntriesOf(store.catalog, tracker, trackerIds) : trackerIds.size > 0;
  }

  const framesOf: FramesOf = (kind, id) => {
    const key = `${kind} ${id}`;
    const found = kept.get(key) ?? { kind, id, frames: loadFrames(store, currentLocale(), kind, id) };
    kept.set(key, found);
    found.frames.catch(() => kept.delete(key));
    return found.frames;
  };

  const publish = oneAtATime(async () => {
    clearTimeout(timer);
    const present = { catalog: store.catalog, setting: settingNow() };
    if (present.catalog !== published.catalog || present.setting !== published.setting) kept.clear();
    await surfaces.publish(await store.read((reader) => loadSnapshot(reader, currentLocale())), framesOf);
    published = present;
  });

  store.subscribe((commit) => {
    for (const [key, widget] of kept) if (isOutdated(widget, commit)) kept.delete(key);
    clearTimeout(timer);
    timer = setTimeout(() => publish().catch(onFault), DELAY_MS);
  });

  return { publish, catchUp: async () => (settingNow() === published.setting ? undefined : publish()) };
}
