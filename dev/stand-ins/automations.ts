import { create } from 'zustand';

import type { Fence } from '@/platform/geofences/types';
import type { Services } from '@/platform/types';
import { deviceServices } from '@/runtime/device-services';

import { fakeGeofences } from '../../test/fakes/geofences';
import { behaviourSwitch } from '../behaviours';
import { permissionWhile } from './permission';

const behaviour = behaviourSwitch('Geofences', ['allow', 'refuse']);

export const useWatchedFences = create<{ fences: readonly Fence[] }>(() => ({ fences: [] }));

/** A phone keeps its real geofences. */
export const automationsStandIns: Partial<Services> = {
  geofences: deviceServices.geofences ?? {
    ...fakeGeofences((fences) => useWatchedFences.setState({ fences })),
    permission: permissionWhile(() => behaviour() === 'allow'),
  },
};
