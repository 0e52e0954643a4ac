import { appIcon } from '@/platform/app-icon';
import { billing } from '@/platform/billing';
import { calendar } from '@/platform/calendar';
import { clipboard } from '@/platform/clipboard';
import { clock } from '@/platform/clock';
import { crypto } from '@/platform/crypto';
import { database } from '@/platform/database';
import { device } from '@/platform/device';
import { deviceLock } from '@/platform/device-lock';
import { deviceSources } from '@/platform/device-sources';
import { filePicker } from '@/platform/file-picker';
import { files } from '@/platform/files';
import { geofences } from '@/platform/geofences';
import { haptics } from '@/platform/haptics';
import { incoming } from '@/platform/incoming';
import { installation } from '@/platform/installation';
import { lifecycle } from '@/platform/lifecycle';
import { location } from '@/platform/location';
import { media } from '@/platform/media';
import { photos } from '@/platform/photos';
import { preferences } from '@/platform/preferences';
import { printer } from '@/platform/printer';
import { reminders } from '@/platform/reminders';
import { secrets } from '@/platform/secrets';
import { surfaces } from '@/platform/surfaces';
import { syncFolders } from '@/platform/sync-folder';
import { timerNotices } from '@/platform/timer-notices';
import type { Services } from '@/platform/types';
import { viewImage } from '@/platform/view-image';
import { voice } from '@/platform/voice';
import { web } from '@/platform/web';

export const deviceServices: Services = {
  appIcon,
  billing,
  calendar,
  clipboard,
  clock,
  crypto,
  database,
  device,
  deviceLock,
  deviceSources,
  filePicker,
  files,
  geofences,
  haptics,
  incoming,
  installation,
  lifecycle,
  location,
  media,
  photos,
  preferences,
  printer,
  reminders,
  secrets,
  surfaces,
  syncFolders,
  timerNotices,
  viewImage,
  voice,
  weather: null,
  web,
};
