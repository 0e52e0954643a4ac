import { appIcon } from './app-icon';
import { billing } from './billing';
import { calendar } from './calendar';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { crypto } from './crypto';
import { database } from './database';
import { device } from './device';
import { deviceSources } from './device-sources';
import { filePicker } from './file-picker';
import { files } from './files';
import { geofences } from './geofences';
import { haptics } from './haptics';
import { incoming } from './incoming';
import { installation } from './installation';
import { lifecycle } from './lifecycle';
import { location } from './location';
import { media } from './media';
import { photos } from './photos';
import { preferences } from './preferences';
import { printer } from './printer';
import { reminders } from './reminders';
import { surfaces } from './surfaces';
import { syncFolders } from './sync-folder';
import { viewImage } from './view-image';
import { voice } from './voice';
import { weather } from './weather';
import { web } from './web';
import type { Services } from './types';

export const deviceServices: Services = {
  appIcon,
  billing,
  calendar,
  clipboard,
  clock,
  crypto,
  database,
  device,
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
  surfaces,
  syncFolders,
  viewImage,
  voice,
  weather,
  web,
};
