import { AFTER_FIRST_UNLOCK, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { Secrets } from './types';

// Sync also runs in the background, while the phone is locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const secrets: Secrets = {
  read: (name) => getItemAsync(name, OPTIONS),
  write: (name, value) => setItemAsync(name, value, OPTIONS),
};
