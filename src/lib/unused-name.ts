import type { Catalog } from './catalog';
import { freeNameAmong } from './names';

/** `name`, numbered where a tracker already has it. */
export const unusedName = ({ trackers }: Catalog, name: string): string => freeNameAmong(name, trackers);
