import { HAS_PHOTO_COUNT } from '@/constants/build';

import { calendarSources } from './calendar';
import { healthConnectSources } from './health-connect';
import { photos } from './photos';
import type { DeviceSources } from './types';

export const deviceSources: DeviceSources = {
  ...healthConnectSources,
  ...(HAS_PHOTO_COUNT && { photos }),
  ...calendarSources,
};
