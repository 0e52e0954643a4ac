import { billing } from './billing';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { crypto } from './crypto';
import { database } from './database';
import { device } from './device';
import { files } from './files';
import { haptics } from './haptics';
import { installation } from './installation';
import { lifecycle } from './lifecycle';
import { media } from './media';
import { preferences } from './preferences';
import { syncFolders } from './sync-folder';
import { viewImage } from './view-image';
import type { Services } from './types';

export const deviceServices: Services = {
  billing,
  clipboard,
  clock,
  crypto,
  database,
  device,
  files,
  haptics,
  installation,
  lifecycle,
  media,
  preferences,
  syncFolders,
  viewImage,
};
