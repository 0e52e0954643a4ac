import { create } from 'zustand';

import type { Fence } from '@/platform/geofences/types';
import { deviceServices } from '@/platform/services';
import type { Services } from '@/platform/types';

import { fakeGeofences } from '../../test/fakes/geofences';

export const useWatchedFences = create<{ fences: readonly Fence[] }>(() => ({ fences: [] }));

/** A phone keeps its real geofences. */
export const automationsStandIns: Partial<Services> = {
  geofences: deviceServices.geofences ?? fakeGeofences((fences) => useWatchedFences.setState({ fences })),
};
