import type { Fence, Geofences } from '@/platform/geofences/types';

/** Reports nothing by itself: whoever holds it hands crossings to the runner. */
export function fakeGeofences(onWatch: (fences: readonly Fence[]) => void): Geofences {
  const status = async () => 'granted' as const;
  return {
    permission: { status, request: status },
    limit: 20,
    isLocationOn: async () => true,
    watch: async (fences) => onWatch(fences),
    onCrossing: () => undefined,
  };
}
