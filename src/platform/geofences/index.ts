import type { Geofences } from './types';

export const geofences: Geofences | null = {};
