import { browserPermission } from '@/platform/permissions/browser-permission';

import { FIX_MAX_AGE, FIX_TIMEOUT, type Location } from './types';

const current: Location['current'] = () =>
  new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      () => resolve(null),
      { timeout: FIX_TIMEOUT, maximumAge: FIX_MAX_AGE },
    ),
  );

export const location: Location = { permission: browserPermission('geolocation', current), current };
