import NetInfo from '@react-native-community/netinfo';

import { onResume } from './resume';
import type { Lifecycle } from './types';

// Turn off the reachability check, which would contact a third party's server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const lifecycle: Lifecycle = {
  onResume,
  onReconnect(listener) {
    let wasConnected: boolean | null = null;
    return NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected && wasConnected === false) listener();
      wasConnected = isConnected;
    });
  },
};
