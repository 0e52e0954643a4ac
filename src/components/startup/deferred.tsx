import type { ComponentType } from 'react';

import { loadDashboard } from '@/components/dashboard/bundle';
import { loadLaterStrings } from '@/context/language';
import { notifyFailure } from '@/context/notices';

import { lazyBundle } from './lazy-bundle';

const { load, settled, useLoaded, part } = lazyBundle(async () => {
  const [parts] = await Promise.all([import('./deferred-parts'), loadLaterStrings(), loadDashboard()]);
  return parts;
});

/** Loads the bundle that follows the first screen, with the strings and the cards that it uses. */
export const loadParts = load;

/** Waits for a load that is under way. It doesn't start one. */
export const partsSettled = settled;

/** Whether that bundle has loaded. It doesn't start the load. */
export const useDeferredLoaded = useLoaded;

/** A component from that bundle. Call it outside components. */
export const deferred = part;

/** The same for a part that can wait: it appears with the bundle, and doesn't make that load any sooner. */
export const onceLoaded: typeof deferred = (name) => {
  const Deferred = deferred(name) as ComponentType;
  return function OnceLoaded(props) {
    return useDeferredLoaded() && <Deferred {...(props as object)} />;
  };
};

/** Answers a press with code from that bundle, waiting for it if it has yet to arrive. */
export function withParts(use: (parts: Awaited<ReturnType<typeof loadParts>>) => unknown): void {
  loadParts().then(use).catch(notifyFailure);
}
