import { deviceServices } from '@/platform/services';
import type { Services } from '@/platform/types';

import { behaviourSwitch } from '../behaviours';
import { permissionWhile } from './permission';

const behaviour = behaviourSwitch('Camera', ['no stand-in', 'offer']);
const real = deviceServices.photos;

/** Its camera takes a picture from a file. */
export const photos: Services['photos'] = {
  ...real,
  get camera() {
    return behaviour() === 'offer'
      ? { permission: permissionWhile(() => true), take: () => real.pick(1) }
      : real.camera;
  },
};
