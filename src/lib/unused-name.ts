import type { Catalog } from './catalog';
import { freeName, nameKey } from './names';

/** `name`, numbered where a tracker already has it. */
export const unusedName = ({ trackers }: Catalog, name: string): string =>
  freeName(name, (key) => trackers.some((tracker) => nameKey(tracker.name) === key));
