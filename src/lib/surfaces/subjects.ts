import type { Catalog, Tracker } from '@/lib/catalog';

/** The trackers that may be named outside the app. */
export const shownTrackers = (catalog: Catalog): Tracker[] => catalog.trackers.filter(({ hidden }) => !hidden);
