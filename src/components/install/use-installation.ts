import { useSyncExternalStore } from 'react';

import type { Installation, InstallationState } from '@/platform/installation/types';

export const useInstallationState = (installation: Installation): InstallationState =>
  useSyncExternalStore(installation.subscribe, installation.state);
