import type { Billing } from './billing/types';
import type { Clipboard } from './clipboard/types';
import type { Clock } from './clock/types';
import type { Crypto } from './crypto/types';
import type { Database } from './database/types';
import type { Device } from './device/types';
import type { Files } from './files/types';
import type { Haptics } from './haptics/types';
import type { Installation } from './installation/types';
import type { Lifecycle } from './lifecycle/types';
import type { MediaStore } from './media/types';
import type { Preferences } from './preferences/types';
import type { SyncFolders } from './sync-folder/types';
import type { ViewImage } from './view-image/types';

/** Everything that the app asks of a device. Each entry builds one and hands it to the root. */
export interface Services {
  billing: Billing | null;
  clipboard: Clipboard;
  clock: Clock;
  crypto: Crypto;
  database: Database;
  device: Device;
  files: Files;
  haptics: Haptics;
  installation: Installation | null;
  lifecycle: Lifecycle;
  media: MediaStore;
  preferences: Preferences;
  syncFolders: SyncFolders;
  viewImage: ViewImage;
}
