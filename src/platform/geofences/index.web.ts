import type { Geofences } from './types';

/** A browser cannot watch places. */
export const geofences: Geofences | null = null;
