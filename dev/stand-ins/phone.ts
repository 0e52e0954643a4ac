import type { Surfaces } from '@/platform/surfaces/types';
import type { Services } from '@/platform/types';
import { deviceServices } from '@/runtime/device-services';

import { behaviourSwitch } from '../behaviours';
import { permissionWhile } from './permission';

// Lets the browser show what a phone would: its own advice, a camera and widgets.

const behaviour = behaviourSwitch('Phone', ['no stand-in', 'ios', 'android']);

const camera = { permission: permissionWhile(() => true), take: () => deviceServices.photos.pick(1) };

const ios: Surfaces = {
  inbox: { read: async () => [], remove: async () => undefined },
  publish: async () => undefined,
  stayAwake: (work) => work(),
  offerWidget: null,
};
const android: Surfaces = { ...ios, offerWidget: async () => false };

export const device: Services['device'] = {
  ...deviceServices.device,
  get platform() {
    const chosen = behaviour();
    return chosen === 'no stand-in' ? deviceServices.device.platform : chosen;
  },
};

export const photos: Services['photos'] = {
  ...deviceServices.photos,
  get camera() {
    return behaviour() === 'no stand-in' ? deviceServices.photos.camera : camera;
  },
};

export const chosenSurfaces = (): Services['surfaces'] =>
  ({ 'no stand-in': deviceServices.surfaces, ios, android })[behaviour()];
